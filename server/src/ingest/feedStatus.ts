import type { FeedStatus } from '../../../src/domain/sources/FeedStatus';
import type { DatasetId, ProviderId } from '../../../src/domain/sources/Provider';
import { getWorstState, type FeedState } from '../../../src/domain/sources/providerState';
import type { Queryable } from '../database/pool';
import { ALL_AREAS } from '../providers/endpoint';
import type { Settings } from '../settings';
import { listMissingHistory } from './callRanges';
import { clipRanges } from './coverage';
import { isConfigured, type Feed } from './Feed';
import { describeFeedProblem } from './feedProblems';
import { FEEDS } from '../registry';
import { findLatest, type TargetState } from './FeedTask';
import { isCallOverdue, isDataOverdue } from './overdue';
import { readTargetStates } from './taskStore';

/** The datasets whose targets are single zones or countries. */
const PER_AREA_DATASETS: readonly DatasetId[] = ['prices', 'generation', 'gas'];

function formatInstant(instantMs: number | null): string | null {
  return instantMs === null ? null : new Date(instantMs).toISOString();
}

function getCurrentState(state: TargetState, nowMs: number): FeedState {
  const { current } = state;
  if (current.failureCount > 0 || isCallOverdue(state, nowMs)) return 'failing';
  return current.succeededMs === null ? 'loading' : 'ok';
}

function listOverdueAreas(feed: Feed, overdueTargets: string[]): string[] {
  const { dataset, targets } = feed.endpoint;
  if (dataset === 'flows' || PER_AREA_DATASETS.includes(dataset)) return overdueTargets;
  return overdueTargets.length === targets.length ? [ALL_AREAS] : [];
}

function assessFeed(
  feed: Feed,
  states: TargetState[],
  settings: Settings,
  nowMs: number,
): Pick<FeedStatus, 'state' | 'problem' | 'overdueAreas'> {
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
    overdueAreas: listOverdueAreas(feed, overdueTargets),
  };
}

function buildStatus(
  feed: Feed,
  states: TargetState[],
  settings: Settings,
  nowMs: number,
): FeedStatus {
  const tasks = states.flatMap((state) => [state.current, state.history]);
  const lastSuccessMs = findLatest(tasks.map((task) => task.succeededMs));
  return {
    provider: feed.endpoint.provider,
    dataset: feed.endpoint.dataset,
    credit: typeof feed.credit === 'string' ? feed.credit : feed.credit(lastSuccessMs ?? nowMs),
    licence: feed.licence,
    lastSuccessAt: formatInstant(lastSuccessMs),
    newestAt: formatInstant(findLatest(tasks.map((task) => task.newestMs))),
    ...assessFeed(feed, states, settings, nowMs),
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
  const states = await readTargetStates(database, feeds);
  return feeds.map((feed) => {
    const feedStates = states.filter((state) => state.feed === feed);
    return buildStatus(feed, feedStates, settings, nowMs);
  });
}

export interface AvailabilityQuery {
  dataset: DatasetId;
  /** Tells power flows from gas flows. Defaults to every provider of the dataset. */
  providers?: readonly ProviderId[];
  /** The bidding zone for prices, or the country (or `EU`) for generation and gas. */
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
): Promise<FeedState> {
  const feeds = FEEDS.filter(
    ({ endpoint }) =>
      endpoint.dataset === dataset && (providers?.includes(endpoint.provider) ?? true),
  );
  const target = PER_AREA_DATASETS.includes(dataset) ? area : undefined;
  const states = (await readTargetStates(database, feeds)).filter(
    (state) => target === undefined || state.target === target,
  );
  if (states.length === 0) return 'ok';

  const sources = feeds
    .filter((feed) => isConfigured(feed, settings))
    .map((feed) => states.filter((state) => state.feed === feed))
    .filter((feedStates) => feedStates.length > 0)
    .map((feedStates) => ({
      state: getWorstState(feedStates.map((state) => getStateOnDate(state, date, nowMs))),
      hasData: feedStates.some(({ current }) => current.newestMs !== null),
    }));
  if (sources.length === 0) return 'not-configured';
  // One working provider with data for the area settles the question, whatever the other's state.
  if (sources.some(({ state, hasData }) => state === 'ok' && hasData)) return 'ok';
  return getWorstState(sources.map(({ state }) => state));
}
