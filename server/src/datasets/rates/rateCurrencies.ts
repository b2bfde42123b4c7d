import type { ValueRange } from '../../providers/limits';

/** Wider than any rate since 1999. They catch placeholders and a shifted decimal point. */
const LIMITS: [currency: string, min: number, max: number][] = [
  ['CHF', 0.3, 3],
  ['CZK', 8, 80],
  ['DKK', 3, 25],
  ['GBP', 0.3, 3],
  ['HUF', 120, 1200],
  ['NOK', 4, 35],
  ['PLN', 1.5, 15],
  ['RON', 1.2, 16],
  ['SEK', 4, 35],
];

/** The stored currencies: those of the supported countries, and the pound. */
export const RATE_RANGES = new Map<string, ValueRange>(
  LIMITS.map(([currency, min, max]) => [currency, { min, max, unit: `${currency}/EUR` }]),
);
