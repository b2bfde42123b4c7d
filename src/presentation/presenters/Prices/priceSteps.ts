// The arithmetic in the explanations of electricity prices.
import { t } from '@lingui/core/macro';
import type { OwnPrice } from '../../../domain/planning/ownPrice';
import { splitSpan, type MeanPrice } from '../../../domain/prices/prices';
import { QUARTER_HOUR_MS } from '../../../domain/prices/priceSeries';
import { convertPrice, PRICE_DECIMALS, type PriceUnit } from '../../../domain/prices/priceUnit';
import { countDecimals } from '../../../domain/shared/decimal';
import { countMinutes } from '../../../domain/time/marketTime';
import type { Formatter } from '../../i18n/Formatter';
import { appendUnit } from '../../i18n/numberFormatter';
import { explainCalculation } from '../Common/calculation';
import { convertToHours, formatHourCount } from '../Common/coveredTime';
import { BILL_UNITS } from '../../../domain/money/currencies';
import { formatRate, listRateSteps } from './rateSteps';

function createResultFormatter(
  formatter: Formatter,
  unit?: PriceUnit,
): (convertedPrice: number) => string {
  const decimals = unit ? PRICE_DECIMALS : formatter.priceScale.decimals;
  return (price) => formatter.formatQuantity(price, formatter.getPriceUnitLabel(unit), decimals);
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
  const mean = formatter.priceScale.convert(eurPerMWh);
  const hourCount = convertToHours(coveredMinutes);
  const hours = formatHourCount(coveredMinutes, formatter);
  return explainCalculation(
    {
      operands: [mean * hourCount, hourCount],
      countDecimals: () => formatter.priceScale.decimals,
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

/** "142.00 EUR/MWh × 7.4741 ÷ 10 = 106 øre/kWh" and the rate's date, or no step for euros. */
function listCurrencySteps(eurPerMWh: number, formatter: Formatter): string[] {
  const { conversion, priceScale } = formatter;
  if (conversion.currency === 'EUR') return [];
  const divisor = formatter.formatNumber(10 ** (3 - BILL_UNITS[conversion.currency].exponent));
  const step = explainCalculation(
    {
      operands: [eurPerMWh, conversion.perEuro],
      countDecimals: () => PRICE_DECIMALS,
      formatExpression: (price) =>
        `${price} ${formatter.getPriceUnitLabel('eur_mwh')} × ${formatRate(conversion, formatter)} ÷ ${divisor}`,
      compute: priceScale.convert,
      result: priceScale.convert(eurPerMWh),
      formatResult: createResultFormatter(formatter),
    },
    formatter,
  );
  return [step, ...listRateSteps(formatter)];
}

export function listHourSteps(price: MeanPrice, formatter: Formatter): string[] {
  return [
    ...(price.parts.length === 1 ? [] : [explainHourMean(price, formatter)]),
    explainPriceConversion(price.eurPerMWh, formatter),
    ...listCurrencySteps(price.eurPerMWh, formatter),
  ];
}

export function explainPriceChange(
  eurPerMWh: number,
  earlierEurPerMWh: number,
  changeEurPerMWh: number,
  formatter: Formatter,
): string {
  const { priceScale, formatSigned, getPriceUnitLabel } = formatter;
  return explainCalculation(
    {
      operands: [priceScale.convert(eurPerMWh), priceScale.convert(earlierEurPerMWh)],
      countDecimals: () => priceScale.decimals,
      formatExpression: (price, earlier) =>
        `${price} − ${earlierEurPerMWh < 0 ? `(${earlier})` : earlier}`,
      compute: (price, earlier) => price - earlier,
      result: priceScale.convert(changeEurPerMWh),
      formatResult: (change) =>
        appendUnit(formatSigned(change, priceScale.decimals), getPriceUnitLabel()),
    },
    formatter,
  );
}

export function explainOwnPrice(ownPrice: OwnPrice, formatter: Formatter): string {
  const { wholesaleEurPerMWh, feesEurPerMWh, vatPct, eurPerMWh } = ownPrice;
  const { priceScale } = formatter;
  const vat = formatVat(vatPct, formatter);
  return explainCalculation(
    {
      operands: [priceScale.convert(wholesaleEurPerMWh), priceScale.convert(feesEurPerMWh)],
      countDecimals: () => Math.max(priceScale.decimals, PRICE_DECIMALS),
      formatExpression: (wholesale, fees) =>
        t`(${wholesale} wholesale + ${fees} fees) × (1 + ${vat} VAT)`,
      compute: (wholesale, fees) => (wholesale + fees) * (1 + vatPct / 100),
      result: priceScale.convert(eurPerMWh),
      formatResult: createResultFormatter(formatter),
    },
    formatter,
  );
}
