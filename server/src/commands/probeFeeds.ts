import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy } from '../../../src/domain/shared/groupBy';
import type { DatasetId } from '../../../src/domain/sources/Provider';
import { selectBatches } from '../datasets/batch';
import { getRecentRange, isConfigured, type Feed } from '../ingest/Feed';
import { fetchResponse, type HttpResponse } from '../ingest/fetchResponse';
import type { IngestContext } from '../ingest/IngestContext';
import { requestBatches } from '../ingest/requestBatches';
import { getPauseMs } from '../ingest/retryAfter';
import { listDatasets, type ProviderRequest } from '../providers/endpoint';
import { redactSecrets } from '../secrets';
import { previewBatches } from '../datasets/previewBatches';

/** Germany has data in every feed, so an empty response for it is a failure. */
const PROBE_AREAS = ['DE', 'DE-LU', 'DE>FR'];

type ProbeContext = Pick<IngestContext, 'settings' | 'clock' | 'pacing'>;

export interface Probe {
  feed: Feed;
  dataset: DatasetId;
  target: string;
  outcome: 'ok' | 'failed' | 'not-configured';
  /** Whether a complete HTTP response arrived. Null if no request was sent. */
  isReachable: boolean | null;
  /** Null unless the response was decoded. */
  rows: object[] | null;
  problem: string | null;
}

/** One area stands for all. Targets that are not areas are separate documents, so each is read. */
function listProbeTargets({ endpoint }: Feed): readonly string[] {
  const area = endpoint.targets.find((target) => PROBE_AREAS.includes(target));
  return area ? [area] : endpoint.targets;
}

function repeatForDatasets(probe: Omit<Probe, 'dataset'>): Probe[] {
  return listDatasets(probe.feed.endpoint).map((dataset) => ({ ...probe, dataset }));
}

async function probeTarget(
  feed: Feed,
  target: string,
  { settings, clock, pacing }: ProbeContext,
): Promise<{ probes: Probe[]; pauseMs: number }> {
  let response: HttpResponse | undefined;
  async function sendRequests(requests: ProviderRequest[]): Promise<HttpResponse[]> {
    const responses: HttpResponse[] = [];
    for (const request of requests) {
      if (response) await sleep(pacing.getCallSpacingMs(feed.bucket));
      response = await fetchResponse(request, { timeoutMs: pacing.requestTimeoutMs });
      responses.push(response);
    }
    return responses;
  }

  try {
    const range = getRecentRange(feed, feed.currentDays, clock.now());
    const warnings: string[] = [];
    const batches = await requestBatches(feed.endpoint, range, {
      target,
      settings,
      sendRequests,
      logWarning: (message) => warnings.push(redactSecrets(message, settings)),
    });
    const probes = listDatasets(feed.endpoint).map((dataset): Probe => {
      const rows = previewBatches(selectBatches(batches, dataset), clock.now());
      const outcome = rows.length > 0 ? 'ok' : 'failed';
      const problem = rows.length > 0 ? warnings.join('; ') || null : 'The response holds no data';
      return { feed, dataset, target, outcome, isReachable: true, rows, problem };
    });
    return { probes, pauseMs: 0 };
  } catch (error) {
    const problem = redactSecrets((error as Error).message, settings);
    const isReachable = response !== undefined;
    return {
      probes: repeatForDatasets({
        feed,
        target,
        outcome: 'failed',
        isReachable,
        rows: null,
        problem,
      }),
      pauseMs: getPauseMs(feed.bucket, error, response, clock.now()),
    };
  }
}

/** Probes feeds that share a rate bucket one after another, and stops if the provider asks for a pause. */
async function probeBucket(feeds: Feed[], context: ProbeContext): Promise<Probe[]> {
  const probes: Probe[] = [];
  let delayMs = 0;
  let isPaused = false;
  for (const feed of feeds) {
    for (const target of listProbeTargets(feed)) {
      const unsentProbe = { feed, target, isReachable: null, rows: null };
      if (!isConfigured(feed, context.settings)) {
        const problem = `${feed.requiredSetting} is not set`;
        probes.push(...repeatForDatasets({ ...unsentProbe, outcome: 'not-configured', problem }));
      } else if (isPaused) {
        const problem = 'Skipped, because the provider asked for a pause';
        probes.push(...repeatForDatasets({ ...unsentProbe, outcome: 'failed', problem }));
      } else {
        await sleep(delayMs);
        const result = await probeTarget(feed, target, context);
        probes.push(...result.probes);
        delayMs = context.pacing.getCallSpacingMs(feed.bucket);
        isPaused = result.pauseMs > delayMs;
      }
    }
  }
  return probes;
}

/** Requests and decodes current data for each feed, within the providers' rate limits. */
export async function probeFeeds(feeds: readonly Feed[], context: ProbeContext): Promise<Probe[]> {
  const feedsByBucket = groupBy(feeds, (feed) => feed.bucket);
  const probesByBucket = await Promise.all(
    [...feedsByBucket.values()].map((bucketFeeds) => probeBucket(bucketFeeds, context)),
  );
  return probesByBucket.flat();
}
