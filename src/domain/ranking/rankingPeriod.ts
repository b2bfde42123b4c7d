import { groupBy } from '../shared/groupBy';
import { DAY_MS, HOUR_MS } from '../time/durations';

/** How far a state's own period may be from the ranking period. */
export const RANKING_TOLERANCE_MS = {
  hour: 3 * HOUR_MS,
  gasDay: 3 * DAY_MS,
  week: 7 * DAY_MS,
} as const;

/** A state's figure for one period, which is an ISO 8601 date or UTC instant. */
export interface Observation {
  country: string;
  period: string;
}

export interface RankingChoice<Item> {
  observation: Item;
  isRanked: boolean;
}

/**
 * The newest period that over half of the reporting states share. If none has a majority, the
 * newest of those that the most states share.
 */
export function findRankingPeriod(observations: readonly Observation[]): string | null {
  const stateCount = new Set(observations.map(({ country }) => country)).size;
  const groups = [...groupBy(observations, ({ period }) => period)];
  const largestCount = Math.max(...groups.map(([, group]) => group.length));
  const requiredCount = Math.min(Math.floor(stateCount / 2) + 1, largestCount);
  const sharedPeriods = groups
    .filter(([, group]) => group.length >= requiredCount)
    .map(([period]) => period);
  return sharedPeriods.sort().at(-1) ?? null;
}

/**
 * Each state's observation nearest to the ranking period, the newer on a tie. A state with none
 * within `toleranceMs` gets its newest one, unranked.
 */
export function chooseObservations<Item extends Observation>(
  observations: readonly Item[],
  toleranceMs: number,
  rankingPeriod = findRankingPeriod(observations),
): Map<string, RankingChoice<Item>> {
  const choices = new Map<string, RankingChoice<Item>>();
  if (rankingPeriod === null) return choices;

  const rankingMs = Date.parse(rankingPeriod);
  const getDistanceMs = ({ period }: Item): number => Math.abs(Date.parse(period) - rankingMs);

  for (const [country, group] of groupBy(observations, (item) => item.country)) {
    const newestFirst = group.sort((a, b) => Date.parse(b.period) - Date.parse(a.period));
    const [nearest] = newestFirst
      .filter((item) => getDistanceMs(item) <= toleranceMs)
      .sort((a, b) => getDistanceMs(a) - getDistanceMs(b));
    const observation = nearest ?? newestFirst[0];
    if (observation) choices.set(country, { observation, isRanked: nearest !== undefined });
  }
  return choices;
}
