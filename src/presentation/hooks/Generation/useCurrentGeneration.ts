import { useCallback } from 'react';
import { createGenerationQuery } from '../../../application/queries/generation';
import type { Country } from '../../../domain/places/Country';
import type { GenerationSample } from '../../../domain/generation/GenerationSample';
import {
  findCurrentInterval,
  groupIntervals,
  type GenerationInterval,
} from '../../../domain/generation/generation';
import { useQuery, type QueryResult } from '../Query/useQuery';

interface CurrentGeneration {
  generation: QueryResult<GenerationSample>;
  /** A card's `getResult`. */
  getCurrentInterval(): GenerationInterval | null;
}

/** The generation interval, from which every "current" figure is worked out. */
export function useCurrentGeneration(country: Country): CurrentGeneration {
  const generation = useQuery(createGenerationQuery(country.code, '24h'));
  const { rows } = generation;
  const getCurrentInterval = useCallback(() => findCurrentInterval(groupIntervals(rows)), [rows]);
  return { generation, getCurrentInterval };
}
