import { fireEvent, screen } from '@testing-library/react-native';
import { pressAndWait, renderScreen } from '../support/openScreen';
import { pressControl } from '../support/renderApp';

const FEES_FIELD = 'Fees and levies in ct/kWh';
const preferences = { tariffs: { DE: { feesCtPerKWh: 17.2, vatPct: 19 } } };

async function typeFees(text: string) {
  await pressControl(/^Fees and levies,/);
  fireEvent.changeText(screen.getByLabelText(FEES_FIELD), text);
}

test.each(['17,2', '17.2'])('fees of "%s" and 19% VAT give the price to pay', async (text) => {
  await renderScreen('Prices');

  await typeFees(text);
  fireEvent.changeText(screen.getByLabelText('VAT in %'), '19');
  await pressControl('Save');

  expect(screen.getByLabelText('You pay now, 30.63 ct/kWh')).toBeVisible();
});

test('the price to pay explains its arithmetic', async () => {
  await renderScreen('Prices', { preferences });

  await pressControl(/^You pay now/);

  expect(
    screen.getByText('(8.54 wholesale + 17.20 fees) × (1 + 19% VAT) = 30.63 ct/kWh'),
  ).toBeVisible();
});

test('invalid text gets a message and keeps the old value', async () => {
  await renderScreen('Prices', { preferences });

  await typeFees('abc');
  await pressControl('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a number/);

  await pressControl('Discard changes');
  expect(screen.getByLabelText('Fees and levies, 17.20 ct/kWh')).toBeVisible();
});

test('closing the editor keeps the typed text and says that it is unsaved', async () => {
  await renderScreen('Prices', { preferences });

  await typeFees('21,5');
  await pressControl('Close');
  await pressControl(/^Fees and levies, 17\.20 ct\/kWh, Your change is not saved/);

  expect(screen.getByLabelText(FEES_FIELD)).toHaveDisplayValue('21,5');
});

test('a tariff applies only to the country that it was entered for', async () => {
  await renderScreen('Prices', { preferences });

  await pressControl('Country: Germany');
  await pressAndWait('France');

  expect(screen.getByLabelText('Fees and levies, Not set')).toBeVisible();
  expect(screen.queryByText('30.63 ct/kWh')).toBeNull();
});
