import { bisectRight, sum } from 'd3-array';
import type { Facility } from '../../domain/reserves/Facility';
import type { Reserve } from '../../domain/reserves/Reserve';
import { getFacilityFill } from '../../domain/reserves/reserves';
import { groupBy } from '../../domain/shared/groupBy';
import { COAL_SHADES } from '../components/theme/mapPalette';
import type { Formatter } from '../i18n/Formatter';
import { clusterItems, type Cluster } from './clusters';
import type { MapScene, MarkerShape, SceneMarker } from './MapScene';
import { unprojectPoint } from './mercator';
import { separateMarkers } from './separateMarkers';

interface MarkerRule {
  shape: MarkerShape;
  getRadius(reserves: readonly Reserve[]): number;
  getText(reserves: readonly Reserve[], formatter: Formatter): string | undefined;
}

/** The stocks, in thousand tonnes, at which the next of `COAL_SHADES` starts. */
export const COAL_CLASS_LIMITS = [500, 2000, 5000];

/** Just holds "62%" inside the ring. */
const MIN_STORAGE_RADIUS = 14;
/** Just holds "102%" at the same size. */
const THREE_DIGIT_RADIUS = 17;
const MAX_STORAGE_RADIUS = 19;
const CLUSTER_RADIUS = 10;
const TERMINAL_RADIUS = 8;
const LNG_RADIUS = 15;
const LABEL_RADIUS = 7;
const LABEL_CHARACTER_WIDTH = 6.6;
const LABEL_PADDING = 6;

function listFacilities(reserves: readonly Reserve[]): Facility[] {
  return reserves.flatMap((reserve) => ('facility' in reserve ? reserve.facility : []));
}

/** Enlarges a ring whose fill has three digits. */
function fitRadiusToFill(radius: number, reserves: readonly Reserve[]): number {
  const fillPct = getFacilityFill(listFacilities(reserves)) ?? 0;
  return Math.round(fillPct) >= 100 ? Math.max(radius, THREE_DIGIT_RADIUS) : radius;
}

/** Grows with the square root of the capacity in TWh. */
function getStorageRadius(reserves: readonly Reserve[]): number {
  const capacity = sum(listFacilities(reserves), (facility) => facility.capacity);
  const radius = Math.min(MIN_STORAGE_RADIUS + 0.35 * Math.sqrt(capacity), MAX_STORAGE_RADIUS);
  return fitRadiusToFill(Math.floor(radius), reserves);
}

/** A ring has no room for the space that some languages set before "%". */
function getFillText(reserves: readonly Reserve[], formatter: Formatter): string | undefined {
  const fillPct = getFacilityFill(listFacilities(reserves));
  return fillPct === null ? undefined : formatter.formatFixedPercent(fillPct).replace(/\s/g, '');
}

function getCountText({ length }: readonly Reserve[]): string | undefined {
  return length > 1 ? String(length) : undefined;
}

/** For sites, whose markers merge where they overlap. */
const CLUSTER_RULES: Partial<Record<Reserve['kind'], MarkerRule>> = {
  gas_storage: { shape: 'storage', getRadius: getStorageRadius, getText: getFillText },
  lng_terminal: {
    shape: 'lng',
    getRadius: (reserves) => fitRadiusToFill(LNG_RADIUS, reserves),
    getText: getFillText,
  },
  oil_terminal: {
    shape: 'terminal',
    getRadius: ({ length }) => (length > 1 ? CLUSTER_RADIUS : TERMINAL_RADIUS),
    getText: getCountText,
  },
};

/** A terminal's sheet shows the national stock, so only a state without one needs its own marker. */
function selectMappedReserves(reserves: readonly Reserve[]): Reserve[] {
  const terminals = reserves.filter(({ kind }) => kind === 'oil_terminal');
  const coastalCodes = new Set(terminals.map(({ country }) => country));
  return reserves.filter(({ kind, country }) => kind !== 'oil_stock' || !coastalCodes.has(country));
}

function buildMarker(
  { items, center, radius }: Cluster<Reserve>,
  rule: MarkerRule,
  selectedId: string | undefined,
  formatter: Formatter,
): SceneMarker {
  return {
    id: items[0]!.id,
    position: unprojectPoint(center),
    shape: rule.shape,
    radius,
    yieldsToLand: false,
    targetIds: items.map(({ id }) => id),
    isSelected: items.some(({ id }) => id === selectedId),
    text: rule.getText(items, formatter),
    fillPct: getFacilityFill(listFacilities(items)),
  };
}

function findLabel(
  reserve: Reserve,
  formatter: Formatter,
): { shape: MarkerShape; text: string } | null {
  if (reserve.kind === 'oil_stock') return { shape: 'oil-stock', text: reserve.country };
  if (reserve.kind !== 'coal_stock' || reserve.coal.thousandTonnes === null) return null;
  return { shape: 'coal-stock', text: formatter.formatAmount(reserve.coal.thousandTonnes) };
}

/** National stocks end in different months, so their labels never merge into a total. */
function listLabels(
  reserves: readonly Reserve[],
  selectedId: string | undefined,
  formatter: Formatter,
): SceneMarker[] {
  return reserves.flatMap((reserve) => {
    const { id, position } = reserve;
    const label = findLabel(reserve, formatter);
    if (!label) return [];
    return {
      ...label,
      id,
      position,
      radius: LABEL_RADIUS,
      width: Math.ceil(LABEL_CHARACTER_WIDTH * label.text.length + LABEL_PADDING),
      yieldsToLand: true,
      targetIds: [id],
      isSelected: id === selectedId,
    };
  });
}

function getCoalShades(reserves: readonly Reserve[]): Record<string, string> {
  const shades: Record<string, string> = {};
  for (const reserve of reserves) {
    if (reserve.kind !== 'coal_stock' || reserve.coal.thousandTonnes === null) continue;
    shades[reserve.country] =
      COAL_SHADES[bisectRight(COAL_CLASS_LIMITS, reserve.coal.thousandTonnes)]!;
  }
  return shades;
}

export function buildReserveScene(
  reserves: readonly Reserve[],
  scale: number,
  selection: { id?: string; area: string | null },
  formatter: Formatter,
): MapScene {
  const mappedReserves = selectMappedReserves(reserves);
  const reservesByKind = groupBy(mappedReserves, ({ kind }) => kind);
  const sites = [...reservesByKind].flatMap(([kind, kindReserves]) => {
    const rule = CLUSTER_RULES[kind];
    if (!rule) return [];
    return clusterItems(kindReserves, scale, rule.getRadius).map((cluster) =>
      buildMarker(cluster, rule, selection.id, formatter),
    );
  });
  const labels = listLabels(mappedReserves, selection.id, formatter);
  return {
    selectedArea: selection.area,
    areaColors: getCoalShades(reserves),
    lines: [],
    markers: labels.length > 0 ? separateMarkers([...labels, ...sites], scale) : sites,
  };
}
