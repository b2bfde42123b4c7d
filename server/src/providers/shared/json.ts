import { z } from 'zod';
import type { ProviderResponse } from '../endpoint';
import { MAX_JSON_VALUES, MAX_NESTING_DEPTH } from '../limits';
import { ProviderError } from '../ProviderError';
import { assertDataResponse, createLimitError } from './response';
import { quoteText } from './text';

const MAX_ERROR_BODY_BYTES = 16 * 1024;

const [QUOTE, BACKSLASH, COMMA, OPEN_BRACKET, CLOSE_BRACKET, OPEN_BRACE, CLOSE_BRACE] =
  Buffer.from('"\\,[]{}');

/** `JSON.parse` has no limits of its own, and a value can take 20 times its size in memory. */
function assertJsonLimits(body: Buffer): void {
  let depth = 0;
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < body.length; index += 1) {
    const byte = body[index];
    if (isInString) {
      if (byte === BACKSLASH) index += 1;
      else if (byte === QUOTE) isInString = false;
    } else if (byte === QUOTE) {
      isInString = true;
    } else if (byte === COMMA) {
      valueCount += 1;
    } else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) {
      valueCount += 1;
      depth += 1;
      if (depth > MAX_NESTING_DEPTH) throw createLimitError(MAX_NESTING_DEPTH, 'nesting levels');
    } else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) {
      depth -= 1;
    }
  }
  if (valueCount > MAX_JSON_VALUES) throw createLimitError(MAX_JSON_VALUES, 'JSON values');
}

/** Undefined for invalid JSON. The `SyntaxError` is discarded because it quotes the body. */
function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

export function readJson(response: ProviderResponse): unknown {
  assertDataResponse(response);
  assertJsonLimits(response.body);
  const json = parseJson(response.body);
  if (json === undefined) {
    throw new ProviderError('transient', 'The response is not valid JSON, or is truncated');
  }
  return json;
}

/** The body, if it has the shape of the provider's error responses, whatever the HTTP status. */
export function matchErrorBody<Body>(
  response: ProviderResponse,
  schema: z.ZodType<Body>,
): Body | undefined {
  if (response.body.length > MAX_ERROR_BODY_BYTES) return undefined;
  return schema.safeParse(parseJson(response.body)).data;
}

/** `description` completes the error message "The response is not …". */
export function parseShape<Shape>(
  json: unknown,
  schema: z.ZodType<Shape>,
  description: string,
): Shape {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [problem] = result.error.issues.map(({ path, message }) =>
    path.length > 0 ? `${message} at ${quoteText(path.join('.'))}` : message,
  );
  throw new ProviderError('transient', `The response is not ${description}. ${problem}`);
}

/** As `z.array`, but stops at the first invalid item: an issue for each could exhaust the heap. */
export function createArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  const compiledSchema = z.compile(itemSchema);
  return z.custom<unknown[]>(Array.isArray, 'Expected an array').transform((inputs, context) => {
    const items: Item[] = [];
    for (const input of inputs) {
      const result = compiledSchema.safeParse(input);
      if (!result.success) {
        for (const { message, path } of result.error.issues) {
          context.addIssue({ code: 'custom', message, path: [items.length, ...path] });
        }
        return z.NEVER;
      }
      items.push(result.data);
    }
    return items;
  });
}

export function isRecord(json: unknown): json is Record<string, unknown> {
  return typeof json === 'object' && json !== null;
}

/** Numbers or nulls by key. Like `createArraySchema`, it reports one issue at most. */
export const measuresByKeySchema = z.custom<Record<string, number | null>>(
  (json) =>
    isRecord(json) &&
    Object.values(json).every((value) => value === null || typeof value === 'number'),
  'Expected an object of numbers',
);
