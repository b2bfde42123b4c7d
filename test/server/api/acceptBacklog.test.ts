import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { describe, it } from 'node:test';
import { setImmediate as nextIteration } from 'node:timers/promises';
import { createBacklogWaiter, MAX_YIELDED_ITERATIONS } from '../../../server/src/api/acceptBacklog';

/** Accepts one of `backlogLength` connections per iteration, until the wait ends. */
async function countAcceptedDuringWait(backlogLength: number) {
  const server = new EventEmitter();
  let isWaiting = true;
  void createBacklogWaiter(server)().then(() => (isWaiting = false));
  let acceptedCount = 0;
  while (isWaiting && acceptedCount < backlogLength) {
    server.emit('connection');
    acceptedCount += 1;
    await nextIteration();
  }
  return acceptedCount;
}

describe('a build', () => {
  it('waits until a short backlog of connections is accepted', async () => {
    assert.equal(await countAcceptedDuringWait(20), 20);
  });

  it('does not wait for an endless one', async () => {
    assert.ok((await countAcceptedDuringWait(Infinity)) <= MAX_YIELDED_ITERATIONS);
  });
});
