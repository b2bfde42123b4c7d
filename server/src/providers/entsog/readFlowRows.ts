import { z } from 'zod';
import { instantSchema } from '../../../../src/domain/shared/fields';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { createArraySchema, matchErrorBody, parseShape, readJson } from '../shared/json';
import { parseDecimal, quoteText } from '../shared/text';

const flowRowSchema = z.object({
  indicator: z.string().nullish(),
  periodType: z.string().nullish(),
  periodFrom: instantSchema,
  periodTo: instantSchema.nullish(),
  operatorKey: z.string(),
  pointKey: z.string(),
  directionKey: z.string(),
  unit: z.string().nullish(),
  value: z
    .union([z.number(), z.string()])
    .nullish()
    .transform((value) => String(value ?? ''))
    .transform((text) => (text === '' ? null : parseDecimal(text)))
    .pipe(z.number().nullable()),
  lastUpdateDateTime: z.string().nullish(),
  isNA: z.unknown().optional(),
});

export type FlowRow = z.infer<typeof flowRowSchema>;

/** The array is named after the request path, which has two spellings. */
const responseSchema = z.object({
  meta: z.object({ limit: z.number().optional().catch(undefined) }).nullish(),
  operationaldatas: createArraySchema(flowRowSchema).optional(),
  operationalData: createArraySchema(flowRowSchema).optional(),
});

const errorBodySchema = z.object({ message: z.string() });

function readErrorMessage(response: ProviderResponse): string | undefined {
  const canCarryMessage = [null, 200, 404].includes(response.status);
  return canCarryMessage ? matchErrorBody(response, errorBodySchema)?.message : undefined;
}

function isDailyPhysicalFlow({ indicator, periodType }: FlowRow): boolean {
  return (indicator ?? 'Physical Flow') === 'Physical Flow' && (periodType ?? 'day') === 'day';
}

/** The daily physical flows of every operator. There are none for "no data". */
export function readFlowRows(response: ProviderResponse, context: DecodeContext): FlowRow[] {
  const errorMessage = readErrorMessage(response);
  if (errorMessage !== undefined) {
    if (errorMessage.startsWith('No result found')) return [];
    const kind = /archive/i.test(errorMessage) ? 'permanent' : 'transient';
    throw new ProviderError(kind, `ENTSOG reported ${quoteText(errorMessage)}`);
  }

  const json = parseShape(readJson(response), responseSchema, 'ENTSOG operational data');
  const rows = json.operationaldatas ?? json.operationalData;
  if (!rows) throw new ProviderError('permanent', 'The response is not ENTSOG operational data');
  const flowRows = rows.filter(isDailyPhysicalFlow);
  if (flowRows.length === 0 && rows.length > 0) {
    const message = 'The response has another indicator or periodType than daily Physical Flow';
    throw new ProviderError('permanent', message);
  }
  const limit = json.meta?.limit ?? -1;
  if (limit > 0) context.logWarning(`The response was made with limit=${limit} and may lack rows`);
  return flowRows;
}
