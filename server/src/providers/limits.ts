// Every bound on what a provider may send. A response past one of them is refused.

const MEBIBYTE = 1024 * 1024;

/** The largest real response, a month of ENTSOG flows, is about 30 MB. */
export const MAX_RESPONSE_BYTES = 64 * MEBIBYTE;

/** For JSON and XML alike. */
export const MAX_NESTING_DEPTH = 32;

export const MAX_JSON_VALUES = 2_000_000;

export const MAX_XML_ELEMENTS = 1_000_000;

/** From one start tag to the next. */
export const MAX_XML_TOKEN_BYTES = MEBIBYTE;

/** ENTSO-E starts a new `TimeSeries` after every gap. */
export const MAX_SERIES = 10_000;

/** The intervals of all series in one response, after omitted ones are filled in. */
export const MAX_SERIES_POINTS = 1_000_000;

/** The length of one ENTSO-E `Period`. */
export const MAX_PERIOD_DAYS = 370;

/** Of a JSON-stat dataset. */
export const MAX_DIMENSIONS = 16;
export const MAX_DATASET_VALUES = 300_000;

export const MAX_WORKBOOK_PARTS = 500;

/** The Oil Bulletin's history unpacks to about 24 MB. */
export const MAX_WORKBOOK_UNPACKED_BYTES = 64 * MEBIBYTE;

/** Rows times columns, added up over the sheets. */
export const MAX_WORKBOOK_CELLS = 3_000_000;

/** Rows with content. The Oil Bulletin's history has about 1,100. */
export const MAX_WORKBOOK_ROWS = 10_000;

/** Up to this share of a response's values or rows is dropped as impossible. More refuses the response. */
export const MAX_IMPOSSIBLE_SHARE = 0.1;

/** Both ends are included. */
export interface ValueRange {
  min: number;
  max: number;
  unit: string;
}

/** Far wider than any real value: they catch placeholders and changed units, not records. */
export const VALUE_RANGES = {
  year: { min: 1990, max: 2100, unit: '(year)' },
  latitude: { min: 27, max: 72, unit: 'degrees' },
  longitude: { min: -32, max: 45, unit: 'degrees' },
  price: { min: -3000, max: 9000, unit: 'EUR/MWh' },
  generation: { min: -100, max: 200_000, unit: 'MW' },
  load: { min: 0, max: 200_000, unit: 'MW' },
  storageOutput: { min: -50_000, max: 50_000, unit: 'MW' },
  powerFlow: { min: 0, max: 30_000, unit: 'MW' },
  netPowerFlow: { min: -30, max: 30, unit: 'GW' },
  gasFlow: { min: 0, max: 5000, unit: 'GWh/d' },
  gasVolume: { min: 0, max: 2000, unit: 'TWh' },
  gasRate: { min: 0, max: 50, unit: 'TWh/d' },
  gasFill: { min: 0, max: 150, unit: '%' },
  monthlyGasUse: { min: 0, max: 1500, unit: 'TWh' },
  yearlyGasUse: { min: 0, max: 10_000, unit: 'TWh' },
  stock: { min: 0, max: 500_000, unit: 'thousand tonnes' },
  // Calculated deliveries are a balance of other flows, so a month can be negative.
  coalDeliveries: { min: -10_000, max: 200_000, unit: 'thousand tonnes' },
  emergencyDays: { min: 0, max: 10_000, unit: 'days' },
  householdPrice: { min: 0, max: 3, unit: 'EUR/kWh' },
  fuelPrice: { min: 0.2, max: 6, unit: 'EUR/L' },
} satisfies Record<string, ValueRange>;
