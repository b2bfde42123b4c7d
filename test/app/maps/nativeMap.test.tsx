import MapView, { Polygon } from 'react-native-maps';
import { screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { mapPalette } from '../../../src/presentation/components/theme/mapPalette';
import { getLineWidth } from '../../../src/presentation/map/flowScene';
import { MAP_EXTENT } from '../../../src/presentation/map/mercator';
import { toCorners } from '../../../src/presentation/map/phone/regions';
import { getOpeningViewport, toScreenPoint } from '../../../src/presentation/map/viewport';
import { buildGasFlow, buildPowerFlow } from '../support/mapFixtures';
import {
  fitToCoordinates,
  nativeMap,
  reattachMap,
  sendMapEvent,
  settleMapAt,
} from '../support/nativeMap';
import {
  getMapSheet,
  MAP_SIZE,
  mountMapScreen,
  openMapScreen,
  pressCountry,
  pressMarker,
} from '../support/phoneMap';
import { pressControl, waitForData } from '../support/renderApp';
import type { Handlers } from '../support/StandInEnergyApi';

const OPENING_CORNERS = toCorners(getOpeningViewport(MAP_SIZE), MAP_SIZE);
const AMERICA = toCorners({ left: -110, top: -70, scale: 10 }, MAP_SIZE);

const getFlows: Handlers['getFlows'] = ({ kind, date }) => {
  if (kind === 'gas') return [buildGasFlow('NO', 'DE', 900), buildGasFlow('DZ', 'IT', 500)];
  return [date ? buildPowerFlow('FR', 'DE', 400, { date }) : buildPowerFlow('FR', 'DE', 3000)];
};
const OPTIONS = { handlers: { getFlows } };

test.each([
  ['onLayout', 'onMapReady'],
  ['onMapReady', 'onLayout'],
])('with %s before %s, the camera is fitted without a native crash', async (first, second) => {
  await mountMapScreen('Flows', OPTIONS);

  await sendMapEvent(first);
  await sendMapEvent(second);

  expect(nativeMap).toMatchObject({ crashes: [], boundaries: OPENING_CORNERS });
});

test('a move that is requested before the map is ready is applied once it is', async () => {
  await mountMapScreen('Flows', OPTIONS);
  await sendMapEvent('onLayout');

  await pressCountry('MT');
  await sendMapEvent('onMapReady');

  expect(nativeMap.boundaries.southWest.latitude).toBeGreaterThan(MAP_EXTENT.south);
  expect(nativeMap.boundaries.northEast.latitude).toBeGreaterThan(36);
  expect(nativeMap.boundaries.northEast.latitude).toBeLessThan(OPENING_CORNERS.northEast.latitude);
});

describe('after a tab switch', () => {
  test('a line has the width of the day that is shown', async () => {
    await openMapScreen('Flows', OPTIONS);
    await pressControl('Previous day');
    await waitForData();
    // Both days are cached now, so no loading state unmounts the line between them.
    await pressControl('Next day');

    expect(await reattachMap()).toMatchObject([{ strokeWidth: getLineWidth('power', 3000) }]);
  });

  test('a border with 10 of 24 hours is dashed, though its width is that of a whole day', async () => {
    await openMapScreen('Flows', {
      handlers: {
        getFlows: ({ date }) => [
          buildPowerFlow('FR', 'DE', 400, date ? { date } : { minutes: 600 }),
        ],
      },
    });
    await pressControl('Previous day');
    await waitForData();
    await pressControl('Next day');

    const unitsPerPoint = Platform.OS === 'android' ? PixelRatio.get() : 1;
    expect(await reattachMap()).toMatchObject([
      { lineCap: 'butt', lineDashPattern: [5 * unitsPerPoint, 3 * unitsPerPoint] },
    ]);
  });

  test('Electricity, Gas, Electricity leaves no gas line', async () => {
    await openMapScreen('Flows', OPTIONS);
    await pressControl('Gas flows');
    await waitForData();
    await pressControl('Electricity');

    expect(await reattachMap()).toHaveLength(1);
  });

  test('the camera stays where the user moved it', async () => {
    await openMapScreen('Flows', OPTIONS);
    await settleMapAt(toCorners({ left: 5, top: -65, scale: 40 }, MAP_SIZE));

    await reattachMap();

    expect(nativeMap.boundaries.southWest.longitude).toBeCloseTo(5);
  });
});

describe('limits', () => {
  test('a pan past the outlines returns to their edge', async () => {
    await openMapScreen('Flows', OPTIONS);

    await settleMapAt(AMERICA);

    expect(nativeMap.boundaries.southWest.longitude).toBeCloseTo(MAP_EXTENT.west);
  });

  test('a correction that the map ignores is not repeated', async () => {
    await openMapScreen('Flows', OPTIONS);
    fitToCoordinates.mockClear();

    await settleMapAt(AMERICA);
    await settleMapAt(AMERICA);

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  test("a pinch is limited by the platform's own props", async () => {
    await openMapScreen('Flows', OPTIONS);

    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject(
      Platform.OS === 'ios'
        ? { cameraZoomRange: { minCenterCoordinateDistance: 150_000 } }
        : { minZoomLevel: 2, maxZoomLevel: 8 },
    );
  });
});

test('only Apple Maps, which takes no style, is covered by a sea below the land', async () => {
  await openMapScreen('Flows', OPTIONS);

  const lowestPolygon = screen.UNSAFE_getAllByType(Polygon)[0]!;

  expect(lowestPolygon.props.fillColor === mapPalette.sea).toBe(Platform.OS === 'ios');
});

test("on Android, the finger's position decides a press that the map gives to a marker", async () => {
  await openMapScreen('Flows', OPTIONS);
  const cologne = toScreenPoint({ lat: 50.94, lon: 6.96 }, getOpeningViewport(MAP_SIZE));

  await sendMapEvent('onTouchStart', { locationX: cologne.x, locationY: cologne.y });
  await pressMarker('LU');

  const name = Platform.OS === 'android' ? 'Germany' : 'Luxembourg';
  expect(getMapSheet().getByRole('heading', { name })).toBeVisible();
});
