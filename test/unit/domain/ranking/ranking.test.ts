import { findEntry, rankCountries, type Ranking } from '../../../../src/domain/ranking/ranking';
import { addZonePrice, buildOverview, buildRanking } from '../../../app/support/overviewFixtures';

function listRanks({ entries }: Ranking, count: number) {
  return entries.slice(0, count).map(({ country, rank }) => `${rank} ${country.code}`);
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

  test('takes the period that most states share', () => {
    const ranking = buildRanking('gasFill', {
      AT: 70,
      DE: 60,
      FR: { value: 50, period: '2027-01-06' },
    });

    expect(ranking.period).toBe('2027-01-05');
  });
});

describe('with East Denmark chosen', () => {
  const options = { chosenZones: { DK: 'DK2' } };
  const rows = buildOverview({ price: { DK: 60, DE: 80 } });

  test("ranks Denmark on that zone's price", () => {
    const ranking = rankCountries(
      addZonePrice(rows, 'DK', 'DK2', { value: 120 }),
      'price',
      options,
    );

    expect(findEntry(ranking, 'DK')).toMatchObject({ value: 120, rank: 2, zone: { code: 'DK2' } });
  });

  test("never shows the default zone's price for a withheld zone", () => {
    const withheldRows = addZonePrice(rows, 'DK', 'DK2', { value: null, reason: 'withheld' });

    expect(findEntry(rankCountries(withheldRows, 'price', options), 'DK')).toMatchObject({
      value: null,
      reason: 'withheld',
    });
  });

  test('has no price where the rows lack zonePrices', () => {
    expect(findEntry(rankCountries(rows, 'price', options), 'DK')).toMatchObject({
      value: null,
      reason: 'no-data',
    });
  });
});
