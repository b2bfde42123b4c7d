import { addDays } from '../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { getGasDay, getMarketDate } from '../../src/domain/time/marketTime';
import {
  energyChartsFlows,
  energyChartsGeneration,
  energyChartsPrices,
} from './providers/energy-charts/endpoints';
import { entsoeFlows, entsoeGeneration, entsoePrices } from './providers/entsoe/endpoints';
import { entsogFlows } from './providers/entsog/endpoints';
import {
  eurostatCoal,
  eurostatGasConsumption,
  eurostatHouseholdPrices,
  eurostatOil,
} from './providers/eurostat/endpoints';
import { gieFacilities, gieGas } from './providers/gie/endpoints';
import { HISTORY_TARGET } from './providers/oil-bulletin/decodeFuel';
import { oilBulletinFuel } from './providers/oil-bulletin/endpoints';
import { pollDayAheadPrices, pollEvery } from './ingest/cadence';
import type { Feed } from './ingest/Feed';
import { expectDayAheadPrices, expectWithin } from './ingest/overdue';
import { RATE_BUCKETS } from './ingest/RateBucket';

const YEAR_DAYS = 366;
const MONTH_MS = 31 * DAY_MS;
const CC_BY = 'CC BY 4.0';

const getTomorrow = (nowMs: number): string => addDays(getMarketDate(nowMs), 1);
const getLastEndedGasDay = (nowMs: number): string => addDays(getGasDay(nowMs), -1);

const PRICE_SCHEDULE = {
  cadence: pollDayAheadPrices,
  freshness: expectDayAheadPrices,
  getLastDay: getTomorrow,
  currentDays: 3,
  revisionDays: 7,
  history: { days: YEAR_DAYS + 2, chunkDays: 92 },
};

const GENERATION_SCHEDULE = {
  freshness: expectWithin(18 * HOUR_MS),
  getLastDay: getMarketDate,
  currentDays: 3,
  revisionDays: 7,
  history: { days: YEAR_DAYS + 1, chunkDays: 61 },
};

const POWER_FLOW_SCHEDULE = {
  cadence: pollEvery(2 * HOUR_MS),
  freshness: expectWithin(DAY_MS),
  getLastDay: getMarketDate,
  currentDays: 2,
  revisionDays: 7,
  history: { days: 32, chunkDays: 30 },
};

/** ENTSO-E refuses ranges over 28 × 24 hours, and one market day a year has 25. */
const ENTSOE_CHUNK_DAYS = 27;

const ENTSOE = {
  bucket: RATE_BUCKETS.entsoe,
  requiredSetting: 'ENTSOE_TOKEN',
  credit: 'Source: ENTSO-E Transparency Platform',
} as const;

const GIE = {
  bucket: RATE_BUCKETS.gie,
  requiredSetting: 'GIE_KEY',
  cadence: pollEvery(2 * HOUR_MS),
  freshness: expectWithin(4 * DAY_MS),
  getLastDay: getLastEndedGasDay,
  credit: 'Source: GIE AGSI+',
  licence: 'Free to use and repackage if GIE is named as the source',
} as const;

/** Eurostat's requests ask for its newest periods, whatever the range. */
function declareEurostatFeed(endpoint: Feed['endpoint'], credit: string): Feed {
  return {
    endpoint,
    bucket: RATE_BUCKETS.eurostat,
    cadence: pollEvery(DAY_MS),
    freshness: expectWithin(7 * MONTH_MS),
    getLastDay: getMarketDate,
    currentDays: 1,
    credit,
    licence: 'Free to reuse if Eurostat is named as the source and changes are stated',
  };
}

function citeEntsog(downloadedMs: number): string {
  const downloadDate = getMarketDate(downloadedMs).split('-').reverse().join('-');
  return `ENTSOG TP [${downloadDate}] https://transparency.entsog.eu/`;
}

/** Where two feeds of a bucket are equally due, the one listed first is called first. */
export const FEEDS: readonly Feed[] = [
  {
    ...PRICE_SCHEDULE,
    endpoint: energyChartsPrices,
    bucket: RATE_BUCKETS.energyChartsPrices,
    credit: 'Source: Bundesnetzagentur | SMARD.de, through Energy-Charts.info',
    licence: `${CC_BY} for open bidding zones; the others are for private and internal use only`,
  },
  {
    ...GENERATION_SCHEDULE,
    endpoint: energyChartsGeneration,
    bucket: RATE_BUCKETS.energyChartsGeneration,
    cadence: pollEvery(30 * MINUTE_MS),
    credit: 'Source: Energy-Charts.info',
    licence: CC_BY,
  },
  {
    ...POWER_FLOW_SCHEDULE,
    endpoint: energyChartsFlows,
    bucket: RATE_BUCKETS.energyChartsFlows,
    credit: 'Source: Energy-Charts.info',
    licence: CC_BY,
  },
  {
    ...ENTSOE,
    ...PRICE_SCHEDULE,
    endpoint: entsoePrices,
    history: { ...PRICE_SCHEDULE.history, chunkDays: ENTSOE_CHUNK_DAYS },
    licence: 'Owned by the power exchanges, and not licensed for publication',
  },
  {
    ...ENTSOE,
    ...GENERATION_SCHEDULE,
    endpoint: entsoeGeneration,
    cadence: pollEvery(30 * MINUTE_MS),
    history: { ...GENERATION_SCHEDULE.history, chunkDays: ENTSOE_CHUNK_DAYS },
    licence: "The platform's general terms of use, not CC BY",
  },
  {
    ...ENTSOE,
    ...POWER_FLOW_SCHEDULE,
    endpoint: entsoeFlows,
    history: { ...POWER_FLOW_SCHEDULE.history, chunkDays: ENTSOE_CHUNK_DAYS },
    licence: `${CC_BY}, except the IFA and Nemo Link cables and Moldovan and Turkish data`,
  },
  {
    ...GIE,
    endpoint: gieGas,
    // The newest published gas day is up to three days old, and days of supply need 30 before it.
    currentDays: 33,
    history: { days: 6 * YEAR_DAYS, chunkDays: 300 },
  },
  { ...GIE, endpoint: gieFacilities, currentDays: 1 },
  {
    endpoint: entsogFlows,
    bucket: RATE_BUCKETS.entsog,
    cadence: pollEvery(3 * HOUR_MS),
    freshness: expectWithin(4 * DAY_MS),
    getLastDay: getLastEndedGasDay,
    currentDays: 4,
    // The daily read adds one day, and a request can have at most 31.
    revisionDays: 30,
    history: { days: 31, chunkDays: 9 },
    credit: citeEntsog,
    licence: 'Free to download, store and use if cited with the download date',
  },
  declareEurostatFeed(
    eurostatGasConsumption,
    'Source: Eurostat (nrg_cb_gasm). Units converted and days of supply computed by this app.',
  ),
  {
    ...declareEurostatFeed(
      eurostatHouseholdPrices,
      'Source: Eurostat (nrg_pc_204). Units converted.',
    ),
    freshness: expectWithin(18 * MONTH_MS),
  },
  declareEurostatFeed(
    eurostatCoal,
    'Source: Eurostat (nrg_cb_sffm). Fuels added up and days of cover computed by this app.',
  ),
  declareEurostatFeed(
    eurostatOil,
    'Source: Eurostat (nrg_stk_oilm, nrg_stk_oem). Crude oil and products added up by this app.',
  ),
  {
    endpoint: oilBulletinFuel,
    bucket: RATE_BUCKETS.oilBulletin,
    // The history workbook holds every week, so reading it weekly refills any missed bulletin.
    cadence: ({ target, nowMs }) => nowMs + (target === HISTORY_TARGET ? 7 * DAY_MS : 6 * HOUR_MS),
    // The bulletin skips a week around holidays.
    freshness: (nowMs, target) => nowMs - (target === HISTORY_TARGET ? 28 : 21) * DAY_MS,
    getLastDay: getMarketDate,
    currentDays: 1,
    credit: 'Source: European Commission, Weekly Oil Bulletin. Converted to EUR per litre.',
    licence: 'Reproduction is allowed if the source is named',
  },
];
