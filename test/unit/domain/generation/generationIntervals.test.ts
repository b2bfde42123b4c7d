import {
  alignSeries,
  type ReportedInterval,
} from '../../../../src/domain/generation/generationIntervals';
import { MINUTE_MS } from '../../../../src/domain/time/durations';

function createSeries(name: string, minutes: number, values: (number | null)[]) {
  const points = values.map((value, index) => ({
    startMs: index * minutes * MINUTE_MS,
    minutes,
    value,
  }));
  return { name, source: 'other' as const, isStorage: false, points };
}

function listValues(intervals: ReportedInterval[]) {
  return intervals.map(({ values }) =>
    Object.fromEntries(values.map(({ series, mw }) => [series.name, mw])),
  );
}

describe('alignSeries', () => {
  it('keeps zero and omits null', () => {
    const intervals = alignSeries([
      createSeries('gas', 15, [5, 6]),
      createSeries('oil', 15, [0, null]),
    ]);
    expect(listValues(intervals)).toEqual([{ gas: 5, oil: 0 }, { gas: 6 }]);
  });

  it('repeats an hourly value in each interval of a finer series', () => {
    const intervals = alignSeries([createSeries('gas', 60, [5]), createSeries('oil', 30, [1, 2])]);
    expect(listValues(intervals)).toEqual([
      { gas: 5, oil: 1 },
      { gas: 5, oil: 2 },
    ]);
    expect(intervals.map((interval) => interval.minutes)).toEqual([30, 30]);
  });
});
