import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import type { Endpoint } from '../../../server/src/providers/endpoint';
import { energyChartsGeneration } from '../../../server/src/providers/energy-charts/endpoints';
import { entsoeGeneration } from '../../../server/src/providers/entsoe/endpoints';
import { readGeneration } from '../../../server/src/datasets/generation/readGeneration';
import { getRenewableShare, groupIntervals } from '../../../src/domain/generation/generation';
import { NOW_MS, setUpTestStore } from './testStore';
import { readCarbon } from '../../../server/src/datasets/carbon/readCarbon';
import { assertRounded } from '../providers/support/recordings';

const RECORDINGS_DIR = process.env.RECORDINGS_DIR;

const GERMAN_FILES = [
  'v1-public-power-de-24h-later-revised-2026-03-20.json',
  'v1-public-power-de-7d-trailing-nulls-2026-03-20.json',
];

describe('recorded generation', { skip: !RECORDINGS_DIR && 'RECORDINGS_DIR is not set' }, () => {
  const store = setUpTestStore();

  async function loadRecording(endpoint: Endpoint, country: string, fileName: string) {
    const body = readFileSync(path.join(RECORDINGS_DIR!, endpoint.provider, fileName));
    const batches = await endpoint.decodeResponse(
      { status: 200, body },
      { target: country, logWarning: () => {} },
    );
    await store.write(endpoint.provider, ...batches);
  }

  async function readIntervals(country: string) {
    const { rows } = await readGeneration(store.pool, { country, range: '24h', toMs: NOW_MS });
    return groupIntervals(rows);
  }

  for (const [country, fileName, instant, gPerKWh, otherPct] of [
    ['DE', GERMAN_FILES[1], '2026-03-20T03:00Z', 676.2, 4.6],
    ['FR', 'v1-public-power-fr-battery-2026-03-20.json', '2026-03-20T03:00Z', 27.3, 0.7],
    [
      'IT',
      'v1-public-power-it-hourly-idle-nulls-2026-03-20.json',
      '2026-03-20T03:00Z',
      326.5,
      14.7,
    ],
    ['CH', 'v2-public-power-ch-hourly-2026-10-07.json', '2026-10-07T06:00Z', 20.7, 22.7],
  ] as const) {
    it(`gives ${gPerKWh} g/kWh for ${country}`, async () => {
      await loadRecording(energyChartsGeneration, country, fileName);
      const { rows } = await readCarbon(store.pool, {
        country,
        range: '24h',
        toMs: Date.parse(instant),
      });
      assertRounded(rows.at(-1)?.gPerKWh, gPerKWh, 1);
      assertRounded(rows.at(-1)?.otherPct, otherPct, 1);
    });
  }

  for (const { order, fileNames } of [
    { order: 'oldest', fileNames: GERMAN_FILES },
    { order: 'newest', fileNames: GERMAN_FILES.toReversed() },
  ]) {
    it(`ends Germany at its last complete interval, loaded ${order} first`, async () => {
      for (const fileName of fileNames) await loadRecording(energyChartsGeneration, 'DE', fileName);
      const newest = (await readIntervals('DE')).at(-1)!;
      assert.equal(newest.startMs, Date.parse('2026-03-20T09:15Z'));
      assert.equal(getRenewableShare(newest.mix)?.toFixed(1), '65.1');
    });
  }

  it("keeps all of Italy's hours, in which small series are idle", async () => {
    await loadRecording(
      energyChartsGeneration,
      'IT',
      'v1-public-power-it-hourly-idle-nulls-2026-03-20.json',
    );
    assert.equal((await readIntervals('IT')).length, 21);
  });

  it("keeps all of France's intervals", async () => {
    await loadRecording(energyChartsGeneration, 'FR', 'v1-public-power-fr-battery-2026-03-20.json');
    assert.equal((await readIntervals('FR')).length, 78);
  });

  it("drops Austria's unfinished last intervals", async () => {
    await loadRecording(
      energyChartsGeneration,
      'AT',
      'v1-public-power-at-ragged-tail-2026-03-20.json',
    );
    assert.equal((await readIntervals('AT')).at(-1)?.startMs, Date.parse('2026-03-20T07:30Z'));
  });

  it("leaves a gap at Luxembourg's one half-reported interval", async () => {
    await loadRecording(entsoeGeneration, 'LU', 'a75-lu-a01-split-series-gap-2024-05-24.xml');
    const starts = (await readIntervals('LU')).map((interval) => interval.startMs);
    assert.equal(starts.length, 95);
    assert.ok(!starts.includes(Date.parse('2024-05-24T03:45Z')));
  });
});
