import { getGenerationHistory } from '../../../../../src/domain/generation/generationHistory';
import { getCountry } from '../../../../../src/domain/places/countries';
import { describeGenerationHistory } from '../../../../../src/presentation/presenters/Generation/generationFigures';
import { buildMixSeries } from '../../../../app/support/seriesFixtures';
import { formatter } from '../../../../support/englishFormatter';

test('a period with a gap is partial, and says how much time it covers', () => {
  const mix = { solar: 500, gas: 500 };
  const history = getGenerationHistory(
    buildMixSeries('2027-01-06T23:00:00Z', [mix, null, mix]),
    '7d',
    '2027-01-07',
  )!;

  expect(describeGenerationHistory(history, getCountry('DE'), formatter)).toMatchObject({
    period: '7 January 2027, 00:00–03:00 CET (2 of 3 h)',
    qualifiers: ['partial'],
  });
});
