import { screen } from '@testing-library/react-native';
import { buildPowerFlow, buildStorageSite } from '../support/mapFixtures';
import { getMapSheet, openMapScreen, pressCountry, pressMarker } from '../support/phoneMap';

test('9. Flow balance', async () => {
  const flows = [buildPowerFlow('FR', 'DE', 2000), buildPowerFlow('DE', 'FR', 500)];
  await openMapScreen('Flows', { handlers: { getFlows: () => flows } });

  await pressCountry('DE');

  expect(getMapSheet().getByTestId('total-imports')).toHaveTextContent('Imports2,000 MW');
  expect(getMapSheet().getByTestId('total-exports')).toHaveTextContent('Exports500 MW');
  expect(getMapSheet().getByTestId('total-net')).toHaveTextContent('Net+1,500 MW');
  expect(getMapSheet().getByText('net importer')).toBeVisible();
});

test('12. Facility detail', async () => {
  await openMapScreen('Reserves', { handlers: { getFacilities: () => [buildStorageSite()] } });
  expect(screen.getByRole('radio', { name: 'Gas storage' })).toBeChecked();

  await pressMarker('rehden');

  expect(getMapSheet().getByRole('heading', { name: 'UGS Rehden' })).toBeVisible();
  expect(getMapSheet().getByTestId('fact-operator')).toHaveTextContent(/SEFE Storage$/);
  expect(getMapSheet().getByTestId('fact-capacity')).toHaveTextContent(/44\.0 TWh$/);
  expect(getMapSheet().getByTestId('fact-level')).toHaveTextContent(/33\.0 TWh$/);
  expect(getMapSheet().getByTestId('fact-update')).toHaveTextContent(/5 January 2027$/);
});
