import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { eurostatGasConsumption } from '../../../server/src/providers/eurostat/endpoints';
import { AUTUMN_CLOCK_CHANGE, SETTINGS, createDecoder, matchError } from './support/decode';
import { COAL_DIMENSIONS, GAS_DIMENSIONS, buildDataset } from './support/eurostatFixtures';

const { decodeAll, decodeOne } = createDecoder(eurostatGasConsumption, 'gas-consumption');

function buildGasDataset(
  dimensions: Record<string, string[]>,
  value: Record<number, number> = { 0: 3600 },
) {
  return buildDataset({ ...GAS_DIMENSIONS, ...dimensions }, value);
}

describe('Eurostat gas consumption', () => {
  it("requests 30 months under Eurostat's own area codes", () => {
    const { url } = eurostatGasConsumption.buildRequest('all', AUTUMN_CLOCK_CHANGE, SETTINGS);
    assert.match(url, /\/nrg_cb_gasm\?format=JSON&lang=EN&nrg_bal=IC_OBS&siec=G3000&unit=TJ_GCV&/);
    assert.match(url, /&geo=EL&.*&geo=EU27_2020&geo=NO&lastTimePeriod=30$/);
  });

  it('picks cells by code, maps the areas and converts TJ to TWh', async () => {
    const dimensions = {
      nrg_bal: ['IMP', 'IC_OBS'],
      geo: ['EU27_2020', 'UK', 'EL'],
      time: ['2026-05', '2026-06'],
    };
    const { rows } = await decodeOne(
      buildGasDataset(dimensions, { 0: 9, 6: 720_000, 8: 9, 11: 18_000 }),
    );
    assert.deepEqual(rows, [
      { area: 'EU', period: '2026-05', consumptionTWh: 200 },
      { area: 'GR', period: '2026-06', consumptionTWh: 5 },
    ]);
  });

  it('decodes a sparse grid of a billion cells', async () => {
    const codes = Array.from({ length: 999 }, (_, index) => `X${index}`);
    const dataset = buildGasDataset({
      nrg_bal: ['IC_OBS', ...codes],
      siec: ['G3000', ...codes],
      unit: ['TJ_GCV', ...codes],
    });
    assert.equal((await decodeOne(dataset)).rows.length, 1);
  });

  it('keeps a zero for Cyprus but not for a country with storage', async () => {
    const { rows } = await decodeOne(buildGasDataset({ geo: ['DE', 'CY'] }, { 0: 0, 1: 0 }));
    assert.deepEqual(rows, [{ area: 'CY', period: '2026-05', consumptionTWh: 0 }]);
  });

  it('reads a dataset without values as no data', async () => {
    assert.deepEqual(
      await decodeAll(buildDataset(GAS_DIMENSIONS, {}, { status: { 0: '|C' } })),
      [],
    );
  });

  it('warns about requested codes that a fetched response lacks', async () => {
    const warnings: string[] = [];
    await decodeAll(buildGasDataset({}), { status: 200, warnings });
    assert.match(warnings.join(), /lacks the geo codes .*EL/);
  });

  for (const [fault, response, message] of [
    ['an empty dimension', buildGasDataset({ siec: [] }, {}), /"siec"/],
    ['another unit', buildGasDataset({ unit: ['MIO_M3'] }), /no unit TJ_GCV/],
    ['yearly periods', buildGasDataset({ time: ['2025'] }), /not monthly/],
    ['a further breakdown', buildGasDataset({ partner: ['NO', 'DZ'] }), /"partner"/],
    ['the codes of another dataset', buildDataset(COAL_DIMENSIONS, { 0: 1 }), /no nrg_bal IC_OBS/],
    [
      'the id of another dataset',
      buildDataset(GAS_DIMENSIONS, {}, { extension: { id: 'NRG_X' } }),
      /nrg_x/,
    ],
    [
      'sizes that disagree with the codes',
      buildDataset(GAS_DIMENSIONS, {}, { size: [1, 1, 1, 1, 1, 2] }),
      /size/,
    ],
    ['a value outside the grid', buildGasDataset({}, { 1: 5 }), /out of range/],
    ['a negative value', buildGasDataset({}, { 0: -5 }), /Impossible value/],
  ] as const) {
    it(`refuses a response with ${fault}`, async () => {
      await assert.rejects(decodeAll(response), { name: 'ProviderError', message });
    });
  }
});

describe('Eurostat errors', () => {
  for (const status of [200, 400, undefined]) {
    it(`reads NO_RESULTS as no data with status ${status}`, async () => {
      const response = { error: [{ status, id: 100, label: 'NO_RESULTS: nothing' }] };
      assert.deepEqual(await decodeAll(response, { status }), []);
    });
  }

  for (const [response, status, kind] of [
    [{ error: [{ status: 404, id: 100, label: 'ERR_NOT_FOUND_4' }] }, 404, 'permanent'],
    [{ error: { status: '400', label: 'INVALID_QUERY_DIMENSION' } }, 400, 'permanent'],
    [{ error: [{ status: 413, label: 'EXTRACTION_TOO_BIG' }] }, 413, 'permanent'],
    [{ error: [{ status: 413, label: 'ASYNCHRONOUS_RESPONSE' }] }, 413, 'transient'],
    [{ warning: { status: 413, label: 'ASYNCHRONOUS_RESPONSE' } }, 200, 'transient'],
    [{ error: [{ status: 500, label: 'INTERNAL_ERROR' }] }, undefined, 'transient'],
  ] as const) {
    it(`reads ${JSON.stringify(response)} as ${kind}`, async () => {
      await assert.rejects(decodeAll(response, { status }), matchError(kind, /Eurostat reported/));
    });
  }
});
