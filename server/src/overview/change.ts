import type { OverviewFigure } from '../../../src/domain/ranking/OverviewRow';
import { removeBinaryError } from '../../../src/domain/shared/precision';

/** Adds the difference from `previous`, if both have a value. */
export function addChange(
  figure: OverviewFigure,
  previous: Pick<OverviewFigure, 'value' | 'period'> | undefined,
): OverviewFigure {
  if (figure.value === null || !previous?.period || previous.value === null) return figure;
  return {
    ...figure,
    change: removeBinaryError(figure.value - previous.value),
    previousPeriod: previous.period,
  };
}
