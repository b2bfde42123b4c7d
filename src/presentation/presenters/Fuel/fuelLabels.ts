import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { FUEL_DECIMALS, type FuelId, type WeeklyPrice } from '../../../domain/fuel/fuel';
import type { FuelTrend } from '../../../domain/fuel/fuelTrend';
import { EU_AREA } from '../../../domain/places/areas';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { countDaysBetween } from '../../../domain/time/calendar';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { translate } from '../../i18n/translate';
import { getQualifierLabel } from '../Common/qualifiers';

export const FUEL_UNIT = 'EUR/L';

export const FUEL_MESSAGES = {
  petrol: {
    label: msg`Petrol`,
    title: msg`Petrol price`,
    tableTitle: msg`Petrol price with taxes`,
    empty: msg`No petrol price has been reported.`,
  },
  diesel: {
    label: msg`Diesel`,
    title: msg`Diesel price`,
    tableTitle: msg`Diesel price with taxes`,
    empty: msg`No diesel price has been reported.`,
  },
} satisfies Record<FuelId, Record<string, MessageDescriptor>>;

export function getFuelName(fuelId: FuelId): string {
  return translate(FUEL_MESSAGES[fuelId].label);
}

/** "1.742 EUR/L". */
export function formatFuelPrice(eurPerL: number | null, formatter: Formatter): string {
  return formatter.formatQuantity(eurPerL, FUEL_UNIT, FUEL_DECIMALS);
}

/** The Oil Bulletin publishes its EU average as preliminary. */
export function listFuelQualifiers(area: string): Qualifier[] {
  return area === EU_AREA ? ['preliminary'] : [];
}

/** "Week of 4 Jan", for a formatted `date`. */
export function formatWeek(date: string): string {
  return t({ message: `Week of ${date}`, comment: 'The week that starts on this date' });
}

export function formatFuelFooter(
  area: string,
  weekDate: string,
  nowMs: number,
  formatter: Formatter,
): string {
  return joinParts(
    formatWeek(formatter.formatRecentDate(weekDate, nowMs)),
    t`with taxes`,
    ...listFuelQualifiers(area).map(getQualifierLabel),
  );
}

function isWeekBefore({ weekDate }: WeeklyPrice, newestWeekDate: string): boolean {
  return countDaysBetween(weekDate, newestWeekDate) === 7;
}

/** "+0.012 in a week", or "+0.012 since 21 Dec" where a week has no price. */
export function formatWeeklyChange(
  change: string,
  previous: WeeklyPrice,
  weekDate: string,
  formatter: Formatter,
): string {
  const date = formatter.formatDate(previous.weekDate);
  return isWeekBefore(previous, weekDate)
    ? t({ message: `${change} in a week`, comment: 'A price change over the past week' })
    : t({ message: `${change} since ${date}`, comment: 'A price change' });
}

/** "In a week", or "Since 21 Dec" where a week has no price. */
export function getWeeklyChangeLabel(
  { newest, previous }: FuelTrend,
  formatter: Formatter,
): string {
  if (!previous || isWeekBefore(previous, newest.weekDate)) {
    return t({ message: 'In a week', comment: 'Above a price change over the past week' });
  }
  const date = formatter.formatDate(previous.weekDate);
  return t({ message: `Since ${date}`, comment: 'Above a price change' });
}
