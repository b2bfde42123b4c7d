import { setTimeout as sleep } from 'node:timers/promises';
import { runInTransaction } from '../database/transaction';
import { DATASETS } from '../registry';
import type { IngestContext } from './IngestContext';

/**
 * Repeats each dataset's background step, and retries one that fails. Resolves when no work is left,
 * or after the running step once `signal` aborts.
 */
export async function runBackgroundWork(
  { pool, pacing, logger }: Pick<IngestContext, 'pool' | 'pacing' | 'logger'>,
  signal?: AbortSignal,
): Promise<void> {
  for (const [dataset, { runBackgroundStep }] of Object.entries(DATASETS)) {
    while (runBackgroundStep && !signal?.aborted) {
      try {
        const wasWorkPending = await runInTransaction(pool, runBackgroundStep);
        if (!wasWorkPending) break;
      } catch (error) {
        logger.error({ err: error, dataset }, 'A background step failed; retrying');
        await Promise.allSettled([sleep(pacing.retryDelayMs, undefined, { signal })]);
      }
    }
  }
}
