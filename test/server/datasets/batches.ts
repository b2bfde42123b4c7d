import type { Batch } from '../../../server/src/datasets/batch';
import type { GasStorageReading } from '../../../server/src/datasets/gas/GasStorageBatch';
import type { GenerationBatch } from '../../../server/src/datasets/generation/GenerationBatch';
import type { PowerFlowBatch } from '../../../server/src/datasets/flows/FlowBatch';
import type { PriceBatch } from '../../../server/src/datasets/prices/PriceBatch';
import type { Facility } from '../../../src/domain/reserves/Facility';
import { ENERGY_SOURCES, type EnergySource } from '../../../src/domain/generation/GenerationSample';
import type { ProviderId } from '../../../src/domain/sources/Provider';
import type { SeriesPoint } from '../../../src/domain/shared/Series';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import type { LoadBatch } from '../../../server/src/datasets/load/LoadBatch';

type Values = (number | null)[];

export const RESTRICTED = { licence: 'Private use only', isOpen: false };

export function repeatValue(value: number | null, count: number): Values {
  return Array(count).fill(value);
}

export function createPoints(start: string, minutes: number, values: Values): SeriesPoint[] {
  return values.map((value, index) => ({
    startMs: Date.parse(start) + index * minutes * MINUTE_MS,
    minutes,
    value,
  }));
}

export function createPriceBatch(
  zone: string,
  start: string,
  values: Values,
  minutes = 60,
): PriceBatch {
  const points = createPoints(start, minutes, values);
  return { dataset: 'prices', zone, licence: 'CC BY 4.0', isOpen: true, points };
}

/** One series per energy source, named after it. */
export function createGenerationBatch(
  country: string,
  start: string,
  valuesBySource: Partial<Record<EnergySource, Values>>,
  minutes = 60,
): GenerationBatch {
  const series = ENERGY_SOURCES.flatMap((source) => {
    const values = valuesBySource[source];
    if (!values) return [];
    return { name: source, source, isStorage: false, points: createPoints(start, minutes, values) };
  });
  return { dataset: 'generation', country, series };
}

export function createLoadBatch(
  country: string,
  start: string,
  values: Values,
  minutes = 60,
): LoadBatch {
  return { dataset: 'load', country, points: createPoints(start, minutes, values) };
}

export function createPowerFlowBatch(
  fromArea: string,
  toArea: string,
  start: string,
  values: Values,
): PowerFlowBatch {
  return {
    dataset: 'flows',
    kind: 'power',
    fromArea,
    toArea,
    points: createPoints(start, 60, values),
  };
}

export function createGasDay(
  area: string,
  gasDay: string,
  overrides: Partial<GasStorageReading> = {},
): GasStorageReading {
  return {
    area,
    gasDay,
    gasInStorageTWh: 100,
    workingGasVolumeTWh: 125,
    fullPct: 80,
    injectionTWh: 0,
    withdrawalTWh: 0.5,
    estimated: false,
    yearlyUseTWh: 730,
    ...overrides,
  };
}

export function createFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    id: 'site-1',
    kind: 'gas_storage',
    name: 'North Cavern',
    operator: 'Cavern Storage',
    country: 'DE',
    lat: 52.6,
    lon: 8.5,
    capacity: 40,
    capacityUnit: 'TWh',
    level: 30,
    levelDate: '2026-11-08',
    pooled: false,
    estimated: false,
    ...overrides,
  };
}

/** One small batch of every kind. The database fixtures hold these rows, so keep their values. */
export const SAMPLE_RESPONSES: readonly { provider: ProviderId; batch: Batch }[] = [
  {
    provider: 'energy-charts',
    batch: createPriceBatch('FR', '2026-11-10T10:00Z', [85.4, 0, -1.5]),
  },
  {
    provider: 'energy-charts',
    batch: createGenerationBatch('DE', '2026-11-10T09:00Z', {
      solar: [4000, 4200],
      gas: [6000, 5800],
    }),
  },
  {
    provider: 'entsoe',
    batch: createPowerFlowBatch('FR', 'DE', '2026-11-09T10:00Z', [2000, 1000]),
  },
  {
    provider: 'entsog',
    batch: {
      dataset: 'flows',
      kind: 'gas',
      rows: [
        {
          pointId: 'ITP-00140',
          fromArea: 'DE',
          toArea: 'AT',
          gasDay: '2026-11-08',
          gwhPerDay: 120.5,
        },
      ],
    },
  },
  { provider: 'gie', batch: { dataset: 'gas', rows: [createGasDay('DE', '2026-11-08')] } },
  {
    provider: 'eurostat',
    batch: {
      dataset: 'gas-consumption',
      rows: [{ area: 'DE', period: '2025-11', consumptionTWh: 90 }],
    },
  },
  { provider: 'gie', batch: { dataset: 'facilities', rows: [createFacility()], closedIds: [] } },
  {
    provider: 'eurostat',
    batch: {
      dataset: 'coal',
      rows: [
        {
          country: 'PL',
          period: '2026-07',
          fuel: 'hard',
          stockThousandTonnes: 9000,
          deliveriesThousandTonnes: 3000,
          stockEstimated: true,
        },
      ],
    },
  },
  {
    provider: 'eurostat',
    batch: {
      dataset: 'oil',
      rows: [
        {
          country: 'FR',
          period: '2026-07',
          thousandTonnes: 20000,
          emergencyDays: 95.5,
          stockEstimated: false,
          coverEstimated: true,
        },
      ],
    },
  },
  {
    provider: 'eurostat',
    batch: {
      dataset: 'household-prices',
      rows: [{ country: 'ES', period: '2025-S2', eurPerKWh: 0.25, estimated: true }],
    },
  },
  {
    provider: 'oil-bulletin',
    batch: {
      dataset: 'fuel',
      rows: [{ country: 'DE', weekDate: '2026-11-02', petrolEurPerL: 1.8, dieselEurPerL: null }],
    },
  },
];
