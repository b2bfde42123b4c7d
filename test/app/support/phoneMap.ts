// Drives the real PhoneSceneMap and react-native-maps components by sending the native view's events.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { Coordinates } from '../../../src/domain/places/Country';
import { getCountry } from '../../../src/domain/places/countries';
import { PhoneSceneMap } from '../../../src/presentation/map/phone/PhoneSceneMap';
import { toLatLng } from '../../../src/presentation/map/phone/regions';
import { pressControl, renderApp, waitForData } from './renderApp';
import { resetNativeMap, sendMapEvent } from './nativeMap';

export const MAP_SIZE = { width: 390, height: 560 };

/** Starts the app with the phone's map and opens one of the two map screens. */
export async function openMapScreen(...parameters: Parameters<typeof mountMapScreen>) {
  const app = await mountMapScreen(...parameters);
  await sendMapEvent('onLayout');
  await sendMapEvent('onMapReady');
  return app;
}

/** As `openMapScreen`, up to the point where the native map has sent no event. */
export async function mountMapScreen(...[name, options]: Parameters<typeof openListScreen>) {
  resetNativeMap();
  const app = await openListScreen(name, { ...options, SceneMap: PhoneSceneMap });
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: MAP_SIZE } });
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
