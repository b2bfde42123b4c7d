import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import {
  BUILD_TIMEOUT_MS,
  createBuildQueue,
  MAX_CLIENT_BUILDS,
  MAX_CLIENT_BUILDS_UNDER_LOAD,
  MAX_CONCURRENT_CLIENT_BUILDS,
  MAX_PENDING_BUILDS,
} from '../../../server/src/api/buildQueue';

/** Every build blocks until `finishBuilds`. */
function createFixture() {
  const queue = createBuildQueue();
  const startedKeys: string[] = [];
  const results: Promise<void>[] = [];
  let unblockBuilds = () => {};
  const unblocked = new Promise<void>((resolve) => (unblockBuilds = resolve));

  /** The keys are `clientId-0`, `clientId-1` and so on. */
  function addBuilds(clientId: string, buildCount: number) {
    for (let index = 0; index < buildCount; index += 1) {
      const key = `${clientId}-${index}`;
      queue.assertCapacity(clientId);
      results.push(
        queue.addBuild(key, clientId, () => {
          startedKeys.push(key);
          return unblocked;
        }),
      );
    }
  }

  function addClients(clientCount: number, buildCount: number) {
    for (let index = 0; index < clientCount; index += 1) addBuilds(`client${index}`, buildCount);
  }

  async function finishBuilds() {
    unblockBuilds();
    await Promise.allSettled(results);
    await flushPromises();
  }

  return { queue, startedKeys, results, addBuilds, addClients, finishBuilds };
}

describe('the build queue', () => {
  it("starts a new client's build after one round of the other clients", async () => {
    const { startedKeys, addBuilds, addClients, finishBuilds } = createFixture();
    addClients(10, 50);
    addBuilds('new', 1);
    await finishBuilds();
    assert.equal(startedKeys.indexOf('new-0'), 10 * MAX_CONCURRENT_CLIENT_BUILDS);
  });

  it("accepts a client's builds again once its earlier ones have finished", async () => {
    const { addBuilds, finishBuilds } = createFixture();
    addBuilds('busy', MAX_CLIENT_BUILDS);
    assert.throws(() => addBuilds('busy', 1), { statusCode: 429 });
    await finishBuilds();
    assert.doesNotThrow(() => addBuilds('busy', MAX_CLIENT_BUILDS));
  });

  it('lowers the limit per client when it is half full', () => {
    const { addBuilds, addClients } = createFixture();
    addClients(MAX_PENDING_BUILDS / 2 / MAX_CLIENT_BUILDS, MAX_CLIENT_BUILDS);
    addBuilds('new', MAX_CLIENT_BUILDS_UNDER_LOAD);
    assert.throws(() => addBuilds('new', 1), { statusCode: 429 });
  });

  it('refuses a new client with 503 when it is full', () => {
    const { addBuilds, addClients } = createFixture();
    addClients(MAX_PENDING_BUILDS, 1);
    assert.throws(() => addBuilds('new', 1), { statusCode: 503, message: /at capacity/ });
  });

  it('runs a build once, although two clients have queued it', async () => {
    const { queue, startedKeys, addBuilds, finishBuilds } = createFixture();
    addBuilds('busy', 10);
    queue.joinBuild('busy-9', 'new');
    await finishBuilds();
    assert.equal(startedKeys.length, 10);
  });

  it('rejects a waiting build after the timeout, and never starts it', async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const { startedKeys, results, addBuilds, finishBuilds } = createFixture();
    addBuilds('busy', 10);
    await flushPromises();
    context.mock.timers.tick(BUILD_TIMEOUT_MS);
    await finishBuilds();
    await assert.rejects(results[9]!, { statusCode: 503 });
    assert.equal(startedKeys.length, MAX_CONCURRENT_CLIENT_BUILDS);
  });
});
