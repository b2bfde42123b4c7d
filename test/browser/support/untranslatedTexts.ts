import type { Page } from '@playwright/test';
import { DATA_NOTICE } from '../../../dev/dataNotice';
import { COUNTRIES } from '../../../src/domain/places/countries';
import { GAS_POINTS } from '../../../src/domain/places/gasPoints';
import { getDataSourceName, PROVIDER_IDS } from '../../../src/domain/sources/Provider';

/** The fields of API rows that are shown as they came. */
const SERVER_TEXT_FIELDS = ['name', 'operator', 'credit', 'licence', 'problem'];

const PROPER_NAMES = [
  ...[...PROVIDER_IDS, 'nga-wpi'].map(getDataSourceName),
  ...COUNTRIES.flatMap(({ zones }) => zones.map(({ code }) => code)).filter(
    (code) => code.length > 2,
  ),
  ...GAS_POINTS.map(({ name }) => name),
  'Bundesnetzagentur | SMARD.de',
  'CO₂',
  'GeoNames',
  'SciGRID_gas',
  'Natural Earth, Visionscarto',
  DATA_NOTICE!,
];

/** A narrow table or chip names a country by its code, which also starts the chip's label. */
const LEADING_COUNTRY_CODE = new RegExp(`^(${COUNTRIES.map(({ code }) => code).join('|')})(,|$)`);
const SYMBOL = /^([kMGT]Wh?|EUR|ct|KB|MB|CSV)$/;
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
