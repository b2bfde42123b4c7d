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

/** Gives no runner if PostgreSQL is unreachable or read-only. */
async function tryStartRunner(
  context: IngestContext,
  signal: AbortSignal,
): Promise<Runner | undefined> {
  try {
    // A restart often follows a corrected key or address, which should take effect at once.
    await rescheduleFailingTasks(context.pool, context.clock.now());
    const runner = await startJobRunner(context, signal);
    context.logger.info('Worker started');
    return runner;
  } catch (error) {
    context.logger.error({ err: error }, 'The worker cannot start; retrying');
    return undefined;
  }
}

/**
 * graphile-worker shuts down when it cannot write to PostgreSQL while releasing a job. This replaces
 * such a runner, and resolves once `signal` has aborted and the last runner has stopped.
 */
async function superviseRunner(
  firstRunner: Runner | undefined,
  context: IngestContext,
  signal: AbortSignal,
): Promise<void> {
  const stopRequest = once(signal, 'abort');
  for (let runner = firstRunner; ; runner = await tryStartRunner(context, signal)) {
    try {
      if (runner) await Promise.race([runner.promise, stopRequest]);
      if (signal.aborted) await runner?.stop();
    } catch (error) {
      context.logger.error({ err: error }, 'The job runner failed');
    }
    await Promise.allSettled([sleep(context.pacing.tickIntervalMs, undefined, { signal })]);
    if (signal.aborted) return;
  }
}

/**
 * Keeps every configured feed current, and retries for as long as it cannot write. The database
 * must be migrated. Any number may run.
 */
export async function startWorker({ feeds = FEEDS, ...options }: WorkerOptions): Promise<Worker> {
  const context = { ...options, feeds };
  const stopController = new AbortController();
  const runner = await tryStartRunner(context, stopController.signal);
  const supervision = superviseRunner(runner, context, stopController.signal);
  return {
    async stop() {
      stopController.abort();
      await supervision;
    },
  };
}
