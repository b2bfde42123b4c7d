import type { FeedContract } from '../../ingest/support/feedContracts';
import type { SampleResponse } from '../support/sampleResponses';

/** What the tests that run for every feed need from one provider. */
export interface ProviderCases {
  /** By feed name, such as `gie gas`. */
  contracts: Record<string, FeedContract>;
  /** A valid response for every decoder and every format that it reads. Each is also fuzzed. */
  samples: SampleResponse[];
  /** Each must be refused within a small heap. */
  oversizedResponses: [
    description: string,
    feed: string,
    buildBody: () => unknown,
    message: RegExp,
  ][];
}
