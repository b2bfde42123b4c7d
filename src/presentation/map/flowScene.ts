import type { Coordinates } from '../../domain/places/Country';
import type { Flow, FlowKind } from '../../domain/flows/Flow';
import { groupBy } from '../../domain/shared/groupBy';
import { findArea, LNG_AREA, NEIGHBOURS } from '../../domain/places/areas';
import { COUNTRIES } from '../../domain/places/countries';
import { listNetFlows, type NetFlow } from '../../domain/flows/netFlows';
import { MIN_TOUCH_SIZE } from '../components/theme/metrics';
import { getLngApproach } from './lngApproaches';
import type { LineTone, MapScene, SceneLine, SceneMarker } from './MapScene';

/** The flow that gets the widest line. It is fixed, so that days can be compared. */
export const WIDEST_FLOWS: Record<FlowKind, number> = { power: 4000, gas: 1000 };

const MIN_LINE_WIDTH = 1;
const MAX_LINE_WIDTH = 7;
const MIN_BADGE_RADIUS = 7.5;
const MAX_BADGE_RADIUS = 9;
const BADGE_HIT_RADIUS = 14;

/** Too small for a finger to hit their land, so their badges get a full touch target. */
const SMALL_AREA_CODES = new Set(['CY', 'LU', 'MT', 'SI']);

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
  };
}

/** The selected area's badge comes last, so it is drawn on top. */
function listAreaMarkers(
  flows: readonly NetFlow[],
  radius: number,
  selectedArea: string | null,
): SceneMarker[] {
  const linkedCodes = new Set(flows.flatMap((flow) => [flow.fromArea, flow.toArea]));
  linkedCodes.delete(UNLABELLED_AREA_CODE);
  const areas = [...NEIGHBOURS.filter(({ code }) => linkedCodes.has(code)), ...COUNTRIES];
  areas.sort((a, b) => Number(a.code === selectedArea) - Number(b.code === selectedArea));
  return areas.map(({ code, centroid }) => ({
    id: code,
    position: centroid,
    shape: 'area',
    text: code,
    radius: code === selectedArea ? radius + 2 : radius,
    hitRadius: SMALL_AREA_CODES.has(code) ? MIN_TOUCH_SIZE / 2 : BADGE_HIT_RADIUS,
    targetIds: [code],
    isSelected: code === selectedArea,
  }));
}

function listShipMarkers(flows: readonly NetFlow[], radius: number): SceneMarker[] {
  const arrivals = flows.filter((flow) => flow.fromArea === LNG_AREA && flow.point);
  const arrivalsByApproach = groupBy(arrivals, (flow) => getLngApproach(flow.point!));
  return [...arrivalsByApproach].map(([position, approachFlows]) => ({
    id: `${LNG_AREA} ${position.lat},${position.lon}`,
    position,
    shape: 'ship',
    radius,
    hitRadius: BADGE_HIT_RADIUS,
    targetIds: approachFlows.map((flow) => flow.toArea),
  }));
}

export function buildFlowScene(
  kind: FlowKind,
  flows: readonly Flow[],
  scale: number,
  selectedArea: string | null,
): MapScene {
  // A badge of one map unit just clears those of the smallest neighbours.
  const radius = Math.min(Math.max(scale, MIN_BADGE_RADIUS), MAX_BADGE_RADIUS);
  const netFlows = listNetFlows(flows).filter((flow) => flow.value !== 0);
  return {
    selectedArea,
    lines: netFlows
      .flatMap((flow) => buildLine(kind, flow, selectedArea) ?? [])
      .sort((a, b) => DRAWING_ORDER.indexOf(a.tone) - DRAWING_ORDER.indexOf(b.tone)),
    markers: [
      ...listShipMarkers(netFlows, radius),
      ...listAreaMarkers(netFlows, radius, selectedArea),
    ],
  };
}
