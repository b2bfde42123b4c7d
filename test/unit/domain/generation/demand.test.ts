import { listSlotDemand } from '../../../../src/domain/generation/demand';
import { splitSpan } from '../../../../src/domain/prices/prices';
import { HOUR_MS, MINUTE_MS } from '../../../../src/domain/time/durations';

const START_MS = Date.parse('2027-01-07T10:00:00Z');
const TWO_HOURS = { startMs: START_MS, endMs: START_MS + 2 * HOUR_MS };

function buildLoad(values: number[], minutes: number) {
  return values.map((mw, index) => ({
    country: 'DE',
    timestamp: new Date(START_MS + index * minutes * MINUTE_MS).toISOString(),
    mw,
    minutes,
  }));
}

test('an hour is the mean of its quarters, and a half-reported hour is a gap', () => {
  const load = buildLoad([10, 20, 30, 40, 50, 60], 15);

  expect(listSlotDemand(load, splitSpan(TWO_HOURS, HOUR_MS))).toEqual([25, null]);
});

test('hourly demand fills shorter slots', () => {
  expect(listSlotDemand(buildLoad([10, 20], 60), splitSpan(TWO_HOURS, HOUR_MS / 2))).toEqual([
    10, 10, 20, 20,
  ]);
});
