export const PSEUDO_LANGUAGE_CODE = 'qps';

const EXTRA_LENGTH = 0.4;
const PLAIN_LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ACCENTED_LETTERS = 'áḃçďéḟğĥíĵķĺṁñóṗɋŕšţúṽŵẋýžÁḂÇĎÉḞĞĤÍĴĶĹṀÑÓṖɊŔŠŢÚṼŴẊÝŽ';

/** Accents every letter, and repeats the end of each word. Its space counts towards the length. */
export function pseudolocalizeText(text: string): string {
  return text.replace(/([a-z]+)( ?)/gi, (match, word: string, space: string) => {
    const suffix = word.slice(word.length - Math.round(match.length * EXTRA_LENGTH));
    const letters = [...word, ...suffix.toLowerCase()];
    return (
      letters.map((letter) => ACCENTED_LETTERS[PLAIN_LETTERS.indexOf(letter)]).join('') + space
    );
  });
}
