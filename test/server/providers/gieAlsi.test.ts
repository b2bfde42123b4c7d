import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { decodeSingleTerminals } from '../../../server/src/providers/gie-alsi/decodeLngTerminals';
import { gieAlsiLng } from '../../../server/src/providers/gie-alsi/lngFeed';
import { gieAlsiLngTerminals } from '../../../server/src/providers/gie-alsi/lngTerminalsFeed';
import { createDecoder, matchError, toBuffer } from './support/decode';
import { buildLngRow, buildLngTree, ZEEBRUGGE_EIC } from './support/gieAlsiFixtures';
import { buildReport, buildRow } from './support/gieFixtures';

const SERVER_ERROR = { error: 'Try/Catch error', message: 'API key: gie-secret', data: [] };

describe('ALSI areas', () => {
  const { decodeAll, decodeOne } = createDecoder(gieAlsiLng, 'lng');
  const decodeRow = async (overrides: object) =>
    (await decodeOne(buildReport([buildLngRow('IT', overrides)]))).rows[0]!;

  it('keeps a send-out of 126% of capacity', async () => {
    assert.equal((await decodeRow({ sendOut: '630' })).sendOutTWh, 0.63);
  });

  it('drops a send-out above twice the capacity, and keeps the tank level', async () => {
    const { sendOutTWh, inventoryTWh } = await decodeRow({ sendOut: '100000' });
    assert.deepEqual([sendOutTWh, inventoryTWh], [null, 1.0005]);
  });

  it('reads the zeros of status N as missing', async () => {
    assert.equal((await decodeRow({ status: 'N', sendOut: '0' })).sendOutTWh, null);
  });

  it("skips Spain's virtual tank in a saved tree", async () => {
    const tree = buildReport([
      buildLngRow('eu', { children: [buildLngRow('ES'), buildLngRow('ES*', { sendOut: '1' })] }),
      buildLngRow('ai', { children: [buildLngRow('ES', { sendOut: '2' })] }),
    ]);
    const { rows } = await decodeOne(tree);
    assert.deepEqual(
      rows.map((row) => `${row.area} ${row.sendOutTWh}`),
      ['ES 0.3001', 'EU 0.3001'],
    );
  });

  for (const [description, body, kind, message] of [
    [
      'plain volumes',
      buildReport([buildLngRow('BE', { inventory: '150' })]),
      'transient',
      /before 2024/,
    ],
    ['a storage report', buildReport([buildRow('BE')]), 'permanent', /AGSI storage data/],
    ['another area', buildReport([buildLngRow('FR')]), 'transient', /FR, not BE/],
    [
      'one of several pages',
      buildReport([buildLngRow('BE')], { last_page: 2 }),
      'transient',
      /2 pages/,
    ],
    [
      'an error, without quoting the key',
      SERVER_ERROR,
      'transient',
      /^GIE reported a server error$/,
    ],
  ] as const) {
    it(`refuses ${description}`, () =>
      assert.rejects(decodeAll(body, { status: 200, target: 'BE' }), matchError(kind, message)));
  }
});

describe('ALSI terminals', () => {
  const { decodeOne } = createDecoder(gieAlsiLngTerminals, 'lng-terminals');
  const decodeSingles = (...bodies: object[]) =>
    decodeSingleTerminals(
      bodies.map((body) => ({ status: 200, body: toBuffer(body) })),
      { logWarning: () => {} },
    );
  const zeebruggeReport = buildReport([buildLngRow(ZEEBRUGGE_EIC)]);

  it("ignores a terminal's empty row under its former operator", async () => {
    const { rows } = await decodeOne(
      buildLngTree(buildLngRow(ZEEBRUGGE_EIC), buildLngRow(ZEEBRUGGE_EIC, { status: 'N' })),
    );
    assert.deepEqual(
      rows.map((row) => row.inventoryTWh),
      [1.0005],
    );
  });

  it('keeps the other terminals when a single request fails', () => {
    assert.equal(decodeSingles(SERVER_ERROR, zeebruggeReport)[0]!.rows[0]!.id, ZEEBRUGGE_EIC);
  });

  it('fails when every single request fails', () => {
    assert.throws(() => decodeSingles(SERVER_ERROR), matchError('transient', /server error/));
  });

  it('passes a rate limit on, so that the bucket pauses', () => {
    assert.throws(
      () => decodeSingles({ error: 'Too many requests' }, zeebruggeReport),
      matchError('rate-limited', /Too many/),
    );
  });
});
