import { screen } from '@testing-library/react-native';
import { buildGasDays, buildGeneration, buildPrices, CURRENT_HOUR } from '../support/fixtures';
import { getCard, pullToRefresh, renderApp } from '../support/renderApp';

test('2. Fallback country', async () => {
  await renderApp({ regionCode: 'US' });

  expect(screen.getByRole('heading', { name: 'Germany' })).toBeVisible();
  expect(screen.getByText(/choose your country/)).toBeVisible();
});

test('3. Price units', async () => {
  await renderApp({ handlers: { getPrices: () => buildPrices('DE', CURRENT_HOUR, [85.4]) } });

  expect(getCard('electricity-price').getByText('8.54 ct/kWh')).toBeVisible();
  expect(getCard('electricity-price').getByText('85.40 EUR/MWh')).toBeVisible();
});

test('4. Traffic light', async () => {
  const mix = { solar: 1500, wind_onshore: 2500, coal: 6000 };
  await renderApp({ handlers: { getGeneration: () => buildGeneration('DE', mix) } });

  expect(getCard('renewables').getByText('40.0%')).toBeVisible();
  expect(getCard('renewables').getByText('Amber · medium')).toBeVisible();
});

test('6. Days of supply', async () => {
  const storage = { gasInStorageTWh: 100, consumptionTWhPerDay: 2 };
  await renderApp({ handlers: { getGas: ({ area }) => buildGasDays(area, storage) } });

  expect(getCard('gas-supply').getByText('50 days')).toBeVisible();
  expect(getCard('gas-supply').queryByText('estimate')).toBeNull();
});

test('7. Offline with cache', async () => {
  const { api } = await renderApp();

  api.isOffline = true;
  await pullToRefresh();

  expect(screen.getByText(/^Refresh failed/)).toBeVisible();
  expect(screen.getByText('Offline – data from 14:32')).toBeVisible();
  expect(getCard('electricity-price').getByText('8.54 ct/kWh')).toBeVisible();
  expect(screen.queryByText('Source unavailable')).toBeNull();
});

test('8. Offline without cache', async () => {
  await renderApp({ isOffline: true });

  expect(await screen.findByText('No data yet, connect to load')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
});
