import { act, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { FeedStatus } from '../../../src/domain/sources/FeedStatus';
import { TEN_PINS } from '../support/overviewFixtures';
import { getCard, pressControl, renderApp, restartApp, waitForData } from '../support/renderApp';

const FAILING_FEED: FeedStatus = {
  provider: 'entsog',
  dataset: 'flows',
  credit: 'ENTSOG TP [06-01-2027] https://transparency.entsog.eu/',
  licence: 'Free to use if cited',
  state: 'failing',
  lastSuccessAt: '2027-01-06T08:00:00Z',
  newestAt: null,
  problem: 'HTTP 502',
};

const WORKING_FEED: FeedStatus = { ...FAILING_FEED, provider: 'gie', state: 'ok', problem: null };

const handlers = { getSources: () => [FAILING_FEED, WORKING_FEED] };

async function openSettings() {
  await pressControl('Settings');
  await screen.findByTestId('screen-Settings');
}

async function renderSettings(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openSettings();
  return app;
}

test('country, zone, unit and pins survive a restart', async () => {
  await renderSettings();
  await pressControl('Country, Germany');
  await pressControl('Denmark');
  await pressControl(/^Price zone, /);
  await pressControl(/^East Denmark/);
  await pressControl(/^EUR\/MWh/);
  await pressControl('Pin countries');
  await pressControl('Spain');

  await restartApp();
  await openSettings();

  expect(screen.getByLabelText('Country, Denmark')).toBeVisible();
  expect(screen.getByLabelText('Price zone, East Denmark, Copenhagen')).toBeVisible();
  expect(screen.getByRole('radio', { name: /^EUR\/MWh/ })).toBeChecked();
  expect(screen.getByLabelText('Unpin Spain')).toBeVisible();
});

test("the reset returns to the device's country", async () => {
  await renderSettings({ regionCode: 'AT', preferences: { countryOverride: 'FR' } });

  await pressControl('Reset to device country');

  expect(screen.getByLabelText('Country, Austria')).toBeVisible();
  expect(screen.getByLabelText('Reset to device country')).toBeDisabled();
});

test('a country without a day-ahead market has no tariff row', async () => {
  await renderSettings({ regionCode: 'MT', preferences: { countryOverride: 'FR' } });
  expect(screen.getByText('Your tariff')).toBeVisible();

  await pressControl('Reset to device country');

  expect(screen.queryByText('Your tariff')).toBeNull();
});

test('a withheld zone has no tariff row', async () => {
  const getPrices = () => ({ rows: [], sourceIds: [], isWithheld: true });
  await renderSettings({ regionCode: 'FI', handlers: { getPrices } });

  expect(screen.queryByText('Your tariff')).toBeNull();
});

test('a withheld zone has no tariff row in a country that was chosen in Settings', async () => {
  const getPrices = () => ({ rows: [], sourceIds: [], isWithheld: true });
  await renderSettings({
    regionCode: 'FI',
    preferences: { countryOverride: 'MT' },
    handlers: { getPrices },
  });

  await pressControl('Reset to device country');
  await waitForData();

  expect(screen.queryByText('Your tariff')).toBeNull();
});

test('at the limit, the pin picker disables the other countries and says why', async () => {
  await renderSettings({ preferences: { pinned: TEN_PINS } });

  await pressControl('Pin countries');

  expect(screen.getByRole('checkbox', { name: 'Spain' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Belgium' })).toBeEnabled();
  expect(screen.getByText(/limit of 10 pinned countries/)).toBeVisible();
});

test('two pins swiped away in quick succession both stay deleted', async () => {
  await renderSettings({ preferences: { pinned: ['FR', 'ES', 'IT'] } });
  await screen.findByLabelText('Unpin France');
  // A swipe's worklet captures its callback on release, and calls it when its spring ends.
  const [finishFirstSwipe, finishSecondSwipe] = screen
    .UNSAFE_getAllByType(Swipeable)
    .map((row) => row.props.onSwipeableOpen);

  await act(async () => finishFirstSwipe());
  await act(async () => finishSecondSwipe());
  await restartApp();
  await openSettings();

  expect(await screen.findByLabelText(/^Unpin /)).toHaveAccessibleName('Unpin Italy');
});

test("a provider's overdue areas are named", async () => {
  const feed = { ...WORKING_FEED, dataset: 'gas', overdueAreas: ['IT'] };
  await renderSettings({ handlers: { getSources: () => [feed] } });

  await pressControl(/^GIE AGSI, Partly delayed/);

  expect(screen.getByText('New data is overdue: Italy.')).toBeVisible();
});

test('clearing the cache empties it and keeps the preferences', async () => {
  await renderSettings({ preferences: { countryOverride: 'FR' } });

  await pressControl(/^Clear cache, [1-9]\d* KB$/);
  await screen.findByLabelText('Clear cache, 0 KB');
  await restartApp({ isOffline: true });

  expect(await screen.findByText('No data yet, connect to load')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'France' })).toBeVisible();
});

test('the Dashboard loads again after the cache is cleared', async () => {
  const { api } = await renderSettings();

  await pressControl(/^Clear cache/);
  await pressControl('Back');
  await waitForData();

  expect(api.countCalls('getPrices')).toBe(2);
  expect(getCard('electricity-price').getByText('8.54 ct/kWh')).toBeVisible();
});

test('each provider shows its live state', async () => {
  await renderSettings({ handlers });

  expect(await screen.findByLabelText(/^ENTSOG, Failing/)).toBeVisible();
  expect(screen.getByLabelText(/^GIE AGSI, Working/)).toBeVisible();
});

test("a provider's sheet gives the server's credit, licence and problem", async () => {
  await renderSettings({ handlers });

  await pressControl(/^ENTSOG, Failing/);

  expect(screen.getByText(FAILING_FEED.credit)).toBeVisible();
  expect(screen.getByText('Licence: Free to use if cited')).toBeVisible();
  expect(screen.getByText(/^New data is not arriving/)).toBeVisible();
  expect(screen.getByText('Problem: HTTP 502')).toBeVisible();
});

test('a cached state is not shown as live when offline', async () => {
  await renderSettings({ handlers });
  await screen.findByLabelText(/^GIE AGSI, Working/);

  await restartApp({ isOffline: true, now: '2027-01-08T09:00:00Z' });
  await openSettings();

  expect(await screen.findByLabelText(/^GIE AGSI, Unknown/)).toBeVisible();
});

test('the credits show offline with no cache', async () => {
  await renderSettings({ isOffline: true });
  await screen.findByLabelText(/^Check again/);

  for (const credit of [
    /Bundesnetzagentur \| SMARD\.de/,
    /ENTSO-E Transparency Platform/,
    /GeoNames/,
    /SciGRID_gas/,
    /Official but not European/,
    /Natural Earth/,
  ]) {
    expect(screen.getByText(credit)).toBeVisible();
  }
});
