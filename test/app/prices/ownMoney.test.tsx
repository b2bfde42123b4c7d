import { screen } from '@testing-library/react-native';
import { buildPrices, CURRENT_HOUR } from '../support/fixtures';
import { pressAndWait, renderScreen } from '../support/openScreen';
import { fillFields, getCheapNightPrices } from '../support/plannerFixtures';
import { getCard, pressControl, renderApp, restartApp, startApp } from '../support/renderApp';
import { failRequest } from '../support/StandInEnergyApi';

const handlers = {
  getPrices: ({ country }: { country: string }) => buildPrices(country, CURRENT_HOUR, [142]),
  getRates: () => ({
    sourceIds: ['ecb'],
    rows: [
      { date: '2026-12-28', currency: 'DKK', perEuro: 7.4 },
      { date: '2027-01-04', currency: 'DKK', perEuro: 7.5 },
      { date: '2027-01-06', currency: 'DKK', perEuro: 7.47 },
    ],
  }),
};
const dane = { regionCode: 'DK', handlers };
const tariffs = { DK: { currency: 'DKK' as const, baseFee: 74.7, vatPct: 25, periods: [] } };
const getPriceCard = () => getCard('electricity-price');

test('a Dane reads øre, with both euro units beneath', async () => {
  await renderApp(dane);

  for (const text of ['106 øre/kWh', '14.20 ct/kWh', '142.00 EUR/MWh']) {
    expect(getPriceCard().getByText(text)).toBeVisible();
  }
});

test('the explanation gives the rate, its date and its source', async () => {
  await renderApp(dane);

  await pressControl(/^Explain Electricity price/);

  expect(screen.getByText('142.00 EUR/MWh × 7.47 ÷ 10 = 106 øre/kWh')).toBeVisible();
  expect(
    screen.getByText(
      '1 EUR = 7.47 DKK. Exchange rates: European Central Bank, 6 January 2027. Converted by this app.',
    ),
  ).toBeVisible();
});

test("each week's pump price is converted at its own rate", async () => {
  await renderApp(dane);

  expect(getCard('fuel').getByText('13.07 kr/L')).toBeVisible();
  expect(getCard('fuel').getByText('↑ 0.26 in a week')).toBeVisible();
});

test('the Fuel screen leads with kroner', async () => {
  await renderScreen('Fuel', dane);

  expect(getCard('petrol').getByTestId('headline')).toHaveTextContent('13.07 kr/L1.742 EUR/L');
});

test("the Fuel screen gives the Dashboard's weekly change, and each difference its unit", async () => {
  await renderScreen('Fuel', dane);

  expect(getCard('petrol').getByTestId('stat-week-change')).toHaveTextContent('In a week+0.26kr/L');
  expect(getCard('petrol').getByTestId('stat-eu-gap')).toHaveTextContent(/EUR\/L$/);
});

test('fees are typed in øre, and the plan costs kroner', async () => {
  await renderScreen('Prices', {
    ...dane,
    handlers: { ...handlers, getPrices: getCheapNightPrices },
  });

  await pressControl(/^Your tariff/);
  fillFields({ 'Fees and levies in øre/kWh': '74,7 øre', 'VAT in %': '25' });
  await pressControl('Save');

  expect(screen.getByTestId('plan')).toHaveTextContent(
    /39\.22 kr with your tariff, 16\.81 kr less/,
  );
});

test('a tariff in cents can be changed to øre', async () => {
  const preferences = { tariffs: { DK: { ...tariffs.DK, currency: 'EUR' as const, baseFee: 10 } } };
  await renderScreen('Prices', { ...dane, preferences });

  await pressControl('Your tariff, 10.00 ct · 25% VAT');
  await pressControl('øre/kWh');
  await pressControl('Save');

  expect(screen.getByLabelText('Your tariff, 74.7 øre · 25% VAT')).toBeVisible();
});

test('Settings switches back to euros, and a tariff in øre still applies', async () => {
  await renderApp({ ...dane, preferences: { tariffs } });

  await pressControl('Settings');
  await pressControl('EUR, ct/kWh');
  await pressControl('Back');

  expect(getPriceCard().queryByText(/øre/)).toBeNull();
  expect(screen.getByTestId('own-price')).toHaveTextContent('You pay now30.25 ct/kWh');
});

test("another country's prices stay in euros", async () => {
  await renderScreen('Prices', dane);

  await pressControl('Country: Denmark');
  await pressAndWait('Poland');

  expect(getCard('day-ahead-price').getByTestId('headline')).toHaveTextContent(/^14\.20 ct\/kWh/);
});

test('the cached rate works offline', async () => {
  await renderApp(dane);

  await restartApp({ regionCode: 'DK', isOffline: true });

  expect(await getPriceCard().findByText('106 øre/kWh')).toBeVisible();
});

test('without a recent rate, euros are shown and a tariff in øre gives no own price', async () => {
  const getRates = () => [{ date: '2026-12-23', currency: 'DKK', perEuro: 7.4 }];
  await renderApp({ ...dane, handlers: { ...handlers, getRates }, preferences: { tariffs } });

  expect(getPriceCard().getByText('14.20 ct/kWh')).toBeVisible();
  expect(getPriceCard().queryByText(/øre|You pay/)).toBeNull();
});

test('the first price waits for neither rates nor forecast', async () => {
  const neverRespond = () => new Promise<never>(() => {});
  await startApp({
    ...dane,
    handlers: { ...handlers, getRates: neverRespond, getForecast: neverRespond },
  });

  expect(await screen.findByText('14.20 ct/kWh')).toBeVisible();
});

test('a server without rates or forecast fails no card', async () => {
  await renderScreen('Prices', {
    ...dane,
    handlers: { getPrices: getCheapNightPrices, getRates: failRequest, getForecast: failRequest },
  });

  expect(screen.getByTestId('plan')).toHaveTextContent(/€1\.20 wholesale/);
  expect(getCard('planner').queryByText('Retry')).toBeNull();
  expect(getCard('day-ahead-price').queryByText('Retry')).toBeNull();
  await pressControl('Back');
  expect(screen.queryByText('Retry')).toBeNull();
});
