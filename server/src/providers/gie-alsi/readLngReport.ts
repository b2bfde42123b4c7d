import { z } from 'zod';
import type { ProviderResponse } from '../endpoint';
import {
  hasRowField,
  omitAdditionalRoot,
  readEnvelope,
  rowIdentitySchema,
  textMeasureSchema,
} from '../gie/envelope';
import { ProviderError } from '../ProviderError';
import { createArraySchema, parseShape } from '../shared/json';

const DESCRIPTION = 'an ALSI LNG report';

const tankMeasureSchema = z.object(
  { gwh: textMeasureSchema },
  'Expected an object with "gwh"; the plain volumes from before 2024 are not supported',
);

/** `dtmi` is the size of the tanks, and `dtrs` the send-out capacity in GWh/d. */
const rowFieldsSchema = rowIdentitySchema.extend({
  inventory: tankMeasureSchema,
  dtmi: tankMeasureSchema,
  sendOut: textMeasureSchema,
  dtrs: textMeasureSchema,
});

type RowFields = z.infer<typeof rowFieldsSchema>;

/** A root, a country, an operator or a terminal, on one gas day. */
export interface LngReportRow extends RowFields {
  children?: LngReportRow[] | null;
}

const rowsSchema: z.ZodType<LngReportRow[]> = createArraySchema(
  rowFieldsSchema.extend({ children: z.lazy(() => rowsSchema).nullish() }),
);

const reportSchema = z.object({ last_page: z.number().nullish(), data: rowsSchema });

export function readLngReport(response: ProviderResponse): {
  pageCount: number;
  rows: LngReportRow[];
} {
  const json = readEnvelope(response, DESCRIPTION);
  if (hasRowField(json, 'gasInStorage')) {
    throw new ProviderError('permanent', `The response is AGSI storage data, not ${DESCRIPTION}`);
  }
  const report = parseShape(json, reportSchema, DESCRIPTION);
  return { pageCount: report.last_page ?? 1, rows: omitAdditionalRoot(report.data) };
}
