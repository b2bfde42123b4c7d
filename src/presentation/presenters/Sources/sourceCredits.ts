// The credits that the licences ask for. They ship with the app, so that they also show offline.
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import {
  PROVIDER_CREDITS,
  type DatasetId,
  type ProviderId,
} from '../../../domain/sources/Provider';
import { translate } from '../../i18n/translate';

type CreditFormatters = { [Id in ProviderId]: (credit: (typeof PROVIDER_CREDITS)[Id]) => string };

const CREDIT_FORMATTERS: CreditFormatters = {
  'energy-charts': ({ citation, priceOrigin: { name: priceOrigin } }) =>
    t`Generation and power flows: ${citation}, by Fraunhofer ISE. Open prices: ${priceOrigin}. Both CC BY 4.0. Means and shares computed by this app.`,
  entsoe: ({ citation }) => t`Generation, power flows and prices: ${citation}.`,
  gie: ({ citation }) =>
    t`Gas storage levels and sites: ${citation}, by Gas Infrastructure Europe.`,
  'gie-alsi': ({ citation }) =>
    t`LNG tanks, send-out and terminals: ${citation}, by Gas Infrastructure Europe.`,
  entsog: ({ citation }) => t`Gas flows: ${citation}, transparency.entsog.eu.`,
  eurostat: ({ citation }) =>
    t`Gas use, coal and oil stocks and household prices: ${citation}. Units converted and days of cover computed by this app.`,
  'oil-bulletin': ({ citation }) => t`Fuel prices: ${citation}. Converted to EUR per litre.`,
  omie: ({ citation }) =>
    t`Prices for Spain and Portugal: ${citation}. Hourly and daily means computed by this app.`,
  energinet: ({ citation }) =>
    t`Nordic and German prices: ${citation}. CC BY 4.0. Hourly and daily means computed by this app.`,
  ecb: ({ citation }) =>
    t`Exchange rates: ${citation}, which publishes them free of charge. Converted by this app.`,
};

/** What the app takes from a provider, around the citation that /sources also gives. */
export function formatProviderCredit<Id extends ProviderId>(id: Id): string {
  return CREDIT_FORMATTERS[id](PROVIDER_CREDITS[id]);
}

export const BUNDLED_DATA_CREDITS = [
  {
    name: 'GeoNames',
    credit: msg`Approximate positions of gas border points and storage sites. CC BY 4.0.`,
  },
  { name: 'SciGRID_gas', credit: msg`Positions of gas storage sites, by DLR. CC BY 4.0.` },
  {
    name: 'Global Energy Monitor',
    credit: msg`Positions of some LNG terminals, from the Global Gas Infrastructure Tracker of December 2025. Not an official body. CC BY 4.0.`,
  },
  {
    name: 'NGA World Port Index',
    credit: msg`Port locations. Official but not European: a US government work, in the public domain.`,
  },
  {
    name: 'Natural Earth, Visionscarto',
    credit: msg`Country outlines. Public domain, and BSD 3-Clause as edited by Visionscarto.`,
  },
] as const;

const DATASET_NAMES = new Map(
  Object.entries({
    prices: msg`Day-ahead prices`,
    generation: msg`Generation`,
    load: msg`Electricity demand`,
    forecast: msg`Renewable forecast`,
    flows: msg`Cross-border flows`,
    gas: msg`Storage levels`,
    'gas-imports': msg`Gas imports by route`,
    lng: msg`LNG tanks and send-out`,
    'lng-terminals': msg`LNG terminals`,
    facilities: msg`Storage sites`,
    'gas-consumption': msg`Gas use`,
    coal: msg`Coal stocks`,
    oil: msg`Oil stocks`,
    'household-prices': msg`Household prices`,
    fuel: msg`Fuel prices`,
    rates: msg`Exchange rates`,
  } satisfies Record<DatasetId, MessageDescriptor>),
);

/** An id that this release does not know is shown as it came. */
export function getDatasetName(id: string): string {
  const name = DATASET_NAMES.get(id);
  return name ? translate(name) : id;
}
