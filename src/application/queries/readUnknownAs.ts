import { z } from 'zod';

/**
 * A newer server may send enum values that this release does not know. This reads them as
 * `fallback`, so that one new value does not fail the whole response.
 */
export function readUnknownAs<Value extends string>(
  knownValueSchema: z.ZodType<Value>,
  fallback: NoInfer<Value>,
): z.ZodType<Value> {
  return z.string().transform((text) => knownValueSchema.safeParse(text).data ?? fallback);
}
