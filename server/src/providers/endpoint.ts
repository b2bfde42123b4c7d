import type { DatasetId, ProviderId } from '../../../src/domain/sources/Provider';
import type { DateRange } from '../../../src/domain/time/calendar';
import type { Settings } from '../settings';
import type { Batch } from '../datasets/batch';

/** The only target of an endpoint whose response covers every area. */
export const ALL_AREAS = 'all';

/** An HTTP GET. Secrets go in `headers`, never in `url`. */
export interface ProviderRequest {
  url: string;
  headers?: Record<string, string>;
}

export interface ProviderResponse {
  /** Null for a saved file, where only the body can tell an error from data. */
  status: number | null;
  body: Buffer;
}

export interface DecodeContext {
  /** The target that was requested, or the `--area` of an import. */
  target?: string;
  /** Reports something that was skipped, such as an unknown series name. */
  logWarning(message: string): void;
}

/** How to ask one provider for one kind of document, and how to read the response. It performs no I/O. */
export interface Endpoint {
  provider: ProviderId;
  /** The dataset that names the feed, and whose rows decide its schedule and backfill. */
  dataset: DatasetId;
  /** Other datasets that the same response yields. They cause no request of their own. */
  secondaryDatasets?: readonly DatasetId[];
  /** What one request covers: a zone, a country, one direction of a border, or everything. */
  targets: readonly string[];
  /** What the target `ALL_AREAS` covers, where that is only some of the dataset's areas. */
  areas?: readonly string[];
  /** `range` is in whole Central European days, or in gas days. */
  buildRequest(target: string, range: DateRange, settings: Settings): ProviderRequest;
  /**
   * A second way to ask for the same data, sent when the response to `buildRequest` gave no batches.
   * Empty where the target has none.
   */
  buildFallbackRequests?(target: string, range: DateRange, settings: Settings): ProviderRequest[];
  /** Replaces that condition. The main response's `batches` are kept if the fallback gives none. */
  needsFallback?(batches: readonly Batch[]): boolean;
  /** Decodes their responses together, in the order of the requests. By default each is decoded alone. */
  decodeFallbackResponses?(responses: readonly ProviderResponse[], context: DecodeContext): Batch[];
  /** Gives no batches for "no data", and throws a `ProviderError` for any other failure. */
  decodeResponse(response: ProviderResponse, context: DecodeContext): Batch[] | Promise<Batch[]>;
  /**
   * Set where a response holds one day. A call then requests each day of its range in turn, and this
   * joins their batches. `problems` describes the days whose response was refused.
   */
  joinDailyBatches?(batches: Batch[], problems: string[]): Batch[];
}

export function listDatasets({ dataset, secondaryDatasets = [] }: Endpoint): DatasetId[] {
  return [dataset, ...secondaryDatasets];
}
