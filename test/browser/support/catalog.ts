import escapeRegExp from 'lodash/escapeRegExp';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PSEUDO_LANGUAGE_CODE, pseudolocalizeText } from '../../../dev/pseudolocalizeText';
import { format } from '../../../lingui.config';

const CATALOG_DIRECTORY = path.join(__dirname, '../../../src/presentation/i18n/catalogs');

/** Gives the pattern of a text that starts with the translation of an English message. */
export type MessageMatcher = (message: string) => RegExp;

/** A placeholder, as in `Country: {area}`, matches any text. */
export function createMessageMatcher(languageCode: string): MessageMatcher {
  const isPseudo = languageCode === PSEUDO_LANGUAGE_CODE;
  const locale = isPseudo ? 'en' : languageCode;
  const source = readFileSync(path.join(CATALOG_DIRECTORY, `${locale}.po`), 'utf8');
  const entries = Object.values<{ message: string; translation: string }>(
    format.parse(source, { locale }),
  );
  const toPattern = (text: string) => escapeRegExp(isPseudo ? pseudolocalizeText(text) : text);

  return (message) => {
    const patterns = entries
      .filter((entry) => entry.message === message)
      .map(({ translation }) =>
        translation
          .split(/\{\w+\}/)
          .map(toPattern)
          .join('.+'),
      );
    if (patterns.length === 0) throw new Error(`${locale}.po has no message "${message}"`);
    return new RegExp(`^(${patterns.join('|')})($|[,.:] )`);
  };
}
