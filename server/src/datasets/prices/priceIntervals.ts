// The table `prices`. Its rows include restricted and withheld prices: see `selectServedPrices`.
import type { LicensedPrice } from '../../../../src/domain/prices/priceMerge';
import { getEndMs } from '../../../../src/domain/time/intervals';
import { countMinutes, type TimeSpan } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { toTimestamp, upsertRows, type Table } from '../shared/upsert';

const PRICES: Table<LicensedPrice & { zone: string }> = {
  name: 'prices',
  keyColumns: [
    ['zone', 'text', (row) => row.zone],
    ['start_at', 'timestamptz', (row) => toTimestamp(row.startMs)],
    ['provider', 'text', (row) => row.provider],
  ],
  valueColumns: [
    ['minutes', 'integer', (row) => countMinutes(row)],
    ['eur_per_mwh', 'float8', (row) => row.eurPerMWh],
    ['is_open', 'boolean', (row) => row.isOpen],
  ],
};

type PriceRecord = Omit<LicensedPrice, keyof TimeSpan> & { startAt: Date; minutes: number };

/** The prices that start inside `span`, in no order. */
export async function readStoredPrices(
  database: Queryable,
  zone: string,
  span: TimeSpan,
): Promise<LicensedPrice[]> {
  const { rows } = await database.query<PriceRecord>(
    `SELECT start_at AS "startAt", minutes, eur_per_mwh AS "eurPerMWh", provider,
            is_open AS "isOpen"
     FROM prices
     WHERE zone = $1 AND start_at >= $2 AND start_at < $3`,
    [zone, toTimestamp(span.startMs), toTimestamp(span.endMs)],
  );
  return rows.map(({ startAt, minutes, eurPerMWh, provider, isOpen }) => {
    const startMs = startAt.getTime();
    return { startMs, endMs: getEndMs({ startMs, minutes }), eurPerMWh, provider, isOpen };
  });
}

function getRowKey({ provider, startMs }: LicensedPrice): string {
  return `${provider} ${startMs}`;
}

/** Replaces the rows of `stored` with `merged`, and returns whether anything changed. */
export async function replaceStoredPrices(
  client: Queryable,
  zone: string,
  stored: readonly LicensedPrice[],
  merged: readonly LicensedPrice[],
): Promise<boolean> {
  const mergedKeys = new Set(merged.map(getRowKey));
  const replaced = stored.filter((price) => !mergedKeys.has(getRowKey(price)));
  if (replaced.length > 0) {
    await client.query(
      `DELETE FROM prices
       WHERE zone = $1
         AND (start_at, provider) IN (SELECT * FROM unnest($2::timestamptz[], $3::text[]))`,
      [
        zone,
        replaced.map((price) => toTimestamp(price.startMs)),
        replaced.map((price) => price.provider),
      ],
    );
  }
  const rows = merged.map((price) => ({ zone, ...price }));
  return upsertRows(client, PRICES, rows);
}
