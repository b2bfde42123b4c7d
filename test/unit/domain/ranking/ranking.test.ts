import { describeEntry } from '../../../../src/presentation/presenters/Ranking/rankingFigures';
import {
  formatOrdinal,
  isRankingDelayed,
  listEntryNotes,
  type DisplayContext,
} from '../../../../src/presentation/presenters/Ranking/rankingLabels';
import { tabulateRanking } from '../../../../src/presentation/presenters/Ranking/rankingTables';
import {
  findEntry,
  rankCountries,
  type Ranking,
  type RankingMetric,
} from '../../../../src/domain/ranking/ranking';
import { NOW } from '../../../app/support/fixtures';
import { buildOverview, type FigureInput } from '../../../app/support/overviewFixtures';

const CONTEXT: DisplayContext = {
  priceUnit: 'ct',
  time: { nowMs: Date.parse(NOW), timeZone: 'Europe/Berlin' },
};

function buildRanking(metric: RankingMetric, figures: Record<string, FigureInput>) {
  return rankCountries(buildOverview({ [metric]: figures }), metric);
}

function listRanks({ entries }: Ranking, count: number) {
  return entries.slice(0, count).map(({ country, rank }) => `${rank} ${country.code}`);
}

function describeCountry(ranking: Ranking, code: string) {
  return describeEntry(findEntry(ranking, code)!, ranking, CONTEXT);
}

describe('rankCountries', () => {
  test('ranks on unrounded values, highest first', () => {
    const ranking = buildRanking('gasFill', { AT: 61.81, DE: 61.84 });

    expect(listRanks(ranking, 2)).toEqual(['1 DE', '2 AT']);
  });

  test('ranks prices cheapest first, with zero and negative prices as values', () => {
    const ranking = buildRanking('price', { AT: 5, DE: 0, FR: -3 });

    expect(listRanks(ranking, 3)).toEqual(['1 FR', '2 DE', '3 AT']);
  });

  test('gives equal values one rank and skips the next', () => {
    const ranking = buildRanking('price', { AT: 90, DE: 80, LU: 80 });

    expect(listRanks(ranking, 3)).toEqual(['1 DE', '1 LU', '3 AT']);
  });

  test('puts unranked values after the ranked ones, and missing ones last', () => {
    const ranking = buildRanking('renewableShare', {
      NL: { value: 99, reason: 'incomplete' },
      PL: 20,
    });

    expect(listRanks(ranking, 3)).toEqual(['1 PL', 'null NL', 'null AT']);
    expect(ranking.rankedCount).toBe(1);
  });

  test('lists the 27 states, whichever rows the reply has', () => {
    const ranking = buildRanking('gasFill', { DE: 60, ZZ: 70 });

    expect(ranking.entries).toHaveLength(27);
    expect(findEntry(ranking, 'FR')?.reason).toBe('no-data');
    expect(findEntry(ranking, 'FI')?.reason).toBe('no-storage');
  });

  test('takes the period that most states share, and a state that lacks it shows its own', () => {
    const ranking = buildRanking('gasFill', {
      AT: 70,
      DE: 60,
      FR: { value: 50, period: '2027-01-06' },
    });
    const notes = listEntryNotes(findEntry(ranking, 'FR')!, ranking, CONTEXT.time, 'long');

    expect(ranking.period).toBe('2027-01-05');
    expect(notes).toEqual(['on 6 Jan']);
  });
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
      'Day-ahead electricity in zone DK1 (West Denmark, Aarhus) averaged 6.00 ct/kWh wholesale, before taxes, on 7 January 2027, the cheapest of 2 ranked EU states',
    );
  });

  test('says that a rank is shared', () => {
    const ranking = buildRanking('price', { FR: 60, DE: 80, LU: 80 });

    expect(describeCountry(ranking, 'LU')?.statement).toContain('the joint 2nd cheapest of 3');
  });

  test('words an incomplete share as reported generation, with no rank', () => {
    const ranking = buildRanking('renewableShare', {
      NL: { value: 44.6, reason: 'incomplete' },
      DE: 60,
      FR: 30,
    });

    expect(describeCountry(ranking, 'NL')).toMatchObject({
      statement:
        'Renewables made up 44.6% of reported generation in the Netherlands on 7 January 2027, 12:00–13:00 CET',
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
    const { rows, qualifiers } = tabulateRanking(ranking, CONTEXT);

    expect(rows.slice(0, 3)).toEqual([
      ['DE', 'Germany', null, '2027-01-05', 61.8, 1, '', null],
      ['RO', 'Romania', null, '2027-01-05', 50, 2, 'estimate', null],
      ['AT', 'Austria', null, null, null, null, '', 'no-data'],
    ]);
    expect(qualifiers).toEqual([]);
  });

  test("gives a price in the user's unit, and names the column after it", () => {
    const { columns, rows } = tabulateRanking(buildRanking('price', { DE: 85.4 }), CONTEXT);

    expect(rows[0]?.[columns.indexOf('ctPerKWh')]).toBe(8.54);
  });
});
