import fc from 'fast-check';
import { createGenerationQuery } from '../../../src/application/queries/generation';
import { parseRows } from '../../../src/application/queries/parseRows';
import { toColumnTable } from '../../../src/domain/shared/columns';

const { rowSchema } = createGenerationQuery('DE', '24h')!;

const VALID_COLUMNS = {
  country: { values: ['DE'] },
  timestamp: { values: ['2027-01-07T13:00:00Z'] },
  source: { values: ['solar', 'gas'], indexes: [0, 1, 1] },
  mw: { values: [1, null, 0] },
};

const parseColumns = (columns: object) =>
  parseRows(JSON.stringify({ rowCount: 3, columns: { ...VALID_COLUMNS, ...columns } }), rowSchema);

test('a number that most rows repeat is sent once', () => {
  const rows = [{ minutes: 1380 }, ...Array(30).fill({ minutes: 1440 })];
  expect(toColumnTable(rows, ['minutes']).columns.minutes?.values).toEqual([1380, 1440]);
});

test('both layouts give the same rows', () => {
  const row = fc.record(
    {
      country: fc.constant('DE'),
      timestamp: fc.constantFrom('2027-01-07T13:00:00Z', '2027-01-07T14:00:00Z'),
      source: fc.constantFrom('solar', 'gas', 'fusion'),
      mw: fc.option(fc.integer({ min: -2, max: 2 })),
      minutes: fc.constantFrom(15, 60),
      incomplete: fc.boolean(),
      incompleteReason: fc.constantFrom('sudden-drop', 'newer-reason'),
    },
    { requiredKeys: ['country', 'timestamp', 'source', 'mw'] },
  );
  fc.assert(
    fc.property(fc.array(row), (rows) => {
      const table = toColumnTable(rows, Object.keys(rowSchema.shape));
      expect(parseRows(JSON.stringify(table), rowSchema)).toEqual(
        parseRows(JSON.stringify(rows), rowSchema),
      );
    }),
    { seed: 21 },
  );
});

test('a column that this release does not know is left out', () => {
  expect(parseColumns({ newerField: { values: [1] } })[2]).toEqual({
    country: 'DE',
    timestamp: '2027-01-07T13:00:00Z',
    source: 'gas',
    mw: 0,
  });
});

test.each([
  ['a value of the wrong type', { mw: { values: [1, '2', 3] } }],
  ['a malformed instant', { timestamp: { values: ['yesterday'] } }],
  ['no required column', { mw: undefined }],
  ['a row without a required field', { mw: { values: [1], indexes: [0, null, 0] } }],
  ['too few values', { mw: { values: [1, 2] } }],
  ['too many indexes', { mw: { values: [1], indexes: [0, 0, 0, 0] } }],
  ['an index past the values', { mw: { values: [1], indexes: [0, 1, 0] } }],
])('a table with %s is refused', (_name, columns) => {
  expect(() => parseColumns(columns)).toThrow();
});

test.each(['<html>', 'null', '{}', ''])('the body "%s" is refused', (json) => {
  expect(() => parseRows(json, rowSchema)).toThrow();
});
