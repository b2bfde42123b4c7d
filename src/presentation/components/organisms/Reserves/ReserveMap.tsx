import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { findArea } from '../../../../domain/places/areas';
import type { Reserve } from '../../../../domain/reserves/Reserve';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { LayerData } from '../../../hooks/Reserves/useReserves';
import type { ReserveSelection } from '../../../hooks/Reserves/useReserveSelection';
import type { MapHit } from '../../../map/hitTest';
import { OUTLINES } from '../../../map/outlines';
import { buildReserveScene } from '../../../map/reserveScene';
import type { SceneMapComponent } from '../../../map/SceneMap';
import type { MapFocus } from '../../../map/viewport';
import { MapCanvas } from '../Map/MapCanvas';
import { MAP_SHEET_FRACTION } from '../Map/MapSheet';

interface Props {
  SceneMap: SceneMapComponent;
  label: string;
  data: LayerData;
  selection: ReserveSelection;
  /** The country that the map opens on. */
  initialArea: string | null;
  /** Called for a press that selects nothing. */
  onDismiss(): void;
  children: ReactNode;
}

function getMainlandFocus(area: string | null): MapFocus | null {
  const mainland = OUTLINES.find(({ code }) => code === area)?.rings[0];
  return mainland ? { positions: mainland, movement: 'zoom', coveredFraction: 0 } : null;
}

export function ReserveMap({
  data: { reserves, hasNationalFigures },
  selection,
  initialArea,
  onDismiss,
  ...canvasProps
}: Props): ReactElement {
  const [lastFocus, setLastFocus] = useState(() => getMainlandFocus(initialArea));
  // A pan only makes room for the sheet, so it ends with the selection. A zoom stays.
  const hasSelection = selection.members.length > 0 || selection.emptyArea !== undefined;
  const focus = lastFocus?.movement === 'pan' && !hasSelection ? null : lastFocus;
  const id = selection.opened?.id;
  const area = selection.opened?.country ?? selection.emptyArea ?? initialArea;
  const formatter = useFormatter();
  const buildScene = useCallback(
    (scale: number) => buildReserveScene(reserves, scale, { id, area }, formatter),
    [reserves, id, area, formatter],
  );

  function handlePress({ targetIds, area: pressedArea }: MapHit): void {
    const members: Pick<Reserve, 'id' | 'position'>[] = reserves.filter((reserve) =>
      targetIds.includes(reserve.id),
    );
    // A national stock's id is its country's code. A country without one is selected too, to say so.
    const land = findArea(pressedArea ?? '');
    if (members.length === 0 && land && hasNationalFigures) {
      members.push({ id: land.code, position: land.centroid });
    }
    if (members.length === 0) return onDismiss();
    selection.selectMembers(members.map((member) => member.id));
    setLastFocus({
      positions: members.map((member) => member.position),
      movement: members.length > 1 ? 'zoom' : 'pan',
      coveredFraction: MAP_SHEET_FRACTION,
    });
  }

  return <MapCanvas {...canvasProps} buildScene={buildScene} focus={focus} onPress={handlePress} />;
}
