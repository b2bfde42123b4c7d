import { groupByMarketDate, splitIntoSegments } from '../../../../src/domain/time/intervals';

describe('splitIntoSegments', () => {
  it('cuts overlapping items at each boundary', () => {
    const long = { startMs: 0, endMs: 60 };
    const short = { startMs: 15, endMs: 30 };
    expect(splitIntoSegments([long, short])).toEqual([
      { startMs: 0, endMs: 15, items: [long] },
      { startMs: 15, endMs: 30, items: [long, short] },
      { startMs: 30, endMs: 60, items: [long] },
    ]);
  });

  it('has no segment for a gap', () => {
    const segments = splitIntoSegments([
      { startMs: 30, endMs: 45 },
      { startMs: 0, endMs: 15 },
    ]);
    expect(segments.map((segment) => segment.startMs)).toEqual([0, 30]);
  });
});

describe('groupByMarketDate', () => {
  it('splits at Central European midnight on both sides of a clock change', () => {
    const starts = [
      '2026-10-24T21:45Z',
      '2026-10-24T22:00Z',
      '2026-10-25T22:45Z',
      '2026-10-25T23:00Z',
    ];
    const groups = groupByMarketDate(starts.map((start) => ({ startMs: Date.parse(start) })));
    expect([...groups].map(([date, items]) => [date, items.length])).toEqual([
      ['2026-10-24', 1],
      ['2026-10-25', 2],
      ['2026-10-26', 1],
    ]);
  });
});
