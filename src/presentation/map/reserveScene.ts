import { sum } from 'd3-array';
import type { Facility } from '../../domain/reserves/Facility';
import type { Reserve } from '../../domain/reserves/Reserve';
import { groupBy } from '../../domain/shared/groupBy';
import { getFacilityFill } from '../../domain/reserves/reserves';
import { MIN_TOUCH_SIZE } from '../components/theme/metrics';
import { clusterItems, type Cluster } from './clusters';
import type { MapScene, MarkerShape, SceneMarker } from './MapScene';
import { unprojectPoint } from './mercator';
import type { Formatter } from '../i18n/Formatter';

interface MarkerRule {
  shape: MarkerShape;
  getRadius(reserves: readonly Reserve[]): number;
  getText(reserves: readonly Reserve[], formatter: Formatter): string | undefined;
}

const MIN_STORAGE_RADIUS = 6.5;
const MAX_STORAGE_RADIUS = 19;
const MIN_CLUSTER_RADIUS = 10;
const TERMINAL_RADIUS = 8;
const COUNTRY_CODE_RADIUS = 9;
const TWO_LINE_RADIUS = 15;

function listFacilities(reserves: readonly Reserve[]): Facility[] {
  return reserves.flatMap((reserve) => ('facility' in reserve ? reserve.facility : []));
}

/** Grows with the square root of the capacity in TWh. */
function getStorageRadius(reserves: readonly Reserve[]): number {
  const capacity = sum(listFacilities(reserves), (facility) => facility.capacity);
  const radius = Math.min(MIN_STORAGE_RADIUS + 0.8 * Math.sqrt(capacity), MAX_STORAGE_RADIUS);
  return Math.round(reserves.length > 1 ? Math.max(radius, MIN_CLUSTER_RADIUS) : radius);
}

function getCountText({ length }: readonly Reserve[]): string | undefined {
  return length > 1 ? String(length) : undefined;
}

/** National stocks end in different months, so a cluster names its countries and has no total. */
function getCountryText(
  [first, second, third]: readonly Reserve[],
  { formatAmount }: Formatter,
): string | undefined {
  if (second) return `${first?.country}\n${second.country}${third ? '…' : ''}`;
  if (first?.kind !== 'coal_stock') return first?.country;
  return `${first.country}\n${formatAmount(first.coal.thousandTonnes)}`;
}

const MARKER_RULES: Record<Reserve['kind'], MarkerRule> = {
  gas_storage: { shape: 'storage', getRadius: getStorageRadius, getText: getCountText },
  oil_terminal: {
    shape: 'terminal',
    getRadius: ({ length }) => (length > 1 ? MIN_CLUSTER_RADIUS : TERMINAL_RADIUS),
    getText: getCountText,
  },
  oil_stock: {
    shape: 'oil-stock',
    getRadius: ({ length }) => (length > 1 ? TWO_LINE_RADIUS : COUNTRY_CODE_RADIUS),
    getText: getCountryText,
  },
  coal_stock: { shape: 'coal-stock', getRadius: () => TWO_LINE_RADIUS, getText: getCountryText },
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
    hitRadius: MIN_TOUCH_SIZE / 2,
    targetIds: items.map(({ id }) => id),
    isSelected: items.some(({ id }) => id === selectedId),
    text: rule.getText(items, formatter),
    fillPct: getFacilityFill(listFacilities(items)),
  };
}

export function buildReserveScene(
  reserves: readonly Reserve[],
  scale: number,
  selection: { id?: string; area: string | null },
  formatter: Formatter,
): MapScene {
  const reservesByKind = groupBy(selectMappedReserves(reserves), ({ kind }) => kind);
  const markers = [...reservesByKind].flatMap(([kind, kindReserves]) => {
    const rule = MARKER_RULES[kind];
    return clusterItems(kindReserves, scale, rule.getRadius).map((cluster) =>
      buildMarker(cluster, rule, selection.id, formatter),
    );
  });
  return { selectedArea: selection.area, lines: [], markers };
}
