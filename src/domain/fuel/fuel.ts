import type { FuelPrice } from './FuelPrice';
import { subtractDecimal } from '../shared/decimal';

export const FUEL_DECIMALS = 3;

export const FUELS = [
  { name: 'Petrol', field: 'petrolEurPerL' },
  { name: 'Diesel', field: 'dieselEurPerL' },
] as const;

export type Fuel = (typeof FUELS)[number];

export interface FuelQuote {
  fuel: Fuel;
  eurPerL: number | null;
  previousEurPerL: number | null;
  changeEurPerL: number | null;
}

export interface FuelBulletin {
  weekDate: string;
  /** Bulletins skip some weeks, so this can be more than a week before `weekDate`. */
  previousWeekDate: string | null;
  quotes: FuelQuote[];
}

/** The newest bulletin, with each change against the one before. `rows` run oldest first. */
export function getNewestBulletin(rows: readonly FuelPrice[]): FuelBulletin | null {
  const pricedRows = rows.filter((row) => FUELS.some(({ field }) => row[field] !== null));
  const newest = pricedRows.at(-1);
  const previous = pricedRows.at(-2);
  if (!newest) return null;
  return {
    weekDate: newest.weekDate,
    previousWeekDate: previous?.weekDate ?? null,
    quotes: FUELS.map((fuel) => {
      const eurPerL = newest[fuel.field];
      const previousEurPerL = previous?.[fuel.field] ?? null;
      const changeEurPerL = subtractDecimal(eurPerL, previousEurPerL);
      return { fuel, eurPerL, previousEurPerL, changeEurPerL };
    }),
  };
}
