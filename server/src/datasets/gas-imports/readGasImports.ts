import {
  listDailyImports,
  MAJOR_POINT_WINDOW_DAYS,
  selectWholeDays,
  type PointFlow,
} from '../../../../src/domain/gas/dailyImports';
import {
  FIRST_GAS_IMPORT_DATE,
  RECENT_IMPORT_DAYS,
  type GasImport,
} from '../../../../src/domain/gas/GasImport';
import { IMPORT_POINTS, listPointIds } from '../../../../src/domain/gas/gasRoutes';
import { addDays, type DateRange } from '../../../../src/domain/time/calendar';
import type { Queryable } from '../../database/pool';

/** How many of the newest days are searched for a whole one. */
const MAX_SEARCHED_DAYS = 14;

const POINT_IDS = IMPORT_POINTS.flatMap(listPointIds);

/** The range, and each point's last reported days before it, which decide what is partial. */
const SELECT_FLOWS = `
  SELECT * FROM gas_import_flows WHERE gas_day BETWEEN $1 AND $2
  UNION ALL
  SELECT * FROM gas_import_flows WHERE gas_day = ANY(ARRAY(
    SELECT DISTINCT reported.gas_day
    FROM unnest($3::text[]) AS id
    CROSS JOIN LATERAL (
      SELECT DISTINCT gas_day FROM gas_import_flows
      WHERE point_id = id AND gas_day < $1
      ORDER BY gas_day DESC LIMIT $4
    ) AS reported
  ))`;

/** One direction of one point. `values` runs parallel to `gasDays`. */
interface FlowSeries extends Pick<PointFlow, 'pointId' | 'toArea'> {
  gasDays: string[];
  values: number[];
}

/** pg reads a few JSON arrays much faster than a row for each flow. */
const SELECT_SERIES = `
  SELECT point_id AS "pointId", to_area AS "toArea",
         json_agg(gas_day) AS "gasDays", json_agg(gwh_per_day) AS "values"
  FROM (${SELECT_FLOWS}) AS flows GROUP BY point_id, to_area`;

function listFlows({ pointId, toArea, gasDays, values }: FlowSeries): PointFlow[] {
  return gasDays.map((gasDay, index) => ({ gasDay, pointId, toArea, gwhPerDay: values[index]! }));
}

/** Every route on each stored gas day of the range. A day's rows do not depend on the range. */
export async function readDailyImports(
  database: Queryable,
  { from, to }: DateRange,
): Promise<GasImport[]> {
  const { rows } = await database.query<FlowSeries>(SELECT_SERIES, [
    from,
    to,
    POINT_IDS,
    MAJOR_POINT_WINDOW_DAYS,
  ]);
  return listDailyImports(rows.flatMap(listFlows)).filter(
    ({ date }) => date >= from && date >= FIRST_GAS_IMPORT_DATE,
  );
}

/** Falls back on the newest stored day, and gives null if there is none. */
async function findNewestWholeDay(database: Queryable): Promise<string | null> {
  const { rows } = await database.query<{ gasDay: string | null }>(
    'SELECT max(gas_day) AS "gasDay" FROM gas_import_flows',
  );
  const to = rows[0]?.gasDay;
  if (!to) return null;
  const days = await readDailyImports(database, { from: addDays(to, 1 - MAX_SEARCHED_DAYS), to });
  return selectWholeDays(days).at(-1)?.date ?? to;
}

/** The `RECENT_IMPORT_DAYS` up to `lastDay`, which defaults to the newest whole day. */
export async function readRecentImports(
  database: Queryable,
  lastDay?: string,
): Promise<GasImport[]> {
  const to = lastDay ?? (await findNewestWholeDay(database));
  return to ? readDailyImports(database, { from: addDays(to, 1 - RECENT_IMPORT_DAYS), to }) : [];
}
