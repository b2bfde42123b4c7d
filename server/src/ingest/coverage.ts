import { addDays, type DateRange } from '../../../src/domain/time/calendar';

/** Joins ranges that overlap or touch. The result runs oldest first. */
export function mergeRanges(ranges: DateRange[]): DateRange[] {
  const merged: DateRange[] = [];
  for (const range of ranges.toSorted((a, b) => a.from.localeCompare(b.from))) {
    const previous = merged.at(-1);
    if (!previous || range.from > addDays(previous.to, 1)) merged.push({ ...range });
    else if (range.to > previous.to) previous.to = range.to;
  }
  return merged;
}

/** The parts of `ranges` inside `window`. Each part keeps its range's other fields. */
export function clipRanges<Range extends DateRange>(ranges: Range[], window: DateRange): Range[] {
  return ranges
    .filter(({ from, to }) => from <= window.to && to >= window.from)
    .map((range) => ({
      ...range,
      from: range.from > window.from ? range.from : window.from,
      to: range.to < window.to ? range.to : window.to,
    }));
}

/** The parts of `ranges` outside `excludedRanges`. Each part keeps its range's other fields. */
export function subtractRanges<Range extends DateRange>(
  ranges: Range[],
  excludedRanges: DateRange[],
): Range[] {
  const exclusions = mergeRanges(excludedRanges);
  return ranges.flatMap((range) => {
    const parts: Range[] = [];
    let { from } = range;
    for (const exclusion of clipRanges(exclusions, range)) {
      if (exclusion.from > from) parts.push({ ...range, from, to: addDays(exclusion.from, -1) });
      from = addDays(exclusion.to, 1);
    }
    if (from <= range.to) parts.push({ ...range, from });
    return parts;
  });
}

/**
 * The fewest ranges of at most `chunkDays` that hold every day of `ranges`, newest first. A chunk
 * includes the days between its ranges, so that scattered holes share one call.
 */
export function groupIntoChunks(ranges: DateRange[], chunkDays: number): DateRange[] {
  const chunks: DateRange[] = [];
  let remainingRanges = mergeRanges(ranges);
  while (remainingRanges.length > 0) {
    const { to } = remainingRanges.at(-1)!;
    const { from } = clipRanges(remainingRanges, { from: addDays(to, 1 - chunkDays), to })[0]!;
    chunks.push({ from, to });
    remainingRanges = subtractRanges(remainingRanges, [{ from, to }]);
  }
  return chunks;
}
