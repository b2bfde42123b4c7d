import {
  describeDaysOfSupply,
  describeGasFill,
  explainDaysOfSupply,
  explainFill,
} from '../../../../../src/presentation/presenters/Gas/gasFigures';
import {
  describeMix,
  describeRenewableShare,
} from '../../../../../src/presentation/presenters/Generation/mixFigures';
import {
  explainOwnPrice,
  explainPriceChange,
  explainPriceConversion,
  listHourSteps,
} from '../../../../../src/presentation/presenters/Prices/priceSteps';
import { getCountry } from '../../../../../src/domain/places/countries';
import { getDaysOfSupply } from '../../../../../src/domain/gas/daysOfSupply';
import { getNewestFill } from '../../../../../src/domain/gas/gasFill';
import { getMeanPrice } from '../../../../../src/domain/prices/prices';
import { getOwnPrice } from '../../../../../src/domain/planning/tariff';
import { HOUR_MS } from '../../../../../src/domain/time/durations';
import { buildGasDays } from '../../../../app/support/fixtures';

describe('the operands have the decimals that give the headline', () => {
  test('of a storage fill', () => {
    expect(explainFill(17.6331, 95.5024, 18.46)).toBe(
      '17.63 TWh stored ÷ 95.5 TWh of capacity = 18.5%',
    );
  });

  test('of the gap to last year', () => {
    const fill = getNewestFill(buildGasDays('DE', { fullPct: 84.24, fullPctYearAgo: 80.16 }))!;

    expect(describeGasFill(fill).arithmetic[1]).toBe(
      'Against last year: 84.24 − 80.16 = +4.1 points',
    );
  });

  test('of days of supply', () => {
    expect(explainDaysOfSupply(36, 0.1044, 36 / 0.1044)).toBe(
      '36.0 TWh ÷ 0.1044 TWh a day = 345 days',
    );
  });

  test("of a small country's renewable share", () => {
    const interval = { startMs: 0, mix: { solar: 40.4, gas: 60.2 } };

    expect(describeRenewableShare(interval, getCountry('LU'), 'UTC')?.arithmetic).toEqual([
      '40.4 MW renewable ÷ 100.6 MW in all = 40.2%',
    ]);
  });

  test('of a price in cents', () => {
    expect(explainPriceConversion(70.2475)).toBe('70.248 EUR/MWh ÷ 10 = 7.02 ct/kWh');
  });

  test('of the change against a negative price', () => {
    expect(explainPriceChange(85.44, -10.04, 95.48, 'ct')).toBe('8.544 − (−1.004) = +9.55 ct/kWh');
  });

  test("of the user's own price", () => {
    const ownPrice = getOwnPrice(85.44, { feesCtPerKWh: 17.2, vatPct: 19 })!;

    expect(explainOwnPrice(ownPrice, 'ct')).toBe(
      '(8.544 wholesale + 17.20 fees) × (1 + 19% VAT) = 30.64 ct/kWh',
    );
  });
});

test('a reported fill that its volumes do not give is marked as approximate', () => {
  expect(explainFill(50, 100, 50.3)).toBe('50.0 TWh stored ÷ 100.0 TWh of capacity ≈ 50.3%');
});

test('a fill without volumes shows no division', () => {
  expect(explainFill(null, null, 84.2)).toBe('84.2% full, as reported');
});

test('an hour of unequal parts is explained by quarter hour', () => {
  const intervals = [
    { startMs: 0, endMs: HOUR_MS / 4, eurPerMWh: 100 },
    { startMs: HOUR_MS / 4, endMs: HOUR_MS, eurPerMWh: 20 },
  ];
  const price = getMeanPrice(intervals, { startMs: 0, endMs: HOUR_MS })!;

  expect(listHourSteps(price)[0]).toBe('(100.00 + 20.00 + 20.00 + 20.00) ÷ 4 = 40.00 EUR/MWh');
});

test('days of supply from the yearly average say that winter is overstated', () => {
  const supply = getDaysOfSupply(buildGasDays('DE', { consumptionBasis: 'annual' }))!;

  expect(describeDaysOfSupply(supply, 'DE').meaning).toContain('too many days in winter');
});

test('an idle source is not quoted as leading the mix', () => {
  const interval = { startMs: 0, mix: { oil: 400, solar: 0 } };

  expect(describeMix(interval, getCountry('CY'), 'UTC').statement).toMatch(/led by oil 100\.0%$/);
});
