import type { Flow, FlowKind } from './Flow';
import { addDays, type DateRange } from '../time/calendar';
import { countMinutes, getGasDay, getMarketDate, getMarketDayStart } from '../time/marketTime';
import { getRequiredMinutes, MIN_REPORTED_FRACTION } from '../time/dayCoverage';
import { getFlowCoverage, isCompleteFlowDay, isShortFlow } from './flowCoverage';

const HISTORY_DAYS = 30;

/** One response's flows, with what qualifies them. */
export interface FlowDay {
  kind: FlowKind;
  date: string;
  unit: Flow['unit'];
  flows: readonly Flow[];
  /** Whether the day has not ended, or had not when the response was built. */
  isRunning: boolean;
  /** The cut-off of a running power day, at which all its flows end. */
  untilMs: number | null;
  /** The flows that cover under 90% of an ended day, or of the time up to the cut-off. */
  shortFlows: ReadonlySet<Flow>;
  /** Whether over a tenth of the required flows are null or short. */
  isPartial: boolean;
  /** From `isOldFlowResponse`. */
  isOldResponse: boolean;
}

/** The dates that can be chosen. */
export function getFlowDateRange(nowMs: number): DateRange {
  const today = getMarketDate(nowMs);
  return { from: addDays(today, -HISTORY_DAYS), to: today };
}

export function isFlowDayRunning(kind: FlowKind, date: string, nowMs: number): boolean {
  return date >= (kind === 'gas' ? getGasDay(nowMs) : getMarketDate(nowMs));
}

/** Whether a response is from an earlier day, so that the source may have filled its gaps since. */
export function isOldFlowResponse(fetchedAtMs: number, nowMs: number): boolean {
  return getMarketDate(fetchedAtMs) < getMarketDate(nowMs);
}

function getRequiredMinutesUntil(date: string, untilMs: number | null): number {
  if (untilMs === null) return 0;
  return MIN_REPORTED_FRACTION * countMinutes({ startMs: getMarketDayStart(date), endMs: untilMs });
}

/** The date is the rows' own, so a cached response never passes for a later day. */
export function getFlowDay(
  flows: readonly Flow[],
  nowMs: number,
  fetchedAtMs = nowMs,
): FlowDay | null {
  if (!flows[0]) return null;
  const { kind, date, unit } = flows[0];
  const until = flows.find((flow) => flow.until)?.until;
  const untilMs = until ? Date.parse(until) : null;
  const isRunning = untilMs !== null || isFlowDayRunning(kind, date, fetchedAtMs);
  const requiredMinutes = isRunning
    ? getRequiredMinutesUntil(date, untilMs)
    : getRequiredMinutes(date);
  const shortFlows = new Set(flows.filter((flow) => isShortFlow(flow, requiredMinutes)));
  const coverage = getFlowCoverage(kind, date, flows, requiredMinutes);
  const isPartial = !isCompleteFlowDay({ date, coverage });
  const isOldResponse = isOldFlowResponse(fetchedAtMs, nowMs);
  return { kind, date, unit, flows, isRunning, untilMs, shortFlows, isPartial, isOldResponse };
}
