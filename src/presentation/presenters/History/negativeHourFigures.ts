import { t } from '@lingui/core/macro';
import type { PeriodMean } from '../../../domain/history/periodMean';
import type { PriceMean } from '../../../domain/history/priceMeans';
import type { Formatter } from '../../i18n/Formatter';
import { MISSING } from '../../i18n/numberFormatter';
import { formatHourCount } from '../Common/coveredTime';
import type { DataTable, Figure } from '../Common/Figure';
import { getPriceAreaName, getQuotedAreaName, type PriceContext } from '../Prices/priceFigures';
import { formatCoveredPeriod, listGapQualifiers } from './periodNotes';
import { tabulatePricePeriods } from './pricePeriodTable';

/** At least one of the two is known. */
export type NegativeTimes = Record<'range' | 'year', PeriodMean<PriceMean> | null>;

export function getNegativeHoursTitle(): string {
  return t({ message: 'Hours below zero', comment: 'Hours with a negative electricity price' });
}

/** "12.25", without the unit. */
export function formatNegativeHours(
  period: PeriodMean<PriceMean> | null,
  formatter: Formatter,
): string {
  const minutes = period?.mean.negativeMinutes ?? null;
  return minutes === null ? MISSING : formatHourCount(minutes, formatter);
}

/** "12.25 h". */
export function formatNegativeTime(
  period: PeriodMean<PriceMean> | null,
  formatter: Formatter,
): string {
  const hours = formatNegativeHours(period, formatter);
  return hours === MISSING ? MISSING : t({ message: `${hours} h`, comment: 'A number of hours' });
}

function listKnownPeriods({ year, range }: NegativeTimes): PeriodMean<PriceMean>[] {
  return [year, range].filter((period) => period !== null);
}

function explainNegativeTime(negativeTime: PeriodMean<PriceMean>, formatter: Formatter): string {
  const period = formatCoveredPeriod(negativeTime, formatter);
  const minutes = formatter.formatNumber(negativeTime.mean.negativeMinutes);
  const time = formatNegativeTime(negativeTime, formatter);
  return t`${period}: ${minutes} min ÷ 60 = ${time}`;
}

/** The headline is the year's figure, or the range's where that alone is known. */
export function describeNegativeTimes(times: NegativeTimes, context: PriceContext): Figure {
  const { formatter } = context;
  const periods = listKnownPeriods(times);
  const mainPeriod = periods[0]!;
  const area = getQuotedAreaName(context);
  const time = formatNegativeTime(mainPeriod, formatter);
  const period = formatCoveredPeriod(mainPeriod, formatter);
  return {
    title: getNegativeHoursTitle(),
    priceZones: [context.zone.code],
    areaName: getPriceAreaName(context),
    headline: time,
    period,
    meaning: t`The time in which the day-ahead price was below zero. Every interval of the auction counts with its own length, so a quarter hour adds 0.25. A price of exactly zero does not count. The year so far includes all of today.`,
    arithmetic: periods.map((negativeTime) => explainNegativeTime(negativeTime, formatter)),
    statement: t`${area}: day-ahead electricity was priced below zero for ${time} in the period ${period}`,
    qualifiers: listGapQualifiers(mainPeriod),
  };
}

export function tabulateNegativeTimes(times: NegativeTimes, context: PriceContext): DataTable {
  const periods = listKnownPeriods(times);
  return {
    ...tabulatePricePeriods(periods, context, listGapQualifiers),
    title: t`Hours with a price below zero`,
    period: context.formatter.formatDateRange(periods[0]!.dates),
  };
}
