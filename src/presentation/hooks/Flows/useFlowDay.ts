import { useMemo } from 'react';
import { createFlowQuery } from '../../../application/queries/flows';
import type { Flow, FlowKind } from '../../../domain/flows/Flow';
import { getFlowDay, type FlowDay } from '../../../domain/flows/flowDay';
import { getMarketDate, getMarketDayStart } from '../../../domain/time/marketTime';
import { useDeviceTime } from '../App/useDeviceTime';
import { useQuery, type QueryResult } from '../Query/useQuery';

/** The flows of `chosenDate`, or of the latest complete day while no date is chosen. */
export function useFlowDay(
  kind: FlowKind,
  chosenDate: string | null,
): { query: QueryResult<Flow>; day: FlowDay | null } {
  const { nowMs } = useDeviceTime();
  const latestDate = useQuery(createFlowQuery(kind), { isShown: false }).rows[0]?.date;
  // The latest day is cached under its own key, so stepping back to it must also work offline.
  const isLatest = chosenDate === null || chosenDate === latestDate;
  const query = useQuery(createFlowQuery(kind, isLatest ? undefined : chosenDate));
  const { rows, fetchedAtMs } = query;
  // The day depends on the clock's date only, so the map is not rebuilt at each tick.
  const todayStartMs = getMarketDayStart(getMarketDate(nowMs));
  const day = useMemo(
    () => (fetchedAtMs === null ? null : getFlowDay(rows, todayStartMs, fetchedAtMs)),
    [rows, todayStartMs, fetchedAtMs],
  );
  return { query, day };
}
