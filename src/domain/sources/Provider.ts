export const PROVIDER_IDS = [
  'energy-charts',
  'entsoe',
  'gie',
  'entsog',
  'eurostat',
  'oil-bulletin',
] as const;

export type ProviderId = (typeof PROVIDER_IDS)[number];

export type DatasetId =
  | 'prices'
  | 'generation'
  | 'flows'
  | 'gas'
  | 'facilities'
  | 'gas-consumption'
  | 'coal'
  | 'oil'
  | 'household-prices'
  | 'fuel';

/** An entry of the `Data-Source` header: a provider, or the bundled table of oil ports. */
export type DataSourceId = ProviderId | 'nga-wpi';

const DATA_SOURCE_NAMES = new Map<string, string>([
  ['energy-charts', 'Energy-Charts'],
  ['entsoe', 'ENTSO-E'],
  ['gie', 'GIE AGSI'],
  ['entsog', 'ENTSOG'],
  ['eurostat', 'Eurostat'],
  ['oil-bulletin', 'EU Oil Bulletin'],
  ['nga-wpi', 'NGA World Port Index'],
] satisfies [DataSourceId, string][]);

/** An id that this release does not know is shown as it came. */
export function getDataSourceName(id: string): string {
  return DATA_SOURCE_NAMES.get(id) ?? id;
}

/** Splits a comma-separated list, as in the `Data-Source` header. */
export function parseDataSourceIds(list: string): string[] {
  return list
    .split(',')
    .map((id) => id.trim())
    .filter(Boolean);
}
