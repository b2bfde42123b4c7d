import { sum } from 'd3-array';
import { coalFuelSchema, type CoalFuel, type CoalStock } from './CoalStock';
import { roundDecimal } from '../shared/decimal';
import { groupBy } from '../shared/groupBy';
import { addMonths, countDaysBetween } from '../time/calendar';

export const COVER_WINDOW_MONTHS = 12;

const DECIMALS = 3;
/** Whole kilograms, since a small country uses a few tonnes a day. */
const DAILY_DELIVERIES_DECIMALS = 6;

/** A measure that the response lacks is null. A reported 0 is still 0 here. */
export interface CoalReading {
  country: string;
  period: string;
  fuel: CoalFuel;
  stockThousandTonnes: number | null;
  deliveriesThousandTonnes: number | null;
  stockEstimated?: boolean;
  deliveriesEstimated?: boolean;
}

interface FuelStock {
  fuel: CoalFuel;
  stock: number;
  /** Null unless all twelve months are reported. */
  yearlyDeliveries: number | null;
  stockEstimated: boolean;
  deliveriesEstimated: boolean;
}

type CoalCover = Pick<
  CoalStock,
  'daysCover' | 'coverEstimated' | 'coverThousandTonnes' | 'deliveriesThousandTonnesPerDay'
>;

const MISSING_COVER: CoalCover = {
  daysCover: null,
  coverEstimated: false,
  coverThousandTonnes: null,
  deliveriesThousandTonnesPerDay: null,
};

/** `readings` are one country's, over the twelve months to `period`. */
function findFuelStock(
  readings: readonly CoalReading[],
  fuel: CoalFuel,
  period: string,
): FuelStock | null {
  const fuelReadings = readings.filter((reading) => reading.fuel === fuel);
  const stockReading = fuelReadings.find((reading) => reading.period === period);
  const stock = stockReading?.stockThousandTonnes ?? null;
  const deliveries = fuelReadings.flatMap((reading) => reading.deliveriesThousandTonnes ?? []);

  // Eurostat writes 0 for a stock that is not reported. It is real only where the fuel is unused.
  const isUnused = deliveries.length > 0 && deliveries.every((value) => value === 0);
  if (stock === null || (stock === 0 && !isUnused)) return null;

  const hasWholeYear = deliveries.length === COVER_WINDOW_MONTHS;
  return {
    fuel,
    stock,
    yearlyDeliveries: hasWholeYear ? sum(deliveries) : null,
    stockEstimated: stockReading?.stockEstimated ?? false,
    deliveriesEstimated: fuelReadings.some((reading) => reading.deliveriesEstimated),
  };
}

/** The 0 of an unused fuel is no total for a country that uses the other fuel and omits its stock. */
function listFuelStocks(readings: readonly CoalReading[], period: string): FuelStock[] {
  const fuelStocks = coalFuelSchema.options.flatMap(
    (fuel) => findFuelStock(readings, fuel, period) ?? [],
  );
  const usesCoal = readings.some((reading) => Boolean(reading.deliveriesThousandTonnes));
  return usesCoal && fuelStocks.every(({ stock }) => stock === 0) ? [] : fuelStocks;
}

function getCover(fuelStocks: readonly FuelStock[], dayCount: number): CoalCover {
  let stock = 0;
  let deliveries = 0;
  let coverEstimated = false;
  for (const fuelStock of fuelStocks) {
    if (fuelStock.yearlyDeliveries === null || fuelStock.yearlyDeliveries <= 0) continue;
    stock += fuelStock.stock;
    deliveries += fuelStock.yearlyDeliveries;
    coverEstimated ||= fuelStock.stockEstimated || fuelStock.deliveriesEstimated;
  }
  if (deliveries === 0) return MISSING_COVER;
  return {
    daysCover: roundDecimal((stock * dayCount) / deliveries, DECIMALS),
    coverEstimated,
    coverThousandTonnes: roundDecimal(stock, DECIMALS),
    deliveriesThousandTonnesPerDay: roundDecimal(deliveries / dayCount, DAILY_DELIVERIES_DECIMALS),
  };
}

function getCoalStock(country: string, period: string, readings: CoalReading[]): CoalStock {
  const firstPeriod = addMonths(period, 1 - COVER_WINDOW_MONTHS);
  const dayCount = countDaysBetween(`${firstPeriod}-01`, `${addMonths(period, 1)}-01`);
  const year = readings.filter((each) => each.period >= firstPeriod && each.period <= period);
  const fuelStocks = listFuelStocks(year, period);
  const stocks = fuelStocks.map(({ stock }) => stock);
  return {
    country,
    period,
    thousandTonnes: stocks.length > 0 ? roundDecimal(sum(stocks), DECIMALS) : null,
    fuels: fuelStocks.map(({ fuel }) => fuel),
    stockEstimated: fuelStocks.some(({ stockEstimated }) => stockEstimated),
    ...getCover(fuelStocks, dayCount),
  };
}

/**
 * Hard plus brown coal for each country and month that has a stock reading, oldest first. Cover is
 * stock over the mean daily deliveries of the last twelve months, for the fuels that have both.
 */
export function listCoalStocks(readings: readonly CoalReading[]): CoalStock[] {
  return [...groupBy(readings, (reading) => reading.country)]
    .flatMap(([country, countryReadings]) => {
      const stockReadings = countryReadings.filter((each) => each.stockThousandTonnes !== null);
      const periods = new Set(stockReadings.map((reading) => reading.period));
      return [...periods].map((period) => getCoalStock(country, period, countryReadings));
    })
    .sort((a, b) => a.period.localeCompare(b.period) || a.country.localeCompare(b.country));
}

/** The fuel that the stock counts, where it counts only one. */
export function findSoleCoalFuel({ fuels }: CoalStock): CoalFuel | null {
  return fuels?.length === 1 ? fuels[0]! : null;
}
