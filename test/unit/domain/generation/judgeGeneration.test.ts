import { listAcceptedMixes } from '../../../../src/domain/generation/generationVerdict';
import { createHour, judgeHours, type Output } from './reportedHours';

const COMPLETE = { gas: 10_000, oil: 5000, wind: 5000 };
const history = [createHour(0, COMPLETE)];

/** What is served for hour 1 after one response per output. */
function applyResponses(...outputs: Output[]) {
  let stored = judgeHours([]);
  for (const output of outputs) stored = judgeHours([createHour(1, output)], { history, stored });
  const [{ mix, incompleteReason } = {}] = listAcceptedMixes(stored);
  return { mix, incompleteReason };
}

describe('a newer version of an interval', () => {
  it('replaces every value if it is complete', () => {
    expect(applyResponses({ ...COMPLETE, river: 10 }, { ...COMPLETE, gas: 14_000 })).toEqual({
      mix: { gas: 14_000, oil: 5000, wind_onshore: 5000 },
    });
  });

  it('counts a reclassified series once', () => {
    expect(applyResponses(COMPLETE, { gas: 15_000, wind: 5000 })).toEqual({
      mix: { gas: 15_000, wind_onshore: 5000 },
    });
  });

  it('removes the mark along with the partial values', () => {
    const partial = { gas: 1000, oil: 500, wind: 500 };
    expect(applyResponses(partial, COMPLETE)).toEqual(applyResponses(COMPLETE));
  });

  it('replaces an incomplete interval to which it adds generation', () => {
    const partial = { gas: 1000, oil: 500, wind: 500 };
    expect(applyResponses(partial, { ...partial, gas: 4000 })).toMatchObject({
      mix: { gas: 4000 },
      incompleteReason: 'sudden-drop',
    });
  });

  it.each([
    ['lacks a major series', { gas: 10_000, oil: 5000 }],
    ['is a placeholder', { gas: 0, oil: 0, wind: 0 }],
    ['is a partial total', { gas: 1000, oil: 500, wind: 500 }],
    ['is a spike', { ...COMPLETE, gas: 150_000 }],
    ['renames a major series', { gas: 10_000, oil: 5000, fusion: 5000 }],
    ['moves the same total to solar at night', { ...COMPLETE, gas: 0, solar: 10_000 }],
  ])('changes nothing if it %s', (_, output) => {
    expect(applyResponses(COMPLETE, output)).toEqual(applyResponses(COMPLETE));
  });

  it('counts no time twice when the provider changes its step', () => {
    const stored = judgeHours([createHour(0, { gas: 5 })]);
    const intervals = judgeHours([{ ...createHour(0, { gas: 7 }), minutes: 15 }], { stored });
    expect(intervals.map((interval) => interval.minutes)).toEqual([15, 45]);
  });
});
