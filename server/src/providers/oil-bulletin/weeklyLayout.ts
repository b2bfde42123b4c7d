import type { FuelPrice } from '../../../../src/domain/fuel/FuelPrice';
import { EU_AREA } from '../../../../src/domain/places/areas';
import { findCountry } from '../../../../src/domain/places/countries';
import type { DecodeContext } from '../endpoint';
import { findCountryCodeByName } from '../shared/areas';
import { quoteText } from '../shared/text';
import {
  assertPriceUnits,
  createCellError,
  getLabel,
  readPrices,
  type PriceColumns,
  type Sheet,
  type SheetRow,
} from './cells';
import { readWeekDate } from './readWeekDate';

interface WeeklyColumns extends PriceColumns {
  /** Headed "in EUR". It holds the week's date and then the country names. */
  nameIndex: number;
}

const NAME_HEADER = /^ineur$/;
const PETROL_HEADER = /^eurosuper95/;
// The heating oil header also contains "gas oil".
const DIESEL_HEADER = /automotivegasoil/;

function isHeaderRow({ cells }: SheetRow): boolean {
  return [NAME_HEADER, PETROL_HEADER, DIESEL_HEADER].every((header) =>
    cells.some((cell) => header.test(getLabel(cell))),
  );
}

function findColumnIndex(headerRow: SheetRow, header: RegExp): number {
  const matches = headerRow.cells.map((cell) => header.test(getLabel(cell)));
  const columnIndex = matches.lastIndexOf(true);
  if (columnIndex === matches.indexOf(true)) return columnIndex;
  throw createCellError(headerRow, columnIndex, 'heads more than one column');
}

function findAreaCode(label: string): string | undefined {
  if (/eur?272020/.test(label)) return EU_AREA;
  return findCountry(findCountryCodeByName(label))?.code;
}

/** One week, with a row per country. Null if the sheet has another layout. */
export function readWeeklyLayout(sheet: Sheet, context: DecodeContext): FuelPrice[] | null {
  const headerIndex = sheet.findIndex(isHeaderRow);
  if (headerIndex === -1) return null;
  const [headerRow, unitRow, ...dataRows] = sheet.slice(headerIndex);
  if (!headerRow || !unitRow) return [];

  const columns: WeeklyColumns = {
    nameIndex: findColumnIndex(headerRow, NAME_HEADER),
    petrolIndex: findColumnIndex(headerRow, PETROL_HEADER),
    dieselIndex: findColumnIndex(headerRow, DIESEL_HEADER),
  };
  assertPriceUnits(unitRow, columns);
  const weekDate = readWeekDate(unitRow, columns.nameIndex);

  return dataRows.flatMap((row) => {
    const name = row.cells[columns.nameIndex];
    const label = getLabel(name);
    const country = findAreaCode(label);
    if (country) return [{ country, weekDate, ...readPrices(row, columns) }];
    if (!label.includes('euroarea')) {
      const quotedName = quoteText(String(name ?? ''));
      context.logWarning(`Skipped row ${row.rowNumber}: ${quotedName} is not a known country`);
    }
    return [];
  });
}
