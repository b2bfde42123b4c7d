import type { DatasetId } from '../../../src/domain/sources/Provider';
import type { Queryable } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import type { Logger } from '../logger';
import type { ProviderRequest } from '../providers/endpoint';
import { ProviderError } from '../providers/ProviderError';
import { redactSecrets } from '../secrets';
import { getBatchTopic, selectBatches, type Batch } from '../datasets/batch';
import { lockTopics } from '../datasets/changes';
import { writeBatches } from '../datasets/writeBatches';
import { pauseBucket } from './bucketStore';
import { isBeforeDeliveredHistory, listHistoryRanges } from './callRanges';
import { compactOldDays } from './compactOldDays';
import { saveSecondaryResult } from './datasetStates';
import { getFeedName } from './Feed';
import type { Call } from './FeedTask';
import { fetchBatches } from './fetchBatches';
import { fetchResponse, type HttpResponse } from './fetchResponse';
import type { IngestContext } from './IngestContext';
import { getPauseMs } from './retryAfter';
import { saveTask } from './taskStore';
import {
  applyFailure,
  applyStartOfHistory,
  applySuccess,
  type CallResult,
} from './taskTransitions';

/** How a provider can answer for days before its start of history. */
const REJECTION_STATUSES = [400, 404, 422];

/** Commits a response's rows together with its task's new state. */
async function recordSuccess(context: IngestContext, call: Call, batches: Batch[]): Promise<void> {
  const { pool, settings, clock, logger } = context;
  const { endpoint } = call.state.feed;
  const nowMs = clock.now();

  async function writeDataset(client: Queryable, dataset: DatasetId): Promise<CallResult> {
    const datasetBatches = selectBatches(batches, dataset);
    const written = await writeBatches(client, endpoint.provider, datasetBatches, nowMs);
    const newestMs = written.newestAt === null ? null : Date.parse(written.newestAt);
    const problem = redactSecrets(written.problems.join('; '), settings) || null;
    return { ...written, batches: datasetBatches, newestMs, problem };
  }

  const { rowCount, task } = await runInTransaction(pool, async (client) => {
    // All at once, because two endpoints can write the same datasets in opposite orders.
    await lockTopics(client, batches.map(getBatchTopic));
    const result = await writeDataset(client, endpoint.dataset);
    const nextTask = applySuccess(call, result, nowMs);
    await saveTask(client, call, nextTask);

    for (const dataset of endpoint.secondaryDatasets ?? []) {
      await saveSecondaryResult(client, call, dataset, await writeDataset(client, dataset), nowMs);
    }
    await compactOldDays(client, call, nowMs);
    return { rowCount: result.rowCount, task: nextTask };
  });

  if (task.problem) logger.warn({ problem: task.problem }, 'Stored a response that has a problem');
  if (call.kind === 'history') {
    const remainingCallCount = listHistoryRanges({ ...call.state, history: task }, nowMs).length;
    logger.info({ rowCount, remainingCallCount }, 'Backfill progress');
  } else {
    logger.debug({ rowCount }, 'Stored current data');
  }
}

/** The message of the result is stored and published. Any other error's detail is only logged. */
function toPublicError({ settings, logger }: IngestContext, error: unknown): ProviderError {
  if (error instanceof ProviderError) {
    return new ProviderError(error.kind, redactSecrets(error.message, settings));
  }
  logger.error({ err: error }, 'Unexpected error in a feed call');
  return new ProviderError('transient', 'The response could not be processed; see the server log');
}

async function recordFailure(
  context: IngestContext,
  call: Call,
  error: ProviderError,
  response: HttpResponse | undefined,
): Promise<void> {
  const { pool, clock, pacing, logger } = context;
  const { bucket } = call.state.feed;
  const nowMs = clock.now();
  const isRejection =
    error.kind !== 'rate-limited' && response && REJECTION_STATUSES.includes(response.status);
  if (isRejection && isBeforeDeliveredHistory(call)) {
    logger.info({ status: response.status }, 'The range is probably before the start of history');
    await saveTask(pool, call, applyStartOfHistory(call, nowMs));
    return;
  }
  logger.warn({ problem: error.message, status: response?.status }, 'Feed call failed');

  const pauseMs = getPauseMs(bucket, error, response, nowMs);
  if (pauseMs > 0) await pauseBucket(pool, bucket, nowMs + pauseMs);
  await saveTask(pool, call, applyFailure(call, error, pacing, nowMs));
}

function createCallLogger(logger: Logger, { state, kind, range }: Call): Logger {
  return logger.child({ feed: getFeedName(state.feed), target: state.target, kind, ...range });
}

/**
 * Makes a claimed call and records its outcome. If `signal` aborts the request, the task is released
 * and stays due. Rejects only when PostgreSQL cannot be written to; the task's lease then expires.
 */
export async function runCall(
  workerContext: IngestContext,
  call: Call,
  signal?: AbortSignal,
): Promise<void> {
  const context = { ...workerContext, logger: createCallLogger(workerContext.logger, call) };
  const { pool, clock, pacing } = context;
  const responses: HttpResponse[] = [];
  async function sendRequest(request: ProviderRequest): Promise<HttpResponse> {
    const response = await fetchResponse(request, { timeoutMs: pacing.requestTimeoutMs, signal });
    responses.push(response);
    return response;
  }

  try {
    await recordSuccess(context, call, await fetchBatches(context, call, sendRequest, signal));
  } catch (error) {
    const refusal =
      responses.find(({ retryAfter }) => retryAfter) ??
      responses.find(({ status }) => status >= 400);
    if (signal?.aborted && !refusal) {
      await saveTask(pool, call, { ...call.state[call.kind], dueMs: clock.now() });
    } else {
      await recordFailure(context, call, toPublicError(context, error), refusal);
    }
  }
}
