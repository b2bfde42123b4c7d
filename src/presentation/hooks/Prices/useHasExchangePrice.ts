import { useState } from 'react';
import { createPriceQuery } from '../../../application/queries/prices';
import type { Country } from '../../../domain/places/Country';
import { useQuery } from '../Query/useQuery';
import { useZone } from './useZone';

/** False without a bidding zone, where its price is withheld, and while that is being requested. */
export function useHasExchangePrice(country: Country): boolean {
  const query = createPriceQuery(country.code, useZone(country).zone, 'current');
  // The answer is kept, so that clearing the cache does not request and cache the prices again.
  const [answer, setAnswer] = useState<{ key: string; isWithheld: boolean }>();
  const isAnswered = answer !== undefined && answer.key === query?.key;
  const prices = useQuery(isAnswered ? null : query, { isShown: false });

  if (query === null) return false;
  if (prices.hasResponse) setAnswer({ key: query.key, isWithheld: prices.isWithheld });
  return isAnswered ? !answer.isWithheld : prices.hasFailed;
}
