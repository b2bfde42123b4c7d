import { pairs } from 'd3-array';
import { Fragment, memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';
import {
  getLandColors,
  getLineDash,
  LAND_STROKE_WIDTH,
  lineColors,
  mapPalette,
} from '../../components/theme/mapPalette';
import type { AreaOutline, MapScene, SceneLine } from '../MapScene';
import { toLatLng } from './regions';

interface Props extends Pick<MapScene, 'lines' | 'selectedArea' | 'areaColors'> {
  outlines: readonly AreaOutline[];
}

interface LandProps {
  outline: AreaOutline;
  isSelected?: boolean;
  color?: string;
}

const SHADE_Z_INDEX = 1;
const SELECTION_Z_INDEX = 2;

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

/** Android takes a dash pattern in pixels, though it takes a line's width in points. */
function getNativeDash(line: SceneLine): number[] | undefined {
  const unitsPerPoint = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return getLineDash(line)?.map((length) => length * unitsPerPoint);
}

const Land = memo(function Land({ outline, isSelected = false, color }: LandProps): ReactElement[] {
  const restingZIndex = color ? SHADE_Z_INDEX : 0;
  return outline.rings.map((ring, index) => (
    <Polygon
      key={index}
      coordinates={ring.map(toLatLng)}
      {...getLandColors(outline, isSelected, color)}
      strokeWidth={LAND_STROKE_WIDTH}
      zIndex={isSelected ? SELECTION_Z_INDEX : restingZIndex}
    />
  ));
});

/** Land and lines. None is `tappable`, so every press reaches the map's own handler. */
export const SceneOverlays = memo(function SceneOverlays({
  outlines,
  selectedArea,
  areaColors = {},
  lines,
}: Props): ReactElement {
  const selectedOutline = outlines.find(({ code }) => code === selectedArea);
  return (
    <>
      {Platform.OS === 'ios' && <Sea />}
      {outlines.map((outline) => (
        <Land key={outline.code} outline={outline} />
      ))}
      {outlines
        .filter(({ code }) => areaColors[code])
        .map((outline) => (
          <Land
            key={`${outline.code} ${areaColors[outline.code]}`}
            outline={outline}
            color={areaColors[outline.code]}
          />
        ))}
      {/* Apple Maps ignores `zIndex` and draws the newest overlay on top, so the selection and the
          lines are mounted again after each change of what lies below them. */}
      <Fragment key={[selectedArea, ...Object.entries(areaColors)].join()}>
        {selectedOutline && (
          <Land isSelected outline={selectedOutline} color={areaColors[selectedOutline.code]} />
        )}
        {lines.map((line, index) => (
          <Polyline
            // Android restores a line's first props after a tab switch, and never clears a dash
            // pattern, so each change of appearance needs a new line.
            key={[line.id, line.tone, line.width, line.isPartial, index].join()}
            coordinates={line.path.map(toLatLng)}
            strokeColor={lineColors[line.tone]}
            strokeWidth={line.width}
            // With round caps, Android draws each dash as a dot and iOS closes the gaps.
            lineCap="butt"
            lineDashPattern={getNativeDash(line)}
            zIndex={SELECTION_Z_INDEX + 1 + index}
          />
        ))}
      </Fragment>
    </>
  );
});
