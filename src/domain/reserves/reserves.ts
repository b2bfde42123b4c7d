import type { LngDay } from '../gas/LngDay';
import { getLngYear } from '../gas/lngYear';
import { findArea } from '../places/areas';
import { groupBy } from '../shared/groupBy';
import { removeBinaryError } from '../shared/precision';
import { isGasDayDelayed, isStockMonthDelayed } from '../sources/delay';
import type { CoalStock } from './CoalStock';
import type { Facility } from './Facility';
import type { OilStock } from './OilStock';
import { selectReportedOilStocks } from './oilStocks';
import type { MonthlyValue, NationalOil, Reserve } from './Reserve';

type ReserveIdentity = Pick<Reserve, 'id' | 'country' | 'position'>;

/** The fill in percent over the facilities that report both level and capacity. */
export function getFacilityFill(facilities: readonly Facility[]): number | null {
  let totalLevel = 0;
  let totalCapacity = 0;
  for (const { level, capacity } of facilities) {
    if (level === null || capacity === null) continue;
    totalLevel += level;
    totalCapacity += capacity;
  }
  return totalCapacity > 0 ? removeBinaryError((100 * totalLevel) / totalCapacity) : null;
}

function identifySite({ id, country, lat, lon }: Facility): ReserveIdentity {
  return { id, country, position: { lat, lon } };
}

function listCountryRows<Row extends { country: string }>(
  rows: readonly Row[],
): [ReserveIdentity, Row[]][] {
  return [...groupBy(rows, (row) => row.country)].flatMap(([country, countryRows]) => {
    const area = findArea(country);
    if (!area) return [];
    return [[{ id: country, country, position: area.centroid }, countryRows]];
  });
}

/** Largest first, and missing sizes last. */
function sortBySize<Item>(
  items: Item[],
  getSize: (item: Item) => number | null | undefined,
): Item[] {
  return items.sort((a, b) => (getSize(b) ?? -1) - (getSize(a) ?? -1));
}

/** `rows` are one country's, oldest first. */
function getNationalOil(rows: readonly OilStock[]): NationalOil {
  function findNewest(
    measure: keyof NationalOil,
    flag: 'stockEstimated' | 'coverEstimated',
  ): MonthlyValue | null {
    const newest = rows.findLast((row) => row[measure] !== null);
    if (!newest) return null;
    return { value: newest[measure]!, period: newest.period, estimated: newest[flag] };
  }
  return {
    thousandTonnes: findNewest('thousandTonnes', 'stockEstimated'),
    emergencyDays: findNewest('emergencyDays', 'coverEstimated'),
  };
}

export function listGasReserves(facilities: readonly Facility[]): Reserve[] {
  return sortBySize([...facilities], ({ capacity }) => capacity).map((facility) => ({
    ...identifySite(facility),
    kind: 'gas_storage',
    facility,
  }));
}

/** The national stocks, then the terminals. A terminal carries its country's total, undivided. */
export function listOilReserves(
  terminals: readonly Facility[],
  rows: readonly OilStock[],
): Reserve[] {
  const stocks = listCountryRows(selectReportedOilStocks(rows)).map(([identity, countryRows]) => ({
    ...identity,
    kind: 'oil_stock' as const,
    oil: getNationalOil(countryRows),
  }));
  const sites = terminals.map((facility) => ({
    ...identifySite(facility),
    kind: 'oil_terminal' as const,
    facility,
    oil: stocks.find(({ country }) => country === facility.country)?.oil ?? getNationalOil([]),
  }));
  return [...sortBySize(stocks, ({ oil }) => oil.thousandTonnes?.value), ...sites];
}

/** Each country at its own newest month with a stock. `rows` run oldest first. */
export function listCoalReserves(rows: readonly CoalStock[]): Reserve[] {
  const stocks = listCountryRows(rows).map(([identity, countryRows]) => ({
    ...identity,
    kind: 'coal_stock' as const,
    coal: countryRows.findLast((row) => row.thousandTonnes !== null) ?? countryRows.at(-1)!,
  }));
  return sortBySize(stocks, ({ coal }) => coal.thousandTonnes);
}

/** The national figures, then the terminals. Either part stands without the other. */
export function listLngReserves(
  terminals: readonly Facility[],
  rows: readonly LngDay[],
): Reserve[] {
  const stocks = listCountryRows(rows.map((row) => ({ ...row, country: row.area }))).flatMap(
    ([identity, countryRows]) => {
      const lng = getLngYear(countryRows);
      return lng ? { ...identity, kind: 'lng_stock' as const, lng } : [];
    },
  );
  const sites = sortBySize([...terminals], ({ capacity }) => capacity).map((facility) => ({
    ...identifySite(facility),
    kind: 'lng_terminal' as const,
    facility,
    lng: stocks.find(({ country }) => country === facility.country)?.lng ?? null,
  }));
  return [...sortBySize(stocks, ({ lng }) => lng.newest.capacityTWh), ...sites];
}

/** Whether the reserve is reported by gas day, not by month. */
export function isDailyReserve(reserve: Reserve): boolean {
  return reserve.kind === 'gas_storage' || 'lng' in reserve;
}

/** The gas day or the month of the reserve's level or stock. */
function findReservePeriod(reserve: Reserve): string | null {
  if (reserve.kind === 'gas_storage') return reserve.facility.levelDate;
  if (reserve.kind === 'lng_terminal') return reserve.facility.levelDate;
  if (reserve.kind === 'lng_stock') return reserve.lng.newest.gasDay;
  if (reserve.kind === 'coal_stock') return reserve.coal.period;
  return reserve.oil.thousandTonnes?.period ?? null;
}

/** The distinct gas days or months of `reserves`, oldest first. */
export function listReservePeriods(reserves: readonly Reserve[]): string[] {
  return [...new Set(reserves.flatMap((reserve) => findReservePeriod(reserve) ?? []))].sort();
}

export function isReserveDelayed(reserve: Reserve, nowMs: number): boolean {
  const period = findReservePeriod(reserve);
  const isDelayed = isDailyReserve(reserve) ? isGasDayDelayed : isStockMonthDelayed;
  return period !== null && isDelayed(period, nowMs);
}
