import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  energyChartsFlows,
  energyChartsGeneration,
  energyChartsPrices,
} from '../../../server/src/providers/energy-charts/endpoints';
import { gieGas } from '../../../server/src/providers/gie/endpoints';
import { previewBatches } from '../../../server/src/datasets/previewBatches';
import { listDates } from '../../../src/domain/time/calendar';
import { DAY_MS } from '../../../src/domain/time/durations';
import { createDecoder, createFlowDecoder, listValues, matchError } from './support/decode';
import {
  buildV2Flows,
  buildV2Generation,
  buildV2Prices,
  START_MS,
} from './support/energyChartsFixtures';
import { buildReport, buildRow } from './support/gieFixtures';

const generation = createDecoder(energyChartsGeneration, 'generation');

/** A day of quarter hours that starts with `firstValues`. */
function buildDay(value: number, firstValues: number[] = []) {
  return Array.from({ length: 96 }, (_, index) => firstValues[index] ?? value);
}

describe('a rare impossible value', () => {
  const faultyGeneration = buildV2Generation({
    'Wind onshore': buildDay(400, [2_147_483_647]),
    'Fossil gas': buildDay(600),
  });

  it('in a major generation series removes only its interval', async () => {
    const rows = previewBatches(await generation.decodeAll(faultyGeneration), START_MS + DAY_MS);
    assert.equal(rows.length, 2 * 95);
  });

  it('is logged', async () => {
    const warnings: string[] = [];
    await generation.decodeAll(faultyGeneration, { warnings });
    assert.match(warnings.join(), /Wind onshore at 2026-06-09T22:00.*2147483647/);
  });

  it('in a net flow is missing in both directions', async () => {
    const { decodeAll } = createFlowDecoder(energyChartsFlows, 'power');
    const batches = await decodeAll(buildV2Flows({ France: buildDay(1, [999]) }));
    assert.deepEqual(
      batches.map((batch) => listValues(batch).slice(0, 2)),
      [
        [null, 1000],
        [null, 0],
      ],
    );
  });

  it('in a month of gas storage removes only its day', async () => {
    const days = listDates({ from: '2026-09-01', to: '2026-09-30' }).map((gasDayStart, index) =>
      buildRow('BE', { gasDayStart, injection: index === 0 ? '-3' : '3' }),
    );
    const { rows } = await createDecoder(gieGas, 'gas').decodeOne(buildReport(days));
    assert.equal(rows.length, 29);
  });

  it('in auction prices refuses the response', async () => {
    await assert.rejects(
      createDecoder(energyChartsPrices, 'prices').decodeAll(buildV2Prices(buildDay(80, [99_999]))),
      matchError('transient', /Impossible value/),
    );
  });
});

describe('generation in kW that is labelled as MW', () => {
  it('is refused, although its small series stay in range', async () => {
    const response = buildV2Generation({
      Nuclear: buildDay(4_000_000),
      Biomass: buildDay(90_000),
      Waste: buildDay(20_000),
    });
    await assert.rejects(generation.decodeAll(response), matchError('transient', /Nuclear/));
  });
});
