import { greatest, least } from 'd3-array';
import type { GenerationRange, GenerationSample } from './GenerationSample';
import { getRenewableShare, isRepresentative } from './generation';
import {
  getDailyGeneration,
  type GenerationDay,
  type GenerationHistory,
} from './generationHistory';

export interface DailyShare extends GenerationDay {
  sharePct: number | null;
}

export interface RenewableTrend extends Pick<GenerationHistory, 'cutOffMs' | 'mean'> {
  days: DailyShare[];
  /** The newest whole, representative day, or else the newest with a share. */
  headlineDay: DailyShare;
  /** Among whole, representative days. */
  lowestDay: DailyShare | undefined;
  highestDay: DailyShare | undefined;
  /** Renewable energy over total energy, across `reportedDayCount` days. */
  periodSharePct: number | null;
  reportedDayCount: number;
}

export function getRenewableTrend(
  samples: readonly GenerationSample[],
  range: GenerationRange,
  today: string,
): RenewableTrend | null {
  const history = getDailyGeneration(samples, range, today);
  if (!history) return null;

  const days = history.slots.map((day) => ({
    ...day,
    sharePct: day.mean && getRenewableShare(day.mean.mix),
  }));
  const reportedDays = days.filter((day) => day.sharePct !== null);
  const wholeDays = reportedDays.filter(
    (day) => day.qualifier === null && day.mean !== null && isRepresentative(day.mean),
  );
  const headlineDay = wholeDays.at(-1) ?? reportedDays.at(-1);
  if (!headlineDay) return null;

  return {
    days,
    headlineDay,
    lowestDay: least(wholeDays, (day) => day.sharePct),
    highestDay: greatest(wholeDays, (day) => day.sharePct),
    periodSharePct: getRenewableShare(history.mean.mix),
    reportedDayCount: reportedDays.length,
    cutOffMs: history.cutOffMs,
    mean: history.mean,
  };
}
