import type pg from 'pg';
import { runInTransaction } from '../../../../server/src/database/transaction';
import type { Batch } from '../../../../server/src/datasets/batch';
import { writeBatches } from '../../../../server/src/datasets/writeBatches';
import type { Facility } from '../../../../src/domain/reserves/Facility';
import type { ProviderId } from '../../../../src/domain/sources/Provider';
import { listDates } from '../../../../src/domain/time/calendar';
import { MINUTE_MS } from '../../../../src/domain/time/durations';
import { getMarketDaySpan } from '../../../../src/domain/time/marketTime';
import { buildImportFlows } from '../../../support/gasImportFlows';

export const NOW_MS = Date.parse('2026-03-20T10:05:00Z');
export const YESTERDAY = '2026-03-19';
export const TODAY = '2026-03-20';
export const TOMORROW = '2026-03-21';

/** No other stored number starts with these digits. */
export const RESTRICTED_PRICE = 777.25;

function listQuarters(from: string, to: string, value: number) {
  const { startMs } = getMarketDaySpan(from);
  const quarterMs = 15 * MINUTE_MS;
  return Array.from({ length: (getMarketDaySpan(to).endMs - startMs) / quarterMs }, (_, index) => ({
    startMs: startMs + index * quarterMs,
    minutes: 15,
    value,
  }));
}

export function createPrices(zone: string, date: string, eurPerMWh: number, isOpen = true): Batch {
  const licence = isOpen ? 'CC BY 4.0' : 'Private use only';
  return { dataset: 'prices', zone, licence, isOpen, points: listQuarters(date, date, eurPerMWh) };
}

/** 4,000 MW of wind and 6,000 MW of gas from `from` until 09:45 UTC today. */
export function createGeneration(country: string, from: string): Batch {
  const listPoints = (mw: number) =>
    listQuarters(from, TODAY, mw).filter(({ startMs }) => startMs < NOW_MS - 20 * MINUTE_MS);
  return {
    dataset: 'generation',
    country,
    series: [
      { name: 'Wind onshore', source: 'wind_onshore', isStorage: false, points: listPoints(4000) },
      { name: 'Fossil gas', source: 'gas', isStorage: false, points: listPoints(6000) },
    ],
  };
}

export function createGasStorage(area: string, fullPct: number, from = YESTERDAY): Batch {
  const rows = listDates({ from, to: YESTERDAY }).map((gasDay) => ({
    area,
    gasDay,
    gasInStorageTWh: fullPct * 2,
    workingGasVolumeTWh: 200,
    fullPct,
    injectionTWh: 0,
    withdrawalTWh: null,
    estimated: false,
    yearlyUseTWh: 730,
  }));
  return { dataset: 'gas', rows };
}

export function createFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    id: 'site-1',
    kind: 'gas_storage',
    name: 'North cavern',
    operator: 'Cavern GmbH',
    country: 'DE',
    lat: 52.6,
    lon: 8.5,
    capacity: 40,
    capacityUnit: 'TWh',
    level: 10,
    levelDate: YESTERDAY,
    pooled: false,
    estimated: false,
    ...overrides,
  };
}

export async function storeBatches(pool: pg.Pool, provider: ProviderId, batches: Batch[]) {
  await runInTransaction(pool, (client) => writeBatches(client, provider, batches, NOW_MS));
}

/** Stores a little of every dataset. Finland's prices are restricted. */
export async function storeEveryDataset(pool: pg.Pool) {
  await storeBatches(pool, 'energy-charts', [
    createPrices('DE-LU', '2026-03-10', 60),
    createPrices('DE-LU', YESTERDAY, -12.5),
    createPrices('DE-LU', TODAY, 85.5),
    createPrices('DE-LU', TOMORROW, 90),
    createPrices('DK1', TODAY, 41),
    createPrices('DK2', TODAY, 42),
    createPrices('IT-North', TODAY, 120),
    createPrices('FI', TODAY, RESTRICTED_PRICE, false),
    createGeneration('DE', '2026-03-12'),
    { dataset: 'load', country: 'DE', points: listQuarters(YESTERDAY, TODAY, 55_000) },
    { dataset: 'forecast', country: 'DE', points: listQuarters(TODAY, TOMORROW, 61.5) },
  ]);
  await storeBatches(pool, 'entsoe', [
    {
      dataset: 'flows',
      kind: 'power',
      fromArea: 'FR',
      toArea: 'DE',
      points: listQuarters(YESTERDAY, YESTERDAY, 2000),
    },
  ]);
  await storeBatches(pool, 'entsog', [
    {
      dataset: 'flows',
      kind: 'gas',
      rows: [
        { pointId: 'point-1', fromArea: 'NO', toArea: 'DE', gasDay: YESTERDAY, gwhPerDay: 900 },
      ],
    },
  ]);
  await storeBatches(pool, 'gie', [
    createGasStorage('DE', 84.2, '2026-01-01'),
    createGasStorage('EU', 70),
    { dataset: 'facilities', rows: [createFacility()], closedIds: [] },
  ]);
  await storeBatches(pool, 'entsog', [
    { dataset: 'gas-imports', rows: buildImportFlows(YESTERDAY, YESTERDAY) },
  ]);
  const lngMeasures = { inventoryTWh: 1, capacityTWh: 4, sendOutTWh: 0.3, sendOutCapacityTWh: 0.8 };
  await storeBatches(pool, 'gie-alsi', [
    { dataset: 'lng', rows: [{ area: 'DE', gasDay: YESTERDAY, ...lngMeasures, estimated: false }] },
  ]);
  const period = '2025-12';
  await storeBatches(pool, 'eurostat', [
    { dataset: 'gas-consumption', rows: [{ area: 'DE', period: '2026-01', consumptionTWh: 93 }] },
    {
      dataset: 'coal',
      rows: (['hard', 'brown'] as const).flatMap((fuel) =>
        ['DE', 'PL'].map((country) => ({
          country,
          period,
          fuel,
          stockThousandTonnes: 500,
          deliveriesThousandTonnes: null,
        })),
      ),
    },
    {
      dataset: 'oil',
      rows: ['DE', 'PL'].map((country) => ({
        country,
        period,
        thousandTonnes: 3000,
        emergencyDays: null,
        stockEstimated: true,
      })),
    },
  ]);
  await storeBatches(pool, 'ecb', [
    { dataset: 'rates', rows: [{ date: YESTERDAY, currency: 'DKK', perEuro: 7.47 }] },
  ]);
  await storeBatches(pool, 'oil-bulletin', [
    {
      dataset: 'fuel',
      rows: [
        { country: 'DE', weekDate: '2026-03-09', petrolEurPerL: 1.8, dieselEurPerL: 1.7 },
        { country: 'DE', weekDate: '2026-03-16', petrolEurPerL: 1.9, dieselEurPerL: null },
        { country: 'EU', weekDate: '2026-03-16', petrolEurPerL: 1.6, dieselEurPerL: 1.5 },
      ],
    },
  ]);
}

/** One valid request per data route, each of which has rows after `storeEveryDataset`. */
export const DATA_PATHS = [
  '/prices?country=DE',
  '/generation?country=DE',
  '/carbon?country=DE',
  '/load?country=DE',
  '/forecast?country=DE',
  '/gas?area=DE',
  '/gas-imports?step=day',
  '/lng?area=DE',
  '/flows?kind=power',
  '/facilities?kind=gas_storage',
  '/coal?country=DE',
  '/oil?country=DE',
  '/fuel?country=DE',
  '/rates?currency=DKK',
  '/overview?',
  '/sources?',
];
