import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readOverview } from '../../../server/src/overview/readOverview';
import { overviewRowSchema } from '../../../src/domain/ranking/OverviewRow';
import { createGenerationBatch, createPriceBatch, repeatValue, RESTRICTED } from './batches';
import {
  NOW_MS,
  readOverviewRow,
  setUpTestStore,
  writeSampleResponses,
  OPEN_ACCESS,
} from './testStore';
import { COUNTRIES } from '../../../src/domain/places/countries';

const YESTERDAY_START = '2026-11-08T23:00Z';
const TODAY_START = '2026-11-09T23:00Z';

describe('readOverview', () => {
  const store = setUpTestStore();

  const readRow = (country: string, includeRestricted = false) =>
    readOverviewRow(store.pool, country, includeRestricted);

  /** Writes a 40% renewable mix in quarter hours. */
  function writeMix(country: string, start: string, hourCount: number) {
    const values = { hydro: repeatValue(40, hourCount * 4), gas: repeatValue(60, hourCount * 4) };
    return store.write('entsoe', createGenerationBatch(country, start, values, 15));
  }

  it('has a valid row for each of the 27 states, and names its sources', async () => {
    await writeSampleResponses(store.pool);
    const { rows, sources } = await readOverview(store.pool, {
      nowMs: NOW_MS,
      priceAccess: OPEN_ACCESS,
    });
    assert.deepEqual(overviewRowSchema.array().length(27).parse(rows), rows);
    assert.deepEqual(sources, ['energy-charts', 'eurostat', 'gie', 'oil-bulletin']);
  });

  it('gives Norway and Switzerland the hour that the member states decide', async () => {
    await writeMix('DE', TODAY_START, 6);
    await writeMix('NO', TODAY_START, 8);
    await writeMix('CH', TODAY_START, 8);
    const { rows } = await readOverview(store.pool, {
      countries: COUNTRIES,
      nowMs: NOW_MS,
      priceAccess: OPEN_ACCESS,
    });
    assert.deepEqual(
      rows.flatMap(({ renewableShare }) => renewableShare.period ?? []),
      Array(3).fill('2026-11-10T04:00:00.000Z'),
    );
  });

  it('tells missing data apart from what a state does not have', async () => {
    const [germany, malta] = [await readRow('DE'), await readRow('MT')];
    assert.deepEqual([germany.gasFill.reason, germany.price.reason], ['no-data', 'no-data']);
    assert.deepEqual([malta.gasFill.reason, malta.price.reason], ['no-storage', 'no-market']);
  });

  it("gives today's mean price in the default zone", async () => {
    const values = [...repeatValue(40, 12), ...repeatValue(60, 12), 999];
    await store.write(
      'energy-charts',
      createPriceBatch('DK1', TODAY_START, values),
      createPriceBatch('DK2', TODAY_START, repeatValue(999, 24)),
    );
    assert.deepEqual((await readRow('DK')).price, {
      value: 50,
      period: '2026-11-10',
      estimate: false,
      reason: null,
      sources: ['energy-charts'],
      minutes: 1440,
    });
  });

  it('gives a restricted price only where that is allowed', async () => {
    await store.write('entsoe', {
      ...createPriceBatch('FI', TODAY_START, repeatValue(70, 24)),
      ...RESTRICTED,
    });
    assert.deepEqual((await readRow('FI')).price, {
      value: null,
      period: null,
      estimate: false,
      reason: 'withheld',
    });
    assert.equal((await readRow('FI', true)).price.value, 70);
  });

  it('averages no restricted price into a partly open day', async () => {
    await store.write('entsoe', {
      ...createPriceBatch('FR', TODAY_START, repeatValue(70, 24)),
      ...RESTRICTED,
    });
    await store.write('energy-charts', createPriceBatch('FR', TODAY_START, [10]));
    const { value, reason } = (await readRow('FR')).price;
    assert.deepEqual({ value, reason }, { value: 10, reason: 'partial' });
  });

  it('gives the newest household price', async () => {
    const rows = [
      { country: 'ES', period: '2025-S1', eurPerKWh: 0.2, estimated: false },
      { country: 'ES', period: '2025-S2', eurPerKWh: 0.25, estimated: true },
    ];
    await store.write('eurostat', { dataset: 'household-prices', rows });
    assert.deepEqual((await readRow('ES')).householdPrice, {
      value: 0.25,
      period: '2025-S2',
      change: 0.05,
      previousPeriod: '2025-S1',
      estimate: true,
      reason: null,
    });
  });

  it('ranks renewables at the newest whole hour that most states share', async () => {
    await writeMix('AT', TODAY_START, 12);
    await writeMix('DE', TODAY_START, 10.5);
    await writeMix('SE', TODAY_START, 2);
    assert.deepEqual((await readRow('AT')).renewableShare, {
      value: 40,
      period: '2026-11-10T08:00:00.000Z',
      change: 0,
      previousPeriod: '2026-11-10T07:00:00.000Z',
      estimate: false,
      reason: null,
      sources: ['entsoe'],
      dividend: 40,
      divisor: 100,
    });
  });

  it('shows a late state at its own hour, unranked', async () => {
    await writeMix('AT', TODAY_START, 12);
    await writeMix('DE', TODAY_START, 12);
    await writeMix('SE', TODAY_START, 2);
    assert.deepEqual((await readRow('SE')).renewableShare, {
      value: 40,
      period: '2026-11-10T00:00:00.000Z',
      change: 0,
      previousPeriod: '2026-11-09T23:00:00.000Z',
      estimate: false,
      reason: 'other-period',
      sources: ['entsoe'],
      dividend: 40,
      divisor: 100,
    });
  });

  it('leaves a state with an unreported source unranked', async () => {
    await writeMix('NL', YESTERDAY_START, 36);
    const { renewableShare, renewableShareYesterday } = await readRow('NL');
    assert.deepEqual(
      [renewableShare.reason, renewableShareYesterday.reason],
      ['incomplete', 'incomplete'],
    );
  });

  it('gives the cause of an incomplete share and carbon intensity', async () => {
    await writeMix('NL', YESTERDAY_START, 36);
    const row = await readRow('NL');
    for (const figure of [
      row.renewableShare,
      row.renewableShareYesterday,
      row.carbon,
      row.carbonYesterday,
    ]) {
      assert.equal(figure?.incompleteReason, 'unreported-source');
    }
  });

  it("gives yesterday's share as energy over energy", async () => {
    const hydro = [...repeatValue(900, 12), ...repeatValue(0, 12)];
    const gas = [...repeatValue(0, 12), ...repeatValue(100, 12)];
    await store.write('entsoe', createGenerationBatch('AT', YESTERDAY_START, { hydro, gas }));
    assert.deepEqual((await readRow('AT')).renewableShareYesterday, {
      value: 90,
      period: '2026-11-09',
      estimate: false,
      reason: null,
      sources: ['entsoe'],
      dividend: 450,
      divisor: 500,
      minutes: 1440,
    });
  });

  it('leaves a partial yesterday unranked', async () => {
    await writeMix('AT', YESTERDAY_START, 21);
    assert.equal((await readRow('AT')).renewableShareYesterday.reason, 'partial');
  });

  it('ranks each fuel on its own newest price, up to a week behind', async () => {
    const rows = [
      { country: 'FR', weekDate: '2026-10-19', petrolEurPerL: 1.5, dieselEurPerL: 1.4 },
      { country: 'FR', weekDate: '2026-10-26', petrolEurPerL: 1.6, dieselEurPerL: null },
      { country: 'AT', weekDate: '2026-11-02', petrolEurPerL: 1.7, dieselEurPerL: 1.7 },
      { country: 'DE', weekDate: '2026-11-02', petrolEurPerL: 1.8, dieselEurPerL: 1.8 },
    ];
    await store.write('oil-bulletin', { dataset: 'fuel', rows });
    const { petrol, diesel } = await readRow('FR');
    assert.deepEqual(petrol, {
      value: 1.6,
      period: '2026-10-26',
      estimate: false,
      reason: null,
      change: 0.1,
      previousPeriod: '2026-10-19',
    });
    assert.deepEqual(diesel, {
      value: 1.4,
      period: '2026-10-19',
      estimate: false,
      reason: 'other-period',
    });
  });
});
