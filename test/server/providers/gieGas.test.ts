import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { gieGas } from '../../../server/src/providers/gie/endpoints';
import { listDates } from '../../../src/domain/time/calendar';
import { SETTINGS, createDecoder, matchError, parseQuery } from './support/decode';
import {
  LOENHOUT_EIC,
  buildFacilityRow,
  buildReport,
  buildRow,
  buildTree,
} from './support/gieFixtures';

const { decodeAll, decodeOne } = createDecoder(gieGas, 'gas');

const RANGE = { from: '2026-01-01', to: '2026-04-10' };

async function decodeRow(overrides: object) {
  return (await decodeOne(buildReport([buildRow('BE', overrides)]))).rows[0]!;
}

describe('GIE gas storage', () => {
  it('requests a country on the largest page, with the key in a header', () => {
    const { url, headers } = gieGas.buildRequest('AT', RANGE, SETTINGS);
    assert.deepEqual(parseQuery(url), { country: 'AT', ...RANGE, size: '300' });
    assert.deepEqual(headers, { 'x-key': 'gie-secret' });
  });

  it('requests the EU by type', () => {
    assert.deepEqual(parseQuery(gieGas.buildRequest('EU', RANGE, SETTINGS).url), {
      type: 'eu',
      ...RANGE,
      size: '300',
    });
  });

  it('converts rates from GWh to TWh and labels a row with its own gas day', async () => {
    assert.deepEqual(await decodeRow({}), {
      area: 'BE',
      gasDay: '2026-09-14',
      gasInStorageTWh: 8.42,
      workingGasVolumeTWh: 10,
      fullPct: 84.2,
      injectionTWh: 1.1007,
      withdrawalTWh: 0,
      estimated: false,
      yearlyUseTWh: 150.5,
    });
  });

  for (const marker of ['-', '', null, undefined]) {
    it(`reads ${JSON.stringify(marker)} as missing`, async () => {
      assert.equal((await decodeRow({ injection: marker })).injectionTWh, null);
    });
  }

  it('reads the zeros of a row with status N as missing', async () => {
    assert.equal((await decodeRow({ status: 'N', full: '0' })).fullPct, null);
  });

  it('marks status E as estimated', async () => {
    assert.equal((await decodeRow({ status: 'E' })).estimated, true);
  });

  it('keeps a fill above 100%', async () => {
    assert.equal((await decodeRow({ full: '107.3' })).fullPct, 107.3);
  });

  it('sorts rows oldest first', async () => {
    const report = buildReport([buildRow('BE'), buildRow('BE', { gasDayStart: '2026-09-13' })]);
    assert.deepEqual(
      (await decodeOne(report)).rows.map((row) => row.gasDay),
      ['2026-09-13', '2026-09-14'],
    );
  });

  it('picks the EU from the two roots', async () => {
    const { rows } = await decodeOne(buildTree(), { status: 200, target: 'EU' });
    assert.deepEqual(
      rows.map((row) => row.area),
      ['EU'],
    );
  });

  it('imports the countries of a saved tree', async () => {
    assert.deepEqual(
      (await decodeOne(buildTree())).rows.map((row) => row.area),
      ['BE', 'EU'],
    );
  });

  it('dates a row with its updatedAt', async () => {
    const { revisedAtMs } = await decodeRow({ updatedAt: '2026-09-15 18:20:02' });
    assert.equal(revisedAtMs, Date.parse('2026-09-15T18:20:02Z'));
  });

  it('reads a row with an invalid updatedAt as undated', async () => {
    assert.equal((await decodeRow({ updatedAt: '-' })).revisedAtMs, undefined);
  });

  for (const [rootCode, code] of [
    ['ai', 'ES'],
    ['ne', 'ES*'],
  ] as const) {
    it(`does not read ${code} under the root ${rootCode} as Spain`, async () => {
      const report = buildReport([
        buildRow('eu', { children: [buildRow('ES', { gasInStorage: '20' })] }),
        buildRow(rootCode, { children: [buildRow(code, { gasInStorage: '30' })] }),
      ]);
      assert.equal((await decodeOne(report, { target: 'ES' })).rows[0]?.gasInStorageTWh, 20);
    });
  }

  it('prefers GB* to the empty GB', async () => {
    const report = buildReport([buildRow('GB*'), buildRow('GB', { status: 'N' })]);
    assert.deepEqual(
      (await decodeOne(report)).rows.map((row) => [row.area, row.fullPct]),
      [['GB', 84.2]],
    );
  });

  it('retries when a country request is answered with the tree', async () => {
    await assert.rejects(
      decodeAll(buildTree(), { status: 200, target: 'BE' }),
      matchError('transient', /for EU, not BE/),
    );
  });

  it('refuses a fetched response that has further pages', async () => {
    const report = buildReport([buildRow('BE')], { last_page: 2 });
    await assert.rejects(decodeAll(report, { status: 200 }), matchError('transient', /2 pages/));
  });

  it('imports a saved page with a warning', async () => {
    const warnings: string[] = [];
    await decodeOne(buildReport([buildRow('BE')], { last_page: 2 }), { warnings });
    assert.match(warnings.join(), /2 pages/);
  });

  it('reads an empty response without an error as no data', async () => {
    assert.deepEqual(await decodeAll(buildReport([]), { status: 200, target: 'BE' }), []);
  });

  for (const [error, kind] of [
    ['access denied', 'permanent'],
    ['Try/Catch error', 'transient'],
    ['Too many requests', 'rate-limited'],
    ['gie-secret', 'transient'],
  ] as const) {
    it(`reads the error "${error}" as ${kind} and does not repeat the key`, async () => {
      const report = buildReport([], { error, message: 'API key: gie-secret' });
      await assert.rejects(
        decodeAll(report, { status: 200 }),
        matchError(kind, /^(?!.*gie-secret)/),
      );
    });
  }

  for (const [fault, response, message] of [
    [
      'a volume in GWh',
      buildReport([buildRow('BE', { gasInStorage: '8420' })]),
      /Impossible value/,
    ],
    ['a measure that is no number', buildReport([buildRow('BE', { full: '84,2' })]), /data.0.full/],
    ['only a facility', buildReport([buildFacilityRow(LOENHOUT_EIC)]), /no row for a country/],
    ['LNG data', buildReport([buildRow('eu', { sendOut: '1' })]), /ALSI/],
    ['the catalogue', [{ type: 'SSO', facilities: [] }], /catalogue/],
  ] as const) {
    it(`refuses a response with ${fault}`, async () => {
      await assert.rejects(decodeAll(response), { name: 'ProviderError', message });
    });
  }

  it('drops one impossible day among 100 with a warning', async () => {
    const warnings: string[] = [];
    const rows = listDates(RANGE).map((gasDayStart, index) =>
      buildRow('BE', { gasDayStart, full: index === 0 ? '-4' : '50' }),
    );
    assert.equal((await decodeOne(buildReport(rows), { warnings })).rows.length, 99);
    assert.match(warnings.join(), /fullPct of 2026-01-01 BE/);
  });
});
