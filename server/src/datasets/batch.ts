// What decoders produce and the store writes. A batch holds what one response said, in our units and
// area codes, oldest first and without duplicates. Rules that drop, merge or average intervals run
// in the store.
import type { Facility } from '../../../src/domain/reserves/Facility';
import type { FuelPrice } from '../../../src/domain/fuel/FuelPrice';
import type { GasStorageDay } from '../../../src/domain/gas/GasStorageDay';
import type { HouseholdPrice } from '../../../src/domain/prices/HouseholdPrice';
import type { OilStock } from '../../../src/domain/reserves/OilStock';
import type { GenerationSeries, SeriesPoint } from '../../../src/domain/shared/Series';
import type { CoalReading } from '../../../src/domain/reserves/coalStocks';
import type { Revised } from './shared/revision';

export interface PriceBatch {
  kind: 'prices';
  zone: string;
  /** The licence as the response stated it. */
  licence: string;
  /** Whether that licence is CC BY. */
  isOpen: boolean;
  /** EUR/MWh. */
  points: SeriesPoint[];
}

export interface GenerationBatch {
  kind: 'generation';
  country: string;
  series: GenerationSeries[];
}

/** One direction of one border, between countries. */
export interface PowerFlowBatch {
  kind: 'power-flows';
  fromArea: string;
  toArea: string;
  /** MW, never negative. */
  points: SeriesPoint[];
}

export interface GasFlowReading extends Revised {
  pointId: string;
  fromArea: string;
  toArea: string;
  gasDay: string;
  gwhPerDay: number;
}

/** Only the readings that count under the one-reporter rule. */
export interface GasFlowBatch {
  kind: 'gas-flows';
  rows: GasFlowReading[];
}

export type GasStorageReading = Required<
  Omit<GasStorageDay, 'consumptionTWhPerDay' | 'consumptionBasis' | 'fullPctYearAgo'>
> &
  Revised;

export interface GasStorageBatch {
  kind: 'gas-storage';
  rows: GasStorageReading[];
}

export interface FacilityBatch {
  kind: 'facilities';
  rows: (Facility & Revised)[];
  /** Sites that report a capacity of 0. */
  closedIds: string[];
  /** Sites that are listed without a level. */
  unreportedIds?: string[];
  /** The gas day that `closedIds` and `unreportedIds` describe. */
  gasDay?: string;
}

export interface GasConsumptionReading {
  area: string;
  period: string;
  consumptionTWh: number;
}

export interface GasConsumptionBatch extends Revised {
  kind: 'gas-consumption';
  rows: GasConsumptionReading[];
}

export interface CoalBatch extends Revised {
  kind: 'coal';
  rows: CoalReading[];
}

/** The two measures come in separate responses, so one of them is null in each row. */
export interface OilBatch extends Revised {
  kind: 'oil';
  rows: OilStock[];
}

export interface HouseholdPriceBatch extends Revised {
  kind: 'household-prices';
  rows: HouseholdPrice[];
}

export interface FuelBatch {
  kind: 'fuel';
  rows: FuelPrice[];
}

export type Batch =
  | PriceBatch
  | GenerationBatch
  | PowerFlowBatch
  | GasFlowBatch
  | GasStorageBatch
  | FacilityBatch
  | GasConsumptionBatch
  | CoalBatch
  | OilBatch
  | HouseholdPriceBatch
  | FuelBatch;
