// Row builders. By default rows carry only the fields that every server must send.
import type { FuelPrice } from '../../../src/domain/fuel/FuelPrice';
import type { GasStorageDay } from '../../../src/domain/gas/GasStorageDay';
import type {
  EnergySource,
  GenerationSample,
} from '../../../src/domain/generation/GenerationSample';
import {
  overviewRowSchema,
  type OverviewFigure,
  type OverviewRow,
} from '../../../src/domain/ranking/OverviewRow';
import type { PricePoint } from '../../../src/domain/prices/PricePoint';
import type { GenerationMix } from '../../../src/domain/generation/generation';
import { addDays, listDates } from '../../../src/domain/time/calendar';
import { MINUTE_MS } from '../../../src/domain/time/durations';

/** Thursday, 14:32 in Berlin. */
export const NOW = '2027-01-07T13:32:00Z';
export const CURRENT_HOUR = '2027-01-07T13:00:00Z';
export const NEWEST_GAS_DAY = '2027-01-05';

export function buildPrices(
  country: string,
  firstStart: string,
  prices: (number | null)[],
  stepMinutes = 60,
): PricePoint[] {
  return prices.map((eurPerMWh, index) => ({
    country,
    start: new Date(Date.parse(firstStart) + index * stepMinutes * MINUTE_MS).toISOString(),
    eurPerMWh,
  }));
}

export function buildGeneration(
  country: string,
  mix: GenerationMix,
  timestamp = '2027-01-07T12:15:00Z',
): GenerationSample[] {
  return Object.entries(mix).map(([source, mw]) => ({
    country,
    timestamp,
    source: source as EnergySource,
    mw,
  }));
}

/** 30 equal gas days, up to `overrides.gasDay`. */
export function buildGasDays(
  area: string,
  overrides: Partial<GasStorageDay> = {},
): GasStorageDay[] {
  const to = overrides.gasDay ?? NEWEST_GAS_DAY;
  return listDates({ from: addDays(to, -29), to }).map((gasDay) => ({
    area,
    gasInStorageTWh: 100,
    workingGasVolumeTWh: 118.8,
    fullPct: 84.2,
    injectionTWh: 0.1,
    withdrawalTWh: 1.1,
    consumptionTWhPerDay: 2,
    ...overrides,
    gasDay,
  }));
}

export function buildFuelPrices(country: string): FuelPrice[] {
  return [
    { country, weekDate: '2026-12-28', petrolEurPerL: 1.73, dieselEurPerL: 1.663 },
    { country, weekDate: '2027-01-04', petrolEurPerL: 1.742, dieselEurPerL: 1.659 },
  ];
}

type OverviewFigures = Partial<
  Record<Exclude<keyof OverviewRow, 'country'>, Partial<OverviewFigure>>
>;

/** A figure that is not given is missing. */
export function buildOverviewRow(country: string, figures: OverviewFigures = {}): OverviewRow {
  const entries = Object.keys(overviewRowSchema.omit({ zonePrices: true }).shape).map((name) => {
    const figure = figures[name as keyof OverviewFigures];
    return [
      name,
      { value: null, period: null, estimate: false, reason: figure ? null : 'no-data', ...figure },
    ];
  });
  return { ...Object.fromEntries(entries), country };
}
