import MapView, { Marker, type MapPressEvent, type MapStyleElement } from 'react-native-maps';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { mapPalette } from '../../components/theme/mapPalette';
import type { SceneMarker } from '../MapScene';
import { getAppearanceKey } from '../markerAppearance';
import type { Point } from '../mercator';
import type { SceneMapProps } from '../SceneMap';
import { toPosition } from '../viewport';
import { toLatLng } from './regions';
import { SceneOverlays } from './SceneOverlays';
import { useNativeCamera } from './useNativeCamera';

/** Google's land has the colour of the sea, so that only our outlines draw a coast. */
const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { stylers: [{ visibility: 'off' }] },
  {
    featureType: 'landscape',
    elementType: 'geometry',
    stylers: [{ visibility: 'on' }, { color: mapPalette.sea }],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ visibility: 'on' }, { color: mapPalette.sea }],
  },
];

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Apple Maps on iOS and Google Maps on Android. Only phone entry points may import this module. */
export function PhoneSceneMap(props: SceneMapProps): ReactElement {
  const { scene, outlines, viewport, MarkerSymbol, onPress } = props;
  const mapRef = useRef<MapView>(null);
  const cameraProps = useNativeCamera(mapRef, props);
  const touchPoint = useRef<Point>(null);

  // A marker's event has the marker's position, not the finger's, and Google Maps also sends it for a
  // press beside the marker, where the land may have to win.
  function handleMarkerPress(marker: SceneMarker): void {
    const point = Platform.OS === 'android' ? touchPoint.current : null;
    onPress(point ? toPosition(point, viewport) : marker.position);
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action === 'marker-press') return;
    onPress({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      testID="phone-map"
      style={StyleSheet.absoluteFill}
      {...cameraProps}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onTouchStart={({ nativeEvent }) => {
        touchPoint.current = { x: nativeEvent.locationX, y: nativeEvent.locationY };
      }}
      onPress={handlePress}
    >
      <SceneOverlays
        outlines={outlines}
        selectedArea={scene.selectedArea}
        areaColors={scene.areaColors}
        lines={scene.lines}
      />
      {scene.markers.map((marker) => (
        <Marker
          // Android draws the view into a bitmap, so a change of appearance needs a new marker.
          key={`${marker.id} ${getAppearanceKey(marker)}`}
          testID={`marker-${marker.id}`}
          coordinate={toLatLng(marker.position)}
          anchor={CENTER_ANCHOR}
          zIndex={marker.isSelected ? 1 : 0}
          onPress={() => handleMarkerPress(marker)}
        >
          <MarkerSymbol marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}
