import { screen } from '@testing-library/react-native';
import { buildOverviewRow, NEWEST_GAS_DAY } from '../support/fixtures';
import { pressAndWait, renderScreen } from '../support/openScreen';
import { pressControl } from '../support/renderApp';

function buildStorageRow(country: string, fullPct: number, storedTWh = 1, points = 0) {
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

function listCodes() {
  return screen.getAllByTestId(/^storage-row-/).map((row) => row.props.testID.slice(-2));
}

test('sorts by each key, with old data last under its own heading', async () => {
  await renderScreen('Gas', { handlers: { getOverview } });

  expect(screen.getByRole('heading', { name: 'Old or missing data' })).toBeVisible();
  expect(listCodes()).toEqual(['FR', 'DE', 'AT', 'BE']);
  await pressControl('Sort by TWh');
  expect(listCodes()).toEqual(['DE', 'FR', 'AT', 'BE']);
  await pressControl('Sort by gap to last year');
  expect(listCodes()).toEqual(['AT', 'DE', 'FR', 'BE']);
  await pressControl('Sort by name');
  expect(listCodes()).toEqual(['AT', 'FR', 'DE', 'BE']);
});

test('a second tap reverses the sort', async () => {
  await renderScreen('Gas', { handlers: { getOverview } });

  await pressControl('Sort by fill, descending');

  expect(listCodes()).toEqual(['AT', 'DE', 'FR', 'BE']);
});

test("shows five rows and the user's country until all are asked for", async () => {
  const codes = ['AT', 'BE', 'CZ', 'ES', 'FR', 'IT', 'DE', 'PL'];
  await renderScreen('Gas', {
    handlers: { getOverview: () => codes.map((code, index) => buildStorageRow(code, 90 - index)) },
  });
  expect(listCodes()).toEqual(['AT', 'BE', 'CZ', 'ES', 'FR', 'DE']);

  await pressControl('Show all');

  expect(listCodes()).toEqual(codes);
});

test("browsing from the list leaves the user's country alone", async () => {
  await renderScreen('Gas', { handlers: { getOverview } });

  await pressAndWait(/^France, 91\.0%.*Met 90%/);
  expect(screen.getByLabelText('Country: France')).toBeVisible();

  await pressControl('Dashboard');
  expect(screen.getByRole('heading', { name: 'Germany' })).toBeVisible();
});

test('the list leaves out countries outside the EU', async () => {
  await renderScreen('Gas', {
    handlers: { getOverview: () => [...getOverview(), buildOverviewRow('NO')] },
  });

  expect(screen.getByText('No storage: Finland.')).toBeVisible();
});
