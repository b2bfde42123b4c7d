import type { Flow, FlowKind } from './Flow';
import { GAS_POINTS } from '../places/gasPoints';
import { POWER_BORDERS } from '../places/powerBorders';
import { toGasFlow, toPowerFlow } from './dailyFlows';
import { getRequiredMinutes } from '../time/dayCoverage';

const COMPLETE_DAY_FRACTION = 0.9;

export interface FlowDayCoverage {
  date: string;
  /** From `getFlowCoverage`. */
  coverage: number;
}

/** A null row for each direction of every power border, or for each required gas point. */
function listRequiredFlows(kind: FlowKind, date: string, country?: string): Flow[] {
  const isAtCountry = ({ areaA, areaB }: Record<'areaA' | 'areaB', string>): boolean =>
    !country || areaA === country || areaB === country;
  if (kind === 'gas') {
    return GAS_POINTS.filter((point) => point.isRequired && isAtCountry(point)).map(
      ({ id, areaA, areaB }) =>
        toGasFlow({ pointId: id, fromArea: areaB, toArea: areaA, gasDay: date, gwhPerDay: null }),
    );
  }
  return POWER_BORDERS.filter(isAtCountry).flatMap(({ areaA, areaB }) => [
    toPowerFlow({ fromArea: areaA, toArea: areaB, date, meanMw: null, minutes: null }),
    toPowerFlow({ fromArea: areaB, toArea: areaA, date, meanMw: null, minutes: null }),
  ]);
}

/** A gas point needs a value in one direction only, and a power border in both. */
function getRequirementKey(flow: Flow): string {
  return flow.pointId ?? `${flow.fromArea}>${flow.toArea}`;
}

/** The null rows for what is required on `date` and has no value in `flows`, at `country` if given. */
export function listMissingFlows(
  kind: FlowKind,
  date: string,
  flows: readonly Flow[],
  country?: string,
): Flow[] {
  const reportedKeys = new Set(flows.filter((flow) => flow.value !== null).map(getRequirementKey));
  return listRequiredFlows(kind, date, country).filter(
    (flow) => !reportedKeys.has(getRequirementKey(flow)),
  );
}

/** One day's rows as the API gives them: `flows`, then a null row for each missing one. */
export function addMissingFlows(
  kind: FlowKind,
  date: string,
  flows: readonly Flow[],
  country?: string,
): Flow[] {
  return [...flows, ...listMissingFlows(kind, date, flows, country)];
}

/** Whether a power flow is reported for less than `requiredMinutes`. */
export function isShortFlow({ value, minutes }: Flow, requiredMinutes: number): boolean {
  return value !== null && (minutes ?? requiredMinutes) < requiredMinutes;
}

/**
 * The fraction of the required flows that are neither null nor short. `flows` must include the null
 * rows of `addMissingFlows`.
 */
export function getFlowCoverage(
  kind: FlowKind,
  date: string,
  flows: readonly Flow[],
  requiredMinutes = getRequiredMinutes(date),
): number {
  const requiredKeys = new Set(listRequiredFlows(kind, date).map(getRequirementKey));
  const incompleteFlows = flows
    .filter((flow) => flow.value === null || isShortFlow(flow, requiredMinutes))
    .filter((flow) => requiredKeys.has(getRequirementKey(flow)));
  return (requiredKeys.size - incompleteFlows.length) / requiredKeys.size;
}

/** Whether an ended day has 90% of its required flows. */
export function isCompleteFlowDay({ coverage }: FlowDayCoverage): boolean {
  return coverage >= COMPLETE_DAY_FRACTION;
}

/** For when no day is complete: the first of `days` with 90% of the best day's coverage. */
export function findBestCoveredDay<Day extends FlowDayCoverage>(
  days: readonly Day[],
): Day | undefined {
  const bestCoverage = Math.max(...days.map((day) => day.coverage));
  return days.find((day) => day.coverage >= COMPLETE_DAY_FRACTION * bestCoverage);
}
