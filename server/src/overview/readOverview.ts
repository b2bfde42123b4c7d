import type { OverviewRow } from '../../../src/domain/ranking/OverviewRow';
import { EU_COUNTRIES } from '../../../src/domain/places/countries';
import type { Queryable } from '../database/pool';
import { readFuelFigures } from './fuelFigures';
import { readGasFigures } from './gasFigures';
import { readHouseholdPriceFigures, readPriceFigures } from './priceFigures';
import { readRenewableFigures } from './renewableFigures';
import { toReadResult, type ReadResult } from '../datasets/shared/results';

export interface OverviewQuery {
  nowMs: number;
  includeRestricted: boolean;
}

/** One row per EU state, in order of name. `sources` is empty when no state has any figure. */
export async function readOverview(
  database: Queryable,
  { nowMs, includeRestricted }: OverviewQuery,
): Promise<ReadResult<OverviewRow>> {
  const groups = await Promise.all([
    readGasFigures(database, nowMs),
    readRenewableFigures(database, nowMs),
    readPriceFigures(database, nowMs, includeRestricted),
    readHouseholdPriceFigures(database),
    readFuelFigures(database),
  ]);
  const [gas, renewables, prices, householdPrices, fuel] = groups;
  const rows = EU_COUNTRIES.map((country) => ({
    country: country.code,
    ...gas.getFigures(country),
    ...renewables.getFigures(country),
    ...prices.getFigures(country),
    ...householdPrices.getFigures(country),
    ...fuel.getFigures(country),
  }));
  const sources = groups.flatMap((group) => group.sources);
  return toReadResult(rows, sources.sort());
}
