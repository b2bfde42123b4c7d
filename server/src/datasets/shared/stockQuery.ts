import { z } from 'zod';
import { COUNTRIES } from '../../../../src/domain/places/countries';
import { areaParameter } from '../../api/parameters';

const ONE_COUNTRY_MONTH_COUNT = 60;
const ALL_COUNTRIES_MONTH_COUNT = 12;

export const stockParameters = z.object({
  country: areaParameter
    .optional()
    .describe("Selects five years of one country. Without it, each country's last twelve months"),
});

export interface StockQuery {
  /** A country code or `EU`, for its newest five years. Else each country's newest twelve months. */
  country?: string;
}

export function resolveStockQuery({ country }: StockQuery): {
  countries: string[];
  monthCount: number;
} {
  return country
    ? { countries: [country], monthCount: ONE_COUNTRY_MONTH_COUNT }
    : { countries: COUNTRIES.map(({ code }) => code), monthCount: ALL_COUNTRIES_MONTH_COUNT };
}
