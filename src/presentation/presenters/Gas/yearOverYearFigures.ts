import { plural, t } from '@lingui/core/macro';
import { extent } from 'd3-array';
import {
  getFillRange,
  listPastFills,
  PAST_YEAR_OFFSETS,
  subtractYears,
} from '../../../domain/gas/gasHistory';
import type { YearOverYear } from '../../../domain/gas/gasYears';
import type { Formatter } from '../../i18n/Formatter';
import { getAreaName } from '../../i18n/placeNames';
import type { DataTable, Figure } from '../Common/Figure';
import { describeGasFill } from './gasFigures';
import { formatPastRangeStep } from './gasHistoryFigures';
import { formatFill, formatLastGasDay } from './gasLabels';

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

export function describeYearOverYear({ history }: YearOverYear, formatter: Formatter): Figure {
  const fill = history.newest;
  const pastFills = listPastFills(history, fill.gasDay);
  const pastRange = getFillRange(pastFills.map((past) => past.fullPct));
  const fillSteps = [fill, ...pastFills].map(
    ({ gasDay, fullPct }) =>
      `${formatter.formatFullDate(gasDay)}: ${formatFill(fullPct, formatter)}`,
  );
  return {
    ...describeGasFill(fill, formatter),
    title: t`Gas storage year over year`,
    meaning: t`The lines are this year and the two before it, matched by date. The pale band runs from the lowest to the highest level on each date in up to five earlier years. The pink band adds those years' changes to the newest level, and is not a forecast. October to September shows a winter in one piece.`,
    arithmetic: pastRange ? [...fillSteps, formatPastRangeStep(pastRange, formatter)] : fillSteps,
  };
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
