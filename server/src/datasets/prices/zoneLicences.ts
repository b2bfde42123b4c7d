import type { ProviderId } from '../../../../src/domain/sources/Provider';
import { DAY_MS } from '../../../../src/domain/time/durations';
import { getMarketDayStart, type TimeSpan } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { ENERGINET_FIRST_DAY, ENERGINET_ZONES } from '../../providers/energinet/provider';
import { OPEN_ZONES } from '../../providers/energy-charts/openZones';
import { OMIE_FIRST_DAY, OMIE_ZONES } from '../../providers/omie/provider';
import { toTimestamp } from '../shared/upsert';

const KNOWN_OPEN_SOURCES: { provider: ProviderId; zones: string[]; firstDay?: string }[] = [
  { provider: 'omie', zones: OMIE_ZONES, firstDay: OMIE_FIRST_DAY },
  { provider: 'energy-charts', zones: OPEN_ZONES },
  { provider: 'energinet', zones: ENERGINET_ZONES, firstDay: ENERGINET_FIRST_DAY },
];

/** Any other zone counts as normally open for this long after its last open price. */
const LOOKBACK_MS = 30 * DAY_MS;

export interface ZoneSource {
  zone: string;
  provider: ProviderId;
}

/**
 * The providers from which open prices are expected for `zones` during `span`. This never makes a
 * price open: only the licence of its own response does.
 */
export async function readNormallyOpenSources(
  database: Queryable,
  zones: readonly string[],
  span: TimeSpan,
  withheldProviders: readonly ProviderId[] = [],
): Promise<ZoneSource[]> {
  const { rows: recentSources } = await database.query<ZoneSource>(
    `SELECT DISTINCT zone, jsonb_array_elements_text(providers) AS provider
     FROM price_days
     WHERE zone = ANY($1) AND start_at >= $2 AND start_at < $3 AND NOT includes_restricted`,
    [zones, toTimestamp(span.startMs - LOOKBACK_MS), toTimestamp(span.endMs)],
  );
  const knownSources = KNOWN_OPEN_SOURCES.filter(
    ({ firstDay }) => !firstDay || getMarketDayStart(firstDay) < span.endMs,
  ).flatMap((source) => source.zones.map((zone) => ({ zone, provider: source.provider })));
  return [...knownSources, ...recentSources].filter(
    ({ zone, provider }) => zones.includes(zone) && !withheldProviders.includes(provider),
  );
}

/** Keeps the evidence that `prices`, oldest first and not empty, came under `licence`. */
export async function recordLicence(
  client: Queryable,
  { zone, provider, licence }: ZoneSource & { licence: string },
  prices: readonly TimeSpan[],
): Promise<void> {
  await client.query(
    `INSERT INTO price_licences AS stored (zone, provider, licence, first_start_at, last_start_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (zone, provider, licence) DO UPDATE
     SET first_start_at = least(stored.first_start_at, $4),
         last_start_at = greatest(stored.last_start_at, $5)
     WHERE $4 < stored.first_start_at OR $5 > stored.last_start_at`,
    [zone, provider, licence, toTimestamp(prices[0]!.startMs), toTimestamp(prices.at(-1)!.startMs)],
  );
}
