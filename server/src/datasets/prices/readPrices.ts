import type { PricePoint } from '../../../../src/domain/prices/PricePoint';
import type { ProviderId } from '../../../../src/domain/sources/Provider';
import type { TimeSpan } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { toReadResult, type ReadResult } from '../shared/results';

export interface PriceQuery {
  /** Copied into each row, since two countries can share a zone. */
  country: string;
  zone: string;
  /** Selects the intervals or Central European days that start inside it. */
  span: TimeSpan;
  /** The providers' own intervals by default. */
  step?: 'interval' | 'day';
  includeRestricted: boolean;
}

export interface PriceResult extends ReadResult<PricePoint> {
  /** Whether the span has prices, all of which are restricted and were left out. */
  isWithheld: boolean;
}

interface PriceRecord {
  startAt: Date;
  minutes: number;
  eurPerMWh: number;
  providers: ProviderId[];
}

const SELECT_BY_STEP = {
  interval: `
    SELECT start_at AS "startAt", minutes, eur_per_mwh AS "eurPerMWh", ARRAY[provider] AS providers
    FROM prices
    WHERE zone = $1 AND start_at >= $2 AND start_at < $3 AND (is_open OR $4)
    ORDER BY start_at`,
  day: `
    SELECT start_at AS "startAt", minutes, eur_per_mwh AS "eurPerMWh", providers
    FROM price_days
    WHERE zone = $1 AND start_at >= $2 AND start_at < $3 AND includes_restricted = $4
    ORDER BY start_at`,
};

async function hasOnlyRestrictedPrices(
  database: Queryable,
  zone: string,
  span: TimeSpan,
): Promise<boolean> {
  const { rows } = await database.query<{ hasOpenPrice: boolean | null }>(
    `SELECT bool_or(is_open) AS "hasOpenPrice"
     FROM prices
     WHERE zone = $1 AND start_at >= $2 AND start_at < $3`,
    [zone, new Date(span.startMs), new Date(span.endMs)],
  );
  return rows[0]?.hasOpenPrice === false;
}

export async function readPrices(database: Queryable, query: PriceQuery): Promise<PriceResult> {
  const { country, zone, span, step = 'interval', includeRestricted } = query;
  const { rows: records } = await database.query<PriceRecord>(SELECT_BY_STEP[step], [
    zone,
    new Date(span.startMs),
    new Date(span.endMs),
    includeRestricted,
  ]);
  const rows = records.map(({ startAt, eurPerMWh, minutes }) => ({
    country,
    start: startAt.toISOString(),
    eurPerMWh,
    zone,
    minutes,
  }));
  const providers = records.flatMap((record) => record.providers);
  const isWithheld =
    rows.length === 0 &&
    !includeRestricted &&
    (await hasOnlyRestrictedPrices(database, zone, span));
  return { ...toReadResult(rows, providers), isWithheld };
}
