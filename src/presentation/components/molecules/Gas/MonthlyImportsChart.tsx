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
import { joinParts } from '../../../i18n/joinParts';
import { formatImportCoverage, getOriginName } from '../../../presenters/Gas/importLabels';
import { AppText } from '../../atoms/Common/AppText';
import { importColors } from '../../theme/importColors';
import { spacing } from '../../theme/metrics';
import type { ChartAxis } from '../Chart/chartTypes';
import { StackedAreaChart } from '../Chart/StackedAreaChart';

interface Props {
  months: readonly ImportPeriod[];
}

const MONTHS_PER_YEAR = 12;
const MAX_TICK_COUNT = 3;

function createMonthAxis(months: readonly ImportPeriod[], { formatDate }: Formatter): ChartAxis {
  const minStride = Math.ceil(months.length / MAX_TICK_COUNT);
  const stride =
    months.length > MONTHS_PER_YEAR
      ? Math.ceil(minStride / MONTHS_PER_YEAR) * MONTHS_PER_YEAR
      : minStride;
  return {
    pointCount: months.length,
    ticks: months.flatMap(({ from }, index) =>
      index % stride === 0 ? { index, label: formatDate(from, 'shortMonthYear') } : [],
    ),
    getPointLabel(index): string {
      const month = months[index]!;
      return joinParts(
        formatDate(month.from, 'longMonthYear'),
        isPartialImportPeriod(month) && formatImportCoverage(month),
      );
    },
  };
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
        axis={createMonthAxis(months, formatter)}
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
