// Borders report with different lags. A running day's flows all end at one whole hour, its cut-off.
import type { Flow } from './Flow';
import type { SeriesPoint } from '../shared/Series';
import { HOUR_MS } from '../time/durations';
import { getEndMs } from '../time/intervals';
import { getMarketDayStart } from '../time/marketTime';
import {
  listDailyPowerFlows,
  toPowerFlow,
  type DailyPowerFlow,
  type FlowDirection,
} from './dailyFlows';

/** A direction that is further behind the median one counts as missing, and delays no other. */
const MAX_LAG_HOURS = 3;

/** Element `n` is the mean over the day's first `n + 1` hours, or null if they have no value. */
export type RunningMeans = (Pick<DailyPowerFlow, 'meanMw' | 'minutes'> | null)[];

/** One element for each whole hour up to `day.reportedUntilMs`. */
export function listRunningMeans(
  day: DailyPowerFlow,
  points: readonly SeriesPoint[],
): RunningMeans {
  const dayStartMs = getMarketDayStart(day.date);
  const dayPoints = points.filter(
    ({ startMs }) => startMs >= dayStartMs && startMs < day.reportedUntilMs,
  );
  const hourCount = Math.floor((day.reportedUntilMs - dayStartMs) / HOUR_MS);
  return Array.from({ length: hourCount }, (_, hourIndex) => {
    const untilMs = dayStartMs + (hourIndex + 1) * HOUR_MS;
    const [mean] = listDailyPowerFlows(dayPoints.filter((point) => getEndMs(point) <= untilMs));
    return mean ? { meanMw: mean.meanMw, minutes: mean.minutes } : null;
  });
}

function countHoursToCutOff(hourCounts: readonly number[]): number {
  const sortedCounts = hourCounts.filter((count) => count > 0).sort((a, b) => a - b);
  const medianCount = sortedCounts[Math.floor(sortedCounts.length / 2)] ?? 0;
  return sortedCounts.find((count) => count >= medianCount - MAX_LAG_HOURS) ?? 0;
}

/** Each direction's mean up to the cut-off. A direction that does not reach it has no row. */
export function listFlowsUntilCutOff(
  date: string,
  directions: readonly (FlowDirection & { runningMeans: RunningMeans })[],
): Flow[] {
  const hourCount = countHoursToCutOff(directions.map(({ runningMeans }) => runningMeans.length));
  const until = new Date(getMarketDayStart(date) + hourCount * HOUR_MS).toISOString();
  return directions.flatMap(({ fromArea, toArea, runningMeans }) => {
    const mean = runningMeans[hourCount - 1];
    return mean ? { ...toPowerFlow({ fromArea, toArea, date, ...mean }), until } : [];
  });
}
