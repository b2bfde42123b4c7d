// Each question takes at most five taps from the Dashboard of a German user with no pins.
import { screen, waitFor } from '@testing-library/react-native';
import type { Handlers } from '../support/StandInEnergyApi';
import { getOverview } from '../support/overviewFixtures';
import { listRowCodes } from '../support/overviewScreen';
import { getCard, pressControl, renderApp, waitForData } from '../support/renderApp';

const MEAN_PRICES: Record<string, number> = { DE: 85.4, FR: 59.2, AT: 105.58 };

const getPrices: Handlers['getPrices'] = ({ country, step }) => {
  const eurPerMWh = MEAN_PRICES[country];
  if (eurPerMWh === undefined) return { rows: [], sourceIds: [], isWithheld: true };
  if (step === 'month')
    return [{ country, start: '2026-11-30T23:00:00Z', eurPerMWh, minutes: 31 * 1440 }];
  return [{ country, start: '2027-01-06T23:00:00Z', eurPerMWh, minutes: step ? 1440 : 60 }];
};

/** Returns the requests that the taps caused. */
async function pressFromDashboard(labels: (string | RegExp)[], pinned: string[] = []) {
  const { api } = await renderApp({
    handlers: { getOverview, getPrices },
    preferences: { pinned },
  });
  // The forecast is the Dashboard's last request.
  await waitFor(() => expect(api.countCalls('getForecast')).toBe(1));
  const dashboardCallCount = api.calls.length;
  for (const label of labels) await pressControl(label);
  await waitForData();
  return api.calls.slice(dashboardCallCount);
}

test('"Where is power cheapest today?" takes two taps and one request', async () => {
  const calls = await pressFromDashboard(['Overview', 'Price']);

  expect(listRowCodes()[0]).toBe('FR');
  expect(screen.getByLabelText('France, 1st, 5.92 ct/kWh')).toBeVisible();
  expect(calls).toMatchObject([{ method: 'getOverview' }]);
});

test('"What is the spread between Germany and France?" takes five taps and one price request per country', async () => {
  const calls = await pressFromDashboard([
    'Overview',
    'Pin and compare',
    'Pin countries',
    'France',
    'Done',
  ]);

  expect(getCard('spread').getByTestId('headline')).toHaveTextContent(
    '+2.62 ct/kWhGermany minus France, on average',
  );
  expect(calls).toMatchObject([
    { method: 'getOverview' },
    { method: 'getPrices', parameters: { country: 'DE' } },
    { method: 'getPrices', parameters: { country: 'FR' } },
  ]);
});

test('five years give the spread by month', async () => {
  await pressFromDashboard(['Open Pinned countries', /^5y/], ['FR']);

  expect(screen.getByText('Month by month')).toBeVisible();
  expect(screen.getByTestId('stat-newest-spread')).toHaveTextContent(/\+2\.62Dec 2026$/);
});

test('a withheld price gives no spread', async () => {
  await pressFromDashboard(['Open Pinned countries'], ['PL']);

  expect(getCard('spread').queryByTestId('headline')).toBeNull();
  expect(getCard('spread').getByText('Poland: Not licensed for publication')).toBeVisible();
});

test('the first pair skips a country whose price is withheld', async () => {
  await pressFromDashboard(['Open Pinned countries'], ['PL', 'FR']);

  expect(getCard('spread').getByText('Germany minus France, on average')).toBeVisible();
});

test('one tap swaps the second country of the spread', async () => {
  await pressFromDashboard(['Open Pinned countries', 'AT, Austria'], ['FR', 'AT']);

  expect(getCard('spread').getByTestId('headline')).toHaveTextContent(
    /^−2\.02.*Germany minus Austria/,
  );
});
