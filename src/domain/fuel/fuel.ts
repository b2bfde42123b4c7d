import type { FuelPrice } from './FuelPrice';
import { subtractDecimal } from '../shared/decimal';

export const FUEL_DECIMALS = 3;

export const FUELS = [
  { id: 'petrol', field: 'petrolEurPerL' },
  { id: 'diesel', field: 'dieselEurPerL' },
] as const;

export type Fuel = (typeof FUELS)[number];
export type FuelId = Fuel['id'];

export interface WeeklyPrice {
  weekDate: string;
  eurPerL: number;
}

/** Another price, and the newest price minus that one. */
export interface FuelReference extends WeeklyPrice {
  differenceEurPerL: number;
}

export interface FuelQuote {
  fuel: Fuel;
  eurPerL: number | null;
  /** This fuel's price before. Bulletins skip some weeks, so it can be over a week older. */
  previous: FuelReference | null;
}

export interface FuelBulletin {
  weekDate: string;
  quotes: FuelQuote[];
}

export function listWeeklyPrices(rows: readonly FuelPrice[], { field }: Fuel): WeeklyPrice[] {
  return rows.flatMap(({ weekDate, [field]: eurPerL }) =>
    eurPerL === null ? [] : { weekDate, eurPerL },
  );
}

export function toFuelReference(
  price: WeeklyPrice | undefined,
  newestEurPerL: number | null,
): FuelReference | null {
  if (!price || newestEurPerL === null) return null;
  return { ...price, differenceEurPerL: subtractDecimal(newestEurPerL, price.eurPerL)! };
}

export function findNewestPricedWeek(rows: readonly FuelPrice[]): FuelPrice | undefined {
  return rows.findLast((row) => FUELS.some(({ field }) => row[field] !== null));
}

/** The newest bulletin that has a price. `rows` run oldest first. */
export function getNewestBulletin(rows: readonly FuelPrice[]): FuelBulletin | null {
  const newest = findNewestPricedWeek(rows);
  if (!newest) return null;
  return {
    weekDate: newest.weekDate,
    quotes: FUELS.map((fuel) => {
      const eurPerL = newest[fuel.field];
      const previous = toFuelReference(listWeeklyPrices(rows, fuel).at(-2), eurPerL);
      return { fuel, eurPerL, previous };
    }),
  };
}
