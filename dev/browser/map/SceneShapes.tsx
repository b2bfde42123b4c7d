import { memo, type ReactElement } from 'react';
import type { Coordinates } from '../../../src/domain/places/Country';
import {
  getLandColors,
  getLineDash,
  LAND_STROKE_WIDTH,
  lineColors,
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
  color: string | undefined;
}): ReactElement {
  const { fillColor, strokeColor } = getLandColors(props.outline, props.isSelected, props.color);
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
    <g strokeLinejoin="round">
      {outlines.map((outline) => (
        <Land
          key={outline.code}
          outline={outline}
          isSelected={false}
          color={scene.areaColors?.[outline.code]}
        />
      ))}
      {selectedOutline && (
        <Land
          outline={selectedOutline}
          isSelected
          color={scene.areaColors?.[selectedOutline.code]}
        />
      )}
      {scene.lines.map((line) => (
        <path
          key={line.id}
          d={formatPath(line.path)}
          data-testid={`line-${line.id}`}
          data-tone={line.tone}
          fill="none"
          stroke={lineColors[line.tone]}
          strokeWidth={line.width}
          strokeDasharray={getLineDash(line)?.join()}
          vectorEffect="non-scaling-stroke"
        />
      ))}
    </g>
  );
});
