import type { Flow, FlowKind } from '../../../../src/domain/flows/Flow';
import {
  findBestCoveredDay,
  getFlowCoverage,
  isCompleteFlowDay,
  type FlowDayCoverage,
} from '../../../../src/domain/flows/flowCoverage';
import { getGasDay, getMarketDate } from '../../../../src/domain/time/marketTime';
import type { Queryable } from '../../database/pool';
import { toReadResult, type ReadResult } from '../shared/results';
import { readFlowRange, selectCountryFlows } from './readFlowRange';

/** How many stored days are searched for a complete one. */
const MAX_SEARCHED_DAYS = 14;

export interface FlowQuery {
  kind: FlowKind;
  /** A Central European day or a gas day. The newest complete day by default. */
  date?: string;
  country?: string;
  nowMs: number;
}

export function getRunningDate(kind: FlowKind, nowMs: number): string {
  return kind === 'power' ? getMarketDate(nowMs) : getGasDay(nowMs);
}

function readFlowDay(
  database: Queryable,
  { kind, date, nowMs }: FlowQuery & { date: string },
): Promise<ReadResult<Flow>> {
  return readFlowRange(database, { kind, from: date, to: date, nowMs });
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
  const runningDate = getRunningDate(kind, nowMs);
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

/** One day of `readFlowRange`. The default day does not depend on `country`. */
export async function readFlows(database: Queryable, query: FlowQuery): Promise<ReadResult<Flow>> {
  const { date, country } = query;
  const { rows, sources } = date
    ? await readFlowDay(database, { ...query, date })
    : await readNewestCompleteDay(database, query);
  return toReadResult(selectCountryFlows(rows, country), sources);
}
