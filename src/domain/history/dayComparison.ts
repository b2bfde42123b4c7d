import { mean } from 'd3-array';
import { removeBinaryError } from '../shared/precision';
import { addDays, countDaysBetween } from '../time/calendar';
import type { DailyMean } from './dailyMeans';

export const REFERENCE_DAY_COUNT = 30;
const MIN_REFERENCE_DAY_COUNT = 20;

const MIN_EXTREME_AGE_DAYS = 30;
const MIN_WHOLE_DAYS_PCT = 98;

const DIRECTIONS = ['highest', 'lowest'] as const;

type Direction = (typeof DIRECTIONS)[number];

export interface Extreme {
  direction: Direction;
  /** The newest earlier day that went further, or else the first day of our data. */
  sinceDate: string;
  isStartOfData: boolean;
}

export interface DayComparison {
  day: DailyMean;
  /** The mean of the whole days among the 30 before. Null with fewer than 20 of them. */
  usualValue: number | null;
  referenceDayCount: number;
}

/** Null if `date` has no mean. `days` run oldest first. */
export function compareDay(days: readonly DailyMean[], date: string): DayComparison | null {
  const day = days.findLast((candidate) => candidate.date === date);
  if (!day) return null;
  const from = addDays(date, -REFERENCE_DAY_COUNT);
  const values = days
    .slice(days.findLastIndex((other) => other.date < from) + 1)
    .filter((other) => other.isWhole && other.date < date)
    .map((other) => other.value);
  return {
    day,
    usualValue: values.length >= MIN_REFERENCE_DAY_COUNT ? removeBinaryError(mean(values)!) : null,
    referenceDayCount: values.length,
  };
}

/** One for each direction, or none if `date` cannot be ranked. */
function listCandidates(
  days: readonly DailyMean[],
  date: string,
): { extreme: Extreme; isSupported: boolean }[] {
  const rankedDays = days.filter((day) => day.isWhole && !day.isIncomplete);
  const dayIndex = rankedDays.findLastIndex((day) => day.date === date);
  if (dayIndex < 1) return [];
  const { value } = rankedDays[dayIndex]!;

  return DIRECTIONS.map((direction) => {
    const exceedingIndex = rankedDays.findLastIndex(
      (day, index) =>
        index < dayIndex && (direction === 'highest' ? day.value > value : day.value < value),
    );
    const isStartOfData = exceedingIndex === -1;
    const sinceIndex = isStartOfData ? 0 : exceedingIndex;
    const sinceDate = rankedDays[sinceIndex]!.date;
    const ageDays = countDaysBetween(sinceDate, date);
    const wholeDayCount = dayIndex - sinceIndex - 1;
    const isSupported =
      ageDays >= MIN_EXTREME_AGE_DAYS && 100 * wholeDayCount >= MIN_WHOLE_DAYS_PCT * (ageDays - 1);
    return { extreme: { direction, sinceDate, isStartOfData }, isSupported };
  });
}

/**
 * Since when `date` is the highest or the lowest of `days`, which run oldest first. Null where no
 * such claim holds, and where both do because the value has not changed.
 */
export function findExtreme(days: readonly DailyMean[], date: string): Extreme | null {
  const candidates = listCandidates(days, date).filter(({ isSupported }) => isSupported);
  return candidates.length === 1 ? candidates[0]!.extreme : null;
}

/** Whether `date` is either the highest or the lowest of all `days`, so that earlier ones decide. */
export function needsEarlierDays(days: readonly DailyMean[], date: string): boolean {
  return listCandidates(days, date).filter(({ extreme }) => extreme.isStartOfData).length === 1;
}
