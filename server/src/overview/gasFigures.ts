import type { GasStorageDay } from '../../../src/domain/gas/GasStorageDay';
import type { OverviewFigure, UnrankedReason } from '../../../src/domain/ranking/OverviewRow';
import { groupBy } from '../../../src/domain/shared/groupBy';
import { EU_COUNTRIES } from '../../../src/domain/places/countries';
import { getDaysOfSupply } from '../../../src/domain/gas/daysOfSupply';
import { getNewestFill } from '../../../src/domain/gas/gasFill';
import { removeBinaryError } from '../../../src/domain/shared/precision';
import { createMissingFigure } from '../../../src/domain/ranking/ranking';
import {
  chooseObservations,
  RANKING_TOLERANCE_MS,
} from '../../../src/domain/ranking/rankingPeriod';
import { findTargetReachedDay } from '../../../src/domain/gas/storageTarget';
import { addDays } from '../../../src/domain/time/calendar';
import { getGasDay } from '../../../src/domain/time/marketTime';
import type { Queryable } from '../database/pool';
import {
  listGasSources,
  readGasStorageAreas,
  type GasStorageQuery,
} from '../datasets/gas/readGasStorage';
import { addChange } from './change';
import type { FigureGroup } from './figures';

/** How far before each state's newest gas day a shared one is searched for. */
const CANDIDATE_DAYS = 14;

/** 1 October to 1 December, the longest history that a figure needs. */
const TARGET_WINDOW_DAYS = 62;

const STORAGE_COUNTRY_CODES = EU_COUNTRIES.filter(({ hasStorage }) => hasStorage).map(
  ({ code }) => code,
);

type GasFigureName =
  | 'gasFill'
  | 'gasInStorage'
  | 'gasFillVsYearAgo'
  | 'gasYearlyUse'
  | 'gasTargetReached'
  | 'daysOfSupply';

type GasFigures = Record<GasFigureName, OverviewFigure>;

function createMissingGasFigures(reason: UnrankedReason): GasFigures {
  const figure = createMissingFigure(reason);
  return {
    gasFill: figure,
    gasInStorage: figure,
    gasFillVsYearAgo: figure,
    gasYearlyUse: figure,
    gasTargetReached: figure,
    daysOfSupply: figure,
  };
}

function getSupplyFigure(
  days: readonly GasStorageDay[],
  reason: UnrankedReason | null,
): OverviewFigure {
  const supply = getDaysOfSupply(days);
  if (!supply || supply.days === null) return createMissingFigure('no-consumption');
  return {
    value: supply.days,
    period: supply.gasDay,
    estimate: supply.isEstimate,
    reason,
    sources: listGasSources(supply.consumptionBases),
    dividend: supply.gasInStorageTWh,
    divisor: removeBinaryError(supply.divisorTWhPerDay),
  };
}

/** `days` are one state's, and end on the gas day to show. */
function getGasFigures(days: readonly GasStorageDay[], isRanked: boolean): GasFigures {
  const fill = getNewestFill(days);
  if (!fill) return createMissingGasFigures('no-data');

  const reason = isRanked ? null : 'other-period';
  const toFigure = (day: GasStorageDay | null, value: number | null = null): OverviewFigure =>
    day && value !== null
      ? { value, period: day.gasDay, estimate: day.estimated ?? false, reason }
      : createMissingFigure('no-data');
  const reachedDay = findTargetReachedDay(days, fill.gasDay);
  return {
    gasFill: {
      ...toFigure(fill, fill.fullPct),
      dividend: fill.gasInStorageTWh ?? undefined,
      divisor: fill.workingGasVolumeTWh ?? undefined,
    },
    gasInStorage: toFigure(fill, fill.gasInStorageTWh),
    gasFillVsYearAgo: toFigure(fill, fill.pointsVsYearAgo),
    gasYearlyUse: toFigure(fill, fill.yearlyUseTWh),
    gasTargetReached: toFigure(reachedDay, reachedDay?.fullPct),
    daysOfSupply: getSupplyFigure(days, reason),
  };
}

/** Compares each daily figure with that of the gas day before, which is the last of `earlierDays`. */
function addGasChanges(figures: GasFigures, earlierDays: readonly GasStorageDay[]): GasFigures {
  const earlierFigures = getGasFigures(earlierDays, false);
  function compareFigure(name: GasFigureName): OverviewFigure {
    const [figure, earlier] = [figures[name], earlierFigures[name]];
    const isDayBefore = figure.period !== null && earlier.period === addDays(figure.period, -1);
    return isDayBefore ? addChange(figure, earlier) : figure;
  }
  return {
    ...figures,
    gasFill: compareFigure('gasFill'),
    gasInStorage: compareFigure('gasInStorage'),
    daysOfSupply: compareFigure('daysOfSupply'),
  };
}

export async function readGasFigures(
  database: Queryable,
  nowMs: number,
): Promise<FigureGroup<GasFigureName>> {
  const { rows: queries } = await database.query<GasStorageQuery>(
    `SELECT requested.area, newest.gas_day - $3::integer AS "from", newest.gas_day AS "to"
     FROM unnest($1::text[]) AS requested (area)
     CROSS JOIN LATERAL (
       SELECT gas_day FROM gas_storage_days
       WHERE area = requested.area AND gas_day <= $2 AND full_pct IS NOT NULL
       ORDER BY gas_day DESC
       LIMIT 1
     ) AS newest`,
    [STORAGE_COUNTRY_CODES, getGasDay(nowMs), CANDIDATE_DAYS + TARGET_WINDOW_DAYS],
  );
  const { rows, sources } = await readGasStorageAreas(database, queries);
  const daysByCountry = groupBy(rows, (row) => row.area);
  const observations = queries.flatMap(({ area, to }) => {
    const firstCandidateDay = addDays(to, -CANDIDATE_DAYS);
    return (daysByCountry.get(area) ?? [])
      .filter((day) => day.fullPct !== null && day.gasDay >= firstCandidateDay)
      .map((day) => ({ country: area, period: day.gasDay }));
  });
  const choices = chooseObservations(observations, RANKING_TOLERANCE_MS.gasDay);

  return {
    sources,
    getFigures({ code, hasStorage }) {
      if (!hasStorage) return createMissingGasFigures('no-storage');
      const [days, choice] = [daysByCountry.get(code), choices.get(code)];
      if (!days || !choice) return createMissingGasFigures('no-data');
      const shownDays = days.filter((day) => day.gasDay <= choice.observation.period);
      return addGasChanges(getGasFigures(shownDays, choice.isRanked), shownDays.slice(0, -1));
    },
  };
}
