import { stringify, type ParsedUrlQueryInput } from 'node:querystring';

/** `path` is empty or starts with a slash. An array in `query` repeats its parameter. */
export function buildUrl(baseUrl: string, path: string, query: ParsedUrlQueryInput): string {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/$/, '') + path;
  url.search = stringify(query);
  return url.href;
}
