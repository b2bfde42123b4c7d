import { screen } from '@testing-library/react-native';
import { buildGasDays, buildOverviewRow, NEWEST_GAS_DAY } from '../support/fixtures';
import { exportCsvLines, pressAndWait, renderScreen } from '../support/openScreen';
import { getCard, pressControl, startApp } from '../support/renderApp';
import { buildFills, FIVE_WINTERS } from '../support/seriesFixtures';
import { failRequest, type Handlers } from '../support/StandInEnergyApi';

const getFiveWinters: Handlers['getGas'] = ({ area, from }) =>
  buildFills(FIVE_WINTERS, area).slice(from ? 0 : -1);

function buildStorageRow(country: string, fullPct: number, storedTWh: number, points: number) {
  const toFigure = (value: number) => ({ value, period: NEWEST_GAS_DAY });
  return buildOverviewRow(country, {
    gasFill: toFigure(fullPct),
    gasInStorage: toFigure(storedTWh),
    gasFillVsYearAgo: toFigure(points),
  });
}

const getOverview = () => [
  buildStorageRow('AT', 70, 60, 5),
  buildOverviewRow('BE', { gasFill: { value: 99, period: '2026-12-01', reason: 'other-period' } }),
  buildOverviewRow('FI', { gasFill: { reason: 'no-storage' } }),
  buildStorageRow('FR', 91, 120, -3),
  buildStorageRow('DE', 84.2, 210, 1),
];

test('a fill over 100% keeps its number', async () => {
  await renderScreen('Gas', {
    handlers: { getGas: ({ area }) => buildGasDays(area, { fullPct: 104.3 }) },
  });

  expect(getCard('storage-level').getByText('104.3%')).toBeVisible();
  expect(getCard('storage-level').getByText('Met 90%')).toBeVisible();
});

test('says whether storage is low for the date, in a sentence to share', async () => {
  const { sharing } = await renderScreen('Gas', { handlers: { getGas: getFiveWinters } });
  expect(screen.getByTestId('stat-year-gap')).toHaveTextContent(/−4\.2 points/);
  expect(screen.getByTestId('stat-mean-gap')).toHaveTextContent(/−10\.2 points/);

  await pressControl('Explain For the time of year');
  await pressControl('Share sentence');

  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      'Germany: gas storage was 61.8% full on gas day 5 January 2027, 4.2 points below a year earlier. That was 10.2 points below the five-year average.',
    ),
  );
});

test('shows the outlook as replayed history', async () => {
  await renderScreen('Gas', { handlers: { getGas: getFiveWinters } });

  expect(getCard('outlook').getByText('21.8% to 41.8%')).toBeVisible();
  expect(getCard('outlook').getByText(/not a forecast/)).toBeVisible();
});

test('the year-over-year chart switches to gas years, and exports them', async () => {
  const { sharing } = await renderScreen('Gas', { handlers: { getGas: getFiveWinters } });

  await pressControl('Oct–Sep');
  const lines = await exportCsvLines('Year over year', sharing);

  expect(lines[0]).toContain('fullPct 2026/27,fullPct 2025/26,fullPct 2024/25');
  expect(lines).toContainEqual(expect.stringContaining('DE,2027-01-05,61.8,66,70,50,90,5,'));
});

test('the comparison list sorts by each key, with a late country last', async () => {
  await renderScreen('Gas', { handlers: { getOverview } });
  const listCodes = () =>
    screen.getAllByTestId(/^storage-row-/).map((row) => row.props.testID.slice(-2));

  expect(listCodes()).toEqual(['FR', 'DE', 'AT', 'BE']);
  await pressControl('Sort by TWh');
  expect(listCodes()).toEqual(['DE', 'FR', 'AT', 'BE']);
  await pressControl('Sort by gap to last year');
  expect(listCodes()).toEqual(['AT', 'DE', 'FR', 'BE']);
  await pressControl('Sort by name');
  expect(listCodes()).toEqual(['AT', 'BE', 'FR', 'DE']);
});

test("browsing from the list leaves the user's country alone", async () => {
  await renderScreen('Gas', { handlers: { getOverview } });

  await pressAndWait(/^France, 91\.0%.*Met 90%/);
  expect(screen.getByLabelText('Country: France')).toBeVisible();

  await pressControl('Dashboard');
  expect(screen.getByRole('heading', { name: 'Germany' })).toBeVisible();
});

test('Finland is told that it has no storage, and is offered the EU', async () => {
  await renderScreen('Gas', { regionCode: 'FI' });
  expect(screen.getByText('Finland: no underground gas storage.')).toBeVisible();

  await pressAndWait('Show the EU as a whole');

  expect(getCard('storage-level').getByText('64.3%')).toBeVisible();
});

test('the gauge is still shown when the history request fails', async () => {
  await renderScreen('Gas', {
    handlers: { getGas: ({ area, from }) => (from ? failRequest() : buildGasDays(area)) },
  });

  expect(getCard('year-over-year').getByText('Source unavailable')).toBeVisible();
  expect(getCard('storage-level').getByText('84.2%')).toBeVisible();
});

test('the gas day keeps its label in Los Angeles', async () => {
  await renderScreen('Gas', { timeZone: 'America/Los_Angeles' });

  expect(getCard('storage-level').getByText(/^Gas day 5 Jan/)).toBeVisible();
});

test('the list leaves out countries outside the EU', async () => {
  await renderScreen('Gas', {
    handlers: { getOverview: () => [...getOverview(), buildOverviewRow('NO')] },
  });

  expect(screen.getByText('No storage: Finland.')).toBeVisible();
});

test("a loading row of the Dashboard's card shows a placeholder, not a dash", async () => {
  await startApp({
    handlers: {
      getGas: ({ area }) => (area === 'EU' ? buildGasDays(area) : new Promise(() => {})),
    },
  });
  await screen.findByText('84.2%');

  expect(getCard('gas-storage').getByLabelText('Loading')).toBeVisible();
  expect(getCard('gas-storage').queryByText('–')).toBeNull();
});
