import type { PriceUnit } from '../../domain/prices/priceUnit';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';
import { createPriceFormatter, type PriceFormatter } from './priceFormatter';
import { createTimeFormatter, type TimeFormatter } from './timeFormatter';
import { EURO_CONVERSION, type Conversion } from '../../domain/money/conversion';

export interface FormatterOptions {
  /** The app's language as a BCP 47 tag, with the device's region where that matters. */
  locale: string;
  timeZone: string;
  priceUnit: PriceUnit;
}

/** Turns every displayed number, price, date and time into text. No method depends on `this`. */
export type Formatter = FormatterOptions &
  NumberFormatter &
  PriceFormatter &
  DateFormatter &
  TimeFormatter;

export function createFormatter(options: FormatterOptions): Formatter {
  const numberFormatter = createNumberFormatter(options.locale);
  const dateFormatter = createDateFormatter(options.locale);
  return {
    ...options,
    ...numberFormatter,
    ...dateFormatter,
    ...createPriceFormatter(options, EURO_CONVERSION, numberFormatter),
    ...createTimeFormatter(options.locale, options.timeZone, dateFormatter),
  };
}

/** The same formatter, with prices and amounts in another currency. */
export function applyConversion(formatter: Formatter, conversion: Conversion): Formatter {
  return { ...formatter, ...createPriceFormatter(formatter, conversion, formatter) };
}
