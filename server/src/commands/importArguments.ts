import { parseArgs } from 'node:util';
import { PROVIDER_IDS } from '../../../src/domain/sources/Provider';
import { FEEDS } from '../registry';
import type { Endpoint } from '../providers/endpoint';

const USAGE = 'Usage: npm run import -- <provider> <dataset> <file> [--area X] [--dry-run]';

export interface ImportArguments {
  endpoint: Endpoint;
  file: string;
  target: string | undefined;
  isDryRun: boolean;
}

function findEndpoint(provider: string, dataset: string): Endpoint {
  const endpoints = FEEDS.map((feed) => feed.endpoint).filter(
    (endpoint) => endpoint.provider === provider.toLowerCase(),
  );
  if (endpoints.length === 0) {
    throw new Error(`Unknown provider "${provider}": expected one of ${PROVIDER_IDS.join(', ')}`);
  }
  const match = endpoints.find((endpoint) => endpoint.dataset === dataset.toLowerCase());
  if (match) return match;
  const datasets = endpoints.map((endpoint) => endpoint.dataset).join(', ');
  throw new Error(`Unknown dataset "${dataset}" for ${provider}: expected one of ${datasets}`);
}

export function parseImportArguments(args: string[]): ImportArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { area: { type: 'string' }, 'dry-run': { type: 'boolean', default: false } },
  });
  const [provider, dataset, file, ...extraArguments] = positionals;
  if (!provider || !dataset || !file || extraArguments.length > 0) throw new Error(USAGE);
  return {
    endpoint: findEndpoint(provider, dataset),
    file,
    target: values.area,
    isDryRun: values['dry-run'],
  };
}
