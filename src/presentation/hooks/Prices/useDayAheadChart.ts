import { useMemo, useState } from 'react';
import { getMeanPrice, type MeanPrice } from '../../../domain/prices/prices';
import {
  getDayAheadSeries,
  listDayAheadMeans,
  type DayMeanPrice,
  type PriceSeries,
} from '../../../domain/prices/priceSeries';
import { HOUR_MS } from '../../../domain/time/durations';
import type { PriceBases, PriceMarks } from '../../components/molecules/Prices/PriceChart';
import { getShownRun } from '../../presenters/Planning/planLabels';
import { useMarketDate } from '../App/useMarketDate';
import { usePlan } from '../Planning/usePlan';
import type { DayAheadPrices } from './useDayAheadPrices';

interface DayAheadChart {
  wholesaleSeries: PriceSeries | null;
  /** Undefined without a tariff. */
  bases: PriceBases | undefined;
  basis: keyof PriceBases;
  chooseBasis(basis: keyof PriceBases): void;
  hasQuarters: boolean;
  stepMs: number;
  chooseStep(stepMs: number): void;
  /** The running hour, on `basis`. */
  hourPrice: MeanPrice | null;
  /** On `basis`. */
  dayMeans: DayMeanPrice[];
  marks: PriceMarks;
}

function usePriceMarks(dayAhead: DayAheadPrices): PriceMarks {
  const { quarterStartMs } = dayAhead;
  const { plan } = usePlan(dayAhead);
  const { startMs, endMs } = plan ? getShownRun(plan) : { startMs: null, endMs: null };
  return useMemo(
    () => ({ quarterStartMs, plannedRun: startMs === null ? null : { startMs, endMs } }),
    [quarterStartMs, startMs, endMs],
  );
}

/** The series of today and tomorrow, on the step and the price basis that the user chose. */
export function useDayAheadChart(dayAhead: DayAheadPrices): DayAheadChart {
  const { intervals, ownPrices, current } = dayAhead;
  const today = useMarketDate();
  const [chosenStepMs, chooseStep] = useState(HOUR_MS);
  const [chosenBasis, chooseBasis] = useState<keyof PriceBases>('own');
  const hasQuarters = intervals.some(({ startMs, endMs }) => endMs - startMs < HOUR_MS);
  const stepMs = hasQuarters ? chosenStepMs : HOUR_MS;
  const shownIntervals = ownPrices && chosenBasis === 'own' ? ownPrices.intervals : intervals;

  const wholesale = useMemo(
    () => getDayAheadSeries(intervals, today, stepMs),
    [intervals, today, stepMs],
  );
  const bases = useMemo(() => {
    const own = ownPrices && getDayAheadSeries(ownPrices.intervals, today, stepMs);
    return own && wholesale ? { own, wholesale } : undefined;
  }, [ownPrices, wholesale, today, stepMs]);
  const dayMeans = useMemo(() => {
    if (!wholesale?.dates.includes(today)) return [];
    // While the chart holds today alone, its own average is today's.
    return listDayAheadMeans(shownIntervals, today).slice(wholesale.dates.length > 1 ? 0 : 1);
  }, [wholesale, shownIntervals, today]);

  return {
    wholesaleSeries: wholesale,
    bases,
    basis: ownPrices ? chosenBasis : 'wholesale',
    chooseBasis,
    hasQuarters,
    stepMs,
    chooseStep,
    hourPrice: getMeanPrice(shownIntervals, current.hour),
    dayMeans,
    marks: usePriceMarks(dayAhead),
  };
}
