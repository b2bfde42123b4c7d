import type { Flow, FlowKind } from '../../../../src/domain/flows/Flow';
import {
  selectEndedGasDays,
  toGasFlow,
  toPowerFlow,
  type FlowDirection,
} from '../../../../src/domain/flows/dailyFlows';
import { addMissingFlows } from '../../../../src/domain/flows/flowCoverage';
import { listFlowsUntilCutOff, type RunningMeans } from '../../../../src/domain/flows/flowCutOff';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import type { ProviderId } from '../../../../src/domain/sources/Provider';
import {
  chooseProvider,
  type ProviderCoverage,
} from '../../../../src/domain/sources/providerPreference';
import type { DateRange } from '../../../../src/domain/time/calendar';
import { getMarketDate, getMarketDayStart } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { toReadResult, type ReadResult } from '../shared/results';
import type { GasFlowReading } from './FlowBatch';

/** `from` and `to` are Central European days or gas days. */
export interface FlowRangeQuery extends DateRange {
  kind: FlowKind;
  /** Limits the rows to this country's borders. */
  country?: string;
  nowMs: number;
}

/** `flows` is empty if only other countries' borders are stored. */
interface StoredDay {
  date: string;
  provider: ProviderId;
  flows: Flow[];
}

interface PowerDayRecord extends ProviderCoverage {
  date: string;
  directions: (FlowDirection & { meanMw: number; minutes: number; runningMeans: RunningMeans })[];
}

const IS_AT_COUNTRY = '$3::text IS NULL OR $3 IN (from_area, to_area)';

/** Every border decides a day's provider, and the cut-off of the running day $4, whatever the country. */
const SELECT_POWER_DAYS = `
  SELECT market_date AS date, provider, sum(minutes)::integer AS "coveredMinutes",
         1000 * extract(epoch FROM max(reported_until))::float8 AS "reportedUntilMs",
         coalesce(json_agg(json_build_object(
           'fromArea', from_area, 'toArea', to_area, 'meanMw', mean_mw, 'minutes', minutes,
           'runningMeans', running_means
         )) FILTER (WHERE ${IS_AT_COUNTRY} OR market_date >= $4), '[]') AS directions
  FROM power_flow_days
  WHERE market_date BETWEEN $1 AND $2
  GROUP BY market_date, provider
  ORDER BY market_date, provider`;

const SELECT_GAS_DAYS = `
  SELECT gas_day AS "gasDay",
         coalesce(json_agg(json_build_object(
           'gasDay', gas_day, 'pointId', point_id, 'fromArea', from_area, 'toArea', to_area,
           'gwhPerDay', gwh_per_day
         )) FILTER (WHERE ${IS_AT_COUNTRY}), '[]') AS readings
  FROM gas_flow_days
  WHERE gas_day BETWEEN $1 AND $2
  GROUP BY gas_day
  ORDER BY gas_day`;

async function readPowerDays(
  database: Queryable,
  { from, to, country, nowMs }: FlowRangeQuery,
): Promise<StoredDay[]> {
  const runningDate = getMarketDate(nowMs);
  const { rows } = await database.query<PowerDayRecord>(SELECT_POWER_DAYS, [
    from,
    to,
    country,
    runningDate,
  ]);
  return [...groupBy(rows, (row) => row.date)].flatMap(([date, candidates]) => {
    const choice = chooseProvider(candidates, getMarketDayStart(date));
    if (!choice) return [];
    const { provider, directions } = choice;
    if (date < runningDate) {
      return { date, provider, flows: directions.map((each) => toPowerFlow({ ...each, date })) };
    }
    const flows = listFlowsUntilCutOff(date, directions);
    return flows.length > 0 ? { date, provider, flows } : [];
  });
}

async function readGasDays(
  database: Queryable,
  { from, to, country, nowMs }: FlowRangeQuery,
): Promise<StoredDay[]> {
  const { rows } = await database.query<{ gasDay: string; readings: GasFlowReading[] }>(
    SELECT_GAS_DAYS,
    [from, to, country],
  );
  return selectEndedGasDays(rows, nowMs).map(({ gasDay, readings }) => ({
    date: gasDay,
    provider: 'entsog',
    flows: readings.map(toGasFlow),
  }));
}

function sortFlows(flows: readonly Flow[]): Flow[] {
  const getKey = ({ pointId, fromArea, toArea }: Flow): string =>
    `${pointId} ${fromArea} ${toArea}`;
  return flows.toSorted((flowA, flowB) => (getKey(flowA) < getKey(flowB) ? -1 : 1));
}

/** All of `flows` if `country` is undefined. */
export function selectCountryFlows(flows: Flow[], country: string | undefined): Flow[] {
  if (!country) return flows;
  return flows.filter(({ fromArea, toArea }) => fromArea === country || toArea === country);
}

/**
 * Each day's flows from one provider, with a null row for each required flow that is missing. A day
 * with nothing reported has no rows, nor has a running gas day. A running power day ends at its
 * cut-off.
 */
export async function readFlowRange(
  database: Queryable,
  query: FlowRangeQuery,
): Promise<ReadResult<Flow>> {
  const { kind, country } = query;
  const days = await (kind === 'power' ? readPowerDays : readGasDays)(database, query);
  const rows = days.flatMap(({ date, flows }) =>
    selectCountryFlows(addMissingFlows(kind, date, sortFlows(flows), country), country),
  );
  return toReadResult(
    rows,
    days.map((day) => day.provider),
  );
}
