import { useStore } from 'zustand';
import { createPriceQuery } from '../../../application/queries/prices';
import type { Country } from '../../../domain/places/Country';
import { useServices } from '../App/useServices';
import { useZone } from './useZone';

/** False without a bidding zone, or where a loaded response is withheld. It sends no request. */
export function useHasExchangePrice(country: Country): boolean {
  const query = createPriceQuery(country.code, useZone(country).zone, 'current');
  return useStore(
    useServices().queryStore,
    (state) => query !== null && !state.entries.get(query.key)?.data?.isWithheld,
  );
}
