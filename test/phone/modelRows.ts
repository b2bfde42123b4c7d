// Rows for each of `SCREEN_MODELS`, with irregular values and gaps.
import { range } from 'd3-array';
import { gasRouteSchema } from '../../src/domain/gas/GasImport';
import { EU_COUNTRIES } from '../../src/domain/places/countries';
import { splitSpan } from '../../src/domain/prices/prices';
import { addDays } from '../../src/domain/time/calendar';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { countMinutes, type TimeSpan } from '../../src/domain/time/marketTime';
import { listFiveYearSlots } from '../../src/domain/time/months';
import { joinSlots, listMarketDays } from '../../src/domain/time/slots';
import { buildOverviewRow } from '../app/support/fixtures';
import type { ModelContext } from './screenModels';

const SOURCES = ['solar', 'wind_onshore', 'gas', 'lignite', 'other'];

export function createModelRows(context: ModelContext): Record<string, object[]> {
  const { country, today, yesterday, nowMs } = context;
  let valueCount = 0;
  const createValue = (min: number, max: number) =>
    Number((min + Math.abs(Math.sin(++valueCount)) * (max - min)).toFixed(2));
  const createMeasure = (min: number, max: number) => {
    const value = createValue(min, max);
    return valueCount % 401 === 0 ? null : value;
  };

  const listDays = (dayCount: number) => listMarketDays(yesterday, dayCount);
  const listSteps = (lastDate: string, dayCount: number, minutes: number) =>
    splitSpan(joinSlots(listMarketDays(lastDate, dayCount)), minutes * MINUTE_MS);
  const toTimedRows = (spans: TimeSpan[]) =>
    spans.map((span) => {
      const start = new Date(span.startMs).toISOString();
      return { country, start, timestamp: start, minutes: countMinutes(span) };
    });
  const toGeneration = (spans: TimeSpan[]) =>
    toTimedRows(spans).flatMap((row) =>
      SOURCES.map((source) => ({ ...row, source, mw: createMeasure(0, 9000) })),
    );
  const toPrices = (spans: TimeSpan[]) =>
    toTimedRows(spans).map((row) => ({ ...row, eurPerMWh: createMeasure(-40, 300) }));
  const currentQuarters = listSteps(addDays(today, 1), 3, 15);

  return {
    'generation/24h': toGeneration(listSteps(yesterday, 1, 15)),
    'generation/7d': toGeneration(listSteps(yesterday, 7, 60)),
    'generation/30d': toGeneration(listSteps(yesterday, 30, 60)),
    'generation/1y': toGeneration(listDays(365)),
    'generation/5y': toGeneration(listFiveYearSlots(yesterday)),
    'generation/all-days': toGeneration(listDays(60)),
    'load/all-days': toTimedRows(listDays(60)).map((row) => ({
      ...row,
      mw: createValue(4e4, 7e4),
    })),
    'prices/7d': toPrices(listSteps(today, 7, 15)),
    'prices/5y': toPrices(listFiveYearSlots(today)),
    'prices/all-days': toPrices(listDays(60)),
    'plan/short-run': toPrices(currentQuarters),
    'plan/long-run': toPrices(currentQuarters),
    forecast: toTimedRows(currentQuarters).map((row) => ({
      ...row,
      renewablePctOfLoad: createMeasure(10, 120),
      issuedAt: new Date(nowMs).toISOString(),
    })),
    'gas/history': listDays(6 * 365).map(({ date }) => ({
      area: country,
      gasDay: date,
      gasInStorageTWh: createValue(50, 240),
      workingGasVolumeTWh: 250,
      fullPct: createMeasure(20, 96),
      injectionTWh: createMeasure(0, 1),
      withdrawalTWh: createMeasure(0, 2),
      consumptionTWhPerDay: 2.4,
    })),
    'gas-imports': listDays(400).flatMap(({ date }) =>
      gasRouteSchema.options.map((route) => ({
        route,
        date,
        gwhPerDay: createValue(0, 3000),
        partial: false,
      })),
    ),
    'flows/months': listDays(90).flatMap(({ date }) =>
      [
        { fromArea: country, toArea: 'FR' },
        { fromArea: 'FR', toArea: country },
      ].map((ends) => ({
        ...ends,
        kind: 'power',
        date,
        value: createMeasure(0, 3000),
        unit: 'MW',
        pointId: null,
      })),
    ),
    fuel: range(260, 0, -1).map((weekCount) => ({
      country,
      weekDate: addDays(today, -7 * weekCount),
      petrolEurPerL: createMeasure(1.4, 2.1),
      dieselEurPerL: createMeasure(1.3, 2),
    })),
    overview: EU_COUNTRIES.map(({ code }) =>
      buildOverviewRow(code, {
        // Whole tens, so that countries tie.
        gasFill: { value: 10 * Math.round(createValue(4, 9)), period: yesterday },
      }),
    ),
  };
}
