import { sum } from 'd3-array';
import { splitOverlaps } from '../../../../src/domain/generation/generationIntervals';
import { getCountry } from '../../../../src/domain/places/countries';
import { removeBinaryError } from '../../../../src/domain/shared/precision';
import type { LoadBatch } from '../../datasets/load/LoadBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { createWrongAreaError, parseCountryCode, resolveArea } from '../shared/areas';
import { buildLoadBatches } from '../shared/load';
import { mergePoints } from './mergePoints';
import { assertField, readArea, readSeries } from './readSeries';

/** A load forecast has the same shape, and another process type. */
const REALISED_PROCESS_TYPE = 'A16';

/** The batch's `country` is the area that the document states, which can be a zone. */
function readAreaLoad(response: ProviderResponse, context: DecodeContext): LoadBatch[] {
  const seriesList = readSeries(response, 'A65', REALISED_PROCESS_TYPE);
  if (seriesList.length === 0) return [];
  assertField(seriesList, 'quantity_Measure_Unit.name', 'MAW');
  const area = readArea(seriesList, 'outBiddingZone_Domain.mRID');
  return buildLoadBatches(area, mergePoints(seriesList, context), context);
}

export function decodeLoad(response: ProviderResponse, context: DecodeContext): LoadBatch[] {
  return readAreaLoad(response, context).map((batch) => {
    if (batch.country === 'DE-LU') context.logWarning('Read DE-LU as DE: it includes Luxembourg');
    return { ...batch, country: resolveArea(batch.country, context.target, parseCountryCode) };
  });
}

/**
 * Adds up the intervals that every zone reports. `responses` holds one response per zone of the
 * target country, in the country table's order.
 */
export function decodeZoneLoad(
  responses: readonly ProviderResponse[],
  context: DecodeContext,
): LoadBatch[] {
  const { code, zones } = getCountry(resolveArea(undefined, context.target, parseCountryCode));
  const zonePoints = zones.flatMap((zone, index) =>
    readAreaLoad(responses[index]!, context).flatMap(({ country: statedArea, points }) => {
      if (statedArea !== zone.code) throw createWrongAreaError(statedArea, zone.code);
      return points.filter(({ value }) => value !== null);
    }),
  );
  const totals = splitOverlaps(zonePoints)
    .filter(({ items }) => items.length === zones.length)
    .map(({ items, ...span }) => ({
      ...span,
      value: removeBinaryError(sum(items, ({ value }) => value)),
    }));
  return buildLoadBatches(code, totals, context);
}
