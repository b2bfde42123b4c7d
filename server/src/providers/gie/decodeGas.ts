import type { GasStorageBatch, GasStorageReading } from '../../datasets/gas/GasStorageBatch';
import { toRevision } from '../../datasets/shared/revision';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { isFetched } from '../shared/response';
import { normalizeRows, type RowRules } from '../shared/values';
import { convertGWhToTWh, findAreaCode, selectTarget } from './areaReadings';
import { checkPageCount } from './envelope';
import { readReport, type ReportRow } from './readReport';

const READING_RULES: RowRules<GasStorageReading> = {
  getKey: ({ gasDay, area }) => `${gasDay} ${area}`,
  ranges: {
    gasInStorageTWh: VALUE_RANGES.gasVolume,
    workingGasVolumeTWh: VALUE_RANGES.gasVolume,
    fullPct: VALUE_RANGES.gasFill,
    injectionTWh: VALUE_RANGES.gasRate,
    withdrawalTWh: VALUE_RANGES.gasRate,
    yearlyUseTWh: VALUE_RANGES.yearlyGasUse,
  },
};

function buildReading(area: string, row: ReportRow): GasStorageReading {
  // A row with status N can still hold zeros.
  const measures = row.status === 'N' ? undefined : row;
  return {
    area,
    gasDay: row.gasDayStart,
    gasInStorageTWh: measures?.gasInStorage ?? null,
    workingGasVolumeTWh: measures?.workingGasVolume ?? null,
    fullPct: measures?.full ?? null,
    injectionTWh: convertGWhToTWh(measures?.injection ?? null),
    withdrawalTWh: convertGWhToTWh(measures?.withdrawal ?? null),
    estimated: row.status === 'E',
    // An area with storage uses gas, so a yearly use of 0 stands for "unknown".
    yearlyUseTWh: measures?.consumption || null,
    ...toRevision(row.updatedAt),
  };
}

/** Rows without data come first, so that `GB*` replaces the empty `GB` of the same day. */
function buildReadings(rows: ReportRow[]): GasStorageReading[] {
  const emptyRows = rows.filter((row) => row.status === 'N');
  const reportedRows = rows.filter((row) => row.status !== 'N');
  return [...emptyRows, ...reportedRows].flatMap((row) => {
    const area = findAreaCode(row.code);
    return area ? [buildReading(area, row)] : [];
  });
}

export function decodeGas(response: ProviderResponse, context: DecodeContext): GasStorageBatch[] {
  const report = readReport(response);
  checkPageCount(report.pageCount, response, context);
  if (report.rows.length === 0) return [];

  // GIE sometimes answers a country's range with one day's tree, which must not pass as that range.
  const childRows = isFetched(response) ? [] : report.rows.flatMap((root) => root.children ?? []);
  const readings = buildReadings([...report.rows, ...childRows]);
  if (readings.length === 0) {
    throw new ProviderError('transient', 'The response has no row for a country or for the EU');
  }
  const selected = context.target ? selectTarget(readings, context.target) : readings;
  return [{ dataset: 'gas', rows: normalizeRows(selected, READING_RULES, context) }];
}
