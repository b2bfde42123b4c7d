import fc from 'fast-check';
import { getCountry } from '../../../../src/domain/places/countries';
import { selectCompleteIntervals } from '../../../../src/domain/generation/generationCompleteness';
import type { ReportedInterval } from '../../../../src/domain/generation/generationIntervals';
import { HOUR_MS } from '../../../../src/domain/time/durations';

const { centroid } = getCountry('DE');

/** Near the equinox the sun is up over Germany from about hour 5:30 to hour 17:30 of each day. */
const START_MS = Date.parse('2026-03-16T00:00Z');

const SERIES = {
  gas: { name: 'gas', source: 'gas', isStorage: false },
  oil: { name: 'oil', source: 'oil', isStorage: false },
  wind: { name: 'wind', source: 'wind_onshore', isStorage: false },
  solar: { name: 'solar', source: 'solar', isStorage: false },
  river: { name: 'river', source: 'hydro', isStorage: false },
  reservoir: { name: 'reservoir', source: 'hydro', isStorage: false },
  battery: { name: 'battery', source: 'other', isStorage: true },
} as const;

type Output = Partial<Record<keyof typeof SERIES, number>>;

function createHour(hour: number, output: Output): ReportedInterval {
  const values = Object.values(SERIES).flatMap((series) => {
    const mw = output[series.name];
    return mw === undefined ? [] : { series, mw };
  });
  return { startMs: START_MS + hour * HOUR_MS, minutes: 60, values };
}

function createHours(firstHour: number, lastHour: number, output: Output): ReportedInterval[] {
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) =>
    createHour(firstHour + index, output),
  );
}

function listCompleteHours(intervals: ReportedInterval[], history: ReportedInterval[] = []) {
  return selectCompleteIntervals(intervals, { centroid, history }).map(
    ({ startMs }) => (startMs - START_MS) / HOUR_MS,
  );
}

describe('selectCompleteIntervals', () => {
  it('drops an interval that lacks a major series', () => {
    const intervals = [
      createHour(0, { gas: 50, wind: 50 }),
      createHour(1, { gas: 50 }),
      createHour(2, { gas: 50, wind: 40 }),
    ];
    expect(listCompleteHours(intervals)).toEqual([0, 2]);
  });

  it('takes zero as a value', () => {
    expect(
      listCompleteHours([
        createHour(0, { gas: 50, wind: 50 }),
        createHour(1, { gas: 50, wind: 0 }),
      ]),
    ).toEqual([0, 1]);
  });

  it('does not require a series that gave exactly 5%', () => {
    expect(
      listCompleteHours([createHour(0, { gas: 95, oil: 5 }), createHour(1, { gas: 95 })]),
    ).toEqual([0, 1]);
  });

  it("judges the provider's series, not their energy source", () => {
    expect(
      listCompleteHours([
        createHour(0, { river: 50, reservoir: 50 }),
        createHour(1, { river: 50 }),
      ]),
    ).toEqual([0]);
  });

  it('never requires storage', () => {
    expect(
      listCompleteHours([createHour(0, { gas: 50, battery: 50 }), createHour(1, { gas: 50 })]),
    ).toEqual([0, 1]);
  });

  it('requires solar only while the sun is up', () => {
    const intervals = [
      createHour(12, { gas: 50, solar: 50 }),
      createHour(13, { gas: 50 }),
      createHour(22, { gas: 50 }),
    ];
    expect(listCompleteHours(intervals)).toEqual([12, 22]);
  });

  it.each([
    ['absent', { gas: 50 }],
    ['zero', { gas: 50, solar: 0 }],
  ])('still requires solar on the second day of an outage, when it is %s at night', (_, night) => {
    const intervals = [
      createHour(12, { gas: 50, solar: 50 }),
      createHour(24, night),
      createHour(36, { gas: 50 }),
      createHour(48, night),
      createHour(60, { gas: 50 }),
    ];
    expect(listCompleteHours(intervals)).toEqual([12, 24, 48]);
  });

  it.each([
    { smallHourCount: 23, expected: [] },
    { smallHourCount: 24, expected: [30] },
  ])(
    'requires a series until it has been small for 24 hours ($smallHourCount)',
    ({ smallHourCount, expected }) => {
      const history = [
        createHour(0, { gas: 50, oil: 50 }),
        ...createHours(1, smallHourCount, { gas: 99, oil: 1 }),
      ];
      expect(listCompleteHours([createHour(30, { gas: 99 })], history)).toEqual(expected);
    },
  );

  it('requires a series that only an earlier reply had', () => {
    const history = [createHour(0, { gas: 50, wind: 50 })];
    expect(listCompleteHours(createHours(72, 74, { gas: 50 }), history)).toEqual([]);
  });

  it('retires a series that is absent for seven days', () => {
    const history = [createHour(0, { gas: 50, wind: 50 })];
    expect(listCompleteHours(createHours(1, 170, { gas: 50 }), history)).toEqual([169, 170]);
  });

  describe('with no history', () => {
    it('judges the first intervals by the following 24 hours', () => {
      expect(
        listCompleteHours([createHour(0, { gas: 50 }), createHour(1, { gas: 50, wind: 50 })]),
      ).toEqual([1]);
    });

    it('does not take a small series for major because it is reported alone', () => {
      expect(listCompleteHours([createHour(0, { gas: 99 }), createHour(1, { oil: 1 })])).toEqual([
        0,
      ]);
    });

    it('does not reject an accepted interval for a series that starts later', () => {
      const intervals = [createHour(0, { gas: 50 }), createHour(1, { gas: 50, wind: 50 })];
      const context = { centroid, acceptedStarts: new Set([START_MS]) };
      expect(selectCompleteIntervals(intervals, context)).toEqual(intervals);
    });
  });

  it('gives the same result wherever a series is split into two replies', () => {
    const mw = fc.integer({ min: 1, max: 100 });
    const outputs = fc.array(
      fc.record({ gas: mw, wind: mw, solar: mw, oil: fc.nat(8) }, { requiredKeys: ['gas'] }),
      { minLength: 60, maxLength: 60 },
    );
    const property = fc.property(outputs, fc.nat(60), (hourlyOutputs, splitIndex) => {
      const history = [createHour(-1, { gas: 50, wind: 50 })];
      const intervals = hourlyOutputs.map((output, hour) => createHour(hour, output));
      const first = selectCompleteIntervals(intervals.slice(0, splitIndex), { centroid, history });
      const second = selectCompleteIntervals(intervals.slice(splitIndex), {
        centroid,
        history: [...history, ...first],
      });
      expect([...first, ...second]).toEqual(
        selectCompleteIntervals(intervals, { centroid, history }),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});
