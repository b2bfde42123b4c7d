import type { Country } from '../../../src/domain/places/Country';
import { findZone } from '../../../src/domain/places/areas';
import { COUNTRIES, getCountry } from '../../../src/domain/places/countries';
import { addDays, listDates } from '../../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import {
  getMarketDate,
  getMarketDaySpan,
  getMarketHour,
  type TimeSpan,
} from '../../../src/domain/time/marketTime';
import { NEGATIVE_PRICES } from './anomalies';
import { createDispatchModel } from './dispatch';
import { roundTo } from './math';
import { createNoise } from './noise';
import { listIntervalStarts, type SampleSeries } from './SampleSeries';

const PUBLICATION_HOUR = 13;
const FIRST_QUARTER_HOURLY_DATE = '2025-10-01';
const HOURLY_ZONE = 'CH';

/** Rough yearly means in EUR/MWh. */
// prettier-ignore
const MEAN_PRICES: Record<string, number> = {
  AT: 98, BE: 83, BG: 106, CH: 101, CZ: 96, 'DE-LU': 90, DK1: 81, DK2: 83, EE: 81, ES: 65, FI: 42,
  FR: 62, GR: 104, HR: 104, HU: 108, 'IE(SEM)': 114, 'IT-North': 116, 'IT-Centre-North': 117,
  'IT-Centre-South': 115, 'IT-South': 113, 'IT-Calabria': 112, 'IT-Sicily': 118, 'IT-Sardinia': 110,
  LT: 85, LV: 86, NL: 87, NO1: 58, NO2: 65, NO3: 22, NO4: 9, NO5: 47, PL: 104, PT: 66, RO: 108,
  SE1: 17, SE2: 16, SE3: 46, SE4: 60, SI: 103, SK: 102,
};

export const SAMPLE_ZONES = Object.keys(MEAN_PRICES);

export function getZoneCountry(zone: string): Country {
  const country = COUNTRIES.find((candidate) => findZone(candidate, zone));
  if (!country) throw new Error(`No country has the bidding zone ${zone}`);
  return country;
}

/** The market days that the span touches, up to `newestDate`. */
export function listMarketDates({ startMs, endMs }: TimeSpan, newestDate: string): string[] {
  const dates = listDates({ from: getMarketDate(startMs), to: getMarketDate(endMs - 1) });
  return dates.filter((date) => date <= newestDate);
}

/** The last market day whose auction has been held. */
export function getNewestPriceDate(nowMs: number, publicationHour = PUBLICATION_HOUR): string {
  return addDays(getMarketDate(nowMs), getMarketHour(nowMs) >= publicationHour ? 1 : 0);
}

/** The price relative to its mean: steep in a shortage, and flat once it is below zero. */
function getPriceFactor(scarcity: number): number {
  const factor = 1 + 1.5 * scarcity + 3 * Math.max(0, scarcity - 0.3) ** 2;
  return factor < 0 ? factor * 0.35 : factor;
}

function applyNightSurplus(price: number, instantMs: number): number {
  const phase = (2 * Math.PI * (instantMs - NEGATIVE_PRICES.utcHour * HOUR_MS)) / DAY_MS;
  const surplus = Math.max(0, Math.cos(phase)) ** 2;
  return price * (1 - surplus) - 6 * surplus;
}

/** The day-ahead prices of one market day, in EUR/MWh. */
export function getSamplePrices(zone: string, date: string, seed: number): SampleSeries {
  const meanPrice = MEAN_PRICES[zone];
  if (!meanPrice) throw new Error(`No sample prices for zone ${zone}`);
  const getLocalDispatch = createDispatchModel(seed, getZoneCountry(zone));
  // The markets are coupled, and Germany's is the largest.
  const getCoupledDispatch = createDispatchModel(seed, getCountry('DE'));
  const getFuelCost = createNoise(seed, 'fuel-cost', 45 * DAY_MS);
  const getJitter = createNoise(seed, `price/${zone}`, 25 * MINUTE_MS);

  const isHourly = zone === HOURLY_ZONE || date < FIRST_QUARTER_HOURLY_DATE;
  const stepMs = isHourly ? HOUR_MS : 15 * MINUTE_MS;
  const startsMs = listIntervalStarts(getMarketDaySpan(date), stepMs);
  const values = startsMs.map((startMs) => {
    const scarcity =
      0.6 * getLocalDispatch(startMs).scarcity + 0.4 * getCoupledDispatch(startMs).scarcity;
    const factor = getPriceFactor(scarcity) * (1 + 0.12 * getFuelCost(startMs));
    const price = meanPrice * (factor + 0.035 * getJitter(startMs));
    return roundTo(zone === NEGATIVE_PRICES.zone ? applyNightSurplus(price, startMs) : price, 2);
  });
  return { stepMs, startsMs, values };
}
