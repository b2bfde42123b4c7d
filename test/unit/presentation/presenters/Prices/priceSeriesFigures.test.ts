import { getCountry } from '../../../../../src/domain/places/countries';
import { getPriceHistory } from '../../../../../src/domain/prices/priceSeries';
import { describePriceSeries } from '../../../../../src/presentation/presenters/Prices/priceSeriesFigures';
import { buildDayPrices } from '../../../../app/support/seriesFixtures';
import { formatter } from '../../../../support/englishFormatter';

function describeWeek(countryCode: string, getPrice: (hourIndex: number) => number | null) {
  const country = getCountry(countryCode);
  const series = getPriceHistory(
    buildDayPrices('2027-01-01', '2027-01-07', getPrice),
    '2027-01-07',
    7,
  )!;
  return describePriceSeries(series, { country, zone: country.zones[0]!, formatter });
}

test('a mean with gaps says how much time it covers', () => {
  expect(describeWeek('DE', (index) => (index < 18 ? null : 80))).toMatchObject({
    statement: expect.stringContaining('for 1 January to 7 January 2027 (150 of 168 h) averaged'),
    qualifiers: ['partial'],
  });
});

test('a mean without gaps gives its dates alone', () => {
  expect(describeWeek('DE', () => 80).period).toBe('1 January to 7 January 2027');
});

test('a sentence names the zone of a country that has several', () => {
  expect(describeWeek('DK', () => 80).statement).toMatch(
    /^West Denmark, Aarhus \(DK1\): day-ahead/,
  );
});
