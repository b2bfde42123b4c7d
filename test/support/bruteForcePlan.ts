// A reference planner that shares no code with the real one. It sums each run minute by minute.
import type { PriceInterval } from '../../src/domain/prices/prices';

const MINUTE_MS = 60_000;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** The sum of cents per MWh times seconds, or null where a minute has no price. */
function sumRun(prices: readonly PriceInterval[], startMs: number, endMs: number): number | null {
  let sum = 0;
  for (let minuteMs = startMs; minuteMs < endMs; minuteMs += MINUTE_MS) {
    const price = prices.find((row) => row.startMs <= minuteMs && minuteMs < row.endMs);
    if (!price) return null;
    sum += Math.round(price.eurPerMWh * 100) * (Math.min(MINUTE_MS, endMs - minuteMs) / 1000);
  }
  return sum;
}

/** `nowMs` is a whole minute, and each price has at most two decimals. */
export function findCheapestRunByBruteForce(
  prices: readonly PriceInterval[],
  nowMs: number,
  latestEndMs: number,
  durationMs: number,
): { startMs: number; meanEurPerMWh: number } | null {
  let best: { startMs: number; sum: number } | null = null;
  for (let startMs = nowMs; startMs + durationMs <= latestEndMs; startMs += MINUTE_MS) {
    if (startMs !== nowMs && startMs % QUARTER_HOUR_MS !== 0) continue;
    const sum = sumRun(prices, startMs, startMs + durationMs);
    if (sum !== null && (!best || sum < best.sum)) best = { startMs, sum };
  }
  return best && { startMs: best.startMs, meanEurPerMWh: best.sum / 100 / (durationMs / 1000) };
}
