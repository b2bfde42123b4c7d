import { z } from 'zod';
import { dateSchema, instantSchema } from '../../../src/domain/shared/fields';
import { EU_AREA } from '../../../src/domain/places/areas';
import { COUNTRIES } from '../../../src/domain/places/countries';
import { getMarketDaySpan } from '../../../src/domain/time/marketTime';

const MIN_YEAR = 1990;
const MAX_YEAR = 2099;

const COUNTRY_CODES = COUNTRIES.map(({ code }) => code).sort();

const minuteInstantSchema = z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute });

/** One of `values`, in either letter case. */
export function createChoiceParameter<Value extends string>(
  values: readonly Value[],
): z.ZodType<Value, string> {
  const error = `expected one of ${values.join(', ')}`;
  const valuesByLowerCase = new Map(values.map((value) => [value.toLowerCase(), value]));
  return z
    .string({ error })
    .overwrite((text) => valuesByLowerCase.get(text.toLowerCase()) ?? text)
    .pipe(z.enum(values, { error }))
    .meta({ enum: values });
}

function createTimeParameter(formats: z.ZodType[], expectation: string): z.ZodString {
  const error = `expected ${expectation}, in the years ${MIN_YEAR} to ${MAX_YEAR}`;
  return z.string({ error }).refine((text) => {
    const year = Number(text.slice(0, 4));
    const isInRange = year >= MIN_YEAR && year <= MAX_YEAR;
    return isInRange && formats.some((format) => format.safeParse(text).success);
  }, error);
}

export const countryParameter = createChoiceParameter(COUNTRY_CODES);

/** Some of `values`, in any order and letter case. The result is sorted, and has no duplicates. */
export function createListParameter(values: readonly string[]): z.ZodType<string[], string> {
  const error = `expected a comma-separated list of ${values.join(', ')}`;
  const itemParameter = createChoiceParameter(values).catch('');
  return z
    .string({ error })
    .transform((text) =>
      [...new Set(text.split(',').map((item) => itemParameter.parse(item.trim())))].sort(),
    )
    .refine((items) => !items.includes(''), error);
}

export const countryListParameter = createListParameter(COUNTRY_CODES);

export const areaParameter = createChoiceParameter([EU_AREA, ...COUNTRY_CODES]);

export const dateParameter = createTimeParameter([dateSchema], 'a date such as 2026-03-20');

export const dateOrInstantParameter = createTimeParameter(
  [dateSchema, instantSchema, minuteInstantSchema],
  'a date such as 2026-03-20 or an instant such as 2026-03-20T09:15:00Z',
);

export function isDate(dateOrInstant: string): boolean {
  return !dateOrInstant.includes('T');
}

/** The instant itself, or the start of the Central European day. */
export function parseStart(dateOrInstant: string): number {
  return isDate(dateOrInstant)
    ? getMarketDaySpan(dateOrInstant).startMs
    : Date.parse(dateOrInstant);
}

/** The instant itself, or the end of the Central European day. */
export function parseEnd(dateOrInstant: string): number {
  return isDate(dateOrInstant) ? getMarketDaySpan(dateOrInstant).endMs : Date.parse(dateOrInstant);
}
