import { useMemo } from 'react';
import { COAL_QUERY, createFacilityQuery, OIL_QUERY } from '../../../application/queries/reserves';
import type { Reserve, ReserveLayer } from '../../../domain/reserves/Reserve';
import {
  listCoalReserves,
  listGasReserves,
  listOilReserves,
} from '../../../domain/reserves/reserves';
import { useQuery, type QueryResult } from '../Query/useQuery';

export interface LayerData {
  reserves: Reserve[];
  queries: QueryResult[];
  /** The sources of everything in the layer. */
  sourceIds: string[];
  /** The sources of its levels and stocks, without that of the terminals' positions. */
  figureSourceIds: string[];
}

/** Requests only what `layer` shows. */
export function useReserves(layer: ReserveLayer): LayerData {
  const storages = useQuery(layer === 'gas' ? createFacilityQuery('gas_storage') : null);
  const terminals = useQuery(layer === 'oil' ? createFacilityQuery('oil_terminal') : null);
  const oil = useQuery(layer === 'oil' ? OIL_QUERY : null);
  const coal = useQuery(layer === 'coal' ? COAL_QUERY : null);

  const reserves = useMemo(() => {
    if (layer === 'gas') return listGasReserves(storages.rows);
    if (layer === 'coal') return listCoalReserves(coal.rows);
    // Until the terminals arrive, every state would get a landlocked state's marker.
    return terminals.isLoading ? [] : listOilReserves(terminals.rows, oil.rows);
  }, [layer, storages.rows, coal.rows, terminals.isLoading, terminals.rows, oil.rows]);

  const figureSourceIds = [storages, oil, coal].flatMap((query) => query.sourceIds);
  return {
    reserves,
    queries: [storages, terminals, oil, coal],
    sourceIds: [...figureSourceIds, ...terminals.sourceIds],
    figureSourceIds,
  };
}
