import Papa from 'papaparse';

export type CsvCell = string | number | boolean | null;

/**
 * RFC 4180 text. A missing value is an empty cell. Text that a spreadsheet would run as a formula
 * gets a leading apostrophe; numbers, negative ones included, stay numbers.
 */
export function formatCsv(columns: string[], rows: CsvCell[][]): string {
  return `${Papa.unparse([columns, ...rows], { escapeFormulae: /^[=+\-@\t\r]/ })}\r\n`;
}
