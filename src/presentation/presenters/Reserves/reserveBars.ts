import { findSoleCoalFuel } from '../../../domain/reserves/coalStocks';
import type { Reserve } from '../../../domain/reserves/Reserve';
import { getFacilityFill, isDailyReserve } from '../../../domain/reserves/reserves';
import type { Formatter } from '../../i18n/Formatter';
import { joinParts } from '../../i18n/joinParts';
import { translate } from '../../i18n/translate';
import type { Figure } from '../Common/Figure';
import { getQualifierLabel } from '../Common/qualifiers';
import { formatFill } from '../Gas/gasLabels';
import { getReserveDetails } from './reserveDetails';
import { getReserveName } from './reserveNames';
import { formatReservePeriod, SOLE_FUEL_LABELS } from './reserveSummary';

/** A reserve in a printed list. */
export interface ReserveBar {
  name: string;
  /** A fill in percent, or a stock in thousand tonnes. */
  value: number | null;
  valueText: string;
  /** The gas day or month of `value`. */
  period: string;
  caveat: string;
}

/** It would leave the bars no room. A short one stays, since it tells two operators of a site apart. */
const LONG_PARENTHESIS = / \([^()]{30,}\)$/;

function getMeasure(reserve: Reserve): { value: number | null; estimated?: boolean } {
  switch (reserve.kind) {
    case 'oil_stock':
      return reserve.oil.thousandTonnes ?? { value: null };
    case 'coal_stock':
      return { value: reserve.coal.thousandTonnes, estimated: reserve.coal.stockEstimated };
    case 'lng_stock':
      return { value: reserve.lng.newest.fullPct, estimated: reserve.lng.newest.estimated };
    default:
      return { value: getFacilityFill([reserve.facility]), estimated: reserve.facility.estimated };
  }
}

export function toReserveBar(reserve: Reserve, formatter: Formatter): ReserveBar {
  const { value, estimated } = getMeasure(reserve);
  const soleFuel = reserve.kind === 'coal_stock' && findSoleCoalFuel(reserve.coal);
  const caveat = joinParts(
    estimated && getQualifierLabel('estimate'),
    soleFuel && translate(SOLE_FUEL_LABELS[soleFuel]),
  );
  const valueText = isDailyReserve(reserve)
    ? formatFill(value, formatter)
    : formatter.formatAmount(value);
  return {
    name: getReserveName(reserve).replace(LONG_PARENTHESIS, ''),
    value,
    valueText: valueText + (caveat && '*'),
    period: value === null ? '' : formatReservePeriod([reserve], formatter),
    caveat,
  };
}

/** The first figure of the first reserve that has one. */
export function findLeadingFigure(
  reserves: readonly Reserve[],
  formatter: Formatter,
): Figure | null {
  for (const reserve of reserves) {
    const figure = getReserveDetails(reserve, formatter).figures[0]?.figure;
    if (figure) return figure;
  }
  return null;
}
