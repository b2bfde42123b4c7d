import { z } from 'zod';

/** A measured quantity. Null means missing; zero is a value. */
export const measureSchema = z.number().nullable();

const INSTANT_FORMAT = { offset: true };

/** An ISO 8601 instant. The API sends UTC. */
export const instantSchema = z.iso.datetime(INSTANT_FORMAT);

/** A calendar label, `YYYY-MM-DD`. */
export const dateSchema = z.iso.date();

/** A calendar label, `YYYY-MM`. */
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** A calendar label, `YYYY-S1` or `YYYY-S2`. */
export const halfYearSchema = z.string().regex(/^\d{4}-S[12]$/);

/** Negated, because Hermes allocates a result for every match. */
const NON_INSTANT_PATTERN = new RegExp(`^(?!${z.regexes.datetime(INSTANT_FORMAT).source})`);

/**
 * Whether `schema` is `measureSchema` or `instantSchema`, and all `values` are valid. These fill most
 * long columns, and this check is faster on Hermes than zod's. `describe` keeps a schema's `def`.
 */
export function passesQuickCheck(values: readonly unknown[], schema: z.ZodType): boolean {
  if (schema.def === measureSchema.def) {
    return values.every((value) => value === null || Number.isFinite(value));
  }
  return (
    schema.def === instantSchema.def &&
    values.every((value) => typeof value === 'string' && !NON_INSTANT_PATTERN.test(value))
  );
}
