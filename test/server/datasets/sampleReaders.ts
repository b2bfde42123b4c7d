import type { Queryable } from '../../../server/src/database/pool';
import { readCoal } from '../../../server/src/datasets/coal/coalStore';
import { readFacilities } from '../../../server/src/datasets/facilities/facilityStore';
import { readFuel } from '../../../server/src/datasets/fuel/fuelStore';
import { readNewestHouseholdPrices } from '../../../server/src/datasets/household-prices/householdPriceStore';
import { readOil } from '../../../server/src/datasets/oil/oilStore';
import { readFlows } from '../../../server/src/datasets/flows/readFlows';
import { readGasStorage } from '../../../server/src/datasets/gas/readGasStorage';
import { readGeneration } from '../../../server/src/datasets/generation/readGeneration';
import { readPrices } from '../../../server/src/datasets/prices/readPrices';
import type { FlowKind } from '../../../src/domain/flows/Flow';
import { getMarketDaySpan } from '../../../src/domain/time/marketTime';
import { NOW_MS, OPEN_ACCESS } from './testStore';
import type { ChangeTopic } from '../../../server/src/datasets/changes';

type Reader = (database: Queryable) => Promise<{ rows: object[] }>;

async function readReportedFlows(database: Queryable, kind: FlowKind) {
  const { rows } = await readFlows(database, { kind, nowMs: NOW_MS });
  return { rows: rows.filter((row) => row.value !== null) };
}

/** Reads back each batch of `SAMPLE_RESPONSES`. Gas consumption shows only in the gas storage rows. */
export const SAMPLE_READERS: Partial<Record<ChangeTopic, Reader>> = {
  'prices:FR': (database) =>
    readPrices(database, {
      country: 'FR',
      zone: 'FR',
      span: getMarketDaySpan('2026-11-10'),
      priceAccess: OPEN_ACCESS,
    }),
  'generation:DE': (database) =>
    readGeneration(database, { country: 'DE', range: '24h', toMs: NOW_MS }),
  'flows:power': (database) => readReportedFlows(database, 'power'),
  'flows:gas': (database) => readReportedFlows(database, 'gas'),
  gas: (database) => readGasStorage(database, { area: 'DE', from: '2026-11-01', to: '2026-11-10' }),
  facilities: readFacilities,
  coal: (database) => readCoal(database, {}),
  oil: (database) => readOil(database, {}),
  'household-prices': async (database) => ({
    rows: await readNewestHouseholdPrices(database, ['ES']),
  }),
  fuel: (database) => readFuel(database, { country: 'DE', nowMs: NOW_MS }),
};
