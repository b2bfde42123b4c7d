import { useMemo } from 'react';
import { createGenerationQuery, createLoadQuery } from '../../../application/queries/generation';
import type { DatedRequest } from '../../../application/queries/matchesStep';
import { createDatedPriceQuery } from '../../../application/queries/prices';
import type { Query } from '../../../application/queries/Query';
import type { GenerationSample } from '../../../domain/generation/GenerationSample';
import type { LoadSample } from '../../../domain/generation/LoadSample';
import {
  listDailyDemand,
  listDailyOutput,
  listDailyPrices,
  type DailyMean,
} from '../../../domain/history/dailyMeans';
import {
  compareDay,
  findExtreme,
  needsEarlierDays,
  REFERENCE_DAY_COUNT,
} from '../../../domain/history/dayComparison';
import type { Country } from '../../../domain/places/Country';
import type { PricePoint } from '../../../domain/prices/PricePoint';
import { addDays } from '../../../domain/time/calendar';
import { RANGE_DAY_COUNTS } from '../../../domain/time/ranges';
import type { DayMeasure, DayMeasureId, DayReport } from '../../presenters/History/dayMeasures';
import { useMarketDate } from '../App/useMarketDate';
import { useZone } from '../Prices/useZone';
import { useQuery, type QueryResult } from '../Query/useQuery';

type MeasureReaders<Row> = [DayMeasureId, (rows: readonly Row[]) => DailyMean[]][];

interface DayMeasures {
  /** An undecided measure's `extreme` depends on days before those that were requested. */
  measures: (DayMeasure & { isUndecided: boolean })[];
  query: QueryResult;
}

/** The longest range that the API serves. */
const MAX_HISTORY_DAYS = 3650;

const MEASURE_ORDER: DayMeasureId[] = ['price', 'windAndSolar', 'demand', 'gasAndCoal'];

const PRICE_READERS: MeasureReaders<PricePoint> = [['price', listDailyPrices]];
const LOAD_READERS: MeasureReaders<LoadSample> = [['demand', listDailyDemand]];
const GENERATION_READERS: MeasureReaders<GenerationSample> = [
  ['windAndSolar', (rows): DailyMean[] => listDailyOutput(rows, 'windAndSolar')],
  ['gasAndCoal', (rows): DailyMean[] => listDailyOutput(rows, 'gasAndCoal')],
];

function useMeasuresOf<Row>(
  dailyQuery: Query<Row> | null,
  readers: MeasureReaders<Row>,
  date: string,
): DayMeasures {
  const query = useQuery(dailyQuery);
  const { rows, sourceIds } = query;
  const measures = useMemo(
    () =>
      readers.map(([id, listDays]) => {
        const days = listDays(rows);
        return {
          id,
          sourceIds,
          comparison: compareDay(days, date),
          extreme: findExtreme(days, date),
          isUndecided: needsEarlierDays(days, date),
        };
      }),
    [readers, rows, sourceIds, date],
  );
  return { measures, query };
}

function hasUndecidedMeasure({ measures }: DayMeasures): boolean {
  return measures.some(({ isUndecided }) => isUndecided);
}

/**
 * Loads the 30 days before `date`. A year, and then all history, is loaded only while `date` is
 * the highest or lowest of what has been loaded.
 */
function useDayMeasures<Row>(
  createQuery: (request: Required<DatedRequest<'day'>>) => Query<Row> | null,
  readers: MeasureReaders<Row>,
  date: string,
): DayMeasures {
  const createDailyQuery = (dayCount: number): Query<Row> | null =>
    createQuery({ from: addDays(date, -dayCount), to: date, step: 'day' });
  const recentQuery = createDailyQuery(REFERENCE_DAY_COUNT);
  const recent = useMeasuresOf(recentQuery, readers, date);
  const year = useMeasuresOf(
    hasUndecidedMeasure(recent) ? createDailyQuery(RANGE_DAY_COUNTS['1y']) : null,
    readers,
    date,
  );
  const all = useMeasuresOf(
    hasUndecidedMeasure(year) ? createDailyQuery(MAX_HISTORY_DAYS) : null,
    readers,
    date,
  );

  const measures = recent.measures.map((measure, index) => {
    const deciding = [recent, year].find((loaded) => !loaded.measures[index]!.isUndecided) ?? all;
    return { ...measure, extreme: deciding.measures[index]!.extreme };
  });
  return { measures: recentQuery && !recent.query.isWithheld ? measures : [], query: recent.query };
}

/** `report` is null until a measure has a value. Of today, only the price is whole. */
export function useDayReport(
  country: Country,
  date: string,
): { report: DayReport | null; queries: QueryResult[] } {
  const { zone } = useZone(country);
  const { code } = country;
  const hasEnded = date < useMarketDate();
  const datasets = [
    useDayMeasures((request) => createDatedPriceQuery(code, zone, request), PRICE_READERS, date),
    useDayMeasures(
      (request) => (hasEnded ? createGenerationQuery(code, request) : null),
      GENERATION_READERS,
      date,
    ),
    useDayMeasures(
      (request) => (hasEnded ? createLoadQuery(code, request) : null),
      LOAD_READERS,
      date,
    ),
  ];
  const measures = datasets
    .flatMap((dataset) => dataset.measures)
    .sort((a, b) => MEASURE_ORDER.indexOf(a.id) - MEASURE_ORDER.indexOf(b.id));
  return {
    report: measures.some(({ comparison }) => comparison)
      ? { date, country, zone, measures }
      : null,
    queries: datasets.map((dataset) => dataset.query),
  };
}
