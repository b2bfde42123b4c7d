import type { Flow } from './Flow';
import { subtractDecimal } from '../shared/decimal';
import { groupBy } from '../shared/groupBy';
import { removeBinaryError } from '../shared/precision';

/** Gross imports and exports, and `net = imports - exports`. */
export interface FlowTotals {
  imports: number | null;
  exports: number | null;
  net: number | null;
}

export interface BorderFlows extends FlowTotals {
  neighbour: string;
  flows: Flow[];
}

export const MISSING_TOTALS: FlowTotals = { imports: null, exports: null, net: null };

function sumReported(values: readonly (number | null)[]): number | null {
  const reported = values.filter((value) => value !== null);
  if (reported.length <= 1) return reported[0] ?? null;
  return removeBinaryError(reported.reduce((sum, value) => sum + value));
}

function toTotals(imports: number | null, exports: number | null): FlowTotals {
  return { imports, exports, net: subtractDecimal(imports, exports) };
}

export function hasMissingFlow(flows: readonly Flow[]): boolean {
  return flows.some((flow) => flow.value === null);
}

/**
 * The totals of one border's `flows`, seen from `area`. A direction with no value is missing if the
 * border has a null row. Otherwise it is idle: some operators send no row for that direction.
 */
export function sumBorderFlows(flows: readonly Flow[], area: string): FlowTotals {
  const fallback = hasMissingFlow(flows) ? null : 0;
  const sumDirection = (end: 'fromArea' | 'toArea'): number | null =>
    sumReported(flows.filter((flow) => flow[end] === area).map((flow) => flow.value)) ?? fallback;
  return toTotals(sumDirection('toArea'), sumDirection('fromArea'));
}

/** One entry per neighbour, from the largest net import to the largest net export, then missing. */
export function listBorders(flows: readonly Flow[], area: string): BorderFlows[] {
  const flowsByNeighbour = groupBy(
    flows.filter((flow) => flow.fromArea === area || flow.toArea === area),
    (flow) => (flow.fromArea === area ? flow.toArea : flow.fromArea),
  );
  const getOrder = ({ net }: FlowTotals): number => net ?? Number.MIN_SAFE_INTEGER;
  return [...flowsByNeighbour]
    .map(([neighbour, borderFlows]) => ({
      neighbour,
      flows: borderFlows,
      ...sumBorderFlows(borderFlows, area),
    }))
    .sort((a, b) => getOrder(b) - getOrder(a));
}

/** Adds up what is reported. */
export function sumBorders(borders: readonly FlowTotals[]): FlowTotals {
  return toTotals(
    sumReported(borders.map((border) => border.imports)),
    sumReported(borders.map((border) => border.exports)),
  );
}

/** The largest absolute net, for scaling bars. */
export function getLargestNet(totals: readonly FlowTotals[]): number {
  return Math.max(0, ...totals.flatMap(({ net }) => (net === null ? [] : Math.abs(net))));
}
