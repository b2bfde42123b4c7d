import { subtractDecimal } from '../shared/decimal';
import { groupBy } from '../shared/groupBy';
import { removeBinaryError } from '../shared/precision';
import type { Flow } from './Flow';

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

export interface PointFlows extends FlowTotals {
  pointId: string;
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
 * The totals of one border's `flows`, seen from `area`. A direction with no value is idle, since some
 * operators send no row for it. It is missing if the power border, or every gas point, has a null row.
 */
export function sumBorderFlows(flows: readonly Flow[], area: string): FlowTotals {
  const flowsByPoint = groupBy(flows, (flow) => flow.pointId);
  const fallback = [...flowsByPoint.values()].every(hasMissingFlow) ? null : 0;
  const sumDirection = (end: 'fromArea' | 'toArea'): number | null =>
    sumReported(flows.filter((flow) => flow[end] === area).map((flow) => flow.value)) ?? fallback;
  return toTotals(sumDirection('toArea'), sumDirection('fromArea'));
}

/** The largest net in either direction comes first, and a missing net last. */
function compareNetSizes(a: FlowTotals, b: FlowTotals): number {
  const getSize = ({ net }: FlowTotals): number => (net === null ? -1 : Math.abs(net));
  return getSize(b) - getSize(a);
}

/** One entry per neighbour, in the order of `compareNetSizes`. */
export function listBorders(flows: readonly Flow[], area: string): BorderFlows[] {
  const flowsByNeighbour = groupBy(
    flows.filter((flow) => flow.fromArea === area || flow.toArea === area),
    (flow) => (flow.fromArea === area ? flow.toArea : flow.fromArea),
  );
  return [...flowsByNeighbour]
    .map(([neighbour, borderFlows]) => ({
      neighbour,
      flows: borderFlows,
      ...sumBorderFlows(borderFlows, area),
    }))
    .sort(compareNetSizes);
}

/** The gas points or LNG terminals among one border's `flows`, in the order of `compareNetSizes`. */
export function listPoints(flows: readonly Flow[], area: string): PointFlows[] {
  return [...groupBy(flows, (flow) => flow.pointId)]
    .flatMap(([pointId, pointFlows]) =>
      pointId === null ? [] : { pointId, ...sumBorderFlows(pointFlows, area) },
    )
    .sort(compareNetSizes);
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
