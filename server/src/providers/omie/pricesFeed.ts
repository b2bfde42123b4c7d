import { groupBy } from '../../../../src/domain/shared/groupBy';
import type { Batch } from '../../datasets/batch';
import type { PriceBatch } from '../../datasets/prices/PriceBatch';
import { PRICE_SCHEDULE } from '../../datasets/prices/priceSchedule';
import type { Feed } from '../../ingest/Feed';
import type { Settings } from '../../settings';
import { ALL_AREAS, type Endpoint, type ProviderRequest } from '../endpoint';
import { buildUrl } from '../shared/url';
import { decodePrices } from './decodePrices';
import { OMIE_BUCKET, OMIE_FIRST_DAY, OMIE_TERMS, OMIE_ZONES } from './provider';

/** A reissue removes the day's earlier file. */
const REISSUE_VERSIONS = [2, 3];

function buildFileRequest(date: string, version: number, settings: Settings): ProviderRequest {
  const filename = `marginalpdbc_${date.replaceAll('-', '')}.${version}`;
  const query = { parents: 'marginalpdbc', filename };
  return { url: buildUrl(settings.OMIE_URL, '/es/file-download', query) };
}

/** One batch for each zone. A day that two responses hold counts once. */
function joinDailyPrices(batches: Batch[], problems: string[]): PriceBatch[] {
  const priceBatches = batches.filter((batch) => batch.dataset === 'prices');
  return [...groupBy(priceBatches, ({ zone }) => zone).values()].map((days, index) => {
    const pointsByStart = new Map(
      days.flatMap(({ points }) => points).map((point) => [point.startMs, point]),
    );
    const points = [...pointsByStart.values()].sort((a, b) => a.startMs - b.startMs);
    // The zones share their files, so only the first reports the refused ones.
    return { ...days[0]!, points, problems: index === 0 ? problems : [] };
  });
}

export const omiePrices: Endpoint = {
  provider: 'omie',
  dataset: 'prices',
  targets: [ALL_AREAS],
  areas: OMIE_ZONES,
  buildRequest: (_target, day, settings) => buildFileRequest(day.to, 1, settings),
  buildFallbackRequests: (_target, day, settings) =>
    REISSUE_VERSIONS.map((version) => buildFileRequest(day.to, version, settings)),
  decodeFallbackResponses(responses, context) {
    const newestFile = responses.findLast(({ status }) => status !== 404);
    return newestFile ? decodePrices(newestFile, context) : [];
  },
  decodeResponse: decodePrices,
  joinDailyBatches: joinDailyPrices,
};

export const omiePricesFeed: Feed = {
  ...PRICE_SCHEDULE,
  ...OMIE_TERMS,
  endpoint: omiePrices,
  bucket: OMIE_BUCKET,
  history: { ...PRICE_SCHEDULE.history, chunkDays: 8, firstDay: OMIE_FIRST_DAY },
};
