import { useMemo } from 'react';
import { createFlowQuery } from '../../../application/queries/flows';
import type { Flow, FlowKind } from '../../../domain/flows/Flow';
import { getFlowDay, type FlowDay } from '../../../domain/flows/flowDay';
import { useDeviceTime } from '../App/useDeviceTime';
import { useQuery, type QueryResult } from '../Query/useQuery';

/** The flows of `chosenDate`, or of the latest complete day while no date is chosen. */
export function useFlowDay(
  kind: FlowKind,
  chosenDate: string | null,
): { query: QueryResult<Flow>; day: FlowDay | null } {
  const { nowMs } = useDeviceTime();
  const latestQuery = useQuery(createFlowQuery(kind));
  // The latest day is cached under its own key, so stepping back to it must also work offline.
  const isLatest = chosenDate === null || chosenDate === latestQuery.rows[0]?.date;
  const datedQuery = useQuery(isLatest ? null : createFlowQuery(kind, chosenDate));
  const query = isLatest ? latestQuery : datedQuery;
  const day = useMemo(() => getFlowDay(query.rows, nowMs), [query.rows, nowMs]);
  return { query, day };
}
