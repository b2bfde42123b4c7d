import {
  dateSchema,
  instantSchema,
  measureSchema,
  passesQuickCheck,
} from '../../../../src/domain/shared/fields';

const VALUES = [
  0,
  -1.5,
  null,
  undefined,
  Infinity,
  '1',
  true,
  '',
  '2028-02-29T23:00:00.000Z',
  '2027-01-08T00:00:00+01:00',
  '2027-02-29T23:00:00.000Z',
  '2027-01-08T24:00:00Z',
  '2027-01-08T00:00Z',
  '2027-01-08T00:00:00',
  '2027-01-08',
  '2027-04-31',
  ' 2027-01-08T00:00:00Z',
  '2027-01-08T00:00:00Z\n',
  ['2027-01-08T00:00:00Z'],
];

test.each([
  ['measure', measureSchema],
  ['described measure', measureSchema.describe('MW')],
  ['instant', instantSchema],
  ['date', dateSchema],
])('the quick check of each %s accepts the same values as its schema', (_name, schema) => {
  expect(VALUES.filter((value) => passesQuickCheck([value], schema))).toEqual(
    VALUES.filter((value) => schema.safeParse(value).success),
  );
});

test.each([
  [measureSchema, 1],
  [instantSchema, '2027-01-08T00:00:00Z'],
])('a schema with a further rule is left to zod (%#)', (schema, value) => {
  expect(
    passesQuickCheck(
      [value],
      schema.refine(() => false),
    ),
  ).toBe(false);
});
