// A newer server may send enum values that this release does not know. These schemas read them as
// the nearest safe value, so that one new value does not fail the whole reply.
import { z } from 'zod';
import { consumptionBasisSchema, gasStorageDaySchema } from '../../domain/gas/GasStorageDay';
import { generationSampleSchema } from '../../domain/generation/GenerationSample';

function readUnknownAs<Value extends string>(
  knownValueSchema: z.ZodType<Value>,
  fallback: NoInfer<Value>,
): z.ZodType<Value> {
  return z.string().transform((text) => knownValueSchema.safeParse(text).data ?? fallback);
}

export const generationRowSchema = generationSampleSchema.extend({
  source: readUnknownAs(generationSampleSchema.shape.source, 'other'),
});

export const gasRowSchema = gasStorageDaySchema.extend({
  consumptionBasis: readUnknownAs(consumptionBasisSchema, 'annual').nullish(),
});
