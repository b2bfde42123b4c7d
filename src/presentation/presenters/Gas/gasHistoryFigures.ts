import { plural, t } from '@lingui/core/macro';
import { extent } from 'd3-array';
import { PAST_YEAR_OFFSETS, subtractYears, type SeasonalGap } from '../../../domain/gas/gasHistory';
import type { GasOutlook } from '../../../domain/gas/gasOutlook';
import type { YearOverYear } from '../../../domain/gas/gasYears';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import type { DataTable, Figure } from '../Common/Figure';
import { formatMeanGapHeadline, formatMeanGapStatement, formatYearGapHeadline } from './fillGaps';
import {
  describeGasFill,
  explainFillGap,
  listYearGapSteps,
  REPORTED_FILL_DECIMALS,
} from './gasFigures';
import { formatFill, formatFillRange } from './gasLabels';

/** "Five-year range", unless some day rests on fewer years. */
export function getPastRangeName({ pastRanges }: YearOverYear): string {
  const [fewestYears, yearCount = PAST_YEAR_OFFSETS.length] = extent(
    pastRanges,
    (range) => range?.yearCount,
  );
  if (fewestYears !== undefined && fewestYears < yearCount) {
    return t`Range of ${fewestYears}–${plural(yearCount, { one: '# year', other: '# years' })}`;
  }
  return plural(yearCount, {
    3: 'Three-year range',
    4: 'Four-year range',
    5: 'Five-year range',
    other: '#-year range',
  });
}

function listMeanGapSteps(
  { fill, pastFills, meanPct, pointsVsMean }: SeasonalGap,
  formatter: Formatter,
): string[] {
  if (meanPct === null || pointsVsMean === null) return [];
  const sum = pastFills
    .map((past) => formatter.formatNumber(past.fullPct, REPORTED_FILL_DECIMALS))
    .join(' + ');
  const yearCount = pastFills.length;
  const mean = formatter.formatFixedPercent(meanPct, REPORTED_FILL_DECIMALS);
  const calculation = explainFillGap(fill.fullPct, meanPct, pointsVsMean, formatter);
  return [
    t`Average for this date: (${sum}) ÷ ${yearCount} = ${mean}`,
    t`Against the average: ${calculation}`,
  ];
}

export function describeSeasonalGap(gap: SeasonalGap, formatter: Formatter): Figure {
  const { fill, pastFills, pointsVsMean } = gap;
  const figure = {
    ...describeGasFill(fill, formatter),
    title: t({
      message: 'Gas storage for the date',
      comment: 'Compared with the same date in other years',
    }),
    meaning: t`Storage fills in summer and empties in winter, so a level is high or low only against the same date in other years. Gaps are in percentage points of capacity.`,
    arithmetic: [...listMeanGapSteps(gap, formatter), ...listYearGapSteps(fill, formatter)],
  };
  if (pointsVsMean === null) {
    return { ...figure, headline: formatYearGapHeadline(fill.pointsVsYearAgo!, formatter) };
  }
  return {
    ...figure,
    headline: formatMeanGapHeadline(pointsVsMean, pastFills.length, formatter),
    statement: [
      figure.statement,
      formatMeanGapStatement(pointsVsMean, pastFills.length, formatter),
    ].join('. '),
  };
}

export function formatOutlookCaveat({ yearCount }: GasOutlook): string {
  return t`If the rest of this season runs like ${plural(yearCount, { 3: 'one of three recent years', 4: 'one of four recent years', 5: 'one of the last five years', other: 'one of # recent years' })}. This is history replayed, not a forecast.`;
}

function listOutlookSteps({ fill, years }: GasOutlook, formatter: Formatter): string[] {
  const start = formatter.formatNumber(fill.fullPct, REPORTED_FILL_DECIMALS);
  return years.map(({ end, changePoints, resultPct }) => {
    const year = formatter.formatDate(end.gasDay, 'year');
    const change = formatter.formatNumber(Math.abs(changePoints), REPORTED_FILL_DECIMALS);
    const sum = `${start} ${changePoints < 0 ? '−' : '+'} ${change}`;
    const result = formatFill(resultPct, formatter);
    return resultPct === 0 || resultPct === 100
      ? t({
          message: `As in ${year}: ${sum} stops at ${result}`,
          comment: 'The sum is limited to 0% or 100%',
        })
      : t`As in ${year}: ${sum} = ${result}`;
  });
}

function formatOutlookStatement(outlook: GasOutlook, formatter: Formatter): string {
  const { yearCount } = outlook;
  const area = getAreaName(outlook.fill.area);
  const fill = formatFill(outlook.fill.fullPct, formatter);
  const date = formatter.formatFullDate(outlook.fill.gasDay);
  const fillRange = formatFillRange(outlook, formatter);
  const endDate = formatter.formatFullDate(outlook.endDate);
  return t`${area}: if gas storage, ${fill} full on gas day ${date}, changes as in ${plural(yearCount, { 3: 'one of three recent years', 4: 'one of four recent years', 5: 'one of the last five years', other: 'one of # recent years' })}, it will be ${fillRange} full on ${endDate}; this replays history and is not a forecast`;
}

export function describeGasOutlook(outlook: GasOutlook, formatter: Formatter): Figure {
  const { fill, endDate } = outlook;
  const startDay = formatter.formatDate(fill.gasDay, 'longDay');
  const endDay = formatter.formatDate(endDate, 'longDay');
  return {
    ...describeGasFill(fill, formatter),
    title: t`Gas storage outlook`,
    headline: formatFillRange(outlook, formatter),
    period: formatter.formatDateRange({ from: fill.gasDay, to: endDate }),
    meaning: t`History replayed, not a forecast. It adds to the newest level the change that each past year saw from ${startDay} to ${endDay}, kept within 0% and 100%. Weather, prices and supply can take storage outside this range.`,
    arithmetic: listOutlookSteps(outlook, formatter),
    statement: formatOutlookStatement(outlook, formatter),
  };
}

export function formatLastGasDay(date: string): string {
  return t({ message: `To gas day ${date}`, comment: 'The last day of a chart' });
}

export function tabulateYearOverYear(
  { history, dates, years, pastRanges, outlookRanges }: YearOverYear,
  formatter: Formatter,
): DataTable {
  const { area, gasDay } = history.newest;

  function listEstimatedYears(date: string): string {
    const estimatedYears = years.filter(
      (_, offset) => history.daysByDate.get(subtractYears(date, offset))?.estimated,
    );
    return estimatedYears.map(({ name }) => `${name} estimate`).join('; ');
  }

  return {
    title: t`Gas storage year over year`,
    areaName: getAreaName(area),
    period: formatLastGasDay(formatter.formatFullDate(gasDay)),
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
