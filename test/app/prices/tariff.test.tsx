import { screen } from '@testing-library/react-native';
import { pressAndWait, renderScreen } from '../support/openScreen';
import { fillFields, getCheapNightPrices } from '../support/plannerFixtures';
import { getCard, pressControl, renderApp } from '../support/renderApp';

const FEES_FIELD = 'Fees and levies in ct/kWh';
const preferences = {
  tariffs: { DE: { currency: 'EUR' as const, baseFee: 17.2, vatPct: 19, periods: [] } },
};
const getHeadline = () => getCard('day-ahead-price').getByTestId('headline');

async function typeFees(text: string) {
  await pressControl(/^Your tariff,/);
  fillFields({ [FEES_FIELD]: text });
}

async function addPeriod(name: string, start: string, end: string, fee: string) {
  await pressControl('Add fees by time of day');
  fillFields({
    [`${name}: From`]: start,
    [`${name}: To`]: end,
    [`${name}: Fees in these hours in ct/kWh`]: fee,
  });
}

test('fees of "17,2 ct" and VAT of "19 %" give the price to pay', async () => {
  await renderScreen('Prices');

  await typeFees('17,2 ct');
  fillFields({ 'VAT in %': '19 %' });
  await pressControl('Save');

  expect(getHeadline()).toHaveTextContent(/^30\.63 ct\/kWh/);
});

test('the chart switches to the wholesale price', async () => {
  await renderScreen('Prices', { preferences });

  await pressControl('Wholesale');

  expect(getHeadline()).toHaveTextContent(/^8\.54 ct\/kWh/);
  expect(getCard('day-ahead-price').getByTestId('stat-lowest')).toHaveTextContent(/8\.54/);
});

test('the price to pay explains its arithmetic', async () => {
  await renderScreen('Prices', { preferences });

  await pressControl('Explain Day-ahead price');

  expect(
    screen.getByText('(8.54 wholesale + 17.20 fees) × (1 + 19% VAT) = 30.63 ct/kWh'),
  ).toBeVisible();
});

test('the Dashboard gives the level and the price to pay', async () => {
  await renderApp({
    preferences,
    handlers: { getPrices: getCheapNightPrices },
    now: '2027-01-08T01:10:00Z',
  });

  expect(getCard('electricity-price').getByText('Cheap now')).toBeVisible();
  expect(screen.getByTestId('own-price')).toHaveTextContent('You pay now25.23 ct/kWh');
});

test('a period with lower fees moves the plan', async () => {
  await renderScreen('Prices', { preferences, handlers: { getPrices: getCheapNightPrices } });

  await pressControl(/^Your tariff,/);
  await addPeriod('Period 1', '22', '1', '5');
  await pressControl('Save');

  expect(screen.getByTestId('plan')).toHaveTextContent(
    /^Tonight 22:00–00:45 €5\.36 with your tariff/,
  );
  expect(screen.getByText('17.20 ct, 5.00 ct from 22:00 to 01:00 · 19% VAT')).toBeVisible();
});

test('overlapping periods are refused by name', async () => {
  await renderScreen('Prices', { preferences });

  await pressControl(/^Your tariff,/);
  await addPeriod('Period 1', '22', '6', '5');
  await addPeriod('Period 2', '5', '8', '9');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('These hours overlap period 1.');
});

test('invalid text gets a message and keeps the old value', async () => {
  await renderScreen('Prices', { preferences });

  await typeFees('abc');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a number/);

  await pressControl('Discard changes');
  expect(screen.getByLabelText('Your tariff, 17.20 ct · 19% VAT')).toBeVisible();
});

test('closing the editor keeps the typed text and says that it is unsaved', async () => {
  await renderScreen('Prices', { preferences });

  await typeFees('21,5');
  await pressControl('Close');
  await pressControl(/^Your tariff, Your change is not saved/);

  expect(screen.getByLabelText(FEES_FIELD)).toHaveDisplayValue('21,5');
});

test('a deleted tariff leaves the wholesale price', async () => {
  await renderScreen('Prices', { preferences });

  await pressControl(/^Your tariff,/);
  await pressControl('Delete this tariff');
  await pressControl('Tap again to delete');

  expect(getHeadline()).toHaveTextContent(/^8\.54 ct\/kWh/);
});

test('a tariff applies only to the country that it was entered for', async () => {
  await renderScreen('Prices', { preferences });

  await pressControl('Country: Germany');
  await pressAndWait('France');

  expect(screen.getByLabelText(/^Your tariff, Add your fees/)).toBeVisible();
  expect(getHeadline()).toHaveTextContent(/^8\.54 ct\/kWh/);
});
