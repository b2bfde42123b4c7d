import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { execFileSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { zipSync } from 'fflate';
import {
  MAX_JSON_VALUES,
  MAX_RESPONSE_BYTES,
  MAX_WORKBOOK_PARTS,
  MAX_WORKBOOK_ROWS,
  MAX_WORKBOOK_UNPACKED_BYTES,
  MAX_XML_ELEMENTS,
} from '../../../server/src/providers/limits';
import { toBuffer } from './support/decode';
import type { DecodeJob } from './support/decodeFiles';
import { buildV1Prices, buildV2Generation } from './support/energyChartsFixtures';
import { buildPriceDocument } from './support/entsoeFixtures';
import { GAS_DIMENSIONS, buildDataset } from './support/eurostatFixtures';
import { buildWeeklySheet, buildWorkbook, editSheetXml } from './support/oilBulletinFixtures';

const HEAP_LIMIT_MB = 192;

/** The outcome of each of `OVERSIZED_RESPONSES`, from one child process with a small heap. */
async function decodeUnderHeapLimit(directory: string): Promise<string[]> {
  const jobs: DecodeJob[] = [];
  for (const [, feed, buildBody] of OVERSIZED_RESPONSES) {
    const filePath = path.join(directory, String(jobs.length));
    await writeFile(filePath, toBuffer(await buildBody()));
    jobs.push({ feed, filePath });
  }
  const script = path.join(__dirname, 'support/decodeFiles.ts');
  const nodeArguments = [
    `--max-old-space-size=${HEAP_LIMIT_MB}`,
    '--import',
    'tsx',
    script,
    JSON.stringify(jobs),
  ];
  return execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' }).split('\n');
}

function listCodes(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `X${index}`);
}

async function appendToSheet(xml: string): Promise<Buffer> {
  const workbook = await buildWorkbook({ Sheet1: buildWeeklySheet() });
  return editSheetXml(workbook, (sheet) => sheet.replace('</sheetData>', `${xml}</sheetData>`));
}

function buildZipBomb(): Buffer {
  const declaredSizeOffset = 22;
  const archive = Buffer.from(
    zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_WORKBOOK_UNPACKED_BYTES + 1) }, { level: 1 }),
  );
  archive.writeUInt32LE(1000, declaredSizeOffset);
  return archive;
}

function buildPeriodBomb(end: string, periodCount: number): string {
  const period = { start: '2026-01-01T00:00Z', end, points: { 1: 5 } };
  return buildPriceDocument('FR', { periods: Array(periodCount).fill(period) });
}

const OVERSIZED_RESPONSES: [
  description: string,
  feed: string,
  buildBody: () => unknown,
  message: RegExp,
][] = [
  [
    'a body past the size limit',
    'entsog flows',
    () => Buffer.alloc(MAX_RESPONSE_BYTES + 1, ' '),
    /bytes/,
  ],
  ['deeply nested JSON', 'gie gas', () => '['.repeat(1e6) + ']'.repeat(1e6), /nesting/],
  [
    'too many JSON values',
    'eurostat coal',
    () => `[${'{},'.repeat(MAX_JSON_VALUES * 3)}{}]`,
    /JSON values/,
  ],
  [
    'a million invalid values',
    'energy-charts prices',
    () => buildV1Prices([], { price: Array(1e6).fill('') }),
    /price\.0/,
  ],
  [
    'rows times series without values',
    'energy-charts generation',
    () =>
      buildV2Generation(
        { Solar: Array(20_000).fill(1) },
        { series: listCodes(5000).map((id) => ({ id, name: id })) },
      ),
    /points/,
  ],
  [
    'too many Eurostat values',
    'eurostat gas-consumption',
    () => buildDataset(GAS_DIMENSIONS, Array(1e6).fill(1)),
    /dataset values/,
  ],
  ['deeply nested XML', 'entsoe prices', () => '<a>'.repeat(1e6), /nesting/],
  [
    'too many XML elements',
    'entsoe prices',
    () => `<a>${'<Point/>'.repeat(MAX_XML_ELEMENTS * 3)}</a>`,
    /XML elements/,
  ],
  [
    'too many empty series',
    'entsoe prices',
    () => `<a>${'<TimeSeries/>'.repeat(MAX_XML_ELEMENTS)}</a>`,
    /series/,
  ],
  ['an endless XML text', 'entsoe prices', () => `<a>${'&lt;'.repeat(1e7)}</a>`, /start tags/],
  [
    'an XML entity declaration',
    'entsoe prices',
    () => '<!DOCTYPE a [<!ENTITY b "c"><!ENTITY d "&b;&b;">]><a>&d;</a>',
    /DOCTYPE/,
  ],
  [
    'a Period of decades',
    'entsoe prices',
    () => buildPeriodBomb('2099-01-01T00:00Z', 1),
    /days in a Period/,
  ],
  [
    'many Periods of a year',
    'entsoe prices',
    () => buildPeriodBomb('2027-01-01T00:00Z', 10_000),
    /points/,
  ],
  [
    'a workbook that unpacks past its declared size',
    'oil-bulletin fuel',
    buildZipBomb,
    /unpacked bytes/,
  ],
  [
    'a workbook of too many parts',
    'oil-bulletin fuel',
    () =>
      Buffer.from(
        zipSync(
          Object.fromEntries(
            listCodes(MAX_WORKBOOK_PARTS + 1).map((name) => [name, new Uint8Array(1)]),
          ),
        ),
      ),
    /parts/,
  ],
  [
    'a workbook of too many rows',
    'oil-bulletin fuel',
    () => buildWorkbook({ Sheet1: Array(MAX_WORKBOOK_ROWS + 1).fill([1]) }),
    /rows/,
  ],
  [
    'a workbook with a distant cell',
    'oil-bulletin fuel',
    () => appendToSheet('<row r="99999"><c r="XFD99999"><v>1</v></c></row>'),
    /cells/,
  ],
  [
    'a workbook with a distant row',
    'oil-bulletin fuel',
    () => appendToSheet('<row r="9999999999"/>'),
    /cells/,
  ],
];

describe(`with a heap of ${HEAP_LIMIT_MB} MB`, () => {
  let directory: string;
  let outcomes: string[];

  before(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'wattvane-limits-'));
    outcomes = await decodeUnderHeapLimit(directory);
  });

  after(() => rm(directory, { recursive: true }));

  OVERSIZED_RESPONSES.forEach(([description, , , message], index) => {
    it(`refuses ${description}`, () => {
      assert.match(outcomes[index]!, /^ProviderError: /);
      assert.match(outcomes[index]!, message);
    });
  });
});
