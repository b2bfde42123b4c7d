const MAX_TEXT_LENGTH = 500;
const MAX_QUOTE_LENGTH = 160;

/** A UUID or a long hexadecimal string, which are the forms of the providers' keys. */
const KEY_PATTERN = /[\da-f][\da-f-]{23,}/gi;

const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Makes provider text one bounded line without control characters, so that it can be stored. */
export function sanitizeText(text: string): string {
  return text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** Quotes provider text for an error message or a warning, without anything shaped like a key. */
export function quoteText(text: string | undefined): string {
  if (text === undefined) return '(none)';
  return `"${sanitizeText(text).replace(KEY_PATTERN, '[redacted]').slice(0, MAX_QUOTE_LENGTH)}"`;
}

/** Unlike `Number`, gives NaN for an empty string, hexadecimal notation and "Infinity". */
export function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
}

/** Keeps only lower-case letters and digits, to match labels whose case and spacing vary. */
export function normalizeLabel(label: string): string {
  return label
    .slice(0, MAX_TEXT_LENGTH)
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}
