// Metro's inline requires evaluate each of these imports only when `loadCatalog` reads it.
import bgNames from './areaNames/bg.json';
import csNames from './areaNames/cs.json';
import daNames from './areaNames/da.json';
import deNames from './areaNames/de.json';
import elNames from './areaNames/el.json';
import enNames from './areaNames/en.json';
import esNames from './areaNames/es.json';
import etNames from './areaNames/et.json';
import fiNames from './areaNames/fi.json';
import frNames from './areaNames/fr.json';
import hrNames from './areaNames/hr.json';
import huNames from './areaNames/hu.json';
import itNames from './areaNames/it.json';
import ltNames from './areaNames/lt.json';
import lvNames from './areaNames/lv.json';
import nbNames from './areaNames/nb.json';
import nlNames from './areaNames/nl.json';
import plNames from './areaNames/pl.json';
import ptNames from './areaNames/pt.json';
import roNames from './areaNames/ro.json';
import skNames from './areaNames/sk.json';
import slNames from './areaNames/sl.json';
import svNames from './areaNames/sv.json';
import { messages as bgMessages } from './catalogs/bg.po';
import { messages as csMessages } from './catalogs/cs.po';
import { messages as daMessages } from './catalogs/da.po';
import { messages as deMessages } from './catalogs/de.po';
import { messages as elMessages } from './catalogs/el.po';
import { messages as enMessages } from './catalogs/en.po';
import { messages as esMessages } from './catalogs/es.po';
import { messages as etMessages } from './catalogs/et.po';
import { messages as fiMessages } from './catalogs/fi.po';
import { messages as frMessages } from './catalogs/fr.po';
import { messages as hrMessages } from './catalogs/hr.po';
import { messages as huMessages } from './catalogs/hu.po';
import { messages as itMessages } from './catalogs/it.po';
import { messages as ltMessages } from './catalogs/lt.po';
import { messages as lvMessages } from './catalogs/lv.po';
import { messages as nbMessages } from './catalogs/nb.po';
import { messages as nlMessages } from './catalogs/nl.po';
import { messages as plMessages } from './catalogs/pl.po';
import { messages as ptMessages } from './catalogs/pt.po';
import { messages as roMessages } from './catalogs/ro.po';
import { messages as skMessages } from './catalogs/sk.po';
import { messages as slMessages } from './catalogs/sl.po';
import { messages as svMessages } from './catalogs/sv.po';
import type { LanguageList } from './Language';

export const LANGUAGES: LanguageList = [
  {
    code: 'en',
    nativeName: 'English',
    fixedLocale: 'en',
    loadCatalog: () => ({ messages: enMessages, areaNames: enNames }),
  },
  {
    code: 'de',
    nativeName: 'Deutsch',
    loadCatalog: () => ({ messages: deMessages, areaNames: deNames }),
  },
  {
    code: 'fr',
    nativeName: 'Français',
    loadCatalog: () => ({ messages: frMessages, areaNames: frNames }),
  },
  {
    code: 'it',
    nativeName: 'Italiano',
    loadCatalog: () => ({ messages: itMessages, areaNames: itNames }),
  },
  {
    code: 'es',
    nativeName: 'Español',
    loadCatalog: () => ({ messages: esMessages, areaNames: esNames }),
  },
  {
    code: 'pl',
    nativeName: 'Polski',
    loadCatalog: () => ({ messages: plMessages, areaNames: plNames }),
  },
  {
    code: 'ro',
    nativeName: 'Română',
    loadCatalog: () => ({ messages: roMessages, areaNames: roNames }),
  },
  {
    code: 'nl',
    nativeName: 'Nederlands',
    loadCatalog: () => ({ messages: nlMessages, areaNames: nlNames }),
  },
  {
    code: 'pt',
    nativeName: 'Português',
    // With most regions, `pt` would format as in Brazil.
    fixedLocale: 'pt-PT',
    loadCatalog: () => ({ messages: ptMessages, areaNames: ptNames }),
  },
  {
    code: 'el',
    nativeName: 'Ελληνικά',
    loadCatalog: () => ({ messages: elMessages, areaNames: elNames }),
  },
  {
    code: 'cs',
    nativeName: 'Čeština',
    loadCatalog: () => ({ messages: csMessages, areaNames: csNames }),
  },
  {
    code: 'sv',
    nativeName: 'Svenska',
    loadCatalog: () => ({ messages: svMessages, areaNames: svNames }),
  },
  {
    code: 'hu',
    nativeName: 'Magyar',
    loadCatalog: () => ({ messages: huMessages, areaNames: huNames }),
  },
  {
    code: 'bg',
    nativeName: 'Български',
    loadCatalog: () => ({ messages: bgMessages, areaNames: bgNames }),
  },
  {
    code: 'da',
    nativeName: 'Dansk',
    loadCatalog: () => ({ messages: daMessages, areaNames: daNames }),
  },
  {
    code: 'fi',
    nativeName: 'Suomi',
    loadCatalog: () => ({ messages: fiMessages, areaNames: fiNames }),
  },
  {
    code: 'sk',
    nativeName: 'Slovenčina',
    loadCatalog: () => ({ messages: skMessages, areaNames: skNames }),
  },
  {
    code: 'nb',
    nativeName: 'Norsk bokmål',
    otherCodes: ['no', 'nn'],
    loadCatalog: () => ({ messages: nbMessages, areaNames: nbNames }),
  },
  {
    code: 'hr',
    nativeName: 'Hrvatski',
    loadCatalog: () => ({ messages: hrMessages, areaNames: hrNames }),
  },
  {
    code: 'lt',
    nativeName: 'Lietuvių',
    loadCatalog: () => ({ messages: ltMessages, areaNames: ltNames }),
  },
  {
    code: 'sl',
    nativeName: 'Slovenščina',
    loadCatalog: () => ({ messages: slMessages, areaNames: slNames }),
  },
  {
    code: 'lv',
    nativeName: 'Latviešu',
    loadCatalog: () => ({ messages: lvMessages, areaNames: lvNames }),
  },
  {
    code: 'et',
    nativeName: 'Eesti',
    loadCatalog: () => ({ messages: etMessages, areaNames: etNames }),
  },
];
