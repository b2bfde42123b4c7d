import { screen } from '@testing-library/react-native';
import { buildImportDays, buildImportRows } from '../support/gasSupplyFixtures';
import { exportCsvLines, renderScreen } from '../support/openScreen';
import { getCard, pressControl } from '../support/renderApp';
import { failRequest, type Handlers } from '../support/StandInEnergyApi';

const getGasImports: Handlers['getGasImports'] = ({ step, to }) => {
  if (step === 'month') {
    return ['2025-01-01', '2025-02-01'].flatMap((date) =>
      buildImportRows(date, { lng: 300, norway: 100 }, { days: 28 }),
    );
  }
  if (to) return buildImportDays({ lng: 400, norway: 500, uk: 100 }, to);
  return { rows: buildImportDays({ lng: 600, norway: 400, uk: -50 }), sourceIds: ['entsog'] };
};

test("shows each route's share beside that of a year before", async () => {
  await renderScreen('Gas', { handlers: { getGasImports } });

  expect(screen.getByLabelText('LNG: 60.0%. A year ago: 40.0%')).toBeVisible();
  expect(screen.getByLabelText('United Kingdom: net export. A year ago: 10.0%')).toBeVisible();
  expect(getCard('gas-imports').getByText(/some is Russian/)).toBeVisible();
});

test("the shared sentence carries the note on LNG's origin", async () => {
  await renderScreen('Gas', { handlers: { getGasImports } });

  await pressControl('Explain Where EU imports come from');

  expect(screen.getByTestId('quote')).toHaveTextContent(
    /^EU gas imports by route, 7 December 2026 to 5 January 2027: LNG 60\.0%; Norway 40\.0%\. LNG's origin is not published, and some is Russian\. Source: ENTSOG/,
  );
});

test('the CSV holds both periods and the months', async () => {
  const { sharing } = await renderScreen('Gas', { handlers: { getGasImports } });

  const csv = (await exportCsvLines('Where EU imports come from', sharing)).join('\n');

  expect(csv).toContain('recent,2026-12-07,2027-01-05,uk,-50,,30,,');
  expect(csv).toContain('year-ago,2025-12-07,2026-01-05,lng,400,40,30,,');
  expect(csv).toContain('month,2025-01-01,2025-01-31,lng,300,75,28,partial,');
});

test('the shares stay when the months fail', async () => {
  await renderScreen('Gas', {
    handlers: {
      getGasImports: (parameters) => (parameters.step ? failRequest() : getGasImports(parameters)),
    },
  });

  expect(getCard('gas-imports').getByText('60.0%')).toBeVisible();
});

test('the shares stay when the year before fails', async () => {
  await renderScreen('Gas', {
    handlers: {
      getGasImports: (parameters) => (parameters.to ? failRequest() : getGasImports(parameters)),
    },
  });

  expect(getCard('gas-imports').getByText('60.0%')).toBeVisible();
});

test('failed imports and LNG mark only their own cards', async () => {
  await renderScreen('Gas', { handlers: { getGasImports: failRequest, getLng: failRequest } });

  expect(getCard('gas-imports').getByText('Source unavailable')).toBeVisible();
  expect(getCard('lng').getByText('Source unavailable')).toBeVisible();
  expect(screen.getAllByText('Source unavailable')).toHaveLength(2);
});

test('a server without imports and LNG has neither card', async () => {
  await renderScreen('Gas', { handlers: { getGasImports: () => [], getLng: () => [] } });

  expect(screen.queryByTestId(/^card-(gas-imports|lng)$/)).toBeNull();
});
