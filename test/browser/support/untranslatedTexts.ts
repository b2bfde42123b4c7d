import type { Page } from '@playwright/test';
import { DATA_NOTICE } from '../../../dev/dataNotice';
import { NEIGHBOURS } from '../../../src/domain/places/areas';
import { COUNTRIES } from '../../../src/domain/places/countries';
import { GAS_POINTS } from '../../../src/domain/places/gasPoints';
import {
  getDataSourceName,
  PROVIDER_CREDITS,
  PROVIDER_IDS,
} from '../../../src/domain/sources/Provider';
import notices from '../../../src/presentation/legal/notices.json';

/** The fields of API rows that are shown as they came. */
const SERVER_TEXT_FIELDS = ['name', 'operator', 'credit', 'licence', 'problem'];

const PROPER_NAMES = [
  ...[...PROVIDER_IDS, 'nga-wpi'].map(getDataSourceName),
  ...COUNTRIES.flatMap(({ zones }) => zones.map(({ code }) => code)).filter(
    (code) => code.length > 2,
  ),
  ...Object.values(PROVIDER_CREDITS).map(({ citation }) => citation),
  ...notices.flatMap(({ name, licence }) => [name, licence]),
  ...GAS_POINTS.map(({ name }) => name),
  'Bundesnetzagentur | SMARD.de',
  'CO₂',
  'öre',
  'GeoNames',
  'SciGRID_gas',
  'Global Energy Monitor',
  'Natural Earth, Visionscarto',
  DATA_NOTICE!,
];

const AREA_CODES = [...COUNTRIES, ...NEIGHBOURS].map(({ code }) => code);
/** A narrow table or chip names a country by its code, which also starts the chip's label. */
const LEADING_COUNTRY_CODE = new RegExp(`^(${AREA_CODES.join('|')})(,|$)`);
const SYMBOL = /^([kMGT]Wh?|EUR|ct|kt|KB|MB|CSV)$/;
/** Dates come from the formatter, which is English in the pseudo-language. */
const DATE_WORD =
  /^(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|Mon|Tue|Wed|Thu|Fri|Sat|Sun)(r?uary|ch|il|e|y|ust|t?ember|ober|\w*day)?$/;

/** Returns a set that fills with the display texts of the API's responses. */
export function collectServerTexts(page: Page): Set<string> {
  const texts = new Set<string>();
  page.on('response', async (response) => {
    if (!/\/(facilities|sources)\b/.test(response.url()) || !response.ok()) return;
    for (const row of await response.json()) {
      for (const field of SERVER_TEXT_FIELDS) if (row[field]) texts.add(row[field]);
      // A list shows a name without its sites in brackets.
      if (row.name) texts.add(row.name.split(' (')[0]);
    }
  });
  return texts;
}

/** The texts and labels with a word in plain letters. The pseudo-language accents every letter. */
export async function listUntranslatedTexts(page: Page, serverTexts: Set<string>) {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel!),
  ]);
  // Overlines are shown in capitals.
  const names = [...PROPER_NAMES, ...serverTexts]
    .flatMap((name) => [name, name.toUpperCase()])
    .sort((a, b) => b.length - a.length);

  return [...new Set(texts)].filter((text) => {
    const remainder = names.reduce(
      (rest, name) => rest.replaceAll(name, ' '),
      text.replace(LEADING_COUNTRY_CODE, ''),
    );
    return remainder
      .match(/[a-z]{2,}/gi)
      ?.some((word) => !SYMBOL.test(word) && !DATE_WORD.test(word));
  });
}
