import {
  explainOwnPrice,
  explainPriceChange,
  explainPriceConversion,
  listHourSteps,
} from '../../../../../src/presentation/presenters/Prices/priceSteps';
import { getMeanPrice } from '../../../../../src/domain/prices/prices';
import { HOUR_MS } from '../../../../../src/domain/time/durations';
import { formatter } from '../../../../support/englishFormatter';

describe('the operands have the decimals that give the headline', () => {
  test('of a price in cents', () => {
    expect(explainPriceConversion(70.2475, formatter)).toBe('70.248 EUR/MWh ÷ 10 = 7.02 ct/kWh');
  });

  test('of the change against a negative price', () => {
    expect(explainPriceChange(85.44, -10.04, 95.48, formatter)).toBe(
      '8.544 − (−1.004) = +9.55 ct/kWh',
    );
  });

  test("of the user's own price", () => {
    const ownPrice = {
      wholesaleEurPerMWh: 85.44,
      feesEurPerMWh: 172,
      vatPct: 19,
      eurPerMWh: 306.3536,
    };

    expect(explainOwnPrice(ownPrice, formatter)).toBe(
      '(8.544 wholesale + 17.20 fees) × (1 + 19% VAT) = 30.64 ct/kWh',
    );
  });
});

test('an hour of unequal parts is explained by quarter hour', () => {
  const intervals = [
    { startMs: 0, endMs: HOUR_MS / 4, eurPerMWh: 100 },
    { startMs: HOUR_MS / 4, endMs: HOUR_MS, eurPerMWh: 20 },
  ];
  const price = getMeanPrice(intervals, { startMs: 0, endMs: HOUR_MS })!;

  expect(listHourSteps(price, formatter)[0]).toBe(
    '(100.00 + 20.00 + 20.00 + 20.00) ÷ 4 = 40.00 EUR/MWh',
  );
});
