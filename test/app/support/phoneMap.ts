// Drives the real PhoneSceneMap and react-native-maps components by sending the native view's events.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import MapView, { type BoundingBox } from 'react-native-maps';
import type { Coordinates } from '../../../src/domain/places/Country';
import { getCountry } from '../../../src/domain/places/countries';
import { PhoneSceneMap } from '../../../src/presentation/map/phone/PhoneSceneMap';
import { toCorners, toLatLng, toRegion } from '../../../src/presentation/map/phone/regions';
import { getOpeningViewport } from '../../../src/presentation/map/viewport';
import { pressControl, renderApp, waitForData } from './renderApp';

const MAP_SIZE = { width: 390, height: 560 };

const getMapBoundaries = jest.spyOn(MapView.prototype, 'getMapBoundaries');

export const fitToCoordinates = jest
  .spyOn(MapView.prototype, 'fitToCoordinates')
  .mockImplementation();

export async function sendMapEvent(name: string, nativeEvent: object = {}) {
  await act(async () => screen.getByTestId('phone-map').props[name]({ nativeEvent }));
}

export async function settleMapAt(boundaries: BoundingBox) {
  getMapBoundaries.mockResolvedValue(boundaries);
  await sendMapEvent('onRegionChangeComplete', { region: toRegion(boundaries) });
}

/** Starts the app with the phone's map and opens one of the two map screens. */
export async function openMapScreen(
  name: 'Flows' | 'Reserves',
  options?: Parameters<typeof renderApp>[0],
) {
  getMapBoundaries.mockResolvedValue(toCorners(getOpeningViewport(MAP_SIZE), MAP_SIZE));
  fitToCoordinates.mockClear();
  const app = await openListScreen(name, { ...options, SceneMap: PhoneSceneMap });
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
  await sendMapEvent('onMapReady');
  return app;
}

/** As `openMapScreen`, by default in a build that has no map. */
export async function openListScreen(
  name: 'Flows' | 'Reserves',
  options?: Parameters<typeof renderApp>[0],
) {
  const app = await renderApp(options);
  await pressControl(name);
  await screen.findByTestId(`screen-${name}`);
  await waitForData();
  return app;
}

export async function pressMapAt(position: Coordinates) {
  await sendMapEvent('onPress', { action: 'press', coordinate: toLatLng(position) });
}

export async function pressCountry(code: string) {
  await pressMapAt(getCountry(code).centroid);
}

export async function pressMarker(id: string) {
  await act(async () => screen.getByTestId(`marker-${id}`).props.onPress({ nativeEvent: {} }));
}

export function getMapSheet() {
  return within(screen.getByTestId('map-sheet'));
}
