import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startChangeListener } from '../../../server/src/api/changeListener';
import { createLogger } from '../../../server/src/logger';
import { createTestDatabase } from '../support/testDatabase';
import { createGasStorage, storeBatches } from './support/storedData';
import { waitUntil } from './support/waitUntil';

describe('the change listener', () => {
  it('reports a change before it confirms delivery up to a later time', async (context) => {
    const database = await createTestDatabase();
    const events: (string | number)[] = [];
    const subscriber = {
      invalidateAll: () => events.push('all'),
      invalidateTopic: (topic: string) => events.push(topic),
      confirmDelivery: (untilMs: number) => events.push(untilMs),
    };
    const listener = startChangeListener(database.url, subscriber, createLogger({}));
    context.after(() => listener.stop().then(database.drop));
    await waitUntil('the listener is connected', () => events.includes('all'));

    await storeBatches(database.pool, 'gie', [createGasStorage('EU', 50)]);
    const committedAtMs = performance.now();
    const isLaterConfirmation = (event: string | number) => Number(event) > committedAtMs;
    await waitUntil('a later time is confirmed', () => events.some(isLaterConfirmation));

    assert.ok(events.slice(0, events.findIndex(isLaterConfirmation)).includes('gas'));
  });
});
