import { screen } from '@testing-library/react-native';
import { pressAndWait, renderScreen } from '../support/openScreen';
import { pressControl } from '../support/renderApp';
import { buildDayPrices } from '../support/seriesFixtures';

const handlers = {
  getPrices: () => buildDayPrices('2027-01-07', '2027-01-08', (index) => (index < 24 ? 100 : 40)),
};

test('in Helsinki at 00:31, the daily means give their dates', async () => {
  await renderScreen('Prices', {
    handlers,
    timeZone: 'Europe/Helsinki',
    now: '2027-01-07T22:31:00Z',
  });

  expect(screen.getByTestId('mean-2027-01-07')).toHaveTextContent(
    'Average on Thu 7 Jan10.00 ct/kWh',
  );
  expect(screen.getByTestId('mean-2027-01-08')).toHaveTextContent(
    'Average on Fri 8 Jan4.00 ct/kWh',
  );
});

test('in Lisbon at 23:31, the unpublished day gives its date', async () => {
  await renderScreen('Prices', {
    handlers,
    timeZone: 'Europe/Lisbon',
    now: '2027-01-07T23:31:00Z',
  });

  expect(screen.getByTestId('mean-2027-01-09')).toHaveTextContent('Sat 9 Jannot published yet');
});

test('the image of a week across the clock change names both times', async () => {
  const getPrices = ({ from, to }) => buildDayPrices(from, to, () => 85.4);
  await renderScreen('Prices', { handlers: { getPrices }, now: '2026-10-28T08:00:00Z' });

  await pressAndWait(/^7d/);
  await pressControl('Share Price history');

  expect(screen.getByText('Wholesale, before taxes · local time (CEST/CET)')).toBeVisible();
});
