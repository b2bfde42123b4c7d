import { memo, type ReactElement } from 'react';
import type { Coordinates } from '../../../src/domain/places/Country';
import {
  getLandColors,
  LAND_STROKE_WIDTH,
  lineColors,
  MISSING_LINE_DASH,
} from '../../../src/presentation/components/theme/mapPalette';
import type { AreaOutline } from '../../../src/presentation/map/MapScene';
import { projectPosition } from '../../../src/presentation/map/mercator';
import type { SceneMapProps } from '../../../src/presentation/map/SceneMap';

type Props = Pick<SceneMapProps, 'outlines' | 'scene'>;

function formatPath(positions: readonly Coordinates[]): string {
  const points = positions.map(projectPosition).map(({ x, y }) => `${x} ${y.toFixed(2)}`);
  return `M${points.join('L')}`;
}

const Land = memo(function Land(props: {
  outline: AreaOutline;
  isSelected: boolean;
}): ReactElement {
  const { fillColor, strokeColor } = getLandColors(props.outline, props.isSelected);
  return (
    <path
      d={props.outline.rings.map((ring) => `${formatPath(ring)}Z`).join('')}
      data-selected-area={props.isSelected ? props.outline.code : undefined}
      fill={fillColor}
      stroke={strokeColor}
      strokeWidth={LAND_STROKE_WIDTH}
      vectorEffect="non-scaling-stroke"
    />
  );
});

/** Land and lines, in map units. */
export const SceneShapes = memo(function SceneShapes({ outlines, scene }: Props): ReactElement {
  const selectedOutline = outlines.find(({ code }) => code === scene.selectedArea);
  return (
    <g strokeLinejoin="round" strokeLinecap="round">
      {outlines.map((outline) => (
        <Land key={outline.code} outline={outline} isSelected={false} />
      ))}
      {selectedOutline && <Land outline={selectedOutline} isSelected />}
      {scene.lines.map(({ id, path, tone, width }) => (
        <path
          key={id}
          d={formatPath(path)}
          data-tone={tone}
          fill="none"
          stroke={lineColors[tone]}
          strokeWidth={width}
          strokeDasharray={tone === 'missing' ? MISSING_LINE_DASH.join() : undefined}
          vectorEffect="non-scaling-stroke"
        />
      ))}
    </g>
  );
});
