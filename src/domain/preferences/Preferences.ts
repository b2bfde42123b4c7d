import { z } from 'zod';
import { COUNTRIES } from '../places/countries';
import { PRICE_UNITS } from '../prices/priceUnit';
import { RANKING_METRICS } from '../ranking/OverviewRow';
import { applianceSchema, DEFAULT_APPLIANCES } from '../planning/Appliance';
import { PLAN_GOALS } from '../planning/plan';
import { plannedRunSchema } from '../planning/PlannedRun';
import { tariffSchema, type Tariff } from '../planning/tariff';

export const MAX_PINNED_COUNTRIES = 10;

const countryCodeSchema = z.enum(COUNTRIES.map((country) => country.code));

const EMPTY_TARIFF: Tariff = { currency: 'EUR', baseFee: null, vatPct: null, periods: [] };

/** Each invalid value falls back to its default, and leaves the others as they are. */
export const preferencesSchema = z.object({
  countryOverride: countryCodeSchema.nullable().catch(null),
  /** Null, or an unknown code, follows the device. */
  languageOverride: z.string().nullable().catch(null),
  lastDeviceLocale: z
    .object({ languageCode: z.string().nullable(), regionCode: z.string().nullable() })
    .nullable()
    .catch(null),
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
  /** Shows euros in a country with another currency. */
  prefersEuros: z.boolean().catch(false),
  appliances: z
    .array(applianceSchema.nullable().catch(null))
    .transform((appliances) => appliances.filter((appliance) => appliance !== null))
    .refine((appliances) => appliances.length > 0)
    .catch(DEFAULT_APPLIANCES),
  /** Null, or an unknown id, selects the first. */
  selectedApplianceId: z.string().nullable().catch(null),
  planGoal: z.enum(PLAN_GOALS).catch('cheapest'),
  plannedRuns: z.array(plannedRunSchema).catch([]),
  gasYearView: z.enum(['calendar', 'gas-year']).catch('calendar'),
  overviewMetric: z.enum(RANKING_METRICS).catch('gasFill'),
  overviewView: z.enum(['list', 'map']).catch('list'),
  installId: z.uuid().nullable().catch(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
