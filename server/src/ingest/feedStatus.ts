import type { FeedStatus } from '../../../src/domain/sources/FeedStatus';
import type { DatasetId, ProviderId } from '../../../src/domain/sources/Provider';
import { getWorstState, type FeedState } from '../../../src/domain/sources/providerState';
import type { Queryable } from '../database/pool';
import { getDataset } from '../datasets/batch';
import { ALL_AREAS, listDatasets } from '../providers/endpoint';
import type { Settings } from '../settings';
import { listMissingHistory } from './callRanges';
import { clipRanges } from './coverage';
import { readDatasetStates, type DatasetState } from './datasetStates';
import { isConfigured, type Feed } from './Feed';
import { describeFeedProblem } from './feedProblems';
import { FEEDS } from '../registry';
import { findLatest, getNewestMs, type TargetState } from './FeedTask';
import { isCallOverdue, isDataOverdue } from './overdue';

function formatInstant(instantMs: number | null): string | null {
  return instantMs === null ? null : new Date(instantMs).toISOString();
}

function getCurrentState(state: TargetState, nowMs: number): FeedState {
  const { current } = state;
  if (current.failureCount > 0 || isCallOverdue(state, nowMs)) return 'failing';
  return current.succeededMs === null ? 'loading' : 'ok';
}

function listTargetAreas({ endpoint }: Feed, target: string): readonly string[] {
  return endpoint.areas ?? [target];
}

function listOverdueAreas(
  { feed, dataset, states }: DatasetState,
  overdueTargets: string[],
): string[] {
  if (getDataset(dataset).targetKind !== 'document') {
    return overdueTargets.flatMap((target) => listTargetAreas(feed, target));
  }
  return overdueTargets.length === states.length ? [ALL_AREAS] : [];
}

/** Leaves out the optional targets that have answered and never had data, unless that is all of them. */
function selectExpectedStates({ feed, states }: DatasetState): TargetState[] {
  if (!feed.hasOptionalTargets) return states;
  const expectedStates = states.filter(
    (state) => getNewestMs(state) !== null || state.current.succeededMs === null,
  );
  return expectedStates.length > 0 ? expectedStates : states;
}

function assessFeed(
  datasetState: DatasetState,
  settings: Settings,
  nowMs: number,
): Pick<FeedStatus, 'state' | 'problem' | 'overdueAreas'> {
  const { feed } = datasetState;
  const states = selectExpectedStates(datasetState);
  if (!isConfigured(feed, settings)) {
    return {
      state: 'not-configured',
      problem: `${feed.requiredSetting} is not set`,
      overdueAreas: [],
    };
  }
  const overdueTargets = states
    .filter((state) => isDataOverdue(state, nowMs) || isCallOverdue(state, nowMs))
    .map(({ target }) => target);
  const isOverdueEverywhere = overdueTargets.length === states.length;
  return {
    state: isOverdueEverywhere
      ? 'failing'
      : getWorstState(states.map((state) => getCurrentState(state, nowMs))),
    problem: describeFeedProblem(states, nowMs),
    overdueAreas: listOverdueAreas(datasetState, overdueTargets),
  };
}

function buildStatus(datasetState: DatasetState, settings: Settings, nowMs: number): FeedStatus {
  const { feed, states } = datasetState;
  const tasks = states.flatMap((state) => [state.current, state.history]);
  const lastSuccessMs = findLatest(tasks.map((task) => task.succeededMs));
  return {
    provider: feed.endpoint.provider,
    dataset: datasetState.dataset,
    credit: typeof feed.credit === 'string' ? feed.credit : feed.credit(lastSuccessMs ?? nowMs),
    licence: feed.licence,
    lastSuccessAt: formatInstant(lastSuccessMs),
    newestAt: formatInstant(findLatest(tasks.map((task) => task.newestMs))),
    ...assessFeed(datasetState, settings, nowMs),
  };
}

/**
 * A feed is `failing` while the last current call of any target has failed, while no worker makes
 * its calls, or while every target is overdue. It is `loading` until every target has answered
 * once. A failing backfill shows only in `problem`.
 */
export async function readFeedStatuses(
  database: Queryable,
  settings: Settings,
  nowMs: number,
  feeds: readonly Feed[] = FEEDS,
): Promise<FeedStatus[]> {
  const datasetStates = await readDatasetStates(database, feeds);
  return datasetStates.map((datasetState) => buildStatus(datasetState, settings, nowMs));
}

export interface AvailabilityQuery {
  dataset: DatasetId;
  /** Defaults to every provider of the dataset. */
  providers?: readonly ProviderId[];
  /** The bidding zone, country or `EU`, for a dataset whose targets are areas. */
  area?: string;
  /** The newest day asked for, so that a day which backfill has not reached counts as loading. */
  date?: string;
}

function getStateOnDate(state: TargetState, date: string | undefined, nowMs: number): FeedState {
  const currentState = getCurrentState(state, nowMs);
  if (currentState !== 'ok' || date === undefined) return currentState;
  const day = { from: date, to: date };
  if (clipRanges(listMissingHistory(state, nowMs), day).length === 0) return 'ok';
  const [gap] = clipRanges(state.history.gaps, day);
  if (gap) return gap.problem === null ? 'ok' : 'failing';
  return state.history.failureCount > 0 ? 'failing' : 'loading';
}

/**
 * Explains a query that found no stored rows. `ok` means that no such data exists, so the answer is
 * `[]`. Any other state calls for a 503.
 */
export async function readAvailability(
  database: Queryable,
  settings: Settings,
  { dataset, providers, area, date }: AvailabilityQuery,
  nowMs: number,
  feeds: readonly Feed[] = FEEDS,
): Promise<FeedState> {
  const datasetFeeds = feeds.filter(
    ({ endpoint }) =>
      listDatasets(endpoint).includes(dataset) && (providers?.includes(endpoint.provider) ?? true),
  );
  const target = getDataset(dataset).targetKind === 'area' ? area : undefined;
  const candidates = (await readDatasetStates(database, datasetFeeds))
    .filter((datasetState) => datasetState.dataset === dataset)
    .map(({ feed, states }) => ({
      feed,
      states: states.filter(
        (state) => target === undefined || listTargetAreas(feed, state.target).includes(target),
      ),
    }))
    .filter(({ states }) => states.length > 0);
  if (candidates.length === 0) return 'ok';

  const sources = candidates
    .filter(({ feed }) => isConfigured(feed, settings))
    .map(({ states }) => ({
      state: getWorstState(states.map((state) => getStateOnDate(state, date, nowMs))),
      hasData: states.some(({ current }) => current.newestMs !== null),
    }));
  if (sources.length === 0) return 'not-configured';
  // One working provider with data for the area settles the question, whatever the other's state.
  if (sources.some(({ state, hasData }) => state === 'ok' && hasData)) return 'ok';
  return getWorstState(sources.map(({ state }) => state));
}
