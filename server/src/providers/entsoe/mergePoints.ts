import type { SeriesPoint } from '../../../../src/domain/shared/Series';
import { groupBy } from '../../../../src/domain/shared/groupBy';
import { HOUR_MS, MINUTE_MS, floorInstant } from '../../../../src/domain/time/durations';
import type { DecodeContext } from '../endpoint';
import type { TimeSeries } from './parseDocument';

/** Picks one of the steps, in minutes, at which the same hour was published. */
export type StepSelector = (steps: number[], hourStartMs: number) => number;

const selectFinestStep: StepSelector = (steps) => Math.min(...steps);

function hasOverlap(sortedPoints: SeriesPoint[]): boolean {
  return sortedPoints.some(
    ({ startMs, minutes }, index) =>
      startMs + minutes * MINUTE_MS > (sortedPoints[index + 1]?.startMs ?? Infinity),
  );
}

/** Nothing says which of two different values for an interval is right, so it becomes missing. */
function removeDuplicates(points: SeriesPoint[], context: DecodeContext): SeriesPoint[] {
  const pointsByStart = new Map<number, SeriesPoint>();
  const conflictingStarts = new Set<number>();
  for (const point of points) {
    const earlierValue = pointsByStart.get(point.startMs)?.value ?? null;
    if (earlierValue === null) pointsByStart.set(point.startMs, point);
    else if (point.value !== null && point.value !== earlierValue) {
      conflictingStarts.add(point.startMs);
    }
  }
  if (conflictingStarts.size > 0) {
    context.logWarning(`Skipped ${conflictingStarts.size} intervals with conflicting values`);
  }
  return [...pointsByStart.values()].map((point) =>
    conflictingStarts.has(point.startMs) ? { ...point, value: null } : point,
  );
}

/** Joins the TimeSeries of one quantity into points that run oldest first and never overlap. */
export function mergePoints(
  seriesList: TimeSeries[],
  context: DecodeContext,
  selectStep = selectFinestStep,
): SeriesPoint[] {
  const points = seriesList
    .flatMap((series) => series.points)
    .sort((pointA, pointB) => pointA.startMs - pointB.startMs);
  if (!hasOverlap(points)) return points;

  const pointsByHour = groupBy(points, ({ startMs }) => floorInstant(startMs, HOUR_MS));
  const pointsAtOneStep = [...pointsByHour].flatMap(([hourStartMs, hourPoints]) => {
    const step = selectStep([...new Set(hourPoints.map(({ minutes }) => minutes))], hourStartMs);
    return hourPoints.filter(({ minutes }) => minutes === step);
  });
  return removeDuplicates(pointsAtOneStep, context);
}
