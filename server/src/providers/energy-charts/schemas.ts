// Both API versions, each mapped to the same columns.
import { z } from 'zod';
import { instantSchema, measureSchema } from '../../../../src/domain/shared/fields';
import { SECOND_MS } from '../../../../src/domain/time/durations';
import { createArraySchema, measuresByKeySchema } from '../shared/json';

export type ChartName = 'price' | 'public_power' | 'cbpf' | 'signal';

export const PRICE_SERIES_ID = 'day_ahead_price';

export interface Column {
  id: string;
  name: string;
  /** Undefined where the response states none, as in v1 generation and flows. */
  unit?: string;
  getValue(rowIndex: number): number | null;
}

export interface ChartTable {
  startsMs: number[];
  columns: Column[];
  stepMinutes?: number;
  country?: string;
  zone?: string;
  licence?: string;
  generatedAtMs?: number;
}

const v1StartsSchema = createArraySchema(z.number()).nullable();
const v1ValuesSchema = createArraySchema(measureSchema);
const v1SeriesSchema = z.object({ name: z.string(), data: v1ValuesSchema });
const v1SeriesListSchema = createArraySchema(v1SeriesSchema).nullable();
const v1Fields = { unix_seconds: v1StartsSchema, unit: z.string().optional() };

function buildV1Table(
  response: { unix_seconds: number[] | null; unit?: string },
  seriesList: z.infer<typeof v1SeriesSchema>[],
  context: z.RefinementCtx,
): ChartTable {
  const startsMs = (response.unix_seconds ?? []).map((seconds) => seconds * SECOND_MS);
  if (seriesList.some(({ data }) => data.length !== startsMs.length)) {
    context.addIssue('A series differs in length from unix_seconds');
  }
  const columns = seriesList.map(({ name, data }) => ({
    id: name,
    name,
    unit: response.unit,
    getValue: (rowIndex: number) => data[rowIndex] ?? null,
  }));
  return { startsMs, columns };
}

export const V1_SCHEMAS: Record<ChartName, z.ZodType<ChartTable>> = {
  price: z
    .object({
      price: v1ValuesSchema.nullable(),
      ...v1Fields,
      unit: z.string(),
      license_info: z.string().nullish(),
    })
    .transform((response, context) => ({
      ...buildV1Table(response, [{ name: PRICE_SERIES_ID, data: response.price ?? [] }], context),
      licence: response.license_info ?? undefined,
    })),
  public_power: z
    .object({ production_types: v1SeriesListSchema, ...v1Fields })
    .transform((response, context) =>
      buildV1Table(response, response.production_types ?? [], context),
    ),
  cbpf: z
    .object({ countries: v1SeriesListSchema, ...v1Fields })
    .transform((response, context) => buildV1Table(response, response.countries ?? [], context)),
  signal: z
    .object({ share: v1ValuesSchema.nullable(), substitute: z.boolean().nullish(), ...v1Fields })
    .transform((response, context) =>
      // A substitute is a guess from history, and no forecast.
      response.substitute
        ? { startsMs: [], columns: [] }
        : buildV1Table(response, [{ name: 'share', data: response.share ?? [] }], context),
    ),
};

export const v2Schema: z.ZodType<ChartTable> = z
  .object({
    country: z.string().nullish(),
    bidding_zone: z.string().nullish(),
    resolution: z.string().nullish(),
    interval_minutes: z.number().nullish(),
    unit: z.string().nullish(),
    generated_at: z.string().nullish(),
    license: z.string().nullish(),
    series: createArraySchema(
      z.object({ id: z.string(), name: z.string(), unit: z.string().nullish() }),
    ),
    data: createArraySchema(
      z.object({ timestamp: instantSchema, values: measuresByKeySchema.nullish() }),
    ),
  })
  .transform((response) => ({
    startsMs: response.data.map((row) => Date.parse(row.timestamp)),
    columns: response.series.map(({ id, name, unit }) => ({
      id,
      name,
      // v2 always states a unit, so an absent one must fail the unit check.
      unit: unit ?? response.unit ?? '',
      getValue: (rowIndex: number) => response.data[rowIndex]?.values?.[id] ?? null,
    })),
    // `resolution` is null when the range mixes steps.
    stepMinutes: response.resolution ? (response.interval_minutes ?? undefined) : undefined,
    country: response.country ?? undefined,
    zone: response.bidding_zone ?? undefined,
    licence: response.license ?? undefined,
    generatedAtMs: response.generated_at ? Date.parse(response.generated_at) : undefined,
  }));
