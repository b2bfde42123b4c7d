// The table `price_reports`, which has a row per day, and its view `prices`, which has one per
// interval. They include restricted and withheld prices: see `selectServedPrices`.
import { isDeepStrictEqual } from 'node:util';
import type { LicensedPrice } from '../../../../src/domain/prices/priceMerge';
import { getEndMs } from '../../../../src/domain/time/intervals';
import {
  countMinutes,
  MARKET_TIME_ZONE,
  type TimeSpan,
} from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { toTimestamp } from '../shared/upsert';

const INSERT_PRICES = `
  INSERT INTO price_reports
  SELECT $1, day_start_at, provider, is_open,
         array_agg(date_part('epoch', start_at - day_start_at) / 60 ORDER BY start_at),
         array_agg(minutes ORDER BY start_at), array_agg(eur_per_mwh ORDER BY start_at)
  FROM unnest($2::timestamptz[], $3::integer[], $4::float8[], $5::text[], $6::boolean[])
         AS price (start_at, minutes, eur_per_mwh, provider, is_open),
       date_trunc('day', start_at, '${MARKET_TIME_ZONE}') AS day_start_at
  GROUP BY day_start_at, provider, is_open`;

type PriceRecord = Omit<LicensedPrice, 'endMs'> & { minutes: number };

/** The prices that start inside `span`, in no order. */
export async function readStoredPrices(
  database: Queryable,
  zone: string,
  span: TimeSpan,
): Promise<LicensedPrice[]> {
  const { rows } = await database.query<PriceRecord>(
    // The condition on `day_start_at` lets PostgreSQL use the index.
    `SELECT date_part('epoch', start_at) * 1000 AS "startMs", minutes, eur_per_mwh AS "eurPerMWh",
            provider, is_open AS "isOpen"
     FROM prices
     WHERE zone = $1 AND start_at >= $2 AND start_at < $3
       AND day_start_at > $2::timestamptz - interval '25 hours' AND day_start_at < $3`,
    [zone, toTimestamp(span.startMs), toTimestamp(span.endMs)],
  );
  return rows.map(({ startMs, minutes, eurPerMWh, provider, isOpen }) => ({
    startMs,
    endMs: getEndMs({ startMs, minutes }),
    eurPerMWh,
    provider,
    isOpen,
  }));
}

function serializePrices(prices: readonly LicensedPrice[]): Set<string> {
  return new Set(
    prices.map(({ provider, isOpen, startMs, endMs, eurPerMWh }) =>
      [provider, isOpen, startMs, endMs, eurPerMWh].join(),
    ),
  );
}

export function hasSamePrices(
  stored: readonly LicensedPrice[],
  merged: readonly LicensedPrice[],
): boolean {
  return isDeepStrictEqual(serializePrices(stored), serializePrices(merged));
}

/** Makes `prices` the zone's whole content of `span`, which is whole days. */
export async function replaceStoredPrices(
  client: Queryable,
  zone: string,
  span: TimeSpan,
  prices: readonly LicensedPrice[],
): Promise<void> {
  await client.query(
    'DELETE FROM price_reports WHERE zone = $1 AND start_at >= $2 AND start_at < $3',
    [zone, toTimestamp(span.startMs), toTimestamp(span.endMs)],
  );
  await client.query(INSERT_PRICES, [
    zone,
    prices.map((price) => toTimestamp(price.startMs)),
    prices.map(countMinutes),
    prices.map((price) => price.eurPerMWh),
    prices.map((price) => price.provider),
    prices.map((price) => price.isOpen),
  ]);
}
