import type { BiddingZone, Country } from '../../domain/places/Country';
import { EU_AREA } from '../../domain/places/areas';
import { createFuelQuery } from './fuel';
import { createRecentGasQuery } from './gas';
import { createGenerationQuery } from './generation';
import { createPriceQuery } from './prices';
import type { Query } from './Query';
import { createRatesQuery } from './rates';
import { getCountryCurrency } from '../../domain/money/currencies';

/** What the Dashboard's cards will ask for, so that start-up can request it before they render. */
export function listDashboardQueries(country: Country, zone: BiddingZone | null): Query[] {
  const { code } = country;
  return [
    createPriceQuery(code, zone, 'current'),
    createGenerationQuery(code, '24h'),
    createRecentGasQuery(code),
    createRecentGasQuery(EU_AREA),
    createFuelQuery(code),
    createRatesQuery(getCountryCurrency(code)),
  ].filter((query) => query !== null);
}
