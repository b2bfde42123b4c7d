import writeExcelFile, { type Cell, type SheetData } from 'write-excel-file/node';
import { EU_AREA } from '../../../src/domain/places/areas';
import { EU_COUNTRIES } from '../../../src/domain/places/countries';
import { addDays } from '../../../src/domain/time/calendar';
import { SECOND_MS } from '../../../src/domain/time/durations';
import {
  createFuelPriceModel,
  getNewestBulletinDate,
  type SampleFuelPrices,
} from '../model/fuelPrices';
import { roundTo } from '../model/math';
import type { SampleContext } from '../model/SampleContext';
import { createTokenBucketLimiter } from './rateLimits';
import { createResponse, InvalidRequestError, type StandInProvider } from './StandInProvider';
import { getProviderCountryName } from '../../../server/src/providers/shared/countryNames';

const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const HISTORY_WEEK_COUNT = 6 * 52;
const EURO_AREA = 'EUR';
const UNIT = '1000 l';

const PRODUCTS = [
  { key: 'euro95', name: 'Euro-super 95  (I)' },
  { key: 'diesel', name: 'Gas oil automobile Automotive gas oil Dieselkraftstoff (I)' },
  { key: 'heating_oil', name: 'Gas oil de chauffage Heating gas oil Heizöl (II)' },
];

/** EUR per national unit. The history gives these countries an extra column. */
const EXCHANGE_RATES: Record<string, number> = { CZ: 0.041, DK: 0.134, PL: 0.235, SE: 0.091 };

function buildDateCell(date: string): Cell {
  return { value: new Date(date), type: Date, format: 'dd/mm/yyyy' };
}

/** EUR per 1000 litres, in the order of `PRODUCTS`. */
function buildPriceCells({ petrolEurPerL, dieselEurPerL }: SampleFuelPrices): Cell[] {
  const heatingOilEurPerL = 0.65 * dieselEurPerL;
  return [petrolEurPerL, dieselEurPerL, heatingOilEurPerL].map((price) => roundTo(price * 1000, 2));
}

function buildLatestWorkbook({ seed, nowMs }: SampleContext): Promise<Buffer> {
  const weekDate = getNewestBulletinDate(nowMs);
  const areas = [
    ...EU_COUNTRIES.map(({ code }) => ({ code, name: getProviderCountryName(code) })),
    { code: EU_AREA, name: 'CE/EC/EG EUR27_2020 (IV)\nWeighted average' },
    { code: EURO_AREA, name: 'CE/EC/EG Euro Area 20 (V)\nWeighted average' },
  ];
  const rows: SheetData = [
    ['in EUR', ...PRODUCTS.map(({ name }) => name)],
    [buildDateCell(weekDate), ...PRODUCTS.map(() => UNIT)],
    ...areas.map(({ code, name }) => [
      name,
      ...buildPriceCells(createFuelPriceModel(seed, code)(weekDate)),
    ]),
  ];
  return writeExcelFile(rows, { sheet: 'Sheet1' }).toBuffer();
}

/** One area's columns: three header rows, then a row per week. */
function buildHistoryBlock(area: string, weekDates: string[], seed: number): SheetData {
  const getPrices = createFuelPriceModel(seed, area);
  const leadingColumns: { key: string; value: Cell }[] = [{ key: 'CTR', value: `${area}_` }];
  if (area in EXCHANGE_RATES) {
    leadingColumns.push({ key: `${area}_exchange_rate`, value: EXCHANGE_RATES[area] });
  }
  const blanks = leadingColumns.map(() => null);
  return [
    [
      ...leadingColumns.map(({ key }) => key),
      ...PRODUCTS.map(({ key }) => `${area}_price_with_tax_${key}`),
    ],
    [...blanks, ...PRODUCTS.map(({ name }) => name)],
    [...blanks, ...PRODUCTS.map(() => UNIT)],
    ...weekDates.map((weekDate) => [
      ...leadingColumns.map(({ value }) => value),
      ...buildPriceCells(getPrices(weekDate)),
    ]),
  ];
}

export function buildHistoryWorkbook(
  { seed, nowMs }: SampleContext,
  weekCount = HISTORY_WEEK_COUNT,
): Promise<Buffer> {
  const newestDate = getNewestBulletinDate(nowMs);
  const weekDates = Array.from({ length: weekCount }, (_, index) =>
    addDays(newestDate, -7 * index),
  );
  const areas = [EU_AREA, EURO_AREA, ...EU_COUNTRIES.map(({ code }) => code).sort()];
  const blocks = areas.map((area) => buildHistoryBlock(area, weekDates, seed));
  const firstColumn = [
    'Prices with duties and taxes',
    null,
    'Date',
    ...weekDates.map(buildDateCell),
  ];
  const rows: SheetData = [
    ...firstColumn.map((cell, rowIndex) => [cell, ...blocks.flatMap((block) => block[rowIndex])]),
    [],
    ['Notes:', 'Sample data'],
  ];
  return writeExcelFile(rows, { sheet: 'Prices with taxes' }).toBuffer();
}

export const oilBulletinStandIn: StandInProvider<'oil-bulletin'> = {
  buildSettings: (baseUrl) => ({
    OIL_BULLETIN_URL: `${baseUrl}/latest`,
    OIL_BULLETIN_HISTORY_URL: `${baseUrl}/history`,
  }),

  createRateLimiter: () => createTokenBucketLimiter(10 * SECOND_MS, 2),

  async handleRequest({ path }, context) {
    switch (path) {
      case '/latest':
        return createResponse(200, XLSX_CONTENT_TYPE, await buildLatestWorkbook(context));
      case '/history':
        return createResponse(200, XLSX_CONTENT_TYPE, await buildHistoryWorkbook(context));
      default:
        throw new InvalidRequestError(createResponse(404, 'text/html', '<h1>Page not found</h1>'));
    }
  },
};
