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

test("a late reply never shows under another country's name", async () => {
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
