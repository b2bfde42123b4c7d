import { getCountry } from '../../../../src/domain/places/countries';
import { compareCountries } from '../../../../src/domain/ranking/comparison';
import type { RankingMetric } from '../../../../src/domain/ranking/ranking';
import { buildOverview } from '../../../app/support/overviewFixtures';

const rows = buildOverview({ price: { SE: 40, DK: 60 }, renewableShare: { DK: 80, NO: 99 } });

function getEntry(code: string, metric: RankingMetric) {
  const comparisons = compareCountries(rows, [getCountry(code)], {});
  return comparisons.find(({ ranking }) => ranking.metric === metric)?.entries[0];
}

test("a member state has the ranking's figure and rank", () => {
  expect(getEntry('SE', 'price')).toMatchObject({ value: 40, rank: 1, zone: { code: 'SE3' } });
});

test("a country outside the EU has its row's figure and no rank", () => {
  expect(getEntry('NO', 'renewableShare')).toMatchObject({ value: 99, rank: null });
});

test("a country outside the EU does not lower a member state's rank", () => {
  expect(getEntry('DK', 'renewableShare')?.rank).toBe(1);
});

test('a country without a row has no data', () => {
  expect(getEntry('CH', 'price')).toMatchObject({ value: null, reason: 'no-data' });
});
