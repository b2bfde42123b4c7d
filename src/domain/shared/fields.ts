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
function createTextCheck({ source }: RegExp): (value: unknown) => boolean {
  const invalidPattern = new RegExp(`^(?!${source})`);
  return (value) => typeof value === 'string' && !invalidPattern.test(value);
}

/** By the schema's `def`, which `describe` keeps and any further rule replaces. */
const QUICK_CHECKS = new Map<object, (value: unknown) => boolean>([
  [measureSchema.def, (value) => value === null || Number.isFinite(value)],
  [instantSchema.def, createTextCheck(z.regexes.datetime(INSTANT_FORMAT))],
  [dateSchema.def, createTextCheck(z.regexes.date)],
]);

/**
 * Validates the schemas that fill most long columns, faster on Hermes than zod does. False if a value
 * is invalid, and for any other `schema`.
 */
export function passesQuickCheck(values: readonly unknown[], schema: z.ZodType): boolean {
  const isValid = QUICK_CHECKS.get(schema.def);
  return isValid !== undefined && values.every(isValid);
}
