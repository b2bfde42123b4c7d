import type { Country } from '../../../src/domain/places/Country';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/durations';
import type { TimeSpan } from '../../../src/domain/time/marketTime';
import { GENERATION_GAP, LAGGING_SERIES, LATE_GENERATION, PARTIAL_GENERATION } from './anomalies';
import { createDispatchModel, type Dispatch } from './dispatch';
import { clipToHistory, HOURLY_GENERATION_UNTIL_MS, RETIRED_SERIES } from './history';
import { roundTo } from './math';
import type { SampleContext } from './SampleContext';
import { listIntervalStarts, truncateSpan, type SampleSeries } from './SampleSeries';
import { getMeanOutput, TECHNOLOGIES, type Technology } from './technologies';

const QUARTER_HOURLY_COUNTRIES = new Set(['AT', 'DE', 'FR', 'NL']);

/** Where solar goes unreported, the shares of it that are filed as solar and as "other". */
const MISFILED_SOLAR_SHARES = { solar: 0.02, other: 0.6 };

export interface SampleGeneration {
  outputs: Map<Technology, SampleSeries>;
  /** Consumption by pumped storage, as a positive number. Null where there is none. */
  pumping: SampleSeries | null;
  load: SampleSeries;
}

function isInGap(country: Country, instantMs: number): boolean {
  if (country.code !== GENERATION_GAP.country) return false;
  const instant = new Date(instantMs);
  return (
    instant.getUTCDay() === GENERATION_GAP.utcWeekday &&
    GENERATION_GAP.utcHours.includes(instant.getUTCHours())
  );
}

function getReportedShare(country: Country, instantMs: number): number {
  const isPartial =
    country.code === PARTIAL_GENERATION.country &&
    PARTIAL_GENERATION.utcHours.includes(new Date(instantMs).getUTCHours());
  return isPartial ? PARTIAL_GENERATION.reportedShare : 1;
}

function getReportedOutput(
  country: Country,
  technology: Technology,
  { outputMw }: Dispatch,
): number {
  if (country.unreportedWhen === 'always') {
    if (technology === 'solar') return outputMw.solar * MISFILED_SOLAR_SHARES.solar;
    if (technology === 'other')
      return outputMw.other + outputMw.solar * MISFILED_SOLAR_SHARES.other;
  }
  return outputMw[technology];
}

function getRetiredOutput(startMs: number): number | null {
  if (startMs >= RETIRED_SERIES.removalMs) return null;
  return startMs < RETIRED_SERIES.shutdownMs ? RETIRED_SERIES.outputMw : 0;
}

/** Generation in MW, as far as a provider that runs `providerLagMs` behind has published it. */
export function getSampleGeneration(
  country: Country,
  span: TimeSpan,
  providerLagMs: number,
  { seed, nowMs }: SampleContext,
): SampleGeneration {
  const lagMs = country.code === LATE_GENERATION.country ? LATE_GENERATION.lagMs : providerLagMs;
  const isQuarterHourly =
    QUARTER_HOURLY_COUNTRIES.has(country.code) && span.endMs > HOURLY_GENERATION_UNTIL_MS;
  const stepMs = isQuarterHourly ? 15 * MINUTE_MS : HOUR_MS;
  const publishedSpan = truncateSpan(clipToHistory(country.code, span), nowMs - lagMs);
  const startsMs = listIntervalStarts(publishedSpan, stepMs);
  const getDispatch = createDispatchModel(seed, country);
  const intervals = startsMs.map((startMs) => ({
    endMs: startMs + stepMs,
    reportedShare: getReportedShare(country, startMs),
    dispatch: isInGap(country, startMs) ? null : getDispatch(startMs + stepMs / 2),
  }));

  function buildSeries(
    selectValue: (dispatch: Dispatch, reportedShare: number) => number,
    extraLagMs = 0,
  ): SampleSeries {
    const values = intervals.map(({ endMs, reportedShare, dispatch }) =>
      dispatch && endMs <= nowMs - lagMs - extraLagMs
        ? roundTo(selectValue(dispatch, reportedShare), 1)
        : null,
    );
    return { stepMs, startsMs, values };
  }

  function buildOutputSeries(technology: Technology): SampleSeries {
    const endsEarly =
      country.code === LAGGING_SERIES.country && LAGGING_SERIES.technologies.includes(technology);
    return buildSeries(
      (dispatch, reportedShare) => getReportedOutput(country, technology, dispatch) * reportedShare,
      endsEarly ? LAGGING_SERIES.extraLagMs : 0,
    );
  }

  const meanOutput = getMeanOutput(country.code);
  const technologies = TECHNOLOGIES.filter((technology) => meanOutput[technology] > 0);
  const outputs = new Map(
    technologies.map((technology) => [technology, buildOutputSeries(technology)]),
  );
  if (country.code === RETIRED_SERIES.country && span.startMs < RETIRED_SERIES.removalMs) {
    outputs.set(RETIRED_SERIES.technology, {
      stepMs,
      startsMs,
      values: startsMs.map(getRetiredOutput),
    });
  }
  return {
    outputs,
    pumping: meanOutput.pumpedStorage > 0 ? buildSeries(({ pumpingMw }) => pumpingMw) : null,
    load: buildSeries(({ loadMw }) => loadMw),
  };
}
