import { formatNumber, formatSigned, formatTWh } from '../../../domain/format/numbers';
import { formatFullDate } from '../../../domain/format/times';
import { getAreaName, getAreaPhrase } from '../../../domain/places/areas';
import {
  formatDaysOfSupply,
  SUPPLY_WINDOW_DAYS,
  type DaysOfSupply,
} from '../../../domain/gas/daysOfSupply';
import { describeFillGap, formatFill, type GasFill } from '../../../domain/gas/gasFill';
import { computePercent, explainCalculation } from '../Common/calculation';
import type { Figure } from '../Common/Figure';

export function explainFill(
  level: number | null,
  capacity: number | null,
  fullPct: number,
  unit = 'TWh',
): string {
  if (level === null || !capacity) return `${formatFill(fullPct)} full, as reported`;
  return explainCalculation({
    operands: [level, capacity],
    formatOperand: formatTWh,
    formatExpression: (stored, total) => `${stored} ${unit} stored ÷ ${total} ${unit} of capacity`,
    compute: computePercent,
    result: fullPct,
    formatResult: formatFill,
  });
}

export function explainFillGap(fullPct: number, referencePct: number, points: number): string {
  return explainCalculation({
    operands: [fullPct, referencePct],
    formatOperand: formatReportedFill,
    formatExpression: (fill, reference) => `${fill} − ${reference}`,
    compute: (fill, reference) => fill - reference,
    result: points,
    formatResult: (gap) => `${formatSigned(gap, 1)} points`,
  });
}

/** With the source's two decimals. */
export function formatReportedFill(fullPct: number | null): string {
  return formatNumber(fullPct, 2);
}

/** `period` is such as "gas day 5 January 2027". */
export function formatFillStatement(area: string, amount: string, period: string): string {
  return `Gas storage in ${getAreaPhrase(area)} was ${amount} full on ${period}`;
}

export function describeGasFill(fill: GasFill): Figure {
  const { fullPct, pointsVsYearAgo } = fill;
  const headline = formatFill(fullPct);
  const date = formatFullDate(fill.gasDay);
  const clauses = [formatFillStatement(fill.area, headline, `gas day ${date}`)];
  const arithmetic = [explainFill(fill.gasInStorageTWh, fill.workingGasVolumeTWh, fullPct)];
  if (pointsVsYearAgo !== null) {
    clauses.push(describeFillGap(pointsVsYearAgo, 'a year earlier'));
    arithmetic.push(
      `Against last year: ${explainFillGap(fullPct, fill.fullPctYearAgo!, pointsVsYearAgo)}`,
    );
  }
  return {
    title: 'Gas storage',
    areaName: getAreaName(fill.area),
    headline,
    period: `Gas day ${date}`,
    meaning:
      'How full underground gas storage was at the end of the gas day, which runs from 06:00 to 06:00 Central European time. The EU target is 90% at some time between 1 October and 1 December.',
    arithmetic,
    statement: clauses.join(', '),
    qualifiers: fill.estimated ? ['estimate'] : [],
  };
}

function explainDivisor({ divisorKind, consumptionBases }: DaysOfSupply): string {
  if (divisorKind === 'withdrawal') {
    return 'Consumption is unknown, so this estimate uses what was withdrawn from storage.';
  }
  if (consumptionBases.includes('annual')) {
    return 'Where monthly consumption is unknown, this estimate uses the yearly average. That gives too many days in winter and too few in summer.';
  }
  return consumptionBases.includes('last-year')
    ? 'Consumption is published months later. Until then, this estimate uses the same month a year earlier.'
    : 'Consumption is as measured.';
}

export function explainDaysOfSupply(storedTWh: number, dailyTWh: number, days: number): string {
  return explainCalculation({
    operands: [storedTWh, dailyTWh],
    formatOperand: formatTWh,
    formatExpression: (stored, daily) => `${stored} TWh ÷ ${daily} TWh a day`,
    compute: (stored, daily) => stored / daily,
    result: days,
    formatResult: formatDaysOfSupply,
  });
}

export function describeDaysOfSupply(supply: DaysOfSupply, area: string): Figure {
  const headline = formatDaysOfSupply(supply.days);
  const date = formatFullDate(supply.gasDay);
  const meanName =
    supply.isEstimate && supply.divisorKind === 'consumption' ? 'Estimated mean' : 'Mean';
  const arithmetic = [
    `${meanName} ${supply.divisorKind} on ${supply.averagedDayCount} of the last ${SUPPLY_WINDOW_DAYS} days: ${formatTWh(supply.divisorTWhPerDay)} TWh a day`,
  ];
  if (supply.days !== null) {
    arithmetic.push(
      explainDaysOfSupply(supply.gasInStorageTWh, supply.divisorTWhPerDay, supply.days),
    );
  }
  return {
    title: 'Gas supply',
    areaName: getAreaName(area),
    headline,
    period: `Gas day ${date}`,
    meaning: `How long the gas in underground storage would last on its own, with no imports, production or LNG tanks. ${explainDivisor(supply)}`,
    arithmetic,
    statement: `On gas day ${date}, stored gas alone in ${getAreaPhrase(area)} equalled ${headline} of ${supply.divisorKind}`,
    qualifiers: supply.isEstimate ? ['estimate'] : [],
  };
}
