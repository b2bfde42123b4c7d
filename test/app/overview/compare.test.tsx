import { screen, within } from '@testing-library/react-native';
import { buildGasDays, buildPrices } from '../support/fixtures';
import { renderOverview } from '../support/overviewScreen';
import { getCard, pressControl, waitForData } from '../support/renderApp';
import { failRequest } from '../support/StandInEnergyApi';
import { addZonePrice, buildOverview } from '../support/overviewFixtures';
import { RANKING_METRICS } from '../../../src/domain/ranking/OverviewRow';

const TODAY_START = '2027-01-06T23:00:00Z';

async function renderCompare(options: Parameters<typeof renderOverview>[0]) {
  const app = await renderOverview(options);
  await pressControl(/^(Compare pins|Pin and compare)$/);
  await screen.findByTestId('screen-Compare');
  await waitForData();
  return app;
}

function listComparedCodes() {
  return screen.getAllByTestId(/^comparison-row-/).map((cell) => cell.props.testID.slice(-2));
}

async function showGasChart() {
  await pressControl('Gas fill');
  await waitForData();
}

test('without pins, countries can be pinned from Compare', async () => {
  await renderCompare({});
  expect(screen.getByText('Nothing to compare yet')).toBeVisible();

  await pressControl('Pin countries');
  await pressControl('Poland');
  await pressControl('France');
  await pressControl('Done');

  expect(listComparedCodes()).toEqual(['FR', 'DE', 'PL']);
});

test("the user's country has one row, even when pinned", async () => {
  await renderCompare({ preferences: { pinned: ['FR', 'DE'] } });

  expect(listComparedCodes()).toEqual(['FR', 'DE']);
  expect(screen.getByLabelText('Gas storage fill: Germany, your country, 61.8%')).toBeVisible();
});

test('a heading sorts by its column, and reverses on a second press', async () => {
  await renderCompare({ preferences: { pinned: ['FR', 'PL'] } });

  await pressControl('Gas fill, Gas storage fill. Sort by this column');
  expect(listComparedCodes()).toEqual(['PL', 'DE', 'FR']);

  await pressControl('Gas fill, Gas storage fill. Sorted descending');
  expect(listComparedCodes()).toEqual(['FR', 'DE', 'PL']);
});

test('every ranking metric has a column in one of the groups', async () => {
  await renderCompare({ preferences: { pinned: ['FR'] } });

  const metrics = [];
  for (const group of ['Daily', 'Hourly', 'Gas and fuel']) {
    await pressControl(group);
    const cells = screen.getAllByTestId(/^comparison-(?!row)\w+-FR$/);
    metrics.push(...cells.map((cell) => cell.props.testID.split('-')[1]));
  }

  expect(metrics.sort()).toEqual([...RANKING_METRICS].sort());
});

test('Country Detail compares its country without pinning it', async () => {
  await renderOverview();
  await pressControl(/^Austria, /);

  await pressControl('Compare');
  await screen.findByTestId('comparison-gasFill-AT');
  await pressControl('Back');

  expect(screen.getByLabelText('Pin Austria')).toBeVisible();
});

test('the price is that of the zone that the user chose', async () => {
  await renderCompare({
    preferences: { pinned: ['DK'], zones: { DK: 'DK2' } },
    handlers: {
      getOverview: () =>
        addZonePrice(buildOverview({ price: { DK: 60 } }), 'DK', 'DK2', { value: 120 }),
    },
  });

  const cell = within(screen.getByTestId('comparison-price-DK'));
  expect(cell.getByText('12.00')).toBeVisible();
  expect(cell.getByText('DK2')).toBeVisible();
});

test('a figure is quoted with its qualifier and its own sources', async () => {
  const { sharing } = await renderCompare({ preferences: { pinned: ['FR'] } });

  await pressControl('Gas and fuel');
  await pressControl(/^Days of gas supply: Germany/);
  await pressControl('Share sentence');

  expect(sharing.shareText).toHaveBeenCalledWith(
    'Germany: on gas day 5 January 2027, stored gas alone equalled 39 days of supply. That is the 3rd highest of 4 ranked EU states (estimate). Source: GIE AGSI, Eurostat, via Wattvane.',
  );
});

test('the chart draws four countries at most, which the user can swap', async () => {
  await renderCompare({ preferences: { pinned: ['FR', 'AT', 'PL', 'BE'] } });
  await showGasChart();
  expect(screen.getByLabelText('BE, Belgium')).toBeDisabled();

  await pressControl('FR, France');
  await pressControl('BE, Belgium');

  expect(await getCard('day-by-day').findByText('Belgium')).toBeVisible();
  expect(getCard('day-by-day').queryByText('France')).toBeNull();
});

test('the chart says that a country has no storage', async () => {
  await renderCompare({ preferences: { pinned: ['FI'] } });

  await showGasChart();

  expect(getCard('day-by-day').getByText('Finland: No storage')).toBeVisible();
});

test('the chart says that a price is withheld', async () => {
  await renderCompare({
    preferences: { pinned: ['PL'] },
    handlers: {
      getPrices: ({ country }) =>
        country === 'PL'
          ? { rows: [], sourceIds: [], isWithheld: true }
          : buildPrices(country, TODAY_START, [85.4]),
    },
  });

  expect(getCard('day-by-day').getByText('Poland: Not licensed for publication')).toBeVisible();
});

test("one country's failure leaves the other lines drawn", async () => {
  await renderCompare({
    preferences: { pinned: ['FR'] },
    handlers: { getGas: ({ area }) => (area === 'FR' ? failRequest() : buildGasDays(area)) },
  });

  await showGasChart();

  expect(getCard('day-by-day').getByText('Germany')).toBeVisible();
  expect(getCard('day-by-day').getByText('Source unavailable')).toBeVisible();
});
