import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';

export type Cell = string | number | Date | null;

const FIRST_SHEET_PATH = 'xl/worksheets/sheet1.xml';

const MONDAY = new Date('2026-09-07');

export function buildWeeklySheet({
  date = MONDAY as Cell,
  petrol = 1765.4 as Cell,
  unit = '1000 l',
} = {}): Cell[][] {
  return [
    ['in EUR', 'Heating gas oil', 'Euro-super 95  (I)', 'Gas oil automobile Automotive gas oil'],
    [date, '1000 l', unit, '1000 l'],
    ['Czechia', 1100, petrol, 1650],
    ['EG EUR27_2020 (IV)\nWeighted average', 1200, 1800, 1700],
    ['EG Euro Area 20 (V)\nWeighted average', 1300, 1900, 1750],
  ];
}

export function buildHistorySheet(tax = 'with'): Cell[][] {
  const listKeys = (prefix: string) => [
    `${prefix}_price_${tax}_tax_euro95`,
    `${prefix}_price_${tax}_tax_diesel`,
  ];
  return [
    [
      'Prices',
      ...listKeys('EUR'),
      'CY_exchange_rate',
      ...listKeys('CY'),
      ...listKeys('GR'),
      ...listKeys('UK'),
    ],
    ['Date', '1000 l', '1000 l', null, ...Array<string>(6).fill('1000 l')],
    [MONDAY, 1900, 1800, 1.7, 1400, 1500, 2000, null, 1600, 1610],
    [new Date('2026-08-24'), 1900, 1800, 1.7, null, null, 1990, 1710, 1600, 1610],
    ['Notes:', 2007],
  ];
}

export function buildWorkbook(sheetsByName: Record<string, Cell[][]>): Promise<Buffer> {
  const sheets = Object.entries(sheetsByName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: 'dd/mm/yyyy',
  }));
  return writeWorkbook(sheets).toBuffer();
}

export function readSheetXml(workbook: Buffer): string {
  return strFromU8(unzipSync(workbook)[FIRST_SHEET_PATH]!);
}

/** A copy of the workbook with its first sheet's XML changed. */
export function editSheetXml(workbook: Buffer, edit: (xml: string) => string): Buffer {
  const editedXml = strToU8(edit(readSheetXml(workbook)));
  return Buffer.from(zipSync({ ...unzipSync(workbook), [FIRST_SHEET_PATH]: editedXml }));
}
