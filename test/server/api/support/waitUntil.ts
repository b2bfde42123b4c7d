import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 25;

export async function waitUntil(description: string, predicate: () => boolean | Promise<boolean>) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await predicate())) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out waiting until ${description}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
