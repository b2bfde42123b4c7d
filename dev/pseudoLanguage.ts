import type { Messages } from '@lingui/core';
import mapValues from 'lodash/mapValues';
import type { Language } from '../src/presentation/i18n/Language';
import { LANGUAGES } from '../src/presentation/i18n/languages';
import { PSEUDO_LANGUAGE_CODE, pseudolocalizeText } from './pseudolocalizeText';

type Message = Messages[string];
type Token = Exclude<Message, string>[number];

function pseudolocalizeToken(token: Token): Token {
  if (typeof token === 'string') return pseudolocalizeText(token);
  const [name, type, choices] = token;
  if (typeof choices !== 'object' || choices === null) return token;
  const pseudoChoices = mapValues(choices, (choice: Message | number | undefined) =>
    typeof choice === 'number' || choice === undefined ? choice : pseudolocalizeMessage(choice),
  );
  return [name, type, pseudoChoices] as Token;
}

function pseudolocalizeMessage(message: Message): Message {
  return typeof message === 'string'
    ? pseudolocalizeText(message)
    : message.map(pseudolocalizeToken);
}

/** English, accented and 40% longer, so that untranslated and clipped text shows. */
export const PSEUDO_LANGUAGE: Language = {
  code: PSEUDO_LANGUAGE_CODE,
  nativeName: pseudolocalizeText('Pseudo'),
  fixedLocale: 'en',
  loadCatalog() {
    const { messages, areaNames } = LANGUAGES[0].loadCatalog();
    return {
      messages: mapValues(messages, pseudolocalizeMessage),
      areaNames: mapValues(areaNames, pseudolocalizeText),
    };
  },
};
