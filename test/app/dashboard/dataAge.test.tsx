import { screen } from '@testing-library/react-native';
import {
  buildFuelPrices,
  buildGasDays,
  buildOverviewRow,
  NEWEST_GAS_DAY,
} from '../support/fixtures';
import { getCard, pressControl, pullToRefresh, renderApp, waitForData } from '../support/renderApp';

function createGasHandlers(gasFullPct: number, overviewFullPct = gasFullPct) {
  return {
    getGas: ({ area }: { area: string }) => buildGasDays(area, { fullPct: gasFullPct }),
    getOverview: () => [
      buildOverviewRow('DE', { gasFill: { value: overviewFullPct, period: NEWEST_GAS_DAY } }),
    ],
  };
}

test("the offline banner gives the oldest stale fetch, not another screen's newer one", async () => {
  const { api, resumeAt } = await renderApp({ now: '2027-01-07T01:40:00Z' });
  await pressControl('Gas');
  await resumeAt('2027-01-07T11:40:00Z');

  api.isOffline = true;
  await pressControl('Dashboard');
  await pullToRefresh();

  expect(screen.getByText('Offline – data from 02:40')).toBeVisible();
});

test('with nothing stale, "Last updated" gives the newest fetch', async () => {
  const { resumeAt } = await renderApp();

  await resumeAt('2027-01-07T13:50:00Z');

  expect(screen.getByText('Last updated 14:50')).toBeVisible();
});

test('a revised fill in the country list refreshes the gauge', async () => {
  const { api, resumeAt } = await renderApp({ handlers: createGasHandlers(75.9) });
  await pressControl('Gas');
  await waitForData();

  Object.assign(api.handlers, createGasHandlers(76.4));
  await resumeAt('2027-01-07T13:50:00Z');

  expect(await getCard('storage-level').findByText('76.4%')).toBeVisible();
});

test('two queries that keep disagreeing stop refreshing each other', async () => {
  const { api, resumeAt } = await renderApp({ handlers: createGasHandlers(75.9, 76.4) });
  await pressControl('Gas');
  await resumeAt('2027-01-07T13:50:00Z');
  api.calls.length = 0;

  await resumeAt('2027-01-07T13:51:00Z');

  expect(api.calls).toEqual([]);
});

test("a new bulletin in the EU average refreshes the country's prices", async () => {
  const { api, resumeAt } = await renderApp();
  api.handlers.getFuel = ({ country }) => [
    ...buildFuelPrices(country),
    {
      country,
      weekDate: '2027-01-11',
      petrolEurPerL: country === 'EU' ? 1.6 : 1.8,
      dieselEurPerL: 1.6,
    },
  ];
  await resumeAt('2027-01-14T12:00:00Z');

  await pressControl('Open Fuel');

  expect(await getCard('petrol').findByText('+0.200')).toBeVisible();
});
