import { EU_AREA } from '../../../src/domain/places/areas';
import { EU_COUNTRIES } from '../../../src/domain/places/countries';
import { addDays, addMonths, getMonth } from '../../../src/domain/time/calendar';
import { getMarketDate } from '../../../src/domain/time/marketTime';
import { roundTo } from '../model/math';
import type { SampleContext } from '../model/SampleContext';
import { EUROSTAT_DATASETS, type EurostatDataset } from './eurostatDatasets';
import { createJsonResponse, InvalidRequestError, type StandInProvider } from './StandInProvider';

const HISTORY_MONTH_COUNT = 120;

const CONTROL_PARAMETERS = [
  'format',
  'lang',
  'lastTimePeriod',
  'sinceTimePeriod',
  'untilTimePeriod',
];

const AREAS_BY_GEO = new Map([
  ['EU27_2020', EU_AREA],
  ...EU_COUNTRIES.map(({ code }) => [code === 'GR' ? 'EL' : code, code] as const),
  ['NO', 'NO'],
]);

interface Period {
  code: string;
  lastMonth: string;
}

interface Dimension {
  name: string;
  codes: string[];
}

interface JsonStatDataset extends Record<string, unknown> {
  size: number[];
}

function createQueryError(status: number, id: number, label: string): InvalidRequestError {
  return new InvalidRequestError(createJsonResponse(status, { error: [{ status, id, label }] }));
}

/** The time axis ends one period after the newest value, as it usually does at Eurostat. */
function listPeriods({ frequency }: EurostatDataset, newestMonth: string): Period[] {
  const lastMonth = addMonths(newestMonth, frequency === 'M' ? 1 : 6);
  const months = Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) =>
    addMonths(lastMonth, index + 1 - HISTORY_MONTH_COUNT),
  );
  if (frequency === 'M') return months.map((month) => ({ code: month, lastMonth: month }));
  return months
    .filter((month) => /-(06|12)$/.test(month))
    .map((month) => ({
      code: month.replace('-06', '-S1').replace('-12', '-S2'),
      lastMonth: month,
    }));
}

function selectPeriods(periods: Period[], query: URLSearchParams): Period[] {
  const [count, since, until] = ['lastTimePeriod', 'sinceTimePeriod', 'untilTimePeriod'].map(
    (name) => query.get(name),
  );
  if (count && (since || until)) {
    throw createQueryError(400, 140, 'INVALID_QUERY: Conflicting time parameters');
  }
  if (count) return periods.slice(-Number(count));
  return periods.filter(({ code }) => (!since || code >= since) && (!until || code <= until));
}

/** An unknown code is dropped silently, and an unknown dimension is refused. */
function selectDimensions(dataset: EurostatDataset, query: URLSearchParams): Dimension[] {
  const available = {
    freq: [dataset.frequency],
    ...dataset.dimensions,
    geo: [...AREAS_BY_GEO.keys()],
  };
  for (const name of query.keys()) {
    if (name in available || CONTROL_PARAMETERS.includes(name)) continue;
    const label = `INVALID_QUERY_DIMENSION: Dimension "${name.toUpperCase()}" is not defined`;
    throw createQueryError(400, 150, label);
  }
  return Object.entries(available).map(([name, codes]) => ({
    name,
    codes: codes.filter((code) => !query.has(name) || query.getAll(name).includes(code)),
  }));
}

/** Every combination of codes, with the last dimension running fastest. */
function listCombinations([first, ...others]: Dimension[]): Record<string, string>[] {
  if (!first) return [{}];
  const combinations = listCombinations(others);
  return first.codes.flatMap((code) =>
    combinations.map((rest) => ({ [first.name]: code, ...rest })),
  );
}

export function buildJsonStat(
  dataset: EurostatDataset,
  query: URLSearchParams,
  { seed, nowMs }: SampleContext,
): JsonStatDataset {
  const today = getMarketDate(nowMs);
  const newestMonth = addMonths(getMonth(today), -dataset.lagMonths);
  const periods = selectPeriods(listPeriods(dataset, newestMonth), query);
  const selectedDimensions = selectDimensions(dataset, query);
  const values = listCombinations(selectedDimensions).flatMap((codes) =>
    periods.map(({ lastMonth: month }) => {
      const area = AREAS_BY_GEO.get(codes.geo ?? '');
      if (!area || month > newestMonth) return null;
      return dataset.getValue({ codes, area, month, isNewestPeriod: month === newestMonth }, seed);
    }),
  );
  const dimensions = [
    ...selectedDimensions,
    { name: 'time', codes: periods.map(({ code }) => code) },
  ];
  return {
    version: '2.0',
    class: 'dataset',
    label: dataset.label,
    source: 'ESTAT',
    updated: `${addDays(today, -1)}T23:00:00+0100`,
    value: Object.fromEntries(
      values.flatMap((value, index) => (value === null ? [] : [[index, roundTo(value, 4)]])),
    ),
    id: dimensions.map(({ name }) => name),
    size: dimensions.map(({ codes }) => codes.length),
    dimension: Object.fromEntries(
      dimensions.map(({ name, codes }) => {
        const index = Object.fromEntries(codes.map((code, position) => [code, position]));
        const label = Object.fromEntries(codes.map((code) => [code, code]));
        return [name, { label: name, category: { index, label } }];
      }),
    ),
  };
}

export const eurostatStandIn: StandInProvider<'eurostat'> = {
  buildSettings: (baseUrl) => ({ EUROSTAT_URL: baseUrl }),

  // Eurostat states no rate limit.
  createRateLimiter: () => () => null,

  handleRequest({ path, query }, context) {
    const dataset = EUROSTAT_DATASETS[path.slice(1)];
    if (!dataset) throw createQueryError(404, 100, `ERR_NOT_FOUND_4: No dataset at ${path}`);
    const body = buildJsonStat(dataset, query, context);
    const response = createJsonResponse(200, body);
    // A dimension with no known code still gets status 200.
    if (body.size.includes(0)) throw new InvalidRequestError(response);
    return response;
  },
};
