import type { EnergySource } from '../../../domain/generation/GenerationSample';

export interface SideBySideRow {
  /** Names the row in any language, as `row-<id>` for tests. */
  id: string;
  label: string;
  /** Gives the row its colour. */
  source?: EnergySource;
  reference: string;
  value: string;
  note?: string;
}

/** A period's figures beside those that they are read against. */
export interface SideBySide {
  referenceTitle: string;
  valueTitle: string;
  rows: SideBySideRow[];
}
