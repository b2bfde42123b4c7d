import { screen, waitFor } from '@testing-library/react-native';
import { NetworkError } from '../../../src/application/ports/EnergyApi';
import { buildFuelPrices, buildGeneration, buildPrices, CURRENT_HOUR } from '../support/fixtures';
import {
  getCard,
  pressControl,
  pullToRefresh,
  renderApp,
  restartApp,
  startApp,
} from '../support/renderApp';
import { failRequest } from '../support/StandInEnergyApi';

describe('freshness', () => {
  test.each([
    ['14 minutes', '2027-01-07T13:46:00Z', []],
    ['15 minutes', '2027-01-07T13:47:00Z', ['getForecast', 'getGeneration', 'getPrices']],
    ['6 hours', '2027-01-07T19:32:00Z', ['getForecast', 'getGas', 'getGeneration', 'getPrices']],
    [
      '7 days',
      '2027-01-14T13:32:00Z',
      ['getForecast', 'getFuel', 'getGas', 'getGeneration', 'getPrices'],
    ],
    [
      'a clock set back',
      '2027-01-07T13:00:00Z',
      ['getForecast', 'getFuel', 'getGas', 'getGeneration', 'getPrices'],
    ],
  ])(
    'returning to the foreground after %s requests only what is stale',
    async (_name, instant, expectedMethods) => {
      const { api, resumeAt } = await renderApp();
      api.calls.length = 0;

      await resumeAt(instant);

      expect([...new Set(api.calls.map((call) => call.method))].sort()).toEqual(expectedMethods);
    },
  );

  test('an empty reply is requested again after 15 minutes', async () => {
    const { api, resumeAt } = await renderApp({ handlers: { getFuel: () => [] } });

    await resumeAt('2027-01-07T13:47:00Z');

    expect(api.countCalls('getFuel')).toBe(2);
  });

  test('pull-to-refresh ignores freshness', async () => {
    const { api } = await renderApp();

    await pullToRefresh();

    expect(api.countCalls('getFuel')).toBe(2);
  });

  test('two cards with the same query share one request', async () => {
    const { api } = await renderApp();

    expect(api.countCalls('getGeneration')).toBe(1);
  });

  test('a start with a stale cache does not wait for the network', async () => {
    await renderApp();
    screen.unmount();

    const { api } = await startApp({
      now: '2027-01-07T13:55:00Z',
      handlers: { getPrices: () => new Promise(() => {}) },
    });

    expect(await screen.findByText('8.54 ct/kWh')).toBeVisible();
    await waitFor(() => expect(api.countCalls('getPrices')).toBe(1));
  });
});

describe('offline', () => {
  test('the current hour follows the clock from the cache', async () => {
    await renderApp({ handlers: { getPrices: () => buildPrices('DE', CURRENT_HOUR, [85.4, 99]) } });

    await restartApp({ isOffline: true, now: '2027-01-07T14:05:00Z' });

    expect(screen.getByText('9.90 ct/kWh')).toBeVisible();
  });

  test.each(['2027-01-08T13:32:00Z', '2027-01-14T13:32:00Z'])(
    'at %s cached data shows its date, and no old price is current',
    async (now) => {
      await renderApp();

      await restartApp({ isOffline: true, now });

      expect(await screen.findByText('Offline – data from 7 Jan 14:32')).toBeVisible();
      expect(getCard('renewables').getByText('7 Jan 13:15')).toBeVisible();
      expect(getCard('electricity-price').getByText('–')).toBeVisible();
      expect(screen.queryByText(/8\.54/)).toBeNull();
    },
  );

  test('Retry on the empty state loads the Dashboard', async () => {
    const { api } = await renderApp({ isOffline: true });

    api.isOffline = false;
    await pressControl('Retry');

    expect(await screen.findByText('8.54 ct/kWh')).toBeVisible();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('fresh data is requested again until the network is found to be back', async () => {
    const { api } = await renderApp();
    await pressControl(/^Country:/);
    api.isOffline = true;
    await pressControl('France');
    await screen.findByText(/^Offline/);

    api.isOffline = false;
    await pressControl(/^Country:/);
    await pressControl('Germany');

    expect(screen.queryByText(/^Offline/)).toBeNull();
    expect(api.calls.at(-1)).toEqual({ method: 'getFuel', parameters: { country: 'DE' } });
  });

  test('one unreachable route is not offline, even when it is retried alone', async () => {
    await renderApp({ handlers: { getFuel: () => Promise.reject(new NetworkError()) } });

    await pressControl('Retry Fuel');

    expect(getCard('fuel').getByText('Source unavailable')).toBeVisible();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});

describe('bad replies', () => {
  test.each([
    ['an error status', failRequest],
    ['an HTML page', () => ({ rows: '<html>', sourceIds: [] })],
    ['a null body', () => ({ rows: null, sourceIds: [] })],
    ['a null row', () => [null]],
    ['a price as text', () => [{ ...buildFuelPrices('DE')[0], petrolEurPerL: '1,9' }]],
    ['an impossible date', () => [{ ...buildFuelPrices('DE')[0], weekDate: '2027-02-30' }]],
  ])(
    'after %s the card keeps its figure and says that the source is unavailable',
    async (_name, getFuel) => {
      const { api } = await renderApp();

      api.handlers.getFuel = getFuel as never;
      await pullToRefresh();

      expect(getCard('fuel').getByText('1.742 EUR/L')).toBeVisible();
      expect(getCard('fuel').getByText('Source unavailable')).toBeVisible();
    },
  );

  test('an unknown field is ignored', async () => {
    await renderApp({
      handlers: { getFuel: () => buildFuelPrices('DE').map((row) => ({ ...row, lpgEurPerL: 1 })) },
    });

    expect(getCard('fuel').getByText('1.742 EUR/L')).toBeVisible();
  });

  test('an unknown source counts towards the total as "other"', async () => {
    const mix = { solar: 25, other: 25, fusion: 50 };
    await renderApp({ handlers: { getGeneration: () => buildGeneration('DE', mix) } });

    expect(getCard('renewables').getByText('25.0%')).toBeVisible();
  });
});
