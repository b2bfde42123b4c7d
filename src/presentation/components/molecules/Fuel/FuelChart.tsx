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
import type { ExchangeRate } from '../../../../domain/money/ExchangeRate';
import { getPumpPriceChange } from '../../../../domain/money/pumpPrices';
import type { Formatter } from '../../../i18n/Formatter';
import { getPumpUnit } from '../../../presenters/Fuel/pumpPrices';

interface Props {
  trend: FuelTrend;
  area: string;
  /** Gives the weekly change the currency that it has on the Dashboard. The rest is in euros. */
  pumpFormatter: Formatter;
  rates: readonly ExchangeRate[];
}

export const FuelChart = memo(function FuelChart({
  trend,
  area,
  pumpFormatter,
  rates,
}: Props): ReactElement {
  const formatter = useFormatter();
  const pumpUnit = getPumpUnit(pumpFormatter);
  const isConverted = pumpUnit.label !== FUEL_UNIT;
  const toReferenceStat = (id: string, label: string, reference: FuelReference | null): Stat => ({
    id,
    label,
    value: formatter.formatSigned(reference?.differenceEurPerL ?? null, FUEL_DECIMALS),
    detail: isConverted ? FUEL_UNIT : undefined,
  });
  const { fuel, newest, previous, weeks } = trend;
  const weeklyChange = getPumpPriceChange(
    { fuel, eurPerL: newest.eurPerL, previous },
    pumpFormatter.conversion,
    rates,
  );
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
  const stats: Stat[] = [
    {
      id: 'week-change',
      label: getWeeklyChangeLabel(trend, formatter),
      value: formatter.formatSigned(weeklyChange, pumpUnit.decimals),
      detail: isConverted ? pumpUnit.label : undefined,
    },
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
