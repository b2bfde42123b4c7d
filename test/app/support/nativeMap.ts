// A fake of the native side of react-native-maps, after its MapView.java and MapPolyline.java.
import { act, screen } from '@testing-library/react-native';
import MapView, { Polyline, type BoundingBox, type MapPolylineProps } from 'react-native-maps';
import { toRegion } from '../../../src/presentation/map/phone/regions';

function createState() {
  return {
    isLaidOut: false,
    isReady: false,
    boundaries: {
      northEast: { latitude: 0, longitude: 0 },
      southWest: { latitude: 0, longitude: 0 },
    },
    /** Native exceptions, which JavaScript cannot catch. */
    crashes: [] as string[],
  };
}

export const nativeMap = createState();

jest.spyOn(MapView.prototype, 'getMapBoundaries').mockImplementation(async () => {
  if (!nativeMap.isReady) nativeMap.crashes.push('getMapBoundaries: map is null');
  return nativeMap.boundaries;
});

export const fitToCoordinates = jest
  .spyOn(MapView.prototype, 'fitToCoordinates')
  .mockImplementation(([northEast, southWest] = []) => {
    if (!nativeMap.isReady) return;
    if (!nativeMap.isLaidOut) nativeMap.crashes.push('fitToCoordinates: map size is 0');
    nativeMap.boundaries = { northEast: northEast!, southWest: southWest! };
  });

/** Android builds a line's PolylineOptions once, from its first props. */
const firstLineProps = new WeakMap<object, MapPolylineProps>();
Polyline.prototype.componentDidMount = function recordProps() {
  firstLineProps.set(this, this.props);
};

export function resetNativeMap() {
  Object.assign(nativeMap, createState());
  fitToCoordinates.mockClear();
}

export async function sendMapEvent(name: string, nativeEvent: object = {}) {
  if (name === 'onLayout') nativeMap.isLaidOut = true;
  if (name === 'onMapReady') nativeMap.isReady = true;
  await act(async () => screen.getByTestId('phone-map').props[name]({ nativeEvent }));
}

export async function settleMapAt(boundaries: BoundingBox) {
  nativeMap.boundaries = boundaries;
  await sendMapEvent('onRegionChangeComplete', { region: toRegion(boundaries) });
}

/** Returns the map to the window, as after a tab switch, and gives the lines that Android restores. */
export async function reattachMap() {
  await sendMapEvent('onMapReady');
  return screen.UNSAFE_getAllByType(Polyline).map(({ instance }) => firstLineProps.get(instance)!);
}
