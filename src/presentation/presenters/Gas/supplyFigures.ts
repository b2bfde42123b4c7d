import { t } from '@lingui/core/macro';
import type { DaysOfSupply } from '../../../domain/gas/daysOfSupply';
import type { Formatter } from '../../i18n/Formatter';
import { countTWhDecimals } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import { explainCalculation } from '../Common/calculation';
import type { Figure } from '../Common/Figure';
import { formatDaysOfSupply, formatGasDay } from './gasLabels';

export function getImportsContinueNote(): string {
  return t({
    message: 'Imports continue',
    comment: 'Reassures under "2 days": gas keeps arriving',
  });
}

function explainDivisor({ divisorKind, consumptionBases }: DaysOfSupply): string {
  if (divisorKind === 'withdrawal') {
    return t`Consumption is unknown, so this estimate uses what was withdrawn from storage.`;
  }
  if (consumptionBases.includes('annual')) {
    return t`Where monthly consumption is unknown, this estimate uses the yearly average. That gives too many days in winter and too few in summer.`;
  }
  return consumptionBases.includes('last-year')
    ? t`Consumption is published months later. Until then, this estimate uses the same month a year earlier.`
    : t`Consumption is as measured.`;
}

function formatDivisorStep(supply: DaysOfSupply, formatter: Formatter): string {
  const { averagedDayCount } = supply;
  const volume = formatter.formatTWh(supply.divisorTWhPerDay);
  if (supply.divisorKind === 'withdrawal')
    return t`Mean withdrawal on ${averagedDayCount} of the last 30 days: ${volume} TWh a day`;
  return supply.isEstimate
    ? t`Estimated mean consumption on ${averagedDayCount} of the last 30 days: ${volume} TWh a day`
    : t`Mean consumption on ${averagedDayCount} of the last 30 days: ${volume} TWh a day`;
}

export function explainDaysOfSupply(
  storedTWh: number,
  dailyTWh: number,
  days: number,
  formatter: Formatter,
): string {
  return explainCalculation(
    {
      operands: [storedTWh, dailyTWh],
      countDecimals: countTWhDecimals,
      formatExpression: (stored, daily) => t`${stored} TWh ÷ ${daily} TWh a day`,
      compute: (stored, daily) => stored / daily,
      result: days,
      formatResult: formatDaysOfSupply,
    },
    formatter,
  );
}

/** An overview figure does not say what its divisor is the mean of, so it has no `divisorKind`. */
export function formatSupplyStatement(
  { gasDay, days, divisorKind }: Pick<DaysOfSupply, 'gasDay' | 'days'> & Partial<DaysOfSupply>,
  areaCode: string,
  formatter: Formatter,
): string {
  const area = getAreaName(areaCode);
  const date = formatter.formatFullDate(gasDay);
  const duration = formatDaysOfSupply(days);
  switch (divisorKind) {
    case 'consumption':
      return t`${area}: on gas day ${date}, stored gas alone equalled ${duration} of consumption`;
    case 'withdrawal':
      return t`${area}: on gas day ${date}, stored gas alone equalled ${duration} of withdrawal`;
    default:
      return t`${area}: on gas day ${date}, stored gas alone equalled ${duration} of supply`;
  }
}

export function describeDaysOfSupply(
  supply: DaysOfSupply,
  area: string,
  formatter: Formatter,
): Figure {
  const { gasInStorageTWh, divisorTWhPerDay, days } = supply;
  const arithmetic = [formatDivisorStep(supply, formatter)];
  if (days !== null) {
    arithmetic.push(explainDaysOfSupply(gasInStorageTWh, divisorTWhPerDay, days, formatter));
  }
  return {
    title: t`Gas supply`,
    areaName: getAreaName(area),
    headline: formatDaysOfSupply(days),
    period: formatGasDay(formatter.formatFullDate(supply.gasDay)),
    meaning: [
      t`How long the gas in underground storage would last on its own, with no imports, production or LNG tanks.`,
      t`Imports continue, so this is not the time until gas runs out.`,
      explainDivisor(supply),
    ].join(' '),
    arithmetic,
    statement: formatSupplyStatement(supply, area, formatter),
    qualifiers: supply.isEstimate ? ['estimate'] : [],
  };
}
