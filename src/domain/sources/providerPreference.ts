import type { ProviderId } from './Provider';
import { HOUR_MS } from '../time/durations';
import { countMinutes } from '../time/marketTime';

/** The providers of generation and power flows, the preferred one first. */
export const POWER_PROVIDERS: readonly ProviderId[] = ['entsoe', 'energy-charts'];

const MAX_LAG_MS = 3 * HOUR_MS;
const MIN_RELATIVE_COVERAGE = 0.95;

export interface ProviderCoverage {
  provider: ProviderId;
  /** The time that the provider reports inside the range. */
  coveredMinutes: number;
  reportedUntilMs: number;
}

/**
 * The one provider to serve a range from. A provider covers the range if it reports at least 95%
 * as much as the best one, not counting a lag of up to three hours. Among those that do, ENTSO-E
 * is preferred unless it lags by more.
 */
export function chooseProvider<Candidate extends ProviderCoverage>(
  candidates: readonly Candidate[],
  rangeStartMs: number,
): Candidate | undefined {
  const lagLimitMs = Math.max(...candidates.map((each) => each.reportedUntilMs)) - MAX_LAG_MS;
  const getCoverage = ({ coveredMinutes, reportedUntilMs }: Candidate): number =>
    coveredMinutes /
    countMinutes({ startMs: rangeStartMs, endMs: Math.max(reportedUntilMs, lagLimitMs) });

  const minCoverage = MIN_RELATIVE_COVERAGE * Math.max(...candidates.map(getCoverage));
  const covering = candidates
    .filter((candidate) => getCoverage(candidate) >= minCoverage)
    .sort((a, b) => POWER_PROVIDERS.indexOf(a.provider) - POWER_PROVIDERS.indexOf(b.provider));
  return covering.find((candidate) => candidate.reportedUntilMs >= lagLimitMs) ?? covering[0];
}
