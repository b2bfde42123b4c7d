import type { Flow } from './Flow';
import type { SeriesPoint } from '../shared/Series';
import { roundDecimal } from '../shared/decimal';
import { getEndMs, groupByMarketDate } from '../time/intervals';
import { getGasDay } from '../time/marketTime';

/** Whole kW. */
const MW_DECIMALS = 3;

export interface FlowDirection {
  fromArea: string;
  toArea: string;
}

export interface DailyPowerFlow {
  date: string;
  meanMw: number;
  minutes: number;
  reportedUntilMs: number;
}

type ReportedPoint = SeriesPoint & { value: number };

/** The mean over the reported part of each Central European day. */
export function listDailyPowerFlows(points: readonly SeriesPoint[]): DailyPowerFlow[] {
  const reported = points.filter((point): point is ReportedPoint => point.value !== null);
  return [...groupByMarketDate(reported)].map(([date, dayPoints]) => {
    const minutes = dayPoints.reduce((sum, point) => sum + point.minutes, 0);
    const mwMinutes = dayPoints.reduce((sum, point) => sum + point.value * point.minutes, 0);
    return {
      date,
      meanMw: roundDecimal(mwMinutes / minutes, MW_DECIMALS),
      minutes,
      reportedUntilMs: Math.max(...dayPoints.map(getEndMs)),
    };
  });
}

/** The figure of a running gas day holds only the hours so far, so it is no daily flow. */
export function selectEndedGasDays<Row extends { gasDay: string }>(
  rows: readonly Row[],
  nowMs: number,
): Row[] {
  const runningGasDay = getGasDay(nowMs);
  return rows.filter((row) => row.gasDay < runningGasDay);
}

export function toPowerFlow(
  day: FlowDirection & { date: string; meanMw: number | null; minutes: number | null },
): Flow {
  const { fromArea, toArea, date, meanMw: value, minutes } = day;
  return { kind: 'power', fromArea, toArea, date, value, unit: 'MW', pointId: null, minutes };
}

export function toGasFlow(
  day: FlowDirection & { pointId: string; gasDay: string; gwhPerDay: number | null },
): Flow {
  const { fromArea, toArea, gasDay: date, gwhPerDay: value, pointId } = day;
  return { kind: 'gas', fromArea, toArea, date, value, unit: 'GWh/d', pointId };
}
