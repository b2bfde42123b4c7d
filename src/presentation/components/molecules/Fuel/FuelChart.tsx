import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { FUEL_DECIMALS, type FuelReference } from '../../../../domain/fuel/fuel';
import type { FuelTrend } from '../../../../domain/fuel/fuelTrend';
import { EU_AREA } from '../../../../domain/places/areas';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import {
  formatFuelPrice,
  FUEL_UNIT,
  getWeeklyChangeLabel,
} from '../../../presenters/Fuel/fuelLabels';
import { describeFuelTrend } from '../../../presenters/Fuel/fuelTrendFigures';
import { AppText } from '../../atoms/Common/AppText';
import { ScreenOnly } from '../../atoms/Print/ScreenOnly';
import { createDateAxis } from '../Chart/chartAxes';
import { LineChart, type LineSeries } from '../Chart/LineChart';
import { LINE_STYLES } from '../Chart/linePatterns';
import { StatRow, type Stat } from '../Chart/StatRow';

interface Props {
  trend: FuelTrend;
  area: string;
}

export const FuelChart = memo(function FuelChart({ trend, area }: Props): ReactElement {
  const formatter = useFormatter();
  const toReferenceStat = (id: string, label: string, reference: FuelReference | null): Stat => ({
    id,
    label,
    value: formatter.formatSigned(reference?.differenceEurPerL ?? null, FUEL_DECIMALS),
  });
  const { weeks } = trend;
  const startDate = formatter.formatFullDate(weeks[0]!.weekDate);
  const { statement } = describeFuelTrend(trend, area, formatter);
  const isEu = area === EU_AREA;
  const series: LineSeries[] = [
    {
      name: isEu ? t`EU average` : getAreaName(area),
      values: weeks.map((week) => week.eurPerL),
      ...LINE_STYLES[0],
    },
  ];
  const stats = [
    toReferenceStat('week-change', getWeeklyChangeLabel(trend, formatter), trend.previous),
    toReferenceStat(
      'year-change',
      t({ message: `In a year`, comment: 'Above a price change over the past year' }),
      trend.yearAgo,
    ),
  ];
  if (!isEu) {
    series.push({
      name: t`EU average`,
      values: weeks.map((week) => week.euEurPerL),
      ...LINE_STYLES[1],
    });
    stats.push(toReferenceStat('eu-gap', t`Vs EU average`, trend.euAverage));
  }

  return (
    <>
      <ScreenOnly>
        <StatRow stats={stats} hasTwoColumns={isEu} />
      </ScreenOnly>
      <LineChart
        summary={t`Weekly prices since ${startDate}. ${statement}.`}
        unit={FUEL_UNIT}
        axis={createDateAxis(
          weeks.map((week) => week.weekDate),
          formatter,
        )}
        series={series}
        formatValue={(eurPerL) => formatFuelPrice(eurPerL, formatter)}
        height={170}
      />
      {!isEu && <AppText variant="footnote">{t`The EU average is preliminary.`}</AppText>}
    </>
  );
});
