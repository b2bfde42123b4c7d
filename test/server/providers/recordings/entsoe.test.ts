import assert from 'node:assert/strict';
import {
  entsoeFlows,
  entsoeGeneration,
  entsoePrices,
} from '../../../../server/src/providers/entsoe/endpoints';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { createDecoder, createFlowDecoder, listValues, matchError } from '../support/decode';
import {
  assertExtent,
  assertRounded,
  assertValuesAt,
  describeRecordings,
  findValueAt,
  sumValues,
  type Recording,
} from '../support/recordings';

const prices = createDecoder(entsoePrices, 'prices');
const generation = createDecoder(entsoeGeneration, 'generation');
const flows = createFlowDecoder(entsoeFlows, 'power');

function checkPoints(batch: { points: SeriesPoint[] }, expect: Recording['expect']) {
  assertExtent(batch.points, expect.pointsAfterExpanding, expect.first, expect.last);
  assertValuesAt(batch.points, {
    ...expect.eurPerMWhAt,
    ...expect.mwAt,
    ...expect.filledFromPreviousPoint,
  });
  assertRounded(sumValues(listValues(batch)), expect.sumOfValues, 2);
}

async function checkGeneration(body: Buffer, expect: Recording['expect']) {
  const { series } = await generation.decodeOne(body);
  assert.equal(series.flatMap(listValues).length, expect.generationPointsAfterExpanding);
  for (const instant in expect.at) {
    assert.deepEqual(
      Object.fromEntries(series.map(({ name, points }) => [name, findValueAt(points, instant)])),
      expect.at[instant].generationMw,
    );
  }
}

describeRecordings('entsoe', async ({ feed, body, expect }) => {
  switch (feed) {
    case 'entsoe A44':
      return checkPoints(await prices.decodeOne(body), expect);
    case 'entsoe A11':
      return checkPoints(await flows.decodeOne(body), expect);
    case 'entsoe A75':
      return checkGeneration(body, expect);
    case 'entsoe acknowledgement':
      return assert.deepEqual(await prices.decodeAll(body, { status: expect.status }), []);
    case 'entsoe error':
      return assert.rejects(prices.decodeAll(body), matchError('permanent', /Unauthorized/));
    default:
      return assert.rejects(generation.decodeAll(body), matchError('permanent', /document type/));
  }
});
