import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import { createTestDatabase, type TestDatabase } from '../support/testDatabase';
import { CRASH_FEEDS } from './support/crashFeeds';
import { startHarness, type Harness } from './support/ingestHarness';
import { readTableDigests } from './support/tableDigests';

const CRASH_COUNT = 50;
const RESTART_INTERVAL_MS = 3 * MINUTE_MS;
const CATCH_UP_MS = 40 * MINUTE_MS;

/** More than one transaction has, so the kills fall on every statement, COMMIT included. */
const STATEMENT_CYCLE_LENGTH = 8;

let database: TestDatabase;
before(async () => {
  database = await createTestDatabase();
});
after(() => database.drop());

async function runWorkerUntilKilled({ clock, environment }: Harness, statementNumber: number) {
  const script = path.join(__dirname, 'support/crashingWorker.ts');
  const child = spawn(
    process.execPath,
    ['--require', 'tsx/cjs', script, String(clock.nowMs), String(statementNumber)],
    { env: { ...process.env, ...environment }, stdio: 'inherit', timeout: 2 * MINUTE_MS },
  );
  const [, signal] = await once(child, 'exit');
  assert.equal(signal, 'SIGKILL');
}

/** Finishes backfill, then reads every target's current data at the same instant in both runs. */
async function readFinalDigests({ clock, simulateWorker }: Harness) {
  await simulateWorker(CATCH_UP_MS);
  clock.nowMs = Date.parse('2026-11-10T18:00:00Z');
  await simulateWorker(0);
  return readTableDigests(database.pool);
}

test(`a worker killed mid-write ${CRASH_COUNT} times ends with an undisturbed run's data`, async (t) => {
  const undisturbedRun = await startHarness(t, database, { feeds: CRASH_FEEDS });
  const expectedDigests = await readFinalDigests(undisturbedRun);
  const crashingRun = await startHarness(t, database, { feeds: CRASH_FEEDS });

  for (let crashIndex = 0; crashIndex < CRASH_COUNT; crashIndex += 1) {
    await runWorkerUntilKilled(crashingRun, (crashIndex % STATEMENT_CYCLE_LENGTH) + 1);
    crashingRun.clock.nowMs += RESTART_INTERVAL_MS;
  }

  assert.notDeepEqual(expectedDigests, {});
  assert.deepEqual(await readFinalDigests(crashingRun), expectedDigests);
});
