import assert from 'node:assert/strict';
import { on } from 'node:events';
import { describe, it } from 'node:test';
import { runInTransaction } from '../../../server/src/database/transaction';
import { CHANGE_CHANNEL } from '../../../server/src/datasets/changes';
import { writeBatches } from '../../../server/src/datasets/writeBatches';
import { createPriceBatch, SAMPLE_RESPONSES } from './batches';
import { NOW_MS, setUpTestStore, writeSampleResponses } from './testStore';

const END_MARKER = 'end';

describe('writeBatches', () => {
  const store = setUpTestStore();

  const writeSamples = () => writeSampleResponses(store.pool);

  /** The topics notified during `action`. Notifications arrive in commit order, so a marker ends them. */
  async function collectTopics(action: () => Promise<unknown>): Promise<string[]> {
    const listener = await store.pool.connect();
    try {
      const notifications = on(listener, 'notification');
      await listener.query(`LISTEN ${CHANGE_CHANNEL}`);
      await action();
      await store.pool.query('SELECT pg_notify($1, $2)', [CHANGE_CHANNEL, END_MARKER]);
      const topics: string[] = [];
      for await (const [{ payload }] of notifications) {
        if (payload === END_MARKER) break;
        topics.push(payload);
      }
      return topics;
    } finally {
      listener.release(true);
    }
  }

  it('notifies the topic of each kind of batch', async () => {
    assert.deepEqual(await collectTopics(writeSamples), [
      'prices:FR',
      'generation:DE',
      'flows:power',
      'flows:gas',
      'gas',
      'gas-consumption',
      'facilities',
      'coal',
      'oil',
      'household-prices',
      'fuel',
    ]);
  });

  it('notifies nothing when the same responses are written again', async () => {
    await writeSamples();
    assert.deepEqual(await collectTopics(writeSamples), []);
  });

  it('notifies only the zone that changed', async () => {
    const start = '2026-11-10T10:00Z';
    const writeZones = (spanishPrice: number) =>
      store.write(
        'entsoe',
        createPriceBatch('FR', start, [1]),
        createPriceBatch('ES', start, [spanishPrice]),
      );
    await writeZones(2);
    assert.deepEqual(await collectTopics(() => writeZones(3)), ['prices:ES']);
  });

  it('stores and notifies nothing when the transaction is rolled back', async () => {
    const writeAndFail = () =>
      runInTransaction(store.pool, async (client) => {
        await writeBatches(
          client,
          'entsoe',
          [createPriceBatch('FR', '2026-11-10T10:00Z', [1])],
          NOW_MS,
        );
        throw new Error('Interrupted');
      });
    assert.deepEqual(await collectTopics(() => assert.rejects(writeAndFail, /Interrupted/)), []);
    assert.equal((await store.pool.query('SELECT FROM prices')).rowCount, 0);
  });

  it('reports the start of the newest row of each kind of batch', async () => {
    const summaries = await writeSamples();
    assert.deepEqual(
      summaries.map((summary) => summary.newestAt),
      [
        '2026-11-10T12:00:00.000Z',
        '2026-11-10T10:00:00.000Z',
        '2026-11-09T11:00:00.000Z',
        '2026-11-08T00:00:00.000Z',
        '2026-11-08T00:00:00.000Z',
        '2025-11-01T00:00:00.000Z',
        '2026-11-08T00:00:00.000Z',
        '2026-07-01T00:00:00.000Z',
        '2026-07-01T00:00:00.000Z',
        '2025-07-01T00:00:00.000Z',
        '2026-11-02T00:00:00.000Z',
      ],
    );
  });

  it('gives the same summary for rows that were already stored', async () => {
    const expected = await writeSamples();
    assert.deepEqual(await writeSamples(), expected);
  });

  it('reports no rows for an empty response', async () => {
    assert.deepEqual(await store.write('gie'), {
      rowCount: 0,
      newestAt: null,
      deliveredDates: [],
      problems: [],
    });
  });

  it('does not deadlock when workers write the same topics in opposite orders', async () => {
    const batches = SAMPLE_RESPONSES.map((response) => response.batch);
    const orders = [batches, batches.toReversed(), batches, batches.toReversed()];
    const summaries = await Promise.all(orders.map((order) => store.write('entsoe', ...order)));
    assert.deepEqual(
      summaries.map((summary) => summary.rowCount),
      [16, 16, 16, 16],
    );
  });
});
