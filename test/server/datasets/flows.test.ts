import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readFlows } from '../../../server/src/datasets/flows/readFlows';
import type { FlowKind } from '../../../src/domain/flows/Flow';
import type { ProviderId } from '../../../src/domain/sources/Provider';
import { GAS_POINTS } from '../../../src/domain/places/gasPoints';
import { POWER_BORDERS } from '../../../src/domain/places/powerBorders';
import { createPowerFlowBatch, repeatValue } from './batches';
import { NOW_MS, setUpTestStore } from './testStore';

const REQUIRED_POINTS = GAS_POINTS.filter((point) => point.isRequired);

describe('flows', () => {
  const store = setUpTestStore();

  const readDay = (kind: FlowKind, date?: string, nowMs = NOW_MS) =>
    readFlows(store.pool, { kind, date, nowMs });
  const readDefaultDate = async (kind: FlowKind) => (await readDay(kind)).rows[0]?.date;
  const readReportedPower = async (date: string) =>
    (await readDay('power', date)).rows
      .filter((row) => row.value !== null)
      .map(({ value, minutes }) => ({ value, minutes }));

  function writeAllBorders(provider: ProviderId, date: string, hourCount: number) {
    const [start, values] = [`${date}T00:00+01:00`, repeatValue(100, hourCount)];
    const batches = POWER_BORDERS.flatMap(({ areaA, areaB }) => [
      createPowerFlowBatch(areaA, areaB, start, values),
      createPowerFlowBatch(areaB, areaA, start, values),
    ]);
    return store.write(provider, ...batches);
  }

  function writeGasPoints(gasDay: string, fraction: number) {
    const points = REQUIRED_POINTS.slice(0, Math.ceil(fraction * REQUIRED_POINTS.length));
    const rows = points.map(({ id, areaA, areaB }) => ({
      pointId: id,
      fromArea: areaB,
      toArea: areaA,
      gasDay,
      gwhPerDay: 0,
    }));
    return store.write('entsog', { dataset: 'flows', kind: 'gas', rows });
  }

  it('serves a reported zero, and null for the direction that is missing', async () => {
    await store.write('entsoe', createPowerFlowBatch('ES', 'PT', '2026-11-09T10:00Z', [0]));
    const { rows } = await readDay('power', '2026-11-09');
    const shared = { kind: 'power', date: '2026-11-09', unit: 'MW', pointId: null };
    assert.deepEqual(
      rows.filter((row) => row.fromArea === 'PT' || row.toArea === 'PT'),
      [
        { ...shared, fromArea: 'ES', toArea: 'PT', value: 0, minutes: 60 },
        { ...shared, fromArea: 'PT', toArea: 'ES', value: null, minutes: null },
      ],
    );
  });

  it('has no rows for a day on which nothing is reported', async () => {
    assert.deepEqual(await readDay('power', '2026-11-09'), { rows: [], sources: [] });
  });

  it('revises a daily mean with one that covers as much time', async () => {
    await store.write('entsoe', createPowerFlowBatch('FR', 'DE', '2026-11-09T10:00Z', [100, 300]));
    await store.write('entsoe', createPowerFlowBatch('FR', 'DE', '2026-11-09T10:00Z', [100, 500]));
    assert.deepEqual(await readReportedPower('2026-11-09'), [{ value: 300, minutes: 120 }]);
  });

  it('never replaces a daily mean with one that covers half the time', async () => {
    await store.write('entsoe', createPowerFlowBatch('FR', 'DE', '2026-11-09T10:00Z', [100, 300]));
    await store.write('entsoe', createPowerFlowBatch('FR', 'DE', '2026-11-09T10:00Z', [900, null]));
    assert.deepEqual(await readReportedPower('2026-11-09'), [{ value: 200, minutes: 120 }]);
  });

  for (const [hourCount, expected] of [
    [18, { value: 2350, minutes: 1080 }],
    [17, { value: 20_000, minutes: 1200 }],
  ] as const) {
    it(`serves ${expected.value} MW after a correction with ${hourCount} of 20 hours`, async () => {
      const start = '2026-11-08T23:00Z';
      await store.write('entsoe', createPowerFlowBatch('FR', 'DE', start, repeatValue(20_000, 20)));
      await store.write(
        'entsoe',
        createPowerFlowBatch('FR', 'DE', start, repeatValue(2350, hourCount)),
      );
      assert.deepEqual(await readReportedPower('2026-11-09'), [expected]);
    });
  }

  it("ends all of today's power flows at one cut-off", async () => {
    await store.write(
      'entsoe',
      createPowerFlowBatch('FR', 'DE', '2026-11-09T22:00Z', [9000, 100, 300, 9000]),
      createPowerFlowBatch('NL', 'DE', '2026-11-09T23:00Z', [10, 30]),
    );
    const { rows } = await readDay('power', '2026-11-10');
    assert.deepEqual(
      rows.filter((row) => row.value !== null).map((row) => [row.value, row.until]),
      [
        [200, '2026-11-10T01:00:00.000Z'],
        [20, '2026-11-10T01:00:00.000Z'],
      ],
    );
  });

  it('counts only a whole power day as delivered', async () => {
    const batch = createPowerFlowBatch('FR', 'DE', '2026-11-07T23:00Z', repeatValue(100, 47));
    assert.deepEqual((await store.write('entsoe', batch)).deliveredDates, ['2026-11-08']);
  });

  it('counts only a complete gas day as delivered', async () => {
    assert.deepEqual((await writeGasPoints('2026-11-07', 0.85)).deliveredDates, []);
    assert.deepEqual((await writeGasPoints('2026-11-08', 0.9)).deliveredDates, ['2026-11-08']);
  });

  it('averages a 25-hour day over all its hours', async () => {
    await store.write(
      'entsoe',
      createPowerFlowBatch('FR', 'DE', '2026-10-24T22:00Z', [...repeatValue(0, 24), 25, 999]),
    );
    assert.deepEqual(await readReportedPower('2026-10-25'), [{ value: 1, minutes: 1500 }]);
  });

  it('prefers ENTSO-E when both providers cover the day', async () => {
    await writeAllBorders('energy-charts', '2026-11-09', 24);
    await writeAllBorders('entsoe', '2026-11-09', 24);
    const { rows, sources } = await readDay('power', '2026-11-09');
    assert.deepEqual(sources, ['entsoe']);
    assert.equal(rows.length, 2 * POWER_BORDERS.length);
  });

  it('serves Energy-Charts alone while ENTSO-E has few borders', async () => {
    await writeAllBorders('energy-charts', '2026-11-09', 24);
    await store.write(
      'entsoe',
      createPowerFlowBatch('FR', 'DE', '2026-11-08T23:00Z', repeatValue(7, 24)),
    );
    const { rows, sources } = await readDay('power', '2026-11-09');
    assert.deepEqual(sources, ['energy-charts']);
    assert.deepEqual([...new Set(rows.map((row) => row.value))], [100]);
  });

  it('defaults to the newest power day that has ended and is whole', async () => {
    await writeAllBorders('entsoe', '2026-11-08', 24);
    await writeAllBorders('entsoe', '2026-11-09', 18);
    await writeAllBorders('entsoe', '2026-11-10', 12);
    assert.equal(await readDefaultDate('power'), '2026-11-08');
  });

  it('defaults to the running power day when no other is stored', async () => {
    await writeAllBorders('entsoe', '2026-11-10', 12);
    assert.equal(await readDefaultDate('power'), '2026-11-10');
  });

  it('adds a null row for each required gas point without a value', async () => {
    const { rowCount } = await writeGasPoints('2026-11-08', 0.5);
    const { rows } = await readDay('gas', '2026-11-08');
    assert.deepEqual(
      rows.filter((row) => row.value === null).map((row) => row.pointId),
      REQUIRED_POINTS.slice(rowCount).map((point) => point.id),
    );
  });

  it('defaults to the newest gas day with 90% of its required points', async () => {
    await writeGasPoints('2026-11-07', 1);
    await writeGasPoints('2026-11-08', 0.9);
    await writeGasPoints('2026-11-09', 0.85);
    assert.equal(await readDefaultDate('gas'), '2026-11-08');
  });

  it('defaults to the best covered gas day when none is complete', async () => {
    await writeGasPoints('2026-09-01', 0.8);
    await writeGasPoints('2026-11-09', 0.2);
    assert.equal(await readDefaultDate('gas'), '2026-09-01');
  });

  it('never serves a figure that was read while its gas day was running', async () => {
    await writeGasPoints('2026-11-10', 1);
    const { rows } = await readDay('gas', '2026-11-10', Date.parse('2026-11-12T12:00Z'));
    assert.deepEqual(rows, []);
  });
});
