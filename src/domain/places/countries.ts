import type { Country } from './Country';

type CountryRow = Pick<Country, 'code' | 'name' | 'centroid'> &
  Partial<Omit<Country, 'biddingZone'>>;

/** A row states only how a country differs from the defaults in `applyDefaults`. */
const COUNTRY_ROWS: CountryRow[] = [
  { code: 'AT', name: 'Austria', centroid: { lat: 47.6, lon: 14.1 } },
  { code: 'BE', name: 'Belgium', centroid: { lat: 50.65, lon: 4.6 } },
  { code: 'BG', name: 'Bulgaria', centroid: { lat: 42.75, lon: 25.2 } },
  { code: 'HR', name: 'Croatia', centroid: { lat: 45.5, lon: 16.2 } },
  { code: 'CY', name: 'Cyprus', centroid: { lat: 35.05, lon: 33.2 }, hasStorage: false, zones: [] },
  { code: 'CZ', name: 'Czechia', centroid: { lat: 49.75, lon: 15.3 } },
  {
    code: 'DK',
    name: 'Denmark',
    centroid: { lat: 56.1, lon: 9.3 },
    zones: [
      { code: 'DK1', name: 'West Denmark, Aarhus' },
      { code: 'DK2', name: 'East Denmark, Copenhagen' },
    ],
  },
  { code: 'EE', name: 'Estonia', centroid: { lat: 58.7, lon: 25.6 }, hasStorage: false },
  { code: 'FI', name: 'Finland', centroid: { lat: 62.9, lon: 26.0 }, hasStorage: false },
  { code: 'FR', name: 'France', centroid: { lat: 46.6, lon: 2.5 } },
  {
    code: 'DE',
    name: 'Germany',
    centroid: { lat: 51.1, lon: 10.4 },
    zones: [{ code: 'DE-LU', name: 'Germany and Luxembourg' }],
  },
  { code: 'GR', name: 'Greece', centroid: { lat: 39.4, lon: 22.0 }, hasStorage: false },
  { code: 'HU', name: 'Hungary', centroid: { lat: 47.15, lon: 19.4 } },
  {
    code: 'IE',
    name: 'Ireland',
    centroid: { lat: 53.2, lon: -8.1 },
    hasStorage: false,
    zones: [{ code: 'IE(SEM)', name: 'Island of Ireland' }],
    unreportedSource: 'solar',
    unreportedWhen: 'absent-in-daylight',
  },
  {
    code: 'IT',
    name: 'Italy',
    centroid: { lat: 42.9, lon: 12.5 },
    zones: [
      { code: 'IT-North', name: 'North Italy, Milan' },
      { code: 'IT-Centre-North', name: 'Centre-North Italy, Florence' },
      { code: 'IT-Centre-South', name: 'Centre-South Italy, Rome' },
      { code: 'IT-South', name: 'South Italy, Bari' },
      { code: 'IT-Calabria', name: 'Calabria' },
      { code: 'IT-Sicily', name: 'Sicily' },
      { code: 'IT-Sardinia', name: 'Sardinia' },
    ],
  },
  { code: 'LV', name: 'Latvia', centroid: { lat: 56.85, lon: 24.9 } },
  { code: 'LT', name: 'Lithuania', centroid: { lat: 55.3, lon: 23.9 }, hasStorage: false },
  {
    code: 'LU',
    name: 'Luxembourg',
    centroid: { lat: 49.77, lon: 6.1 },
    hasStorage: false,
    zones: [{ code: 'DE-LU', name: 'Germany and Luxembourg' }],
  },
  {
    code: 'MT',
    name: 'Malta',
    centroid: { lat: 35.9, lon: 14.42 },
    hasStorage: false,
    hasGeneration: false,
    zones: [],
  },
  {
    code: 'NL',
    name: 'Netherlands',
    centroid: { lat: 52.25, lon: 5.6 },
    unreportedSource: 'solar',
    unreportedWhen: 'always',
  },
  {
    code: 'NO',
    name: 'Norway',
    centroid: { lat: 61.0, lon: 8.8 },
    isEU: false,
    hasStorage: false,
    zones: [
      { code: 'NO1', name: 'East Norway, Oslo' },
      { code: 'NO2', name: 'South Norway, Kristiansand' },
      { code: 'NO3', name: 'Central Norway, Trondheim' },
      { code: 'NO4', name: 'North Norway, Tromsø' },
      { code: 'NO5', name: 'West Norway, Bergen' },
    ],
  },
  { code: 'PL', name: 'Poland', centroid: { lat: 52.1, lon: 19.4 } },
  { code: 'PT', name: 'Portugal', centroid: { lat: 39.6, lon: -8.0 } },
  { code: 'RO', name: 'Romania', centroid: { lat: 45.85, lon: 25.0 } },
  { code: 'SK', name: 'Slovakia', centroid: { lat: 48.7, lon: 19.5 } },
  { code: 'SI', name: 'Slovenia', centroid: { lat: 46.1, lon: 14.8 }, hasStorage: false },
  { code: 'ES', name: 'Spain', centroid: { lat: 40.2, lon: -3.6 } },
  {
    code: 'SE',
    name: 'Sweden',
    centroid: { lat: 60.1, lon: 15.0 },
    zones: [
      { code: 'SE3', name: 'South-Central Sweden, Stockholm' },
      { code: 'SE1', name: 'North Sweden, Luleå' },
      { code: 'SE2', name: 'North-Central Sweden, Sundsvall' },
      { code: 'SE4', name: 'South Sweden, Malmö' },
    ],
  },
  {
    code: 'CH',
    name: 'Switzerland',
    centroid: { lat: 46.8, lon: 8.2 },
    isEU: false,
    hasStorage: false,
  },
];

function applyDefaults(row: CountryRow): Country {
  const zones = row.zones ?? [{ code: row.code, name: row.name }];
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

/** The supported countries, in order of name. */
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
