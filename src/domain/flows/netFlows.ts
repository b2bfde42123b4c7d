import type { Coordinates } from '../places/Country';
import type { Flow } from './Flow';
import { groupBy } from '../shared/groupBy';
import { findGasPoint } from '../places/gasPoints';
import type { FlowDirection } from './dailyFlows';
import { sumBorderFlows } from './flowTotals';

/** What remains of both directions across a power border, or through one gas crossing. */
export interface NetFlow extends FlowDirection {
  id: string;
  /** Never negative. Null if a direction is missing, which leaves the net direction unknown. */
  value: number | null;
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

export function listNetFlows(flows: readonly Flow[]): NetFlow[] {
  return [...groupBy(flows, getCrossingId)].map(([id, crossingFlows]) => {
    const firstFlow = crossingFlows[0]!;
    const { fromArea, toArea } = firstFlow;
    const point = findPoint(firstFlow);
    const { net } = sumBorderFlows(crossingFlows, toArea);
    return net !== null && net < 0
      ? { id, point, fromArea: toArea, toArea: fromArea, value: -net }
      : { id, point, fromArea, toArea, value: net };
  });
}
