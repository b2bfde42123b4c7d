import { screen } from '@testing-library/react-native';
import { buildFuelPrices } from '../support/fixtures';
import { exportCsvLines, launchWithLink, renderScreen } from '../support/openScreen';
import { getCard, pressControl, pullToRefresh } from '../support/renderApp';
import type { Handlers } from '../support/StandInEnergyApi';

const getFuel: Handlers['getFuel'] = ({ country }) =>
  country === 'EU'
    ? [{ country, weekDate: '2027-01-04', petrolEurPerL: 1.7, dieselEurPerL: 1.7 }]
    : [
        { country, weekDate: '2026-01-05', petrolEurPerL: 1.8, dieselEurPerL: null },
        ...buildFuelPrices(country),
      ];

test('shows the change in a week and a year, and the gap to the EU average', async () => {
  await renderScreen('Fuel', { handlers: { getFuel } });

  const card = getCard('petrol');
  expect(card.getByText('1.742 EUR/L')).toBeVisible();
  expect(card.getByTestId('stat-week-change')).toHaveTextContent(/\+0\.012/);
  expect(card.getByTestId('stat-year-change')).toHaveTextContent(/−0\.058/);
  expect(card.getByTestId('stat-eu-gap')).toHaveTextContent(/\+0\.042/);
});

test('a missing price a year ago gives no change', async () => {
  await renderScreen('Fuel', { handlers: { getFuel } });

  expect(getCard('diesel').getByTestId('stat-year-change')).toHaveTextContent('In a year–');
});

test('the export follows the range', async () => {
  const { sharing } = await renderScreen('Fuel', { handlers: { getFuel } });

  await pressControl(/^3m/);
  const [, ...rows] = await exportCsvLines('Petrol', sharing);

  expect(rows).toHaveLength(14);
  expect(rows.at(-1)).toContain('DE,2027-01-04,1.742,1.7,');
});

test('pulling down loads a newer bulletin', async () => {
  const { api } = await renderScreen('Fuel');
  api.handlers.getFuel = ({ country }) => [
    { country, weekDate: '2027-01-04', petrolEurPerL: 1.9, dieselEurPerL: 1.8 },
  ];

  await pullToRefresh();

  expect(getCard('petrol').getByText('1.900 EUR/L')).toBeVisible();
});

test('Norway is told that the bulletin covers member states only', async () => {
  await launchWithLink('wattvane://fuel/NO');

  expect(await screen.findByText(/covers member states only/)).toBeVisible();
});
