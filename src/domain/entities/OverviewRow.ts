import { z } from 'zod';
import { dateSchema, halfYearSchema, instantSchema, measureSchema } from './fields';

/** Why a figure is missing, or present but not ranked. */
export const unrankedReasonSchema = z.enum([
  'no-data',
  'no-storage',
  'no-market',
  'no-consumption',
  'withheld',
  'incomplete',
  'partial',
  'other-period',
]);

const dailyFigureSchema = z.object({
  value: measureSchema,
  period: dateSchema.nullable(),
  estimate: z.boolean(),
  // A reason that this release does not know still keeps the figure out of the ranking.
  reason: unrankedReasonSchema.nullable().catch('no-data'),
});

export const overviewRowSchema = z.object({
  country: z.string(),
  gasFill: dailyFigureSchema.describe('Storage fill in %, on a gas day'),
  gasInStorage: dailyFigureSchema.describe('Gas in storage in TWh'),
  gasFillVsYearAgo: dailyFigureSchema.describe('Fill minus the fill a year earlier, in points'),
  gasYearlyUse: dailyFigureSchema.describe('Yearly gas consumption in TWh'),
  gasTargetReached: dailyFigureSchema.describe(
    'Fill in % on the first gas day at or above 90% in the running target window',
  ),
  daysOfSupply: dailyFigureSchema.describe('Days that stored gas would last'),
  renewableShare: dailyFigureSchema
    .extend({ period: instantSchema.nullable() })
    .describe('Renewable share of generation in %, in the hour that starts at period'),
  renewableShareYesterday: dailyFigureSchema.describe(
    'Renewable share of generation in %, over a Central European day',
  ),
  price: dailyFigureSchema.describe("The day's mean price in the default zone, in EUR/MWh"),
  householdPrice: dailyFigureSchema
    .extend({ period: halfYearSchema.nullable() })
    .describe('Average household electricity price with taxes, in EUR/kWh'),
  petrol: dailyFigureSchema.describe('Petrol price with taxes in EUR/L, in a bulletin week'),
  diesel: dailyFigureSchema.describe('Diesel price with taxes in EUR/L, in a bulletin week'),
});

export type UnrankedReason = z.infer<typeof unrankedReasonSchema>;
export type OverviewFigure = z.infer<typeof dailyFigureSchema>;
export type OverviewRow = z.infer<typeof overviewRowSchema>;
