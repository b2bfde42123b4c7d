// Prints the app's privacy policy, in all its languages, as one HTML page.
import { transformFileSync } from '@babel/core';
import { setupI18n } from '@lingui/core';
import { config as loadEnvironmentFile } from 'dotenv';
import mapValues from 'lodash/mapValues';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';
import { format, locales, sourceLocale } from '../lingui.config';
import { runCommand } from '../server/src/runCommand';
import { readPublisherSettings } from '../src/entry/readPublisherSettings';
import type { PrivacyPolicy } from '../src/presentation/legal/privacyPolicy';
import { renderPrivacyPage, type PageLanguage } from './privacy/renderPrivacyPage';

const PRESENTATION_DIRECTORY = path.join(__dirname, '../src/presentation');

/** The module cannot be imported, because only Babel expands its message macros. */
function loadPolicy(): PrivacyPolicy {
  const compiled = transformFileSync(path.join(PRESENTATION_DIRECTORY, 'legal/privacyPolicy.ts'));
  if (!compiled?.code) throw new Error('Babel returned no code for privacyPolicy.ts');
  const policyModule = {} as { PRIVACY_POLICY: PrivacyPolicy };
  runInNewContext(compiled.code, { exports: policyModule });
  return policyModule.PRIVACY_POLICY;
}

async function loadLanguage(locale: string): Promise<PageLanguage> {
  const filename = path.join(PRESENTATION_DIRECTORY, `i18n/catalogs/${locale}.po`);
  const source = readFileSync(filename, 'utf8');
  const catalog = await format.parse(source, { locale, sourceLocale, filename });
  return {
    nativeName: new Intl.DisplayNames(locale, { type: 'language' }).of(locale) ?? locale,
    i18n: setupI18n({ locale, messages: { [locale]: mapValues(catalog, 'translation') } }),
  };
}

void runCommand(async () => {
  loadEnvironmentFile({ quiet: true });
  const languages = await Promise.all(locales.map(loadLanguage));
  console.log(renderPrivacyPage(loadPolicy(), languages, readPublisherSettings().supportEmail));
});
