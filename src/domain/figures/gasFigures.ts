import { formatTWh } from '../format/numbers';
import { formatFullDate } from '../format/times';
import { getAreaName, getAreaPhrase } from '../places/areas';
import { formatDaysOfSupply, SUPPLY_WINDOW_DAYS, type DaysOfSupply } from '../rules/daysOfSupply';
import { describeFillGap, formatFill, type GasFill } from '../rules/gasFill';
import type { Figure } from './Figure';

export function describeGasFill(fill: GasFill): Figure {
  const headline = formatFill(fill.fullPct);
  const date = formatFullDate(fill.gasDay);
  const gap =
    fill.pointsVsYearAgo === null ? null : describeFillGap(fill.pointsVsYearAgo, 'a year earlier');
  const arithmetic = [
    `${formatTWh(fill.gasInStorageTWh)} TWh stored ÷ ${formatTWh(fill.workingGasVolumeTWh)} TWh of capacity = ${headline}`,
  ];
  if (gap) arithmetic.push(`Against ${formatFill(fill.fullPctYearAgo ?? null)}: ${gap}`);
  return {
    title: 'Gas storage',
    areaName: getAreaName(fill.area),
    headline,
    period: `Gas day ${date}`,
    meaning:
      'How full underground gas storage was at the end of the gas day, which runs from 06:00 to 06:00 Central European time. The EU target is 90% at some time between 1 October and 1 December.',
    arithmetic,
    statement: `Gas storage in ${getAreaPhrase(fill.area)} was ${headline} full on gas day ${date}${gap ? `, ${gap}` : ''}`,
    qualifiers: fill.estimated ? ['estimate'] : [],
  };
}

function explainDivisor({ divisorKind, isEstimate }: DaysOfSupply): string {
  if (divisorKind === 'withdrawal') {
    return 'Consumption is unknown, so this estimate uses what was withdrawn from storage.';
  }
  return isEstimate
    ? 'Consumption is published months later, so this estimate uses the same months of last year, or else the yearly average.'
    : 'Consumption is as measured.';
}

export function describeDaysOfSupply(supply: DaysOfSupply, area: string): Figure {
  const headline = formatDaysOfSupply(supply.days);
  const date = formatFullDate(supply.gasDay);
  const dailyUse = `${formatTWh(supply.divisorTWhPerDay)} TWh a day`;
  return {
    title: 'Gas supply',
    areaName: getAreaName(area),
    headline,
    period: `Gas day ${date}`,
    meaning: `How long the gas in underground storage would last on its own, with no imports, production or LNG tanks. ${explainDivisor(supply)}`,
    arithmetic: [
      `Mean ${supply.divisorKind} on ${supply.averagedDayCount} of the last ${SUPPLY_WINDOW_DAYS} days: ${dailyUse}`,
      `${formatTWh(supply.gasInStorageTWh)} TWh ÷ ${dailyUse} = ${headline}`,
    ],
    statement: `On gas day ${date}, stored gas alone in ${getAreaPhrase(area)} equalled ${headline} of ${supply.divisorKind}`,
    qualifiers: supply.isEstimate ? ['estimate'] : [],
  };
}
