import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { entsogFlows } from '../../../server/src/providers/entsog/endpoints';
import { SETTINGS, createFlowDecoder, matchError } from './support/decode';
import { buildFlowResponse, buildFlowRow } from './support/entsogFixtures';

const { decodeAll, decodeOne } = createFlowDecoder(entsogFlows, 'gas');

async function decodeRow(overrides: object) {
  return (await decodeOne(buildFlowResponse(buildFlowRow(overrides)))).rows[0]!;
}

describe('ENTSOG flows', () => {
  it('requests daily physical flows without a row limit', () => {
    const { url } = entsogFlows.buildRequest(
      'all',
      { from: '2026-09-01', to: '2026-09-04' },
      SETTINGS,
    );
    assert.equal(
      url,
      'https://transparency.entsog.eu/api/v1/operationaldatas?indicator=Physical%20Flow&periodType=day&from=2026-09-01&to=2026-09-04&limit=-1',
    );
  });

  it("reads an entry as a flow into the reporter's country, in GWh/d", async () => {
    assert.deepEqual(await decodeRow({}), {
      pointId: 'ITP-00614',
      fromArea: 'BE',
      toArea: 'DE',
      gasDay: '2026-09-14',
      gwhPerDay: 123.4567891,
      revisedAtMs: Date.parse('2026-09-15T08:00Z'),
    });
  });

  it("reads an exit as a flow out of the reporter's country", async () => {
    const { fromArea, toArea } = await decodeRow({ directionKey: 'exit' });
    assert.deepEqual([fromArea, toArea], ['DE', 'BE']);
  });

  it('reads a terminal as an import from LNG', async () => {
    const { fromArea, toArea } = await decodeRow({
      pointKey: 'LNG-00026',
      operatorKey: 'PT-TSO-0001',
    });
    assert.deepEqual([fromArea, toArea], ['LNG', 'PT']);
  });

  it('takes the countries from the point table, not from the operator key', async () => {
    const { fromArea, toArea } = await decodeRow({
      pointKey: 'ITP-00274',
      operatorKey: 'AL-TSO-0001',
    });
    assert.deepEqual([fromArea, toArea], ['TR', 'GR']);
  });

  describe('at Moffat', () => {
    const entry = buildFlowRow({ pointKey: 'ITP-00495', operatorKey: 'IE-TSO-0002', value: 260e6 });
    const exit = { ...entry, directionKey: 'exit', value: 0 };
    const twynholm = buildFlowRow({
      pointKey: 'ITP-00077',
      operatorKey: 'UK-TSO-0002',
      value: 70e6,
    });

    it('subtracts the gas that leaves at Twynholm', async () => {
      const { rows } = await decodeOne(buildFlowResponse(entry, exit, twynholm));
      assert.deepEqual(
        rows.map((row) => `${row.fromArea}>${row.toArea} ${row.gwhPerDay}`),
        ['GB>IE 190', 'IE>GB 0'],
      );
    });

    it('dates the import with the later of its two revisions', async () => {
      const lastUpdateDateTime = '2026-09-20T10:00:00+02:00';
      const { rows } = await decodeOne(
        buildFlowResponse(entry, { ...twynholm, lastUpdateDateTime }),
      );
      assert.equal(rows[0]?.revisedAtMs, Date.parse(lastUpdateDateTime));
    });

    for (const [description, overrides] of [
      ['is empty', { value: '' }],
      ['is for another day', { periodFrom: '2026-09-13T06:00:00+02:00' }],
      ["exceeds Moffat's", { value: 261e6 }],
    ] as const) {
      it(`has neither direction if Twynholm's value ${description}`, async () => {
        assert.deepEqual(
          await decodeAll(buildFlowResponse(entry, exit, { ...twynholm, ...overrides })),
          [],
        );
      });
    }
  });

  it('keeps a reported zero', async () => {
    assert.equal((await decodeRow({ value: 0 })).gwhPerDay, 0);
  });

  it('labels the gas day with the local date of its start', async () => {
    assert.equal(
      (await decodeRow({ periodFrom: '2026-09-14T00:00:00+02:00' })).gasDay,
      '2026-09-14',
    );
  });

  it('keeps a gas day of 23 hours', async () => {
    const period = {
      periodFrom: '2026-03-28T06:00:00+01:00',
      periodTo: '2026-03-29T06:00:00+02:00',
    };
    assert.equal((await decodeRow(period)).gasDay, '2026-03-28');
  });

  it('accepts the array name operationalData', async () => {
    assert.equal((await decodeOne({ operationalData: [buildFlowRow()] })).rows.length, 1);
  });

  it('keeps the later upload of a repeated row', async () => {
    const revision = buildFlowRow({ value: 2e6, lastUpdateDateTime: '2026-09-20T10:00:00+02:00' });
    const { rows } = await decodeOne(buildFlowResponse(revision, buildFlowRow()));
    assert.deepEqual(
      rows.map((row) => row.gwhPerDay),
      [2],
    );
  });

  for (const [description, overrides] of [
    ["the other side's report", { operatorKey: 'BE-TSO-0001', directionKey: 'exit' }],
    ['a pipe inside a virtual point', { operatorKey: 'DE-TSO-0007', pointKey: 'ITP-00057' }],
    ['an empty value', { value: '' }],
    ['a null value', { value: null }],
    ['a placeholder', { value: 0, isNA: 1 }],
    ['part of a day', { periodTo: '2026-09-14T13:00:00+02:00' }],
  ] as const) {
    it(`drops ${description} without a warning`, async () => {
      const warnings: string[] = [];
      assert.deepEqual(
        await decodeAll(buildFlowResponse(buildFlowRow(overrides)), { warnings }),
        [],
      );
      assert.deepEqual(warnings, []);
    });
  }

  it('warns once about an unknown point that carries gas', async () => {
    const warnings: string[] = [];
    const row = buildFlowRow({ pointKey: 'ITP-09999' });
    await decodeAll(
      buildFlowResponse(row, row, buildFlowRow({ pointKey: 'LNG-09999', value: 0 })),
      {
        warnings,
      },
    );
    assert.deepEqual(warnings, ['Skipped the unknown point ITP-09999, which carries gas']);
  });

  it('warns when a row limit may have truncated the response', async () => {
    const warnings: string[] = [];
    await decodeAll({ ...buildFlowResponse(buildFlowRow()), meta: { limit: 100 } }, { warnings });
    assert.match(warnings.join(), /limit=100/);
  });

  for (const [fault, overrides, message] of [
    ['another unit', { unit: 'kWh/h' }, /kWh\/h/],
    ['another indicator', { indicator: 'Nomination' }, /indicator/],
    ['hourly values', { periodType: 'hour' }, /periodType/],
    ['an unknown direction', { directionKey: 'both' }, /directionKey/],
    ['a negative value', { value: -5e6 }, /Impossible value/],
  ] as const) {
    it(`refuses a response with ${fault}`, async () => {
      await assert.rejects(decodeRow(overrides), { name: 'ProviderError', message });
    });
  }

  it('reads "No result found" as no data, with or without its status', async () => {
    assert.deepEqual(await decodeAll({ message: 'No result found' }, { status: 404 }), []);
    assert.deepEqual(await decodeAll({ message: 'No result found' }), []);
  });

  it('does not retry archived data', async () => {
    await assert.rejects(
      decodeAll({ message: 'This data is archived' }, { status: 404 }),
      matchError('permanent', /archived/),
    );
  });
});
