import { zipSync } from 'fflate';
import readWorkbook, { readSheet } from 'read-excel-file/node';
import type { ProviderResponse } from '../endpoint';
import { MAX_WORKBOOK_ROWS } from '../limits';
import { ProviderError } from '../ProviderError';
import { assertDataResponse, createLimitError } from '../shared/response';
import { normalizeLabel } from '../shared/text';
import type { Sheet } from './cells';
import { inspectWorkbook } from './inspectWorkbook';
import { unpackWorkbook } from './unpackWorkbook';

const HISTORY_SHEET_LABEL = normalizeLabel('Prices with taxes');

async function parseSheets(archive: Buffer): Promise<Sheet[]> {
  const parts = await unpackWorkbook(archive);
  const sheetNames = await inspectWorkbook(parts);
  // The reader has no limits of its own, so it gets an archive of only the inspected parts.
  const inspectedArchive = Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }));

  const historySheetName = sheetNames.find((name) => normalizeLabel(name) === HISTORY_SHEET_LABEL);
  const grids = historySheetName
    ? [await readSheet(inspectedArchive, historySheetName)]
    : (await readWorkbook(inspectedArchive)).map((sheet) => sheet.data);
  const sheets = grids.map((grid) =>
    grid.flatMap((cells, index) =>
      cells.some((cell) => cell !== null) ? [{ rowNumber: index + 1, cells }] : [],
    ),
  );
  if (sheets.flat().length > MAX_WORKBOOK_ROWS) throw createLimitError(MAX_WORKBOOK_ROWS, 'rows');
  return sheets;
}

/** The sheets that can hold prices with taxes: the history's own sheet, or else all of them. */
export async function readSheets(response: ProviderResponse): Promise<Sheet[]> {
  assertDataResponse(response);
  try {
    return await parseSheets(response.body);
  } catch (error) {
    if (error instanceof ProviderError) throw error;
    throw new ProviderError('transient', 'The response is not an xlsx workbook, or is truncated');
  }
}
