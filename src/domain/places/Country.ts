import type { EnergySource } from '../generation/GenerationSample';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface BiddingZone {
  code: string;
}

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  isEU: boolean;
  /** The default zone's code, or null where there is no day-ahead market. */
  biddingZone: string | null;
  /** Every bidding zone, the default first. */
  zones: BiddingZone[];
  hasGeneration: boolean;
  /** Whether the country has underground gas storage. */
  hasStorage: boolean;
  /** A major energy source that the providers mostly miss. */
  unreportedSource: EnergySource | null;
  /** When `unreportedSource` marks an interval: always, or while the sun is up and it is 0 or absent. */
  unreportedWhen: 'always' | 'absent-in-daylight' | null;
  centroid: Coordinates;
}
