// Numbers and times of day as people type them.
import BigNumber from 'bignumber.js';
import { DAY_MINUTES } from './timeOfDay';

export type InputError =
  | { code: 'missing' | 'not-a-number' | 'not-a-time' | 'not-a-quarter-hour' | 'duplicate-name' }
  | { code: 'ambiguous' | 'too-precise'; decimals: number }
  | { code: 'out-of-range'; min: number; max: number }
  | { code: 'unknown-unit'; unit: string }
  | { code: 'run-length'; minMinutes: number; maxHours: number }
  | { code: 'overlap'; periodIndex: number };

export type ParseResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: InputError };

export interface NumberRule {
  min: number;
  max: number;
  decimals: number;
  /** The units that may accompany the number, in lower case, each with its factor to the field's. */
  unitFactors: ReadonlyMap<string, number>;
}

const NUMBER_WITH_UNIT = /^([^\d.,+-]*)([+-]?(?:\d[\d.,]*|[.,]\d+))(\D*)$/;
const GROUP_SPACE = /(\d)[\s'’](?=\d{3}(\D|$))/g;
const GROUPED_WITH_DECIMALS = /^[+-]?\d{1,3}((,\d{3})+\.|(\.\d{3})+,)\d+$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const TIME_OF_DAY = /^(?:kl\.?)?(\d{1,2})(?:[:.,h]?([0-5]\d))?(h|u|uhr|ч\.?|am|pm)?$/;

/** Reads a decimal point or comma, grouped thousands and a unit. */
export function parseNumber(text: string, rule: NumberRule): ParseResult<number> {
  const { min, max, decimals } = rule;
  if (text.trim() === '') return { error: { code: 'missing' } };
  const match = NUMBER_WITH_UNIT.exec(text.replace(/[−–]/g, '-').replace(GROUP_SPACE, '$1'));
  if (!match) return { error: { code: 'not-a-number' } };

  const [, prefix = '', digits = '', suffix = ''] = match;
  const unit = `${prefix}${suffix}`.trim();
  const unitKey = unit.toLowerCase().replace(/[\s.]/g, '');
  const factor = unitKey === '' ? 1 : rule.unitFactors.get(unitKey);
  if (factor === undefined) return { error: { code: 'unknown-unit', unit } };

  const ungrouped = GROUPED_WITH_DECIMALS.test(digits)
    ? digits.replace(/[.,](?=.*[.,])/g, '')
    : digits;
  const typedValue = Number(ungrouped.replace(',', '.'));
  if (Number.isNaN(typedValue)) return { error: { code: 'not-a-number' } };

  const value = new BigNumber(typedValue).times(factor);
  if (factor === 1 && decimals < 3 && THOUSANDS_OR_DECIMALS.test(digits)) {
    return { error: { code: 'ambiguous', decimals } };
  }
  if (value.lt(min) || value.gt(max)) return { error: { code: 'out-of-range', min, max } };
  if (value.decimalPlaces()! > decimals) return { error: { code: 'too-precise', decimals } };
  return { value: value.toNumber() };
}

/** Reads "7", "7:30", "07.30", "730", "7h30" or "7 pm" as minutes after midnight. 24:00 is 0. */
export function parseTimeOfDay(text: string): ParseResult<number> {
  if (text.trim() === '') return { error: { code: 'missing' } };
  const match = TIME_OF_DAY.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) return { error: { code: 'not-a-time' } };

  const [, hourText, minuteText = '0', suffix] = match;
  const typedHour = Number(hourText);
  const isTwelveHour = suffix === 'am' || suffix === 'pm';
  const hour = isTwelveHour ? (typedHour % 12) + (suffix === 'pm' ? 12 : 0) : typedHour;
  const minute = hour * 60 + Number(minuteText);
  if (minute > DAY_MINUTES || (isTwelveHour && typedHour > 12)) {
    return { error: { code: 'not-a-time' } };
  }
  return { value: minute % DAY_MINUTES };
}

/** Makes an empty field null. */
export function allowEmpty<Value>(result: ParseResult<Value>): ParseResult<Value | null> {
  return result.error?.code === 'missing' ? { value: null } : result;
}

/** The errors of a form, by field name. */
export type FormErrors = Partial<Record<string, InputError>>;

export type FormResult<Value> =
  { value: Value; errors?: undefined } | { value?: undefined; errors: FormErrors };

/** All values, or else the errors under their field names, each after `namePrefix`. */
export function combineFields<Values extends object>(
  results: { [Name in keyof Values]: ParseResult<Values[Name]> },
  namePrefix = '',
): FormResult<Values> {
  const entries = Object.entries<ParseResult<unknown>>(results);
  const errors = entries.flatMap(([name, { error }]) =>
    error ? [[namePrefix + name, error]] : [],
  );
  if (errors.length > 0) return { errors: Object.fromEntries(errors) };
  return { value: Object.fromEntries(entries.map(([name, { value }]) => [name, value])) as Values };
}
