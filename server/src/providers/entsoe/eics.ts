// Energy Identification Codes (EICs), as listed by entsoe-py and Electricity Maps.

/** Also the EIC of a bidding zone that is named after its country. */
const COUNTRY_EICS = {
  AL: '10YAL-KESH-----5',
  AT: '10YAT-APG------L',
  BA: '10YBA-JPCC-----D',
  BE: '10YBE----------2',
  BG: '10YCA-BULGARIA-R',
  BY: '10Y1001A1001A51S',
  CH: '10YCH-SWISSGRIDZ',
  CY: '10YCY-1001A0003J',
  CZ: '10YCZ-CEPS-----N',
  DE: '10Y1001A1001A83F',
  DK: '10Y1001A1001A65H',
  EE: '10Y1001A1001A39I',
  ES: '10YES-REE------0',
  FI: '10YFI-1--------U',
  FR: '10YFR-RTE------C',
  GB: '10YGB----------A', // Without Northern Ireland.
  GR: '10YGR-HTSO-----Y',
  HR: '10YHR-HEP------M',
  HU: '10YHU-MAVIR----U',
  IE: '10YIE-1001A00010',
  IT: '10YIT-GRTN-----B',
  LT: '10YLT-1001A0008Q',
  LU: '10YLU-CEGEDEL-NQ',
  LV: '10YLV-1001A00074',
  MD: '10Y1001A1001A990',
  ME: '10YCS-CG-TSO---S',
  MK: '10YMK-MEPSO----8',
  MT: '10Y1001A1001A93C',
  NL: '10YNL----------L',
  NO: '10YNO-0--------C',
  PL: '10YPL-AREA-----S',
  PT: '10YPT-REN------W',
  RO: '10YRO-TEL------P',
  RS: '10YCS-SERBIATSOV',
  RU: '10Y1001A1001A49F',
  SE: '10YSE-1--------K',
  SI: '10YSI-ELES-----O',
  SK: '10YSK-SEPS-----K',
  TR: '10YTR-TEIAS----W',
  UA: '10Y1001C--000182', // The UA-IPS zone, under which flows are published.
  XK: '10Y1001C--00100H',
};

/** Bidding zones that are smaller or larger than one country. */
const ZONE_EICS = {
  'DE-LU': '10Y1001A1001A82H',
  DK1: '10YDK-1--------W',
  DK2: '10YDK-2--------M',
  'IE(SEM)': '10Y1001A1001A59C',
  'IT-Calabria': '10Y1001C--00096J',
  'IT-Centre-North': '10Y1001A1001A70O',
  'IT-Centre-South': '10Y1001A1001A71M',
  'IT-North': '10Y1001A1001A73I',
  'IT-Sardinia': '10Y1001A1001A74G',
  'IT-Sicily': '10Y1001A1001A75E',
  'IT-South': '10Y1001A1001A788',
  NO1: '10YNO-1--------2',
  NO2: '10YNO-2--------T',
  NO3: '10YNO-3--------J',
  NO4: '10YNO-4--------9',
  NO5: '10Y1001A1001A48H',
  SE1: '10Y1001A1001A44P',
  SE2: '10Y1001A1001A45N',
  SE3: '10Y1001A1001A46L',
  SE4: '10Y1001A1001A47J',
};

/** Read, but never requested. */
const UKRAINE_COUNTRY_EIC = '10Y1001C--00003F';

const EICS_BY_AREA = new Map(Object.entries({ ...COUNTRY_EICS, ...ZONE_EICS }));
const AREAS_BY_EIC = new Map([...EICS_BY_AREA].map(([area, eic]) => [eic, area])).set(
  UKRAINE_COUNTRY_EIC,
  'UA',
);

/** `area` is a country code or a bidding zone code. */
export function getEic(area: string): string {
  const eic = EICS_BY_AREA.get(area);
  if (!eic) throw new Error(`No EIC for area ${area}`);
  return eic;
}

/** The country code or bidding zone code of an EIC. */
export function findAreaByEic(eic: string): string | undefined {
  return AREAS_BY_EIC.get(eic);
}
