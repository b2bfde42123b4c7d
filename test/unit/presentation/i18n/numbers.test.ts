import fc from 'fast-check';
import { formatCsv } from '../../../../src/domain/shared/csv';
import { createTestFormatter, formatter } from '../../../support/englishFormatter';

const {
  formatChange,
  formatNumber,
  formatPercent,
  formatPriceWithUnit,
  formatQuantity,
  formatSigned,
  formatTWh,
} = formatter;

test.each([
  [1.005, '1.01'],
  [-1.005, '−1.01'],
  [2000, '2,000.00'],
  [0, '0.00'],
  [-0.001, '0.00'],
  [null, '–'],
])('formatNumber rounds %p half away from zero to %p', (value, expected) => {
  expect(formatNumber(value, 2)).toBe(expected);
});

test.each([
  [85.4, '8.54 ct/kWh'],
  [10.05, '1.01 ct/kWh'],
  [-12.35, '−1.24 ct/kWh'],
  [-0.01, '0.00 ct/kWh'],
])('%p EUR/MWh converts to %p', (eurPerMWh, expected) => {
  expect(formatPriceWithUnit(eurPerMWh, 'ct')).toBe(expected);
});

test('a missing quantity has no unit', () => {
  expect(formatQuantity(null, 'MW')).toBe('–');
});

test('a value that rounds to zero has neither sign nor arrow', () => {
  expect([formatSigned(0.004, 2), formatChange(-0.004, 2)]).toEqual(['0.00', '0.00']);
});

test('formatTWh keeps the digits of a small store', () => {
  expect([1131.466, 153.24, 3.9, 0.0853].map(formatTWh)).toEqual([
    '1,131.5',
    '153.2',
    '3.90',
    '0.0853',
  ]);
});

test('a percentage label is on the same side of each threshold as its value', () => {
  const nearThreshold = fc.double({ min: 49.8, max: 50.2, noNaN: true });
  fc.assert(
    fc.property(nearThreshold, (value) => {
      expect(parseFloat(formatPercent(value, [50])) >= 50).toBe(value >= 50);
    }),
    { seed: 1, numRuns: 500, examples: [[49.96], [49.95], [50]] },
  );
});

test.each([
  ['de-DE', '47.979,5', '61,8\u00a0%'],
  ['fr-FR', '47\u202f979,5', '61,8\u00a0%'],
])('separators and the percent sign follow %s', (locale, ...expected) => {
  const localFormatter = createTestFormatter({ locale });
  const percent = localFormatter.formatPercent(61.8).replace('\u202f', '\u00a0');
  expect([localFormatter.formatNumber(47979.45, 1), percent]).toEqual(expected);
});

test('Swiss German keeps the decimal point', () => {
  expect(createTestFormatter({ locale: 'de-CH' }).formatNumber(1.801, 3)).toBe('1.801');
});

test('CSV escapes formulas, keeps negative numbers and leaves missing values empty', () => {
  expect(formatCsv(['name', 'price', 'level'], [['=1+1', -5.2, null]])).toBe(
    `name,price,level\r\n"'=1+1",-5.2,\r\n`,
  );
});
