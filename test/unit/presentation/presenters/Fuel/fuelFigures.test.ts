import { FUELS, getNewestBulletin } from '../../../../../src/domain/fuel/fuel';
import { getFuelTrend } from '../../../../../src/domain/fuel/fuelTrend';
import { describeFuelPrices } from '../../../../../src/presentation/presenters/Fuel/fuelFigures';
import {
  describeFuelTrend,
  tabulateFuelTrend,
} from '../../../../../src/presentation/presenters/Fuel/fuelTrendFigures';
import { formatter } from '../../../../support/englishFormatter';

const [PETROL] = FUELS;
const ROWS = [
  { country: 'DE', weekDate: '2026-12-21', petrolEurPerL: 1.7, dieselEurPerL: 1.6 },
  { country: 'DE', weekDate: '2026-12-28', petrolEurPerL: null, dieselEurPerL: 1.61 },
  { country: 'DE', weekDate: '2027-01-04', petrolEurPerL: 1.75, dieselEurPerL: 1.63 },
];

test("each fuel's change is against its own last price", () => {
  expect(describeFuelPrices(getNewestBulletin(ROWS)!, 'DE', formatter).arithmetic).toEqual([
    'Petrol: 1,750.00 EUR ÷ 1,000 L = 1.750 EUR/L, +0.050 since 21 Dec',
    'Diesel: 1,630.00 EUR ÷ 1,000 L = 1.630 EUR/L, +0.020 in a week',
  ]);
});

test('the trend gives the same change as the bulletin', () => {
  expect(describeFuelTrend(getFuelTrend(ROWS, [], PETROL, '3m')!, 'DE', formatter).statement).toBe(
    'Germany: petrol cost 1.750 EUR/L, with taxes, in the week of 4 January 2027, +0.050 EUR/L since 21 Dec',
  );
});

test('a bulletin with one price quotes only that fuel', () => {
  expect(describeFuelPrices(getNewestBulletin(ROWS.slice(0, 2))!, 'DE', formatter).statement).toBe(
    'Germany: diesel cost 1.610 EUR/L, with taxes, in the week of 28 December 2026',
  );
});

test('the EU average is qualified as preliminary', () => {
  const trend = getFuelTrend(ROWS, [], PETROL, '3m')!;

  expect(describeFuelTrend(trend, 'EU', formatter).qualifiers).toEqual(['preliminary']);
});

test("a country's table marks the EU average as preliminary", () => {
  const { rows } = tabulateFuelTrend(getFuelTrend(ROWS, ROWS, PETROL, '3m')!, 'DE', formatter);

  expect(rows.at(-1)).toEqual(['DE', '2027-01-04', 1.75, 1.75, 'EU average preliminary']);
});
