import once from 'lodash/once';
import { useMemo } from 'react';
import {
  createGenerationQuery,
  type PowerPeriod,
  type PowerRange,
} from '../../../application/queries/generation';
import {
  getGenerationHistory,
  getHourlyGeneration,
  getMonthlyGeneration,
  type GenerationHistory,
} from '../../../domain/generation/generationHistory';
import type { GenerationSample } from '../../../domain/generation/GenerationSample';
import type { Country } from '../../../domain/places/Country';
import { addDays } from '../../../domain/time/calendar';
import { useMarketDate } from '../App/useMarketDate';
import type { ChartPeriod } from '../History/useChartPeriod';
import { useFetchDate } from '../History/useFetchDate';
import { useQuery, type QueryResult } from '../Query/useQuery';

export interface GenerationHistorySource {
  generation: QueryResult<GenerationSample>;
  /** Where the five-year range ends. */
  lastEndedDate: string;
  /** A card's `getResult`. All cards share one result. */
  getHistory(): GenerationHistory | null;
}

export function toPowerPeriod({ range, date }: ChartPeriod<PowerRange>): PowerPeriod {
  return date ? { from: date, to: date, step: 'hour' } : range;
}

export function useGenerationHistory(
  country: Country,
  period: ChartPeriod<PowerRange>,
): GenerationHistorySource {
  const generation = useQuery(createGenerationQuery(country.code, toPowerPeriod(period)));
  const today = useMarketDate();
  const lastEndedDate = addDays(useFetchDate(generation), -1);
  const { rows } = generation;
  const { range, date } = period;
  const getHistory = useMemo(
    () =>
      once(() => {
        if (date) return getHourlyGeneration(rows, date);
        return range === '5y'
          ? getMonthlyGeneration(rows, lastEndedDate)
          : getGenerationHistory(rows, range, today);
      }),
    [rows, range, date, today, lastEndedDate],
  );
  return { generation, lastEndedDate, getHistory };
}
