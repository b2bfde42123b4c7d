import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { omiePrices } from '../../../server/src/providers/omie/pricesFeed';
import { AUTUMN_CLOCK_CHANGE, createDecoder, matchError, SETTINGS } from './support/decode';
import { buildOmieFile } from './support/omieFixtures';
import { assertExtent } from './support/recordings';

const { decodeAll, decodeOne } = createDecoder(omiePrices, 'prices');

const FILE = buildOmieFile();

describe('OMIE prices', () => {
  it("requests version 1 of the day's file", () => {
    assert.equal(
      omiePrices.buildRequest('all', AUTUMN_CLOCK_CHANGE, SETTINGS).url,
      'https://www.omie.es/es/file-download?parents=marginalpdbc&filename=marginalpdbc_20261025.1',
    );
  });

  it("reads the first price as Portugal's and the second as Spain's", async () => {
    const batches = await decodeAll(FILE);
    assert.deepEqual(
      Object.fromEntries(batches.map(({ zone, points }) => [zone, points[0]!.value])),
      { PT: 1.5, ES: 1.25 },
    );
  });

  for (const [date, periodCount, first, last] of [
    ['2026-11-10', 96, '2026-11-09T23:00Z', '2026-11-10T22:45Z'],
    ['2026-10-25', 100, '2026-10-24T22:00Z', '2026-10-25T22:45Z'],
    ['2026-03-29', 92, '2026-03-28T23:00Z', '2026-03-29T21:45Z'],
    ['2025-09-30', 24, '2025-09-29T22:00Z', '2025-09-30T21:00Z'],
    ['2024-10-27', 25, '2024-10-26T22:00Z', '2024-10-27T22:00Z'],
    ['2024-03-31', 23, '2024-03-30T23:00Z', '2024-03-31T21:00Z'],
  ] as const) {
    it(`counts Portugal's ${periodCount} periods of ${date} from midnight in Madrid`, async () => {
      const { points } = await decodeOne(buildOmieFile(date, periodCount), { target: 'PT' });
      assertExtent(points, periodCount, first, last);
    });
  }

  it('reads a 404 page as no data', async () => {
    assert.deepEqual(await decodeAll('<html>Not found</html>', { status: 404 }), []);
  });

  it('refuses the area of another market', async () => {
    await assert.rejects(decodeAll(FILE, { target: 'FR' }), /for PT, ES, not FR/);
  });

  for (const [description, body] of Object.entries({
    'LF line ends': FILE.replaceAll('\r\n', '\n'),
    'CR line ends': FILE.replaceAll('\r\n', '\r'),
    'mixed line ends': FILE.replace('\r\n', '\n'),
    'a byte-order mark': `\uFEFF${FILE}`,
    'decimal commas': FILE.replaceAll('.', ','),
    tabs: FILE.replaceAll(';', '\t'),
    'commas between cells': FILE.replaceAll(';', ','),
    'an exponent': FILE.replace(';12.25;', ';1.225E+01;'),
    'decimal commas and no closing semicolons': FILE.replaceAll('.', ',').replaceAll(';\r', '\r'),
    'quoted cells': FILE.replace(/[^;\r\n]+/g, '"$&"'),
    'rows padded with empty cells': FILE.replaceAll('\r\n', ';;;\r\n'),
    'empty rows': FILE.replaceAll('\r\n', '\r\n;;\r\n'),
    'a title above the header': `Precios\r\n${FILE}`,
  })) {
    it(`gives the same rows for a file with ${description}`, async () => {
      assert.deepEqual(await decodeAll(body), await decodeAll(FILE));
    });
  }

  for (const [description, body, message] of [
    ['no header', FILE.replace('MARGINALPDBC;', ''), /lacks the line "MARGINALPDBC;"/],
    ['the intraday header', FILE.replace('PDBC', 'PIBC'), /lacks the line "MARGINALPDBC;"/],
    ['no end mark', FILE.replace('*', ''), /truncated/],
    ['no rows', buildOmieFile('2026-11-10', 0), /no periods/],
    ['hours on a quarter-hourly day', buildOmieFile('2025-10-01', 24), /Expected 96 periods/],
    ['96 periods on a 25-hour day', buildOmieFile('2026-10-25', 96), /Expected 100 periods/],
    ['a repeated period', FILE.replace(';10;7;', ';10;6;'), /periods 1 to 96 once/],
    ['two days', FILE.replace(';10;7;', ';11;7;'), /Expected one day/],
    ['one price in a row', FILE.replace(';7.25;', ';'), /year;month;day;period;PT;ES/],
    ['an empty price', FILE.replace(';7.5;', ';;'), /in period 7, got ""/],
    ['an ambiguous separator', FILE.replace(';7.5;', ';1,234;'), /at most two decimals/],
    ['an impossible price', FILE.replace(';7.5;', ';99999;'), /Impossible value for the PT price/],
  ] as const) {
    it(`refuses a file with ${description}`, async () => {
      await assert.rejects(decodeAll(body), matchError('transient', message));
    });
  }
});
