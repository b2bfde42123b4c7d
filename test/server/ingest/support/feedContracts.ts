import { replaceInResponse, type Fault } from './faultProxy';

export interface FeedContract {
  target: string;
  /** The fields that identify a row, its time first, where the common ones do not. */
  keyFields?: string[];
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

export const PRICES = {
  target: 'DE-LU',
  measureSql: 'SELECT eur_per_mwh AS value FROM prices',
  dayMinutesSql: `SELECT DISTINCT minutes FROM price_days WHERE ${ON_MARKET_DATE}`,
};

export const GENERATION = {
  target: 'DE',
  measureSql: 'SELECT oil AS value FROM generation_mixes',
  dayMinutesSql: `SELECT minutes FROM generation_mixes WHERE step = 'day' AND ${ON_MARKET_DATE}`,
};

export const LOAD = {
  target: 'DE',
  measureSql: 'SELECT mw AS value FROM load_means',
  dayMinutesSql: `SELECT minutes FROM load_means WHERE step = 'day' AND ${ON_MARKET_DATE}`,
};

export const POWER_FLOWS = {
  measureSql: "SELECT mean_mw AS value FROM power_flow_days WHERE to_area = 'FR'",
  dayMinutesSql: 'SELECT DISTINCT minutes FROM power_flow_days WHERE market_date = $1',
};

/** `keyPattern` is the source of a regular expression for JSON keys. */
function replaceJsonValues(keyPattern: string, json: string): Fault {
  return replaceInResponse(new RegExp(`"(${keyPattern})":"?[-\\d.e]+"?`, 'g'), `"$1":${json}`);
}

export const editJson = (keyPattern: string, missingJson: string, zeroJson: string) => ({
  omitMeasure: replaceJsonValues(keyPattern, missingJson),
  zeroMeasure: replaceJsonValues(keyPattern, zeroJson),
});
