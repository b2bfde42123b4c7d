import { act, screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-maps';
import { cancelAnimation, useReducedMotion, withRepeat } from 'react-native-reanimated';
import { lineColors } from '../../../src/presentation/components/theme/mapPalette';
import { runCloseAnimation } from '../support/FakeBottomSheet';
import { buildFrenchGermanFlows, buildPowerFlow } from '../support/mapFixtures';
import { fitToCoordinates, sendMapEvent, settleMapAt } from '../support/nativeMap';
import {
  getMapSheet,
  openMapScreen,
  pressCountry,
  pressMapAt,
  pressMarker,
} from '../support/phoneMap';
import { pressControl } from '../support/renderApp';

jest.mock('react-native-reanimated', () => {
  const actual = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...actual,
    cancelAnimation: jest.fn(actual.cancelAnimation),
    useReducedMotion: jest.fn(),
    withRepeat: jest.fn(actual.withRepeat),
  };
});

const FLOWS = [
  ...buildFrenchGermanFlows(),
  buildPowerFlow('IT', 'MT', 120),
  buildPowerFlow('FR', 'ES', 900),
  buildPowerFlow('PT', 'ES', null),
  buildPowerFlow('ES', 'PT', null),
];
const ATLANTIC = { lat: 46, lon: -15 };

const openFlows = () =>
  openMapScreen('Flows', {
    handlers: { getFlows: () => ({ rows: FLOWS, sourceIds: ['entsoe'] }) },
  });

function getRequestedCorners() {
  const [northEast, southWest] = fitToCoordinates.mock.lastCall![0]!;
  return { northEast: northEast!, southWest: southWest! };
}

beforeEach(() => {
  jest.mocked(useReducedMotion).mockReturnValue(false);
  jest.mocked(withRepeat).mockClear();
});

test('selecting a country lights its borders and lists its neighbours', async () => {
  await openFlows();

  await pressCountry('DE');

  expect(screen.UNSAFE_getAllByType(Polyline).at(-1)?.props.strokeColor).toBe(lineColors.import);
  expect(getMapSheet().getByLabelText('France: in 2,000, out 500, net +1,500')).toBeVisible();
});

test("the map opens with the user's country emphasised, and no sheet", async () => {
  await openFlows();

  expect(screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props.strokeColor)).toEqual([
    lineColors.missing,
    lineColors.dimmed,
    lineColors.dimmed,
    lineColors.import,
  ]);
  expect(screen.queryByTestId('map-sheet')).toBeNull();
});

test('Malta opens from its marker', async () => {
  await openFlows();

  await pressMarker('MT');

  expect(getMapSheet().getByText('+120 MW')).toBeVisible();
});

test('a missing border is named, shown as missing and gives no verdict', async () => {
  await openFlows();

  await pressCountry('ES');

  expect(getMapSheet().getByText('Not reported: Portugal.')).toBeVisible();
  expect(getMapSheet().getByLabelText('Portugal: in –, out –, net –, not reported')).toBeVisible();
  expect(getMapSheet().getByText('partial')).toBeVisible();
  expect(getMapSheet().queryByText('net importer')).toBeNull();
});

test('a balance is shared as a sentence with place, period and source', async () => {
  const { sharing } = await openFlows();

  await pressCountry('DE');
  await pressControl('Explain Electricity balance');
  await pressControl('Share sentence');

  expect(sharing.shareText).toHaveBeenCalledWith(
    'Germany, 5 January 2027: electricity imports averaged 2,000 MW and exports 500 MW, making the country a net importer of 1,500 MW. Source: ENTSO-E, via Wattvane.',
  );
});

test('a press at sea closes the sheet and undoes the pan that made room for it', async () => {
  await openFlows();
  const { latitude, latitudeDelta } = screen.getByTestId('phone-map').props.initialRegion;
  const openingNorth = latitude + latitudeDelta / 2;
  await pressCountry('MT');
  expect(getRequestedCorners().northEast.latitude).toBeLessThan(openingNorth);
  await settleMapAt(getRequestedCorners());

  await pressMapAt(ATLANTIC);

  expect(screen.queryByTestId('map-sheet')).toBeNull();
  expect(getRequestedCorners().northEast.latitude).toBeCloseTo(openingNorth);
});

test.each([
  ['Close', () => pressControl('Close Germany')],
  ['a press at sea', () => pressMapAt(ATLANTIC)],
])('after %s, the sheet stays mounted until it has slid away', async (_, closeSheet) => {
  let finishAnimation = () => {};
  runCloseAnimation.mockReturnValueOnce(new Promise((resolve) => (finishAnimation = resolve)));
  await openFlows();
  await pressCountry('DE');

  await closeSheet();
  expect(screen.getByTestId('map-sheet')).toBeVisible();

  await act(async () => finishAnimation());
  expect(screen.queryByTestId('map-sheet')).toBeNull();
});

describe('the arrows', () => {
  test('are hidden while the map moves', async () => {
    await openFlows();

    await sendMapEvent('onRegionChangeStart');
    expect(screen.queryByTestId('flow-arrows')).toBeNull();

    await settleMapAt({
      northEast: { latitude: 56, longitude: 15 },
      southWest: { latitude: 42, longitude: 0 },
    });
    expect(screen.getByTestId('flow-arrows')).toBeVisible();
  });

  test('stop when another tab is in front', async () => {
    await openFlows();
    jest.mocked(cancelAnimation).mockClear();

    await pressControl('Dashboard');

    expect(cancelAnimation).toHaveBeenCalledTimes(1);
    expect(withRepeat).toHaveBeenCalledTimes(1);
  });

  test('are drawn but never started when motion is reduced', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    await openFlows();

    expect(screen.getByTestId('flow-arrows')).toBeVisible();
    expect(withRepeat).not.toHaveBeenCalled();
  });
});
