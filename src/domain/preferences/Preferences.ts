import { z } from 'zod';
import { COUNTRIES } from '../places/countries';
import { PRICE_UNITS } from '../prices/priceUnit';
import { RANKING_METRICS } from '../ranking/OverviewRow';

export const MAX_PINNED_COUNTRIES = 10;
export const MAX_CHARGE_HOURS = 8;

const countryCodeSchema = z.enum(COUNTRIES.map((country) => country.code));

/** The user's own charges on top of the wholesale price. Null means not entered. */
const tariffSchema = z.object({
  feesCtPerKWh: z.number().nullable().catch(null),
  vatPct: z.number().min(0).max(100).nullable().catch(null),
});

const EMPTY_TARIFF = { feesCtPerKWh: null, vatPct: null };

/** Each invalid value falls back to its default, and leaves the others as they are. */
export const preferencesSchema = z.object({
  countryOverride: countryCodeSchema.nullable().catch(null),
  priceUnitFirst: z.enum(PRICE_UNITS).catch('ct'),
  pinned: z
    .array(countryCodeSchema.nullable().catch(null))
    .transform((codes) => [...new Set(codes)].filter((code) => code !== null))
    .transform((codes) => codes.slice(0, MAX_PINNED_COUNTRIES))
    .catch([]),
  /** The chosen bidding zone, by country code. */
  zones: z.record(z.string(), z.string().nullable().catch(null)).catch({}),
  /** By country code. */
  tariffs: z.record(z.string(), tariffSchema.catch(EMPTY_TARIFF)).catch({}),
  /** The length of the cheapest window. */
  chargeHours: z.int().min(1).max(MAX_CHARGE_HOURS).catch(3),
  gasYearView: z.enum(['calendar', 'gas-year']).catch('calendar'),
  overviewMetric: z.enum(RANKING_METRICS).catch('gasFill'),
  overviewView: z.enum(['list', 'map']).catch('list'),
  installId: z.uuid().nullable().catch(null),
});

export type Tariff = z.infer<typeof tariffSchema>;
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
