import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import { FEEDS } from './feeds';
import type { IngestContext } from './IngestContext';
import { startJobRunner } from './jobRunner';
import { rescheduleFailingTasks } from './taskStore';

export interface WorkerOptions extends Omit<IngestContext, 'feeds'> {
  /** Defaults to every feed. */
  feeds?: IngestContext['feeds'];
}

export interface Worker {
  /** Aborts running requests and waits for running writes. The pool stays open. */
  stop(): Promise<void>;
}

/**
 * graphile-worker shuts down when it loses PostgreSQL while releasing a job. This replaces such a
 * runner, and resolves once `signal` has aborted and the last runner has stopped.
 */
async function superviseRunner(
  firstRunner: Runner,
  context: IngestContext,
  signal: AbortSignal,
): Promise<void> {
  const stopRequest = once(signal, 'abort');
  let runner: Runner | undefined = firstRunner;
  while (!signal.aborted) {
    try {
      runner ??= await startJobRunner(context, signal);
      await Promise.race([runner.promise, stopRequest]);
      if (signal.aborted) await runner.stop();
    } catch (error) {
      context.logger.error({ err: error }, 'The job runner failed');
    }
    runner = undefined;
    await Promise.allSettled([sleep(context.pacing.tickIntervalMs, undefined, { signal })]);
  }
}

/** Keeps every configured feed current. The database must be migrated. Any number may run. */
export async function startWorker({ feeds = FEEDS, ...options }: WorkerOptions): Promise<Worker> {
  const context = { ...options, feeds };
  const stopController = new AbortController();
  // A restart often follows a corrected key or address, which should take effect at once.
  await rescheduleFailingTasks(context.pool, context.clock.now());
  const runner = await startJobRunner(context, stopController.signal);
  const supervision = superviseRunner(runner, context, stopController.signal);
  return {
    async stop() {
      stopController.abort();
      await supervision;
    },
  };
}
