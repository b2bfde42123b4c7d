// What the screens work out from a response, without React, so that it can run on Hermes.
import { createMonthlyFlowQuery } from '../../src/application/queries/flows';
import { createForecastQuery } from '../../src/application/queries/forecast';
import { createFuelQuery } from '../../src/application/queries/fuel';
import { createGasHistoryQuery, RECENT_GAS_IMPORTS_QUERY } from '../../src/application/queries/gas';
import { createGenerationQuery, createLoadQuery } from '../../src/application/queries/generation';
import type { DatedRequest } from '../../src/application/queries/matchesStep';
import { createDatedPriceQuery, createPriceQuery } from '../../src/application/queries/prices';
import type { Query } from '../../src/application/queries/Query';
import { OVERVIEW_QUERY } from '../../src/application/queries/ranking';
import { listMonthlyBalances } from '../../src/domain/flows/monthlyBalances';
import { FUELS } from '../../src/domain/fuel/fuel';
import { getFuelTrend } from '../../src/domain/fuel/fuelTrend';
import { getDaysOfSupply } from '../../src/domain/gas/daysOfSupply';
import { getGasHistory, getSeasonalGap } from '../../src/domain/gas/gasHistory';
import { getYearOverYear } from '../../src/domain/gas/gasYears';
import { getImportComparison } from '../../src/domain/gas/importShares';
import { getCarbonIntensity } from '../../src/domain/generation/carbon';
import {
  getGenerationHistory,
  getMonthlyGeneration,
  type GenerationHistory,
} from '../../src/domain/generation/generationHistory';
import { GENERATION_RANGES } from '../../src/domain/generation/GenerationSample';
import {
  listDailyDemand,
  listDailyOutput,
  listDailyPrices,
  type DailyMean,
} from '../../src/domain/history/dailyMeans';
import { compareDay, findExtreme } from '../../src/domain/history/dayComparison';
import { compareMonth } from '../../src/domain/history/monthComparison';
import { listPriceMeans, rollUpPriceMeans } from '../../src/domain/history/priceMeans';
import { findZone } from '../../src/domain/places/areas';
import { getCountry } from '../../src/domain/places/countries';
import type { BiddingZone } from '../../src/domain/places/Country';
import { DEFAULT_APPLIANCES } from '../../src/domain/planning/Appliance';
import { findGreenestHours, toForecastIntervals } from '../../src/domain/planning/greenestHours';
import { applyTariff } from '../../src/domain/planning/ownPrice';
import { createPlan } from '../../src/domain/planning/plan';
import { getPriceLevel } from '../../src/domain/planning/priceLevel';
import type { CompleteTariff } from '../../src/domain/planning/tariff';
import { getMonthlyPrices, getPriceHistory } from '../../src/domain/prices/priceSeries';
import { toPriceIntervals } from '../../src/domain/prices/prices';
import { findClassThresholds } from '../../src/domain/ranking/classThresholds';
import { rankCountries } from '../../src/domain/ranking/ranking';
import { addDays, addMonths, getMonth } from '../../src/domain/time/calendar';
import { getMarketDate } from '../../src/domain/time/marketTime';

export interface ModelContext {
  country: string;
  zone: BiddingZone | null;
  nowMs: number;
  today: string;
  yesterday: string;
}

export interface ScreenModel<Row = unknown> {
  createQuery(context: ModelContext): Query<Row> | null;
  buildModel(rows: Row[], context: ModelContext): unknown;
}

const TARIFF: CompleteTariff = {
  currency: 'DKK',
  baseFee: 98.5,
  vatPct: 25,
  periods: [
    { startMinute: 22 * 60, endMinute: 6 * 60, days: 'all', fee: 41.25 },
    { startMinute: 17 * 60, endMinute: 21 * 60, days: 'weekdays', fee: 187 },
  ],
};

export function createModelContext(country: string, nowMs: number): ModelContext {
  const today = getMarketDate(nowMs);
  const zone = findZone(getCountry(country), getCountry(country).biddingZone) ?? null;
  return { country, zone, nowMs, today, yesterday: addDays(today, -1) };
}

function defineModel<Row>(
  createQuery: ScreenModel<Row>['createQuery'],
  buildModel: ScreenModel<Row>['buildModel'],
): ScreenModel {
  return { createQuery, buildModel };
}

function getAllDaysRequest({ yesterday }: ModelContext): Required<DatedRequest<'day'>> {
  return { from: addDays(yesterday, -3650), to: yesterday, step: 'day' };
}

function compareYesterday(days: DailyMean[], { yesterday }: ModelContext): unknown {
  return [compareDay(days, yesterday), findExtreme(days, yesterday)];
}

function addCarbon(history: GenerationHistory | null, country: string): unknown {
  return (
    history && [
      history,
      history.slots.map(({ mean }) => mean && getCarbonIntensity(mean.mix, country)),
    ]
  );
}

function definePlan(energyKWh: number, powerKw: number): ScreenModel {
  const appliance = { ...DEFAULT_APPLIANCES[0]!, energyKWh, draw: { powerKw } };
  const conversion = { currency: TARIFF.currency, perEuro: 7.4612, rateDate: '2027-01-06' };
  return defineModel(
    ({ country, zone }) => createPriceQuery(country, zone, 'current'),
    (rows, { nowMs }) => {
      const time = { nowMs, timeZone: 'Europe/Copenhagen' };
      const intervals = toPriceIntervals(rows);
      const prices = applyTariff(intervals, TARIFF, conversion, time.timeZone);
      const plan = createPlan({ appliance, goal: 'cheapest', prices, forecast: [], time });
      return [plan, prices, getPriceLevel(intervals, prices, nowMs)];
    },
  );
}

export const SCREEN_MODELS: Record<string, ScreenModel> = {
  ...Object.fromEntries(
    GENERATION_RANGES.map((range) => [
      `generation/${range}`,
      defineModel(
        ({ country }) => createGenerationQuery(country, range),
        (rows, { country, today }) => addCarbon(getGenerationHistory(rows, range, today), country),
      ),
    ]),
  ),
  'generation/5y': defineModel(
    ({ country }) => createGenerationQuery(country, '5y'),
    (rows, { country, yesterday }) => addCarbon(getMonthlyGeneration(rows, yesterday), country),
  ),
  'generation/all-days': defineModel(
    (context) => createGenerationQuery(context.country, getAllDaysRequest(context)),
    (rows, context) => [
      compareYesterday(listDailyOutput(rows, 'windAndSolar'), context),
      compareYesterday(listDailyOutput(rows, 'gasAndCoal'), context),
    ],
  ),
  'load/all-days': defineModel(
    (context) => createLoadQuery(context.country, getAllDaysRequest(context)),
    (rows, context) => compareYesterday(listDailyDemand(rows), context),
  ),
  'prices/7d': defineModel(
    ({ country, zone }) => createPriceQuery(country, zone, '7d'),
    (rows, { today }) => getPriceHistory(rows, today, 7),
  ),
  'prices/5y': defineModel(
    ({ country, zone }) => createPriceQuery(country, zone, '5y'),
    (rows, { today }) => [
      getMonthlyPrices(rows, today),
      compareMonth(listPriceMeans(rows), addMonths(getMonth(today), -1), rollUpPriceMeans),
    ],
  ),
  'prices/all-days': defineModel(
    (context) => createDatedPriceQuery(context.country, context.zone, getAllDaysRequest(context)),
    (rows, context) => compareYesterday(listDailyPrices(rows), context),
  ),
  'plan/short-run': definePlan(11, 11),
  'plan/long-run': definePlan(28, 2.3),
  forecast: defineModel(
    ({ country }) => createForecastQuery(country),
    (rows, { nowMs }) => findGreenestHours(toForecastIntervals(rows, nowMs), nowMs),
  ),
  'gas/history': defineModel(
    ({ country }) => createGasHistoryQuery(country),
    (rows) => {
      const { history, ...years } = getYearOverYear(getGasHistory(rows)!, 'gas-year');
      return [years, getSeasonalGap(history), getDaysOfSupply(rows.slice(-30))];
    },
  ),
  'gas-imports': defineModel(() => RECENT_GAS_IMPORTS_QUERY, getImportComparison),
  'flows/months': defineModel(
    ({ country }) => createMonthlyFlowQuery('power', country),
    (rows, { country, nowMs }) => listMonthlyBalances(rows, country, nowMs),
  ),
  fuel: defineModel(
    ({ country }) => createFuelQuery(country),
    (rows) => getFuelTrend(rows, rows, FUELS[0], '5y'),
  ),
  overview: defineModel(
    () => OVERVIEW_QUERY,
    (rows) => [
      rankCountries(rows, 'gasFill'),
      findClassThresholds(
        rows.flatMap(({ gasFill }) => gasFill.value ?? []),
        1,
      ),
    ],
  ),
};
