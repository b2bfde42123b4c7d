// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { i18n } from '@lingui/core';
import type { Language } from './Language';

let activeAreaNames: Record<string, string> = {};

/** Sets the language of every message and place name from now on. */
export function activateLanguage(language: Language, locale: string): void {
  const { messages, areaNames } = language.loadCatalog();
  activeAreaNames = areaNames;
  i18n.loadAndActivate({ locale, messages });
}

export function getActiveAreaNames(): Readonly<Record<string, string>> {
  return activeAreaNames;
}
