import type { PeriodMean } from '../../../domain/history/periodMean';
import type { PriceMean } from '../../../domain/history/priceMeans';
import type { Qualifier } from '../../../domain/shared/Qualifier';
import { convertToHours } from '../Common/coveredTime';
import { toCsvNumber } from '../Common/csvNumber';
import type { DataTable } from '../Common/Figure';
import { formatCsvQualifiers } from '../Common/qualifiers';
import { getPriceAreaName, type PriceContext } from '../Prices/priceFigures';

/** A row for each of `periods`, with its mean price and its hours below zero. */
export function tabulatePricePeriods(
  periods: readonly PeriodMean<PriceMean>[],
  context: PriceContext,
  listQualifiers: (period: PeriodMean<PriceMean>) => Qualifier[],
): Omit<DataTable, 'title' | 'period'> {
  return {
    priceZones: [context.zone.code],
    areaName: getPriceAreaName(context),
    columns: [
      'country',
      'zone',
      'from',
      'to',
      'minutes',
      'eurPerMWh',
      'negativeHours',
      'qualifier',
    ],
    rows: periods.map((period) => {
      const { eurPerMWh, negativeMinutes } = period.mean;
      return [
        context.country.code,
        context.zone.code,
        period.dates.from,
        period.dates.to,
        period.coveredMinutes,
        toCsvNumber(eurPerMWh),
        negativeMinutes === null ? null : toCsvNumber(convertToHours(negativeMinutes)),
        formatCsvQualifiers(listQualifiers(period)),
      ];
    }),
    qualifiers: [],
  };
}
