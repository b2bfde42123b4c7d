// A secondary dataset shares its feed's calls, failures and backfill. Its own rows in `feed_tasks`
// record only what the responses held for it.
import type { DatasetId } from '../../../src/domain/sources/Provider';
import type { Queryable } from '../database/pool';
import { listDatasets } from '../providers/endpoint';
import type { Feed } from './Feed';
import type { Call, FeedTask, TargetState } from './FeedTask';
import { readTargetStates, saveTask } from './taskStore';
import { applyResult, type CallResult } from './taskTransitions';

export interface DatasetState {
  feed: Feed;
  dataset: DatasetId;
  /** One for each of the feed's targets. */
  states: TargetState[];
}

/** The feed under whose name the tasks of `dataset` are stored. */
function toDatasetFeed(feed: Feed, dataset: DatasetId): Feed {
  return dataset === feed.endpoint.dataset
    ? feed
    : { ...feed, endpoint: { ...feed.endpoint, dataset } };
}

function mergeTasks(feedTask: FeedTask, datasetTask: FeedTask): FeedTask {
  const { succeededMs, newestMs, emptyCount } = datasetTask;
  const { problem } = feedTask.failureCount > 0 ? feedTask : datasetTask;
  return { ...feedTask, succeededMs, newestMs, emptyCount, problem };
}

/** One state for every dataset that `feeds` yield, in their order. */
export async function readDatasetStates(
  database: Queryable,
  feeds: readonly Feed[],
): Promise<DatasetState[]> {
  const entries = feeds.flatMap((feed) =>
    listDatasets(feed.endpoint).map((dataset) => ({
      feed,
      dataset,
      datasetFeed: toDatasetFeed(feed, dataset),
    })),
  );
  const storedStates = await readTargetStates(
    database,
    entries.map(({ datasetFeed }) => datasetFeed),
  );
  const selectStates = (feed: Feed): TargetState[] =>
    storedStates.filter((state) => state.feed === feed);

  return entries.map(({ feed, dataset, datasetFeed }) => {
    const datasetStates = selectStates(datasetFeed);
    const states = selectStates(feed).map((state, index) => ({
      ...state,
      current: mergeTasks(state.current, datasetStates[index]!.current),
      history: mergeTasks(state.history, datasetStates[index]!.history),
    }));
    return { feed, dataset, states };
  });
}

/** Records what the response to `call` held for one of its secondary datasets. */
export async function saveSecondaryResult(
  client: Queryable,
  call: Call,
  dataset: DatasetId,
  result: CallResult,
  nowMs: number,
): Promise<void> {
  const states = await readTargetStates(client, [toDatasetFeed(call.state.feed, dataset)]);
  const state = states.find(({ target }) => target === call.state.target)!;
  await saveTask(client, { ...call, state }, applyResult(state[call.kind], result, nowMs));
}
