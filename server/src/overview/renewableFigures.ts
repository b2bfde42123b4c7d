import {
  findCurrentInterval,
  isIncomplete,
  isRepresentative,
} from '../../../src/domain/generation/generation';
import type { Country } from '../../../src/domain/places/Country';
import type { OverviewFigure, UnrankedReason } from '../../../src/domain/ranking/OverviewRow';
import { getRequiredMinutes } from '../../../src/domain/time/dayCoverage';
import { createMissingFigure, createShareFigure } from '../../../src/domain/ranking/ranking';
import {
  chooseObservations,
  findRankingPeriod,
  RANKING_TOLERANCE_MS,
} from '../../../src/domain/ranking/rankingPeriod';
import { groupBy } from '../../../src/domain/shared/groupBy';
import { addDays } from '../../../src/domain/time/calendar';
import { DAY_MS, floorInstant, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import { getMarketDate, getMarketDaySpan } from '../../../src/domain/time/marketTime';
import type { Queryable } from '../database/pool';
import { GENERATION_MIXES, type StoredMix } from '../datasets/generation/generationMixes';
import { chooseRangeProviders } from '../datasets/rollups/readRange';
import { readRollups } from '../datasets/rollups/RollupTable';
import { EU_COUNTRY_CODES, type FigureGroup } from './figures';

/** The mix that a state's figure is taken from. */
interface ChosenMix extends StoredMix {
  period: string;
  reason: UnrankedReason | null;
}

/** Each state's representative hours, or all its hours if none of them is recent enough to be current. */
function selectCandidateHours<Hour extends StoredMix>(hours: readonly Hour[]): Hour[] {
  return [...groupBy(hours, (hour) => hour.country).values()].flatMap((stateHours) => {
    const currentHour = findCurrentInterval(stateHours)!;
    return isRepresentative(currentHour) ? stateHours.filter(isRepresentative) : stateHours;
  });
}

/** Each state's whole hour nearest to the ranking hour, from the provider of its 24h range. */
async function readRankingHours(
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
    .map((hour) => ({ period: new Date(hour.startMs).toISOString(), ...hour }));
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
  }));
}

/** Each state's mean of yesterday, from the provider of its 7d range. */
async function readYesterday(
  database: Queryable,
  countryCodes: readonly string[],
  nowMs: number,
): Promise<ChosenMix[]> {
  const yesterday = addDays(getMarketDate(nowMs), -1);
  const span = getMarketDaySpan(yesterday);
  const requiredMinutes = getRequiredMinutes(yesterday);
  const providers = await chooseRangeProviders(database, GENERATION_MIXES, countryCodes, {
    range: '7d',
    toMs: nowMs,
  });
  const selections = providers.map((choice) => ({ ...choice, ...span }));
  return (await readRollups(database, GENERATION_MIXES, 'day', selections)).map((day) => ({
    ...day,
    period: yesterday,
    reason: day.minutes < requiredMinutes ? 'partial' : null,
  }));
}

function getShareFigure(mixes: readonly ChosenMix[], country: Country): OverviewFigure {
  const chosen = mixes.find((mix) => mix.country === country.code);
  if (!chosen) return createMissingFigure('no-data');
  return createShareFigure(chosen.mix, {
    period: chosen.period,
    reason: isIncomplete(chosen) ? 'incomplete' : chosen.reason,
    sources: [chosen.provider],
  });
}

function getDayShareFigure(days: readonly ChosenMix[], country: Country): OverviewFigure {
  const figure = getShareFigure(days, country);
  const minutes = days.find((day) => day.country === country.code)?.minutes;
  return figure.value === null ? figure : { ...figure, minutes };
}

export async function readRenewableFigures(
  database: Queryable,
  countryCodes: readonly string[],
  nowMs: number,
): Promise<FigureGroup<'renewableShare' | 'renewableShareYesterday'>> {
  const [hours, days] = await Promise.all([
    readRankingHours(database, countryCodes, nowMs),
    readYesterday(database, countryCodes, nowMs),
  ]);
  return {
    sources: [...hours, ...days].map((mix) => mix.provider),
    getFigures: (country) => ({
      renewableShare: getShareFigure(hours, country),
      renewableShareYesterday: getDayShareFigure(days, country),
    }),
  };
}
