import Papa from 'papaparse';
import { dateSchema } from '../../../../src/domain/shared/fields';
import type { ProviderResponse } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { assertDataResponse, createLimitError } from '../shared/response';
import { parseDecimal, quoteText } from '../shared/text';
import { OMIE_ZONES } from './provider';

/** A real file has about 3 KB. */
const MAX_FILE_BYTES = 64 * 1024;

const HEADER = 'MARGINALPDBC';
const END_MARK = '*';

/** OMIE writes semicolons. A spreadsheet can save the file with one of the others. */
const DELIMITERS = [';', '\t', ','];

/** Prices are in cents, so a separator before three digits could be a thousands separator. */
const PRICE_PATTERN = /^[-−]?\d+([.,]\d{1,2}|([.,]\d+)?e[+-]?\d+)?$/i;

export interface PriceRow {
  date: string;
  period: number;
  /** EUR/MWh, in the order of `OMIE_ZONES`. */
  prices: number[];
}

/** The non-empty lines, without the empty cells that end each. */
function parseLines(body: Buffer): string[][] {
  const text = new TextDecoder().decode(body).replace(/\r\n?/g, '\n');
  return Papa.parse<string[]>(text, {
    // Papa's own guess can mistake decimal commas for the delimiter.
    delimiter: DELIMITERS.find((delimiter) => text.includes(delimiter)),
    skipEmptyLines: 'greedy',
    transform: (cell) => cell.trim(),
  }).data.map((cells) => cells.slice(0, cells.findLastIndex(Boolean) + 1));
}

function parsePrice(text: string, period: number): number {
  if (PRICE_PATTERN.test(text)) return Number(text.replace(',', '.').replace('−', '-'));
  const message = `Expected a plain number with at most two decimals and no thousands separator in period ${period}, got ${quoteText(text)}`;
  throw new ProviderError('transient', message);
}

function parseRow(cells: string[]): PriceRow {
  const [year = '', month = '', day = '', periodText = '', ...prices] = cells;
  const period = parseDecimal(periodText);
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isValid =
    dateSchema.safeParse(date).success &&
    Number.isInteger(period) &&
    prices.length === OMIE_ZONES.length;
  if (!isValid) {
    const message = `Expected a row of year;month;day;period;PT;ES, got ${quoteText(cells.join(';'))}`;
    throw new ProviderError('transient', message);
  }
  return { date, period, prices: prices.map((text) => parsePrice(text, period)) };
}

/** The rows of a `marginalpdbc` file, ordered by period. */
export function readPriceFile(response: ProviderResponse): PriceRow[] {
  assertDataResponse(response);
  if (response.body.length > MAX_FILE_BYTES) throw createLimitError(MAX_FILE_BYTES, 'bytes');

  const lines = parseLines(response.body);
  const headerIndex = lines.findIndex((cells) => cells.join().toUpperCase() === HEADER);
  if (headerIndex === -1) {
    const message = `The file lacks the line "${HEADER};". Expected UTF-8 text separated by semicolons`;
    throw new ProviderError('transient', message);
  }
  if (lines.at(-1)?.join() !== END_MARK) {
    const message = `The file's last line is not "${END_MARK}": it is truncated, or has text after its end`;
    throw new ProviderError('transient', message);
  }
  return lines
    .slice(headerIndex + 1, -1)
    .map(parseRow)
    .sort((rowA, rowB) => rowA.period - rowB.period);
}
