import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readFacilities } from '../../../server/src/datasets/facilities/facilityStore';
import type { Facility } from '../../../src/domain/reserves/Facility';
import { createFacility } from './batches';
import { setUpTestStore } from './testStore';

describe('facilities', () => {
  const store = setUpTestStore();
  const site = createFacility();

  const writeSites = (rows: Facility[], closedIds: string[] = []) =>
    store.write('gie', { dataset: 'facilities', rows, closedIds });
  const readSites = async () => (await readFacilities(store.pool)).rows;

  it("keeps a provider's text as text", async () => {
    const oddSite = createFacility({
      name: `O'Neill "Süd", {1}\\'); DROP TABLE prices; --`,
      operator: 'NULL',
    });
    await writeSites([oddSite]);
    assert.deepEqual(await readSites(), [oddSite]);
  });

  it('keeps the newer level when an older response is loaded', async () => {
    await writeSites([site]);
    await writeSites([createFacility({ level: 5, levelDate: '2026-04-01' })]);
    assert.deepEqual(await readSites(), [site]);
  });

  it('keeps a level with its own date when a newer response has none', async () => {
    await writeSites([site]);
    await writeSites([createFacility({ level: null, levelDate: '2026-11-09' })]);
    assert.deepEqual(await readSites(), [site]);
  });

  it('leaves out a closed site', async () => {
    await writeSites([site]);
    await writeSites([], [site.id]);
    assert.deepEqual(await readSites(), []);
  });

  it('shows a closed site again when it reports', async () => {
    await writeSites([site]);
    await writeSites([], [site.id]);
    await writeSites([site]);
    assert.deepEqual(await readSites(), [site]);
  });

  it('keeps a site that one response lists as both closed and open', async () => {
    await writeSites([site]);
    await writeSites([site], [site.id]);
    assert.deepEqual(await readSites(), [site]);
  });

  it('keeps a site that a response omits', async () => {
    await writeSites([site]);
    await writeSites([createFacility({ id: 'site-2', levelDate: '2026-11-09' })]);
    assert.equal((await readSites()).length, 2);
  });

  it("keeps a country's sites when one is dated in the future", async () => {
    await writeSites([site, createFacility({ id: 'site-2', levelDate: '2062-11-08' })]);
    assert.deepEqual(await readSites(), [
      site,
      createFacility({ id: 'site-2', level: null, levelDate: null }),
    ]);
  });

  it('updates a site that was once dated in the future', async () => {
    await writeSites([createFacility({ level: 1, levelDate: '2062-11-08' })]);
    await writeSites([site]);
    assert.deepEqual(await readSites(), [site]);
  });

  it('does not close a site from a listing that is older than its level', async () => {
    await writeSites([site]);
    await store.write('gie', {
      dataset: 'facilities',
      rows: [],
      closedIds: [site.id],
      gasDay: '2022-05-01',
    });
    assert.deepEqual(await readSites(), [site]);
  });

  for (const [behaviour, estimated, gasDay, expected] of [
    ['keeps a confirmed level', false, '2026-11-08', [30, '2026-11-08', false]],
    ["keeps an earlier day's estimate", true, '2026-11-09', [30, '2026-11-08', true]],
    ["withdraws the same day's estimate", true, '2026-11-08', [null, null, false]],
  ] as const) {
    it(`${behaviour} when the site is listed without data`, async () => {
      await writeSites([createFacility({ estimated })]);
      await store.write('gie', {
        dataset: 'facilities',
        rows: [],
        closedIds: [],
        unreportedIds: [site.id],
        gasDay,
      });
      const [row] = await readSites();
      assert.deepEqual([row?.level, row?.levelDate, row?.estimated], expected);
    });
  }

  it('leaves out a site that has been unlisted for over 30 days', async () => {
    await writeSites([createFacility({ id: 'former-code', levelDate: '2026-10-08' })]);
    await writeSites([site]);
    assert.deepEqual(await readSites(), [site]);
  });
});
