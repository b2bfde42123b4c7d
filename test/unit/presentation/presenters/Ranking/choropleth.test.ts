import { createChoropleth } from '../../../../../src/presentation/presenters/Ranking/choropleth';
import { NOW } from '../../../../app/support/fixtures';
import { buildRanking } from '../../../../app/support/overviewFixtures';
import { formatter } from '../../../../support/englishFormatter';

function buildChoropleth(...parameters: Parameters<typeof buildRanking>) {
  const choropleth = createChoropleth(buildRanking(...parameters), Date.parse(NOW), formatter);
  return {
    ...choropleth,
    getArea: (code: string) => choropleth.areas.find((area) => area.code === code),
  };
}

const prices = buildChoropleth('price', {
  SE: 40,
  FR: 59.6,
  ES: 80,
  DE: 100,
  PL: 120,
  HU: 140,
  FI: { reason: 'withheld' },
});

test('the legend has round thresholds, lowest first', () => {
  expect(prices.classes.map(({ text }) => text)).toEqual([
    'under 6.0',
    '6.0 to 8.0',
    '8.0 to 10.0',
    '10.0 to 12.0',
    '12.0 or more',
  ]);
});

test('a value that is shown as a threshold has the class above it', () => {
  expect(prices.getArea('FR')).toMatchObject({ text: '6.0', shadeIndex: 1 });
});

test('a country with several zones is marked, and its zone is named', () => {
  expect(prices.getArea('SE')?.text).toBe('4.0*');
  expect(prices.footnotes).toEqual([
    '* One of several price zones: South-Central Sweden, Stockholm',
  ]);
});

test('a withheld price has no class and no value', () => {
  expect(prices.getArea('FI')).toMatchObject({
    shadeIndex: null,
    text: null,
    label: 'Finland, Not licensed for publication',
  });
});

test('an incomplete figure has its value and a note, but no class', () => {
  const shares = buildChoropleth('renewableShare', {
    DE: 60,
    NL: { value: 40, reason: 'incomplete' },
  });

  expect(shares.getArea('NL')).toMatchObject({ shadeIndex: null, text: '40.0%†' });
  expect(shares.footnotes).toEqual(['† Netherlands: Incomplete, of reported generation']);
});

test('equal values make one class', () => {
  expect(buildChoropleth('gasFill', { DE: 60, FR: 60 }).classes).toHaveLength(1);
});

test('no values make no class', () => {
  expect(buildChoropleth('gasFill', {}).classes).toEqual([]);
});
