import autocannon from 'autocannon';

const REQUEST_TIMEOUT_SECONDS = 60;

/** A fixed number of requests, or with LOAD_SECONDS set, as many as fit in that time. */
const LOAD_LENGTH = process.env.LOAD_SECONDS
  ? { duration: Number(process.env.LOAD_SECONDS) }
  : { amount: 5000 };

interface LoadOptions {
  connections: number;
  getPath(requestIndex: number): string;
}

/** Sends requests to a loopback server as fast as it answers, and counts the responses by status. */
export async function generateLoad(url: string, { connections, getPath }: LoadOptions) {
  let requestCount = 0;
  const result = await autocannon({
    url,
    connections,
    ...LOAD_LENGTH,
    timeout: REQUEST_TIMEOUT_SECONDS,
    headers: { 'accept-encoding': 'gzip' },
    requests: [
      { setupRequest: (request: object) => ({ ...request, path: getPath(requestCount++) }) },
    ],
  });
  const statusCounts: Record<string, number> = Object.fromEntries(
    Object.entries<{ count: number }>(result.statusCodeStats).map(([status, { count }]) => [
      status,
      count,
    ]),
  );
  return {
    statusCounts,
    connectionErrorCount: result.errors as number,
    medianLatencyMs: result.latency.p50 as number,
    maxLatencyMs: result.latency.max as number,
  };
}
