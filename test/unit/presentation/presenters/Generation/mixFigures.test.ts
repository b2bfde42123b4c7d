import {
  describeMix,
  describeRenewableShare,
} from '../../../../../src/presentation/presenters/Generation/mixFigures';
import { getCountry } from '../../../../../src/domain/places/countries';
import { formatter } from '../../../../support/englishFormatter';

describe('the operands have the decimals that give the headline', () => {
  test("of a small country's renewable share", () => {
    const interval = { startMs: 0, minutes: 15, mix: { solar: 40.4, gas: 60.2 } };

    expect(describeRenewableShare(interval, getCountry('LU'), formatter)?.arithmetic).toEqual([
      '40.4 MW renewable ÷ 100.6 MW in all = 40.2%',
    ]);
  });
});

test('an idle source is not quoted as leading the mix', () => {
  const interval = { startMs: 0, minutes: 15, mix: { oil: 400, solar: 0 } };

  expect(describeMix(interval, getCountry('CY'), formatter).statement).toMatch(
    /led by oil 100\.0%$/,
  );
});

test.each([
  ['NL', 'unreported-source', 'miss most solar power'],
  ['IT', 'sudden-drop', 'fell by more than half'],
  ['DE', 'missing-series', 'missing from the reports'],
  ['DE', 'unknown-series', 'under an unknown name'],
] as const)(
  'a share for %s marked %s is of reported generation, and says why',
  (code, incompleteReason, note) => {
    const interval = { startMs: 0, minutes: 15, mix: { solar: 1, gas: 3 }, incompleteReason };

    expect(describeRenewableShare(interval, getCountry(code), formatter)).toMatchObject({
      statement: expect.stringContaining('25.0% of reported generation'),
      meaning: expect.stringContaining(note),
      qualifiers: ['incomplete'],
    });
  },
);

test('an Irish interval without the mark is complete', () => {
  const interval = { startMs: 0, minutes: 30, mix: { wind_onshore: 1, gas: 3 } };

  expect(describeRenewableShare(interval, getCountry('IE'), formatter)).toMatchObject({
    statement:
      'Ireland: renewables made up 25.0% of electricity generation on 1 January 1970, 01:00 CET',
    qualifiers: [],
  });
});
