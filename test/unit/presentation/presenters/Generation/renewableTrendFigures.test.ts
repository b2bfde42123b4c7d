import { getRenewableTrend } from '../../../../../src/domain/generation/renewableTrend';
import { getCountry } from '../../../../../src/domain/places/countries';
import { describeRenewableTrend } from '../../../../../src/presentation/presenters/Generation/renewableTrendFigures';
import { buildMixSeries } from '../../../../app/support/seriesFixtures';
import { formatter } from '../../../../support/englishFormatter';

const ROWS = buildMixSeries('2027-01-06T23:00:00Z', Array(14).fill({ solar: 1, gas: 1 }));

const getPeriod = (today: string) =>
  describeRenewableTrend(getRenewableTrend(ROWS, '30d', today)!, getCountry('DE'), formatter)
    .period;

test('a running day is quoted with its cut-off', () => {
  expect(getPeriod('2027-01-07')).toBe('7 January 2027, 00:00–14:00 CET');
});

test('a partial day is quoted with its reported time', () => {
  expect(getPeriod('2027-01-09')).toBe('7 January 2027 (14 of 24 h)');
});
