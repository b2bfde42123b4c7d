import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { energyChartsFlows } from '../../../server/src/providers/energy-charts/endpoints';
import { findAreaByEic, getEic } from '../../../server/src/providers/entsoe/eics';
import { listDailyPowerFlows } from '../../../src/domain/flows/dailyFlows';
import { createFlowDecoder } from './support/decode';
import { buildV2Flows } from './support/energyChartsFixtures';

describe('a whole day of zeros from Energy-Charts', () => {
  const { decodeAll } = createFlowDecoder(energyChartsFlows, 'power');

  /** The neighbour sends 0 GW on the first day and 1 GW on the second. */
  async function decodeDailyImports(neighbour: string, country: string) {
    const series = { [neighbour]: [...Array(96).fill(0), ...Array(96).fill(1)] };
    const batches = await decodeAll(
      buildV2Flows(series, { country, generated_at: '2026-06-20T12:00:00+02:00' }),
    );
    const imports = batches.find((batch) => batch.toArea === country.toUpperCase())!;
    return listDailyPowerFlows(imports.points).map((day) => day.meanMw);
  }

  it('is unreported on a meshed border', async () => {
    assert.deepEqual(await decodeDailyImports('Netherlands', 'de'), [1000]);
  });

  for (const [link, neighbour, country] of [
    ['a sea cable', 'Sweden', 'de'],
    ['a switchable land link', 'Belgium', 'de'],
    ['a border with a country that is not covered', 'Ukraine', 'hu'],
  ] as const) {
    it(`is real on ${link}`, async () => {
      assert.deepEqual(await decodeDailyImports(neighbour, country), [0, 1000]);
    });
  }
});

describe("Ukraine's codes at ENTSO-E", () => {
  it('reads the country code', () => {
    assert.equal(findAreaByEic('10Y1001C--00003F'), 'UA');
  });

  it('requests the zone code', () => {
    assert.equal(getEic('UA'), '10Y1001C--000182');
  });
});
