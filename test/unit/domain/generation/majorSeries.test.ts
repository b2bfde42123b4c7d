import fc from 'fast-check';
import type { ReportedInterval } from '../../../../src/domain/generation/generationIntervals';
import { HOUR_MS } from '../../../../src/domain/time/durations';
import { createHour, createHours, judgeHours, START_MS } from './reportedHours';

function listCompleteHours(intervals: ReportedInterval[], history: ReportedInterval[] = []) {
  return judgeHours(intervals, { history })
    .filter(({ verdict }) => verdict === 'complete')
    .map(({ startMs }) => (startMs - START_MS) / HOUR_MS);
}

describe('the major series rule', () => {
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

  it('requires a series that only an earlier response had', () => {
    const history = [createHour(0, { gas: 50, wind: 50 })];
    expect(listCompleteHours(createHours(72, 74, { gas: 50 }), history)).toEqual([]);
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
      const stored = judgeHours(intervals.slice(0, 1));
      expect(judgeHours(intervals, { stored }).map(({ verdict }) => verdict)).toEqual([
        'complete',
        'complete',
      ]);
    });
  });

  it('gives the same result wherever a series is split into two responses', () => {
    const mw = fc.integer({ min: 1, max: 100 });
    const outputs = fc.array(
      fc.record({ gas: mw, wind: mw, solar: mw, oil: fc.nat(8) }, { requiredKeys: ['gas'] }),
      { minLength: 60, maxLength: 60 },
    );
    const property = fc.property(outputs, fc.nat(60), (hourlyOutputs, splitIndex) => {
      const history = [createHour(-1, { gas: 50, wind: 50 })];
      const intervals = hourlyOutputs.map((output, hour) => createHour(hour, output));
      const [first, second] = [intervals.slice(0, splitIndex), intervals.slice(splitIndex)];
      expect([
        ...judgeHours(first, { history }),
        ...judgeHours(second, { history: [...history, ...first] }),
      ]).toEqual(judgeHours(intervals, { history }));
    });
    fc.assert(property, { seed: 1 });
  });
});
