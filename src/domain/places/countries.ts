import type { Country } from './Country';

type CountryRow = Pick<Country, 'code' | 'centroid'> & Partial<Omit<Country, 'biddingZone'>>;

/** A row states only how a country differs from the defaults in `applyDefaults`. */
const COUNTRY_ROWS: CountryRow[] = [
  { code: 'AT', centroid: { lat: 47.6, lon: 14.1 } },
  { code: 'BE', centroid: { lat: 50.65, lon: 4.6 } },
  { code: 'BG', centroid: { lat: 42.75, lon: 25.2 } },
  { code: 'HR', centroid: { lat: 45.5, lon: 16.2 } },
  { code: 'CY', centroid: { lat: 35.05, lon: 33.2 }, hasStorage: false, zones: [] },
  { code: 'CZ', centroid: { lat: 49.75, lon: 15.3 } },
  {
    code: 'DK',
    centroid: { lat: 56.1, lon: 9.3 },
    zones: [{ code: 'DK1' }, { code: 'DK2' }],
  },
  { code: 'EE', centroid: { lat: 58.7, lon: 25.6 }, hasStorage: false },
  { code: 'FI', centroid: { lat: 62.9, lon: 26.0 }, hasStorage: false },
  { code: 'FR', centroid: { lat: 46.6, lon: 2.5 } },
  {
    code: 'DE',
    centroid: { lat: 51.1, lon: 10.4 },
    zones: [{ code: 'DE-LU' }],
  },
  { code: 'GR', centroid: { lat: 39.4, lon: 22.0 }, hasStorage: false },
  { code: 'HU', centroid: { lat: 47.15, lon: 19.4 } },
  {
    code: 'IE',
    centroid: { lat: 53.2, lon: -8.1 },
    hasStorage: false,
    zones: [{ code: 'IE(SEM)' }],
    unreportedSource: 'solar',
    unreportedWhen: 'absent-in-daylight',
  },
  {
    code: 'IT',
    centroid: { lat: 42.9, lon: 12.5 },
    zones: [
      { code: 'IT-North' },
      { code: 'IT-Centre-North' },
      { code: 'IT-Centre-South' },
      { code: 'IT-South' },
      { code: 'IT-Calabria' },
      { code: 'IT-Sicily' },
      { code: 'IT-Sardinia' },
    ],
  },
  { code: 'LV', centroid: { lat: 56.85, lon: 24.9 } },
  { code: 'LT', centroid: { lat: 55.3, lon: 23.9 }, hasStorage: false },
  {
    code: 'LU',
    centroid: { lat: 49.77, lon: 6.1 },
    hasStorage: false,
    zones: [{ code: 'DE-LU' }],
  },
  {
    code: 'MT',
    centroid: { lat: 35.9, lon: 14.42 },
    hasStorage: false,
    hasGeneration: false,
    zones: [],
  },
  {
    code: 'NL',
    centroid: { lat: 52.25, lon: 5.6 },
    unreportedSource: 'solar',
    unreportedWhen: 'always',
  },
  {
    code: 'NO',
    centroid: { lat: 61.0, lon: 8.8 },
    isEU: false,
    hasStorage: false,
    zones: [{ code: 'NO1' }, { code: 'NO2' }, { code: 'NO3' }, { code: 'NO4' }, { code: 'NO5' }],
  },
  { code: 'PL', centroid: { lat: 52.1, lon: 19.4 } },
  { code: 'PT', centroid: { lat: 39.6, lon: -8.0 } },
  { code: 'RO', centroid: { lat: 45.85, lon: 25.0 } },
  { code: 'SK', centroid: { lat: 48.7, lon: 19.5 } },
  { code: 'SI', centroid: { lat: 46.1, lon: 14.8 }, hasStorage: false },
  { code: 'ES', centroid: { lat: 40.2, lon: -3.6 } },
  {
    code: 'SE',
    centroid: { lat: 60.1, lon: 15.0 },
    zones: [{ code: 'SE3' }, { code: 'SE1' }, { code: 'SE2' }, { code: 'SE4' }],
  },
  {
    code: 'CH',
    centroid: { lat: 46.8, lon: 8.2 },
    isEU: false,
    hasStorage: false,
  },
];

function applyDefaults(row: CountryRow): Country {
  const zones = row.zones ?? [{ code: row.code }];
  return {
    isEU: true,
    hasGeneration: true,
    hasStorage: true,
    unreportedSource: null,
    unreportedWhen: null,
    ...row,
    zones,
    biddingZone: zones[0]?.code ?? null,
  };
}

/** The supported countries, in order of English name. */
export const COUNTRIES: readonly Country[] = COUNTRY_ROWS.map(applyDefaults);

export const EU_COUNTRIES: readonly Country[] = COUNTRIES.filter((country) => country.isEU);

const COUNTRIES_BY_CODE = new Map(COUNTRIES.map((country) => [country.code, country]));

/** Looks up a code from outside the app, in either letter case. */
export function findCountry(code: string | null | undefined): Country | undefined {
  return code ? COUNTRIES_BY_CODE.get(code.toUpperCase()) : undefined;
}

export function getCountry(code: string): Country {
  const country = findCountry(code);
  if (!country) throw new Error(`Unsupported country code: ${code}`);
  return country;
}
