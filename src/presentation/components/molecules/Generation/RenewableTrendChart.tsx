import { plural, t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { YEAR_DAYS } from '../../../../domain/gas/daysOfSupply';
import { isIncomplete, RENEWABLE_THRESHOLDS } from '../../../../domain/generation/generation';
import { isSlotIncomplete } from '../../../../domain/generation/generationHistory';
import type { DailyShare, RenewableTrend } from '../../../../domain/generation/renewableTrend';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { PeriodActions } from '../../../hooks/History/useChartPeriod';
import { formatSlotCoverage } from '../../../presenters/Generation/coverage';
import { formatRenewableShare } from '../../../presenters/Generation/mixFigures';
import { palette } from '../../theme/palette';
import { annotateAxis, createDateAxis } from '../Chart/chartAxes';
import type { PinAction } from '../Chart/chartTypes';
import { LineChart } from '../Chart/LineChart';
import { RangeStats, type StatValue } from '../Chart/RangeStats';
import { createPeriodPinAction } from '../History/periodPinAction';

interface Props {
  trend: RenewableTrend;
  /** Lets a pinned day be opened. */
  actions?: PeriodActions;
}

const Y_TICKS = [0, ...RENEWABLE_THRESHOLDS, 100];

export const RenewableTrendChart = memo(function RenewableTrendChart({
  trend,
  actions,
}: Props): ReactElement {
  const formatter = useFormatter();
  const { days, cutOffMs, reportedDayCount: dayCount } = trend;
  const average = formatRenewableShare(trend.periodSharePct, formatter);
  const lastDate = formatter.formatFullDate(days.at(-1)!.date);

  function toDayStat(day: DailyShare | undefined): StatValue {
    return {
      value: formatRenewableShare(day?.sharePct ?? null, formatter),
      detail:
        day && formatter.formatDate(day.date, days.length < YEAR_DAYS ? 'shortDay' : 'shortDate'),
    };
  }

  return (
    <>
      <LineChart
        summary={t`The daily renewable share averaged ${average} over ${plural(dayCount, { one: '# day', other: '# days' })} to ${lastDate}.`}
        unit={isIncomplete(trend.mean) ? t`% of reported generation` : t`% of generation`}
        yTicks={Y_TICKS}
        axis={annotateAxis(
          createDateAxis(
            days.map((day) => day.date),
            formatter,
          ),
          (index) => formatSlotCoverage(days[index]!, cutOffMs, formatter),
        )}
        series={[
          {
            name: t`Renewable share`,
            color: palette.green,
            pattern: 'solid',
            values: days.map((day) => day.sharePct),
          },
        ]}
        incompleteFlags={days.map(isSlotIncomplete)}
        formatValue={(sharePct) => formatRenewableShare(sharePct, formatter)}
        getPinAction={
          actions &&
          ((index): PinAction => createPeriodPinAction(days[index]!, false, actions, formatter))
        }
        height={170}
      />
      <RangeStats
        lowest={toDayStat(trend.lowestDay)}
        average={{ value: average, detail: plural(dayCount, { one: '# day', other: '# days' }) }}
        highest={toDayStat(trend.highestDay)}
      />
    </>
  );
});
