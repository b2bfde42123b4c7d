import { addDays } from '../../../src/domain/time/calendar';
import { DAY_MS } from '../../../src/domain/time/durations';
import { getMarketDate } from '../../../src/domain/time/marketTime';
import { createNoise } from './noise';

/** Monday's prices appear on Thursday at noon. */
const PUBLICATION_LAG_MS = 3.5 * DAY_MS;

/** Rough pump prices of petrol and diesel in EUR/L. `EUR` is the euro area. */
// prettier-ignore
const MEAN_PRICES: Record<string, [petrol: number, diesel: number]> = {
  AT: [1.58, 1.61], BE: [1.64, 1.72], BG: [1.28, 1.29], CY: [1.4, 1.47], CZ: [1.46, 1.42],
  DE: [1.79, 1.68], DK: [2.0, 1.8], EE: [1.65, 1.52], ES: [1.55, 1.48], EU: [1.69, 1.62],
  EUR: [1.75, 1.65], FI: [1.81, 1.76], FR: [1.78, 1.7], GR: [1.81, 1.59], HR: [1.5, 1.49],
  HU: [1.52, 1.55], IE: [1.76, 1.72], IT: [1.78, 1.69], LT: [1.46, 1.52], LU: [1.53, 1.48],
  LV: [1.6, 1.56], MT: [1.34, 1.21], NL: [1.99, 1.74], PL: [1.44, 1.46], PT: [1.74, 1.61],
  RO: [1.45, 1.5], SE: [1.5, 1.59], SI: [1.49, 1.54], SK: [1.57, 1.5],
};

/** Malta's prices are fixed by the state. */
const FIXED_PRICE_COUNTRY = 'MT';

export interface SampleFuelPrices {
  petrolEurPerL: number;
  dieselEurPerL: number;
}

/** The Monday of the newest published bulletin. */
export function getNewestBulletinDate(nowMs: number): string {
  const date = getMarketDate(nowMs - PUBLICATION_LAG_MS);
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % 7;
  return addDays(date, -daysSinceMonday);
}

export function createFuelPriceModel(
  seed: number,
  area: string,
): (weekDate: string) => SampleFuelPrices {
  const meanPrices = MEAN_PRICES[area];
  if (!meanPrices) throw new Error(`No sample fuel prices for area ${area}`);
  const [petrol, diesel] = meanPrices;
  const getCrudeCost = createNoise(seed, 'crude-cost', 170 * DAY_MS);
  const getDieselMargin = createNoise(seed, 'diesel-margin', 75 * DAY_MS);
  const getLocalMargin = createNoise(seed, `fuel-margin/${area}`, 24 * DAY_MS);

  return (weekDate) => {
    if (area === FIXED_PRICE_COUNTRY) return { petrolEurPerL: petrol, dieselEurPerL: diesel };
    const instantMs = Date.parse(weekDate);
    const offset = 0.15 * getCrudeCost(instantMs) + 0.03 * getLocalMargin(instantMs);
    return {
      petrolEurPerL: petrol + offset,
      dieselEurPerL: diesel + offset + 0.05 * getDieselMargin(instantMs),
    };
  };
}
