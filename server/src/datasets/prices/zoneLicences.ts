import type { ProviderId } from '../../../../src/domain/sources/Provider';
import { DAY_MS } from '../../../../src/domain/time/durations';
import type { TimeSpan } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';

/** The zones that Energy-Charts has always published under CC BY. */
const ALWAYS_OPEN_ZONES = ['AT', 'BE', 'CH', 'CZ', 'DE-LU', 'FR', 'HU', 'NL', 'SI'];

/** Any other zone counts as normally open for this long after its last open price. */
const LOOKBACK_MS = 30 * DAY_MS;

export interface OpenSource {
  zone: string;
  provider: ProviderId;
}

/**
 * The providers from which open prices are expected for `zones` during `span`. This never makes a
 * price open: only the licence in its own response does.
 */
export async function readNormallyOpenSources(
  database: Queryable,
  zones: readonly string[],
  span: TimeSpan,
): Promise<OpenSource[]> {
  const { rows } = await database.query<OpenSource>(
    `SELECT zone, jsonb_array_elements_text(providers) AS provider
     FROM price_days
     WHERE zone = ANY($1) AND start_at >= $2 AND start_at < $3 AND NOT includes_restricted
     UNION
     SELECT zone, 'energy-charts' FROM unnest($1::text[]) AS zone WHERE zone = ANY($4)`,
    [zones, new Date(span.startMs - LOOKBACK_MS), new Date(span.endMs), ALWAYS_OPEN_ZONES],
  );
  return rows;
}
