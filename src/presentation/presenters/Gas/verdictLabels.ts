import { plural, t } from '@lingui/core/macro';
import type { SeasonalVerdict } from '../../../domain/gas/seasonalVerdict';
import type { Formatter } from '../../i18n/Formatter';

/** "Above normal for January". */
export function formatSeasonalVerdict(
  { level }: SeasonalVerdict,
  gasDay: string,
  formatter: Formatter,
): string {
  const month = formatter.formatDate(gasDay, 'longMonth');
  switch (level) {
    case 'above':
      return t({
        message: `Above normal for ${month}`,
        comment:
          'Gas storage. {month} cannot be declined; if need be, write "for the time of year ({month})"',
      });
    case 'near':
      return t({
        message: `Near normal for ${month}`,
        comment: 'As in "Above normal for {month}"',
      });
    case 'below':
      return t({
        message: `Below normal for ${month}`,
        comment: 'As in "Above normal for {month}"',
      });
  }
}

/** Null while the fill is inside the range of the past years. */
export function formatOutsideRangeNote({
  rangePosition,
  pastRange,
}: SeasonalVerdict): string | null {
  if (rangePosition === 'inside') return null;
  const { yearCount } = pastRange;
  return rangePosition === 'above'
    ? t`Above the ${plural(yearCount, { 3: 'three-year', 4: 'four-year', 5: 'five-year', other: '#-year' })} range for this date`
    : t`Below the ${plural(yearCount, { 3: 'three-year', 4: 'four-year', 5: 'five-year', other: '#-year' })} range for this date`;
}
