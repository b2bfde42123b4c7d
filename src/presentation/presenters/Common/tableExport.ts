import { formatCsv } from '../../../domain/shared/csv';
import { hasPriceOrigin, listCreditNames } from '../../../domain/sources/Provider';
import { APP_NAME } from './attribution';
import type { Attribution, DataTable } from './Figure';
import { formatCsvQualifiers } from './qualifiers';

const CSV_APP_CREDIT = 'via Wattvane';

/** File systems allow 255 bytes, and a Greek or Cyrillic letter takes two. */
const MAX_FILE_NAME_LENGTH = 120;

function listRowCreditNames(
  table: DataTable,
  rowIndex: number,
  sourceIds: readonly string[],
): string[] {
  const rowSourceIds = table.rowSourceIds?.[rowIndex] ?? sourceIds;
  const rowZone = table.rowPriceZones?.[rowIndex];
  return listCreditNames(
    rowSourceIds.filter((id) => sourceIds.includes(id)),
    rowZone ? [rowZone] : table.priceZones,
  );
}

/** The names that the table as a whole credits, as in its image. */
export function listTableCreditNames(table: DataTable, sourceIds: readonly string[]): string[] {
  const rowZones = table.rowPriceZones?.flatMap((zone, rowIndex) =>
    zone && (table.rowSourceIds?.[rowIndex] ?? sourceIds).some(hasPriceOrigin) ? zone : [],
  );
  return listCreditNames(sourceIds, rowZones ?? table.priceZones);
}

/** Every row repeats the source and the notes, so they survive sorting, filtering and copying. */
export function formatTableCsv(table: DataTable, { sourceIds, notice }: Attribution): string {
  function getCredit(rowIndex: number): string {
    const names = listRowCreditNames(table, rowIndex, sourceIds);
    return names.length > 0 ? [...names, CSV_APP_CREDIT].join(', ') : APP_NAME;
  }
  const note = [notice, formatCsvQualifiers(table.qualifiers)].filter(Boolean).join('; ');
  return formatCsv(
    [...table.columns, 'dataSource', 'note'],
    table.rows.map((row, index) => [...row, getCredit(index), note]),
  );
}

/** Lower-case words of any alphabet, joined by hyphens. */
function toSlug(text: string): string {
  return (text.toLowerCase().match(/[\p{L}\d]+/gu) ?? []).join('-');
}

/** "wattvane-gas-storage-germany-5-january-2027", without an extension. Title and area are cut first. */
export function getTableFileName(table: DataTable, { notice }: Attribution): string {
  const period = toSlug(table.fileDate ?? table.period);
  const subject = toSlug([APP_NAME, notice, table.title, table.areaName].join(' '));
  const subjectLength = Math.max(MAX_FILE_NAME_LENGTH - period.length - 1, APP_NAME.length);
  return toSlug(`${subject.slice(0, subjectLength)} ${period}`.slice(0, MAX_FILE_NAME_LENGTH));
}
