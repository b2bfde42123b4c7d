import { getCountry } from '../../../src/domain/places/countries';
import type { OverviewFigure, OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import { rankCountries, type RankingMetric } from '../../../src/domain/ranking/ranking';
import { buildOverviewRow, NEWEST_GAS_DAY } from './fixtures';

export const RANKING_PERIODS: Record<RankingMetric, string> = {
  gasFill: NEWEST_GAS_DAY,
  daysOfSupply: NEWEST_GAS_DAY,
  renewableShare: '2027-01-07T11:00:00.000Z',
  renewableShareYesterday: '2027-01-06',
  carbon: '2027-01-07T11:00:00.000Z',
  carbonYesterday: '2027-01-06',
  price: '2027-01-07',
  petrol: '2027-01-04',
  diesel: '2027-01-04',
};

/** A number is a ranked value for the metric's usual period. */
export type FigureInput = number | Partial<OverviewFigure>;

/** Builds rows from each metric's figures by country code. */
export function buildOverview(
  figures: Partial<Record<RankingMetric, Record<string, FigureInput>>>,
) {
  const codes = new Set(Object.values(figures).flatMap(Object.keys));
  return [...codes].map((code) => {
    const entries = Object.entries(figures).flatMap(([metric, figuresByCode]) => {
      const input = figuresByCode[code];
      if (input === undefined) return [];
      const figure = typeof input === 'number' ? { value: input } : input;
      const period = figure.value === undefined ? null : RANKING_PERIODS[metric as RankingMetric];
      return [[metric, { period, ...figure }]];
    });
    return buildOverviewRow(code, Object.fromEntries(entries));
  });
}

/** A stand-in handler with figures for Austria, France, Germany and Poland. */
export function getOverview() {
  return {
    rows: buildOverview({
      gasFill: { AT: 68.5, FR: 55.7, DE: 61.8, PL: 81.7 },
      daysOfSupply: { AT: 400, FR: 72.4, DE: { value: 39.3, estimate: true }, PL: 32 },
      renewableShare: { AT: 78.2, FR: 28.9, DE: 62.4, PL: 21 },
      renewableShareYesterday: { AT: 70.1, FR: 23.9, DE: 71.5, PL: 33.8 },
      carbon: { AT: 118, FR: 27.3, DE: 376, PL: 702 },
      carbonYesterday: { AT: 151, FR: 38, DE: 292, PL: 594 },
      price: { AT: 105.58, FR: 59.2, DE: 85.4, PL: { reason: 'withheld' } },
      petrol: { AT: 1.574, FR: 1.788, DE: 1.742, PL: 1.423 },
      diesel: { AT: 1.701, FR: 1.69, DE: 1.659, PL: 1.45 },
    }),
    sourceIds: ['entsoe', 'eurostat', 'gie', 'oil-bulletin'],
  };
}

export const TEN_PINS = ['BE', 'BG', 'HR', 'CY', 'CZ', 'DK', 'EE', 'FI', 'GR', 'HU'];

export function buildRanking(metric: RankingMetric, figures: Record<string, FigureInput>) {
  return rankCountries(buildOverview({ [metric]: figures }), metric);
}

export function buildTrend(code: string, days: [date: string, value: number, ...Qualifier[]][]) {
  return {
    country: getCountry(code),
    zone: null,
    sourceIds: [code === 'DE' ? 'entsoe' : 'energy-charts'],
    points: days.map(([date, value, ...qualifiers]) => ({ date, value, qualifiers })),
  };
}

/** Gives one country's row a second zone, whose price differs from the default zone's by `figure`. */
export function addZonePrice(
  rows: readonly OverviewRow[],
  country: string,
  zone: string,
  figure: Partial<OverviewFigure>,
) {
  return rows.map((row) =>
    row.country === country ? { ...row, zonePrices: [{ ...row.price, ...figure, zone }] } : row,
  );
}
