// Writes each language's country names from Node's CLDR data, as Hermes has no Intl.DisplayNames.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { locales } from '../lingui.config';
import { NEIGHBOURS } from '../src/domain/places/areas';
import { COUNTRIES } from '../src/domain/places/countries';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/presentation/i18n/areaNames');

/** CLDR's `pt` is Brazilian. */
const CLDR_LOCALES: Record<string, string> = { pt: 'pt-PT' };

/** CLDR's variant spellings, which Intl.DisplayNames does not offer. */
const NAME_VARIANTS: Record<string, Record<string, string>> = {
  en: { BA: 'Bosnia and Herzegovina', TR: 'Turkey' },
};

const areaCodes = [...COUNTRIES, ...NEIGHBOURS].map((area) => area.code).sort();

for (const language of locales) {
  const displayNames = new Intl.DisplayNames(CLDR_LOCALES[language] ?? language, {
    type: 'region',
  });
  const names = Object.fromEntries(areaCodes.map((code) => [code, displayNames.of(code)]));
  const content = JSON.stringify({ ...names, ...NAME_VARIANTS[language] }, null, 2);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${language}.json`), `${content}\n`);
}
