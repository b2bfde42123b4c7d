import { flowSchema, type Flow, type FlowKind } from '../../domain/flows/Flow';
import { hasFlowBalance } from '../../domain/flows/flowBalance';
import { getFirstMonthlyFlowDate } from '../../domain/flows/monthlyBalances';
import { FRESHNESS_MS, type Query } from './Query';

/** Without `date`, the newest complete day. */
export function createFlowQuery(kind: FlowKind, date?: string): Query<Flow> {
  return {
    key: `flows/${kind}/${date ?? 'newest'}`,
    freshForMs: FRESHNESS_MS.live,
    rowSchema: flowSchema,
    fetchRows: (api) => api.getFlows({ kind, date }),
    matchesRequest: (rows) =>
      rows.every((row) => row.kind === kind && row.date === (date ?? rows.at(-1)!.date)),
  };
}

/** The daily flows on the area's borders, for `listMonthlyBalances`. */
export function createMonthlyFlowQuery(kind: FlowKind, area: string): Query<Flow> | null {
  if (!hasFlowBalance(kind, area)) return null;
  return {
    key: `flows/${kind}/${area}/months`,
    freshForMs: FRESHNESS_MS.daily,
    rowSchema: flowSchema,
    fetchRows: (api, nowMs) =>
      api.getFlows({ kind, country: area, from: getFirstMonthlyFlowDate(kind, nowMs) }),
    matchesRequest(rows, requestedAtMs) {
      const from = getFirstMonthlyFlowDate(kind, requestedAtMs);
      return rows.every(
        (row) =>
          row.kind === kind && row.date >= from && (row.fromArea === area || row.toArea === area),
      );
    },
  };
}
