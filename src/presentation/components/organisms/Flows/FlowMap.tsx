import { t } from '@lingui/core/macro';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import type { FlowKind } from '../../../../domain/flows/Flow';
import type { FlowDay } from '../../../../domain/flows/flowDay';
import { findArea } from '../../../../domain/places/areas';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { buildFlowScene } from '../../../map/flowScene';
import type { SceneMapComponent } from '../../../map/SceneMap';
import type { MapFocus } from '../../../map/viewport';
import { MapCanvas } from '../Map/MapCanvas';
import { MAP_SHEET_FRACTION } from '../Map/MapSheet';

interface Props {
  SceneMap: SceneMapComponent;
  kind: FlowKind;
  day: FlowDay | null;
  selectedArea: string | null;
  /** A press at sea selects null. */
  onSelect(area: string | null): void;
  children: ReactNode;
}

function getFocus(area: string | null): MapFocus | null {
  const centroid = findArea(area ?? '')?.centroid;
  if (!centroid) return null;
  return { positions: [centroid], movement: 'pan', coveredFraction: MAP_SHEET_FRACTION };
}

export function FlowMap({
  kind,
  day,
  selectedArea,
  onSelect,
  ...canvasProps
}: Props): ReactElement {
  const ownCode = useUserCountry().country.code;
  const emphasisedArea = selectedArea ?? ownCode;
  const buildScene = useCallback(
    (scale: number) => buildFlowScene(day, scale, emphasisedArea),
    [day, emphasisedArea],
  );
  const focus = useMemo(() => getFocus(selectedArea), [selectedArea]);
  return (
    <MapCanvas
      {...canvasProps}
      label={
        kind === 'power'
          ? t`Map of electricity flows across Europe’s borders.`
          : t`Map of gas flows across Europe’s borders.`
      }
      buildScene={buildScene}
      focus={focus}
      onPress={({ targetIds, area }) => onSelect(targetIds[0] ?? area)}
    />
  );
}
