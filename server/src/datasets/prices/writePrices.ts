import type { ProviderId } from '../../../../src/domain/sources/Provider';
import {
  listDailyMeanPrices,
  mergePrices,
  type DailyMeanPrice,
  type LicensedPrice,
} from '../../../../src/domain/prices/priceMerge';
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
import { toTimestamp, upsertRows, type Table } from '../shared/upsert';
import { readNormallyOpenSources } from './zoneLicences';
import type { WriteContext } from '../Dataset';

const PRICES: Table<LicensedPrice & { zone: string }> = {
  name: 'prices',
  keyColumns: [
    ['zone', 'text', (row) => row.zone],
    ['start_at', 'timestamptz', (row) => toTimestamp(row.startMs)],
  ],
  valueColumns: [
    ['minutes', 'integer', (row) => countMinutes(row)],
    ['eur_per_mwh', 'float8', (row) => row.eurPerMWh],
    ['provider', 'text', (row) => row.provider],
    ['licence', 'text', (row) => row.licence],
    ['is_open', 'boolean', (row) => row.isOpen],
  ],
};

const PRICE_DAYS: Table<DailyMeanPrice & { zone: string; includesRestricted: boolean }> = {
  name: 'price_days',
  keyColumns: [
    ['zone', 'text', (row) => row.zone],
    ['includes_restricted', 'boolean', (row) => row.includesRestricted],
    ['start_at', 'timestamptz', (row) => toTimestamp(row.startMs)],
  ],
  valueColumns: [
    ['minutes', 'integer', (row) => row.minutes],
    ['eur_per_mwh', 'float8', (row) => row.eurPerMWh],
    ['providers', 'jsonb', (row) => JSON.stringify(row.providers)],
  ],
};

type PriceRecord = Omit<LicensedPrice, keyof TimeSpan> & { startAt: Date; minutes: number };

async function readStoredPrices(
  client: Queryable,
  zone: string,
  span: TimeSpan,
): Promise<LicensedPrice[]> {
  const { rows } = await client.query<PriceRecord>(
    `SELECT start_at AS "startAt", minutes, eur_per_mwh AS "eurPerMWh", provider, licence,
            is_open AS "isOpen"
     FROM prices
     WHERE zone = $1 AND start_at >= $2 AND start_at < $3`,
    [zone, toTimestamp(span.startMs), toTimestamp(span.endMs)],
  );
  return rows.map(({ startAt, minutes, ...price }) => {
    const startMs = startAt.getTime();
    return { ...price, startMs, endMs: getEndMs({ startMs, minutes }) };
  });
}

/** Deletes the stored rows that a longer interval in `merged` has taken over. */
async function deleteReplacedPrices(
  client: Queryable,
  zone: string,
  stored: readonly LicensedPrice[],
  merged: readonly LicensedPrice[],
): Promise<void> {
  const mergedStarts = new Set(merged.map((price) => price.startMs));
  const replaced = stored.filter((price) => !mergedStarts.has(price.startMs));
  if (replaced.length === 0) return;
  await client.query('DELETE FROM prices WHERE zone = $1 AND start_at = ANY($2)', [
    zone,
    replaced.map((price) => toTimestamp(price.startMs)),
  ]);
}

async function writeDailyMeans(
  client: Queryable,
  zone: string,
  prices: readonly LicensedPrice[],
): Promise<void> {
  const openPrices = prices.filter((price) => price.isOpen);
  const means = listDailyMeanPrices(prices);
  const openMeans = openPrices.length === prices.length ? means : listDailyMeanPrices(openPrices);
  await upsertRows(client, PRICE_DAYS, [
    ...means.map((day) => ({ ...day, zone, includesRestricted: true })),
    ...openMeans.map((day) => ({ ...day, zone, includesRestricted: false })),
  ]);
}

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
    return [{ startMs, endMs: getEndMs(point), eurPerMWh, provider, licence, isOpen }];
  });
  const incoming = selectPricesUpToTomorrow(reported, nowMs);
  const problems =
    incoming.length < reported.length ? ['Prices dated after tomorrow were dropped'] : [];
  const [oldest, newest] = [incoming.at(0), incoming.at(-1)];
  if (!oldest || !newest) return { ...EMPTY_BATCH_RESULT, problems };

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
  const rows = merged.map((price) => ({ zone, ...price }));
  const hasChanged = await upsertRows(client, PRICES, rows);
  if (hasChanged) {
    await deleteReplacedPrices(client, zone, stored, merged);
    await writeDailyMeans(client, zone, merged);
  }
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
