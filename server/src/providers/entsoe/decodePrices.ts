import type { PriceBatch } from '../../datasets/prices/PriceBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { parseZoneCode, resolveArea } from '../shared/areas';
import { isFetched } from '../shared/response';
import { assertPossiblePoints, hasValues } from '../shared/values';
import { mergePoints, type StepSelector } from './mergePoints';
import type { TimeSeries } from './parseDocument';
import { assertField, readArea, readSeries } from './readSeries';

const LICENCE = 'Owned by the power exchanges; not on the ENTSO-E open data list';

const SERIES_PER_PAGE = 100;

const QUARTER_HOUR_AUCTION_START_MS = Date.parse('2025-09-30T22:00Z');

function isDayAhead({ fields }: TimeSeries): boolean {
  return (fields['contract_MarketAgreement.type'] ?? 'A01') === 'A01';
}

/** Sequence 2 is the separate EXAA auction in AT and DE-LU. Other zones have no sequence. */
function isCoupledAuction({ fields }: TimeSeries): boolean {
  return (fields['classificationSequence_AttributeInstanceComponent.position'] ?? '1') === '1';
}

/** Decides only between overlapping series that no sequence number tells apart. */
const selectAuctionStep: StepSelector = (steps, hourStartMs) =>
  hourStartMs < QUARTER_HOUR_AUCTION_START_MS ? Math.max(...steps) : Math.min(...steps);

export function decodePrices(response: ProviderResponse, context: DecodeContext): PriceBatch[] {
  const allSeries = readSeries(response, 'A44');
  if (allSeries.length === 0) return [];
  if (isFetched(response) && allSeries.length >= SERIES_PER_PAGE) {
    const message = `The response fills a page of ${SERIES_PER_PAGE} series, so it may be incomplete`;
    throw new ProviderError('permanent', message);
  }
  if (!allSeries.some(isDayAhead)) {
    throw new ProviderError(
      'permanent',
      'The response holds intraday prices, not day-ahead prices',
    );
  }

  const zone = resolveArea(readArea(allSeries, 'in_Domain.mRID'), context.target, parseZoneCode);
  const auctionSeries = allSeries.filter(isDayAhead).filter(isCoupledAuction);
  assertField(auctionSeries, 'currency_Unit.name', 'EUR');
  assertField(auctionSeries, 'price_Measure_Unit.name', 'MWH');
  const points = mergePoints(auctionSeries, context, selectAuctionStep);
  assertPossiblePoints(points, VALUE_RANGES.price, `the ${zone} price`);

  const batch: PriceBatch = { dataset: 'prices', zone, licence: LICENCE, isOpen: false, points };
  return hasValues(batch) ? [batch] : [];
}
