import { sum } from 'd3-array';
import type { LoadSample } from '../../../../src/domain/generation/LoadSample';
import type { LoadInterval } from '../../../../src/domain/generation/plausibleLoad';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { floorInstant, HOUR_MS } from '../../../../src/domain/time/durations';
import { groupByMarketDate } from '../../../../src/domain/time/intervals';
import { getMarketDayStart } from '../../../../src/domain/time/marketTime';
import type { RollupTable } from '../rollups/RollupTable';
import { toTimestamp } from '../shared/upsert';
import { readLoadIntervals } from './loadReports';

const KW_PER_MW = 1000;

function averageLoad(startMs: number, parts: readonly LoadInterval[]): LoadInterval {
  const minutes = sum(parts, (part) => part.minutes);
  const mw = sum(parts, (part) => part.mw * part.minutes) / minutes;
  return { startMs, minutes, mw: Math.round(mw * KW_PER_MW) / KW_PER_MW };
}

export const LOAD_MEANS: RollupTable<LoadInterval, { mw: number }> = {
  name: 'load_means',
  valueColumns: [['mw', 'float8', ({ mw }) => mw]],
  coverageCondition: 'true',
  parseValues: ({ mw }) => ({ mw }),
  readIntervals: readLoadIntervals,
  rollUpHours(intervals) {
    const intervalsByHour = groupBy(intervals, ({ startMs }) => floorInstant(startMs, HOUR_MS));
    return [...intervalsByHour].map(([startMs, parts]) => averageLoad(startMs, parts));
  },
  rollUpDays: (intervals) =>
    [...groupByMarketDate(intervals)].map(([date, parts]) =>
      averageLoad(getMarketDayStart(date), parts),
    ),
  rollUp: averageLoad,
};

export function listLoadIntervals(points: readonly SeriesPoint[]): LoadInterval[] {
  return points.flatMap(({ startMs, minutes, value: mw }) =>
    mw === null ? [] : { startMs, minutes, mw },
  );
}

export function toLoadSamples(country: string, intervals: readonly LoadInterval[]): LoadSample[] {
  return intervals.map(({ startMs, minutes, mw }) => ({
    country,
    timestamp: toTimestamp(startMs),
    mw,
    minutes,
  }));
}
