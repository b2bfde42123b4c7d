// The table `price_days`, which has a row for each day and each access that can change its figures.
// `price_months` holds its whole months for the usual case, in which no provider is withheld.
import type { LicensedPrice, PriceAccess } from '../../../../src/domain/prices/priceMerge';
import {
  listDailyRollups,
  MEAN_PRICE_DECIMALS,
  type PriceRollup,
} from '../../../../src/domain/prices/priceRollup';
import { MARKET_TIME_ZONE, type TimeSpan } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { getMonthSpan } from '../rollups/months';
import { splitPeriod } from '../rollups/readPeriod';
import { toTimestamp, upsertRows, type Table } from '../shared/upsert';

export interface ZoneRollup extends PriceRollup {
  zone: string;
}

export interface RollupQuery {
  zones: readonly string[];
  /** Selects the Central European days that start inside it. A month covers only those days. */
  span: TimeSpan;
  step: 'day' | 'month';
  priceAccess: PriceAccess;
}

const PRICE_DAYS: Table<ZoneRollup & PriceAccess> = {
  name: 'price_days',
  keyColumns: [
    ['zone', 'text', (row) => row.zone],
    ['start_at', 'timestamptz', (row) => toTimestamp(row.startMs)],
    ['includes_restricted', 'boolean', (row) => row.includeRestricted],
    ['withheld_providers', 'jsonb', (row) => JSON.stringify(row.withheldProviders)],
  ],
  valueColumns: [
    ['minutes', 'integer', (row) => row.minutes],
    ['eur_per_mwh', 'float8', (row) => row.eurPerMWh],
    ['min_eur_per_mwh', 'float8', (row) => row.minEurPerMWh],
    ['max_eur_per_mwh', 'float8', (row) => row.maxEurPerMWh],
    ['negative_minutes', 'integer', (row) => row.negativeMinutes],
    ['providers', 'jsonb', (row) => JSON.stringify(row.providers)],
  ],
};

// A row fits if it leaves out only withheld providers and uses none. A day's fitting rows are equal.
const SERVED_DAYS = `
  SELECT DISTINCT ON (zone, start_at) *
  FROM price_days
  WHERE zone = ANY($1) AND start_at >= $2 AND start_at < $3 AND includes_restricted = $4
    AND withheld_providers <@ to_jsonb($5::text[]) AND NOT providers ?| $5::text[]
  ORDER BY zone, start_at`;

// Rounding a day's total to cents undoes the truncation of its mean.
const SERVED_MONTHS = `
  SELECT zone, date_trunc('month', start_at, '${MARKET_TIME_ZONE}') AS start_at,
         sum(minutes)::integer AS minutes,
         trunc(sum(round(eur_per_mwh::numeric * minutes, 2)) / sum(minutes),
               ${MEAN_PRICE_DECIMALS})::float8 AS eur_per_mwh,
         min(min_eur_per_mwh) AS min_eur_per_mwh, max(max_eur_per_mwh) AS max_eur_per_mwh,
         sum(negative_minutes)::integer AS negative_minutes,
         jsonb_path_query_array(jsonb_agg(DISTINCT providers), '$[*][*]') AS providers
  FROM (${SERVED_DAYS}) AS day
  GROUP BY 1, 2`;

const ROLLUP_FIELDS = `
  zone, date_part('epoch', start_at) * 1000 AS "startMs", minutes, eur_per_mwh AS "eurPerMWh",
  min_eur_per_mwh AS "minEurPerMWh", max_eur_per_mwh AS "maxEurPerMWh",
  negative_minutes AS "negativeMinutes", providers`;

function listParameters({ zones, span, priceAccess }: Omit<RollupQuery, 'step'>): unknown[] {
  const { includeRestricted, withheldProviders } = priceAccess;
  return [
    zones,
    toTimestamp(span.startMs),
    toTimestamp(span.endMs),
    includeRestricted,
    withheldProviders,
  ];
}

async function readFromDays(database: Queryable, query: RollupQuery): Promise<ZoneRollup[]> {
  const { rows } = await database.query<ZoneRollup>(
    `SELECT ${ROLLUP_FIELDS} FROM (${query.step === 'day' ? SERVED_DAYS : SERVED_MONTHS}) AS period
     ORDER BY zone, start_at`,
    listParameters(query),
  );
  return rows;
}

async function readStoredMonths(
  database: Queryable,
  { zones, span, priceAccess }: RollupQuery,
): Promise<ZoneRollup[]> {
  const { rows } = await database.query<ZoneRollup>(
    `SELECT ${ROLLUP_FIELDS} FROM price_months
     WHERE zone = ANY($1) AND start_at >= $2 AND start_at < $3 AND includes_restricted = $4
     ORDER BY zone, start_at`,
    [zones, toTimestamp(span.startMs), toTimestamp(span.endMs), priceAccess.includeRestricted],
  );
  return rows;
}

/** The days or months that have a price under `priceAccess`. Each zone's run oldest first. */
export async function readPriceRollups(
  database: Queryable,
  query: RollupQuery,
): Promise<ZoneRollup[]> {
  if (query.priceAccess.withheldProviders.length > 0) return readFromDays(database, query);
  const rollups: ZoneRollup[] = [];
  for (const part of splitPeriod({ ...query.span, step: query.step })) {
    const readPart = part.step === 'month' ? readStoredMonths : readFromDays;
    rollups.push(...(await readPart(database, { ...query, span: part })));
  }
  return rollups;
}

/** The `zones` that have any stored price, served or not, on a day that starts inside `span`. */
export async function readZonesWithPrices(
  database: Queryable,
  zones: readonly string[],
  span: TimeSpan,
): Promise<string[]> {
  const { rows } = await database.query<{ zone: string }>(
    'SELECT DISTINCT zone FROM price_days WHERE zone = ANY($1) AND start_at >= $2 AND start_at < $3',
    [zones, toTimestamp(span.startMs), toTimestamp(span.endMs)],
  );
  return rows.map(({ zone }) => zone);
}

async function replaceMonths(
  client: Queryable,
  zone: string,
  changedSpan: TimeSpan,
): Promise<void> {
  const span = {
    startMs: getMonthSpan(changedSpan.startMs).startMs,
    endMs: getMonthSpan(changedSpan.endMs - 1).endMs,
  };
  await client.query(
    'DELETE FROM price_months WHERE zone = $1 AND start_at >= $2 AND start_at < $3',
    [zone, toTimestamp(span.startMs), toTimestamp(span.endMs)],
  );
  for (const includeRestricted of [false, true]) {
    await client.query(
      `INSERT INTO price_months SELECT *, $4 FROM (${SERVED_MONTHS}) AS month`,
      listParameters({
        zones: [zone],
        span,
        priceAccess: { includeRestricted, withheldProviders: [] },
      }),
    );
  }
}

/** `span` is whole days, and `stored` is all of the zone's prices in it. */
export async function replaceDailyRollups(
  client: Queryable,
  zone: string,
  span: TimeSpan,
  stored: readonly LicensedPrice[],
): Promise<void> {
  await client.query(
    'DELETE FROM price_days WHERE zone = $1 AND start_at >= $2 AND start_at < $3',
    [zone, toTimestamp(span.startMs), toTimestamp(span.endMs)],
  );
  const rows = listDailyRollups(stored).map((rollup) => ({ ...rollup, zone }));
  await upsertRows(client, PRICE_DAYS, rows);
  await replaceMonths(client, zone, span);
}
