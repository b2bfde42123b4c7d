import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import { EU_COUNTRIES } from '../../../src/domain/places/countries';
import type { Queryable } from '../database/pool';
import { readFuelFigures } from './fuelFigures';
import { readGasFigures } from './gasFigures';
import { readHouseholdPriceFigures, readPriceFigures } from './priceFigures';
import { readGenerationFigures } from './generationFigures';
import { toReadResult, type ReadResult } from '../datasets/shared/results';
import type { Country } from '../../../src/domain/places/Country';
import type { PriceAccess } from '../../../src/domain/prices/priceMerge';

export interface OverviewQuery {
  /** Defaults to the member states. */
  countries?: readonly Country[];
  nowMs: number;
  priceAccess: PriceAccess;
}

/** One row per country. `sources` is empty when no country has any figure. */
export async function readOverview(
  database: Queryable,
  { countries = EU_COUNTRIES, nowMs, priceAccess }: OverviewQuery,
): Promise<ReadResult<OverviewRow>> {
  const countryCodes = countries.map(({ code }) => code);
  const groups = await Promise.all([
    readGasFigures(database, nowMs),
    readGenerationFigures(database, countryCodes, nowMs),
    readPriceFigures(database, countries, nowMs, priceAccess),
    readHouseholdPriceFigures(database, countryCodes),
    readFuelFigures(database),
  ]);
  const [gas, generation, prices, householdPrices, fuel] = groups;
  const rows = countries.map((country) => ({
    country: country.code,
    ...gas.getFigures(country),
    ...generation.getFigures(country),
    ...prices.getFigures(country),
    ...householdPrices.getFigures(country),
    ...fuel.getFigures(country),
  }));
  const sources = groups.flatMap((group) => group.sources);
  return toReadResult(rows, sources.sort());
}
