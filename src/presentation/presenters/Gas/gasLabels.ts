import { plural, t } from '@lingui/core/macro';
import { isOverAYear } from '../../../domain/gas/daysOfSupply';
import { STORAGE_TARGETS } from '../../../domain/gas/gasFill';
import type { FillRange } from '../../../domain/gas/gasHistory';
import { roundDecimal } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';
import { MISSING } from '../../i18n/numberFormatter';

export function formatFill(fullPct: number | null, formatter: Formatter): string {
  return formatter.formatPercent(fullPct, STORAGE_TARGETS);
}

/** "21.3% to 42.0%", or one level where all years agree. */
export function formatFillRange({ lowPct, highPct }: FillRange, formatter: Formatter): string {
  const lowest = formatFill(lowPct, formatter);
  const highest = formatFill(highPct, formatter);
  return lowest === highest
    ? lowest
    : t({ message: `${lowest} to ${highest}`, comment: 'A range of percentages' });
}

/** "Gas day 5 Jan", for a formatted `date`. */
export function formatGasDay(date: string): string {
  return t({ message: `Gas day ${date}`, comment: 'The gas market day, from 06:00 to 06:00' });
}

/** "−4.2 points" or "–". */
export function formatPoints(gapPoints: number | null, formatter: Formatter): string {
  if (gapPoints === null) return MISSING;
  const points = formatter.formatSigned(gapPoints, 1);
  return t({
    message: `${points} points`,
    comment: 'Percentage points, always with one decimal. Use the usual abbreviation',
  });
}

/** "39 days", "1 day", "over a year" or "–". */
export function formatDaysOfSupply(days: number | null): string {
  if (days === null) return MISSING;
  if (isOverAYear(days))
    return t({ message: 'over a year', comment: 'How long stored gas would last. Keep it short' });
  const dayCount = roundDecimal(days, 0);
  return plural(dayCount, { one: '# day', other: '# days' });
}

/** The unit alone, for a number that is drawn in larger type. */
export function getDayUnit(days: number): string {
  const dayCount = roundDecimal(days, 0);
  return t({
    message: plural(dayCount, { one: 'day', other: 'days' }),
    comment: 'The unit after a number, without the number',
  });
}

export function formatLastGasDay(date: string): string {
  return t({ message: `To gas day ${date}`, comment: 'The last day of a chart' });
}
