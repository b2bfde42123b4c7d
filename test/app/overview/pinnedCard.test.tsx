import { screen, within } from '@testing-library/react-native';
import { addZonePrice, buildOverview } from '../support/overviewFixtures';
import { getCard, pressControl, renderApp, startApp } from '../support/renderApp';

const rows = buildOverview({
  price: { FR: { value: 81.2, change: -6.4 }, DK: { value: 60, change: 1 } },
  renewableShareYesterday: { FR: { value: 26.3, change: 1.2 }, DK: 80 },
  gasFill: { FR: { value: 79.7, change: -0.5 } },
});
const options = { preferences: { pinned: ['FR', 'DK'] }, handlers: { getOverview: () => rows } };

test('without pins there is no card and no request', async () => {
  const { api } = await renderApp();

  expect(screen.queryByTestId('card-pinned')).toBeNull();
  expect(api.countCalls('getOverview')).toBe(0);
});

test('one request asks for the pinned countries only', async () => {
  const { api } = await renderApp(options);

  const pinnedCalls = api.calls.filter((call) => /FR|DK/.test(JSON.stringify(call.parameters)));
  expect(pinnedCalls).toMatchObject([
    {
      method: 'getOverview',
      parameters: { country: 'DK,FR', figures: 'gasFill,price,renewableShareYesterday,zonePrices' },
    },
  ]);
});

test('a row gives each figure with its change', async () => {
  await renderApp(options);

  expect(screen.getByTestId('pinned-row-FR')).toHaveTextContent(
    /France8\.12↓ 0\.6426\.3%↑ 1\.279\.7%↓ 0\.5$/,
  );
});

test('a server that sends every country gives rows for the pinned ones only', async () => {
  await renderApp({ ...options, preferences: { pinned: ['FR'] } });

  expect(screen.getByTestId('pinned-row-FR')).toHaveTextContent(/France8\.12/);
  expect(screen.queryByTestId('pinned-row-DK')).toBeNull();
});

test('the price and its change are those of the chosen zone', async () => {
  await renderApp({
    preferences: { pinned: ['FR', 'DK'], zones: { DK: 'DK2' } },
    handlers: { getOverview: () => addZonePrice(rows, 'DK', 'DK2', { value: 120, change: 25 }) },
  });

  expect(screen.getByTestId('pinned-row-DK')).toHaveTextContent(/12\.00↑ 2\.50DK2/);
});

test('a missing figure is a dash with its reason', async () => {
  await renderApp(options);

  expect(screen.getByTestId('pinned-row-DK')).toHaveTextContent(/–No data$/);
});

test("a price has its date where the device's date differs", async () => {
  await renderApp({ ...options, timeZone: 'Pacific/Auckland' });

  expect(screen.getByLabelText(/^France\. Electricity price: 8\.12 ct\/kWh, 7 Jan,/)).toBeVisible();
});

test('a row opens Country Detail', async () => {
  await renderApp(options);

  await pressControl(/^France\. Electricity price: 8\.12 ct\/kWh, Today, −0\.64 ct\/kWh/);

  const detail = within(await screen.findByTestId('screen-CountryDetail'));
  expect(detail.getByLabelText('Unpin France')).toBeVisible();
});

test('the first price does not wait for the card', async () => {
  await startApp({ ...options, handlers: { getOverview: () => new Promise(() => {}) } });

  expect(await getCard('electricity-price').findByText('8.54 ct/kWh')).toBeVisible();
  expect(screen.getByLabelText('Loading Pinned countries')).toBeVisible();
});
