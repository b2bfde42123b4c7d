import BigNumber from 'bignumber.js';
import memoize from 'lodash/memoize';
import { convertFromBillPrice, type Conversion } from '../money/conversion';
import { getMeanPrice, splitSpan, type PriceInterval } from '../prices/prices';
import { QUARTER_HOUR_MS } from '../prices/priceSeries';
import type { TimeSpan } from '../time/marketTime';
import { getFeeAt, type CompleteTariff } from './tariff';

export interface OwnPrice {
  wholesaleEurPerMWh: number;
  feesEurPerMWh: number;
  vatPct: number;
  /** (wholesale + fees) × (1 + VAT). */
  eurPerMWh: number;
}

export type OwnPriceInterval = OwnPrice & TimeSpan;

export interface OwnPrices {
  tariff: CompleteTariff;
  /** For the tariff's currency. */
  conversion: Conversion;
  intervals: OwnPriceInterval[];
}

/** `conversion` is for the tariff's currency, and `timeZone` is the country's. */
export function applyTariff(
  intervals: readonly PriceInterval[],
  tariff: CompleteTariff,
  conversion: Conversion,
  timeZone: string,
): OwnPriceInterval[] {
  const { vatPct } = tariff;
  const vatFactor = new BigNumber(vatPct).shiftedBy(-2).plus(1);
  const convertFee = memoize((fee: number) => convertFromBillPrice(fee, conversion));

  return intervals.flatMap((interval) =>
    splitSpan(interval, QUARTER_HOUR_MS).map((quarter) => {
      const feesEurPerMWh = convertFee(getFeeAt(tariff, quarter.startMs, timeZone));
      const netPrice = new BigNumber(interval.eurPerMWh).plus(feesEurPerMWh);
      return {
        ...quarter,
        wholesaleEurPerMWh: interval.eurPerMWh,
        feesEurPerMWh,
        vatPct,
        eurPerMWh: netPrice.times(vatFactor).toNumber(),
      };
    }),
  );
}

/** The mean of each term over the priced part of `span`. */
export function getMeanOwnPrice(
  intervals: readonly OwnPriceInterval[],
  span: TimeSpan,
): OwnPrice | null {
  const price = getMeanPrice(intervals, span);
  if (!price) return null;

  function getTermMean(term: keyof OwnPrice): number {
    const terms = intervals.map((interval) => ({ ...interval, eurPerMWh: interval[term] }));
    return getMeanPrice(terms, span)!.eurPerMWh;
  }
  return {
    wholesaleEurPerMWh: getTermMean('wholesaleEurPerMWh'),
    feesEurPerMWh: getTermMean('feesEurPerMWh'),
    vatPct: intervals[0]!.vatPct,
    eurPerMWh: price.eurPerMWh,
  };
}
