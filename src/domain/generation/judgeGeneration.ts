import type { Country } from '../places/Country';
import type { GenerationSeries } from '../shared/Series';
import { groupByMarketDate } from '../time/intervals';
import {
  alignSeries,
  getTotalMw,
  splitOverlaps,
  type ReportedInterval,
} from './generationIntervals';
import {
  advanceBaseline,
  EMPTY_BASELINE,
  getVerdict,
  isReference,
  isRejected,
  lacksMajorSeries,
  type Baseline,
  type JudgedInterval,
} from './generationVerdict';
import { listUpcomingMajorSeries, removeRetiredSeries, type MajorSeries } from './majorSeries';

const CORRECTION_TOLERANCE = 0.05;

export interface JudgedDay {
  /** A Central European day. */
  date: string;
  intervals: JudgedInterval[];
  /** The baseline at the end of the day. */
  baseline: Baseline;
}

interface JudgementContext {
  country: Country;
  /** The stored intervals of the days to judge. */
  stored?: readonly JudgedInterval[];
  /** The baseline before those days. */
  baseline?: Baseline;
}

/** What the store and a new response hold for one span of time. At least one of them is set. */
interface Versions {
  startMs: number;
  stored?: JudgedInterval;
  incoming?: ReportedInterval;
}

type Judge = (interval: ReportedInterval) => JudgedInterval;

function pairVersions(
  stored: readonly JudgedInterval[],
  incoming: readonly ReportedInterval[],
): Versions[] {
  const versions: (Versions & { minutes: number })[] = [
    ...stored.map((interval) => ({
      startMs: interval.startMs,
      minutes: interval.minutes,
      stored: interval,
    })),
    ...incoming.map((interval) => ({
      startMs: interval.startMs,
      minutes: interval.minutes,
      incoming: interval,
    })),
  ];
  return splitOverlaps(versions).map(({ items, ...span }) => {
    const [oldest, newest] = [items[0]!, items.at(-1)!];
    return {
      startMs: span.startMs,
      stored: oldest.stored && { ...oldest.stored, ...span },
      incoming: newest.incoming && { ...newest.incoming, ...span },
    };
  });
}

/**
 * `incoming` replaces `stored` whole if it is complete, if its total is within 5% of the stored one,
 * or if it adds generation to an incomplete interval. A rejected version replaces no accepted one.
 */
function chooseVersion(
  stored: JudgedInterval,
  incoming: JudgedInterval,
  judge: Judge,
): JudgedInterval {
  if (isReference(incoming.verdict) || isRejected(stored.verdict)) return incoming;

  const differenceMw = getTotalMw(incoming) - getTotalMw(stored);
  const hasSameTotal = Math.abs(differenceMw) <= CORRECTION_TOLERANCE * getTotalMw(stored);
  const isStoredComplete = isReference(stored.verdict);
  if (!hasSameTotal && (isStoredComplete || differenceMw < 0)) return stored;

  // A series that vanishes from an unchanged complete total was reclassified, and is not missing.
  const isReclassified = isStoredComplete && lacksMajorSeries(incoming.verdict);
  const correction = isReclassified ? judge({ ...incoming, isTotalConfirmed: true }) : incoming;
  return isRejected(correction.verdict) ? stored : correction;
}

/** With no history, an accepted interval's own series say what is major, or else the next 24 hours. */
function inferMajorSeries(
  { startMs, stored }: Versions,
  upcoming: readonly ReportedInterval[],
): MajorSeries[] {
  const isAccepted = stored !== undefined && !isRejected(stored.verdict);
  return listUpcomingMajorSeries(isAccepted ? [stored] : upcoming, startMs);
}

function judgeVersions(
  versions: Versions,
  baseline: Baseline,
  upcoming: readonly ReportedInterval[],
  country: Country,
): JudgedInterval {
  const { stored, incoming } = versions;
  const hasHistory = baseline.majorSeries.length > 0;
  const reference = hasHistory
    ? baseline
    : { ...baseline, majorSeries: inferMajorSeries(versions, upcoming) };
  const judge: Judge = (interval) => ({
    ...interval,
    verdict: getVerdict(interval, reference, country),
  });

  if (stored && incoming) return chooseVersion(judge(stored), judge(incoming), judge);
  return judge((incoming ?? stored)!);
}

/** Applies a response's intervals to the stored ones, and gives each a verdict, oldest day first. */
export function judgeDays(
  incoming: readonly ReportedInterval[],
  { country, stored = [], baseline: initialBaseline = EMPTY_BASELINE }: JudgementContext,
): JudgedDay[] {
  const versionsByDate = [...groupByMarketDate(pairVersions(stored, incoming))];
  const days: JudgedDay[] = [];
  let baseline = initialBaseline;

  for (const [index, [date, dayVersions]] of versionsByDate.entries()) {
    const nextDayVersions = versionsByDate[index + 1]?.[1] ?? [];
    const upcoming = [...dayVersions, ...nextDayVersions].map(
      (each) => (each.incoming ?? each.stored)!,
    );
    const intervals: JudgedInterval[] = [];
    for (const versions of dayVersions) {
      baseline = {
        ...baseline,
        majorSeries: removeRetiredSeries(baseline.majorSeries, versions.startMs),
      };
      const interval = judgeVersions(versions, baseline, upcoming, country);
      baseline = advanceBaseline(baseline, interval, country);
      intervals.push(interval);
    }
    days.push({ date, intervals, baseline });
  }
  return days;
}

/** The verdicts on one response alone, with nothing stored. */
export function judgeSeries(
  seriesList: readonly GenerationSeries[],
  country: Country,
): JudgedInterval[] {
  return judgeDays(alignSeries(seriesList), { country }).flatMap((day) => day.intervals);
}
