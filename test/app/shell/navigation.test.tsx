import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { launchWithLink, pressAndWait } from '../support/openScreen';
import { pressControl, renderApp } from '../support/renderApp';

async function changeOwnCountry(name: string) {
  await pressControl('Settings');
  await pressControl('Country, Germany');
  await pressControl(name);
  await pressAndWait('Back');
}

test.each([
  'Electricity price',
  'Renewables',
  'Gas supply',
  'Gas storage',
  'Generation mix',
  'Fuel',
])("Back from Country Detail's %s card returns to the country", async (cardTitle) => {
  await launchWithLink('wattvane://country/FR');
  await pressAndWait(`Open ${cardTitle}`);
  expect(screen.getByLabelText('Country: France')).toBeVisible();

  await pressControl('Back');

  expect(screen.getByLabelText('Pin France')).toBeVisible();
});

test("the Dashboard's gas card opens the Gas tab", async () => {
  await renderApp();

  await pressAndWait('Open Gas storage');

  expect(screen.getByTestId('tab-Gas')).toBeSelected();
});

test("Gas leaves a linked country when the user's own changes", async () => {
  await launchWithLink('wattvane://gas/FR');

  await changeOwnCountry('Austria');

  expect(screen.getByLabelText('Country: Austria')).toBeVisible();
});

test("Overview leaves a linked country when the user's own changes", async () => {
  await launchWithLink('wattvane://overview/FR');
  await screen.findByText('France: 4th');

  await changeOwnCountry('Austria');

  expect(screen.getByTestId('screen-Overview')).toBeVisible();
  expect(screen.queryByText('France: 4th')).toBeNull();
});

test('tapping the active tab scrolls to the top', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await renderApp();

  await pressControl('Dashboard');

  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
});
