import { overlayTrends } from '../../../../../src/domain/ranking/trendOverlay';
import { formatTableCsv } from '../../../../../src/presentation/presenters/Common/tableExport';
import {
  describeOverlay,
  listLineRanges,
  tabulateOverlay,
} from '../../../../../src/presentation/presenters/Ranking/overlayFigures';
import { listOverlayNotes } from '../../../../../src/presentation/presenters/Ranking/overlayNotes';
import { buildTrend } from '../../../../app/support/overviewFixtures';
import { formatter } from '../../../../support/englishFormatter';

const overlay = overlayTrends('renewableShareYesterday', '30d', [
  buildTrend('DE', [
    ['2027-01-04', 50],
    ['2027-01-05', 55],
    ['2027-01-06', 10, 'partial'],
    ['2027-01-07', 90, 'running'],
  ]),
  buildTrend('NL', [
    ['2027-01-04', 40, 'incomplete'],
    ['2027-01-06', 45, 'incomplete'],
  ]),
  buildTrend('FR', [['2026-11-01', 30]]),
])!;

test('counts only whole days for the lowest and highest', () => {
  expect(listLineRanges(overlay, formatter)[0]).toBe('Germany: 50.0% to 55.0%');
});

test('quotes the newest day that is whole on every line', () => {
  expect(describeOverlay(overlay, formatter)?.statement).toBe(
    'Daily renewable share on 4 January 2027: Germany 50.0%, Netherlands 40.0% (incomplete)',
  );
});

test("credits each line's own source in the CSV", () => {
  const csv = formatTableCsv(tabulateOverlay(overlay, formatter), {
    sourceIds: ['entsoe', 'energy-charts'],
  });

  expect(csv).toContain('NL,,2027-01-04,40,incomplete,"Energy-Charts, via Wattvane"');
});

test('notes every qualifier under the chart', () => {
  expect(listOverlayNotes(overlay, formatter)).toEqual([
    'Germany: partial on 6 Jan',
    'Netherlands: incomplete',
    '7 Jan: so far',
  ]);
});
