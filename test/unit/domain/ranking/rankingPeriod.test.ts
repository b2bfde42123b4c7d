import {
  chooseObservations,
  findRankingPeriod,
  RANKING_TOLERANCE_MS,
} from '../../../../src/domain/ranking/rankingPeriod';

/** Each state has an observation on the given days of June 2026. */
function createObservations(daysByCountry: Record<string, number[]>) {
  return Object.entries(daysByCountry).flatMap(([country, days]) =>
    days.map((day) => ({ country, period: `2026-06-${day}` })),
  );
}

describe('findRankingPeriod', () => {
  it('takes the newest period that most states share', () => {
    expect(
      findRankingPeriod(createObservations({ AT: [18, 19, 20], DE: [18, 19], FR: [18] })),
    ).toBe('2026-06-19');
  });

  it('does not take half of the states for most', () => {
    expect(findRankingPeriod(createObservations({ AT: [19, 20], DE: [19] }))).toBe('2026-06-19');
  });

  it('takes the most shared period when none has a majority', () => {
    const observations = createObservations({ AT: [20], BE: [15], DE: [15], FR: [12], IT: [10] });
    expect(findRankingPeriod(observations)).toBe('2026-06-15');
  });

  it('is null without observations', () => {
    expect(findRankingPeriod([])).toBeNull();
  });
});

describe('chooseObservations', () => {
  /** The other states make 20 June the ranking day. */
  function chooseForFrance(days: number[]) {
    const observations = createObservations({ AT: [20], DE: [20], FR: days });
    const choice = chooseObservations(observations, RANKING_TOLERANCE_MS.gasDay).get('FR');
    return { period: choice?.observation.period, isRanked: choice?.isRanked };
  }

  it('takes the ranking period from a state that is ahead', () => {
    expect(chooseForFrance([20, 21])).toEqual({ period: '2026-06-20', isRanked: true });
  });

  it('ranks a state that is exactly the tolerance behind', () => {
    expect(chooseForFrance([16, 17])).toEqual({ period: '2026-06-17', isRanked: true });
  });

  it('shows the newest period of a state beyond the tolerance, unranked', () => {
    expect(chooseForFrance([15, 16])).toEqual({ period: '2026-06-16', isRanked: false });
  });

  it('takes the newer of two equally near periods', () => {
    expect(chooseForFrance([19, 21, 25])).toEqual({ period: '2026-06-21', isRanked: true });
  });
});
