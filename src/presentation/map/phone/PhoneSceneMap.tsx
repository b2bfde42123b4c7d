import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type MapPressEvent, type MapStyleElement } from 'react-native-maps';
import { mapPalette } from '../../components/theme/mapPalette';
import { getAppearanceKey } from '../markerAppearance';
import type { SceneMapProps } from '../SceneMap';
import { toCorners, toLatLng, toRegion, toViewport } from './regions';
import { SceneOverlays } from './SceneOverlays';

const GOOGLE_MAP_STYLE: MapStyleElement[] = [
  { stylers: [{ visibility: 'off' }] },
  {
    featureType: 'landscape',
    elementType: 'geometry',
    stylers: [{ visibility: 'on' }, { color: mapPalette.otherLand }],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ visibility: 'on' }, { color: mapPalette.sea }],
  },
];

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Apple Maps on iOS and Google Maps on Android. Only phone entry points may import this module. */
export function PhoneSceneMap({
  ref,
  size,
  scene,
  MarkerSymbol,
  ...props
}: SceneMapProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const moveCount = useRef(0);
  const [initialRegion] = useState(() => toRegion(toCorners(props.initialViewport, size)));

  useImperativeHandle(ref, () => ({
    moveTo(viewport, durationMs): void {
      const { northEast, southWest } = toCorners(viewport, size);
      mapRef.current?.fitToCoordinates([northEast, southWest], { animated: durationMs > 0 });
    },
  }));

  function handleMoveStart(): void {
    moveCount.current += 1;
    props.onMoveStart();
  }

  // The two platforms define the centre of an event's region differently; the boundaries are exact.
  async function reportViewport(): Promise<void> {
    const moveIndex = moveCount.current;
    // The call rejects while the native view is detached. The next move reports again.
    const boundaries = await mapRef.current?.getMapBoundaries().catch(() => null);
    const viewport = boundaries && toViewport(boundaries, size);
    if (viewport && moveIndex === moveCount.current) props.onMoveEnd(viewport);
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action === 'marker-press') return;
    props.onPress({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      testID="phone-map"
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={Platform.OS === 'ios' ? 'mutedStandard' : 'standard'}
      customMapStyle={GOOGLE_MAP_STYLE}
      userInterfaceStyle="dark"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={reportViewport}
      onLayout={reportViewport}
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={reportViewport}
      onPress={handlePress}
    >
      <SceneOverlays
        outlines={props.outlines}
        selectedArea={scene.selectedArea}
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
          onPress={() => props.onPress(marker.position)}
        >
          <MarkerSymbol marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}
