import { findEntry } from '../../../../../src/domain/ranking/ranking';
import { describeEntry } from '../../../../../src/presentation/presenters/Ranking/rankingFigures';
import { buildRanking } from '../../../../app/support/overviewFixtures';
import { formatter } from '../../../../support/englishFormatter';

const ranking = buildRanking('carbonYesterday', {
  DE: { value: 676.2, estimate: true, otherPct: 12.4 },
  FR: { value: 27.3, estimate: true },
  IT: { value: 300, estimate: true, reason: 'incomplete', incompleteReason: 'sudden-drop' },
  IE: { value: 300, estimate: true, reason: 'incomplete', incompleteReason: 'unreported-source' },
});

const getFigure = (code: string) => describeEntry(findEntry(ranking, code)!, ranking, formatter)!;

test('is quoted to 10 g, with the lowest ranked first', () => {
  expect(getFigure('FR').statement).toMatch(
    /about 30 g CO₂\/kWh on 6 January 2027\. That is the lowest of 2 ranked EU states$/,
  );
});

test('says how much generation is left out', () => {
  expect(getFigure('DE').meaning).toContain('Leaves out "Other", 12% of generation.');
});

test.each([
  ['IT', 'fell by more than half'],
  ['IE', 'miss most solar power'],
])("names the server's cause of %s's incomplete figure", (code, expectedNote) => {
  expect(getFigure(code).meaning).toContain(expectedNote);
});
