import { memo, type ReactElement } from 'react';
import { formatRenewableShare } from '../../../presenters/Generation/mixFigures';
import { formatDate, formatFullDate } from '../../../../domain/format/times';
import { getDayUnit, YEAR_DAYS } from '../../../../domain/gas/daysOfSupply';
import { RENEWABLE_THRESHOLDS } from '../../../../domain/generation/generation';
import type { DailyShare, RenewableTrend } from '../../../../domain/generation/renewableTrend';
import { palette } from '../../theme/palette';
import { annotateAxis, createDateAxis } from '../Chart/chartAxes';
import { LineChart } from '../Chart/LineChart';
import { StatRow, type Stat } from '../Chart/StatRow';

interface Props {
  trend: RenewableTrend;
}

const Y_TICKS = [0, ...RENEWABLE_THRESHOLDS, 100];

function toDayStat(label: string, day: DailyShare | undefined, datePattern: string): Stat {
  return {
    label,
    value: formatRenewableShare(day?.sharePct ?? null),
    detail: day && formatDate(day.date, datePattern),
  };
}

export const RenewableTrendChart = memo(function RenewableTrendChart({
  trend,
}: Props): ReactElement {
  const { days, reportedDayCount } = trend;
  const datePattern = days.length < YEAR_DAYS ? 'D MMM' : 'D MMM YYYY';
  const average = formatRenewableShare(trend.periodSharePct);
  const dayCount = `${reportedDayCount} ${getDayUnit(reportedDayCount)}`;

  return (
    <>
      <LineChart
        summary={`The daily renewable share averaged ${average} over ${dayCount} to ${formatFullDate(days.at(-1)!.date)}.`}
        unit="% of generation"
        yTicks={Y_TICKS}
        axis={annotateAxis(
          createDateAxis(days.map((day) => day.date)),
          (index) => days[index]?.qualifier,
        )}
        series={[
          {
            name: 'Renewable share',
            color: palette.green,
            pattern: 'solid',
            values: days.map((day) => day.sharePct),
          },
        ]}
        formatValue={formatRenewableShare}
        height={170}
      />
      <StatRow
        stats={[
          toDayStat('Lowest', trend.lowestDay, datePattern),
          { label: 'Average', value: average, detail: dayCount },
          toDayStat('Highest', trend.highestDay, datePattern),
        ]}
      />
    </>
  );
});
