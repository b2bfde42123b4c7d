import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gieFacilities } from '../../../server/src/providers/gie/endpoints';
import { createDecoder, matchError } from './support/decode';
import {
  LOENHOUT_EIC,
  SPANISH_POOL_EIC,
  buildFacilityRow,
  buildReport,
  buildRow,
  buildTree,
} from './support/gieFixtures';

const { decodeOne } = createDecoder(gieFacilities, 'facilities');

async function decodeFacility(overrides: object, eic = LOENHOUT_EIC) {
  return (await decodeOne(buildTree(buildFacilityRow(eic, overrides)))).rows[0]!;
}

describe('GIE facilities', () => {
  it('takes the operator and the country from the tree', async () => {
    assert.deepEqual(await decodeFacility({ url: null }), {
      id: LOENHOUT_EIC,
      kind: 'gas_storage',
      name: 'UGS Example',
      operator: 'Example Storage',
      country: 'BE',
      lat: 51.5,
      lon: 4.5,
      capacity: 10,
      capacityUnit: 'TWh',
      level: 8.42,
      levelDate: '2026-09-14',
      pooled: false,
      estimated: false,
    });
  });

  it("takes a lone facility's operator from the bundled table", async () => {
    const { rows } = await decodeOne(buildReport([buildFacilityRow(LOENHOUT_EIC)]));
    assert.equal(rows[0]?.operator, 'Fluxys Belgium');
  });

  for (const coordinate of ['', '0', 'n/a']) {
    it(`falls back on the bundled position for the coordinate "${coordinate}"`, async () => {
      const { lat, lon } = await decodeFacility({ latitude: coordinate, longitude: coordinate });
      assert.deepEqual([lat, lon], [51.387, 4.703]);
    });
  }

  it('skips a facility without any position, with a warning', async () => {
    const warnings: string[] = [];
    const tree = buildTree(buildFacilityRow('99W000000000000X', { latitude: null }));
    assert.deepEqual((await decodeOne(tree, { warnings })).rows, []);
    assert.match(warnings.join(), /99W000000000000X/);
  });

  it('marks a pool of sites', async () => {
    assert.equal((await decodeFacility({}, SPANISH_POOL_EIC)).pooled, true);
  });

  it('removes footnotes and remarks from a name', async () => {
    const { name } = await decodeFacility({ name: 'UGS Example (North) (5) (8) // until 2030' });
    assert.equal(name, 'UGS Example (North)');
  });

  it('lists a facility with a capacity of 0 as closed', async () => {
    const { rows, closedIds } = await decodeOne(
      buildTree(buildFacilityRow(LOENHOUT_EIC, { workingGasVolume: '0' })),
    );
    assert.deepEqual({ rows, closedIds }, { rows: [], closedIds: [LOENHOUT_EIC] });
  });

  for (const overrides of [
    { status: 'N' },
    { status: 'N', workingGasVolume: '0' },
    { workingGasVolume: '-', gasInStorage: '-' },
  ]) {
    it(`lists a facility with ${JSON.stringify(overrides)} as unreported, not closed`, async () => {
      const batch = await decodeOne(buildTree(buildFacilityRow(LOENHOUT_EIC, overrides)));
      assert.deepEqual(
        [batch.rows, batch.closedIds, batch.unreportedIds],
        [[], [], [LOENHOUT_EIC]],
      );
    });
  }

  it('keeps a facility open that is also listed as closed under a former operator', async () => {
    const tree = buildTree(
      buildFacilityRow(LOENHOUT_EIC),
      buildFacilityRow(LOENHOUT_EIC, { status: 'N' }),
    );
    const { rows, closedIds } = await decodeOne(tree);
    assert.deepEqual([rows.length, closedIds], [1, []]);
  });

  it("keeps the newest day of a facility's range", async () => {
    const olderRow = buildFacilityRow(LOENHOUT_EIC, { gasDayStart: '2026-09-13' });
    const { rows } = await decodeOne(buildReport([buildFacilityRow(LOENHOUT_EIC), olderRow]));
    assert.deepEqual(
      rows.map((row) => row.levelDate),
      ['2026-09-14'],
    );
  });

  it('refuses a tree without facilities', async () => {
    await assert.rejects(
      decodeOne(buildReport([buildRow('eu')])),
      matchError('transient', /no row for a storage/),
    );
  });
});
