import type { Flow, FlowKind } from '../../../../src/domain/flows/Flow';
import type { ProviderId } from '../../../../src/domain/sources/Provider';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import {
  selectEndedGasDays,
  toGasFlow,
  toPowerFlow,
  type FlowDirection,
} from '../../../../src/domain/flows/dailyFlows';
import {
  addMissingFlows,
  findBestCoveredDay,
  getFlowCoverage,
  isCompleteFlowDay,
  type FlowDayCoverage,
} from '../../../../src/domain/flows/flowCoverage';
import { listFlowsUntilCutOff, type RunningMeans } from '../../../../src/domain/flows/flowCutOff';
import { chooseProvider } from '../../../../src/domain/sources/providerPreference';
import {
  getGasDay,
  getMarketDate,
  getMarketDayStart,
} from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import type { GasFlowReading } from './FlowBatch';
import { toReadResult, type ReadResult } from '../shared/results';

/** How many stored days are searched for a complete one. */
const MAX_SEARCHED_DAYS = 14;

export interface FlowQuery {
  kind: FlowKind;
  /** A Central European day or a gas day. The newest complete day by default. */
  date?: string;
  nowMs: number;
}

interface PowerFlowRecord extends FlowDirection {
  provider: ProviderId;
  meanMw: number;
  minutes: number;
  reportedUntil: Date;
  runningMeans: RunningMeans;
}

async function readPowerFlows(
  database: Queryable,
  date: string,
  nowMs: number,
): Promise<ReadResult<Flow>> {
  const { rows } = await database.query<PowerFlowRecord>(
    `SELECT provider, from_area AS "fromArea", to_area AS "toArea", mean_mw AS "meanMw", minutes,
            reported_until AS "reportedUntil", running_means AS "runningMeans"
     FROM power_flow_days
     WHERE market_date = $1
     ORDER BY provider, from_area, to_area`,
    [date],
  );
  const candidates = [...groupBy(rows, (row) => row.provider)].map(([provider, records]) => ({
    provider,
    records,
    coveredMinutes: records.reduce((sum, record) => sum + record.minutes, 0),
    reportedUntilMs: Math.max(...records.map((record) => record.reportedUntil.getTime())),
  }));
  const choice = chooseProvider(candidates, getMarketDayStart(date));
  if (!choice) return { rows: [], sources: [] };
  const flows =
    date < getMarketDate(nowMs)
      ? choice.records.map((record) => toPowerFlow({ ...record, date }))
      : listFlowsUntilCutOff(date, choice.records);
  return toReadResult(flows, [choice.provider]);
}

async function readGasFlows(
  database: Queryable,
  gasDay: string,
  nowMs: number,
): Promise<ReadResult<Flow>> {
  const { rows } = await database.query<GasFlowReading>(
    `SELECT gas_day AS "gasDay", point_id AS "pointId", from_area AS "fromArea",
            to_area AS "toArea", gwh_per_day AS "gwhPerDay"
     FROM gas_flow_days
     WHERE gas_day = $1
     ORDER BY point_id, from_area, to_area`,
    [gasDay],
  );
  return toReadResult(selectEndedGasDays(rows, nowMs).map(toGasFlow), ['entsog']);
}

async function readFlowDay(
  database: Queryable,
  { kind, date, nowMs }: Required<FlowQuery>,
): Promise<ReadResult<Flow>> {
  const { rows, sources } =
    kind === 'power'
      ? await readPowerFlows(database, date, nowMs)
      : await readGasFlows(database, date, nowMs);
  return { rows: rows.length > 0 ? addMissingFlows(kind, date, rows) : [], sources };
}

async function findStoredDateBefore(
  database: Queryable,
  kind: FlowKind,
  date: string,
): Promise<string | null> {
  const { rows } = await database.query<{ date: string | null }>(
    kind === 'power'
      ? 'SELECT max(market_date) AS date FROM power_flow_days WHERE market_date < $1'
      : 'SELECT max(gas_day) AS date FROM gas_flow_days WHERE gas_day < $1',
    [date],
  );
  return rows[0]?.date ?? null;
}

/** With no complete day, falls back on the best covered ended day, then on the running one. */
async function readNewestCompleteDay(
  database: Queryable,
  { kind, nowMs }: FlowQuery,
): Promise<ReadResult<Flow>> {
  const runningDate = kind === 'power' ? getMarketDate(nowMs) : getGasDay(nowMs);
  const searchedDays: (FlowDayCoverage & { result: ReadResult<Flow> })[] = [];
  while (searchedDays.length < MAX_SEARCHED_DAYS) {
    const laterDate = searchedDays.at(-1)?.date ?? runningDate;
    const date = await findStoredDateBefore(database, kind, laterDate);
    if (date === null) break;
    const result = await readFlowDay(database, { kind, date, nowMs });
    const day = { date, coverage: getFlowCoverage(kind, date, result.rows), result };
    if (isCompleteFlowDay(day)) return result;
    searchedDays.push(day);
  }
  const bestDay = findBestCoveredDay(searchedDays);
  return bestDay?.result ?? readFlowDay(database, { kind, date: runningDate, nowMs });
}

/**
 * One day's flows from one provider, with a null row for each required flow that is missing. A day
 * with nothing reported has no rows, nor has a running gas day. A running power day ends at its
 * cut-off.
 */
export function readFlows(database: Queryable, query: FlowQuery): Promise<ReadResult<Flow>> {
  const { date } = query;
  return date ? readFlowDay(database, { ...query, date }) : readNewestCompleteDay(database, query);
}
