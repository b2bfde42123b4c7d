// How old sample data differs from today's.
import type { TimeSpan } from '../../../src/domain/time/marketTime';

/** A response that ends by this instant has hourly generation and load in every country. */
export const HOURLY_GENERATION_UNTIL_MS = Date.parse('2025-09-30T22:00Z');

/** Germany's nuclear series falls to 0, and some weeks later is no longer sent. */
export const RETIRED_SERIES = {
  country: 'DE',
  technology: 'nuclear',
  outputMw: 3700,
  shutdownMs: Date.parse('2023-04-15T22:00Z'),
  removalMs: Date.parse('2023-04-30T22:00Z'),
} as const;

/** Countries and zones of which the stand-ins have nothing older. The dates are made up. */
const HISTORY_STARTS_MS = new Map([
  ['CY', Date.parse('2023-05-31T22:00Z')],
  ['IT-Calabria', Date.parse('2022-12-31T23:00Z')],
]);

/** The part of `span` in which the country or zone exists. It can be empty. */
export function clipToHistory(area: string, { startMs, endMs }: TimeSpan): TimeSpan {
  const firstMs = Math.max(startMs, HISTORY_STARTS_MS.get(area) ?? startMs);
  return { startMs: Math.min(firstMs, endMs), endMs };
}
