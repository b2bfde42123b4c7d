import { median } from 'd3-array';
import type { Country } from '../places/Country';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { groupByMarketDate } from '../time/intervals';

/** A day's values are measured against the median of itself and this many days before it. */
export const LOAD_REFERENCE_DAYS = 7;

const MIN_FRACTION_OF_MEDIAN = 0.2;
const MAX_MULTIPLE_OF_MEDIAN = 2.5;

const SUDDEN_DROP_FRACTION = 0.5;
/** A country's total is the sum of the zones that have reported so far. */
const ZONED_SUDDEN_DROP_FRACTION = 0.8;
const SUDDEN_DROP_WINDOW_MS = HOUR_MS;
const SUDDEN_DROP_MAX_DURATION_MS = DAY_MS;

/** Mean demand over `minutes` of reported time. */
export interface LoadInterval {
  startMs: number;
  minutes: number;
  mw: number;
}

function removeOutliers(
  reported: readonly LoadInterval[],
  earlier: readonly LoadInterval[],
): LoadInterval[] {
  const accepted = [...earlier];
  for (const day of groupByMarketDate(reported).values()) {
    const sinceMs = day[0]!.startMs - LOAD_REFERENCE_DAYS * DAY_MS;
    const reference = [...accepted.filter(({ startMs }) => startMs >= sinceMs), ...day];
    const medianMw = median(reference, ({ mw }) => mw)!;
    accepted.push(
      ...day.filter(
        ({ mw }) =>
          mw >= MIN_FRACTION_OF_MEDIAN * medianMw && mw <= MAX_MULTIPLE_OF_MEDIAN * medianMw,
      ),
    );
  }
  return accepted.slice(earlier.length);
}

function removeSuddenDrops(
  reported: readonly LoadInterval[],
  intervalBefore: LoadInterval | undefined,
  minFraction: number,
): LoadInterval[] {
  const accepted: LoadInterval[] = [];
  // A gap after `intervalBefore` can be a drop that an earlier response began.
  let isDropped = true;
  for (const interval of reported) {
    const reference = accepted.at(-1) ?? intervalBefore;
    const windowMs: number = isDropped ? SUDDEN_DROP_MAX_DURATION_MS : SUDDEN_DROP_WINDOW_MS;
    isDropped =
      reference !== undefined &&
      interval.startMs - reference.startMs <= windowMs &&
      interval.mw < minFraction * reference.mw;
    if (!isDropped) accepted.push(interval);
  }
  return accepted;
}

/**
 * `reported` without placeholders, spikes and totals that lack a zone. `earlier` holds the accepted
 * intervals before it. Both run oldest first.
 */
export function selectPlausibleLoad(
  reported: readonly LoadInterval[],
  { zones }: Country,
  earlier: readonly LoadInterval[] = [],
): LoadInterval[] {
  const minFraction = zones.length > 1 ? ZONED_SUDDEN_DROP_FRACTION : SUDDEN_DROP_FRACTION;
  return removeSuddenDrops(removeOutliers(reported, earlier), earlier.at(-1), minFraction);
}
