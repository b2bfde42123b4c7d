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
const MIN_STORAGE_RADIUS = 15;
const MAX_STORAGE_RADIUS = 22;
const CLUSTER_RADIUS = 10;
const TERMINAL_RADIUS = 8;
const COUNTRY_CODE_RADIUS = 9;
const TWO_LINE_RADIUS = 15;
const LABEL_RADIUS = 7;
const LABEL_CHARACTER_WIDTH = 6.6;
const LABEL_PADDING = 6;

function listFacilities(reserves: readonly Reserve[]): Facility[] {
  return reserves.flatMap((reserve) => ('facility' in reserve ? reserve.facility : []));
}

/** Grows with the square root of the capacity in TWh. */
function getStorageRadius(reserves: readonly Reserve[]): number {
  const capacity = sum(listFacilities(reserves), (facility) => facility.capacity);
  return Math.floor(Math.min(MIN_STORAGE_RADIUS + 0.45 * Math.sqrt(capacity), MAX_STORAGE_RADIUS));
}

/** A ring has no room for the space that some languages set before "%". */
function getFillText(reserves: readonly Reserve[], formatter: Formatter): string | undefined {
  const fillPct = getFacilityFill(listFacilities(reserves));
  return fillPct === null ? undefined : formatter.formatFixedPercent(fillPct).replace(/\s/g, '');
}

function getCountText({ length }: readonly Reserve[]): string | undefined {
  return length > 1 ? String(length) : undefined;
}

/** National stocks end in different months, so a cluster names its countries and has no total. */
function getCountryText([first, second, third]: readonly Reserve[]): string | undefined {
  return second ? `${first?.country}\n${second.country}${third ? '…' : ''}` : first?.country;
}

/** For the kinds whose markers merge where they overlap. */
const CLUSTER_RULES: Partial<Record<Reserve['kind'], MarkerRule>> = {
  gas_storage: { shape: 'storage', getRadius: getStorageRadius, getText: getFillText },
  lng_terminal: { shape: 'lng', getRadius: () => MIN_STORAGE_RADIUS, getText: getFillText },
  oil_terminal: {
    shape: 'terminal',
    getRadius: ({ length }) => (length > 1 ? CLUSTER_RADIUS : TERMINAL_RADIUS),
    getText: getCountText,
  },
  oil_stock: {
    shape: 'oil-stock',
    getRadius: ({ length }) => (length > 1 ? TWO_LINE_RADIUS : COUNTRY_CODE_RADIUS),
    getText: getCountryText,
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
    yieldsToLand: rule.shape === 'oil-stock',
    targetIds: items.map(({ id }) => id),
    isSelected: items.some(({ id }) => id === selectedId),
    text: rule.getText(items, formatter),
    fillPct: getFacilityFill(listFacilities(items)),
  };
}

/** Shades each country that has a coal stock, and labels it with the number. Labels never merge. */
function buildCoalLayer(
  reserves: readonly Reserve[],
  selectedId: string | undefined,
  formatter: Formatter,
): { labels: SceneMarker[]; areaColors: Record<string, string> } {
  const labels: SceneMarker[] = [];
  const areaColors: Record<string, string> = {};
  for (const reserve of reserves) {
    if (reserve.kind !== 'coal_stock' || reserve.coal.thousandTonnes === null) continue;
    const { id, country, position } = reserve;
    const text = formatter.formatAmount(reserve.coal.thousandTonnes);
    areaColors[country] = COAL_SHADES[bisectRight(COAL_CLASS_LIMITS, reserve.coal.thousandTonnes)]!;
    labels.push({
      id,
      position,
      text,
      shape: 'coal-stock',
      radius: LABEL_RADIUS,
      width: Math.ceil(LABEL_CHARACTER_WIDTH * text.length + LABEL_PADDING),
      yieldsToLand: true,
      targetIds: [id],
      isSelected: id === selectedId,
    });
  }
  return { labels, areaColors };
}

export function buildReserveScene(
  reserves: readonly Reserve[],
  scale: number,
  selection: { id?: string; area: string | null },
  formatter: Formatter,
): MapScene {
  const reservesByKind = groupBy(selectMappedReserves(reserves), ({ kind }) => kind);
  const markers = [...reservesByKind].flatMap(([kind, kindReserves]) => {
    const rule = CLUSTER_RULES[kind];
    if (!rule) return [];
    return clusterItems(kindReserves, scale, rule.getRadius).map((cluster) =>
      buildMarker(cluster, rule, selection.id, formatter),
    );
  });
  const { labels, areaColors } = buildCoalLayer(reserves, selection.id, formatter);
  return {
    selectedArea: selection.area,
    areaColors,
    lines: [],
    markers: [...markers, ...separateMarkers(labels, scale)],
  };
}
