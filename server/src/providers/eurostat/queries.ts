import { EU_AREA } from '../../../../src/domain/places/areas';
import { COUNTRIES, EU_COUNTRIES } from '../../../../src/domain/places/countries';

export interface Query {
  datasetCode: string;
  /** The codes to ask for, by dimension. */
  filters: Record<string, string[]>;
  /** Further codes that are read when a saved response holds them. */
  fallbackFilters?: Record<string, string[]>;
  geoCodes: string[];
  frequency: 'monthly' | 'half-yearly';
}

const GEO_CODE_EXCEPTIONS = new Map([
  ['GR', 'EL'],
  [EU_AREA, 'EU27_2020'],
]);

function getGeoCode(area: string): string {
  return GEO_CODE_EXCEPTIONS.get(area) ?? area;
}

export const AREAS_BY_GEO_CODE: ReadonlyMap<string, string> = new Map(
  [EU_AREA, ...COUNTRIES.map(({ code }) => code)].map((area) => [getGeoCode(area), area]),
);

const MEMBER_STATE_GEO_CODES = EU_COUNTRIES.map(({ code }) => getGeoCode(code));

/** Switzerland is in none of these datasets. */
const ALL_GEO_CODES = [...MEMBER_STATE_GEO_CODES, getGeoCode(EU_AREA), 'NO'];

export const GAS_CONSUMPTION_QUERY: Query = {
  datasetCode: 'nrg_cb_gasm',
  filters: { nrg_bal: ['IC_OBS'], siec: ['G3000'], unit: ['TJ_GCV'] },
  geoCodes: ALL_GEO_CODES,
  frequency: 'monthly',
};

export const COAL_QUERY: Query = {
  datasetCode: 'nrg_cb_sffm',
  filters: { nrg_bal: ['STKCL_NAT', 'GID_CAL'], siec: ['C0100', 'C0200'], unit: ['THS_T'] },
  fallbackFilters: { nrg_bal: ['GID_OBS'] },
  geoCodes: ALL_GEO_CODES,
  frequency: 'monthly',
};

export const OIL_STOCK_QUERY: Query = {
  datasetCode: 'nrg_stk_oilm',
  filters: { stk_flow: ['STKCL_NAT'], siec: ['O4100_TOT', 'O4600'], unit: ['THS_T'] },
  geoCodes: ALL_GEO_CODES,
  frequency: 'monthly',
};

export const EMERGENCY_OIL_QUERY: Query = {
  datasetCode: 'nrg_stk_oem',
  filters: { stk_flow: ['STK_EUE_DIR'], unit: ['NR'] },
  geoCodes: MEMBER_STATE_GEO_CODES,
  frequency: 'monthly',
};

export const HOUSEHOLD_PRICE_QUERY: Query = {
  datasetCode: 'nrg_pc_204',
  filters: { nrg_cons: ['KWH2500-4999'], unit: ['KWH'], tax: ['I_TAX'], currency: ['EUR'] },
  geoCodes: ALL_GEO_CODES,
  frequency: 'half-yearly',
};
