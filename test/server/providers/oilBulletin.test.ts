import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { oilBulletinFuel } from '../../../server/src/providers/oil-bulletin/endpoints';
import {
  AUTUMN_CLOCK_CHANGE,
  SETTINGS,
  createDecoder,
  matchError,
  type DecodeOptions,
} from './support/decode';
import {
  buildHistorySheet,
  buildWeeklySheet,
  buildWorkbook,
  type Cell,
} from './support/oilBulletinFixtures';

const { decodeOne } = createDecoder(oilBulletinFuel, 'fuel');

const WEEKLY_PRICES = [
  { country: 'CZ', weekDate: '2026-09-07', petrolEurPerL: 1.7654, dieselEurPerL: 1.65 },
  { country: 'EU', weekDate: '2026-09-07', petrolEurPerL: 1.8, dieselEurPerL: 1.7 },
];

const HISTORY_PRICES = [
  { country: 'GR', weekDate: '2026-08-24', petrolEurPerL: 1.99, dieselEurPerL: 1.71 },
  { country: 'CY', weekDate: '2026-09-07', petrolEurPerL: 1.4, dieselEurPerL: 1.5 },
  { country: 'GR', weekDate: '2026-09-07', petrolEurPerL: 2, dieselEurPerL: null },
];

function mapCells(sheet: Cell[][], mapCell: (cell: Cell) => Cell) {
  return sheet.map((row) => row.map(mapCell));
}

const SHEET_EDITS: Record<string, (sheet: Cell[][]) => Cell[][]> = {
  'no change': (sheet) => sheet,
  'a title row': (sheet) => [['Pump prices'], ...sheet],
  'empty rows': (sheet) => sheet.flatMap((row) => [[null], row]),
  'reversed columns': (sheet) =>
    sheet.map((row) => sheet[0]!.map((_, index) => row[index] ?? null).reverse()),
  'upper case': (sheet) =>
    mapCells(sheet, (cell) => (typeof cell === 'string' ? cell.toUpperCase() : cell)),
  'numbers as text': (sheet) =>
    mapCells(sheet, (cell) => (typeof cell === 'number' ? String(cell) : cell)),
  'dates as text': (sheet) =>
    mapCells(sheet, (cell) => (cell instanceof Date ? cell.toISOString().slice(0, 10) : cell)),
};

async function decodeSheet(sheet: Cell[][], options?: DecodeOptions) {
  return (await decodeOne(await buildWorkbook({ Sheet1: sheet }), options)).rows;
}

describe('Oil Bulletin', () => {
  it('requests each workbook from its own address', () => {
    const urls = oilBulletinFuel.targets.map(
      (target) => oilBulletinFuel.buildRequest(target, AUTUMN_CLOCK_CHANGE, SETTINGS).url,
    );
    assert.deepEqual(urls, [SETTINGS.OIL_BULLETIN_URL, SETTINGS.OIL_BULLETIN_HISTORY_URL]);
  });

  for (const [editName, editSheet] of Object.entries(SHEET_EDITS)) {
    it(`reads the weekly layout with ${editName}`, async () => {
      assert.deepEqual(await decodeSheet(editSheet(buildWeeklySheet())), WEEKLY_PRICES);
    });

    it(`reads the history layout with ${editName}`, async () => {
      assert.deepEqual(await decodeSheet(editSheet(buildHistorySheet())), HISTORY_PRICES);
    });
  }

  it("finds the history's sheet with taxes behind the one without", async () => {
    const workbook = await buildWorkbook({
      'Prices wo taxes': buildHistorySheet('wo'),
      'PRICES WITH TAXES': buildHistorySheet(),
    });
    assert.deepEqual((await decodeOne(workbook)).rows, HISTORY_PRICES);
  });

  for (const [petrol, expected] of [
    ['1,765', 1.765],
    ['1.765', 1.765],
    ['1,765.40', 1.7654],
    ['1.765,40', 1.7654],
    ['1 765,4', 1.7654],
    ['976.125', 0.976125],
    ['N.A', null],
    [0, null],
    [null, null],
  ] as const) {
    it(`reads the price cell ${JSON.stringify(petrol)} as ${expected}`, async () => {
      assert.equal((await decodeSheet(buildWeeklySheet({ petrol })))[0]?.petrolEurPerL, expected);
    });
  }

  for (const date of [
    '07/09/2026',
    '9/7/26',
    '07.09.2026',
    '2026/09/07',
    '7 Sep 2026',
    'September 7, 2026',
    '2026-09-07 00:00:00',
    46272,
  ]) {
    it(`reads the date cell ${JSON.stringify(date)} as the only Monday that it can be`, async () => {
      assert.equal((await decodeSheet(buildWeeklySheet({ date })))[0]?.weekDate, '2026-09-07');
    });
  }

  it('warns about a row whose country is unknown', async () => {
    const warnings: string[] = [];
    await decodeSheet([...buildWeeklySheet(), ['Atlantis', 1000, 1500, 1500]], { warnings });
    assert.deepEqual(warnings, ['Skipped row 6: "Atlantis" is not a known country']);
  });

  for (const [fault, sheet, message] of [
    [
      'a date that can be two Mondays',
      buildWeeklySheet({ date: '02/12/2024' }),
      /Row 2.*YYYY-MM-DD/,
    ],
    ['no date', buildWeeklySheet({ date: null }), /Row 2, column 1/],
    ['another unit', buildWeeklySheet({ unit: 't' }), /unit "1000 l"/],
    ['text for a price', buildWeeklySheet({ petrol: 'see note' }), /Row 3, column 3: "see note"/],
    ['a price per litre', buildWeeklySheet({ petrol: 1.765 }), /Impossible value/],
    ['a price in national currency', buildWeeklySheet({ petrol: 38_500 }), /Impossible value/],
    [
      'two prices for a country',
      [...buildWeeklySheet(), ['Czechia', 1, 1500, 1500]],
      /conflicting/,
    ],
    ['only headers', buildWeeklySheet().slice(0, 2), /no prices/],
    ['only prices without taxes', buildHistorySheet('wo'), /Unknown workbook layout/],
  ] satisfies [string, Cell[][], RegExp][]) {
    it(`refuses a workbook with ${fault}`, async () => {
      await assert.rejects(decodeSheet(sheet), { name: 'ProviderError', message });
    });
  }

  it('refuses the weekly workbook when the history was requested', async () => {
    await assert.rejects(
      decodeSheet(buildWeeklySheet(), { target: 'history' }),
      matchError('permanent', /not the price history/),
    );
  });
});
