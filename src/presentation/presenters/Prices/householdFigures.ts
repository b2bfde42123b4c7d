import { t } from '@lingui/core/macro';
import type { HouseholdPrice } from '../../../domain/prices/HouseholdPrice';
import { PRICE_DECIMALS } from '../../../domain/prices/priceUnit';
import { shiftDecimal } from '../../../domain/shared/decimal';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit } from '../../i18n/numberFormatter';
import { getAreaName } from '../../i18n/placeNames';
import type { Figure } from '../Common/Figure';

/** Euro cents whatever the user's unit: no bill is in EUR/MWh, and a past half-year has no one rate. */
export const HOUSEHOLD_PRICE_UNIT = 'ct/kWh' as const;

/** "26.08", without its unit. */
export function formatHouseholdPrice({ eurPerKWh }: HouseholdPrice, formatter: Formatter): string {
  return formatter.formatNumber(shiftDecimal(eurPerKWh, 2), PRICE_DECIMALS);
}

export function describeHouseholdPrice(household: HouseholdPrice, formatter: Formatter): Figure {
  const area = getAreaName(household.country);
  const price = appendUnit(formatHouseholdPrice(household, formatter), HOUSEHOLD_PRICE_UNIT);
  const year = household.period.slice(0, 4);
  return {
    title: t`Average household price`,
    areaName: area,
    headline: price,
    period: formatter.formatHalfYear(household.period),
    meaning: t`What households that use 2,500 to 4,999 kWh a year paid on average, with grid fees and all taxes. It is published twice a year.`,
    arithmetic: [`${formatter.formatNumber(household.eurPerKWh, 4)} EUR/kWh = ${price}`],
    statement: household.period.endsWith('1')
      ? t`${area}: households paid on average ${price} for electricity, with taxes, in the first half of ${year}`
      : t`${area}: households paid on average ${price} for electricity, with taxes, in the second half of ${year}`,
    qualifiers: household.estimated ? ['estimate'] : [],
  };
}
