import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPrices, CURRENT_HOUR } from '../support/fixtures';
import { pressControl, renderApp, restartApp, startApp } from '../support/renderApp';

async function chooseCountry(name: string) {
  await pressControl(/^Country:/);
  await pressControl(name);
}

test('a locale without a region falls back to Germany', async () => {
  await renderApp({ regionCode: null });

  expect(screen.getByLabelText('Country: Germany')).toBeVisible();
});

test('choosing Germany from the fallback banner dismisses the banner', async () => {
  await renderApp({ regionCode: 'US' });

  await pressControl(/choose your country/);
  await pressControl('Germany');

  expect(screen.queryByText(/choose your country/)).toBeNull();
});

test('the picker filters by name in any letter case', async () => {
  await renderApp();
  await pressControl(/^Country:/);

  fireEvent.changeText(await screen.findByLabelText('Search countries'), ' SLOV');

  expect(screen.getAllByRole('radio').map((row) => row.props.accessibilityLabel)).toEqual([
    'Slovakia',
    'Slovenia',
  ]);
});

test('the chosen country wins over the device region after a restart', async () => {
  await renderApp({ regionCode: 'AT' });
  await chooseCountry('France');

  await restartApp({ regionCode: 'AT' });

  expect(screen.getByLabelText('Country: France')).toBeVisible();
});

test("a late response never shows under another country's name", async () => {
  const sendPrice: Record<string, (eurPerMWh: number) => void> = {};
  const getPrices = ({ country }) =>
    new Promise<ReturnType<typeof buildPrices>>((resolve) => {
      sendPrice[country] = (eurPerMWh) => resolve(buildPrices(country, CURRENT_HOUR, [eurPerMWh]));
    });
  await startApp({ handlers: { getPrices } });
  await chooseCountry('France');
  await chooseCountry('Poland');

  await act(async () => sendPrice.FR(222));
  expect(screen.getByLabelText('Loading Electricity price')).toBeVisible();
  await act(async () => sendPrice.PL(333));
  await act(async () => sendPrice.DE(111));

  expect(screen.getByText('33.30 ct/kWh')).toBeVisible();
});

test("a Dutch phone in US English is offered its time zone's country in one tap", async () => {
  await renderApp({ regionCode: 'US', timeZone: 'Europe/Amsterdam' });
  expect(screen.getByLabelText('Country: Germany')).toBeVisible();

  await pressControl('My country: Netherlands');

  expect(screen.getByLabelText('Country: Netherlands')).toBeVisible();
  expect(screen.queryByText(/choose your country/)).toBeNull();
});

test('a time zone outside the supported countries suggests none', async () => {
  await renderApp({ regionCode: 'US', timeZone: 'Europe/London' });

  expect(screen.getByText(/choose your country/)).toBeVisible();
  expect(screen.queryByText(/^My country/)).toBeNull();
});

test.each([
  ['Czech Republic', 'Czechia'],
  ['holland', 'Netherlands'],
])('a search for "%s" finds %s', async (search, name) => {
  await renderApp();
  await pressControl(/^Country:/);

  fireEvent.changeText(await screen.findByLabelText('Search countries'), search);

  expect(screen.getByRole('radio')).toHaveAccessibleName(name);
});
