import { BILL_UNITS, CURRENCY_SYMBOLS, type Currency } from '../money/currencies';
import { doPeriodsOverlap, PERIOD_STEP_MINUTES, type Tariff, type TariffPeriod } from './tariff';
import {
  combineFields,
  parseNumber,
  parseTimeOfDay,
  type FormErrors,
  type FormResult,
  type NumberRule,
  type ParseResult,
} from './typedValues';

export type PeriodDraft = Pick<TariffPeriod, 'days'> &
  Record<'startMinute' | 'endMinute' | 'fee', string>;

export interface TariffDraft {
  currency: Currency;
  baseFee: string;
  vatPct: string;
  periods: PeriodDraft[];
}

/** In the bill unit. Each is one euro a kWh or somewhat more. */
const MAX_FEES: Record<Currency, number> = {
  EUR: 100,
  CHF: 100,
  CZK: 30,
  DKK: 800,
  HUF: 500,
  NOK: 1200,
  PLN: 5,
  RON: 6,
  SEK: 1200,
};

const BILL_UNIT_SPELLINGS: Partial<Record<Currency, string[]>> = {
  EUR: ['c', 'c€', 'cts', 'cent', 'cents', 'cént', 'snt', 'senti'],
  CHF: ['rp', 'rappen', 'ct', 'cts'],
  CZK: ['kc'],
  DKK: ['ore', 'öre'],
  NOK: ['ore', 'öre'],
  PLN: ['zl'],
  SEK: ['ore', 'øre'],
};

const VAT_RULE: NumberRule = { min: 0, max: 100, decimals: 2, unitFactors: new Map([['%', 1]]) };

export function getFeeRule(currency: Currency): NumberRule {
  const { symbol, exponent } = BILL_UNITS[currency];
  const listFactors = (units: string[], factor: number): [string, number][] =>
    units.flatMap((unit) => [unit, `${unit}/kWh`]).map((unit) => [unit.toLowerCase(), factor]);
  const max = MAX_FEES[currency];
  return {
    min: 0,
    max,
    // Bills in zł, lei or Kč give four decimals. In a smaller unit, three could mean thousands.
    decimals: max < 100 ? 4 : 2,
    unitFactors: new Map([
      ...listFactors([symbol, ...(BILL_UNIT_SPELLINGS[currency] ?? [])], 1),
      ...listFactors([currency, CURRENCY_SYMBOLS[currency]], 10 ** exponent),
    ]),
  };
}

/** What precedes the names of a period's fields in `FormErrors`. */
export function getPeriodPrefix(index: number): string {
  return `periods.${index}.`;
}

function parsePeriodTime(text: string): ParseResult<number> {
  const result = parseTimeOfDay(text);
  if (result.error || result.value % PERIOD_STEP_MINUTES === 0) return result;
  return { error: { code: 'not-a-quarter-hour' } };
}

/** Each overlap is reported on the later period's `days`. Invalid periods are undefined. */
function findOverlapErrors(periods: readonly (TariffPeriod | undefined)[]): FormErrors {
  const errors: FormErrors = {};
  for (const [index, period] of periods.entries()) {
    const periodIndex = periods
      .slice(0, index)
      .findIndex((earlier) => earlier && period && doPeriodsOverlap(earlier, period));
    if (periodIndex >= 0)
      errors[`${getPeriodPrefix(index)}days`] = { code: 'overlap', periodIndex };
  }
  return errors;
}

export function parseTariff(draft: TariffDraft): FormResult<Tariff> {
  const feeRule = getFeeRule(draft.currency);
  const periodResults = draft.periods.map((period, index) =>
    combineFields<TariffPeriod>(
      {
        startMinute: parsePeriodTime(period.startMinute),
        endMinute: parsePeriodTime(period.endMinute),
        days: { value: period.days },
        fee: parseNumber(period.fee, feeRule),
      },
      getPeriodPrefix(index),
    ),
  );
  const periods = periodResults.map(({ value }) => value);
  const result = combineFields<Tariff>({
    currency: { value: draft.currency },
    baseFee: parseNumber(draft.baseFee, feeRule),
    vatPct: parseNumber(draft.vatPct, VAT_RULE),
    periods: { value: periods.filter((period) => period !== undefined) },
  });

  const errors: FormErrors = Object.assign(
    { ...result.errors },
    ...periodResults.map((periodResult) => periodResult.errors),
    findOverlapErrors(periods),
  );
  return Object.keys(errors).length > 0 ? { errors } : result;
}
