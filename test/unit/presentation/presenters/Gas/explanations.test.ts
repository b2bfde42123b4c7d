import {
  describeGasFill,
  explainFill,
} from '../../../../../src/presentation/presenters/Gas/gasFigures';
import { getDaysOfSupply } from '../../../../../src/domain/gas/daysOfSupply';
import { getNewestFill } from '../../../../../src/domain/gas/gasFill';
import { buildGasDays } from '../../../../app/support/fixtures';
import {
  describeDaysOfSupply,
  explainDaysOfSupply,
} from '../../../../../src/presentation/presenters/Gas/supplyFigures';
import { formatter } from '../../../../support/englishFormatter';

describe('the operands have the decimals that give the headline', () => {
  test('of a storage fill', () => {
    expect(explainFill({ level: 17.6331, capacity: 95.5024, fullPct: 18.46 }, formatter)).toBe(
      '17.63 TWh stored ÷ 95.5 TWh of capacity = 18.5%',
    );
  });

  test('of the gap to last year', () => {
    const fill = getNewestFill(buildGasDays('DE', { fullPct: 84.24, fullPctYearAgo: 80.16 }))!;

    expect(describeGasFill(fill, formatter).arithmetic[1]).toBe(
      'Against last year: 84.24 − 80.16 = +4.1 points',
    );
  });

  test('of days of supply', () => {
    expect(explainDaysOfSupply(36, 0.1044, 36 / 0.1044, formatter)).toBe(
      '36.0 TWh ÷ 0.1044 TWh a day = 345 days',
    );
  });
});

test('a reported fill that its volumes do not give is marked as approximate', () => {
  expect(explainFill({ level: 50, capacity: 100, fullPct: 50.3 }, formatter)).toBe(
    '50.0 TWh stored ÷ 100.0 TWh of capacity ≈ 50.3%',
  );
});

test('a fill without volumes shows no division', () => {
  expect(explainFill({ level: null, capacity: null, fullPct: 84.2 }, formatter)).toBe(
    '84.2% full, as reported',
  );
});

test('days of supply from the yearly average say that winter is overstated', () => {
  const supply = getDaysOfSupply(buildGasDays('DE', { consumptionBasis: 'annual' }))!;

  expect(describeDaysOfSupply(supply, 'DE', formatter).meaning).toContain(
    'too many days in winter',
  );
});
