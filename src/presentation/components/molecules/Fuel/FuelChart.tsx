import { memo, type ReactElement } from 'react';
import { describeFuelTrend, getTrendChangePeriod } from '../../../presenters/Fuel/fuelTrendFigures';
import { formatQuantity, formatSigned } from '../../../../domain/format/numbers';
import { capitalize } from '../../../../domain/format/text';
import { formatFullDate } from '../../../../domain/format/times';
import { EU_AREA, getAreaName } from '../../../../domain/places/areas';
import { FUEL_DECIMALS } from '../../../../domain/fuel/fuel';
import type { FuelReference, FuelTrend } from '../../../../domain/fuel/fuelTrend';
import { createDateAxis } from '../Chart/chartAxes';
import { LineChart, type LineSeries } from '../Chart/LineChart';
import { LINE_STYLES } from '../Chart/linePatterns';
import { StatRow, type Stat } from '../Chart/StatRow';

interface Props {
  trend: FuelTrend;
  area: string;
}

function toReferenceStat(label: string, reference: FuelReference | null): Stat {
  return { label, value: formatSigned(reference?.differenceEurPerL ?? null, FUEL_DECIMALS) };
}

export const FuelChart = memo(function FuelChart({ trend, area }: Props): ReactElement {
  const { weeks } = trend;
  const isEu = area === EU_AREA;
  const series: LineSeries[] = [
    {
      name: isEu ? 'EU average' : getAreaName(area),
      values: weeks.map((week) => week.eurPerL),
      ...LINE_STYLES[0],
    },
  ];
  const stats = [
    toReferenceStat(capitalize(getTrendChangePeriod(trend)), trend.previous),
    toReferenceStat('In a year', trend.yearAgo),
  ];
  if (!isEu) {
    series.push({
      name: 'EU average',
      values: weeks.map((week) => week.euEurPerL),
      ...LINE_STYLES[1],
    });
    stats.push(toReferenceStat('Vs EU average', trend.euAverage));
  }

  return (
    <>
      <StatRow stats={stats} hasTwoColumns={isEu} />
      <LineChart
        summary={`Weekly prices since ${formatFullDate(weeks[0]!.weekDate)}. ${describeFuelTrend(trend, area).statement}.`}
        unit="EUR/L"
        axis={createDateAxis(weeks.map((week) => week.weekDate))}
        series={series}
        formatValue={(eurPerL) => formatQuantity(eurPerL, 'EUR/L', FUEL_DECIMALS)}
        height={170}
      />
    </>
  );
});
