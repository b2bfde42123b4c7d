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

function spawnCrashingWorker({ environment }: Harness) {
  const script = path.join(__dirname, 'support/crashingWorker.ts');
  const child = spawn(process.execPath, ['--require', 'tsx/cjs', script], {
    env: { ...process.env, ...environment },
    stdio: ['pipe', 'inherit', 'inherit'],
    timeout: 2 * MINUTE_MS,
  });
  return { stdin: child.stdin, exit: once(child, 'exit') };
}

/** Each worker loads its modules while the one before it is still running. */
async function crashRepeatedly(harness: Harness) {
  let nextWorker = spawnCrashingWorker(harness);
  for (let crashCount = 1; crashCount <= CRASH_COUNT; crashCount += 1) {
    const worker = nextWorker;
    if (crashCount < CRASH_COUNT) nextWorker = spawnCrashingWorker(harness);
    const fatalStatementNumber = (crashCount % STATEMENT_CYCLE_LENGTH) + 1;
    worker.stdin.end(JSON.stringify({ nowMs: harness.clock.nowMs, fatalStatementNumber }));
    assert.deepEqual(await worker.exit, [null, 'SIGKILL']);
    harness.clock.nowMs += RESTART_INTERVAL_MS;
  }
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

  await crashRepeatedly(crashingRun);

  assert.notDeepEqual(expectedDigests, {});
  assert.deepEqual(await readFinalDigests(crashingRun), expectedDigests);
});
