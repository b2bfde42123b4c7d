import { STOCK_TARGET } from '../../../../server/src/providers/eurostat/decodeOil';
import { buildWeeklySheet, buildWorkbook } from '../../providers/support/oilBulletinFixtures';
import { replaceInResponse, type Fault } from './faultProxy';

export interface FeedContract {
  target: string;
  /** Selects one stored measure as `value`. */
  measureSql: string;
  /** Makes the response lack that measure, in the provider's own notation. */
  omitMeasure: Fault;
  /** Makes it 0. Absent where 0 is impossible, or is the provider's notation for "not reported". */
  zeroMeasure?: Fault;
  /** Selects the time covered on the Central European day $1 as `minutes`. */
  dayMinutesSql?: string;
  /** Selects each stored `gas_day`. */
  gasDaysSql?: string;
}

const ON_MARKET_DATE = "(start_at AT TIME ZONE 'Europe/Brussels')::date = $1";

const PRICES = {
  target: 'DE-LU',
  measureSql: 'SELECT eur_per_mwh AS value FROM prices',
  dayMinutesSql: `SELECT DISTINCT minutes FROM price_days WHERE ${ON_MARKET_DATE}`,
};

const GENERATION = {
  target: 'DE',
  measureSql: 'SELECT oil AS value FROM generation_mixes',
  dayMinutesSql: `SELECT minutes FROM generation_mixes WHERE step = 'day' AND ${ON_MARKET_DATE}`,
};

const POWER_FLOWS = {
  measureSql: "SELECT mean_mw AS value FROM power_flow_days WHERE to_area = 'FR'",
  dayMinutesSql: 'SELECT DISTINCT minutes FROM power_flow_days WHERE market_date = $1',
};

/** `keyPattern` is the source of a regular expression for JSON keys. */
function replaceJsonValues(keyPattern: string, json: string): Fault {
  return replaceInResponse(new RegExp(`"(${keyPattern})":"?[-\\d.e]+"?`, 'g'), `"$1":${json}`);
}

const editJson = (keyPattern: string, missingJson: string, zeroJson: string) => ({
  omitMeasure: replaceJsonValues(keyPattern, missingJson),
  zeroMeasure: replaceJsonValues(keyPattern, zeroJson),
});

const ENTSOE_EDITS = {
  omitMeasure: replaceInResponse(/<Point>.*?<\/Point>/gs, ''),
  zeroMeasure: replaceInResponse(/<(quantity|price\.amount)>[^<]+/g, '<$1>0'),
};

function replaceEurostatValues(value: number | null): Fault {
  return ({ response, body }) => {
    const dataset = JSON.parse(body.toString());
    for (const index of Object.keys(dataset.value)) dataset.value[index] = value;
    response.end(JSON.stringify(dataset));
  };
}

export const FEED_CONTRACTS: Record<string, FeedContract> = {
  'energy-charts prices': { ...PRICES, ...editJson('day_ahead_price', 'null', '0') },
  'energy-charts generation': { ...GENERATION, ...editJson('fossil_oil', 'null', '0') },
  // A sea cable, since a day of zeros on a meshed border is unreported.
  'energy-charts flows': {
    ...POWER_FLOWS,
    ...editJson('sweden', 'null', '0'),
    target: 'DE',
    measureSql: "SELECT mean_mw AS value FROM power_flow_days WHERE to_area = 'SE'",
  },
  'entsoe prices': { ...PRICES, ...ENTSOE_EDITS },
  'entsoe generation': {
    ...GENERATION,
    ...ENTSOE_EDITS,
    // Oil (B06) alone, since an interval whose total is 0 is dropped.
    zeroMeasure: ({ response, body }) =>
      response.end(
        body
          .toString()
          .replace(/<psrType>B06<.*?<\/TimeSeries>/gs, (series) =>
            series.replace(/<quantity>[^<]+/g, '<quantity>0'),
          ),
      ),
  },
  'entsoe flows': { ...POWER_FLOWS, ...ENTSOE_EDITS, target: 'DE>FR' },
  'gie gas': {
    ...editJson('injection', '"-"', '"0"'),
    target: 'DE',
    measureSql: 'SELECT injection_twh AS value FROM gas_storage_days',
    gasDaysSql: 'SELECT gas_day FROM gas_storage_days',
  },
  'gie facilities': {
    ...editJson('gasInStorage|full', '"-"', '"0"'),
    target: 'all',
    measureSql: 'SELECT level AS value FROM gas_storage_facilities',
  },
  'entsog flows': {
    ...editJson('value', '""', '0'),
    target: 'all',
    measureSql: 'SELECT gwh_per_day AS value FROM gas_flow_days',
    gasDaysSql: 'SELECT DISTINCT gas_day FROM gas_flow_days',
  },
  'eurostat gas-consumption': {
    target: 'all',
    measureSql: 'SELECT consumption_twh AS value FROM gas_consumption_months',
    omitMeasure: replaceEurostatValues(null),
    zeroMeasure: replaceEurostatValues(0),
  },
  'eurostat household-prices': {
    target: 'all',
    measureSql: 'SELECT eur_per_kwh AS value FROM household_prices',
    omitMeasure: replaceEurostatValues(null),
  },
  'eurostat coal': {
    target: 'all',
    measureSql: 'SELECT stock_thousand_tonnes AS value FROM coal_months',
    omitMeasure: replaceEurostatValues(null),
    zeroMeasure: replaceEurostatValues(0),
  },
  'eurostat oil': {
    target: STOCK_TARGET,
    measureSql: 'SELECT thousand_tonnes AS value FROM oil_months',
    omitMeasure: replaceEurostatValues(null),
  },
  'oil-bulletin fuel': {
    target: 'latest',
    measureSql: "SELECT petrol_eur_per_l AS value FROM fuel_prices WHERE country = 'CZ'",
    async omitMeasure({ response }) {
      response.end(await buildWorkbook({ Sheet1: buildWeeklySheet({ petrol: null }) }));
    },
  },
};
