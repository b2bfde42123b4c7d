import BigNumber from 'bignumber.js';
import type { PriceInterval } from '../prices/prices';
import { addDays } from '../time/calendar';
import type { DeviceTime } from '../time/DeviceTime';
import { floorInstant, MINUTE_MS } from '../time/durations';
import { getMarketDate, getMarketInstant, type TimeSpan } from '../time/marketTime';
import { getRunDurationMs, type Appliance } from './Appliance';
import type { PlannedRun } from './PlannedRun';
import { findBestRun, getMeanValue, type ValueSpan } from './runSearch';
import { getNextOccurrence } from './timeOfDay';

export const PLAN_GOALS = ['cheapest', 'greenest'] as const;

export type PlanGoal = (typeof PLAN_GOALS)[number];

/** On the Central European clock, for the next day. */
const PRICE_PUBLICATION_HOUR = 13;

export interface PlanRequest {
  appliance: Appliance;
  goal: PlanGoal;
  /** Own prices, or wholesale prices where there is no tariff. */
  prices: readonly PriceInterval[];
  forecast: readonly ValueSpan[];
  time: DeviceTime;
  /** The run that was last planned with the same settings. */
  plannedRun?: Omit<PlannedRun, 'key'>;
}

export interface RunCost {
  meanEurPerMWh: number;
  euros: number;
}

export interface Run extends TimeSpan {
  /** Null unless all of the run has a price. */
  cost: RunCost | null;
  /** Null unless all of the run has a forecast. */
  renewablePctOfLoad: number | null;
}

export interface Plan {
  goal: PlanGoal;
  run: Run;
  hasBegun: boolean;
  /** The same run if it started now. */
  immediateRun: Run;
  deadlineMs: number | null;
  /** The next "ready by", where no run fits before it any more. */
  missedDeadlineMs: number | null;
  /** Where the goal's prices or forecast end. */
  knownUntilMs: number;
  /** Whether data that is not published yet could give a better run. */
  isProvisional: boolean;
}

/** The next "ready by" and the one after it, or a single null where the appliance has none. */
function listDeadlines({ readyByMinute }: Appliance, time: DeviceTime): (number | null)[] {
  if (readyByMinute === null) return [null];
  const nextMs = getNextOccurrence(readyByMinute, time.nowMs, time.timeZone);
  return [nextMs, getNextOccurrence(readyByMinute, nextMs, time.timeZone)];
}

/** Null if the goal's data covers no run. A planned run that has begun is kept until it ends. */
export function createPlan(request: PlanRequest): Plan | null {
  const { appliance, goal, forecast, time, plannedRun } = request;
  const nowMs = floorInstant(time.nowMs, MINUTE_MS);
  const durationMs = getRunDurationMs(appliance);
  const prices = request.prices.map(({ startMs, endMs, eurPerMWh }) => ({
    startMs,
    endMs,
    value: eurPerMWh,
  }));
  const values = goal === 'cheapest' ? prices : forecast;
  const toSpan = (startMs: number): TimeSpan => ({ startMs, endMs: startMs + durationMs });

  function evaluateRun(span: TimeSpan): Run {
    const meanEurPerMWh = getMeanValue(prices, span);
    const energyMWh = new BigNumber(appliance.energyKWh).shiftedBy(-3);
    const cost =
      meanEurPerMWh === null
        ? null
        : { meanEurPerMWh, euros: energyMWh.times(meanEurPerMWh).toNumber() };
    return { ...span, cost, renewablePctOfLoad: getMeanValue(forecast, span) };
  }

  function findBestStart(window: TimeSpan): number | undefined {
    const best = goal === 'cheapest' ? 'lowest' : 'highest';
    return findBestRun(values, window, durationMs, best)?.startMs;
  }

  function findStart(endMs: number): number | undefined {
    if (plannedRun && plannedRun.startMs <= nowMs && nowMs < plannedRun.startMs + durationMs) {
      const { startMs, hasBegun } = plannedRun;
      if (startMs + durationMs > endMs) return undefined;
      // A run that came due while the app was closed counts unless newer data has beaten it.
      if (hasBegun || findBestStart({ startMs, endMs }) === startMs) return startMs;
    }
    return findBestStart({ startMs: nowMs, endMs });
  }

  if (values.length === 0) return null;
  let missedDeadlineMs: number | null = null;
  for (const deadlineMs of listDeadlines(appliance, time)) {
    const startMs = findStart(deadlineMs ?? Infinity);
    if (startMs === undefined) {
      missedDeadlineMs = deadlineMs;
      continue;
    }
    const knownUntilMs = values.at(-1)!.endMs;
    return {
      goal,
      run: evaluateRun(toSpan(startMs)),
      hasBegun: startMs <= nowMs,
      immediateRun: evaluateRun(toSpan(nowMs)),
      deadlineMs,
      missedDeadlineMs,
      knownUntilMs,
      isProvisional: startMs >= nowMs && deadlineMs !== null && knownUntilMs < deadlineMs,
    };
  }
  return null;
}

/** When the prices that follow `knownUntilMs` are usually published. */
export function getNextPricesDueMs(knownUntilMs: number): number {
  return getMarketInstant(addDays(getMarketDate(knownUntilMs), -1), PRICE_PUBLICATION_HOUR);
}
