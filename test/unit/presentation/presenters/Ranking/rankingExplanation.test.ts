import {
  findEntry,
  rankCountries,
  type RankingMetric,
} from '../../../../../src/domain/ranking/ranking';
import { formatTableCsv } from '../../../../../src/presentation/presenters/Common/tableExport';
import { describeEntry } from '../../../../../src/presentation/presenters/Ranking/rankingFigures';
import { listMetricSources } from '../../../../../src/presentation/presenters/Ranking/rankingMetrics';
import { tabulateRanking } from '../../../../../src/presentation/presenters/Ranking/rankingTables';
import { buildOverview, type FigureInput } from '../../../../app/support/overviewFixtures';
import { formatter } from '../../../../support/englishFormatter';

function describeFigure(metric: RankingMetric, figure: FigureInput, code = 'DE') {
  const ranking = rankCountries(buildOverview({ [metric]: { [code]: figure } }), metric);
  return describeEntry(findEntry(ranking, code)!, ranking, formatter)!;
}

test.each<[RankingMetric, FigureInput, string]>([
  [
    'gasFill',
    { value: 61.28, dividend: 153.2, divisor: 250 },
    '153.2 TWh stored ÷ 250.0 TWh of capacity = 61.3%',
  ],
  [
    'daysOfSupply',
    { value: 39.28, dividend: 153.2, divisor: 3.9 },
    '153.2 TWh ÷ 3.90 TWh a day = 39 days',
  ],
  [
    'renewableShare',
    { value: 0, dividend: 0, divisor: 500 },
    'On average, 0 MW renewable ÷ 500 MW in all = 0.0%',
  ],
  ['price', { value: 80, minutes: 1500 }, '2,000.00 summed over 25 h ÷ 25 = 80.00 EUR/MWh'],
  ['petrol', 1.742, '1,742.00 EUR ÷ 1,000 L = 1.742 EUR/L'],
])('the explanation of %s starts with its arithmetic', (metric, figure, expectedStep) => {
  expect(describeFigure(metric, figure).arithmetic[0]).toBe(expectedStep);
});

test('a figure without its inputs explains only the rank', () => {
  expect(describeFigure('daysOfSupply', 39).arithmetic).toEqual([
    '0 higher + 1 = 1st of 1 ranked state',
  ]);
});

test.each([
  [1440, ['incomplete']],
  [600, ['incomplete', 'partial']],
])('an incomplete share over %i minutes of a day is qualified as %p', (minutes, qualifiers) => {
  const figure = { value: 40, reason: 'incomplete', minutes } as const;

  expect(describeFigure('renewableShareYesterday', figure, 'NL').qualifiers).toEqual(qualifiers);
});

describe('where a response names both power providers', () => {
  const sourceIds = ['energy-charts', 'entsoe', 'gie'];
  const rows = buildOverview({
    price: { DE: { value: 80, sources: ['energy-charts'] } },
    renewableShare: {
      DE: { value: 60, sources: ['entsoe'] },
      FR: { value: 30, sources: ['energy-charts'] },
    },
  });

  test('a ranking credits only those that supplied it', () => {
    const { entries } = rankCountries(rows, 'price');

    expect(listMetricSources('price', entries, sourceIds)).toEqual(['energy-charts']);
  });

  test('each CSV row credits its own', () => {
    const table = tabulateRanking(rankCountries(rows, 'renewableShare'), formatter);

    expect(formatTableCsv(table, { sourceIds }).match(/".*"/g)).toEqual([
      '"ENTSO-E, via Wattvane"',
      '"Energy-Charts, via Wattvane"',
    ]);
  });
});
