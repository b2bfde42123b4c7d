import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { receiveLink } from './support/everyScreen';
import { launchWithLink } from './support/openScreen';
import { pressControl, startApp } from './support/renderApp';

/** Longer than React Navigation's default timeout of 150 ms. */
const SLOW_NATIVE_RESPONSE_MS = 300;

test.each([
  ['power/FR', 'Power', 'getGeneration', { country: 'FR' }],
  ['prices/dk', 'Prices', 'getPrices', { country: 'DK' }],
  ['gas/EU', 'Gas', 'getGas', { area: 'EU' }],
  ['Fuel/it/', 'Fuel', 'getFuel', { country: 'IT' }],
  ['country/AT', 'CountryDetail', 'getPrices', { country: 'AT' }],
  ['dashboard/at', 'CountryDetail', 'getPrices', { country: 'AT' }],
])('wattvane://%s opens %s for that area', async (path, screenName, method, parameters) => {
  const { api } = await launchWithLink(`wattvane://${path}`);

  expect(await screen.findByTestId(`screen-${screenName}`)).toBeVisible();
  expect(api.calls).toContainEqual({ method, parameters: expect.objectContaining(parameters) });
});

test.each([
  ['dashboard', 'Dashboard'],
  ['flows/de', 'Flows'],
  ['reserves', 'Reserves'],
  ['overview', 'Overview'],
  ['compare', 'Compare'],
  ['settings', 'Settings'],
])('wattvane://%s opens %s', async (path, screenName) => {
  await launchWithLink(`wattvane://${path}`);

  expect(await screen.findByTestId(`screen-${screenName}`)).toBeVisible();
});

test.each(['nowhere', 'power/US', 'power/EU', 'gas/DEU', 'gas/DE/extra', 'prices/%E0%A4%A'])(
  'the bad link wattvane://%s opens the Dashboard',
  async (path) => {
    await launchWithLink(`wattvane://${path}`);

    expect(screen.getByTestId('screen-Dashboard')).toBeVisible();
  },
);

test('a cold start waits for the link, and never shows the Dashboard first', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(
      () =>
        new Promise((resolve) => setTimeout(resolve, SLOW_NATIVE_RESPONSE_MS, 'wattvane://gas/FR')),
    );

  await startApp();

  expect(screen.getByTestId('screen-Gas')).toBeVisible();
});

test('a cold start whose link cannot be read opens the Dashboard', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockRejectedValueOnce(new Error('Could not get the initial URL'));

  await startApp();

  expect(screen.getByTestId('screen-Dashboard')).toBeVisible();
});

test('a query cannot set the country', async () => {
  await launchWithLink('wattvane://country?country=ZZ');

  expect(await screen.findByLabelText('Pin Germany')).toBeVisible();
});

test("Back from a linked screen leads to the Dashboard, on the user's own country", async () => {
  await launchWithLink('wattvane://country/FR');

  await pressControl('Back');

  expect(screen.getByLabelText('Country: Germany')).toBeVisible();
});

test("an Overview link points to its country and keeps the user's highlighted", async () => {
  await launchWithLink('wattvane://overview/fr');

  expect(await screen.findByText('France: 4th')).toBeVisible();
  expect(screen.getByLabelText('Germany, 3rd, 61.8%, your country')).toBeVisible();
});

test('a link changes the country of a screen that is already open', async () => {
  await launchWithLink('wattvane://country/FR');

  await receiveLink('wattvane://country/PL');

  expect(screen.getByLabelText('Pin Poland')).toBeVisible();
});

test('a bad link leads to the Dashboard while the app is running', async () => {
  await launchWithLink('wattvane://overview');
  await pressControl('Settings');
  await screen.findByTestId('screen-Settings');

  await receiveLink('wattvane://gas/ZZ');

  expect(screen.getByTestId('screen-Dashboard')).toBeVisible();
  expect(screen.queryByTestId('screen-Settings', { includeHiddenElements: true })).toBeNull();
});
