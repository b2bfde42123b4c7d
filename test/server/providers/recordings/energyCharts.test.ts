import assert from 'node:assert/strict';
import {
  energyChartsFlows,
  energyChartsGeneration,
  energyChartsPrices,
} from '../../../../server/src/providers/energy-charts/endpoints';
import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { createDecoder, createFlowDecoder, listValues } from '../support/decode';
import {
  assertExtent,
  assertRounded,
  assertValuesAt,
  describeRecordings,
  findValueAt,
  sumValues,
  type Recording,
} from '../support/recordings';

const prices = createDecoder(energyChartsPrices, 'prices');
const generation = createDecoder(energyChartsGeneration, 'generation');
const flows = createFlowDecoder(energyChartsFlows, 'power');

function getTarget({ request }: Recording) {
  return { target: /(?:bzn|country)=([\w-]+)/.exec(request)?.[1] };
}

function assertIntervals(points: SeriesPoint[], expect: Recording['expect']) {
  assertExtent(points, expect.points, expect.first, expect.last);
  assert.deepEqual(new Set(points.map((point) => point.minutes)), new Set([expect.stepMinutes]));
}

async function checkPrices(recording: Recording) {
  const { body, expect } = recording;
  if (expect.points === 0)
    return assert.deepEqual(await prices.decodeAll(body, { status: expect.status }), []);
  const batch = await prices.decodeOne(body, getTarget(recording));
  assertIntervals(batch.points, expect);
  assertValuesAt(batch.points, expect.eurPerMWhAt);
  assertRounded(sumValues(listValues(batch)), expect.sumOfPrices, 2);
  assert.equal(batch.isOpen, true);
}

async function checkGeneration(recording: Recording) {
  const { body, expect } = recording;
  const warnings: string[] = [];
  const { series } = await generation.decodeOne(body, { ...getTarget(recording), warnings });
  assert.deepEqual(
    Object.fromEntries(series.map(({ name, points }) => [name, findValueAt(points, expect.at)])),
    expect.generationMw,
  );
  for (const { name, points } of series) {
    assertIntervals(points, expect);
    const nullCount = points.filter((point) => point.value === null).length;
    assert.equal(nullCount, expect.nullsPerGenerationSeries[name] ?? 0);
  }
  assert.deepEqual(warnings, []);
}

async function checkFlows({ body, expect }: Recording) {
  const batches = await flows.decodeAll(body);
  const sumMeans = (pattern: string) =>
    sumValues(
      batches
        .filter(({ fromArea, toArea }) => `${fromArea}>${toArea}`.includes(pattern))
        .flatMap(listValues),
    ) / expect.points;
  assert.equal(batches.length, expect.neighbours * 2);
  for (const batch of batches) assertIntervals(batch.points, expect);

  const country = batches[0]!.toArea;
  const { imports, exports, net, ...directions } = expect.dayMeanMw;
  assertRounded(sumMeans(`>${country}`), imports, 1);
  assertRounded(sumMeans(`${country}>`), exports, 1);
  assertRounded(sumMeans(`>${country}`) - sumMeans(`${country}>`), net, 1);
  for (const direction in directions) assertRounded(sumMeans(direction), directions[direction], 1);
}

describeRecordings('energy-charts', async (recording) => {
  if (recording.feed.endsWith('/price')) return checkPrices(recording);
  if (recording.feed.endsWith('/public_power')) return checkGeneration(recording);
  if (recording.feed.endsWith('/cbpf')) return checkFlows(recording);
  for (const { decodeAll } of [prices, generation, flows]) {
    await assert.rejects(
      decodeAll(recording.body, getTarget(recording)),
      /ProviderError: The response is not/,
    );
  }
});
