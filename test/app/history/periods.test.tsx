import { screen } from '@testing-library/react-native';
import { createHistoryHandlers } from '../support/historyFixtures';
import { pressAndWait, renderScreen } from '../support/openScreen';
import { getCard } from '../support/renderApp';
import { failRequest } from '../support/StandInEnergyApi';

const openPower = () => renderScreen('Power', { handlers: createHistoryHandlers() });

test('the range governs the comparison bar', async () => {
  await openPower();

  await pressAndWait(/^7d/);

  expect(screen.getByLabelText('Generation is 70.0% renewable, 30.0% fossil.')).toBeVisible();
});

test('the pie keeps the current mix until it is switched to the range', async () => {
  await openPower();
  await pressAndWait(/^7d/);
  expect(getCard('current-mix').getByTestId('mix-pie')).toHaveTextContent(/80\.0%/);

  await pressAndWait('Last 7 days');

  expect(getCard('current-mix').getByTestId('mix-pie')).toHaveTextContent(/70\.0%/);
});

test('carbon intensity is the current one, and then the mean of a longer range', async () => {
  await openPower();
  // (8,000 × 11 + 2,000 × 490) ÷ 10,000 = 106.8
  expect(screen.getByTestId('card-carbon-intensity')).toHaveTextContent(/110 g CO₂\/kWhestimate/);

  await pressAndWait(/^7d/);

  // (7,000 × 11 + 3,000 × 490) ÷ 10,000 = 154.7
  expect(screen.getByTestId('card-carbon-intensity')).toHaveTextContent(/150 g CO₂\/kWh/);
});

test('a month is read by source against a year before', async () => {
  await openPower();
  await pressAndWait(/^5y/);

  await pressAndWait('July 2026');

  expect(screen.getByLabelText('Solar · Jul 2026: 30.0% · Jul 2025: 20.0%')).toBeVisible();
});

test('the running month is read against the same days', async () => {
  const handlers = createHistoryHandlers({ '2026-01-07': 170, '2026-01-08': 900 });
  await renderScreen('Prices', { handlers });

  await pressAndWait(/^5y/);

  expect(
    await screen.findByLabelText('Average, ct/kWh · Jan 2027: 10.00 · Jan 2026: 11.00'),
  ).toBeVisible();
  expect(screen.getByText(/so far, to 7 Jan · against the same days/)).toBeVisible();
});

test('hours below zero are given for the range and for the year', async () => {
  const handlers = createHistoryHandlers({ '2026-12-25': -1, '2027-01-01': -1 });
  await renderScreen('Prices', { handlers });

  await pressAndWait(/^30d/);

  expect(screen.getByTestId('stat-negative-range')).toHaveTextContent(
    'In the chart3 h9 Dec to 7 Jan',
  );
  expect(screen.getByTestId('stat-negative-year')).toHaveTextContent(
    '2027 so far1.50 h1 Jan to 7 Jan',
  );
});

test('a server that refuses monthly prices fails no card of the day range', async () => {
  const handlers = createHistoryHandlers({});
  const getPrices: typeof handlers.getPrices = (parameters) =>
    parameters.step === 'month' ? failRequest() : handlers.getPrices!(parameters);

  await renderScreen('Prices', { handlers: { ...handlers, getPrices } });

  expect(await screen.findByTestId('stat-negative-year')).toHaveTextContent(/0 h/);
  expect(screen.queryByText('Source unavailable')).toBeNull();
});

test("a year's running day names its cut-off, also after a gap", async () => {
  const { api } = await openPower();
  const today = {
    country: 'DE',
    timestamp: '2027-01-06T23:00:00Z',
    minutes: 780,
    until: '2027-01-07T13:00:00Z',
  };
  api.handlers.getGeneration = () => [{ ...today, source: 'hydro', mw: 100 }];

  await pressAndWait(/^1y/);

  expect(screen.getByText('Daily averages to 7 Jan · so far, until 14:00')).toBeVisible();
});
