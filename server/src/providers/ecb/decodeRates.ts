import type { ExchangeRate } from '../../../../src/domain/money/ExchangeRate';
import { dateSchema } from '../../../../src/domain/shared/fields';
import type { RateBatch } from '../../datasets/rates/RateBatch';
import { RATE_RANGES } from '../../datasets/rates/rateCurrencies';
import type { DecodeContext, ProviderResponse } from '../endpoint';
import { ProviderError } from '../ProviderError';
import { assertDataResponse } from '../shared/response';
import { parseDecimal, quoteText } from '../shared/text';
import { assertPossibleInstant, isInRange, normalizeRows } from '../shared/values';
import { createXmlReader } from '../shared/xml';

// Envelope > Cube > one Cube for each day > one Cube for each currency.
const DAY_DEPTH = 3;
const RATE_DEPTH = 4;

function parseDate(text: string | undefined): string {
  const date = dateSchema.safeParse(text).data;
  if (!date) throw new ProviderError('transient', `Expected a date, got ${quoteText(text)}`);
  assertPossibleInstant(Date.parse(date));
  return date;
}

/** Undefined for a currency that is not stored. */
function parseRate(
  { currency = '', rate = '' }: Record<string, string>,
  date: string,
): ExchangeRate | undefined {
  const range = RATE_RANGES.get(currency);
  if (!range) return undefined;
  const perEuro = parseDecimal(rate);
  if (isInRange(perEuro, range)) return { date, currency, perEuro };
  const message = `Impossible rate on ${date}: ${quoteText(rate)} is not a number from ${range.min} to ${range.max} ${range.unit}`;
  throw new ProviderError('transient', message);
}

/** Reads the daily, the 90-day and the full `eurofxref` file alike. */
export function decodeRates(response: ProviderResponse, context: DecodeContext): RateBatch[] {
  assertDataResponse(response);
  const rates: ExchangeRate[] = [];
  let date: string | undefined;
  const reader = createXmlReader({
    onOpen(name, attributes, depth) {
      if (depth === 1 && name !== 'Envelope') {
        const message = `The response is not an ECB eurofxref file: its root is ${quoteText(name)}`;
        throw new ProviderError('transient', message);
      }
      if (depth === DAY_DEPTH) date = name === 'Cube' ? parseDate(attributes.time) : undefined;
      if (depth !== RATE_DEPTH || !date) return;
      const rate = parseRate(attributes, date);
      if (rate) rates.push(rate);
    },
  });
  reader.write(response.body);
  reader.close();

  const getKey = (rate: ExchangeRate): string => `${rate.date} ${rate.currency}`;
  const rows = normalizeRows(rates, { getKey, ranges: {} }, context);
  return rows.length > 0 ? [{ dataset: 'rates', rows }] : [];
}
