import {
  groupIntervals,
  isIncomplete,
  isRepresentative,
  sumSources,
  type GenerationInterval,
} from '../generation/generation';
import type { GenerationSample } from '../generation/GenerationSample';
import type { LoadSample } from '../generation/LoadSample';
import type { PricePoint } from '../prices/PricePoint';
import { isPartialDay } from '../time/dayCoverage';
import { getMarketDate } from '../time/marketTime';
import { listPriceMeans } from './priceMeans';

/** One measure's mean over a Central European day. */
export interface DailyMean {
  date: string;
  /** In EUR/MWh or MW. */
  value: number;
  minutes: number;
  /** Whether 90% of the day is reported, and no fault makes it incomplete. */
  isWhole: boolean;
  /** A whole day is incomplete too where the country has an unreported source. */
  isIncomplete: boolean;
}

const MEASURE_SOURCES = {
  windAndSolar: ['solar', 'wind_onshore', 'wind_offshore'],
  gasAndCoal: ['gas', 'coal', 'lignite'],
} as const;

/** Every measure of a response shares one grouping. */
const daysBySamples = new WeakMap<readonly GenerationSample[], GenerationInterval[]>();

function createDailyMean(startMs: number, value: number, minutes: number): DailyMean {
  const date = getMarketDate(startMs);
  return { date, value, minutes, isWhole: !isPartialDay(date, minutes), isIncomplete: false };
}

export function listDailyPrices(points: readonly PricePoint[]): DailyMean[] {
  return listPriceMeans(points).map(({ startMs, eurPerMWh, minutes }) =>
    createDailyMean(startMs, eurPerMWh, minutes),
  );
}

export function listDailyDemand(samples: readonly LoadSample[]): DailyMean[] {
  return samples.flatMap(({ timestamp, mw, minutes }) =>
    mw === null ? [] : createDailyMean(Date.parse(timestamp), mw, minutes),
  );
}

export function listDailyOutput(
  samples: readonly GenerationSample[],
  measure: keyof typeof MEASURE_SOURCES,
): DailyMean[] {
  const days = daysBySamples.get(samples) ?? groupIntervals(samples);
  daysBySamples.set(samples, days);
  return days.flatMap((day) => {
    const mw = sumSources(day.mix, MEASURE_SOURCES[measure]);
    if (mw === null || day.minutes === null) return [];
    const { date, value, minutes, isWhole } = createDailyMean(day.startMs, mw, day.minutes);
    return {
      date,
      value,
      minutes,
      isWhole: isWhole && isRepresentative(day),
      isIncomplete: isIncomplete(day),
    };
  });
}
