import { addDays, listDates } from './calendar';
import { DAY_MS, MINUTE_MS } from './durations';
import { MARKET_TIME_ZONE, type TimeSpan } from './marketTime';
import { moment } from './zonedMoment';

export interface MarketDay extends TimeSpan {
  date: string;
}

/** The `dayCount` Central European days that end with `lastDate`, oldest first. */
export function listMarketDays(lastDate: string, dayCount: number): MarketDay[] {
  // Reading the zone's offsets is many times faster than building a moment per day. Clocks change
  // at 01:00 UTC, so the offset at midnight UTC is also the offset at local midnight.
  const zone = moment.tz.zone(MARKET_TIME_ZONE)!;
  const toLocalMidnight = (utcMs: number): number => utcMs + zone.utcOffset(utcMs) * MINUTE_MS;

  return listDates({ from: addDays(lastDate, 1 - dayCount), to: lastDate }).map((date) => {
    const utcMs = Date.parse(date);
    return { date, startMs: toLocalMidnight(utcMs), endMs: toLocalMidnight(utcMs + DAY_MS) };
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
