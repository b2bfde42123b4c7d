import { useCallback } from 'react';
import { createGenerationQuery } from '../../application/queries/energyQueries';
import type { Country } from '../../domain/entities/Country';
import type { GenerationSample } from '../../domain/entities/GenerationSample';
import { groupIntervals, type GenerationInterval } from '../../domain/rules/generation';
import { useQuery, type QueryResult } from './useQuery';

interface CurrentGeneration {
  generation: QueryResult<GenerationSample>;
  /** A card's `getResult`. */
  getNewestInterval(): GenerationInterval | null;
}

/** The newest generation interval, from which every "current" figure is worked out. */
export function useCurrentGeneration(country: Country): CurrentGeneration {
  const generation = useQuery(
    country.hasGeneration ? createGenerationQuery(country.code, '24h') : null,
  );
  const { rows } = generation;
  const getNewestInterval = useCallback(() => groupIntervals(rows).at(-1) ?? null, [rows]);
  return { generation, getNewestInterval };
}
