// The credits that the licences ask for. They ship with the app, so that they also show offline.
import type { DatasetId, ProviderId } from '../../../domain/sources/Provider';

export interface SourceCredit {
  credit: string;
  url: string;
}

export const PROVIDER_CREDITS: Record<ProviderId, SourceCredit> = {
  'energy-charts': {
    credit:
      'Generation and power flows: Energy-Charts.info, by Fraunhofer ISE. Open prices: Bundesnetzagentur | SMARD.de. Both CC BY 4.0. Means and shares computed by this app.',
    url: 'https://www.energy-charts.info/',
  },
  entsoe: {
    credit: 'Generation, power flows and prices: ENTSO-E Transparency Platform.',
    url: 'https://transparency.entsoe.eu/',
  },
  gie: {
    credit: 'Gas storage levels and sites: GIE AGSI+, by Gas Infrastructure Europe.',
    url: 'https://agsi.gie.eu/',
  },
  entsog: {
    credit: 'Gas flows: ENTSOG TP, transparency.entsog.eu.',
    url: 'https://transparency.entsog.eu/',
  },
  eurostat: {
    credit:
      'Gas use, coal and oil stocks and household prices: Eurostat. Units converted and days of cover computed by this app.',
    url: 'https://ec.europa.eu/eurostat/',
  },
  'oil-bulletin': {
    credit: 'Fuel prices: European Commission, Weekly Oil Bulletin. Converted to EUR per litre.',
    url: 'https://energy.ec.europa.eu/data-and-analysis/weekly-oil-bulletin_en',
  },
};

export const BUNDLED_DATA_CREDITS = [
  {
    name: 'GeoNames',
    credit: 'Approximate positions of gas border points and storage sites. CC BY 4.0.',
  },
  { name: 'SciGRID_gas', credit: 'Positions of gas storage sites, by DLR. CC BY 4.0.' },
  {
    name: 'NGA World Port Index',
    credit:
      'Port locations. Official but not European: a US government work, in the public domain.',
  },
  {
    name: 'Natural Earth, Visionscarto',
    credit: 'Country outlines. Public domain, and BSD 3-Clause as edited by Visionscarto.',
  },
] as const;

const DATASET_NAMES = new Map<string, string>([
  ['prices', 'Day-ahead prices'],
  ['generation', 'Generation'],
  ['flows', 'Cross-border flows'],
  ['gas', 'Storage levels'],
  ['facilities', 'Storage sites'],
  ['gas-consumption', 'Gas use'],
  ['coal', 'Coal stocks'],
  ['oil', 'Oil stocks'],
  ['household-prices', 'Household prices'],
  ['fuel', 'Fuel prices'],
] satisfies [DatasetId, string][]);

/** An id that this release does not know is shown as it came. */
export function getDatasetName(id: string): string {
  return DATASET_NAMES.get(id) ?? id;
}
