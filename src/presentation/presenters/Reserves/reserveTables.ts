import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import type { LngDay } from '../../../domain/gas/LngDay';
import type { Facility } from '../../../domain/reserves/Facility';
import type { Reserve, ReserveLayer } from '../../../domain/reserves/Reserve';
import { getFacilityFill } from '../../../domain/reserves/reserves';
import type { CsvCell } from '../../../domain/shared/csv';
import type { Formatter } from '../../i18n/Formatter';
import { getEnglishAreaName } from '../../i18n/placeNames';
import { translate } from '../../i18n/translate';
import { translateToEnglish } from '../../i18n/translateToEnglish';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable } from '../Common/Figure';
import { RESERVE_TYPE_NAMES } from './reserveNames';
import { formatReservePeriod } from './reserveSummary';

const TABLE_TITLES: Record<ReserveLayer, MessageDescriptor> = {
  gas: msg`Gas storage sites`,
  oil: msg`Oil stocks and terminals`,
  coal: msg`Coal stocks`,
  lng: msg`LNG terminals`,
};

/** National totals have columns of their own, or a sum of a column would count each terminal twice. */
function getLngCells(terminal: Facility | null, national: LngDay | null): Record<string, CsvCell> {
  return {
    operator: terminal?.operator ?? null,
    gasDay: terminal?.levelDate ?? national?.gasDay ?? null,
    fullPct: toCsvNumber(terminal ? getFacilityFill([terminal]) : national?.fullPct),
    capacityTWh: terminal?.capacity ?? null,
    levelTWh: terminal?.level ?? null,
    sendOutTWh: terminal?.sendOutTWh ?? null,
    nationalCapacityTWh: national?.capacityTWh ?? null,
    nationalLevelTWh: national?.inventoryTWh ?? null,
    nationalSendOutTWh: national?.sendOutTWh ?? null,
    estimate: (terminal ?? national)?.estimated ?? null,
  };
}

/** The reserves of one layer all have the same columns. */
function getCells(reserve: Reserve): Record<string, CsvCell> {
  const { country } = reserve;
  const name = 'facility' in reserve ? reserve.facility.name : getEnglishAreaName(country);
  const type = translateToEnglish(RESERVE_TYPE_NAMES[reserve.kind]);
  if (reserve.kind === 'lng_terminal') {
    return { name, country, type, ...getLngCells(reserve.facility, null) };
  }
  if (reserve.kind === 'lng_stock') {
    return { name, country, type, ...getLngCells(null, reserve.lng.newest) };
  }
  if (reserve.kind === 'gas_storage') {
    const { facility } = reserve;
    const fillPct = getFacilityFill([facility]);
    return {
      name,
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
    type,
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
  formatter: Formatter,
): DataTable {
  const searchText = search.trim();
  const records = reserves.map(getCells);
  return {
    title: translate(TABLE_TITLES[layer]),
    areaName: searchText === '' ? t`Europe` : t`Matching “${searchText}”`,
    period: formatReservePeriod(reserves, formatter),
    columns: Object.keys(records[0] ?? {}),
    rows: records.map((record) => Object.values(record)),
    qualifiers: [],
  };
}
