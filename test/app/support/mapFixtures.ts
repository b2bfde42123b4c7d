// By default rows carry only the fields that every server must send.
import type { Flow } from '../../../src/domain/flows/Flow';
import type { CoalStock } from '../../../src/domain/reserves/CoalStock';
import type { Facility } from '../../../src/domain/reserves/Facility';
import type { OilStock } from '../../../src/domain/reserves/OilStock';

export const LATEST_FLOW_DATE = '2027-01-05';

export function buildPowerFlow(
  fromArea: string,
  toArea: string,
  value: number | null,
  overrides: Partial<Flow> = {},
): Flow {
  const date = LATEST_FLOW_DATE;
  return { kind: 'power', fromArea, toArea, date, value, unit: 'MW', pointId: null, ...overrides };
}

export function buildGasFlow(
  fromArea: string,
  toArea: string,
  value: number | null,
  pointId: string | null = null,
): Flow {
  return buildPowerFlow(fromArea, toArea, value, { kind: 'gas', unit: 'GWh/d', pointId });
}

/** 2,000 MW from France to Germany and 500 MW back. */
export function buildFrenchGermanFlows(overrides: Partial<Flow> = {}): Flow[] {
  return [buildPowerFlow('FR', 'DE', 2000, overrides), buildPowerFlow('DE', 'FR', 500, overrides)];
}

export function buildStorageSite(overrides: Partial<Facility> = {}): Facility {
  return {
    id: 'rehden',
    kind: 'gas_storage',
    name: 'UGS Rehden',
    operator: 'SEFE Storage',
    country: 'DE',
    lat: 52.61,
    lon: 8.48,
    capacity: 44,
    capacityUnit: 'TWh',
    level: 33,
    levelDate: '2027-01-05',
    ...overrides,
  };
}

export function buildOilTerminal(overrides: Partial<Facility> = {}): Facility {
  return {
    id: 'hamburg',
    kind: 'oil_terminal',
    name: 'Hamburg',
    operator: null,
    country: 'DE',
    lat: 53.55,
    lon: 9.93,
    capacity: null,
    capacityUnit: 'kt',
    level: null,
    levelDate: null,
    ...overrides,
  };
}

/** The stock ends in October, and the days in September. */
export function buildOilStocks(country: string, thousandTonnes: number): OilStock[] {
  return [
    { country, period: '2026-09', thousandTonnes: thousandTonnes - 100, emergencyDays: 98 },
    { country, period: '2026-10', thousandTonnes, emergencyDays: null },
  ];
}

export function buildCoalStock(overrides: Partial<CoalStock> = {}): CoalStock {
  return {
    country: 'PL',
    period: '2026-10',
    thousandTonnes: 11_697,
    daysCover: 41.2,
    ...overrides,
  };
}

export function buildLngTerminal(overrides: Partial<Facility> = {}): Facility {
  const site = {
    id: 'sines',
    name: 'Sines LNG Terminal',
    operator: 'REN Atlântico',
    country: 'PT',
    lat: 37.95,
    lon: -8.88,
  };
  return buildStorageSite({
    ...site,
    kind: 'lng_terminal',
    capacity: 2.5,
    level: 1.5,
    sendOutTWh: 0.125,
    ...overrides,
  });
}

/** Each lies within a touch target of Luxembourg's or Malta's badge at the opening zoom. */
export const PLACES_NEAR_SMALL_COUNTRIES = [
  { name: 'Cologne', area: 'DE', position: { lat: 50.94, lon: 6.96 } },
  { name: 'Reims', area: 'FR', position: { lat: 49.26, lon: 4.03 } },
  { name: 'Strasbourg', area: 'FR', position: { lat: 48.58, lon: 7.75 } },
  { name: 'Sicily', area: 'IT', position: { lat: 37.3, lon: 14.4 } },
];
