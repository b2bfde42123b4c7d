import { t } from '@lingui/core/macro';
import type { GasFill } from '../../../domain/gas/gasFill';
import type { FillRange, SeasonalGap } from '../../../domain/gas/gasHistory';
import { getSeasonalVerdict } from '../../../domain/gas/seasonalVerdict';
import type { Formatter } from '../../i18n/Formatter';
import { joinStatements } from '../../i18n/joinParts';
import type { Figure } from '../Common/Figure';
import { formatMeanGapHeadline, formatMeanGapStatement, formatYearGapHeadline } from './fillGaps';
import {
  describeGasFill,
  explainFillGap,
  listYearGapSteps,
  REPORTED_FILL_DECIMALS,
} from './gasFigures';
import { formatFillRange } from './gasLabels';

export function formatPastRangeStep(pastRange: FillRange, formatter: Formatter): string {
  const fillRange = formatFillRange(pastRange, formatter);
  return t`Past years on this date: ${fillRange}`;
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

function getGapTitle(): string {
  return t({
    message: 'Gas storage for the date',
    comment: 'Compared with the same date in other years',
  });
}

function getGapMeaning(): string {
  return t`Storage fills in summer and empties in winter, so a level is high or low only against the same date in other years. Gaps are in percentage points of capacity.`;
}

/** `fill` has last year's level. */
export function describeYearGap(fill: GasFill, formatter: Formatter): Figure {
  return {
    ...describeGasFill(fill, formatter),
    title: getGapTitle(),
    headline: formatYearGapHeadline(fill.pointsVsYearAgo!, formatter),
    meaning: getGapMeaning(),
    arithmetic: listYearGapSteps(fill, formatter),
  };
}

/** The gap to the past years' mean, and the verdict that follows. Without a mean, last year's gap. */
export function describeSeasonalGap(gap: SeasonalGap, formatter: Formatter): Figure {
  const { fill, pastFills, pointsVsMean } = gap;
  const verdict = getSeasonalVerdict(gap);
  if (pointsVsMean === null || !verdict) return describeYearGap(fill, formatter);
  const figure = describeGasFill(fill, formatter);
  return {
    ...figure,
    title: getGapTitle(),
    headline: formatMeanGapHeadline(pointsVsMean, pastFills.length, formatter),
    meaning: [
      getGapMeaning(),
      t`Storage is above or below normal when it is more than 2 points from the average.`,
    ].join(' '),
    arithmetic: [
      ...listMeanGapSteps(gap, formatter),
      formatPastRangeStep(verdict.pastRange, formatter),
    ],
    statement: joinStatements(
      figure.statement,
      formatMeanGapStatement(pointsVsMean, pastFills.length, formatter),
    ),
  };
}
