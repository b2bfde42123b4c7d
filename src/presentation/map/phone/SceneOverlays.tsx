import { pairs } from 'd3-array';
import { Fragment, memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';
import {
  getLandColors,
  LAND_STROKE_WIDTH,
  mapPalette,
  lineColors,
  MISSING_LINE_DASH,
} from '../../components/theme/mapPalette';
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

const MAX_MERCATOR_LATITUDE = 85;

/** The world in strips under 180° wide, with their seams outside `MAP_EXTENT`. */
const SEA_STRIPS = pairs([-180, -70, 100, 180], (west, east) => [
  { latitude: MAX_MERCATOR_LATITUDE, longitude: west },
  { latitude: MAX_MERCATOR_LATITUDE, longitude: east },
  { latitude: -MAX_MERCATOR_LATITUDE, longitude: east },
  { latitude: -MAX_MERCATOR_LATITUDE, longitude: west },
]);

/** Hides the coast and labels of Apple Maps, which ignores `customMapStyle`. */
function Sea(): ReactElement[] {
  return SEA_STRIPS.map((strip, index) => (
    <Polygon
      key={index}
      coordinates={strip}
      fillColor={mapPalette.sea}
      strokeColor={mapPalette.sea}
    />
  ));
}

const Land = memo(function Land({ outline, isSelected = false }: LandProps): ReactElement[] {
  return outline.rings.map((ring, index) => (
    <Polygon
      key={index}
      coordinates={ring.map(toLatLng)}
      {...getLandColors(outline, isSelected)}
      strokeWidth={LAND_STROKE_WIDTH}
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
      {Platform.OS === 'ios' && <Sea />}
      {outlines.map((outline) => (
        <Land key={outline.code} outline={outline} />
      ))}
      {/* Apple Maps ignores `zIndex` and draws the newest overlay on top, so the lines are mounted
          again after each selection. */}
      <Fragment key={selectedArea}>
        {selectedOutline && <Land isSelected outline={selectedOutline} />}
        {lines.map(({ id, path, tone, width }, index) => (
          <Polyline
            // Android restores a line's first props after a tab switch, and never clears a dash
            // pattern, so each change of appearance needs a new line.
            key={[id, tone, width, index].join()}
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
