import type { Reserve, ReserveLayer } from '../../../domain/reserves/Reserve';
import type { CsvCell } from '../../../domain/shared/csv';
import { getFacilityFill } from '../../../domain/reserves/reserves';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable } from '../Common/Figure';
import { formatReservePeriod } from './reserveSummary';

export const RESERVE_TYPE_NAMES: Record<Reserve['kind'], string> = {
  gas_storage: 'Gas storage',
  oil_terminal: 'Oil terminal',
  oil_stock: 'National oil stock',
  coal_stock: 'National coal stock',
};

const TABLE_TITLES: Record<ReserveLayer, string> = {
  gas: 'Gas storage sites',
  oil: 'Oil stocks and terminals',
  coal: 'Coal stocks',
};

/** The reserves of one layer all have the same columns. */
function getCells(reserve: Reserve): Record<string, CsvCell> {
  const { name, country } = reserve;
  if (reserve.kind === 'gas_storage') {
    const { facility } = reserve;
    const fillPct = getFacilityFill([facility]);
    return {
      name: facility.name,
      country,
      operator: facility.operator,
      capacity: facility.capacity,
      level: facility.level,
      unit: facility.capacityUnit,
      fullPct: toCsvNumber(fillPct),
      gasDay: facility.levelDate,
      pooled: facility.pooled ?? null,
      estimate: facility.estimated ?? null,
    };
  }
  if (reserve.kind === 'coal_stock') {
    const { coal } = reserve;
    return {
      name,
      country,
      month: coal.period,
      thousandTonnes: coal.thousandTonnes,
      daysCover: coal.daysCover,
      fuels: coal.fuels?.join(' and ') ?? null,
      stockEstimate: coal.stockEstimated ?? null,
      coverEstimate: coal.coverEstimated ?? null,
    };
  }
  // A terminal's measures stay empty, or a sum of the column would count its country many times.
  const oil = reserve.kind === 'oil_stock' ? reserve.oil : null;
  return {
    name,
    country,
    type: RESERVE_TYPE_NAMES[reserve.kind],
    thousandTonnes: oil?.thousandTonnes?.value ?? null,
    stockMonth: oil?.thousandTonnes?.period ?? null,
    emergencyDays: oil?.emergencyDays?.value ?? null,
    emergencyDaysMonth: oil?.emergencyDays?.period ?? null,
    stockEstimate: oil?.thousandTonnes?.estimated ?? null,
    coverEstimate: oil?.emergencyDays?.estimated ?? null,
  };
}

/** `search` is the text that narrowed `reserves`, so that a part never passes for the whole. */
export function tabulateReserves(
  layer: ReserveLayer,
  reserves: readonly Reserve[],
  search: string,
): DataTable {
  const records = reserves.map(getCells);
  return {
    title: TABLE_TITLES[layer],
    areaName: search.trim() === '' ? 'Europe' : `Matching “${search.trim()}”`,
    period: formatReservePeriod(reserves),
    columns: Object.keys(records[0] ?? {}),
    rows: records.map((record) => Object.values(record)),
    qualifiers: [],
  };
}
