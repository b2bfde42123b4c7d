import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { STORAGE_TARGETS } from '../../../../domain/gas/gasFill';
import type { FillRange } from '../../../../domain/gas/gasHistory';
import type { YearOverYear } from '../../../../domain/gas/gasYears';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { formatFillStatement } from '../../../presenters/Gas/gasFigures';
import { formatFill } from '../../../presenters/Gas/gasLabels';
import { getPastRangeName } from '../../../presenters/Gas/yearOverYearFigures';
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
  const formatter = useFormatter();
  const { history, dates, years, pastRanges, outlookRanges } = comparison;
  const axis: ChartAxis = {
    pointCount: dates.length,
    ticks: dates.flatMap((date, index) =>
      /-(01|04|07|10)-01$/.test(date)
        ? { index, label: formatter.formatDate(date, 'shortMonth') }
        : [],
    ),
    getPointLabel: (index) =>
      joinParts(
        formatter.formatDate(dates[index]!, 'longDay'),
        history.daysByDate.get(dates[index]!)?.estimated && getQualifierLabel('estimate'),
      ),
  };
  const yearNames = years.map((year) => year.name).join(', ');
  const statement = formatFillStatement(history.newest, formatter);

  return (
    <LineChart
      summary={t`Storage level in ${yearNames}. ${statement}.`}
      unit={t({ message: `% full`, comment: "The unit of a chart's axis" })}
      yTicks={Y_TICKS}
      axis={axis}
      series={years.map(({ name, fillsPct }, index) => ({
        name,
        values: fillsPct,
        ...LINE_STYLES[index]!,
      }))}
      bands={[
        ...toBands(getPastRangeName(comparison), chartColors.pastRange, pastRanges),
        ...toBands(
          t({
            message: 'Past years replayed',
            comment: "Legend: past years' changes applied to today's level",
          }),
          chartColors.outlook,
          outlookRanges,
        ),
      ]}
      formatValue={(fullPct) => formatFill(fullPct, formatter)}
      height={216}
    />
  );
});
