import { getOwnPrice, tariffInputSchema } from '../../../../src/domain/planning/tariff';

describe('tariffInputSchema', () => {
  test.each([
    ['17,2', 17.2],
    ['17.2', 17.2],
    [' 19 ', 19],
    ['0', 0],
    [',5', 0.5],
    ['7.', 7],
    ['100', 100],
    ['', null],
  ])('reads "%s" as %s', (text, expected) => {
    expect(tariffInputSchema.parse(text)).toBe(expected);
  });

  test.each([
    'abc',
    '17,2,1',
    '1.234,5',
    '1e1',
    '0x10',
    '-3',
    '1 7',
    ',',
    '100.01',
    'Infinity',
    '0.172',
  ])('rejects "%s"', (text) => {
    expect(tariffInputSchema.safeParse(text).success).toBe(false);
  });

  test.each(['1,234', '17.200'])('calls "%s" ambiguous', (text) => {
    expect(tariffInputSchema.safeParse(text).error?.issues[0]?.message).toBe('ambiguous');
  });
});

describe('getOwnPrice', () => {
  test('adds the fees before VAT', () => {
    expect(getOwnPrice(85.4, { feesCtPerKWh: 17.2, vatPct: 19 })?.eurPerMWh).toBe(306.306);
  });

  test('can be negative', () => {
    expect(getOwnPrice(-200, { feesCtPerKWh: 10, vatPct: 25 })?.eurPerMWh).toBe(-125);
  });

  test('takes zero as a value', () => {
    expect(getOwnPrice(85.4, { feesCtPerKWh: 0, vatPct: 0 })?.eurPerMWh).toBe(85.4);
  });

  test('is null while VAT is not entered', () => {
    expect(getOwnPrice(85.4, { feesCtPerKWh: 17.2, vatPct: null })).toBeNull();
  });
});
