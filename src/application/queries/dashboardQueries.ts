import type { BiddingZone, Country } from '../../domain/places/Country';
import { EU_AREA, hasFuelPrices } from '../../domain/places/areas';
import {
  createFuelQuery,
  createGenerationQuery,
  createPriceQuery,
  createRecentGasQuery,
} from './energyQueries';
import type { Query } from './Query';

/** What the Dashboard's cards will ask for, so that start-up can request it before they render. */
export function listDashboardQueries(country: Country, zone: BiddingZone | null): Query[] {
  const { code } = country;
  return [
    zone && createPriceQuery(code, zone.code, 'current'),
    country.hasGeneration ? createGenerationQuery(code, '24h') : null,
    country.hasStorage ? createRecentGasQuery(code) : null,
    createRecentGasQuery(EU_AREA),
    hasFuelPrices(code) ? createFuelQuery(code) : null,
  ].filter((query) => query !== null);
}
