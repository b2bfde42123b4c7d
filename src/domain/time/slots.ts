import { addDays, listDates } from './calendar';
import { getMarketDaySpan, type TimeSpan } from './marketTime';

export interface MarketDay extends TimeSpan {
  date: string;
}

/** The `dayCount` Central European days that end with `lastDate`, oldest first. */
export function listMarketDays(lastDate: string, dayCount: number): MarketDay[] {
  const dates = listDates({ from: addDays(lastDate, 1 - dayCount), to: lastDate });
  return dates.map((date) => {
    const { startMs, endMs } = getMarketDaySpan(date);
    return { date, startMs, endMs };
  });
}

/** For each slot, the items that overlap it. Both lists run oldest first. */
export function groupIntoSlots<Item extends TimeSpan>(
  slots: readonly TimeSpan[],
  items: readonly Item[],
): Item[][] {
  let firstIndex = 0;
  return slots.map(({ startMs, endMs }) => {
    while (firstIndex < items.length && items[firstIndex]!.endMs <= startMs) firstIndex += 1;
    let endIndex = firstIndex;
    while (endIndex < items.length && items[endIndex]!.startMs < endMs) endIndex += 1;
    return items.slice(firstIndex, endIndex);
  });
}

/** From the start of the first slot to the end of the last. `slots` must not be empty. */
export function joinSlots(slots: readonly TimeSpan[]): TimeSpan {
  return { startMs: slots[0]!.startMs, endMs: slots.at(-1)!.endMs };
}
