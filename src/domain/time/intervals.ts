import { groupBy } from '../shared/groupBy';
import { MINUTE_MS } from './durations';
import { getMarketDate, getMarketDaySpan, type TimeSpan } from './marketTime';

export interface Segment<Item> extends TimeSpan {
  /** The items that cover the whole segment, in the input's order. */
  items: Item[];
}

export function getEndMs({ startMs, minutes }: { startMs: number; minutes: number }): number {
  return startMs + minutes * MINUTE_MS;
}

/** Cuts time at every item's start and end. Returns the covered segments, oldest first. */
export function splitIntoSegments<Item extends TimeSpan>(items: readonly Item[]): Segment<Item>[] {
  const boundarySet = new Set<number>();
  for (const { startMs, endMs } of items) boundarySet.add(startMs).add(endMs);
  const boundaries = [...boundarySet].sort((a, b) => a - b);

  const segmentsByStart = new Map<number, Segment<Item>>();
  for (const [index, startMs] of boundaries.entries()) {
    const endMs = boundaries[index + 1];
    if (endMs !== undefined) segmentsByStart.set(startMs, { startMs, endMs, items: [] });
  }

  for (const item of items) {
    let segment = segmentsByStart.get(item.startMs);
    while (segment && segment.startMs < item.endMs) {
      segment.items.push(item);
      segment = segmentsByStart.get(segment.endMs);
    }
  }
  return [...segmentsByStart.values()].filter((segment) => segment.items.length > 0);
}

/** Groups items by the Central European day on which they start. */
export function groupByMarketDate<Item extends { startMs: number }>(
  items: readonly Item[],
): Map<string, Item[]> {
  // A time zone lookup is slow, so consecutive items of one day share it.
  let day: (TimeSpan & { date: string }) | undefined;
  return groupBy(items, ({ startMs }) => {
    if (!day || startMs < day.startMs || startMs >= day.endMs) {
      const date = getMarketDate(startMs);
      day = { date, ...getMarketDaySpan(date) };
    }
    return day.date;
  });
}
