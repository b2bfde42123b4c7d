import type { ProviderId } from '../../../../src/domain/sources/Provider';
import { mergePrices, type LicensedPrice } from '../../../../src/domain/prices/priceMerge';
import { selectPricesUpToTomorrow } from '../../../../src/domain/prices/priceHorizon';
import { getEndMs, groupByMarketDate } from '../../../../src/domain/time/intervals';
import {
  countMinutes,
  getMarketDate,
  getMarketDaySpan,
  type TimeSpan,
} from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { quoteText } from '../../providers/shared/text';
import type { PriceBatch } from './PriceBatch';
import { EMPTY_BATCH_RESULT, listDeliveredDates, type BatchResult } from '../shared/results';
import { hasSamePrices, readStoredPrices, replaceStoredPrices } from './priceIntervals';
import { replaceDailyRollups } from './priceRollups';
import { readNormallyOpenSources, recordLicence } from './zoneLicences';
import type { WriteContext } from '../Dataset';

function listWholeDates(prices: readonly LicensedPrice[]): string[] {
  return listDeliveredDates(
    [...groupByMarketDate(prices)].map(([date, dayPrices]) => ({
      date,
      minutes: dayPrices.reduce((sum, price) => sum + countMinutes(price), 0),
    })),
  );
}

/** Whether `batch` is restricted where its provider is normally open, or opens restricted prices. */
async function hasLicenceChanged(
  client: Queryable,
  provider: ProviderId,
  { zone, isOpen }: PriceBatch,
  span: TimeSpan,
  stored: readonly LicensedPrice[],
): Promise<boolean> {
  if (isOpen) return stored.some((price) => price.provider === provider && !price.isOpen);
  const openSources = await readNormallyOpenSources(client, [zone], span);
  return openSources.some((source) => source.provider === provider);
}

export async function writePrices(
  client: Queryable,
  batch: PriceBatch,
  { provider, nowMs }: WriteContext,
): Promise<BatchResult> {
  const { zone, licence, isOpen, points } = batch;
  const reported = points.flatMap((point): LicensedPrice[] => {
    const { startMs, value: eurPerMWh } = point;
    if (eurPerMWh === null) return [];
    return [{ startMs, endMs: getEndMs(point), eurPerMWh, provider, isOpen }];
  });
  const incoming = selectPricesUpToTomorrow(reported, nowMs);
  const problems = [...(batch.problems ?? [])];
  if (incoming.length < reported.length) problems.push('Prices dated after tomorrow were dropped');
  const [oldest, newest] = [incoming.at(0), incoming.at(-1)];
  if (!oldest || !newest) return { ...EMPTY_BATCH_RESULT, deliveredDates: [], problems };

  const span = {
    startMs: getMarketDaySpan(getMarketDate(oldest.startMs)).startMs,
    endMs: getMarketDaySpan(getMarketDate(newest.startMs)).endMs,
  };
  const stored = await readStoredPrices(client, zone, span);
  const isNewLicence = await hasLicenceChanged(client, provider, batch, span, stored);
  if (isNewLicence) {
    problems.push(
      `The licence changed to ${isOpen ? 'an open' : 'a restricted'} one: ${quoteText(licence)}`,
    );
  }

  const merged = mergePrices(stored, incoming);
  const hasChanged = !hasSamePrices(stored, merged);
  if (hasChanged) {
    await replaceStoredPrices(client, zone, span, merged);
    await replaceDailyRollups(client, zone, span, merged);
  }
  await recordLicence(client, { zone, provider, licence }, incoming);
  // Unexpectedly restricted days are requested again, in case the open licence returns.
  const deliveredDates = isNewLicence && !isOpen ? [] : listWholeDates(incoming);
  return {
    rowCount: incoming.length,
    newestMs: newest.startMs,
    hasChanged,
    deliveredDates,
    problems,
  };
}
