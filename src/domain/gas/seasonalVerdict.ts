import { getFillRange, type FillRange, type SeasonalGap } from './gasHistory';

const NORMAL_GAP_POINTS = 2;

export interface SeasonalVerdict {
  /** Against the mean of the past years on the same date. */
  level: 'above' | 'near' | 'below';
  pastRange: FillRange;
  rangePosition: 'above' | 'inside' | 'below';
}

function getVerdictLevel(pointsVsMean: number): SeasonalVerdict['level'] {
  if (Math.abs(pointsVsMean) <= NORMAL_GAP_POINTS) return 'near';
  return pointsVsMean > 0 ? 'above' : 'below';
}

function getRangePosition(fullPct: number, range: FillRange): SeasonalVerdict['rangePosition'] {
  if (fullPct > range.highPct) return 'above';
  return fullPct < range.lowPct ? 'below' : 'inside';
}

/** Whether storage is normal for the date. Null with too few past years. */
export function getSeasonalVerdict({
  fill,
  pastFills,
  pointsVsMean,
}: SeasonalGap): SeasonalVerdict | null {
  const pastRange = getFillRange(pastFills.map((past) => past.fullPct));
  if (pointsVsMean === null || !pastRange) return null;
  return {
    level: getVerdictLevel(pointsVsMean),
    pastRange,
    rangePosition: getRangePosition(fill.fullPct, pastRange),
  };
}
