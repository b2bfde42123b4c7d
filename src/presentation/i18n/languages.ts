// Metro's inline requires evaluate each of these imports only when `loadCatalog` reads it.
import enAreaNames from './areaNames/en.json';
import { messages as enMessages } from './catalogs/en.po';
import type { LanguageList } from './Language';

export const LANGUAGES: LanguageList = [
  {
    code: 'en',
    nativeName: 'English',
    fixedLocale: 'en',
    loadCatalog: () => ({ messages: enMessages, areaNames: enAreaNames }),
  },
];
