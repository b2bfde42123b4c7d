import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { energyChartsPrices } from '../../../server/src/providers/energy-charts/endpoints';
import {
  AUTUMN_CLOCK_CHANGE,
  SETTINGS,
  createDecoder,
  listValues,
  matchError,
  parseQuery,
} from './support/decode';
import {
  START_MS,
  buildV1Prices,
  buildV2Prices,
  toUnixSeconds,
} from './support/energyChartsFixtures';

const { decodeAll, decodeOne } = createDecoder(energyChartsPrices, 'prices');

async function inferMinutes(minuteOffsets: number[]) {
  const response = buildV1Prices(minuteOffsets, { unix_seconds: toUnixSeconds(minuteOffsets) });
  return (await decodeOne(response, { target: 'FR' })).points.map((point) => point.minutes);
}

describe('Energy-Charts prices', () => {
  it('requests the Central European day, not the local day of the zone', () => {
    const { url } = energyChartsPrices.buildRequest('FI', AUTUMN_CLOCK_CHANGE, SETTINGS);
    assert.equal(new URL(url).pathname, '/v2/price');
    assert.deepEqual(parseQuery(url), {
      bzn: 'FI',
      start: '2026-10-24T22:00Z',
      end: '2026-10-25T22:59Z',
    });
  });

  it('decodes v1 and v2 into the same batch', async () => {
    const batch = await decodeOne(buildV2Prices([85.4, 90]));
    assert.deepEqual(batch.points[0], { startMs: START_MS, minutes: 15, value: 85.4 });
    assert.deepEqual(await decodeOne(buildV1Prices([85.4, 90]), { target: 'DE-LU' }), batch);
  });

  it('keeps zero, negative and missing prices apart', async () => {
    assert.deepEqual(listValues(await decodeOne(buildV2Prices([0, -0.01, null]))), [
      0,
      -0.01,
      null,
    ]);
  });

  it('infers each step across the change from hours to quarters', async () => {
    assert.deepEqual(await inferMinutes([0, 60, 120, 135, 150]), [60, 60, 15, 15, 15]);
  });

  it('does not extend a quarter over missing rows', async () => {
    assert.deepEqual(await inferMinutes([30, 45, 60, 120, 135]), [15, 15, 15, 15, 15]);
  });

  it('infers the step when v2 states no resolution', async () => {
    const response = buildV2Prices([1, 2], { resolution: null, interval_minutes: null });
    assert.equal((await decodeOne(response)).points[1]?.minutes, 15);
  });

  it('refuses a repeated timestamp', async () => {
    await assert.rejects(inferMinutes([0, 15, 15]), matchError('transient', /overlaps/));
  });

  for (const [licence, isOpen] of [
    ['CC BY 4.0 from the regulator', true],
    ['CC-BY-4.0', true],
    ['cc by 4.0', true],
    ['CC-BY-NC-4.0', false],
    ['For private and internal use only', false],
    ['CC BY 4.0, but this zone is for private and internal use only', false],
    [null, false],
  ] as const) {
    it(`sets isOpen to ${isOpen} for the licence "${licence}"`, async () => {
      assert.equal((await decodeOne(buildV2Prices([1], { license: licence }))).isOpen, isOpen);
    });
  }

  for (const [target, zone] of [
    ['it-north', 'IT-North'],
    ['lu', 'DE-LU'],
    ['ie', 'IE(SEM)'],
  ]) {
    it(`resolves the area ${target} to the zone ${zone}`, async () => {
      assert.equal((await decodeOne(buildV1Prices([1]), { target })).zone, zone);
    });
  }

  it('lists the zones of a country that has several', async () => {
    await assert.rejects(
      decodeAll(buildV1Prices([1]), { target: 'DK' }),
      matchError('permanent', /DK1, DK2/),
    );
  });

  it('needs an area for a v1 response', async () => {
    await assert.rejects(decodeAll(buildV1Prices([1])), matchError('permanent', /--area/));
  });

  for (const [fault, response, message] of [
    ['another zone', buildV2Prices([1], { bidding_zone: 'FR' }), /for FR, not DE-LU/],
    ['another currency', buildV2Prices([1], { unit: 'PLN / MWh' }), /unit EUR\/MWh/],
    ['another unit in v1', buildV1Prices([1], { unit: 'ct / kWh' }), /unit EUR\/MWh/],
    ['no unit', buildV2Prices([1], { unit: null }), /unit EUR\/MWh/],
    ['an impossible price', buildV2Prices([1, 99_999]), /Impossible value/],
    ['fewer prices than timestamps', buildV1Prices([1, 2], { price: [1] }), /length/],
    ['timestamps in milliseconds', buildV1Prices([1], { unix_seconds: [START_MS] }), /timestamp/],
    ['a validation error', { detail: [{ msg: 'Field required' }] }, /Field required/],
  ] as const) {
    it(`refuses a response with ${fault}`, async () => {
      await assert.rejects(decodeAll(response, { target: 'DE-LU' }), {
        name: 'ProviderError',
        message,
      });
    });
  }

  it('reads the plain-text 404 as no data, with or without its status', async () => {
    assert.deepEqual(await decodeAll('no content available', { status: 404 }), []);
    assert.deepEqual(await decodeAll('no content available\n'), []);
  });

  it('does not read the 404 of an unknown path as no data', async () => {
    await assert.rejects(
      decodeAll({ detail: 'Not Found' }, { status: 404 }),
      matchError('transient', /404/),
    );
  });

  it('warns when the endpoint is deprecated', async () => {
    const warnings: string[] = [];
    await decodeAll(buildV2Prices([1], { deprecated: true }), { warnings });
    assert.match(warnings.join(), /deprecated/);
  });
});
