import { greatest } from 'd3-array';
import type { OverviewFigure } from '../../../src/domain/ranking/OverviewRow';
import type { FuelPrice } from '../../../src/domain/fuel/FuelPrice';
import type { Fuel } from '../../../src/domain/fuel/fuel';
import { createMissingFigure } from '../../../src/domain/ranking/ranking';
import {
  chooseObservations,
  RANKING_TOLERANCE_MS,
} from '../../../src/domain/ranking/rankingPeriod';
import type { Queryable } from '../database/pool';
import { readNewestFuelPrices } from '../datasets/fuel/fuelStore';
import { addChange } from './change';
import { EU_COUNTRY_CODES, type FigureGroup } from './figures';

/** How many of each state's newest bulletins are searched for a shared week. */
const CANDIDATE_BULLETIN_COUNT = 8;

function mapFiguresByCountry(
  prices: readonly FuelPrice[],
  field: Fuel['field'],
): Map<string, OverviewFigure> {
  const observations = prices
    .map((price) => ({ country: price.country, period: price.weekDate, value: price[field] }))
    .filter(({ value }) => value !== null);
  const figures = new Map<string, OverviewFigure>();
  for (const [country, choice] of chooseObservations(observations, RANKING_TOLERANCE_MS.week)) {
    const { value, period } = choice.observation;
    const reason = choice.isRanked ? null : 'other-period';
    const earlierWeeks = observations.filter(
      (week) => week.country === country && week.period < period,
    );
    const previous = greatest(earlierWeeks, (week) => week.period);
    figures.set(country, addChange({ value, period, estimate: false, reason }, previous));
  }
  return figures;
}

export async function readFuelFigures(
  database: Queryable,
): Promise<FigureGroup<'petrol' | 'diesel'>> {
  const prices = await readNewestFuelPrices(database, EU_COUNTRY_CODES, CANDIDATE_BULLETIN_COUNT);
  const petrolFigures = mapFiguresByCountry(prices, 'petrolEurPerL');
  const dieselFigures = mapFiguresByCountry(prices, 'dieselEurPerL');
  return {
    sources: prices.length > 0 ? ['oil-bulletin'] : [],
    getFigures: ({ code }) => ({
      petrol: petrolFigures.get(code) ?? createMissingFigure('no-data'),
      diesel: dieselFigures.get(code) ?? createMissingFigure('no-data'),
    }),
  };
}
