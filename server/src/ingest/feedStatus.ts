import type { FeedStatus } from '../../../src/domain/sources/FeedStatus';
import type { DatasetId, ProviderId } from '../../../src/domain/sources/Provider';
import type { FeedState } from '../../../src/domain/sources/providerState';
import type { Queryable } from '../database/pool';
import type { Settings } from '../settings';
import { listMissingHistory } from './callRanges';
import { isConfigured, type Feed } from './Feed';
import { FEEDS } from './feeds';
import { isHealthy, type TargetState } from './FeedTask';
import { readTargetStates } from './taskStore';
import { findLatest } from './taskTransitions';

/** The datasets whose targets are single zones or countries. */
const PER_AREA_DATASETS: readonly DatasetId[] = ['prices', 'generation', 'gas'];

function formatInstant(instantMs: number | null): string | null {
  return instantMs === null ? null : new Date(instantMs).toISOString();
}

function getCurrentState({ current }: TargetState): FeedState {
  if (current.failureCount > 0) return 'failing';
  return current.succeededMs === null ? 'loading' : 'ok';
}

function getWorstState(states: FeedState[]): FeedState {
  if (states.includes('failing')) return 'failing';
  return states.includes('loading') ? 'loading' : 'ok';
}

/** Names the first failing target, current calls before backfill, and counts the others. */
function describeProblems(states: TargetState[]): string | null {
  // Not a failure, but more likely a wrong address or a changed query than a lack of data.
  if (states.every(({ current }) => isHealthy(current) && current.emptyCount > 0)) {
    return 'The provider answers every request with "no data"';
  }
  const [firstProblem, ...otherProblems] = [
    ...states.map(({ target, current }) => ({ label: target, problem: current.problem })),
    ...states.map(({ target, history }) => ({
      label: `${target} backfill`,
      problem: history.problem,
    })),
  ].filter(({ problem }) => problem !== null);
  if (!firstProblem) return null;
  const suffix = otherProblems.length > 0 ? ` (and ${otherProblems.length} more failing)` : '';
  return `${firstProblem.label}: ${firstProblem.problem}${suffix}`;
}

function buildStatus(
  feed: Feed,
  states: TargetState[],
  settings: Settings,
  nowMs: number,
): FeedStatus {
  const tasks = states.flatMap((state) => [state.current, state.history]);
  const lastSuccessMs = findLatest(tasks.map((task) => task.succeededMs));
  const hasSetting = isConfigured(feed, settings);
  return {
    provider: feed.endpoint.provider,
    dataset: feed.endpoint.dataset,
    credit: typeof feed.credit === 'string' ? feed.credit : feed.credit(lastSuccessMs ?? nowMs),
    licence: feed.licence,
    state: hasSetting ? getWorstState(states.map(getCurrentState)) : 'not-configured',
    lastSuccessAt: formatInstant(lastSuccessMs),
    newestAt: formatInstant(findLatest(tasks.map((task) => task.newestMs))),
    problem: hasSetting ? describeProblems(states) : `${feed.requiredSetting} is not set`,
  };
}

/**
 * A feed is `failing` while the last current call of any target has failed, and `loading` until
 * every target has answered once. A failing backfill shows only in `problem`.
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
  const currentState = getCurrentState(state);
  if (currentState !== 'ok' || date === undefined) return currentState;
  const isMissing = listMissingHistory(state, nowMs).some(
    ({ from, to }) => from <= date && date <= to,
  );
  if (!isMissing) return 'ok';
  if (state.history.failureCount > 0) return 'failing';
  return state.history.emptyCount > 0 ? 'ok' : 'loading';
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
