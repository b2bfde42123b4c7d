import { OVERVIEW_QUERY } from '../../../application/queries/ranking';
import { createGenerationQuery } from '../../../application/queries/generation';
import { createPriceQuery } from '../../../application/queries/prices';
import {
  compareCountries,
  needsOwnPrices,
  type ComparedCountry,
  type MetricComparison,
} from '../../../domain/ranking/comparison';
import { getMarketDate } from '../../../domain/time/marketTime';
import { useDeviceTime } from '../App/useDeviceTime';
import { useQueries, useQuery, type QueryResult } from '../Query/useQuery';

interface Comparison {
  queries: QueryResult[];
  /** A card's `getResult`. */
  getComparisons(): MetricComparison[] | null;
}

/** The overview's figures, completed from a country's own rows where it lacks them. */
export function useComparison(countries: readonly ComparedCountry[]): Comparison {
  const { nowMs } = useDeviceTime();
  const overview = useQuery(OVERVIEW_QUERY);
  const prices = useQueries(
    countries.map(({ country, zone }) =>
      zone && needsOwnPrices({ country, zone })
        ? createPriceQuery(country.code, zone, 'current')
        : null,
    ),
  );
  const generation = useQueries(
    countries.map(({ country }) =>
      !country.isEU && country.hasGeneration ? createGenerationQuery(country.code, '7d') : null,
    ),
  );
  const queries = [overview, ...prices, ...generation];

  function getComparisons(): MetricComparison[] | null {
    if (overview.rows.length === 0 || queries.some((query) => query.isLoading)) return null;
    const readings = countries.map((country, index) => ({
      ...country,
      prices: prices[index]!.rows,
      priceSourceIds: prices[index]!.sourceIds,
      isPriceWithheld: prices[index]!.isWithheld,
      generation: generation[index]!.rows,
      generationSourceIds: generation[index]!.sourceIds,
    }));
    return compareCountries(overview.rows, readings, getMarketDate(nowMs));
  }

  return { queries, getComparisons };
}
