import { flowSchema, type Flow, type FlowKind } from '../../domain/flows/Flow';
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
