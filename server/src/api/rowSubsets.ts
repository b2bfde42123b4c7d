// Responses that hold a part of another response. They read no database, and are cached apart
// from the other responses, so that any number of subsets neither repeats nor evicts a build.
import { LRUCache } from 'lru-cache';
import { prepareRows, type Representation } from './buildResponse';
import { readSources, type PreparedResponse } from './preparedResponse';

const MAX_CACHED_SUBSETS = 256;

interface ParsedResponse {
  rows: Record<string, unknown>[];
  subsets: LRUCache<string, Promise<PreparedResponse>>;
}

/** An entry lives as long as its whole response does. */
const parsedResponses = new WeakMap<PreparedResponse, ParsedResponse>();

function parseResponse(whole: PreparedResponse): ParsedResponse {
  const parsed: ParsedResponse = parsedResponses.get(whole) ?? {
    rows: JSON.parse(whole.body.toString()),
    subsets: new LRUCache({ max: MAX_CACHED_SUBSETS }),
  };
  parsedResponses.set(whole, parsed);
  return parsed;
}

/** `whole` is an error or uncompressed JSON. `key` identifies the subset and its representation. */
export async function prepareSubset(
  whole: PreparedResponse,
  key: string,
  selectRows: (rows: ParsedResponse['rows']) => object[],
  representation: Representation,
): Promise<PreparedResponse> {
  if (whole.statusCode !== 200) return whole;
  const { rows, subsets } = parseResponse(whole);
  const subset =
    subsets.get(key) ?? prepareRows(selectRows(rows), readSources(whole), representation);
  subsets.set(key, subset);
  return subset;
}
