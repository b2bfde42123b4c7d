import { createHour, createHours, judgeHours } from './reportedHours';

const listVerdicts = (...parameters: Parameters<typeof judgeHours>) =>
  judgeHours(...parameters).map((interval) => interval.verdict);

const createGasHours = (totals: number[]) => totals.map((gas, hour) => createHour(hour, { gas }));

describe('an impossible interval', () => {
  it('is rejected if every source is 0 MW', () => {
    expect(listVerdicts(createGasHours([6000, 0]))).toEqual(['complete', 'zero-total']);
  });

  it.each([
    [15_000, 'complete'],
    [15_001, 'spike'],
  ])('with %i MW after a peak of 3,000 MW is judged %s', (totalMw, expected) => {
    expect(listVerdicts(createGasHours([3000, 100, totalMw])).at(-1)).toBe(expected);
  });

  it('is no reference for the next interval', () => {
    expect(listVerdicts(createGasHours([3000, 150_000, 3000])).at(-1)).toBe('complete');
  });

  it('is measured against the last seven days only', () => {
    const intervals = [
      createHour(0, { gas: 1000 }),
      ...createHours(1, 168, { gas: 100 }),
      createHour(169, { gas: 1000 }),
    ];
    expect(listVerdicts(intervals).at(-1)).toBe('spike');
  });

  it.each([
    { time: 'at night', hour: 1, solar: 26, expected: 'night-solar' },
    { time: 'at night', hour: 1, solar: 25, expected: 'complete' },
    { time: 'in twilight', hour: 4, solar: 26, expected: 'complete' },
  ])('with $solar% solar $time is judged $expected', ({ hour, solar, expected }) => {
    expect(listVerdicts([createHour(hour, { solar, gas: 100 - solar })])).toEqual([expected]);
  });
});

describe('a sudden drop', () => {
  it('lasts until the total is back at half', () => {
    expect(listVerdicts(createGasHours([20_000, 4300, 4300, 9999, 10_000]))).toEqual([
      'complete',
      'sudden-drop',
      'sudden-drop',
      'sudden-drop',
      'complete',
    ]);
  });

  it('lasts a day at most', () => {
    const verdicts = listVerdicts(createGasHours([20_000, ...Array(25).fill(4300)]));
    expect(verdicts.slice(-2)).toEqual(['sudden-drop', 'complete']);
  });

  it('needs a total over 3,000 MW', () => {
    expect(listVerdicts(createGasHours([3000, 300]))).toEqual(['complete', 'complete']);
  });

  it('is not a halving that takes two hours', () => {
    expect(listVerdicts(createGasHours([20_000, 12_000, 7000])).at(-1)).toBe('complete');
  });

  it('can build up over the quarters of an hour', () => {
    const quarters = [20_000, 16_000, 12_000, 9000].map((gas, index) => ({
      ...createHour(index / 4, { gas }),
      minutes: 15,
    }));
    expect(listVerdicts(quarters).at(-1)).toBe('sudden-drop');
  });
});

describe('a missing major series', () => {
  it.each([
    [7 * 24, 'late-series'],
    [7 * 24 + 1, 'missing-series'],
    [60 * 24, 'missing-series'],
    [60 * 24 + 1, 'complete'],
  ])('after %i hours gives %s', (hour, expected) => {
    const intervals = [createHour(0, { gas: 50, wind: 50 }), ...createHours(1, hour, { gas: 50 })];
    expect(listVerdicts(intervals).at(-1)).toBe(expected);
  });

  it('does not excuse a second series that is late', () => {
    const intervals = [
      createHour(0, { gas: 50, river: 50, wind: 50 }),
      createHour(200, { gas: 50, river: 50 }),
      createHour(201, { gas: 50 }),
    ];
    expect(listVerdicts(intervals)).toEqual(['complete', 'missing-series', 'late-series']);
  });
});

describe('an unknown series', () => {
  it('marks, and does not reject, the intervals of a renamed major series', () => {
    const intervals = [
      createHour(0, { gas: 50, wind: 50 }),
      createHour(1, { gas: 50, fusion: 50 }),
    ];
    expect(listVerdicts(intervals)).toEqual(['complete', 'unknown-series']);
  });

  it('marks nothing at 5%', () => {
    expect(listVerdicts([createHour(0, { gas: 95, fusion: 5 })])).toEqual(['complete']);
  });

  it('stays major for 24 hours', () => {
    const intervals = [
      createHour(0, { gas: 50, fusion: 50 }),
      ...createHours(23, 24, { gas: 50, fusion: 1 }),
    ];
    expect(listVerdicts(intervals)).toEqual(['unknown-series', 'unknown-series', 'complete']);
  });
});

describe("the country table's mark", () => {
  it.each([
    { countryCode: 'NL', hour: 0, output: { gas: 50 }, expected: 'unreported-source' },
    { countryCode: 'NL', hour: 12, output: { gas: 50, solar: 9 }, expected: 'unreported-source' },
    { countryCode: 'IE', hour: 12, output: { gas: 50 }, expected: 'unreported-source' },
    { countryCode: 'IE', hour: 12, output: { gas: 50, solar: 0 }, expected: 'unreported-source' },
    { countryCode: 'IE', hour: 12, output: { gas: 50, solar: 9 }, expected: 'complete' },
    { countryCode: 'IE', hour: 0, output: { gas: 50 }, expected: 'complete' },
  ])(
    'makes $output in $countryCode at hour $hour $expected',
    ({ countryCode, hour, output, expected }) => {
      expect(listVerdicts([createHour(hour, output)], { countryCode })).toEqual([expected]);
    },
  );

  it('leaves an interval as the reference for the next', () => {
    const verdicts = listVerdicts(createGasHours([10_000, 2000]), { countryCode: 'NL' });
    expect(verdicts).toEqual(['unreported-source', 'sudden-drop']);
  });
});
