import { t } from '@lingui/core/macro';
import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import type { Flow, FlowKind } from '../../../../domain/flows/Flow';
import { findArea } from '../../../../domain/places/areas';
import { buildFlowScene } from '../../../map/flowScene';
import type { SceneMapComponent } from '../../../map/SceneMap';
import type { MapFocus } from '../../../map/viewport';
import { MapCanvas } from '../Map/MapCanvas';
import { MAP_SHEET_FRACTION } from '../Map/MapSheet';

interface Props {
  SceneMap: SceneMapComponent;
  kind: FlowKind;
  flows: readonly Flow[];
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
  flows,
  selectedArea,
  onSelect,
  ...canvasProps
}: Props): ReactElement {
  const buildScene = useCallback(
    (scale: number) => buildFlowScene(kind, flows, scale, selectedArea),
    [kind, flows, selectedArea],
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
