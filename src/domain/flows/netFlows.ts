import type { Coordinates } from '../places/Country';
import { findGasPoint } from '../places/gasPoints';
import { groupBy } from '../shared/groupBy';
import type { FlowDirection } from './dailyFlows';
import type { Flow } from './Flow';
import type { FlowDay } from './flowDay';
import { sumBorderFlows } from './flowTotals';

/** What remains of both directions across a power border, or through one gas crossing. */
export interface NetFlow extends FlowDirection {
  id: string;
  /** Never negative. Null if a direction is missing, which leaves the net direction unknown. */
  value: number | null;
  /** Whether `value` lacks one of the crossing's points, or a part of the day. */
  isPartial: boolean;
  point: Coordinates | undefined;
}

function findPoint({ pointId }: Flow): Coordinates | undefined {
  return pointId === null ? undefined : findGasPoint(pointId);
}

/** Points on one spot between the same two areas are one crossing, since their lines coincide. */
function getCrossingId(flow: Flow): string {
  const border = [flow.fromArea, flow.toArea].sort().join('-');
  const point = findPoint(flow);
  return point ? `${border} ${point.lat},${point.lon}` : border;
}

export function listNetFlows({ flows, shortFlows }: FlowDay): NetFlow[] {
  return [...groupBy(flows, getCrossingId)].map(([id, crossingFlows]) => {
    const firstFlow = crossingFlows[0]!;
    const { fromArea, toArea } = firstFlow;
    const point = findPoint(firstFlow);
    const hasGap = crossingFlows.some((flow) => flow.value === null || shortFlows.has(flow));
    const reportedNet = sumBorderFlows(crossingFlows, toArea).net;
    // An idle part says nothing about the direction of the part that is not reported.
    const net = hasGap && reportedNet === 0 ? null : reportedNet;
    const isPartial = hasGap && net !== null;
    return net !== null && net < 0
      ? { id, point, isPartial, fromArea: toArea, toArea: fromArea, value: -net }
      : { id, point, isPartial, fromArea, toArea, value: net };
  });
}
