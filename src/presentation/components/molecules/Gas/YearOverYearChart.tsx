import { memo, type ReactElement } from 'react';
import { describeGasFill } from '../../../presenters/Gas/gasFigures';
import { getPastRangeName } from '../../../presenters/Gas/gasHistoryFigures';
import { joinParts } from '../../../i18n/joinParts';
import { formatDate } from '../../../../domain/format/times';
import { formatFill, STORAGE_TARGETS } from '../../../../domain/gas/gasFill';
import type { FillRange } from '../../../../domain/gas/gasHistory';
import type { YearOverYear } from '../../../../domain/gas/gasYears';
import { chartColors } from '../../theme/palette';
import type { ChartAxis } from '../Chart/chartTypes';
import { LineChart, type ChartBand } from '../Chart/LineChart';
import { LINE_STYLES } from '../Chart/linePatterns';

interface Props {
  comparison: YearOverYear;
}

const Y_TICKS = [0, 25, 50, ...STORAGE_TARGETS, 100];

/** No band where no day has a range. */
function toBands(name: string, color: string, ranges: readonly (FillRange | null)[]): ChartBand[] {
  if (ranges.every((range) => range === null)) return [];
  const lowValues = ranges.map((range) => range && range.lowPct);
  const highValues = ranges.map((range) => range && range.highPct);
  return [{ name, color, lowValues, highValues }];
}

export const YearOverYearChart = memo(function YearOverYearChart({
  comparison,
}: Props): ReactElement {
  const { history, dates, years, pastRanges, outlookRanges } = comparison;
  const axis: ChartAxis = {
    pointCount: dates.length,
    ticks: dates.flatMap((date, index) =>
      /-(01|04|07|10)-01$/.test(date) ? { index, label: formatDate(date, 'MMM') } : [],
    ),
    getPointLabel: (index) =>
      joinParts(
        formatDate(dates[index]!, 'D MMMM'),
        history.daysByDate.get(dates[index]!)?.estimated && 'estimate',
      ),
  };

  return (
    <LineChart
      summary={`Storage level in ${years.map((year) => year.name).join(', ')}. ${describeGasFill(history.newest).statement}.`}
      unit="% full"
      yTicks={Y_TICKS}
      axis={axis}
      series={years.map(({ name, fillsPct }, index) => ({
        name,
        values: fillsPct,
        ...LINE_STYLES[index]!,
      }))}
      bands={[
        ...toBands(getPastRangeName(comparison), chartColors.pastRange, pastRanges),
        ...toBands('Past years replayed', chartColors.outlook, outlookRanges),
      ]}
      formatValue={formatFill}
      height={216}
    />
  );
});
