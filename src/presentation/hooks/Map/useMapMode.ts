import { useState } from 'react';
import type { SceneMapComponent } from '../../map/SceneMap';
import { useServices } from '../App/useServices';

export interface MapMode {
  /** Null while the screen shows its list. */
  SceneMap: SceneMapComponent | null;
  /** Null in a build that has no map. */
  toggleMode: (() => void) | null;
}

/** Whether a screen shows its map or its list. */
export function useMapMode(): MapMode {
  const { SceneMap } = useServices();
  const [isListChosen, setIsListChosen] = useState(false);
  return {
    SceneMap: isListChosen ? null : SceneMap,
    toggleMode: SceneMap && ((): void => setIsListChosen(!isListChosen)),
  };
}
