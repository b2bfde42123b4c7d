import { formatCsv } from '../../../domain/shared/csv';
import { foldText } from '../../../domain/shared/textSearch';
import { formatCredit } from './attribution';
import type { Attribution, DataTable } from './Figure';

/** Every row repeats the source and the notes, so they survive sorting, filtering and copying. */
export function formatTableCsv(table: DataTable, { sourceIds, notice }: Attribution): string {
  function getCredit(rowIndex: number): string {
    const rowSourceIds = table.rowSourceIds?.[rowIndex] ?? sourceIds;
    return formatCredit(rowSourceIds.filter((id) => sourceIds.includes(id)));
  }
  const note = [notice, ...table.qualifiers].filter(Boolean).join('; ');
  return formatCsv(
    [...table.columns, 'dataSource', 'note'],
    table.rows.map((row, index) => [...row, getCredit(index), note]),
  );
}

/** "wattvane-gas-storage-germany", without an extension. */
export function getTableFileName(table: DataTable, { notice }: Attribution): string {
  const words = foldText(['wattvane', notice, table.title, table.areaName].join(' '));
  return words
    .replace(/[^a-z0-9]+/g, ' ')
    .trim()
    .replaceAll(' ', '-');
}
