import { t } from '@lingui/core/macro';
import { getNextPricesDueMs, type Plan, type PlanGoal } from '../../../domain/planning/plan';
import { roundRunEnd } from '../../../domain/planning/runSearch';
import { getNextOccurrence, getWallClock } from '../../../domain/planning/timeOfDay';
import { subtractDecimal } from '../../../domain/shared/decimal';
import { getZonedDate } from '../../../domain/time/DeviceTime';
import type { TimeSpan } from '../../../domain/time/marketTime';
import type { Formatter } from '../../i18n/Formatter';

const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 6;

/** The run with its end rounded up to the quarter hour, but never past "ready by". */
export function getShownRun({ run, deadlineMs }: Plan): TimeSpan {
  return { startMs: run.startMs, endMs: Math.min(roundRunEnd(run).endMs, deadlineMs ?? Infinity) };
}

function isToday(instantMs: number, nowMs: number, timeZone: string): boolean {
  return getZonedDate(instantMs, timeZone) === getZonedDate(nowMs, timeZone);
}

function isTonight(instantMs: number, nowMs: number, timeZone: string): boolean {
  const hour = getWallClock(instantMs, timeZone).getUTCHours();
  const isAtNight = hour >= NIGHT_START_HOUR || hour < NIGHT_END_HOUR;
  return isAtNight && instantMs < getNextOccurrence(NIGHT_END_HOUR * 60, nowMs, timeZone);
}

/** "Tonight" and "02:00–04:45", or "Now, until 04:45" alone. A line may break between the parts. */
export function listRunTimeParts(plan: Plan, nowMs: number, formatter: Formatter): string[] {
  const run = getShownRun(plan);
  if (plan.hasBegun) {
    const time = formatter.formatInstant(run.endMs);
    return [t({ message: `Now, until ${time}`, comment: 'When to run an appliance' })];
  }
  const day = isTonight(run.startMs, nowMs, formatter.timeZone)
    ? t({ message: 'Tonight', comment: 'Before a time between 22:00 and 06:00' })
    : formatter.formatRelativeDay(run.startMs, nowMs);
  return [day, formatter.formatSpan(run)];
}

/** As `listRunTimeParts`, without the day where that is today or tonight. */
export function formatShortRunTime(plan: Plan, nowMs: number, formatter: Formatter): string {
  const { startMs } = plan.run;
  const { timeZone } = formatter;
  const parts = listRunTimeParts(plan, nowMs, formatter);
  const isSoon = isToday(startMs, nowMs, timeZone) || isTonight(startMs, nowMs, timeZone);
  return isSoon ? parts.at(-1)! : parts.join(' ');
}

/** In the formatter's currency, rounded as shown. */
export interface PlanAmounts {
  cost: number;
  /** Null once the run has begun, and where starting now has no price. */
  immediateCost: number | null;
  saving: number | null;
}

export function getPlanAmounts(plan: Plan, { toShownAmount }: Formatter): PlanAmounts | null {
  const { run, immediateRun, hasBegun } = plan;
  if (!run.cost) return null;
  const cost = toShownAmount(run.cost.euros);
  const immediateCost =
    immediateRun.cost && !hasBegun ? toShownAmount(immediateRun.cost.euros) : null;
  return { cost, immediateCost, saving: subtractDecimal(immediateCost, cost) };
}

function formatSaving(saving: number, formatter: Formatter): string {
  if (saving === 0)
    return t({ message: 'the same as now', comment: 'Follows a price and a comma' });
  const amount = formatter.formatMoney(Math.abs(saving));
  return saving > 0 ? t`${amount} less than now` : t`${amount} more than now`;
}

/** "€5.67 with your tariff, €5.50 less than now". */
export function formatPlanCost(
  amounts: Pick<PlanAmounts, 'cost' | 'saving'>,
  hasTariff: boolean,
  formatter: Formatter,
): string {
  const cost = formatter.formatMoney(amounts.cost);
  const costText = hasTariff ? t`${cost} with your tariff` : t`${cost} wholesale`;
  return amounts.saving === null
    ? costText
    : `${costText}, ${formatSaving(amounts.saving, formatter)}`;
}

export function formatForecastShare(renewablePctOfLoad: number, formatter: Formatter): string {
  const share = formatter.formatFixedPercent(renewablePctOfLoad);
  return t`Forecast: renewables cover ${share} of demand`;
}

/** "13:00" today, and "Fri 00:00" on another day. */
export function formatNearInstant(instantMs: number, nowMs: number, formatter: Formatter): string {
  const { timeZone, formatInstant } = formatter;
  return formatInstant(instantMs, isToday(instantMs, nowMs, timeZone) ? 'time' : 'weekdayTime');
}

function formatProvisionalNote(
  { goal, knownUntilMs }: Plan,
  nowMs: number,
  formatter: Formatter,
): string {
  const end = formatNearInstant(knownUntilMs, nowMs, formatter);
  if (goal === 'greenest') return t`Provisional: the forecast ends at ${end}.`;

  const dueMs = getNextPricesDueMs(knownUntilMs);
  const time = formatNearInstant(dueMs, nowMs, formatter);
  return dueMs > nowMs
    ? t`Provisional: prices end at ${end}. More are due at about ${time}.`
    : t`Provisional: prices end at ${end}. More were due at about ${time}.`;
}

export function listPlanNotes(plan: Plan, nowMs: number, formatter: Formatter): string[] {
  const notes: string[] = [];
  if (plan.missedDeadlineMs !== null && plan.deadlineMs !== null) {
    const missedTime = formatNearInstant(plan.missedDeadlineMs, nowMs, formatter);
    const nextTime = formatNearInstant(plan.deadlineMs, nowMs, formatter);
    notes.push(t`No run fits before ${missedTime} any more, so this one is ready by ${nextTime}.`);
  }
  if (plan.isProvisional) notes.push(formatProvisionalNote(plan, nowMs, formatter));
  return notes;
}

export function getNoPlanMessage(goal: PlanGoal): string {
  return goal === 'cheapest'
    ? t`The known prices do not cover that long a stretch. The next day’s appear at about 13:00 Central European time.`
    : t`The forecast does not cover that long a stretch. The next day’s appears in the evening.`;
}
