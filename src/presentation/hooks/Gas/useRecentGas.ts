import { createRecentGasQuery } from '../../../application/queries/energyQueries';
import type { GasStorageDay } from '../../../domain/gas/GasStorageDay';
import { hasGasStorage } from '../../../domain/places/areas';
import { useQuery, type QueryResult } from '../Query/useQuery';

/** The last 30 gas days of a country or the EU. A country without storage sends no request. */
export function useRecentGas(area: string): QueryResult<GasStorageDay> {
  return useQuery(hasGasStorage(area) ? createRecentGasQuery(area) : null);
}
