import { extent } from 'd3-array';
import { formatNumber } from '../../../domain/format/numbers';
import { formatDateRange } from '../../../domain/format/periods';
import { capitalize } from '../../../domain/format/text';
import { formatDate, formatFullDate } from '../../../domain/format/times';
import { getAreaName, getAreaPhrase } from '../../../domain/places/areas';
import { describeFillGap, formatFill } from '../../../domain/gas/gasFill';
import {
  PAST_YEAR_OFFSETS,
  subtractYears,
  type FillRange,
  type SeasonalGap,
} from '../../../domain/gas/gasHistory';
import type { GasOutlook } from '../../../domain/gas/gasOutlook';
import type { YearOverYear } from '../../../domain/gas/gasYears';
import { getYear } from '../../../domain/time/calendar';
import type { DataTable, Figure } from '../Common/Figure';
import {
  describeGasFill,
  explainFillGap,
  formatFillStatement,
  formatReportedFill,
} from './gasFigures';

const YEAR_COUNT_WORDS = new Map([
  [3, 'three'],
  [4, 'four'],
  [5, 'five'],
]);

/** "five-year average", or with fewer years where the history is shorter. */
export function getMeanName({ pastFills }: SeasonalGap): string {
  return `${YEAR_COUNT_WORDS.get(pastFills.length) ?? 'five'}-year average`;
}

/** "Five-year range", unless some day rests on fewer years. */
export function getPastRangeName({ pastRanges }: YearOverYear): string {
  const [fewest, most] = extent(pastRanges, (range) => range?.yearCount);
  if (fewest !== most) return `Range of ${fewest}–${most} years`;
  return capitalize(`${YEAR_COUNT_WORDS.get(most ?? PAST_YEAR_OFFSETS.length)}-year range`);
}

export function describeSeasonalGap(gap: SeasonalGap): Figure {
  const { fill, pastFills, meanPct, pointsVsMean } = gap;
  const fillFigure = describeGasFill(fill);
  const gaps: string[] = [];
  const arithmetic: string[] = [];

  if (pointsVsMean !== null) {
    const terms = pastFills.map((past) => formatReportedFill(past.fullPct)).join(' + ');
    gaps.push(describeFillGap(pointsVsMean, `the ${getMeanName(gap)}`));
    arithmetic.push(
      `Average for this date: (${terms}) ÷ ${pastFills.length} = ${formatReportedFill(meanPct)}%`,
      `Against the average: ${explainFillGap(fill.fullPct, meanPct!, pointsVsMean)}`,
    );
  }
  if (fill.pointsVsYearAgo !== null) {
    gaps.push(describeFillGap(fill.pointsVsYearAgo, 'a year earlier'));
    arithmetic.push(
      `Against last year: ${explainFillGap(fill.fullPct, fill.fullPctYearAgo!, fill.pointsVsYearAgo)}`,
    );
  }

  return {
    ...fillFigure,
    title: 'Gas storage for the date',
    headline: capitalize(gaps[0]!),
    meaning:
      'Storage fills in summer and empties in winter, so a level is high or low only against the same date in other years. Gaps are in percentage points of capacity.',
    arithmetic,
    statement: [
      formatFillStatement(fill.area, fillFigure.headline, `gas day ${formatFullDate(fill.gasDay)}`),
      gaps.join(' and '),
    ].join(', '),
  };
}

/** "21.3% to 42.0%", or one level where all years agree. */
export function formatFillRange({ lowPct, highPct }: FillRange): string {
  return [...new Set([formatFill(lowPct), formatFill(highPct)])].join(' to ');
}

/** "one of the last five years", or "one of three recent years". */
export function getOutlookYearsPhrase({ yearCount }: GasOutlook): string {
  const count = YEAR_COUNT_WORDS.get(yearCount);
  return yearCount === PAST_YEAR_OFFSETS.length
    ? `one of the last ${count} years`
    : `one of ${count} recent years`;
}

export function describeGasOutlook(outlook: GasOutlook): Figure {
  const { fill, endDate, years } = outlook;
  const headline = formatFillRange(outlook);

  return {
    ...describeGasFill(fill),
    title: 'Gas storage outlook',
    headline,
    period: formatDateRange({ from: fill.gasDay, to: endDate }),
    meaning: `History replayed, not a forecast. It adds to the newest level the change that each past year saw from ${formatDate(fill.gasDay, 'D MMMM')} to ${formatDate(endDate, 'D MMMM')}, kept within 0% and 100%. Weather, prices and supply can take storage outside this range.`,
    arithmetic: years.map(({ end, changePoints, resultPct }) => {
      const change = `${changePoints < 0 ? '−' : '+'} ${formatNumber(Math.abs(changePoints), 2)}`;
      const relation = resultPct === 0 || resultPct === 100 ? 'stops at' : '=';
      return `As in ${getYear(end.gasDay)}: ${formatNumber(fill.fullPct, 2)} ${change} ${relation} ${formatFill(resultPct)}`;
    }),
    statement: `If gas storage in ${getAreaPhrase(fill.area)}, ${formatFill(fill.fullPct)} full on gas day ${formatFullDate(fill.gasDay)}, changes as in ${getOutlookYearsPhrase(outlook)}, it will be ${headline} full on ${formatFullDate(endDate)}; this replays history and is not a forecast`,
  };
}

export function tabulateYearOverYear({
  history,
  dates,
  years,
  pastRanges,
  outlookRanges,
}: YearOverYear): DataTable {
  const { area, gasDay } = history.newest;

  function listEstimatedYears(date: string): string {
    const estimatedYears = years.filter(
      (_, offset) => history.daysByDate.get(subtractYears(date, offset))?.estimated,
    );
    return estimatedYears.map(({ name }) => `${name} estimate`).join('; ');
  }

  return {
    title: 'Gas storage year over year',
    areaName: getAreaName(area),
    period: `To gas day ${formatFullDate(gasDay)}`,
    columns: [
      'area',
      'gasDay',
      ...years.map(({ name }) => `fullPct ${name}`),
      'pastLowPct',
      'pastHighPct',
      'pastYearCount',
      'replayedLowPct',
      'replayedHighPct',
      'qualifier',
    ],
    rows: dates.map((date, index) => [
      area,
      date,
      ...years.map(({ fillsPct }) => fillsPct[index] ?? null),
      pastRanges[index]?.lowPct ?? null,
      pastRanges[index]?.highPct ?? null,
      pastRanges[index]?.yearCount ?? null,
      outlookRanges[index]?.lowPct ?? null,
      outlookRanges[index]?.highPct ?? null,
      listEstimatedYears(date),
    ]),
    qualifiers: [],
  };
}
