import { setupI18n, type MessageDescriptor } from '@lingui/core';
import once from 'lodash/once';
import { messages } from './catalogs/en.po';

const getEnglishI18n = once(() => setupI18n({ locale: 'en', messages: { en: messages } }));

/** For a displayed sentence that is also a CSV value, which is English in every language. */
export function translateToEnglish(message: MessageDescriptor): string {
  return getEnglishI18n().t(message);
}
