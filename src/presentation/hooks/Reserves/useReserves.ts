import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import {
  COAL_QUERY,
  createFacilityQuery,
  NATIONAL_LNG_QUERIES,
  OIL_QUERY,
} from '../../../application/queries/reserves';
import type { LngDay } from '../../../domain/gas/LngDay';
import type { Reserve, ReserveLayer } from '../../../domain/reserves/Reserve';
import {
  listCoalReserves,
  listGasReserves,
  listLngReserves,
  listOilReserves,
} from '../../../domain/reserves/reserves';
import { useQueries, useQuery, type QueryResult } from '../Query/useQuery';

export interface LayerData {
  reserves: Reserve[];
  queries: QueryResult[];
  /** Whether all national figures have arrived, so that a country without one has none. */
  hasNationalFigures: boolean;
  /** The sources of everything in the layer. */
  sourceIds: string[];
  /** The sources of its levels and stocks, without that of the terminals' positions. */
  figureSourceIds: string[];
}

function listRows(results: readonly QueryResult<LngDay>[]): LngDay[] {
  return results.flatMap(({ rows }) => rows);
}

/** Requests only what `layer` shows. */
export function useReserves(layer: ReserveLayer): LayerData {
  const storages = useQuery(layer === 'gas' ? createFacilityQuery('gas_storage') : null);
  const terminals = useQuery(layer === 'oil' ? createFacilityQuery('oil_terminal') : null);
  const oil = useQuery(layer === 'oil' ? OIL_QUERY : null);
  const coal = useQuery(layer === 'coal' ? COAL_QUERY : null);
  const lngTerminals = useQuery(layer === 'lng' ? createFacilityQuery('lng_terminal') : null);
  const nationalLng = useQueries(layer === 'lng' ? NATIONAL_LNG_QUERIES : []);
  const lngRows = useShallow(listRows)(nationalLng);

  const reserves = useMemo(() => {
    if (layer === 'lng') return listLngReserves(lngTerminals.rows, lngRows);
    if (layer === 'gas') return listGasReserves(storages.rows);
    if (layer === 'coal') return listCoalReserves(coal.rows);
    // Until the terminals arrive, every state would get a landlocked state's marker.
    return terminals.isLoading ? [] : listOilReserves(terminals.rows, oil.rows);
  }, [
    layer,
    storages.rows,
    coal.rows,
    terminals.isLoading,
    terminals.rows,
    oil.rows,
    lngTerminals.rows,
    lngRows,
  ]);

  const figureQueries = [storages, oil, coal, lngTerminals, ...nationalLng];
  const figureSourceIds = [...new Set(figureQueries.flatMap((query) => query.sourceIds))];
  return {
    reserves,
    queries: [...figureQueries, terminals],
    hasNationalFigures:
      reserves.some((reserve) => !('facility' in reserve)) &&
      nationalLng.every((query) => query.hasResponse),
    sourceIds: [...figureSourceIds, ...terminals.sourceIds],
    figureSourceIds,
  };
}
