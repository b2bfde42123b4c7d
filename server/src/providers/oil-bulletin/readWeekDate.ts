import moment, { type Moment } from 'moment';
import { VALUE_RANGES } from '../limits';
import { sanitizeText } from '../shared/text';
import { isInRange } from '../shared/values';
import { createCellError, type SheetRow } from './cells';

const SERIAL_DATE_EPOCH = '1899-12-30';

const MONDAY = 1;

/** Matched after every separator has become a space. */
const DATE_FORMATS = [
  'YYYY M D',
  'D M YYYY',
  'M D YYYY',
  'D M YY',
  'M D YY',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];

/** Every date that a serial number or a text can stand for. */
function listCandidateDates(cell: unknown): Moment[] {
  if (typeof cell === 'number') return [moment.utc(SERIAL_DATE_EPOCH).add(cell, 'days')];
  const text = sanitizeText(String(cell))
    .replace(/[T ]00:00(:00(\.0+)?)?Z?$/, '')
    .replace(/[-/., ]+/g, ' ')
    // Strict parsing refuses a leading zero in a day or a month.
    .replace(/\b0(?=\d\b)/g, '');
  return DATE_FORMATS.map((format) => moment.utc(text, format, true));
}

/**
 * Reads a week's date from a date cell, a serial number or text. Prices are Monday's, which settles
 * whether 03/08/2026 is in August or in March. Text that can be two Mondays is refused.
 */
export function readWeekDate(row: SheetRow, columnIndex: number): string {
  const cell = row.cells[columnIndex];
  const candidates =
    cell instanceof Date
      ? [moment.utc(cell)]
      : listCandidateDates(cell).filter((date) => date.isoWeekday() === MONDAY);
  const [weekDate, otherDate] = new Set(
    candidates
      .filter((date) => isInRange(date.year(), VALUE_RANGES.year))
      .map((date) => date.format('YYYY-MM-DD')),
  );
  if (!weekDate) throw createCellError(row, columnIndex, 'is not the date of a Monday');
  if (otherDate) {
    const problem = `can be ${weekDate} or ${otherDate}: write it as YYYY-MM-DD`;
    throw createCellError(row, columnIndex, problem);
  }
  return weekDate;
}
