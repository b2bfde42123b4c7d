import { useMemo } from 'react';
import { createGasHistoryQuery } from '../../../application/queries/gas';
import type { GasStorageDay } from '../../../domain/gas/GasStorageDay';
import { getGasHistory, type GasHistory } from '../../../domain/gas/gasHistory';
import { useQuery, type QueryResult } from '../Query/useQuery';
import { useRecentGas } from './useRecentGas';

export interface AreaGas {
  area: string;
  recent: QueryResult<GasStorageDay>;
  past: QueryResult<GasStorageDay>;
  /** Null until the past years are at hand. */
  history: GasHistory | null;
}

/** The recent days and the past years of an area. One without storage sends no request. */
export function useGasHistory(area: string): AreaGas {
  const recent = useRecentGas(area);
  const past = useQuery(createGasHistoryQuery(area));
  const history = useMemo(() => getGasHistory(past.rows, recent.rows), [past.rows, recent.rows]);
  return { area, recent, past, history };
}
