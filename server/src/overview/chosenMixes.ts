import { findCurrentInterval, isRepresentative } from '../../../src/domain/generation/generation';
import type { UnrankedReason } from '../../../src/domain/ranking/OverviewRow';
import { isPartialDay } from '../../../src/domain/time/dayCoverage';
import {
  chooseObservations,
  findRankingPeriod,
  RANKING_TOLERANCE_MS,
} from '../../../src/domain/ranking/rankingPeriod';
import { groupBy } from '../../../src/domain/shared/groupBy';
import { addDays } from '../../../src/domain/time/calendar';
import { DAY_MS, floorInstant, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { getMarketDate } from '../../../src/domain/time/marketTime';
import type { Queryable } from '../database/pool';
import { GENERATION_MIXES, type StoredMix } from '../datasets/generation/generationMixes';
import { chooseRangeProviders } from '../datasets/rollups/readRange';
import { readRollups } from '../datasets/rollups/RollupTable';
import { EU_COUNTRY_CODES } from './figures';
import { getMarketRangeSpan } from '../../../src/domain/time/months';

/** The mix that a state's figure is taken from. */
export interface ChosenMix extends StoredMix {
  period: string;
  reason: UnrankedReason | null;
  /** The hour or day before, from the same provider. */
  previous?: ChosenMix;
}

/** Each state's representative hours, or all its hours if none of them is recent enough to be current. */
function selectCandidateHours<Hour extends StoredMix>(hours: readonly Hour[]): Hour[] {
  return [...groupBy(hours, (hour) => hour.country).values()].flatMap((stateHours) => {
    const currentHour = findCurrentInterval(stateHours)!;
    return isRepresentative(currentHour) ? stateHours.filter(isRepresentative) : stateHours;
  });
}

/** Each state's whole hour nearest to the ranking hour, from the provider of its 24h range. */
export async function readRankingHours(
  database: Queryable,
  countryCodes: readonly string[],
  nowMs: number,
): Promise<ChosenMix[]> {
  const providers = await chooseRangeProviders(database, GENERATION_MIXES, countryCodes, {
    range: '24h',
    toMs: nowMs,
  });
  const selections = providers.map((choice) => {
    const endMs = floorInstant(choice.reportedUntilMs, HOUR_MS);
    return { ...choice, startMs: endMs - DAY_MS, endMs };
  });
  const wholeHours = (await readRollups(database, GENERATION_MIXES, 'hour', selections))
    .filter(({ minutes }) => minutes * MINUTE_MS === HOUR_MS)
    .map((hour) => ({ period: new Date(hour.startMs).toISOString(), reason: null, ...hour }));
  const candidateHours = selectCandidateHours(wholeHours);
  // Only member states decide the hour, so that their figures do not depend on `countryCodes`.
  const rankingHour =
    findRankingPeriod(candidateHours.filter(({ country }) => EU_COUNTRY_CODES.includes(country))) ??
    findRankingPeriod(candidateHours);
  return [
    ...chooseObservations(candidateHours, RANKING_TOLERANCE_MS.hour, rankingHour).values(),
  ].map(({ observation, isRanked }) => ({
    ...observation,
    reason: isRanked ? null : 'other-period',
    previous: wholeHours.find(
      ({ country, startMs }) =>
        startMs === observation.startMs - HOUR_MS && country === observation.country,
    ),
  }));
}

/** Each state's mean of yesterday, from the provider of its 7d range. */
export async function readYesterday(
  database: Queryable,
  countryCodes: readonly string[],
  nowMs: number,
): Promise<ChosenMix[]> {
  const yesterday = addDays(getMarketDate(nowMs), -1);
  const span = getMarketRangeSpan({ from: addDays(yesterday, -1), to: yesterday });
  const providers = await chooseRangeProviders(database, GENERATION_MIXES, countryCodes, {
    range: '7d',
    toMs: nowMs,
  });
  const selections = providers.map((choice) => ({ ...choice, ...span }));
  const storedDays = await readRollups(database, GENERATION_MIXES, 'day', selections);
  const days = storedDays.map((day): ChosenMix => {
    const period = getMarketDate(day.startMs);
    return { ...day, period, reason: isPartialDay(period, day.minutes) ? 'partial' : null };
  });
  return days
    .filter(({ period }) => period === yesterday)
    .map((day) => ({
      ...day,
      previous: days.find(({ country, period }) => country === day.country && period < yesterday),
    }));
}
