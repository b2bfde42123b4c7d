import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Runner } from 'graphile-worker';
import { FEEDS } from '../registry';
import { runBackgroundWork } from './backgroundWork';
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
 * graphile-worker shuts down when it cannot write to PostgreSQL while releasing a job. After two such
 * failures that shutdown never settles (0.17.3), so this rejects on the first without waiting for it.
 */
async function waitForRunnerEnd(runner: Runner, stopRequest: Promise<unknown>): Promise<void> {
  const fatalError = once(runner.events, 'pool:fatalError').then(([{ error }]) => {
    // Releases the cron entries.
    void Promise.allSettled([runner.stop()]);
    throw error;
  });
  const isStopRequested = await Promise.race([
    runner.promise.then(() => false),
    stopRequest.then(() => true),
    fatalError,
  ]);
  if (isStopRequested) await Promise.race([runner.stop(), fatalError]);
}

/** Replaces a runner that has ended, and resolves once `signal` has aborted and the last has stopped. */
async function superviseRunner(
  firstRunner: Runner | undefined,
  context: IngestContext,
  signal: AbortSignal,
): Promise<void> {
  const stopRequest = once(signal, 'abort');
  for (let runner = firstRunner; ; runner = await tryStartRunner(context, signal)) {
    try {
      if (runner) await waitForRunnerEnd(runner, stopRequest);
    } catch (error) {
      context.logger.error({ err: error }, 'The job runner failed');
    }
    await Promise.allSettled([sleep(context.pacing.tickIntervalMs, undefined, { signal })]);
    if (signal.aborted) return;
  }
}

/**
 * Keeps every configured feed current, does the datasets' background work, and retries for as long
 * as it cannot write. The database must be migrated. Any number may run.
 */
export async function startWorker({ feeds = FEEDS, ...options }: WorkerOptions): Promise<Worker> {
  const context = { ...options, feeds };
  const stopController = new AbortController();
  const runner = await tryStartRunner(context, stopController.signal);
  const supervision = superviseRunner(runner, context, stopController.signal);
  const backgroundWork = runBackgroundWork(context, stopController.signal);
  return {
    async stop() {
      stopController.abort();
      await Promise.all([supervision, backgroundWork]);
    },
  };
}
