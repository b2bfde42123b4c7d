// The unit tests load this first, so that presenters have a language outside the app.
import { activateLanguage } from '../../src/presentation/i18n/activeLanguage';
import areaNames from '../../src/presentation/i18n/areaNames/en.json';
import { createFormatter, type FormatterOptions } from '../../src/presentation/i18n/Formatter';

// Outside release builds, a message carries its own English text.
activateLanguage(
  { code: 'en', nativeName: 'English', loadCatalog: () => ({ messages: {}, areaNames }) },
  'en',
);

export function createTestFormatter(options: Partial<FormatterOptions> = {}) {
  return createFormatter({
    locale: 'en',
    timeZone: 'Europe/Berlin',
    priceUnit: 'ct',
    ...options,
  });
}

export const formatter = createTestFormatter();
