import { createRecentGasQuery } from '../../../application/queries/gas';
import type { GasStorageDay } from '../../../domain/gas/GasStorageDay';
import { useQuery, type QueryResult } from '../Query/useQuery';

/** The last 30 gas days of a country or the EU. A country without storage sends no request. */
export function useRecentGas(area: string): QueryResult<GasStorageDay> {
  return useQuery(createRecentGasQuery(area));
}
