import { z } from 'zod';
import { findArea } from '../../../../src/domain/places/areas';
import type { ProviderResponse } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { createArraySchema, parseShape } from '../shared/json';
import {
  hasRowField,
  omitAdditionalRoot,
  readEnvelope,
  rowIdentitySchema,
  textMeasureSchema,
} from './envelope';

const DESCRIPTION = 'an AGSI storage report';

const rowFieldsSchema = rowIdentitySchema.extend({
  gasInStorage: textMeasureSchema,
  workingGasVolume: textMeasureSchema,
  full: textMeasureSchema,
  injection: textMeasureSchema,
  withdrawal: textMeasureSchema,
  consumption: textMeasureSchema,
  latitude: textMeasureSchema.catch(null),
  longitude: textMeasureSchema.catch(null),
});

type RowFields = z.infer<typeof rowFieldsSchema>;

/** A root (`eu` or `ne`), a country, an operator or a facility, on one gas day. */
export interface ReportRow extends RowFields {
  children?: ReportRow[] | null;
}

export interface Report {
  pageCount: number;
  rows: ReportRow[];
}

const rowsSchema: z.ZodType<ReportRow[]> = createArraySchema(
  rowFieldsSchema.extend({ children: z.lazy(() => rowsSchema).nullish() }),
);

const reportSchema = z.object({ last_page: z.number().nullish(), data: rowsSchema });

export function readReport(response: ProviderResponse): Report {
  const json = readEnvelope(response, DESCRIPTION);
  if (hasRowField(json, 'sendOut')) {
    throw new ProviderError('permanent', `The response is ALSI LNG data, not ${DESCRIPTION}`);
  }
  const report = parseShape(json, reportSchema, DESCRIPTION);
  return { pageCount: report.last_page ?? 1, rows: omitAdditionalRoot(report.data) };
}

/**
 * Maps GIE's country code to ours. Britain is `GB` before Brexit and `GB*` since. No other starred
 * code is a country's total.
 */
export function findCountryCode(gieCode: string): string | undefined {
  return findArea(gieCode.toUpperCase().replace('GB*', 'GB'))?.code;
}
