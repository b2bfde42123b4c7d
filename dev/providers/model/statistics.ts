import { sum } from 'd3-array';
import { EU_AREA } from '../../../src/domain/places/areas';
import { EU_COUNTRIES } from '../../../src/domain/places/countries';
import { DAY_MS } from '../../../src/domain/time/durations';
import { ZERO_HARD_COAL_COUNTRY } from './anomalies';
import { YEARLY_GAS_USE_TWH } from './gasUse';
import { createNoise } from './noise';
import { getWinterIndex } from './weather';

interface Statistic {
  /** Rough typical values by country. */
  levels: Record<string, number>;
  /** How far January lies above the yearly mean, as a fraction. */
  seasonality: number;
  /** Whether the EU's value is the sum of its states. */
  isAdditive: boolean;
}

// prettier-ignore
const STATISTICS = {
  /** TWh a year, at the month's rate. */
  gasUse: { seasonality: 0.45, isAdditive: true, levels: YEARLY_GAS_USE_TWH },
  /** Thousand tonnes. */
  hardCoalStock: { seasonality: -0.05, isAdditive: true, levels: {
    AT: 310, BE: 420, BG: 110, DE: 4300, DK: 520, ES: 1450, FI: 880, FR: 1350, HR: 130,
    HU: 60, IE: 190, IT: 1100, NL: 1900, PL: 11800, RO: 70, SE: 390, SK: 340,
    [ZERO_HARD_COAL_COUNTRY]: 0,
  } },
  brownCoalStock: { seasonality: -0.05, isAdditive: true, levels: {
    BG: 1500, CZ: 2600, DE: 1250, GR: 1900, HU: 380, PL: 310, RO: 820, SI: 290, SK: 120,
  } },
  /** Thousand tonnes a month. */
  hardCoalDeliveries: { seasonality: 0.2, isAdditive: true, levels: {
    AT: 230, BE: 240, BG: 45, CZ: 330, DE: 2150, DK: 70, ES: 290, FI: 130, FR: 520, HR: 40,
    HU: 50, IE: 35, IT: 330, NL: 510, PL: 4300, RO: 30, SE: 150, SK: 220,
  } },
  brownCoalDeliveries: { seasonality: 0.2, isAdditive: true, levels: {
    BG: 1300, CZ: 1950, DE: 7500, GR: 520, HU: 330, PL: 3400, RO: 1050, SI: 190, SK: 45,
  } },
  /** Thousand tonnes. */
  crudeOilStock: { seasonality: 0, isAdditive: true, levels: {
    AT: 950, BE: 1500, BG: 450, CZ: 1100, DE: 18300, DK: 420, ES: 5100, FI: 900, FR: 5900, GR: 1500,
    HR: 380, HU: 720, IE: 130, IT: 3900, LT: 280, NL: 4700, PL: 5800, PT: 950, RO: 700, SE: 1050,
    SK: 520, CY: 0, EE: 0, LU: 0, LV: 0, MT: 0, SI: 0,
  } },
  oilProductStock: { seasonality: 0.02, isAdditive: true, levels: {
    AT: 1900, BE: 4600, BG: 750, CY: 560, CZ: 1150, DE: 15900, DK: 1750, EE: 260, ES: 9600, FI: 2300,
    FR: 13200, GR: 2400, HR: 520, HU: 1050, IE: 1350, IT: 9100, LT: 520, LU: 110, LV: 380, MT: 310,
    NL: 10400, PL: 3700, PT: 1650, RO: 1150, SE: 2300, SI: 480, SK: 480,
  } },
  /** Days. */
  emergencyOilDays: { seasonality: 0, isAdditive: false, levels: {
    AT: 98, BE: 96, BG: 88, CY: 97, CZ: 91, DE: 96, DK: 78, EE: 99, ES: 97, FI: 181, FR: 94,
    GR: 109, HR: 92, HU: 93, IE: 89, IT: 91, LT: 98, LU: 93, LV: 87, MT: 101, NL: 107, PL: 95,
    PT: 92, RO: 94, SE: 112, SI: 95, SK: 97,
  } },
  /** EUR/kWh with taxes. */
  householdPrice: { seasonality: 0, isAdditive: false, levels: {
    AT: 0.3, BE: 0.35, BG: 0.13, CY: 0.3, CZ: 0.32, DE: 0.385, DK: 0.345, EE: 0.23, ES: 0.26,
    EU: 0.29, FI: 0.23, FR: 0.265, GR: 0.23, HR: 0.165, HU: 0.105, IE: 0.37, IT: 0.32, LT: 0.21,
    LU: 0.265, LV: 0.245, MT: 0.125, NL: 0.25, NO: 0.19, PL: 0.265, PT: 0.24, RO: 0.25, SE: 0.265,
    SI: 0.2, SK: 0.185,
  } },
} satisfies Record<string, Statistic>;

export type StatisticName = keyof typeof STATISTICS;

/** `area` is a country or the EU, and `month` is `YYYY-MM`. Null where nothing is reported. */
export function getSampleStatistic(
  name: StatisticName,
  area: string,
  month: string,
  seed: number,
): number | null {
  const { levels, seasonality, isAdditive }: Statistic = STATISTICS[name];
  if (area === EU_AREA && isAdditive) {
    return sum(EU_COUNTRIES.map(({ code }) => getSampleStatistic(name, code, month, seed) ?? 0));
  }
  const level = levels[area];
  if (level === undefined) return null;
  const instantMs = Date.parse(`${month}-15`);
  const drift = createNoise(seed, `${name}/${area}`, 140 * DAY_MS)(instantMs);
  return level * (1 + seasonality * getWinterIndex(instantMs)) * (1 + 0.04 * drift);
}
