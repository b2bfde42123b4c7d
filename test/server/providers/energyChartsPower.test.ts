import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  energyChartsFlows,
  energyChartsGeneration,
} from '../../../server/src/providers/energy-charts/endpoints';
import { getProviderCountryName } from '../../../server/src/providers/shared/countryNames';
import { POWER_BORDERS } from '../../../src/domain/places/powerBorders';
import {
  AUTUMN_CLOCK_CHANGE,
  SETTINGS,
  createDecoder,
  createFlowDecoder,
  listValues,
  matchError,
  type DecodeOptions,
} from './support/decode';
import { buildV1Chart, buildV2Flows, buildV2Generation } from './support/energyChartsFixtures';

describe('Energy-Charts generation', () => {
  const { decodeAll, decodeOne } = createDecoder(energyChartsGeneration, 'generation');

  it('requests the country in lower case', () => {
    const { url } = energyChartsGeneration.buildRequest('GR', AUTUMN_CLOCK_CHANGE, SETTINGS);
    assert.match(url, /\/v2\/public_power\?country=gr&/);
  });

  it('decodes v1 and v2 into the same batch', async () => {
    const series = { Solar: [0, null], 'Hydro Run-of-River': [5, 6] };
    const batch = await decodeOne(buildV1Chart('production_types', series), { target: 'de' });
    assert.deepEqual(batch.series.map(listValues), Object.values(series));
    assert.deepEqual(await decodeOne(buildV2Generation(series)), batch);
  });

  it('reads an absent v2 value as missing', async () => {
    const { series } = await decodeOne(buildV2Generation({ Nuclear: [9, 9], Solar: [4] }));
    assert.deepEqual(listValues(series[1]!), [4, null]);
  });

  it('drops load, trade, shares and consumption without a warning', async () => {
    const warnings: string[] = [];
    const response = buildV2Generation({
      Solar: [1],
      Load: [9],
      'Cross border electricity trading': [-3],
      'Battery Consumption': [-2],
      'Renewable share of load': [11],
    });
    assert.equal((await decodeOne(response, { warnings })).series.length, 1);
    assert.deepEqual(warnings, []);
  });

  it('warns about an unknown series instead of counting it', async () => {
    const warnings: string[] = [];
    const batch = await decodeOne(buildV2Generation({ Solar: [1], Fusion: [2] }), { warnings });
    assert.deepEqual(
      batch.series.map((series) => series.source),
      ['solar', null],
    );
    assert.match(warnings.join(), /Fusion/);
  });

  it('matches a series name whatever its case and spacing', async () => {
    assert.deepEqual(
      await decodeOne(buildV2Generation({ ' Wind  Onshore': [5], 'RESIDUAL LOAD': [9] })),
      await decodeOne(buildV2Generation({ 'Wind onshore': [5] })),
    );
  });

  for (const [name, source, isStorage] of [
    ['Hydro pumped storage', 'other', true],
    ['Battery', 'other', true],
    ['Waste', 'other', false],
    ['Fossil coal-derived gas', 'coal', false],
    ['Fossil peat', 'lignite', false],
    ['Fossil oil shale', 'oil', false],
  ] as const) {
    it(`maps ${name} to ${source}`, async () => {
      const [series] = (await decodeOne(buildV2Generation({ [name]: [1] }))).series;
      assert.deepEqual([series?.source, series?.isStorage], [source, isStorage]);
    });
  }

  it("reads an idle plant's own use as 0 MW", async () => {
    const { series } = await decodeOne(buildV2Generation({ Solar: [-0.4, 3] }));
    assert.deepEqual(listValues(series[0]!), [0, 3]);
  });

  for (const [fault, response, message] of [
    ['a large negative output', buildV2Generation({ Solar: [-5000] }), /Impossible value/],
    ['another unit', buildV2Generation({ Solar: [1] }, { unit: 'GW' }), /unit MW/],
    ['another country', buildV2Generation({ Solar: [1] }, { country: 'at' }), /for AT, not DE/],
    [
      'another endpoint',
      buildV2Generation({ Solar: [1] }, { endpoint: 'total_power' }),
      /total_power/,
    ],
  ] as const) {
    it(`refuses a response with ${fault}`, async () => {
      await assert.rejects(decodeAll(response, { target: 'DE' }), {
        name: 'ProviderError',
        message,
      });
    });
  }
});

describe('Energy-Charts flows', () => {
  const { decodeAll } = createFlowDecoder(energyChartsFlows, 'power');

  async function decodeByDirection(response: object, options?: DecodeOptions) {
    const batches = await decodeAll(response, options);
    return Object.fromEntries(
      batches.map((batch) => [`${batch.fromArea}>${batch.toArea}`, listValues(batch)]),
    );
  }

  it('converts GW to MW, splits rows by sign and drops the sum', async () => {
    const response = buildV2Flows({ 'Czech Republic': [1.001, null, -0.5], sum: [1.001, 0, -0.5] });
    assert.deepEqual(await decodeByDirection(response), {
      'CZ>DE': [1001, null, 0],
      'DE>CZ': [0, null, 500],
    });
  });

  it('reads only trailing zeros as missing', async () => {
    const flows = await decodeByDirection(buildV2Flows({ France: [1, 0, 2, 0, 0] }));
    assert.deepEqual(flows['FR>DE'], [1000, 0, 2000, null, null]);
  });

  it('keeps the zeros of an idle border for as long as another border has reported', async () => {
    const flows = await decodeByDirection(buildV2Flows({ France: [1, 2, 0], Norway: [0, 0, 0] }));
    assert.deepEqual(flows['NO>DE'], [0, 0, null]);
  });

  it('keeps trailing zeros that were days old when the response was generated', async () => {
    const response = buildV2Flows(
      { France: [1, 0] },
      { generated_at: '2026-06-20T12:00:00+02:00' },
    );
    assert.deepEqual((await decodeByDirection(response))['FR>DE'], [1000, 0]);
  });

  it('keeps the days-old zeros of a stopped cable in a response that runs up to now', async () => {
    const response = buildV2Flows(
      { France: [1, 1, 1, 1], Norway: [1, 0, 0, 0] },
      { generated_at: '2026-06-12T00:20:00+02:00' },
    );
    assert.deepEqual((await decodeByDirection(response))['NO>DE'], [1000, 0, null, null]);
  });

  it('stores each direction of each border exactly once over all targets', async () => {
    const directions = POWER_BORDERS.flatMap(
      ({ areaA, areaB }) =>
        [
          [areaA, areaB],
          [areaB, areaA],
        ] as const,
    );
    const storedDirections: string[][] = [];
    for (const target of energyChartsFlows.targets) {
      const neighbours = directions.filter(([from]) => from === target).map(([, to]) => to);
      const series = Object.fromEntries(
        neighbours.map((code) => [getProviderCountryName(code), [1]]),
      );
      const batches = await decodeAll(buildV1Chart('countries', series), { status: 200, target });
      storedDirections.push(...batches.map((batch) => [batch.fromArea, batch.toArea]));
    }
    assert.deepEqual(storedDirections.sort(), directions.sort());
  });

  it("imports a saved response's border even when the other side reports it", async () => {
    const flows = await decodeByDirection(buildV2Flows({ Germany: [0.5] }, { country: 'lu' }));
    assert.deepEqual(flows['DE>LU'], [500]);
  });

  it('warns about an unknown neighbour', async () => {
    const warnings: string[] = [];
    assert.deepEqual(await decodeAll(buildV2Flows({ Atlantis: [1] }), { warnings }), []);
    assert.match(warnings.join(), /Atlantis/);
  });

  it('refuses v1 values that are in MW', async () => {
    const response = buildV1Chart('countries', { France: [1963] });
    await assert.rejects(
      decodeAll(response, { target: 'DE' }),
      matchError('transient', /Impossible value/),
    );
  });

  it('refuses commercial trade', async () => {
    const response = buildV2Flows({ France: [1] }, { endpoint: 'cbet' });
    await assert.rejects(decodeAll(response), matchError('permanent', /cbet/));
  });
});
