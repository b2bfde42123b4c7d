import { getCountry } from '../../../../src/domain/places/countries';
import { compareCountries } from '../../../../src/domain/ranking/comparison';
import {
  createSort,
  sortComparisons,
  type ComparisonSort,
} from '../../../../src/domain/ranking/comparisonSort';
import { buildOverview } from '../../../app/support/overviewFixtures';

const rows = buildOverview({
  carbon: { DE: 400, FR: 30, NL: { value: 200, reason: 'incomplete' } },
});
const comparisons = compareCountries(rows, ['MT', 'NL', 'DE', 'FR'].map(getCountry), {});

/** The distinct row orders among the columns. */
function listRowOrders(sort: ComparisonSort) {
  const columns = sortComparisons(comparisons, sort, (a, b) => a.localeCompare(b));
  return [
    ...new Set(columns.map(({ entries }) => entries.map(({ country }) => country.code).join())),
  ];
}

test('a column first sorts as its ranking does', () => {
  expect(listRowOrders(createSort('carbon'))).toEqual(['FR,DE,NL,MT']);
});

test('incomplete and missing figures stay last when the order is reversed', () => {
  expect(listRowOrders({ key: 'carbon', isAscending: false })).toEqual(['DE,FR,NL,MT']);
});

test('sorts by name', () => {
  expect(listRowOrders(createSort('name'))).toEqual(['DE,FR,MT,NL']);
});
