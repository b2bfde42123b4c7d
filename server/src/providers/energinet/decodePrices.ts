import { z } from 'zod';
import { measureSchema } from '../../../../src/domain/shared/fields';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { MINUTE_MS } from '../../../../src/domain/time/durations';
import type { PriceBatch } from '../../datasets/prices/PriceBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { createArraySchema, parseShape, readJson } from '../shared/json';
import { isFetched } from '../shared/response';
import { quoteText } from '../shared/text';
import { assertPossibleInstant, assertPossiblePoints, hasValues } from '../shared/values';
import { selectTargetZone } from '../shared/zoneSelection';
import { ENERGINET_TERMS, ZONES_BY_PRICE_AREA } from './provider';

const STEP_MINUTES = 15;

const recordSchema = z.object({
  // Sent without a `Z`, so `Date.parse` alone would read it as local time.
  TimeUTC: z.iso.datetime({ local: true }),
  PriceArea: z.string(),
  DayAheadPriceEUR: measureSchema,
});

type PriceRecord = z.infer<typeof recordSchema>;

const responseSchema = z.object({
  dataset: z.literal('DayAheadPrices'),
  limit: z.number(),
  records: createArraySchema(recordSchema),
});

/** `total` counts only the records returned, so `limit` is the one sign of a truncated response. */
function readRecords(response: ProviderResponse, context: DecodeContext): PriceRecord[] {
  const json = readJson(response);
  const { limit, records } = parseShape(json, responseSchema, 'Energinet DayAheadPrices data');
  if (limit > 0 && records.length >= limit) {
    const message = `The response fills its limit of ${limit} records, so it may be truncated`;
    if (isFetched(response)) throw new ProviderError('permanent', message);
    context.logWarning(message);
  }
  return records;
}

function toPoint({ TimeUTC, DayAheadPriceEUR }: PriceRecord): SeriesPoint {
  const startMs = Date.parse(TimeUTC.replace(/Z?$/, 'Z'));
  assertPossibleInstant(startMs);
  // The provider stores single precision: 179.83 arrives as 179.830002.
  const value = DayAheadPriceEUR === null ? null : Number(DayAheadPriceEUR.toFixed(2));
  return { startMs, minutes: STEP_MINUTES, value };
}

function buildBatch(zone: string, records: readonly PriceRecord[]): PriceBatch {
  const points = records.map(toPoint).sort((a, b) => a.startMs - b.startMs);
  const invalidPoint = points.find(
    ({ startMs }, index) =>
      startMs % (STEP_MINUTES * MINUTE_MS) !== 0 || startMs === points[index - 1]?.startMs,
  );
  if (invalidPoint) {
    const start = new Date(invalidPoint.startMs).toISOString();
    const message = `The ${zone} record at ${start} is repeated or does not start on a quarter hour`;
    throw new ProviderError('transient', message);
  }
  assertPossiblePoints(points, VALUE_RANGES.price, `the ${zone} price`);
  const problems = hasValues({ points }) ? [] : [`The response has no price for ${zone}`];
  const { licence } = ENERGINET_TERMS;
  return { dataset: 'prices', zone, licence, isOpen: true, points, problems };
}

export function decodePrices(response: ProviderResponse, context: DecodeContext): PriceBatch[] {
  const recordsByArea = groupBy(readRecords(response, context), (record) => record.PriceArea);
  const unknownAreas = [...recordsByArea.keys()].filter((area) => !ZONES_BY_PRICE_AREA.has(area));
  if (unknownAreas.length > 0) {
    context.logWarning(`Skipped the unknown price areas ${quoteText(unknownAreas.join(', '))}`);
  }

  const batches = [...ZONES_BY_PRICE_AREA].map(([area, zone]) =>
    buildBatch(zone, recordsByArea.get(area) ?? []),
  );
  if (!batches.some(hasValues)) return [];
  // We request every zone, so an absent one keeps its empty batch, and its days are requested again.
  return isFetched(response)
    ? batches
    : selectTargetZone(batches.filter(hasValues), context.target);
}
