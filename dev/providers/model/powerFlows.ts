import { POWER_BORDERS } from '../../../src/domain/places/powerBorders';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/durations';
import type { TimeSpan } from '../../../src/domain/time/marketTime';
import { MISSING_POWER_BORDER } from './anomalies';
import { createNoise } from './noise';
import type { SampleContext } from './SampleContext';
import { listIntervalStarts, truncateSpan, type SampleSeries } from './SampleSeries';

export const POWER_FLOW_STEP_MS = HOUR_MS;

/** Rough mean net flows in MW, by exporter and importer. Other borders are balanced. */
const MEAN_EXPORTS: Record<string, Record<string, number>> = {
  AT: { CH: 350, HU: 550, IT: 220, SI: 400 },
  BE: { DE: 150, GB: 400, LU: 40 },
  BG: { GR: 250, MK: 200, RS: 180, TR: 70 },
  CH: { IT: 2200 },
  CZ: { AT: 950, SK: 850 },
  DE: { AT: 1100, CH: 650, CZ: 300, LU: 430, PL: 750 },
  DK: { DE: 1050, GB: 400, NL: 150 },
  EE: { LV: 280 },
  ES: { PT: 1000 },
  FI: { EE: 600 },
  FR: { BE: 1400, CH: 1300, DE: 1750, ES: 400, GB: 2100, IT: 2300 },
  GB: { IE: 450 },
  HU: { HR: 300, RO: 350, RS: 200, UA: 350 },
  IT: { GR: 100, MT: 110 },
  LV: { LT: 200 },
  ME: { IT: 320 },
  NL: { BE: 350, DE: 550, GB: 200 },
  NO: { DE: 700, DK: 650, GB: 800, NL: 350 },
  PL: { CZ: 550, SK: 350, UA: 120 },
  RO: { MD: 250 },
  SE: { DE: 300, DK: 700, FI: 750, LT: 400, NO: 250, PL: 320 },
  SI: { HR: 220, IT: 420 },
  SK: { HU: 1250, UA: 180 },
};

/** The neighbours whose flows with the area are reported. */
export function listReportedNeighbours(area: string): string[] {
  return POWER_BORDERS.map(({ areaA, areaB }) => [areaA, areaB])
    .filter((ends) => ends.includes(area))
    .filter((ends) => !ends.every((end) => MISSING_POWER_BORDER.includes(end)))
    .flatMap((ends) => ends.filter((end) => end !== area));
}

/** The net flow in whole MW, which is negative while power runs from `toArea` to `fromArea`. */
export function getSampleNetFlow(
  { fromArea, toArea }: { fromArea: string; toArea: string },
  span: TimeSpan,
  providerLagMs: number,
  { seed, nowMs }: SampleContext,
): SampleSeries {
  const meanMw = (MEAN_EXPORTS[fromArea]?.[toArea] ?? 0) - (MEAN_EXPORTS[toArea]?.[fromArea] ?? 0);
  const border = [fromArea, toArea].sort().join('-');
  const swingMw = (fromArea < toArea ? 1 : -1) * (60 + 27 * Math.sqrt(Math.abs(meanMw)));
  const getSlowSwing = createNoise(seed, `flow-slow/${border}`, 2.7 * DAY_MS);
  const getFastSwing = createNoise(seed, `flow-fast/${border}`, 5 * HOUR_MS);
  const publishedSpan = truncateSpan(span, nowMs - providerLagMs);
  const startsMs = listIntervalStarts(publishedSpan, POWER_FLOW_STEP_MS);
  const values = startsMs.map((startMs) =>
    Math.trunc(meanMw + swingMw * (0.7 * getSlowSwing(startMs) + getFastSwing(startMs))),
  );
  return { stepMs: POWER_FLOW_STEP_MS, startsMs, values };
}
