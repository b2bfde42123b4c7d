import type { IncompleteReason } from '../../../../src/domain/generation/GenerationSample';
import { isWholePoint, overlayTrends } from '../../../../src/domain/ranking/trendOverlay';
import { buildGeneration } from '../../../app/support/fixtures';
import { buildTrend } from '../../../app/support/overviewFixtures';
import { listSharePoints } from '../../../../src/domain/ranking/trendPoints';

const overlay = overlayTrends('gasFill', '30d', [
  buildTrend('DE', [['2027-01-07', 90]]),
  buildTrend('NL', [
    ['2027-01-04', 40],
    ['2027-01-06', 45],
  ]),
  buildTrend('FR', [['2026-11-01', 30]]),
])!;

test('spans the 30 days up to the newest value', () => {
  expect([overlay.dates[0], overlay.dates.at(-1)]).toEqual(['2026-12-09', '2027-01-07']);
});

test.each([
  ['price', '7d', '2026-12-26', 7],
  ['price', '1y', '2026-01-02', 365],
  ['price', '5y', '2022-02-01', 60],
  ['gasFill', '5y', '2022-02-01', 1796],
] as const)('%s over %s starts on %s and has %i points', (metric, range, firstDate, pointCount) => {
  const { dates } = overlayTrends(metric, range, [buildTrend('DE', [['2027-01-01', 90]])])!;

  expect([dates[0], dates.length]).toEqual([firstDate, pointCount]);
});

test('aligns lines by date, and keeps a missing day as a gap', () => {
  expect(overlay.lines[1]?.points.slice(-4).map((day) => day.value)).toEqual([40, null, 45, null]);
});

test('draws no line for a country with no value in those days', () => {
  expect(overlay.lines.map((line) => line.country.code)).toEqual(['DE', 'NL']);
});

test('is null when no country has a value', () => {
  expect(overlayTrends('gasFill', '30d', [buildTrend('DE', [])])).toBeNull();
});

describe('listSharePoints', () => {
  function getDay(country: string, incompleteReason?: IncompleteReason) {
    const samples = buildGeneration(country, { solar: 400, gas: 600 }, '2027-01-05T23:00:00Z').map(
      (sample) => ({
        ...sample,
        minutes: 1440,
        incomplete: incompleteReason && true,
        incompleteReason,
      }),
    );
    return listSharePoints(samples, { range: '30d', today: '2027-01-07' }).find(
      ({ date }) => date === '2027-01-06',
    )!;
  }

  test('marks a day that its rows mark, and not an Irish day that reports solar', () => {
    expect(getDay('IT', 'sudden-drop').qualifiers).toEqual(['incomplete']);
    expect(getDay('IE').qualifiers).toEqual([]);
  });

  test('counts a day with a sudden drop as not whole', () => {
    expect(isWholePoint(getDay('IT', 'sudden-drop'))).toBe(false);
    expect(isWholePoint(getDay('NL', 'unreported-source'))).toBe(true);
  });
});
