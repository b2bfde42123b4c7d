// The arithmetic in the explanations of electricity prices.
import { formatNumber, formatQuantity, formatSigned } from '../../../domain/format/numbers';
import { formatPrice, formatPriceWithUnit, PRICE_UNIT_LABELS } from '../../../domain/format/prices';
import { convertPrice, PRICE_DECIMALS, type PriceUnit } from '../../../domain/prices/priceUnit';
import { splitSpan, type MeanPrice } from '../../../domain/prices/prices';
import { QUARTER_HOUR_MS } from '../../../domain/prices/priceSeries';
import type { OwnPrice } from '../../../domain/planning/tariff';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { countMinutes } from '../../../domain/time/marketTime';
import { explainCalculation } from '../Common/calculation';

type PricedTime = Pick<MeanPrice, 'eurPerMWh' | 'coveredMinutes'>;

/** `price` is already in the unit to show. */
function formatConvertedPrice(price: number): string {
  return formatNumber(price, PRICE_DECIMALS);
}

function createResultFormatter(unit: PriceUnit): (convertedPrice: number) => string {
  return (price) => formatQuantity(price, PRICE_UNIT_LABELS[unit], PRICE_DECIMALS);
}

function countPricedHours({ coveredMinutes }: PricedTime): number {
  return (coveredMinutes * MINUTE_MS) / HOUR_MS;
}

/** "48" or "23.75". */
export function formatPricedHours(price: PricedTime): string {
  const hourCount = countPricedHours(price);
  return formatNumber(hourCount, Number.isInteger(hourCount) ? 0 : 2);
}

/** "14.40 summed over 3 h ÷ 3 = 4.80 ct/kWh". */
export function explainMeanPrice(price: PricedTime, unit: PriceUnit): string {
  const mean = convertPrice(price.eurPerMWh, unit)!;
  const hourCount = countPricedHours(price);
  const hours = formatPricedHours(price);
  return explainCalculation({
    operands: [mean * hourCount, hourCount],
    formatOperand: formatConvertedPrice,
    formatExpression: (sum) => `${sum} summed over ${hours} h ÷ ${hours}`,
    compute: (sum, divisor) => sum / divisor,
    result: mean,
    formatResult: createResultFormatter(unit),
  });
}

/** "85.40 EUR/MWh ÷ 10 = 8.54 ct/kWh". */
export function explainPriceConversion(eurPerMWh: number): string {
  return explainCalculation({
    operands: [eurPerMWh, 10],
    formatOperand: formatConvertedPrice,
    formatExpression: (price) => `${price} ${PRICE_UNIT_LABELS.eur_mwh} ÷ 10`,
    compute: (price, divisor) => price / divisor,
    result: convertPrice(eurPerMWh, 'ct')!,
    formatResult: createResultFormatter('ct'),
  });
}

/** Parts of unequal length are listed by quarter hour, so that each term weighs the same. */
function explainHourMean(price: MeanPrice): string {
  const hasEqualParts = new Set(price.parts.map(countMinutes)).size === 1;
  const terms = price.parts.flatMap((part) => {
    const term = formatPrice(part.eurPerMWh, 'eur_mwh');
    return hasEqualParts ? term : splitSpan(part, QUARTER_HOUR_MS).map(() => term);
  });
  return `(${terms.join(' + ')}) ÷ ${terms.length} = ${formatPriceWithUnit(price.eurPerMWh, 'eur_mwh')}`;
}

export function listHourSteps(price: MeanPrice): string[] {
  const conversion = explainPriceConversion(price.eurPerMWh);
  return price.parts.length === 1 ? [conversion] : [explainHourMean(price), conversion];
}

export function explainPriceChange(
  eurPerMWh: number,
  earlierEurPerMWh: number,
  changeEurPerMWh: number,
  unit: PriceUnit,
): string {
  return explainCalculation({
    operands: [convertPrice(eurPerMWh, unit)!, convertPrice(earlierEurPerMWh, unit)!],
    formatOperand: formatConvertedPrice,
    formatExpression: (price, earlier) =>
      `${price} − ${earlierEurPerMWh < 0 ? `(${earlier})` : earlier}`,
    compute: (price, earlier) => price - earlier,
    result: convertPrice(changeEurPerMWh, unit)!,
    formatResult: (change) => `${formatSigned(change, PRICE_DECIMALS)} ${PRICE_UNIT_LABELS[unit]}`,
  });
}

export function explainOwnPrice(ownPrice: OwnPrice, unit: PriceUnit): string {
  const { wholesaleEurPerMWh, feesEurPerMWh, vatPct, eurPerMWh } = ownPrice;
  return explainCalculation({
    operands: [convertPrice(wholesaleEurPerMWh, unit)!, convertPrice(feesEurPerMWh, unit)!],
    formatOperand: formatConvertedPrice,
    formatExpression: (wholesale, fees) =>
      `(${wholesale} wholesale + ${fees} fees) × (1 + ${vatPct}% VAT)`,
    compute: (wholesale, fees) => (wholesale + fees) * (1 + vatPct / 100),
    result: convertPrice(eurPerMWh, unit)!,
    formatResult: createResultFormatter(unit),
  });
}
