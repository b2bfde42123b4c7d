import { t } from '@lingui/core/macro';
import { getMonth } from '../../../../domain/time/calendar';
import { getMarketDate, type TimeSpan } from '../../../../domain/time/marketTime';
import type { PeriodActions } from '../../../hooks/History/useChartPeriod';
import type { Formatter } from '../../../i18n/Formatter';
import type { PinAction } from '../Chart/chartTypes';

/** What a pinned slot of a chart of several days offers: its month, or else its day. */
export function createPeriodPinAction(
  { startMs }: TimeSpan,
  isMonthly: boolean,
  actions: PeriodActions,
  formatter: Formatter,
): PinAction {
  const date = getMarketDate(startMs);
  if (isMonthly) {
    const month = formatter.formatMonth(getMonth(date));
    return {
      title: t({ message: `Compare ${month}`, comment: 'Button. {month} is like July 2026' }),
      onPress: () => actions.openMonth(getMonth(date)),
    };
  }
  const day = formatter.formatDate(date, 'weekdayDay');
  return {
    title: t({ message: `Open ${day}`, comment: 'Button. {day} is like Tue 5 Jan' }),
    onPress: () => actions.openDay(date),
  };
}
