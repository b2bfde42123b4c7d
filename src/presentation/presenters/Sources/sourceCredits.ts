// The credits that the licences ask for. They ship with the app, so that they also show offline.
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  getDataSourceName,
  type DatasetId,
  type ProviderId,
} from '../../../domain/sources/Provider';
import { translate } from '../../i18n/translate';

export interface SourceCredit {
  credit: MessageDescriptor;
  url: string;
}

export const PROVIDER_CREDITS: Record<ProviderId, SourceCredit> = {
  'energy-charts': {
    credit: msg`Generation and power flows: Energy-Charts.info, by Fraunhofer ISE. Open prices: Bundesnetzagentur | SMARD.de. Both CC BY 4.0. Means and shares computed by this app.`,
    url: 'https://www.energy-charts.info/',
  },
  entsoe: {
    credit: msg`Generation, power flows and prices: ENTSO-E Transparency Platform.`,
    url: 'https://transparency.entsoe.eu/',
  },
  gie: {
    credit: msg`Gas storage levels and sites: GIE AGSI+, by Gas Infrastructure Europe.`,
    url: 'https://agsi.gie.eu/',
  },
  entsog: {
    credit: msg`Gas flows: ENTSOG TP, transparency.entsog.eu.`,
    url: 'https://transparency.entsog.eu/',
  },
  eurostat: {
    credit: msg`Gas use, coal and oil stocks and household prices: Eurostat. Units converted and days of cover computed by this app.`,
    url: 'https://ec.europa.eu/eurostat/',
  },
  'oil-bulletin': {
    credit: msg`Fuel prices: European Commission, Weekly Oil Bulletin. Converted to EUR per litre.`,
    url: 'https://energy.ec.europa.eu/data-and-analysis/weekly-oil-bulletin_en',
  },
};

/** Where a licence prescribes whom to name for one provider's dataset. Never translated. */
const PRESCRIBED_CREDITS: { provider: ProviderId; dataset: DatasetId; names: string[] }[] = [
  {
    provider: 'energy-charts',
    dataset: 'prices',
    names: ['Bundesnetzagentur | SMARD.de', 'Energy-Charts'] as const,
  },
];

/** The names that a shared sentence, CSV row or image credits for data of `dataset`. */
export function listCreditNames(sourceIds: readonly string[], dataset?: DatasetId): string[] {
  return sourceIds.flatMap(
    (id) =>
      PRESCRIBED_CREDITS.find((credit) => credit.provider === id && credit.dataset === dataset)
        ?.names ?? getDataSourceName(id),
  );
}

export const BUNDLED_DATA_CREDITS = [
  {
    name: 'GeoNames',
    credit: msg`Approximate positions of gas border points and storage sites. CC BY 4.0.`,
  },
  { name: 'SciGRID_gas', credit: msg`Positions of gas storage sites, by DLR. CC BY 4.0.` },
  {
    name: 'NGA World Port Index',
    credit: msg`Port locations. Official but not European: a US government work, in the public domain.`,
  },
  {
    name: 'Natural Earth, Visionscarto',
    credit: msg`Country outlines. Public domain, and BSD 3-Clause as edited by Visionscarto.`,
  },
] as const;

const DATASET_NAMES = new Map<string, MessageDescriptor>([
  ['prices', msg`Day-ahead prices`],
  ['generation', msg`Generation`],
  ['flows', msg`Cross-border flows`],
  ['gas', msg`Storage levels`],
  ['facilities', msg`Storage sites`],
  ['gas-consumption', msg`Gas use`],
  ['coal', msg`Coal stocks`],
  ['oil', msg`Oil stocks`],
  ['household-prices', msg`Household prices`],
  ['fuel', msg`Fuel prices`],
] satisfies [DatasetId, MessageDescriptor][]);

/** An id that this release does not know is shown as it came. */
export function getDatasetName(id: string): string {
  const name = DATASET_NAMES.get(id);
  return name ? translate(name) : id;
}
