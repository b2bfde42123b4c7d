import {
  getRenewableShare,
  type GenerationMix,
} from '../../../../src/domain/generation/generation';
import {
  rollUpDays,
  rollUpHours,
  rollUpIntervals,
  toGenerationSamples,
  toMixInterval,
} from '../../../../src/domain/generation/generationRollup';
import { MINUTE_MS } from '../../../../src/domain/time/durations';

function createIntervals(start: string, minutes: number, mixes: GenerationMix[]) {
  return mixes.map((mix, index) => ({
    startMs: Date.parse(start) + index * minutes * MINUTE_MS,
    minutes,
    mix,
  }));
}

describe('toMixInterval', () => {
  it('adds up the series of a source without binary rounding error', () => {
    const values = [0.1, 0.2].map((mw, index) => ({
      series: { name: `plant ${index}`, source: 'hydro' as const, isStorage: false },
      mw,
    }));
    expect(toMixInterval({ startMs: 0, minutes: 15, values }).mix).toEqual({ hydro: 0.3 });
  });
});

describe('rollUpIntervals', () => {
  it('gives a share of energy, not a mean of shares', () => {
    const intervals = createIntervals('2026-06-10T10:00Z', 60, [
      { solar: 900, gas: 0 },
      { solar: 0, gas: 100 },
    ]);
    expect(getRenewableShare(rollUpIntervals(0, intervals).mix)).toBe(90);
  });

  it('spreads a source that is absent at night over the whole time', () => {
    const intervals = createIntervals('2026-06-10T19:00Z', 60, [
      { solar: 100, gas: 100 },
      { gas: 100 },
    ]);
    expect(rollUpIntervals(0, intervals).mix).toEqual({ solar: 50, gas: 100 });
  });

  it('weights intervals by their length', () => {
    const intervals = [
      ...createIntervals('2026-06-10T10:00Z', 60, [{ gas: 100 }]),
      ...createIntervals('2026-06-10T11:00Z', 15, [{ gas: 0 }]),
    ];
    expect(rollUpIntervals(0, intervals).mix).toEqual({ gas: 80 });
  });
});

describe('the incomplete mark of a mean', () => {
  /** A day of quarter hours, with a sudden drop in those at `droppedIndexes`. */
  function createDay(droppedIndexes: number[], otherReason?: 'unreported-source') {
    return createIntervals('2026-06-09T22:00Z', 15, Array(96).fill({ gas: 10 })).map(
      (interval, index) => ({
        ...interval,
        incompleteReason: droppedIndexes.includes(index) ? ('sudden-drop' as const) : otherReason,
      }),
    );
  }

  it('is set on an hour with one incomplete quarter', () => {
    expect(rollUpHours(createDay([0]))[0]).toMatchObject({
      incompleteReason: 'sudden-drop',
      incompleteMinutes: 15,
    });
  });

  it('is not set at exactly 10% of the time', () => {
    expect(rollUpIntervals(0, createDay([0]).slice(0, 10)).incompleteReason).toBeUndefined();
  });

  it("counts an hour's incomplete minutes, not the whole hour", () => {
    const [day] = rollUpDays(rollUpHours(createDay([0, 4, 8])));
    expect([day?.incompleteMinutes, day?.incompleteReason]).toEqual([45, undefined]);
  });

  it.each([
    { quarterCount: 4, expected: 'unreported-source' },
    { quarterCount: 12, expected: 'sudden-drop' },
  ])(
    'is $expected on a marked day with $quarterCount dropped quarters',
    ({ quarterCount, expected }) => {
      const quarters = createDay([...Array(quarterCount).keys()], 'unreported-source');
      expect(rollUpDays(quarters)[0]?.incompleteReason).toBe(expected);
    },
  );
});

describe('rollUpHours', () => {
  it("takes a source's mean over its own reported time", () => {
    const quarters = createIntervals('2026-06-10T10:00Z', 15, [
      { gas: 40, hydro: 1679 },
      ...Array(3).fill({ gas: 40 }),
    ]);
    expect(rollUpHours(quarters)[0]?.mix).toEqual({ gas: 40, hydro: 1679 });
  });

  it('states the time that each hour covers', () => {
    const intervals = createIntervals('2026-06-10T10:30Z', 15, [
      { gas: 10 },
      { gas: 20 },
      { gas: 40 },
    ]);
    expect(rollUpHours(intervals)).toEqual([
      { startMs: Date.parse('2026-06-10T10:00Z'), minutes: 30, mix: { gas: 15 } },
      { startMs: Date.parse('2026-06-10T11:00Z'), minutes: 15, mix: { gas: 40 } },
    ]);
  });
});

describe('rollUpDays', () => {
  it('builds a day from its hours', () => {
    const quarters = createIntervals('2026-06-10T10:00Z', 15, [
      { gas: 40, hydro: 100 },
      ...Array(7).fill({ gas: 40 }),
    ]);
    expect(rollUpDays(quarters)[0]?.mix).toEqual({ gas: 40, hydro: 50 });
  });

  it.each([
    { start: '2026-03-28T23:00Z', hourCount: 23 },
    { start: '2026-10-24T22:00Z', hourCount: 25 },
  ])('keeps a $hourCount-hour day together', ({ start, hourCount }) => {
    const days = rollUpDays(createIntervals(start, 60, Array(hourCount + 1).fill({ gas: 10 })));
    expect(days.map((day) => day.minutes)).toEqual([hourCount * 60, 60]);
  });
});

describe('toGenerationSamples', () => {
  it('has a row for a source at zero, and none for an unreported one', () => {
    expect(
      toGenerationSamples('DE', createIntervals('2026-06-10T00:00Z', 15, [{ solar: 0 }])),
    ).toEqual([
      { country: 'DE', timestamp: '2026-06-10T00:00:00.000Z', source: 'solar', mw: 0, minutes: 15 },
    ]);
  });
});
