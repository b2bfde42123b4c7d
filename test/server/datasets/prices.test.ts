import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readPrices, type PriceQuery } from '../../../server/src/datasets/prices/readPrices';
import { getMarketDaySpan } from '../../../src/domain/time/marketTime';
import { createPriceBatch, repeatValue, RESTRICTED } from './batches';
import { setUpTestStore, OPEN_ACCESS } from './testStore';

const DAY_START = '2026-11-09T23:00:00.000Z';

describe('prices', () => {
  const store = setUpTestStore();

  const readDay = (overrides: Partial<PriceQuery> = {}) =>
    readPrices(store.pool, {
      country: 'FR',
      zone: 'FR',
      span: getMarketDaySpan('2026-11-10'),
      priceAccess: OPEN_ACCESS,
      ...overrides,
    });
  const readValues = async (overrides: Partial<PriceQuery> = {}) =>
    (await readDay(overrides)).rows.map((row) => row.eurPerMWh);
  const writeOpen = (values: (number | null)[], minutes = 60) =>
    store.write('energy-charts', createPriceBatch('FR', DAY_START, values, minutes));
  const writeRestricted = (values: number[]) =>
    store.write('entsoe', { ...createPriceBatch('FR', DAY_START, values), ...RESTRICTED });

  it('serves a shared zone under the country that was asked for', async () => {
    await store.write('energy-charts', createPriceBatch('DE-LU', DAY_START, [85.4], 15));
    assert.deepEqual(await readDay({ country: 'LU', zone: 'DE-LU' }), {
      rows: [{ country: 'LU', start: DAY_START, eurPerMWh: 85.4, zone: 'DE-LU', minutes: 15 }],
      sources: ['energy-charts'],
      isWithheld: false,
    });
  });

  it('keeps zero and negative prices, and leaves a gap for null', async () => {
    await writeOpen([0, null, -0.01]);
    assert.deepEqual(await readValues(), [0, -0.01]);
  });

  it('excludes the end of the span', async () => {
    await writeOpen(repeatValue(50, 25));
    assert.equal((await readValues()).length, 24);
  });

  it('keeps stored prices that a later response lacks', async () => {
    await writeOpen([10, 20, 30]);
    await writeOpen([null, 50]);
    assert.deepEqual(await readValues(), [10, 50, 30]);
    assert.deepEqual(await readValues({ step: 'day' }), [30]);
  });

  it('leaves no overlap when a provider revises quarters to an hour', async () => {
    await writeOpen([10, 20, 30, 40], 15);
    await writeOpen([26]);
    assert.deepEqual(await readValues(), [26]);
  });

  for (const { date, hourCount } of [
    { date: '2026-03-29', hourCount: 23 },
    { date: '2026-10-25', hourCount: 25 },
  ]) {
    it(`averages a ${hourCount}-hour day over all its hours`, async () => {
      const span = getMarketDaySpan(date);
      const start = new Date(span.startMs).toISOString();
      const values = [...repeatValue(0, hourCount - 1), hourCount, 999];
      await store.write('energy-charts', createPriceBatch('FR', start, values));
      const { rows } = await readDay({ span, step: 'day' });
      assert.deepEqual(rows, [
        {
          country: 'FR',
          start,
          eurPerMWh: 1,
          zone: 'FR',
          minutes: hourCount * 60,
          minEurPerMWh: 0,
          maxEurPerMWh: hourCount,
          negativeMinutes: 0,
        },
      ]);
    });
  }

  for (const step of ['interval', 'day'] as const) {
    it(`withholds a span of restricted prices at step ${step}`, async () => {
      await writeRestricted([70]);
      assert.deepEqual(await readDay({ step }), { rows: [], sources: [], isWithheld: true });
    });

    it(`serves only the open part of a mixed day at step ${step}`, async () => {
      await writeRestricted([10, 900, -900]);
      await writeOpen([10]);
      const rollupFields = step === 'day' && {
        minEurPerMWh: 10,
        maxEurPerMWh: 10,
        negativeMinutes: 0,
      };
      assert.deepEqual(await readDay({ step }), {
        rows: [
          {
            country: 'FR',
            start: DAY_START,
            eurPerMWh: 10,
            zone: 'FR',
            minutes: 60,
            ...rollupFields,
          },
        ],
        sources: ['energy-charts'],
        isWithheld: false,
      });
    });
  }

  it('does not call an empty span withheld', async () => {
    await writeRestricted([70]);
    assert.equal((await readDay({ span: getMarketDaySpan('2026-11-11') })).isWithheld, false);
  });

  it('fills gaps with restricted prices, and never replaces an open one', async () => {
    await writeOpen([10]);
    await writeRestricted([11, 20]);
    const { rows, sources } = await readDay({
      priceAccess: { ...OPEN_ACCESS, includeRestricted: true },
    });
    assert.deepEqual(
      rows.map((row) => row.eurPerMWh),
      [10, 20],
    );
    assert.deepEqual(sources, ['energy-charts', 'entsoe']);
  });

  it('counts only whole days as delivered', async () => {
    assert.deepEqual((await writeOpen(repeatValue(50, 47))).deliveredDates, ['2026-11-10']);
  });

  it('drops and reports prices after tomorrow', async () => {
    const { rowCount, problems } = await writeOpen(repeatValue(50, 49));
    assert.deepEqual([rowCount, problems], [48, ['Prices dated after tomorrow were dropped']]);
  });

  it('does not count the restricted day of a normally open zone as delivered', async () => {
    const batch = { ...createPriceBatch('FR', DAY_START, repeatValue(50, 24)), ...RESTRICTED };
    assert.deepEqual((await store.write('energy-charts', batch)).deliveredDates, []);
  });

  it('reports no licence change for a provider that is always restricted', async () => {
    await writeOpen([10]);
    assert.deepEqual((await writeRestricted([10])).problems, []);
  });

  it('reports a zone whose provider opens its prices', async () => {
    const batch = createPriceBatch('PL', DAY_START, [50]);
    await store.write('energy-charts', { ...batch, ...RESTRICTED });
    assert.match((await store.write('energy-charts', batch)).problems.join(), /changed to an open/);
  });

  it('averages every hour of a day that is written concurrently', async () => {
    const writes = Array.from({ length: 24 }, (_, hour) =>
      writeOpen([...repeatValue(null, hour), hour]),
    );
    await Promise.all(writes);
    assert.deepEqual(await readValues({ step: 'day' }), [11.5]);
  });
});
