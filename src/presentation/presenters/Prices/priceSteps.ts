// The arithmetic in the explanations of electricity prices.
import { t } from '@lingui/core/macro';
import type { OwnPrice } from '../../../domain/planning/tariff';
import { splitSpan, type MeanPrice } from '../../../domain/prices/prices';
import { QUARTER_HOUR_MS } from '../../../domain/prices/priceSeries';
import { convertPrice, PRICE_DECIMALS, type PriceUnit } from '../../../domain/prices/priceUnit';
import { countDecimals } from '../../../domain/shared/decimal';
import { countMinutes } from '../../../domain/time/marketTime';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit } from '../../i18n/numberFormatter';
import { explainCalculation } from '../Common/calculation';
import { convertToHours, formatHourCount } from '../Common/coveredTime';

function createResultFormatter(
  formatter: Formatter,
  unit?: PriceUnit,
): (convertedPrice: number) => string {
  return (price) =>
    formatter.formatQuantity(price, formatter.getPriceUnitLabel(unit), PRICE_DECIMALS);
}

/** "19%" or "5.5%". */
export function formatVat(vatPct: number, formatter: Formatter): string {
  return formatter.formatFixedPercent(vatPct, countDecimals(vatPct));
}

/** "14.40 summed over 3 h ÷ 3 = 4.80 ct/kWh". */
export function explainMeanPrice(
  { eurPerMWh, coveredMinutes }: Pick<MeanPrice, 'eurPerMWh' | 'coveredMinutes'>,
  formatter: Formatter,
): string {
  const mean = convertPrice(eurPerMWh, formatter.priceUnit)!;
  const hourCount = convertToHours(coveredMinutes);
  const hours = formatHourCount(coveredMinutes, formatter);
  return explainCalculation(
    {
      operands: [mean * hourCount, hourCount],
      countDecimals: () => PRICE_DECIMALS,
      formatExpression: (sum) =>
        t({
          message: `${sum} summed over ${hours} h ÷ ${hours}`,
          comment: 'The sum of the hourly prices, divided by the number of hours',
        }),
      compute: (sum, divisor) => sum / divisor,
      result: mean,
      formatResult: createResultFormatter(formatter),
    },
    formatter,
  );
}

/** "85.40 EUR/MWh ÷ 10 = 8.54 ct/kWh". */
export function explainPriceConversion(eurPerMWh: number, formatter: Formatter): string {
  return explainCalculation(
    {
      operands: [eurPerMWh, 10],
      countDecimals: () => PRICE_DECIMALS,
      formatExpression: (price) => `${price} ${formatter.getPriceUnitLabel('eur_mwh')} ÷ 10`,
      compute: (price, divisor) => price / divisor,
      result: convertPrice(eurPerMWh, 'ct')!,
      formatResult: createResultFormatter(formatter, 'ct'),
    },
    formatter,
  );
}

/** Parts of unequal length are listed by quarter hour, so that each term weighs the same. */
function explainHourMean(
  price: MeanPrice,
  { formatPrice, formatPriceWithUnit }: Formatter,
): string {
  const hasEqualParts = new Set(price.parts.map(countMinutes)).size === 1;
  const terms = price.parts.flatMap((part) => {
    const term = formatPrice(part.eurPerMWh, 'eur_mwh');
    return hasEqualParts ? term : splitSpan(part, QUARTER_HOUR_MS).map(() => term);
  });
  return `(${terms.join(' + ')}) ÷ ${terms.length} = ${formatPriceWithUnit(price.eurPerMWh, 'eur_mwh')}`;
}

export function listHourSteps(price: MeanPrice, formatter: Formatter): string[] {
  const conversion = explainPriceConversion(price.eurPerMWh, formatter);
  return price.parts.length === 1 ? [conversion] : [explainHourMean(price, formatter), conversion];
}

export function explainPriceChange(
  eurPerMWh: number,
  earlierEurPerMWh: number,
  changeEurPerMWh: number,
  formatter: Formatter,
): string {
  const { priceUnit, formatSigned, getPriceUnitLabel } = formatter;
  return explainCalculation(
    {
      operands: [convertPrice(eurPerMWh, priceUnit)!, convertPrice(earlierEurPerMWh, priceUnit)!],
      countDecimals: () => PRICE_DECIMALS,
      formatExpression: (price, earlier) =>
        `${price} − ${earlierEurPerMWh < 0 ? `(${earlier})` : earlier}`,
      compute: (price, earlier) => price - earlier,
      result: convertPrice(changeEurPerMWh, priceUnit)!,
      formatResult: (change) =>
        appendUnit(formatSigned(change, PRICE_DECIMALS), getPriceUnitLabel()),
    },
    formatter,
  );
}

export function explainOwnPrice(ownPrice: OwnPrice, formatter: Formatter): string {
  const { wholesaleEurPerMWh, feesEurPerMWh, vatPct, eurPerMWh } = ownPrice;
  const { priceUnit } = formatter;
  const vat = formatVat(vatPct, formatter);
  return explainCalculation(
    {
      operands: [
        convertPrice(wholesaleEurPerMWh, priceUnit)!,
        convertPrice(feesEurPerMWh, priceUnit)!,
      ],
      countDecimals: () => PRICE_DECIMALS,
      formatExpression: (wholesale, fees) =>
        t`(${wholesale} wholesale + ${fees} fees) × (1 + ${vat} VAT)`,
      compute: (wholesale, fees) => (wholesale + fees) * (1 + vatPct / 100),
      result: convertPrice(eurPerMWh, priceUnit)!,
      formatResult: createResultFormatter(formatter),
    },
    formatter,
  );
}
