export const PROVIDER_IDS = [
  'energy-charts',
  'entsoe',
  'gie',
  'gie-alsi',
  'entsog',
  'eurostat',
  'oil-bulletin',
  'omie',
  'energinet',
  'ecb',
] as const;

export type ProviderId = (typeof PROVIDER_IDS)[number];

export type DatasetId =
  | 'prices'
  | 'generation'
  | 'load'
  | 'forecast'
  | 'flows'
  | 'gas'
  | 'gas-imports'
  | 'lng'
  | 'lng-terminals'
  | 'facilities'
  | 'gas-consumption'
  | 'coal'
  | 'oil'
  | 'household-prices'
  | 'fuel'
  | 'rates';

/** An entry of the `Data-Source` header: a provider, or the bundled table of oil ports. */
export type DataSourceId = ProviderId | 'nga-wpi';

/** Whom to credit. These are proper names that the providers' terms prescribe, and are never translated. */
export interface ProviderCredit {
  /** Stands beside a figure. */
  name: string;
  /** Stands in a full credit, in /sources and in Settings. */
  citation: string;
  url: string;
  /** The original publisher of these zones' prices, which is credited before the provider. */
  priceOrigin?: { name: string; zones: readonly string[] };
  /** Follows the names in an export, where the terms ask that changes be stated. */
  changeNotice?: string;
}

/** As it stands in CSV. A shared sentence or image translates it. */
export const CSV_MEANS_NOTICE = 'means computed by the app';

export const PROVIDER_CREDITS = {
  'energy-charts': {
    name: 'Energy-Charts',
    citation: 'Energy-Charts.info',
    url: 'https://www.energy-charts.info/',
    priceOrigin: {
      name: 'Bundesnetzagentur | SMARD.de',
      zones: [
        'AT',
        'BE',
        'CH',
        'CZ',
        'DE-LU',
        'FR',
        'HU',
        'NL',
        'SI',
        'DK1',
        'DK2',
        'IT-North',
        'NO2',
        'PL',
        'SE4',
      ],
    },
  },
  entsoe: {
    name: 'ENTSO-E',
    citation: 'ENTSO-E Transparency Platform',
    url: 'https://transparency.entsoe.eu/',
  },
  gie: { name: 'GIE AGSI', citation: 'GIE AGSI+', url: 'https://agsi.gie.eu/' },
  'gie-alsi': { name: 'GIE ALSI', citation: 'GIE ALSI', url: 'https://alsi.gie.eu/' },
  entsog: { name: 'ENTSOG', citation: 'ENTSOG TP', url: 'https://transparency.entsog.eu/' },
  eurostat: { name: 'Eurostat', citation: 'Eurostat', url: 'https://ec.europa.eu/eurostat/' },
  'oil-bulletin': {
    name: 'EU Oil Bulletin',
    citation: 'European Commission, Weekly Oil Bulletin',
    url: 'https://energy.ec.europa.eu/data-and-analysis/weekly-oil-bulletin_en',
  },
  omie: {
    name: 'OMIE (omie.es)',
    citation: 'OMIE (omie.es)',
    url: 'https://www.omie.es/',
    changeNotice: CSV_MEANS_NOTICE,
  },
  energinet: {
    name: 'Energinet (www.energidataservice.dk)',
    citation: 'Energinet (www.energidataservice.dk)',
    url: 'https://www.energidataservice.dk/',
    changeNotice: CSV_MEANS_NOTICE,
  },
  ecb: { name: 'ECB', citation: 'European Central Bank', url: 'https://www.ecb.europa.eu/' },
} as const satisfies Record<ProviderId, ProviderCredit>;

const CREDITS_BY_ID = new Map<
  string,
  Pick<ProviderCredit, 'name' | 'priceOrigin' | 'changeNotice'>
>([...Object.entries(PROVIDER_CREDITS), ['nga-wpi', { name: 'NGA World Port Index' }]]);

/** An id that this release does not know is shown as it came. */
export function getDataSourceName(id: string): string {
  return CREDITS_BY_ID.get(id)?.name ?? id;
}

export function hasPriceOrigin(id: string): boolean {
  return CREDITS_BY_ID.get(id)?.priceOrigin !== undefined;
}

/** The names that a shared sentence, CSV row or image credits. It quotes prices of `priceZones`. */
export function listCreditNames(
  sourceIds: readonly string[],
  priceZones: readonly string[] = [],
): string[] {
  const names = sourceIds.flatMap((id) => {
    const origin = CREDITS_BY_ID.get(id)?.priceOrigin;
    return origin?.zones.some((zone) => priceZones.includes(zone))
      ? [origin.name, getDataSourceName(id)]
      : getDataSourceName(id);
  });
  const notices = sourceIds.flatMap((id) => CREDITS_BY_ID.get(id)?.changeNotice ?? []);
  return [...names, ...new Set(notices)];
}

/** Splits a comma-separated list, as in the `Data-Source` header. */
export function parseDataSourceIds(list: string): string[] {
  return list
    .split(',')
    .map((id) => id.trim())
    .filter(Boolean);
}
