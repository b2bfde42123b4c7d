import type { HouseholdPrice } from './HouseholdPrice';
import type { OverviewRow } from '../ranking/OverviewRow';

export function findHouseholdPrice(
  rows: readonly OverviewRow[],
  country: string,
): HouseholdPrice | null {
  const figure = rows.find((row) => row.country === country)?.householdPrice;
  if (!figure || figure.value === null || figure.period === null) return null;
  return { country, period: figure.period, eurPerKWh: figure.value, estimated: figure.estimate };
}
