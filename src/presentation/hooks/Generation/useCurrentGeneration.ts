import { useCallback } from 'react';
import { createGenerationQuery } from '../../../application/queries/generation';
import type { Country } from '../../../domain/places/Country';
import type { GenerationSample } from '../../../domain/generation/GenerationSample';
import { groupIntervals, type GenerationInterval } from '../../../domain/generation/generation';
import { useQuery, type QueryResult } from '../Query/useQuery';

interface CurrentGeneration {
  generation: QueryResult<GenerationSample>;
  /** A card's `getResult`. */
  getNewestInterval(): GenerationInterval | null;
}

/** The newest generation interval, from which every "current" figure is worked out. */
export function useCurrentGeneration(country: Country): CurrentGeneration {
  const generation = useQuery(createGenerationQuery(country.code, '24h'));
  const { rows } = generation;
  const getNewestInterval = useCallback(() => groupIntervals(rows).at(-1) ?? null, [rows]);
  return { generation, getNewestInterval };
}
