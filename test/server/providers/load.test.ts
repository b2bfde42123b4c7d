import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { energyChartsGeneration } from '../../../server/src/providers/energy-charts/endpoints';
import { decodeZoneLoad } from '../../../server/src/providers/entsoe/decodeLoad';
import { entsoeLoad } from '../../../server/src/providers/entsoe/loadFeed';
import { createDecoder, listValues, matchError, toBuffer } from './support/decode';
import { buildV2Generation } from './support/energyChartsFixtures';
import { buildLoadDocument, buildSeries } from './support/entsoeFixtures';

describe("load in Energy-Charts' generation response", () => {
  const load = createDecoder(energyChartsGeneration, 'load');
  const generation = createDecoder(energyChartsGeneration, 'generation');

  it('is the series Load, and not the residual load', async () => {
    const body = buildV2Generation({ 'Residual load': [5, 6], Load: [50, 60] });
    assert.deepEqual(listValues(await load.decodeOne(body)), [50, 60]);
  });

  it('reads 0 MW as missing', async () => {
    const body = buildV2Generation({ Load: [50, 0] });
    assert.deepEqual(listValues(await load.decodeOne(body)), [50, null]);
  });

  it('leaves generation whole when it ends earlier', async () => {
    const body = buildV2Generation({ Nuclear: [7, 8], Load: [50, null] });
    assert.deepEqual((await generation.decodeOne(body)).series.map(listValues), [[7, 8]]);
  });

  it('is skipped alone when its values are impossible', async () => {
    const body = buildV2Generation({ Nuclear: [7, 8], Load: [5e7, 6e7] });
    assert.deepEqual(await load.decodeAll(body), []);
    assert.deepEqual((await generation.decodeOne(body)).series.map(listValues), [[7, 8]]);
  });
});

describe('ENTSO-E load', () => {
  const { decodeAll } = createDecoder(entsoeLoad, 'load');

  it('refuses a load forecast', async () => {
    const body = buildLoadDocument('NL', buildSeries({ 1: 9000 }), 'A01');
    await assert.rejects(decodeAll(body), matchError('permanent', /process type A16/));
  });

  it("refuses one zone's load as its country's", async () => {
    const body = buildLoadDocument('DK1', buildSeries({ 1: 2000 }));
    await assert.rejects(decodeAll(body, { target: 'DK' }), matchError('permanent', /DK1/));
  });

  it('adds up only the intervals that every zone reports', () => {
    const responses = [
      buildLoadDocument('DK1', buildSeries({ 1: 2000 })),
      buildLoadDocument('DK2', buildSeries({ 1: 1000, 2: 1100, 3: 0 })),
    ].map((body) => ({ status: 200, body: toBuffer(body) }));

    const batches = decodeZoneLoad(responses, { target: 'DK', logWarning: assert.fail });

    assert.deepEqual(batches.map(listValues), [[3000, 3100]]);
  });
});
