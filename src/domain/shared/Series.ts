import type { EnergySource } from '../generation/GenerationSample';

/** One interval of a provider's time series. Null means that the provider listed it without a value. */
export interface SeriesPoint {
  startMs: number;
  minutes: number;
  value: number | null;
}

/** A provider's own generation series in MW, before it is merged into an energy source. */
export interface GenerationSeries {
  name: string;
  /** Null for a series that the decoder does not know. It is never added to a total. */
  source: EnergySource | null;
  /** Pumped storage or a battery. */
  isStorage: boolean;
  points: SeriesPoint[];
}
