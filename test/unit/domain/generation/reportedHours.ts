import type { ReportedInterval } from '../../../../src/domain/generation/generationIntervals';
import type { JudgedInterval } from '../../../../src/domain/generation/generationVerdict';
import { judgeDays } from '../../../../src/domain/generation/judgeGeneration';
import { getCountry } from '../../../../src/domain/places/countries';
import { HOUR_MS } from '../../../../src/domain/time/durations';

/** Near the equinox the sun is up over Germany from about hour 5:30 to hour 17:30 of each day. */
export const START_MS = Date.parse('2026-03-16T00:00Z');

const SERIES = {
  gas: { name: 'gas', source: 'gas', isStorage: false },
  oil: { name: 'oil', source: 'oil', isStorage: false },
  wind: { name: 'wind', source: 'wind_onshore', isStorage: false },
  solar: { name: 'solar', source: 'solar', isStorage: false },
  river: { name: 'river', source: 'hydro', isStorage: false },
  reservoir: { name: 'reservoir', source: 'hydro', isStorage: false },
  battery: { name: 'battery', source: 'other', isStorage: true },
  fusion: { name: 'fusion', source: null, isStorage: false },
} as const;

export type Output = Partial<Record<keyof typeof SERIES, number>>;

export function createHour(hour: number, output: Output): ReportedInterval {
  const values = Object.values(SERIES).flatMap((series) => {
    const mw = output[series.name];
    return mw === undefined ? [] : { series, mw };
  });
  return { startMs: START_MS + hour * HOUR_MS, minutes: 60, values };
}

export function createHours(
  firstHour: number,
  lastHour: number,
  output: Output,
): ReportedInterval[] {
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) =>
    createHour(firstHour + index, output),
  );
}

interface JudgeOptions {
  countryCode?: string;
  /** The intervals of an earlier response, before those to judge. */
  history?: ReportedInterval[];
  stored?: JudgedInterval[];
}

export function judgeHours(
  intervals: ReportedInterval[],
  { countryCode = 'DE', history = [], stored }: JudgeOptions = {},
) {
  const country = getCountry(countryCode);
  const baseline = judgeDays(history, { country }).at(-1)?.baseline;
  return judgeDays(intervals, { country, baseline, stored }).flatMap((day) => day.intervals);
}
