import { findCurrentInterval } from '../../../../src/domain/generation/generation';
import type { IncompleteReason } from '../../../../src/domain/generation/GenerationSample';
import { HOUR_MS } from '../../../../src/domain/time/durations';

function createInterval(hour: number, incompleteReason?: IncompleteReason) {
  return { startMs: hour * HOUR_MS, minutes: 60, mix: { gas: 1 }, incompleteReason };
}

describe('findCurrentInterval', () => {
  it('takes a complete interval within six hours of the newest', () => {
    const intervals = [createInterval(0), createInterval(6, 'sudden-drop')];
    expect(findCurrentInterval(intervals)).toBe(intervals[0]);
  });

  it('takes the newest interval if every complete one is older', () => {
    const intervals = [createInterval(0), createInterval(7, 'sudden-drop')];
    expect(findCurrentInterval(intervals)).toBe(intervals[1]);
  });

  it("takes an interval that has only the country table's mark", () => {
    const intervals = [
      createInterval(0),
      createInterval(1, 'unreported-source'),
      createInterval(2, 'sudden-drop'),
    ];
    expect(findCurrentInterval(intervals)).toBe(intervals[1]);
  });
});
