import type { LngYear } from '../gas/lngYear';
import type { Coordinates } from '../places/Country';
import type { CoalStock } from './CoalStock';
import type { Facility } from './Facility';

export type ReserveLayer = 'gas' | 'oil' | 'coal' | 'lng';

export interface MonthlyValue {
  value: number;
  /** `YYYY-MM`. */
  period: string;
  estimated?: boolean;
}

/** Each measure at its own newest month. */
export interface NationalOil {
  thousandTonnes: MonthlyValue | null;
  emergencyDays: MonthlyValue | null;
}

/** A site, or a country's whole stock. */
export type Reserve = { id: string; country: string; position: Coordinates } & (
  | { kind: 'gas_storage'; facility: Facility }
  | { kind: 'oil_terminal'; facility: Facility; oil: NationalOil }
  | { kind: 'oil_stock'; oil: NationalOil }
  | { kind: 'coal_stock'; coal: CoalStock }
  | { kind: 'lng_terminal'; facility: Facility; lng: LngYear | null }
  | { kind: 'lng_stock'; lng: LngYear }
);
