import { screen } from '@testing-library/react-native';
import { buildOverviewRow, buildPrices, CURRENT_HOUR } from '../support/fixtures';
import { exportCsvLines, pressAndWait, renderScreen } from '../support/openScreen';
import { getCard, pressControl, renderApp, restartApp } from '../support/renderApp';
import { buildDayPrices } from '../support/seriesFixtures';

/** 100 EUR/MWh, but 40 from 02:00 to 05:00 tomorrow in Berlin. */
const getPrices = () =>
  buildDayPrices('2027-01-07', '2027-01-08', (index) => (index >= 26 && index < 29 ? 40 : 100));

test('shows now, lowest, average and highest', async () => {
  await renderScreen('Prices', { handlers: { getPrices } });

  expect(getCard('day-ahead-price').getByTestId('headline')).toHaveTextContent(
    /10\.00 ct\/kWh.*now, 14:00–15:00/,
  );
  expect(screen.getByTestId('stat-lowest')).toHaveTextContent(/4\.00.*Fri 02:00/);
  expect(screen.getByTestId('stat-average')).toHaveTextContent(/9\.63/);
  expect(screen.getByTestId('stat-highest')).toHaveTextContent(/10\.00/);
  expect(screen.getByTestId('mean-tomorrow')).toHaveTextContent(/9\.25 ct\/kWh/);
});

test('the preferred unit is used throughout', async () => {
  await renderScreen('Prices', {
    handlers: { getPrices },
    preferences: { priceUnitFirst: 'eur_mwh' },
  });

  expect(getCard('day-ahead-price').getByTestId('headline')).toHaveTextContent(/^100\.00 EUR/);
  expect(screen.queryByText(/ct\/kWh/)).toBeNull();
});

test('tomorrow is not published yet while it has no prices', async () => {
  await renderScreen('Prices', { handlers: { getPrices: () => getPrices().slice(0, 24) } });

  expect(screen.getByText('not published yet')).toBeVisible();
});

test('an all-negative day hangs below the axis', async () => {
  const getNegativePrices = () =>
    buildDayPrices('2027-01-07', '2027-01-07', (index) => -10 - index);
  await renderScreen('Prices', { handlers: { getPrices: getNegativePrices } });

  const [, baseY, endY] = /^M[\d.]+,([\d.]+)V([\d.]+)/.exec(
    screen.getByTestId('bars-now').props.d,
  )!;

  expect(Number(endY)).toBeGreaterThan(Number(baseY));
  expect(screen.getByTestId('stat-highest')).toHaveTextContent(/−1\.00/);
  expect(screen.getByTestId('plan')).toHaveTextContent(/^Today 21:15–00:00 −€0\.96 wholesale/);
});

test('the day of the autumn clock change exports 25 hours', async () => {
  const { sharing } = await renderScreen('Prices', {
    now: '2026-10-25T08:00:00Z',
    handlers: { getPrices: () => buildDayPrices('2026-10-25', '2026-10-25', () => 85.4) },
  });

  const [, ...rows] = await exportCsvLines('Day-ahead price', sharing);

  expect(rows).toHaveLength(25);
  expect(rows[0]).toContain('DE,DE-LU,2026-10-25,2026-10-24T22:00:00.000Z,60,85.4,8.54,');
});

test("prices cached days ago show their date and never read as today's", async () => {
  await renderApp({ handlers: { getPrices } });
  await restartApp({ isOffline: true, now: '2027-01-12T09:00:00Z' });

  await pressAndWait('Open Electricity price');

  expect(await screen.findByText(/^8 Jan · wholesale/)).toBeVisible();
  expect(getCard('day-ahead-price').getByText(/^No price for this hour/)).toBeVisible();
  expect(getCard('day-ahead-price').queryByText(/today|tomorrow|now,/i)).toBeNull();
  expect(screen.queryByTestId('plan')).toBeNull();
});

test('the Dashboard follows the zone chosen here', async () => {
  await renderScreen('Prices', {
    regionCode: 'DK',
    handlers: {
      getPrices: ({ zone }) => buildPrices('DK', CURRENT_HOUR, [zone === 'DK2' ? 120 : 50]),
    },
  });

  await pressControl(/^Price zone:/);
  await pressAndWait(/^East Denmark/);
  await pressControl('Back');

  expect(getCard('electricity-price').getByText('12.00 ct/kWh')).toBeVisible();
});

describe('without an exchange price', () => {
  const getOverview = () =>
    ['ES', 'MT'].map((country) =>
      buildOverviewRow(country, { householdPrice: { value: 0.2431, period: '2025-S2' } }),
    );

  test('a withheld zone shows the household price and no Retry', async () => {
    await renderScreen('Prices', {
      regionCode: 'ES',
      handlers: { getOverview, getPrices: () => ({ rows: [], sourceIds: [], isWithheld: true }) },
    });

    expect(screen.getByText("We can't show Spain's hourly prices yet.")).toBeVisible();
    expect(screen.getByText('24.31 ct/kWh')).toBeVisible();
    expect(screen.queryByText('Retry')).toBeNull();
  });

  test('Malta is told why, beside its household price', async () => {
    await renderScreen('Prices', { regionCode: 'MT', handlers: { getOverview } });

    expect(screen.getByText('Malta: no day-ahead exchange price is published.')).toBeVisible();
    expect(getCard('electricity-price').getByText('24.31 ct/kWh')).toBeVisible();
  });
});
