import type { FlowKind } from '../../domain/flows/Flow';
import type { FlowDay } from '../../domain/flows/flowDay';
import { listNetFlows, type NetFlow } from '../../domain/flows/netFlows';
import { findArea, LNG_AREA, NEIGHBOURS } from '../../domain/places/areas';
import { COUNTRIES } from '../../domain/places/countries';
import type { Coordinates } from '../../domain/places/Country';
import { groupBy } from '../../domain/shared/groupBy';
import { getLngApproach } from './lngApproaches';
import type { LineTone, MapScene, SceneLine, SceneMarker } from './MapScene';
import { separateMarkers } from './separateMarkers';

/** The flow that gets the widest line. It is fixed, so that days can be compared. */
export const WIDEST_FLOWS: Record<FlowKind, number> = { power: 4000, gas: 1000 };

const MIN_LINE_WIDTH = 1;
const MAX_LINE_WIDTH = 7;
const BADGE_SIZE = { radius: 7, width: 20 };
const SHIP_RADIUS = 8;

/** San Marino's badge would cover Italy's. */
const UNLABELLED_AREA_CODE = 'SM';

const DRAWING_ORDER: LineTone[] = ['missing', 'dimmed', 'plain', 'export', 'import'];

export function getLineWidth(kind: FlowKind, value: number): number {
  const fraction = Math.min(value / WIDEST_FLOWS[kind], 1);
  return MIN_LINE_WIDTH + fraction * (MAX_LINE_WIDTH - MIN_LINE_WIDTH);
}

function findEndPosition(area: string, { point }: NetFlow): Coordinates | undefined {
  return area === LNG_AREA ? point && getLngApproach(point) : findArea(area)?.centroid;
}

function getTone(flow: NetFlow, selectedArea: string | null): LineTone {
  if (flow.value === null) return 'missing';
  if (selectedArea === null) return 'plain';
  if (flow.toArea === selectedArea) return 'import';
  return flow.fromArea === selectedArea ? 'export' : 'dimmed';
}

/** Null for an area or a terminal whose position this release does not know. */
function buildLine(kind: FlowKind, flow: NetFlow, selectedArea: string | null): SceneLine | null {
  const start = findEndPosition(flow.fromArea, flow);
  const end = findEndPosition(flow.toArea, flow);
  if (!start || !end) return null;
  return {
    id: flow.id,
    path: flow.point ? [start, flow.point, end] : [start, end],
    width: flow.value === null ? MIN_LINE_WIDTH : getLineWidth(kind, flow.value),
    tone: getTone(flow, selectedArea),
    isPartial: flow.isPartial,
  };
}

function listAreaMarkers(flows: readonly NetFlow[], selectedArea: string | null): SceneMarker[] {
  const linkedCodes = new Set(flows.flatMap((flow) => [flow.fromArea, flow.toArea]));
  linkedCodes.delete(UNLABELLED_AREA_CODE);
  const areas = [...NEIGHBOURS.filter(({ code }) => linkedCodes.has(code)), ...COUNTRIES];
  return areas.map(({ code, centroid }) => ({
    id: code,
    position: centroid,
    shape: 'area',
    text: code,
    ...BADGE_SIZE,
    yieldsToLand: true,
    targetIds: [code],
    isSelected: code === selectedArea,
  }));
}

function listShipMarkers(flows: readonly NetFlow[]): SceneMarker[] {
  const arrivals = flows.filter((flow) => flow.fromArea === LNG_AREA && flow.point);
  const arrivalsByApproach = groupBy(arrivals, (flow) => getLngApproach(flow.point!));
  return [...arrivalsByApproach].map(([position, approachFlows]) => ({
    id: `${LNG_AREA} ${position.lat},${position.lon}`,
    position,
    shape: 'ship',
    radius: SHIP_RADIUS,
    yieldsToLand: true,
    targetIds: approachFlows.map((flow) => flow.toArea),
  }));
}

/** The lines that do not touch `selectedArea` are dimmed, unless it has no line of its own. */
export function buildFlowScene(
  day: FlowDay | null,
  scale: number,
  selectedArea: string | null,
): MapScene {
  const netFlows = day ? listNetFlows(day).filter((flow) => flow.value !== 0) : [];
  const hasOwnLine = netFlows.some(
    (flow) => flow.fromArea === selectedArea || flow.toArea === selectedArea,
  );
  return {
    selectedArea,
    lines: netFlows
      .flatMap((flow) => buildLine(day!.kind, flow, hasOwnLine ? selectedArea : null) ?? [])
      .sort((a, b) => DRAWING_ORDER.indexOf(a.tone) - DRAWING_ORDER.indexOf(b.tone)),
    markers: separateMarkers(
      [...listShipMarkers(netFlows), ...listAreaMarkers(netFlows, selectedArea)],
      scale,
    ),
  };
}
