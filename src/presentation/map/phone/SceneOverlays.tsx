import { Fragment, memo, type ReactElement } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import { getLandColors, lineColors, MISSING_LINE_DASH } from '../../components/theme/mapPalette';
import type { AreaOutline, MapScene } from '../MapScene';
import { toLatLng } from './regions';

interface Props extends Pick<MapScene, 'lines' | 'selectedArea'> {
  outlines: readonly AreaOutline[];
}

interface LandProps {
  outline: AreaOutline;
  isSelected?: boolean;
}

const SELECTION_Z_INDEX = 1;

const Land = memo(function Land({ outline, isSelected = false }: LandProps): ReactElement[] {
  return outline.rings.map((ring, index) => (
    <Polygon
      key={index}
      coordinates={ring.map(toLatLng)}
      {...getLandColors(outline, isSelected)}
      zIndex={isSelected ? SELECTION_Z_INDEX : 0}
    />
  ));
});

/** Land and lines. None is `tappable`, so every press reaches the map's own handler. */
export const SceneOverlays = memo(function SceneOverlays({
  outlines,
  selectedArea,
  lines,
}: Props): ReactElement {
  const selectedOutline = outlines.find(({ code }) => code === selectedArea);
  return (
    <>
      {outlines.map((outline) => (
        <Land key={outline.code} outline={outline} />
      ))}
      {/* Apple Maps ignores `zIndex` and draws the newest overlay on top, so the lines are mounted
          again after each selection. */}
      <Fragment key={selectedArea}>
        {selectedOutline && <Land isSelected outline={selectedOutline} />}
        {lines.map(({ id, path, tone, width }, index) => (
          <Polyline
            // Android never clears a dash pattern, so a change of tone needs a new line.
            key={`${id} ${tone}`}
            coordinates={path.map(toLatLng)}
            strokeColor={lineColors[tone]}
            strokeWidth={width}
            lineDashPattern={tone === 'missing' ? MISSING_LINE_DASH : undefined}
            zIndex={SELECTION_Z_INDEX + 1 + index}
          />
        ))}
      </Fragment>
    </>
  );
});
