import { removeBinaryError } from '../shared/precision';
import { groupBy } from '../shared/groupBy';
import { addMonths, countDaysBetween, getMonth, type DateRange } from '../time/calendar';
import { countMinutes, getGasDay, getMarketDate, getMarketDaySpan } from '../time/marketTime';
import { getMonthDates, listMonths } from '../time/months';
import type { Flow, FlowKind } from './Flow';
import { getFlowVerdict, type FlowVerdict } from './flowBalance';
import { listBorders, sumBorders, type FlowTotals } from './flowTotals';

/**
 * The ended months that are requested. One request spans at most 400 days. Gas has a row per point,
 * so a year of it would take megabytes, and a new server holds only 31 days of it.
 */
const ENDED_MONTH_COUNTS: Record<FlowKind, number> = { power: 12, gas: 1 };

/** Stricter than for a daily mean, because a sum is short by whatever is missing. */
const MIN_MONTH_COVERAGE = 0.99;

/** The finest precision at which TWh are displayed. */
const TWH_DECIMALS = 4;
const MW_MINUTES_PER_TWH = 60_000_000;
const GWH_PER_TWH = 1000;

export interface MonthlyBorder extends FlowTotals {
  neighbour: string;
  /** The fraction of the period for which all the border's flows are reported. */
  coverage: number;
}

/** The totals are in TWh, and add up only what is reported. */
export interface MonthlyBalance extends FlowTotals {
  kind: FlowKind;
  area: string;
  /** `YYYY-MM`. */
  month: string;
  /** The whole month, or a running month up to its newest reported day. */
  dates: DateRange;
  dayCount: number;
  reportedDayCount: number;
  borders: MonthlyBorder[];
  isRunning: boolean;
  isPartial: boolean;
  /** Null where the balance is partial or missing. */
  verdict: FlowVerdict | null;
}

function getRunningMonth(kind: FlowKind, nowMs: number): string {
  return getMonth(kind === 'gas' ? getGasDay(nowMs) : getMarketDate(nowMs));
}

export function getFirstMonthlyFlowDate(kind: FlowKind, nowMs: number): string {
  return `${addMonths(getRunningMonth(kind, nowMs), -ENDED_MONTH_COUNTS[kind])}-01`;
}

/** One direction of a border or gas point. */
interface Link {
  flow: Flow;
  /** Null until a day is reported. */
  energyTWh: number | null;
  hasMissingDay: boolean;
}

function getLink(links: Link[], flow: Flow): Link {
  for (const link of links) {
    if (link.flow.fromArea === flow.fromArea && link.flow.pointId === flow.pointId) return link;
  }
  const newLink = { flow, energyTWh: null, hasMissingDay: false };
  links.push(newLink);
  return newLink;
}

/**
 * One border's daily `flows` as a total in TWh for each link, beside a null flow if it misses a day.
 * `gapDays` adds up the fraction that each day's shortest link lacks.
 */
function measureBorder(
  flows: readonly Flow[],
  minutesByDate: ReadonlyMap<string, number>,
): { energyFlows: Flow[]; gapDays: number } {
  const links: Link[] = [];
  let currentDate = '';
  let dayMinutes = 0;
  let dayGap = 0;
  let earlierGapDays = 0;
  for (const flow of flows) {
    const { kind, date, value } = flow;
    if (date !== currentDate) {
      currentDate = date;
      dayMinutes = minutesByDate.get(date)!;
      earlierGapDays += dayGap;
      dayGap = 0;
    }
    const link = getLink(links, flow);
    const minutes = value === null ? 0 : (flow.minutes ?? dayMinutes);
    if (minutes < dayMinutes) dayGap = Math.max(dayGap, 1 - minutes / dayMinutes);
    if (value === null) {
      link.hasMissingDay = true;
    } else {
      const energyTWh =
        kind === 'gas' ? value / GWH_PER_TWH : (value * minutes) / MW_MINUTES_PER_TWH;
      link.energyTWh = (link.energyTWh ?? 0) + energyTWh;
    }
  }
  const energyFlows = links.flatMap(({ flow, energyTWh, hasMissingDay }) => [
    ...(energyTWh === null ? [] : [{ ...flow, value: removeBinaryError(energyTWh) }]),
    ...(hasMissingDay ? [{ ...flow, value: null }] : []),
  ]);
  return { energyFlows, gapDays: earlierGapDays + dayGap };
}

function getMonthlyBalance(
  period: Pick<MonthlyBalance, 'kind' | 'area' | 'month' | 'isRunning'>,
  days: readonly Flow[][],
): MonthlyBalance {
  const { area, month, isRunning } = period;
  const flows = days.flat();
  const monthDates = getMonthDates(month);
  const dates = isRunning ? { ...monthDates, to: flows.at(-1)!.date } : monthDates;
  const dayCount = countDaysBetween(dates.from, dates.to) + 1;
  const minutesByDate = new Map<string, number>();
  for (const dayFlows of days) {
    const { date } = dayFlows[0]!;
    minutesByDate.set(date, countMinutes(getMarketDaySpan(date)));
  }
  const reportedDayCount = minutesByDate.size;
  const flowsByNeighbour = groupBy(flows, ({ fromArea, toArea }) =>
    fromArea === area ? toArea : fromArea,
  );
  const measures = new Map(
    [...flowsByNeighbour].map(([neighbour, group]) => [
      neighbour,
      measureBorder(group, minutesByDate),
    ]),
  );
  const energyFlows = [...measures.values()].flatMap((measure) => measure.energyFlows);
  const borders = listBorders(energyFlows, area).map(({ neighbour, imports, exports, net }) => {
    const coverage = (reportedDayCount - measures.get(neighbour)!.gapDays) / dayCount;
    return { neighbour, imports, exports, net, coverage };
  });
  const totals = sumBorders(borders);
  const isPartial = borders.some(({ coverage }) => coverage < MIN_MONTH_COVERAGE);
  const verdict =
    isPartial || totals.net === null ? null : getFlowVerdict(totals.net, TWH_DECIMALS);
  return {
    ...period,
    ...totals,
    dates,
    dayCount,
    reportedDayCount,
    borders,
    isPartial,
    verdict,
  };
}

/**
 * Newest first, back to the oldest month of `flows`, which run oldest first. The last ended month is
 * always included. A month that was running at `fetchedAtMs` stays running.
 */
export function listMonthlyBalances(
  flows: readonly Flow[],
  area: string,
  fetchedAtMs: number,
): MonthlyBalance[] {
  if (!flows[0]) return [];
  const { kind, date: firstDate } = flows[0];
  const runningMonth = getRunningMonth(kind, fetchedAtMs);
  const lastEndedMonth = addMonths(runningMonth, -1);
  const days = [...groupBy(flows, (flow) => flow.date).values()];
  const daysByMonth = groupBy(days, (dayFlows) => getMonth(dayFlows[0]!.date));
  const months = listMonths(lastEndedMonth, ENDED_MONTH_COUNTS[kind]).filter(
    (month) => month >= getMonth(firstDate) || month === lastEndedMonth,
  );
  if (daysByMonth.has(runningMonth)) months.push(runningMonth);
  return months
    .reverse()
    .map((month) =>
      getMonthlyBalance(
        { kind, area, month, isRunning: month === runningMonth },
        daysByMonth.get(month) ?? [],
      ),
    );
}
