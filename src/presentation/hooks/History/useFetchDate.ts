import { getMarketDate } from '../../../domain/time/marketTime';
import { useMarketDate } from '../App/useMarketDate';
import type { QueryResult } from '../Query/useQuery';

/** The Central European day on which the response was fetched, or today while there is none. */
export function useFetchDate({ fetchedAtMs }: QueryResult): string {
  const today = useMarketDate();
  return fetchedAtMs === null ? today : getMarketDate(fetchedAtMs);
}
