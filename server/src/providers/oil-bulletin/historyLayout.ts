import type { FuelPrice } from '../../../../src/domain/fuel/FuelPrice';
import { EU_AREA } from '../../../../src/domain/places/areas';
import { EU_COUNTRIES } from '../../../../src/domain/places/countries';
import type { DecodeContext } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { normalizeLabel } from '../shared/text';
import {
  assertPriceUnits,
  getLabel,
  readPrices,
  type PriceColumns,
  type Sheet,
  type SheetRow,
} from './cells';
import { readWeekDate } from './readWeekDate';

interface CountryColumns extends PriceColumns {
  country: string;
}

/** The sheet also has `UK` and `EUR`, the euro area. */
const AREA_CODES = [EU_AREA, ...EU_COUNTRIES.map(({ code }) => code)];

const MAX_DATE_LENGTH = 30;

function isKeyRow({ cells }: SheetRow): boolean {
  return cells.some((cell) => getLabel(cell).endsWith('pricewithtaxeuro95'));
}

/** Country blocks differ in width, so columns are found by key. */
function findCountryColumns(keyRow: SheetRow, context: DecodeContext): CountryColumns[] {
  const labels = keyRow.cells.map(getLabel);
  return AREA_CODES.flatMap((country) => {
    const petrolIndex = labels.indexOf(normalizeLabel(`${country}_price_with_tax_euro95`));
    const dieselIndex = labels.indexOf(normalizeLabel(`${country}_price_with_tax_diesel`));
    if (petrolIndex !== -1 && dieselIndex !== -1) return [{ country, petrolIndex, dieselIndex }];
    context.logWarning(`Skipped ${country}: the history lacks its petrol or diesel column`);
    return [];
  });
}

/** The notes below the prices have no number in the date column, or are too long for a date. */
function resemblesDate(cell: unknown): boolean {
  if (typeof cell === 'string') return cell.length <= MAX_DATE_LENGTH && /\d\D+\d/.test(cell);
  return cell instanceof Date || typeof cell === 'number';
}

/** A row per week, with columns per country. Null if the sheet has another layout. */
export function readHistoryLayout(sheet: Sheet, context: DecodeContext): FuelPrice[] | null {
  const keyRow = sheet.find(isKeyRow);
  if (!keyRow) return null;

  const unitRow = sheet.find(
    ({ rowNumber, cells }) => rowNumber > keyRow.rowNumber && cells.map(getLabel).includes('date'),
  );
  if (!unitRow) throw new ProviderError('permanent', 'The history has no "Date" column');
  const dateIndex = unitRow.cells.map(getLabel).indexOf('date');
  const countryColumns = findCountryColumns(keyRow, context);
  for (const columns of countryColumns) assertPriceUnits(unitRow, columns);

  return sheet
    .filter((row) => row.rowNumber > unitRow.rowNumber && resemblesDate(row.cells[dateIndex]))
    .flatMap((row) => {
      const weekDate = readWeekDate(row, dateIndex);
      return countryColumns.map((columns) => ({
        country: columns.country,
        weekDate,
        ...readPrices(row, columns),
      }));
    });
}
