import type { ConsumptionBasis } from './GasStorageDay';
import { YEAR_DAYS } from './daysOfSupply';
import { groupBy } from '../shared/groupBy';
import { addMonths, countDaysInMonth, getMonth } from '../time/calendar';

const SIGNIFICANT_DIGITS = 7;

export interface DailyConsumption {
  consumptionTWhPerDay: number | null;
  consumptionBasis: ConsumptionBasis | null;
}

const UNKNOWN_CONSUMPTION: DailyConsumption = {
  consumptionTWhPerDay: null,
  consumptionBasis: null,
};

/** A total of 0 counts as not reported, since every area with storage uses gas. */
function getDailyMean(
  totalTWh: number | null | undefined,
  dayCount: number,
  consumptionBasis: ConsumptionBasis,
): DailyConsumption | null {
  if (!totalTWh) return null;
  const consumptionTWhPerDay = Number((totalTWh / dayCount).toPrecision(SIGNIFICANT_DIGITS));
  return { consumptionTWhPerDay, consumptionBasis };
}

/**
 * Gives each gas day of one area its consumption: its month's over that month's days, else the
 * same month's a year before, else the yearly figure over 365. `monthlyTWh` is keyed by `YYYY-MM`,
 * and `days` run oldest first.
 */
export function addDailyConsumption<Day extends { gasDay: string; yearlyUseTWh: number | null }>(
  days: readonly Day[],
  monthlyTWh: ReadonlyMap<string, number>,
): (Day & DailyConsumption)[] {
  const getMonthMean = (month: string, basis: ConsumptionBasis): DailyConsumption | null =>
    getDailyMean(monthlyTWh.get(month), countDaysInMonth(month), basis);

  return [...groupBy(days, (day) => getMonth(day.gasDay))].flatMap(([month, monthDays]) => {
    const monthMean =
      getMonthMean(month, 'measured') ?? getMonthMean(addMonths(month, -12), 'last-year');
    return monthDays.map((day) => {
      const consumption =
        monthMean ?? getDailyMean(day.yearlyUseTWh, YEAR_DAYS, 'annual') ?? UNKNOWN_CONSUMPTION;
      // In Node 20, a spread that adds fields takes eight times as long.
      return Object.assign({}, day, consumption);
    });
  });
}
