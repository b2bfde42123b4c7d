import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getOriginImports,
  IMPORT_ORIGINS,
  isIncompleteImportPeriod,
  isPartialImportPeriod,
  type ImportPeriod,
} from '../../../../domain/gas/importShares';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { formatRange } from '../../../i18n/dateFormatter';
import type { Formatter } from '../../../i18n/Formatter';
import { formatImportCoverage, getOriginName } from '../../../presenters/Gas/importLabels';
import { AppText } from '../../atoms/Common/AppText';
import { importColors } from '../../theme/importColors';
import { spacing } from '../../theme/metrics';
import { annotateAxis, createMonthAxis } from '../Chart/chartAxes';
import type { ChartAxis } from '../Chart/chartTypes';
import { StackedAreaChart } from '../Chart/StackedAreaChart';

interface Props {
  months: readonly ImportPeriod[];
}

/** Ticks name the years, since month names alone would repeat. */
function createImportAxis(months: readonly ImportPeriod[], formatter: Formatter): ChartAxis {
  const firstDates = months.map(({ from }) => from);
  const ticks = firstDates.flatMap((date, index) =>
    date.endsWith('-01-01') ? { index, label: formatter.formatDate(date, 'year') } : [],
  );
  return annotateAxis(
    { ...createMonthAxis(firstDates, formatter), ticks },
    (index) => isPartialImportPeriod(months[index]!) && formatImportCoverage(months[index]!),
  );
}

export const MonthlyImportsChart = memo(function MonthlyImportsChart({
  months,
}: Props): ReactElement {
  const formatter = useFormatter();
  const period = formatRange(
    formatter.formatDate(months[0]!.from, 'longMonthYear'),
    formatter.formatDate(months.at(-1)!.from, 'longMonthYear'),
  );
  const series = IMPORT_ORIGINS.map((origin) => ({
    name: getOriginName(origin),
    color: importColors[origin],
    values: months.map((month) => getOriginImports(month, origin).gwhPerDay),
  }));

  return (
    <View style={styles.chart}>
      <AppText role="heading" variant="labelStrong">
        {t({ message: 'Monthly means', comment: 'Above a chart of gas imports' })}
      </AppText>
      <StackedAreaChart
        summary={t`Mean daily gas imports by route in each month, ${period}.`}
        unit="GWh/d"
        axis={createImportAxis(months, formatter)}
        series={series.reverse()}
        totals={months.map((month) => month.totalGwhPerDay)}
        incompleteFlags={months.map(isIncompleteImportPeriod)}
        formatValue={formatter.formatAmount}
        valueUnit="GWh/d"
        height={180}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { marginTop: spacing.sm },
});
