import { findEntry, type Ranking } from '../../../../../src/domain/ranking/ranking';
import { describeEntry } from '../../../../../src/presentation/presenters/Ranking/rankingFigures';
import {
  formatOrdinal,
  isRankingDelayed,
  listEntryNotes,
} from '../../../../../src/presentation/presenters/Ranking/rankingLabels';
import { tabulateRanking } from '../../../../../src/presentation/presenters/Ranking/rankingTables';
import { NOW } from '../../../../app/support/fixtures';
import { buildRanking } from '../../../../app/support/overviewFixtures';
import { formatter } from '../../../../support/englishFormatter';

function describeCountry(ranking: Ranking, code: string) {
  return describeEntry(findEntry(ranking, code)!, ranking, formatter);
}

test("a state that lacks the ranking's period shows its own", () => {
  const ranking = buildRanking('gasFill', {
    AT: 70,
    DE: 60,
    FR: { value: 50, period: '2027-01-06' },
  });

  expect(
    listEntryNotes(findEntry(ranking, 'FR')!, ranking, 'long', Date.parse(NOW), formatter),
  ).toEqual(['on 6 Jan']);
});

test('a price ranking is delayed from Central European midnight', () => {
  const ranking = buildRanking('price', { DE: 80 });

  expect(isRankingDelayed(ranking, Date.parse('2027-01-07T22:59:00Z'))).toBe(false);
  expect(isRankingDelayed(ranking, Date.parse('2027-01-07T23:00:00Z'))).toBe(true);
});

test('ranks read as English ordinals', () => {
  expect([1, 2, 3, 11, 12, 21].map(formatOrdinal).join(' ')).toBe('1st 2nd 3rd 11th 12th 21st');
});

describe('describeEntry', () => {
  test('does not round a fill up to a target', () => {
    expect(describeCountry(buildRanking('gasFill', { DE: 79.96 }), 'DE')?.headline).toBe('79.9%');
  });

  test('names the zone of a country that has several', () => {
    expect(describeCountry(buildRanking('price', { DK: 60, DE: 80 }), 'DK')?.statement).toBe(
      'West Denmark, Aarhus (DK1): day-ahead electricity averaged 6.00 ct/kWh wholesale, before taxes, on 7 January 2027. That is the cheapest of 2 ranked EU states',
    );
  });

  test('says that a rank is shared', () => {
    const ranking = buildRanking('price', { FR: 60, DE: 80, LU: 80 });

    expect(describeCountry(ranking, 'LU')?.statement).toContain('the joint 2nd cheapest of 3');
  });

  test.each([
    ['NL', 'Netherlands'],
    ['IT', 'Italy'],
  ])('words an incomplete share in %s as reported generation, with no rank', (code, name) => {
    const ranking = buildRanking('renewableShare', {
      [code]: { value: 44.6, reason: 'incomplete' },
      DE: 60,
      FR: 30,
    });

    expect(describeCountry(ranking, code)).toMatchObject({
      statement: `${name}: renewables made up 44.6% of reported generation on 7 January 2027, 12:00–13:00 CET`,
      qualifiers: ['incomplete'],
    });
  });

  test('has nothing to say about a missing value', () => {
    expect(describeCountry(buildRanking('gasFill', { DE: 60 }), 'FI')).toBeNull();
  });
});

describe('tabulateRanking', () => {
  test("carries each state's qualifier, and leaves a missing value empty", () => {
    const ranking = buildRanking('gasFill', { DE: 61.8, RO: { value: 50, estimate: true } });
    const { rows, qualifiers } = tabulateRanking(ranking, formatter);

    expect(rows.slice(0, 3)).toEqual([
      ['DE', 'Germany', null, '2027-01-05', 61.8, 1, '', null],
      ['RO', 'Romania', null, '2027-01-05', 50, 2, 'estimate', null],
      ['AT', 'Austria', null, null, null, null, '', 'no-data'],
    ]);
    expect(qualifiers).toEqual([]);
  });

  test("gives a price in the user's unit, and names the column after it", () => {
    const { columns, rows } = tabulateRanking(buildRanking('price', { DE: 85.4 }), formatter);

    expect(rows[0]?.[columns.indexOf('ctPerKWh')]).toBe(8.54);
  });
});
