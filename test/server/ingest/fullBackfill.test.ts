// The worker's planning alone, on a virtual clock, for providers that deliver every day at once.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMissingHistory } from '../../../server/src/ingest/callRanges';
import type { Feed } from '../../../server/src/ingest/Feed';
import { NEW_TASK, type TargetState } from '../../../server/src/ingest/FeedTask';
import { planCall } from '../../../server/src/ingest/planCall';
import { applySuccess } from '../../../server/src/ingest/taskTransitions';
import { FEEDS } from '../../../server/src/registry';
import { groupBy } from '../../../src/domain/shared/groupBy';
import { listDates } from '../../../src/domain/time/calendar';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import { createPriceBatch, repeatValue } from '../datasets/batches';

const START_MS = Date.parse('2026-11-10T15:00Z');

/** The price feeds poll less often once they have these. */
const WHOLE_PRICE_DAYS = [createPriceBatch('FR', '2026-11-09T23:00Z', repeatValue(50, 72))];

function simulateBackfill(feeds: Feed[]) {
  const states: TargetState[] = feeds.flatMap((feed) =>
    feed.endpoint.targets.map((target) => ({ feed, target, current: NEW_TASK, history: NEW_TASK })),
  );
  let nowMs = START_MS;
  let callsSinceHistory = 0;
  const isFilled = () =>
    states.every(
      (state) => listMissingHistory(state, state.current.succeededMs ?? nowMs).length === 0,
    );

  while (!isFilled() && nowMs < START_MS + DAY_MS) {
    const call = planCall(states, callsSinceHistory, nowMs);
    const deliveredDates = call ? listDates(call.range) : [];
    if (call) {
      const result = {
        batches: WHOLE_PRICE_DAYS,
        rowCount: 1,
        newestMs: nowMs + 2 * DAY_MS,
        deliveredDates,
        problem: null,
      };
      call.state[call.kind] = applySuccess(call, result, nowMs);
      callsSinceHistory = call.kind === 'history' ? 0 : callsSinceHistory + 1;
    }
    const slotCount = call?.state.feed.endpoint.joinDailyBatches ? deliveredDates.length : 1;
    nowMs += slotCount * feeds[0].bucket.spacingMs;
  }
  return { isFilled: isFilled(), hourCount: (nowMs - START_MS) / HOUR_MS };
}

const skip = !process.env.FULL_SIMULATION && 'FULL_SIMULATION is not set';

for (const [bucketId, feeds] of groupBy(FEEDS, (feed) => feed.bucket.id)) {
  if (!feeds.some((feed) => feed.history)) continue;
  test(`${bucketId} fills all history within a day`, { skip }, (t) => {
    const { isFilled, hourCount } = simulateBackfill(feeds);

    t.diagnostic(`${hourCount.toFixed(2)} hours`);
    assert.ok(isFilled);
  });
}
