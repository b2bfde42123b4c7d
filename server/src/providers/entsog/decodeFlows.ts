import { findGasPoint } from '../../../../src/domain/places/gasPoints';
import type { GasFlowBatch } from '../../datasets/flows/FlowBatch';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { buildReadings } from './buildReadings';
import { readFlowRows, type FlowRow } from './readFlowRows';
import { UNCOUNTED_POINT_IDS } from './uncountedPoints';

const BORDER_POINT_PATTERN = /^(ITP|LNG)-\d{5}$/;

function warnAboutUnknownPoints(rows: FlowRow[], context: DecodeContext): void {
  const flowingIds = new Set(rows.filter((row) => row.value).map((row) => row.pointKey));
  for (const id of flowingIds) {
    if (BORDER_POINT_PATTERN.test(id) && !findGasPoint(id) && !UNCOUNTED_POINT_IDS.has(id)) {
      context.logWarning(`Skipped the unknown point ${id}, which carries gas`);
    }
  }
}

export function decodeFlows(response: ProviderResponse, context: DecodeContext): GasFlowBatch[] {
  const flowRows = readFlowRows(response, context);
  const rows = buildReadings(flowRows, findGasPoint, context);
  warnAboutUnknownPoints(flowRows, context);
  return rows.length > 0 ? [{ dataset: 'flows', kind: 'gas', rows }] : [];
}
