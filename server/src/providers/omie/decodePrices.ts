import { MINUTE_MS } from '../../../../src/domain/time/durations';
import { countMinutes, getMarketDaySpan } from '../../../../src/domain/time/marketTime';
import type { PriceBatch } from '../../datasets/prices/PriceBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { assertPossibleInstant, assertPossiblePoints } from '../shared/values';
import { selectTargetZone } from '../shared/zoneSelection';
import { OMIE_TERMS, OMIE_ZONES } from './provider';
import { readPriceFile, type PriceRow } from './readPriceFile';

const FIRST_QUARTER_HOURLY_DATE = '2025-10-01';

function getDeliveryDate(rows: readonly PriceRow[]): string {
  const [date, otherDate] = new Set(rows.map((row) => row.date));
  if (!date) throw new ProviderError('transient', 'The file has no periods');
  if (otherDate) {
    throw new ProviderError('transient', `Expected one day, got ${date} and ${otherDate}`);
  }
  assertPossibleInstant(Date.parse(date));
  return date;
}

function assertPeriods(rows: readonly PriceRow[], date: string, expectedCount: number): void {
  if (rows.length !== expectedCount) {
    const message = `Expected ${expectedCount} periods on ${date}, got ${rows.length}`;
    throw new ProviderError('transient', message);
  }
  if (rows.some((row, index) => row.period !== index + 1)) {
    const message = `Expected each of the periods 1 to ${expectedCount} once on ${date}`;
    throw new ProviderError('transient', message);
  }
}

export function decodePrices(response: ProviderResponse, context: DecodeContext): PriceBatch[] {
  // The day is not published yet, or has another version number.
  if (response.status === 404) return [];

  const rows = readPriceFile(response);
  const date = getDeliveryDate(rows);
  // Periods count elapsed time from midnight in Madrid, for Portugal too.
  const day = getMarketDaySpan(date);
  const minutes = date < FIRST_QUARTER_HOURLY_DATE ? 60 : 15;
  assertPeriods(rows, date, countMinutes(day) / minutes);

  const batches = OMIE_ZONES.map((zone, columnIndex): PriceBatch => {
    const points = rows.map(({ prices }, index) => ({
      startMs: day.startMs + index * minutes * MINUTE_MS,
      minutes,
      value: prices[columnIndex]!,
    }));
    assertPossiblePoints(points, VALUE_RANGES.price, `the ${zone} price`);
    return { dataset: 'prices', zone, licence: OMIE_TERMS.licence, isOpen: true, points };
  });
  return selectTargetZone(batches, context.target);
}
