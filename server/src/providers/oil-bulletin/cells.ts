import { shiftDecimal } from '../../../../src/domain/shared/decimal';
import { VALUE_RANGES } from '../limits';
import { ProviderError } from '../ProviderError';
import { normalizeLabel, quoteText, sanitizeText } from '../shared/text';
import { isInRange } from '../shared/values';

export interface SheetRow {
  /** As a spreadsheet program shows it, from 1. */
  rowNumber: number;
  cells: unknown[];
}

/** A sheet without its empty rows. */
export type Sheet = SheetRow[];

export interface PriceColumns {
  petrolIndex: number;
  dieselIndex: number;
}

const MISSING_PRICE_PATTERN = /^([-–—:]?|n[./]?a\.?|0([.,]0+)?)$/i;

const NUMBER_FORMATS = [
  { pattern: /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/, groupSeparator: ',' },
  { pattern: /^(\d+|\d{1,3}(\.\d{3})+)(,\d+)?$/, groupSeparator: '.' },
];

/** Empty for a cell that is not text. */
export function getLabel(cell: unknown): string {
  return typeof cell === 'string' ? normalizeLabel(cell) : '';
}

export function createCellError(
  row: SheetRow,
  columnIndex: number,
  problem: string,
): ProviderError {
  const content = quoteText(String(row.cells[columnIndex] ?? ''));
  const message = `Row ${row.rowNumber}, column ${columnIndex + 1}: ${content} ${problem}`;
  return new ProviderError('permanent', message);
}

function isPriceUnit(cell: unknown): boolean {
  return /^1000l(itres?|iters?)?$/.test(getLabel(cell));
}

export function assertPriceUnits(unitRow: SheetRow, columns: PriceColumns): void {
  for (const columnIndex of [columns.petrolIndex, columns.dieselIndex]) {
    if (isPriceUnit(unitRow.cells[columnIndex])) continue;
    throw createCellError(unitRow, columnIndex, 'is not the expected unit "1000 l"');
  }
}

/** The two readings of "1,765" differ by a factor of 1,000, so at most one is a possible price. */
function parsePriceText(text: string): number | undefined {
  return NUMBER_FORMATS.filter(({ pattern }) => pattern.test(text))
    .map(({ groupSeparator }) => Number(text.replaceAll(groupSeparator, '').replace(',', '.')))
    .map((eurPer1000L) => shiftDecimal(eurPer1000L, -3))
    .find((eurPerL) => isInRange(eurPerL, VALUE_RANGES.fuelPrice));
}

/** Converts a cell in EUR per 1,000 litres to EUR per litre. An empty cell or 0 is missing. */
function readPrice(row: SheetRow, columnIndex: number): number | null {
  const cell = row.cells[columnIndex];
  if (typeof cell === 'number') return cell === 0 ? null : shiftDecimal(cell, -3);

  const text = sanitizeText(String(cell ?? '')).replace(/[ '’€]/g, '');
  if (MISSING_PRICE_PATTERN.test(text)) return null;
  const price = parsePriceText(text);
  if (price === undefined) throw createCellError(row, columnIndex, 'is not a price per 1000 l');
  return price;
}

export function readPrices(
  row: SheetRow,
  columns: PriceColumns,
): { petrolEurPerL: number | null; dieselEurPerL: number | null } {
  return {
    petrolEurPerL: readPrice(row, columns.petrolIndex),
    dieselEurPerL: readPrice(row, columns.dieselIndex),
  };
}
