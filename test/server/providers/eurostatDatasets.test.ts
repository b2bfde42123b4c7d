import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  eurostatCoal,
  eurostatGasConsumption,
  eurostatHouseholdPrices,
  eurostatOil,
} from '../../../server/src/providers/eurostat/endpoints';
import { AUTUMN_CLOCK_CHANGE, SETTINGS, createDecoder, matchError } from './support/decode';
import {
  COAL_DIMENSIONS,
  EMERGENCY_OIL_DIMENSIONS,
  GAS_DIMENSIONS,
  HOUSEHOLD_DIMENSIONS,
  OIL_STOCK_DIMENSIONS,
  buildDataset,
} from './support/eurostatFixtures';

const GERMANY_IN_MAY = { country: 'DE', period: '2026-05' };
const UNFLAGGED = { stockEstimated: false, coverEstimated: false };

describe('Eurostat coal', () => {
  const { decodeOne } = createDecoder(eurostatCoal, 'coal');

  it('gives a row per fuel, and keeps a reported 0 apart from an absent cell', async () => {
    const { rows } = await decodeOne(buildDataset(COAL_DIMENSIONS, { 0: 0, 2: 20, 3: 70 }));
    assert.deepEqual(rows, [
      {
        ...GERMANY_IN_MAY,
        fuel: 'brown',
        stockThousandTonnes: null,
        deliveriesThousandTonnes: 70,
        deliveriesEstimated: false,
      },
      {
        ...GERMANY_IN_MAY,
        fuel: 'hard',
        stockThousandTonnes: 0,
        deliveriesThousandTonnes: 20,
        stockEstimated: false,
        deliveriesEstimated: false,
      },
    ]);
  });

  it('uses observed deliveries only where calculated ones are absent', async () => {
    const dimensions = { ...COAL_DIMENSIONS, nrg_bal: ['GID_CAL', 'GID_OBS'] };
    const { rows } = await decodeOne(buildDataset(dimensions, { 1: 70, 2: 21, 3: 71 }));
    assert.deepEqual(
      rows.map((row) => row.deliveriesThousandTonnes),
      [70, 21],
    );
  });

  it('flags stock and deliveries separately', async () => {
    const response = buildDataset(COAL_DIMENSIONS, { 0: 500, 2: 20 }, { status: { 0: 'p' } });
    const [row] = (await decodeOne(response)).rows;
    assert.deepEqual([row?.stockEstimated, row?.deliveriesEstimated], [true, false]);
  });

  it('takes the flag of the deliveries that it uses', async () => {
    const dimensions = { ...COAL_DIMENSIONS, nrg_bal: ['GID_CAL', 'GID_OBS'] };
    const response = buildDataset(
      dimensions,
      { 1: 70, 2: 21, 3: 71 },
      { status: { 2: 'e', 3: 'e' } },
    );
    assert.deepEqual(
      (await decodeOne(response)).rows.map((row) => row.deliveriesEstimated),
      [false, true],
    );
  });
});

describe('Eurostat oil', () => {
  const { decodeAll, decodeOne } = createDecoder(eurostatOil, 'oil');

  it('requests one dataset per target', () => {
    const urls = eurostatOil.targets.map(
      (target) => eurostatOil.buildRequest(target, AUTUMN_CLOCK_CHANGE, SETTINGS).url,
    );
    assert.deepEqual(
      urls.map((url) => new URL(url).pathname.split('/').at(-1)),
      ['nrg_stk_oilm', 'nrg_stk_oem'],
    );
  });

  it('adds crude and products in decimal', async () => {
    const { rows } = await decodeOne(buildDataset(OIL_STOCK_DIMENSIONS, { 0: 0.1, 1: 0.2 }));
    assert.deepEqual(rows, [
      { ...GERMANY_IN_MAY, thousandTonnes: 0.3, emergencyDays: null, ...UNFLAGGED },
    ]);
  });

  for (const [index, component] of ['crude', 'products'].entries()) {
    it(`flags a total whose ${component} component is flagged`, async () => {
      const response = buildDataset(
        OIL_STOCK_DIMENSIONS,
        { 0: 50, 1: 80 },
        { status: { [index]: 'p' } },
      );
      assert.equal((await decodeOne(response)).rows[0]?.stockEstimated, true);
    });
  }

  it('gives a total for a state that holds no crude', async () => {
    const { rows } = await decodeOne(buildDataset(OIL_STOCK_DIMENSIONS, { 0: 0, 1: 80 }));
    assert.equal(rows[0]?.thousandTonnes, 80);
  });

  it('gives no total for a month that lacks crude or products', async () => {
    assert.deepEqual(await decodeAll(buildDataset(OIL_STOCK_DIMENSIONS, { 0: 50 })), []);
    assert.deepEqual(await decodeAll(buildDataset(OIL_STOCK_DIMENSIONS, { 1: 80 })), []);
  });

  it('refuses a negative component even when the total is positive', async () => {
    const response = buildDataset(OIL_STOCK_DIMENSIONS, { 0: -1, 1: 80 });
    await assert.rejects(decodeAll(response), matchError('transient', /Impossible value/));
  });

  it('tells emergency days from method codes and tonnes', async () => {
    const dimensions = {
      ...EMERGENCY_OIL_DIMENSIONS,
      stk_flow: ['STK_EUE_MTH', 'STK_EUE_DIR'],
      unit: ['NR', 'THS_T'],
    };
    const { rows } = await decodeOne(buildDataset(dimensions, { 0: 2, 2: 95.5, 3: 9000 }));
    assert.deepEqual(rows, [
      { ...GERMANY_IN_MAY, thousandTonnes: null, emergencyDays: 95.5, ...UNFLAGGED },
    ]);
  });

  it('flags estimated emergency days', async () => {
    const response = buildDataset(EMERGENCY_OIL_DIMENSIONS, { 0: 90 }, { status: { 0: 'e' } });
    assert.equal((await decodeOne(response)).rows[0]?.coverEstimated, true);
  });

  it('reads 0 emergency days as not reported', async () => {
    assert.deepEqual(await decodeAll(buildDataset(EMERGENCY_OIL_DIMENSIONS, { 0: 0 })), []);
  });

  it('refuses emergency days when the stock was requested', async () => {
    const response = buildDataset(EMERGENCY_OIL_DIMENSIONS, { 0: 90 });
    await assert.rejects(
      decodeAll(response, { target: 'stock' }),
      matchError('permanent', /nrg_stk_oilm/),
    );
  });
});

describe('Eurostat household prices', () => {
  const { decodeOne } = createDecoder(eurostatHouseholdPrices, 'household-prices');

  for (const [flag, estimated] of [
    [undefined, false],
    ['d', false],
    ['e', true],
    ['bp', true],
  ] as const) {
    it(`sets estimated to ${estimated} for the flag ${flag}`, async () => {
      const { rows } = await decodeOne(
        buildDataset(HOUSEHOLD_DIMENSIONS, { 0: 0.39 }, { status: { 0: flag } }),
      );
      assert.deepEqual(rows, [{ country: 'DE', period: '2026-S1', eurPerKWh: 0.39, estimated }]);
    });
  }

  for (const [name, code] of [
    ['currency', 'NAC'],
    ['tax', 'X_TAX'],
    ['nrg_cons', 'GJ20-199'],
  ] as const) {
    it(`refuses ${name}=${code}`, async () => {
      const response = buildDataset({ ...HOUSEHOLD_DIMENSIONS, [name]: [code] }, { 0: 0.39 });
      await assert.rejects(decodeOne(response), matchError('permanent', new RegExp(`no ${name}`)));
    });
  }
});

describe("Eurostat's update time", () => {
  for (const [endpoint, kind, dimensions] of [
    [eurostatGasConsumption, 'gas-consumption', GAS_DIMENSIONS],
    [eurostatCoal, 'coal', COAL_DIMENSIONS],
    [eurostatOil, 'oil', EMERGENCY_OIL_DIMENSIONS],
    [eurostatHouseholdPrices, 'household-prices', HOUSEHOLD_DIMENSIONS],
  ] as const) {
    it(`dates a batch of ${kind}`, async () => {
      const dataset = buildDataset(dimensions, { 0: 1 }, { updated: '2026-10-23T23:00:00+0200' });
      const { revisedAtMs } = await createDecoder(endpoint, kind).decodeOne(dataset);
      assert.equal(revisedAtMs, Date.parse('2026-10-23T21:00Z'));
    });
  }
});
