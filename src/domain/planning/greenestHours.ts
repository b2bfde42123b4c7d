import { selectUsableForecast } from '../generation/forecastAge';
import type { ForecastSample } from '../generation/ForecastSample';
import { QUARTER_HOUR_MS } from '../prices/priceSeries';
import { DAY_MS, floorInstant, HOUR_MS, MINUTE_MS } from '../time/durations';
import type { TimeSpan } from '../time/marketTime';
import { findBestRun, type ValueSpan } from './runSearch';

const GREENEST_DURATION_MS = 3 * HOUR_MS;

export interface GreenestHours extends TimeSpan {
  /** The mean forecast share of load. It can pass 100. */
  renewablePctOfLoad: number;
  /** Where the forecast ends, if that is within 24 hours. */
  forecastEndMs: number | null;
}

/** The forecast shares of load that are usable at `nowMs`, oldest first. */
export function toForecastIntervals(
  samples: readonly ForecastSample[],
  nowMs: number,
): ValueSpan[] {
  return selectUsableForecast(samples, nowMs).flatMap(
    ({ timestamp, minutes, renewablePctOfLoad: value }) => {
      const startMs = Date.parse(timestamp);
      return value === null ? [] : { startMs, endMs: startMs + minutes * MINUTE_MS, value };
    },
  );
}

/** The greenest three hours of the 24 from the running quarter hour. */
export function findGreenestHours(
  intervals: readonly ValueSpan[],
  nowMs: number,
): GreenestHours | null {
  const startMs = floorInstant(nowMs, QUARTER_HOUR_MS);
  const window = { startMs, endMs: startMs + DAY_MS };
  const run = findBestRun(intervals, window, GREENEST_DURATION_MS, 'highest');
  if (!run) return null;

  const forecastEndMs = intervals.at(-1)!.endMs;
  return {
    startMs: run.startMs,
    endMs: run.endMs,
    renewablePctOfLoad: run.value,
    forecastEndMs: forecastEndMs < window.endMs ? forecastEndMs : null,
  };
}
