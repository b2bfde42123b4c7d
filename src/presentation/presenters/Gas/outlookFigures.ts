import { plural, t } from '@lingui/core/macro';
import type { GasOutlook } from '../../../domain/gas/gasOutlook';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import type { Figure } from '../Common/Figure';
import { describeGasFill, REPORTED_FILL_DECIMALS } from './gasFigures';
import { formatFill, formatFillRange } from './gasLabels';

function listOutlookSteps({ fill, years }: GasOutlook, formatter: Formatter): string[] {
  const start = formatter.formatNumber(fill.fullPct, REPORTED_FILL_DECIMALS);
  return years.map(({ end, changePoints, resultPct, isClamped }) => {
    const year = formatter.formatDate(end.gasDay, 'year');
    const change = formatter.formatNumber(Math.abs(changePoints), REPORTED_FILL_DECIMALS);
    const sum = `${start} ${changePoints < 0 ? '−' : '+'} ${change}`;
    const result = formatFill(resultPct, formatter);
    return isClamped
      ? t({
          message: `As in ${year}: ${sum} stops at ${result}`,
          comment: 'Storage cannot be less than empty or more than full',
        })
      : t`As in ${year}: ${sum} = ${result}`;
  });
}

function formatOutlookStatement(outlook: GasOutlook, formatter: Formatter): string {
  const { yearCount } = outlook;
  const area = getAreaName(outlook.fill.area);
  const fill = formatFill(outlook.fill.fullPct, formatter);
  const date = formatter.formatFullDate(outlook.fill.gasDay);
  const fillRange = formatFillRange(outlook, formatter);
  const endDate = formatter.formatFullDate(outlook.endDate);
  return t`${area}: if gas storage, ${fill} full on gas day ${date}, changes as in ${plural(yearCount, { 3: 'one of three recent years', 4: 'one of four recent years', 5: 'one of the last five years', other: 'one of # recent years' })}, it will be ${fillRange} full on ${endDate}; this replays history and is not a forecast`;
}

export function describeGasOutlook(outlook: GasOutlook, formatter: Formatter): Figure {
  const { fill, endDate } = outlook;
  const startDay = formatter.formatDate(fill.gasDay, 'longDay');
  const endDay = formatter.formatDate(endDate, 'longDay');
  return {
    ...describeGasFill(fill, formatter),
    title: t`Gas storage outlook`,
    headline: formatFillRange(outlook, formatter),
    period: formatter.formatDateRange({ from: fill.gasDay, to: endDate }),
    meaning: t`History replayed, not a forecast. It adds to the newest level the change that each past year saw from ${startDay} to ${endDay}. It stays between 0% and the highest of 100%, the newest level and those years' final levels. Weather, prices and supply can take storage outside this range.`,
    arithmetic: listOutlookSteps(outlook, formatter),
    statement: formatOutlookStatement(outlook, formatter),
  };
}
