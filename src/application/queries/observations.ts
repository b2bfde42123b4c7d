import { SECOND_MS } from '../../domain/time/durations';

/** A figure that more than one query reports, such as a country's fill on a gas day. */
export interface Observation {
  series: string;
  /** A date. */
  period: string;
  value?: number | null;
}

export interface ObservedResponse {
  observations: readonly Observation[];
  fetchedAtMs: number;
}

/**
 * Responses this close count as one refresh. It is longer than a request's timeout, so two that
 * still disagree after both were requested again do not trigger each other for ever.
 */
const SAME_REFRESH_MS = 15 * SECOND_MS;

function isSuperseded(observations: readonly Observation[], later: Observation): boolean {
  const series = observations.filter((observation) => observation.series === later.series);
  const samePeriod = series.find(({ period }) => period === later.period);
  if (samePeriod) return samePeriod.value !== later.value;
  return series.length > 0 && series.every(({ period }) => period < later.period);
}

/** Whether `other` was fetched later, and holds a newer period or a revised value. */
export function isResponseBehind(response: ObservedResponse, other: ObservedResponse): boolean {
  return (
    other.fetchedAtMs - response.fetchedAtMs > SAME_REFRESH_MS &&
    other.observations.some((later) => isSuperseded(response.observations, later))
  );
}

/** All areas publish a gas day together, so any area's newest day dates the others. */
export function observeGasFill(
  area: string,
  gasDay: string,
  fullPct: number | null,
): Observation[] {
  if (fullPct === null) return [];
  return [
    { series: 'gas', period: gasDay },
    { series: `gas/${area}`, period: gasDay, value: fullPct },
  ];
}

/** One bulletin holds all areas, so any area's newest week dates the others. */
export function observeFuelPrice(
  area: string,
  fuel: 'petrol' | 'diesel',
  weekDate: string,
  eurPerL: number | null,
): Observation[] {
  if (eurPerL === null) return [];
  return [
    { series: 'fuel', period: weekDate },
    { series: `${fuel}/${area}`, period: weekDate, value: eurPerL },
  ];
}
