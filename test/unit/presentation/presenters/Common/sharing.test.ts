import { formatQuote } from '../../../../../src/presentation/presenters/Common/attribution';
import type { DataTable, Figure } from '../../../../../src/presentation/presenters/Common/Figure';
import {
  formatTableCsv,
  getTableFileName,
  listTableCreditNames,
} from '../../../../../src/presentation/presenters/Common/tableExport';

const SMARD = 'Bundesnetzagentur | SMARD.de';
const ATTRIBUTION = { sourceIds: ['energy-charts'] };
const TABLE: DataTable = {
  title: 'Day-ahead price',
  areaName: 'Germany',
  period: '8 January 2027',
  columns: ['value'],
  rows: [[1], [2]],
  qualifiers: [],
};
const MIXED_TABLE: DataTable = { ...TABLE, rowPriceZones: ['DE-LU', undefined] };

const buildFigure = (fields: Partial<Figure>) =>
  ({ statement: 'Germany: 1', qualifiers: [], ...fields }) as Figure;

test.each([
  ['energy-charts', ['DE-LU'], `${SMARD}, Energy-Charts`],
  ['energy-charts', ['FI', 'SE4'], `${SMARD}, Energy-Charts`],
  ['energy-charts', ['FI'], 'Energy-Charts'],
  ['energy-charts', [], 'Energy-Charts'],
  ['entsoe', ['DE-LU'], 'ENTSO-E'],
])('a sentence from %s with the prices of %j credits %s', (sourceId, priceZones, expected) => {
  expect(formatQuote(buildFigure({ priceZones }), { sourceIds: [sourceId] })).toBe(
    `Germany: 1. Source: ${expected}, via Wattvane.`,
  );
});

test('a running figure reads "so far" in a sentence', () => {
  expect(formatQuote(buildFigure({ qualifiers: ['running'] }), ATTRIBUTION)).toContain('(so far)');
});

test('a running table reads "so far" in CSV', () => {
  expect(formatTableCsv({ ...TABLE, qualifiers: ['partial', 'running'] }, ATTRIBUTION)).toContain(
    'partial; so far',
  );
});

test('in a mixed table, only the price rows credit SMARD', () => {
  expect(formatTableCsv(MIXED_TABLE, ATTRIBUTION).match(/".*"/g)).toEqual([
    `"${SMARD}, Energy-Charts, via Wattvane"`,
    '"Energy-Charts, via Wattvane"',
  ]);
});

test("a mixed table's image credits each name once", () => {
  expect(listTableCreditNames(MIXED_TABLE, ['energy-charts', 'gie'])).toEqual([
    SMARD,
    'Energy-Charts',
    'GIE AGSI',
  ]);
});

test('a file name carries the period', () => {
  expect(getTableFileName(TABLE, ATTRIBUTION)).toBe(
    'wattvane-day-ahead-price-germany-8-january-2027',
  );
});

test('the file name of a table without a period carries its date', () => {
  expect(getTableFileName({ ...TABLE, period: '', fileDate: '2027-01-08' }, ATTRIBUTION)).toBe(
    'wattvane-day-ahead-price-germany-2027-01-08',
  );
});

test('a Greek file name keeps its words', () => {
  const table = { ...TABLE, title: 'Τιμή', areaName: 'Ελλάδα', period: '8 Ιανουαρίου 2027' };

  expect(getTableFileName(table, ATTRIBUTION)).toBe('wattvane-τιμή-ελλάδα-8-ιανουαρίου-2027');
});

test('a long file name fits 255 bytes and keeps its period', () => {
  const fileName = getTableFileName(
    { ...TABLE, areaName: 'Λουξεμβούργο, '.repeat(20) },
    ATTRIBUTION,
  );

  expect(Buffer.byteLength(`${fileName}.csv`)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/-8-january-2027$/);
});
