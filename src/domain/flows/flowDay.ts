import type { Flow, FlowKind } from './Flow';
import { groupBy } from '../shared/groupBy';
import { addDays, type DateRange } from '../time/calendar';
import { getGasDay, getMarketDate } from '../time/marketTime';
import { isPartialDay } from '../time/dayCoverage';
import { isCompleteFlowDay, listMissingFlows } from './flowCoverage';

const HISTORY_DAYS = 30;

/** One reply's flows, with what qualifies them. */
export interface FlowDay {
  kind: FlowKind;
  date: string;
  unit: Flow['unit'];
  flows: readonly Flow[];
  /** Whether the day has not ended yet. */
  isRunning: boolean;
  /** The flows of an ended day that cover under 90% of its time. */
  shortFlows: ReadonlySet<Flow>;
  /** Whether over a tenth of the required flows are null or short. */
  isPartial: boolean;
}

/** The dates that can be chosen. */
export function getFlowDateRange(nowMs: number): DateRange {
  const today = getMarketDate(nowMs);
  return { from: addDays(today, -HISTORY_DAYS), to: today };
}

export function isFlowDayRunning(kind: FlowKind, date: string, nowMs: number): boolean {
  return date >= (kind === 'gas' ? getGasDay(nowMs) : getMarketDate(nowMs));
}

/** The date is the rows' own, so a cached reply never passes for a later day. */
export function getFlowDay(flows: readonly Flow[], nowMs: number): FlowDay | null {
  if (!flows[0]) return null;
  const { kind, date, unit } = flows[0];
  const isRunning = isFlowDayRunning(kind, date, nowMs);
  const reportedFlows = flows.filter((flow) => flow.value !== null);
  const shortFlows = [...groupBy(reportedFlows, (flow) => flow.minutes ?? null)].flatMap(
    ([minutes, group]) =>
      !isRunning && minutes !== null && isPartialDay(date, minutes) ? group : [],
  );
  const requiredCount = listMissingFlows(kind, date, []).length;
  const incompleteCount = flows.length - reportedFlows.length + shortFlows.length;
  const isPartial = !isCompleteFlowDay({ date, coverage: 1 - incompleteCount / requiredCount });
  return { kind, date, unit, flows, isRunning, shortFlows: new Set(shortFlows), isPartial };
}
