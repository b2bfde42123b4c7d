import assert from 'node:assert/strict';
import { it } from 'node:test';
import type { OverviewFigure } from '../../../src/domain/ranking/OverviewRow';
import {
  createGasDay,
  createGenerationBatch,
  createPriceBatch,
  repeatValue,
  RESTRICTED,
} from './batches';
import { readOverviewRow, setUpTestStore } from './testStore';

const DAY_BEFORE_START = '2026-11-07T23:00Z';
const YESTERDAY_START = '2026-11-08T23:00Z';
const TODAY_START = '2026-11-09T23:00Z';

const store = setUpTestStore();

const readGermany = () => readOverviewRow(store.pool, 'DE');
const getChange = (figure?: OverviewFigure) => [figure?.change, figure?.previousPeriod];

function storeWindShare(start: string, windPct: number, hourCount: number) {
  const mix = {
    wind_onshore: repeatValue(windPct, hourCount),
    gas: repeatValue(100 - windPct, hourCount),
  };
  return store.write('entsoe', createGenerationBatch('DE', start, mix));
}

it("compares yesterday's share with the day before", async () => {
  await storeWindShare(DAY_BEFORE_START, 40, 24);
  await storeWindShare(YESTERDAY_START, 55, 24);
  assert.deepEqual(getChange((await readGermany()).renewableShareYesterday), [15, '2026-11-08']);
});

it('gives no change from a partial day', async () => {
  await storeWindShare(DAY_BEFORE_START, 40, 12);
  await storeWindShare(YESTERDAY_START, 55, 24);
  const { value, change } = (await readGermany()).renewableShareYesterday;
  assert.deepEqual([value, change], [55, undefined]);
});

it("estimates an hour's carbon intensity, and compares it with the hour before", async () => {
  await storeWindShare('2026-11-10T09:00Z', 40, 1);
  await storeWindShare('2026-11-10T10:00Z', 50, 1);
  const { carbon } = await readGermany();
  assert.deepEqual([carbon?.value, carbon?.estimate], [250.5, true]);
  assert.deepEqual(getChange(carbon), [-47.9, '2026-11-10T09:00:00.000Z']);
});

for (const [earlierDay, expected] of [
  ['2026-11-07', [-0.3, '2026-11-07']],
  ['2026-11-06', [undefined, undefined]],
] as const) {
  it(`compares a gas fill only with the gas day before, given ${earlierDay}`, async () => {
    const rows = [
      createGasDay('DE', earlierDay, { fullPct: 80.4 }),
      createGasDay('DE', '2026-11-08', { fullPct: 80.1 }),
    ];
    await store.write('gie', { dataset: 'gas', rows });
    assert.deepEqual(getChange((await readGermany()).gasFill), expected);
  });
}

it('compares a fuel price with the last bulletin that had one', async () => {
  const rows = [
    { country: 'DE', weekDate: '2026-10-19', petrolEurPerL: 1.7, dieselEurPerL: 1.6 },
    { country: 'DE', weekDate: '2026-10-26', petrolEurPerL: null, dieselEurPerL: 1.6 },
    { country: 'DE', weekDate: '2026-11-02', petrolEurPerL: 1.75, dieselEurPerL: 1.6 },
  ];
  await store.write('oil-bulletin', { dataset: 'fuel', rows });
  assert.deepEqual(getChange((await readGermany()).petrol), [0.05, '2026-10-19']);
});

it('compares a household price with the half-year before', async () => {
  const rows = [
    { country: 'DE', period: '2025-S2', eurPerKWh: 0.39, estimated: false },
    { country: 'DE', period: '2026-S1', eurPerKWh: 0.38, estimated: false },
  ];
  await store.write('eurostat', { dataset: 'household-prices', rows });
  assert.deepEqual(getChange((await readGermany()).householdPrice), [-0.01, '2025-S2']);
});

it('gives no change from a restricted price', async () => {
  const restrictedDay = createPriceBatch('DE-LU', YESTERDAY_START, repeatValue(70, 24));
  await store.write('entsoe', { ...restrictedDay, ...RESTRICTED });
  await store.write('energy-charts', createPriceBatch('DE-LU', TODAY_START, repeatValue(90, 24)));
  const { value, change } = (await readGermany()).price;
  assert.deepEqual([value, change], [90, undefined]);
});
