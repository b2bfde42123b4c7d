import assert from 'node:assert/strict';
import { it } from 'node:test';
import { energyChartsForecast } from '../../../server/src/providers/energy-charts/forecastFeed';
import { createDecoder, listValues, matchError } from './support/decode';
import { buildV1Signal } from './support/energyChartsFixtures';

const { decodeAll, decodeOne } = createDecoder(energyChartsForecast, 'forecast');
const GERMANY = { target: 'DE' };

it('keeps a share above 100%', async () => {
  assert.deepEqual(listValues(await decodeOne(buildV1Signal([145.2, 0]), GERMANY)), [145.2, 0]);
});

it('reads a substitute as no forecast', async () => {
  assert.deepEqual(await decodeAll(buildV1Signal([50, 60], { substitute: true }), GERMANY), []);
});

it('reads a rejected country as no forecast', async () => {
  assert.deepEqual(await decodeAll('unknown country', { target: 'CY', status: 400 }), []);
});

it('needs the area of a saved file', async () => {
  await assert.rejects(decodeAll(buildV1Signal([50, 60])), matchError('permanent', /--area/));
});
