import { z } from 'zod';
import { dateSchema, halfYearSchema, instantSchema, measureSchema } from '../shared/fields';
import { generationSampleSchema } from '../generation/GenerationSample';

/** Why a figure is missing, or present but not ranked. */
const unrankedReasonSchema = z.enum([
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
  change: z
    .number()
    .optional()
    .describe('`value` minus that of `previousPeriod`. Absent if the two cannot be compared'),
  previousPeriod: z.string().optional().describe('The period before. Present with `change`'),
});

// A figure has these only where it has a value.
const SOURCE_FIELDS = {
  sources: z.array(z.string()).optional().describe('The providers of this one figure'),
};
const QUOTIENT_FIELDS = { dividend: z.number().optional(), divisor: z.number().optional() };
const COVERAGE_FIELDS = {
  minutes: z.number().positive().optional().describe('The part of the day that is covered'),
};
const GENERATION_FIELDS = {
  ...SOURCE_FIELDS,
  incompleteReason: generationSampleSchema.shape.incompleteReason.describe(
    'As in `/generation`. Present if `reason` is `incomplete`',
  ),
};

const detailedFigureSchema = dailyFigureSchema.extend({
  ...GENERATION_FIELDS,
  ...QUOTIENT_FIELDS,
  ...COVERAGE_FIELDS,
});

const priceFigureSchema = dailyFigureSchema.extend({ ...SOURCE_FIELDS, ...COVERAGE_FIELDS });

const carbonFigureSchema = dailyFigureSchema.extend({
  ...GENERATION_FIELDS,
  otherPct: z.number().optional().describe('The share of generation that is left out as `other`'),
});

export const overviewRowSchema = z.object({
  country: z.string(),
  gasFill: dailyFigureSchema
    .extend(QUOTIENT_FIELDS)
    .describe('Storage fill in %, on a gas day: TWh stored over TWh of capacity'),
  gasInStorage: dailyFigureSchema.describe('Gas in storage in TWh'),
  gasFillVsYearAgo: dailyFigureSchema.describe('Fill minus the fill a year earlier, in points'),
  gasYearlyUse: dailyFigureSchema.describe('Yearly gas consumption in TWh'),
  gasTargetReached: dailyFigureSchema.describe(
    'Fill in % on the first gas day at or above 90% in the running target window',
  ),
  daysOfSupply: dailyFigureSchema
    .extend({ ...SOURCE_FIELDS, ...QUOTIENT_FIELDS })
    .describe('Days that stored gas would last: TWh stored over TWh used a day'),
  renewableShare: dailyFigureSchema
    .extend({ period: instantSchema.nullable(), ...GENERATION_FIELDS, ...QUOTIENT_FIELDS })
    .describe(
      'Renewable share of generation in %, in the hour that starts at period: renewable over total mean MW',
    ),
  renewableShareYesterday: detailedFigureSchema.describe(
    'Renewable share of generation in %, on a Central European day: renewable over total mean MW',
  ),
  price: priceFigureSchema.describe("The day's mean price in the default zone, in EUR/MWh"),
  householdPrice: dailyFigureSchema
    .extend({ period: halfYearSchema.nullable() })
    .describe('Average household electricity price with taxes, in EUR/kWh'),
  petrol: dailyFigureSchema.describe('Petrol price with taxes in EUR/L, in a bulletin week'),
  diesel: dailyFigureSchema.describe('Diesel price with taxes in EUR/L, in a bulletin week'),
  zonePrices: z
    .array(priceFigureSchema.extend({ zone: z.string() }))
    .optional()
    .describe('As price, for every bidding zone of the country, the default first'),
  carbon: carbonFigureSchema
    .extend({ period: instantSchema.nullable() })
    .optional()
    .describe('Estimated carbon intensity of generation in g/kWh, in the hour of renewableShare'),
  carbonYesterday: carbonFigureSchema
    .extend(COVERAGE_FIELDS)
    .optional()
    .describe('As carbon, on the day of renewableShareYesterday'),
});

export const RANKING_METRICS = [
  'gasFill',
  'daysOfSupply',
  'renewableShare',
  'renewableShareYesterday',
  'carbon',
  'carbonYesterday',
  'price',
  'petrol',
  'diesel',
] as const satisfies readonly (keyof OverviewRow)[];

/** A row of a request that names its `figures`, with `price` among them. */
export const partialOverviewRowSchema = overviewRowSchema
  .partial()
  .required({ country: true, price: true });

export type PartialOverviewRow = z.infer<typeof partialOverviewRowSchema>;
export type UnrankedReason = z.infer<typeof unrankedReasonSchema>;
export type OverviewFigure = z.infer<typeof detailedFigureSchema> &
  z.infer<typeof carbonFigureSchema>;
export type OverviewRow = z.infer<typeof overviewRowSchema>;
