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

/** The parts of `window` outside every covered range, oldest first. */
function listGaps(window: DateRange, coveredRanges: DateRange[]): DateRange[] {
  const gaps: DateRange[] = [];
  let from = window.from;
  for (const range of mergeRanges(coveredRanges)) {
    if (range.to < from || range.from > window.to) continue;
    if (range.from > from) gaps.push({ from, to: addDays(range.from, -1) });
    from = addDays(range.to, 1);
  }
  if (from <= window.to) gaps.push({ from, to: window.to });
  return gaps;
}

function splitNewestFirst(range: DateRange, chunkDays: number): DateRange[] {
  const chunks: DateRange[] = [];
  for (let to = range.to; to >= range.from; to = addDays(to, -chunkDays)) {
    const from = addDays(to, 1 - chunkDays);
    chunks.push({ from: from > range.from ? from : range.from, to });
  }
  return chunks;
}

/** The uncovered days of `window`, newest first, in ranges of at most `chunkDays`. */
export function listMissingChunks(
  window: DateRange,
  coveredRanges: DateRange[],
  chunkDays: number,
): DateRange[] {
  return listGaps(window, coveredRanges)
    .reverse()
    .flatMap((gap) => splitNewestFirst(gap, chunkDays));
}
