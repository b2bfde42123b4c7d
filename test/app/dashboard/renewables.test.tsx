import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/time/durations';
import { buildGeneration, CURRENT_HOUR } from '../support/fixtures';
import { getCard, pressControl, renderApp } from '../support/renderApp';
import { failRequest } from '../support/StandInEnergyApi';

/** Hourly from 14:00 in Berlin. */
function buildForecast(shares: number[]) {
  return shares.map((renewablePctOfLoad, index) => ({
    country: 'DE',
    timestamp: new Date(Date.parse(CURRENT_HOUR) + index * HOUR_MS).toISOString(),
    minutes: 60,
    renewablePctOfLoad,
    issuedAt: CURRENT_HOUR,
  }));
}

test("says what the light's colour means", async () => {
  await renderApp();

  expect(getCard('renewables').getByText('Amber · medium')).toBeVisible();
});

test('explains carbon intensity with the factors and their sources', async () => {
  await renderApp();

  // (1,000 × 48 + 3,000 × 11 + 6,000 × 490) ÷ 10,000 = 302.1
  await pressControl('Explain Carbon intensity. About 300 g CO₂/kWh');

  expect(screen.getByText('Gas: 6,000 MW × 490 g/kWh')).toBeVisible();
  expect(screen.getByText(/^UNECE \(2021\), in g\/kWh: .*coal 1,000/)).toBeVisible();
  expect(screen.getByTestId('quote')).toHaveTextContent(/\(estimate\)/);
});

test('carbon intensity says when it leaves out over 10%', async () => {
  await renderApp({
    handlers: { getGeneration: () => buildGeneration('DE', { gas: 80, other: 20 }) },
  });

  expect(getCard('renewables').getByText('Leaves out "Other", 20% of generation.')).toBeVisible();
});

test('names the greenest hours as a forecast, and says where it ends', async () => {
  await renderApp({ handlers: { getForecast: () => buildForecast([20, 30, 90, 110, 100, 40]) } });

  expect(await getCard('renewables').findByText('16:00–19:00')).toBeVisible();
  expect(getCard('renewables').getByText(/forecast .*20:00/i)).toBeVisible();
});

test.each([
  ['failed', failRequest],
  ['pending', () => new Promise<never>(() => {})],
])('a %s forecast leaves the card as it is', async (_state, getForecast) => {
  const { api } = await renderApp({ handlers: { getForecast } });
  await waitFor(() => expect(api.countCalls('getForecast')).toBeGreaterThan(0));

  expect(getCard('renewables').getByText('40.0%')).toBeVisible();
  expect(getCard('renewables').queryByText(/Source unavailable|Greenest/)).toBeNull();
});
