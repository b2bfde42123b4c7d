import { parseArgs } from 'node:util';
import { PROVIDER_IDS, type DatasetId } from '../../../src/domain/sources/Provider';
import type { Feed } from '../ingest/Feed';
import { listDatasets, type Endpoint } from '../providers/endpoint';
import { FEEDS } from '../registry';

const USAGE = 'Usage: npm run import -- <provider> <dataset> <file> [--area X] [--dry-run]';

export interface ImportArguments {
  endpoint: Endpoint;
  dataset: DatasetId;
  file: string;
  target: string | undefined;
  isDryRun: boolean;
}

function findEndpoint(
  feeds: readonly Feed[],
  provider: string,
  datasetName: string,
): Pick<ImportArguments, 'endpoint' | 'dataset'> {
  const endpoints = feeds
    .map((feed) => feed.endpoint)
    .filter((endpoint) => endpoint.provider === provider.toLowerCase());
  if (endpoints.length === 0) {
    throw new Error(`Unknown provider "${provider}": expected one of ${PROVIDER_IDS.join(', ')}`);
  }
  const candidates = endpoints.flatMap((endpoint) =>
    listDatasets(endpoint).map((dataset) => ({ endpoint, dataset })),
  );
  const match = candidates.find(({ dataset }) => dataset === datasetName.toLowerCase());
  if (match) return match;
  const datasets = candidates.map(({ dataset }) => dataset).join(', ');
  throw new Error(`Unknown dataset "${datasetName}" for ${provider}: expected one of ${datasets}`);
}

export function parseImportArguments(
  args: string[],
  feeds: readonly Feed[] = FEEDS,
): ImportArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { area: { type: 'string' }, 'dry-run': { type: 'boolean', default: false } },
  });
  const [provider, dataset, file, ...extraArguments] = positionals;
  if (!provider || !dataset || !file || extraArguments.length > 0) throw new Error(USAGE);
  return {
    ...findEndpoint(feeds, provider, dataset),
    file,
    target: values.area,
    isDryRun: values['dry-run'],
  };
}
