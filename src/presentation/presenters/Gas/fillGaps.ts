import { plural, t } from '@lingui/core/macro';
import { PAST_YEAR_OFFSETS, type SeasonalGap } from '../../../domain/gas/gasHistory';
import { roundDecimal } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';

/** One whole message for each direction of a gap. `points` is its formatted size. */
interface GapMessages {
  above(points: string): string;
  below(points: string): string;
  level: string;
}

export function selectGapMessage(
  gapPoints: number,
  messages: GapMessages,
  formatter: Formatter,
): string {
  if (roundDecimal(gapPoints, 1) === 0) return messages.level;
  const points = formatter.formatNumber(Math.abs(gapPoints), 1);
  return gapPoints > 0 ? messages.above(points) : messages.below(points);
}

/** The note beside a fill level. */
export function formatYearGapNote(gapPoints: number, formatter: Formatter): string {
  return selectGapMessage(
    gapPoints,
    {
      above: (points) =>
        t({ message: `${points} points above last year`, comment: 'Percentage points' }),
      below: (points) =>
        t({ message: `${points} points below last year`, comment: 'Percentage points' }),
      level: t({
        message: 'level with last year',
        comment: 'Gas storage is as full as a year ago',
      }),
    },
    formatter,
  );
}

export function formatYearGapHeadline(gapPoints: number, formatter: Formatter): string {
  return selectGapMessage(
    gapPoints,
    {
      above: (points) => t`${points} points above a year earlier`,
      below: (points) => t`${points} points below a year earlier`,
      level: t`Level with a year earlier`,
    },
    formatter,
  );
}

export function formatMeanGapHeadline(
  gapPoints: number,
  yearCount: number,
  formatter: Formatter,
): string {
  return selectGapMessage(
    gapPoints,
    {
      above: (points) =>
        t`${points} points above the ${plural(yearCount, { 3: 'three-year', 4: 'four-year', 5: 'five-year', other: '#-year' })} average`,
      below: (points) =>
        t`${points} points below the ${plural(yearCount, { 3: 'three-year', 4: 'four-year', 5: 'five-year', other: '#-year' })} average`,
      level: t`Level with the ${plural(yearCount, { 3: 'three-year', 4: 'four-year', 5: 'five-year', other: '#-year' })} average`,
    },
    formatter,
  );
}

/** A sentence that follows the one that gives the fill level. */
export function formatMeanGapStatement(
  gapPoints: number,
  yearCount: number,
  formatter: Formatter,
): string {
  return selectGapMessage(
    gapPoints,
    {
      above: (points) =>
        t`That was ${points} points above the ${plural(yearCount, { 3: 'three-year', 4: 'four-year', 5: 'five-year', other: '#-year' })} average`,
      below: (points) =>
        t`That was ${points} points below the ${plural(yearCount, { 3: 'three-year', 4: 'four-year', 5: 'five-year', other: '#-year' })} average`,
      level: t`That was level with the ${plural(yearCount, { 3: 'three-year', 4: 'four-year', 5: 'five-year', other: '#-year' })} average`,
    },
    formatter,
  );
}

/** "Vs five-year average", or with fewer years where the mean has fewer. */
export function getMeanGapLabel(gap: SeasonalGap | null): string {
  const yearCount = gap && gap.meanPct !== null ? gap.pastFills.length : PAST_YEAR_OFFSETS.length;
  return t`Vs ${plural(yearCount, { 3: 'three-year', 4: 'four-year', 5: 'five-year', other: '#-year' })} average`;
}
