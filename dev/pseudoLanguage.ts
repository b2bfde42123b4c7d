import type { Messages } from '@lingui/core';
import mapValues from 'lodash/mapValues';
import type { Language } from '../src/presentation/i18n/Language';
import { LANGUAGES } from '../src/presentation/i18n/languages';

type Message = Messages[string];
type Token = Exclude<Message, string>[number];

const EXTRA_LENGTH = 0.4;
const PLAIN_LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ACCENTED_LETTERS = 'áḃçďéḟğĥíĵķĺṁñóṗɋŕšţúṽŵẋýžÁḂÇĎÉḞĞĤÍĴĶĹṀÑÓṖɊŔŠŢÚṼŴẊÝŽ';

/** Accents every letter, and repeats the end of each word. Its space counts towards the length. */
function pseudolocalizeText(text: string): string {
  return text.replace(/([a-z]+)( ?)/gi, (match, word: string, space: string) => {
    const suffix = word.slice(word.length - Math.round(match.length * EXTRA_LENGTH));
    const letters = [...word, ...suffix.toLowerCase()];
    return (
      letters.map((letter) => ACCENTED_LETTERS[PLAIN_LETTERS.indexOf(letter)]).join('') + space
    );
  });
}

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
  code: 'qps',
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
