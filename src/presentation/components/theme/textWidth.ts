// Yoga has no min-content and measures text only after layout, so a box that must fit a word is
// sized from these estimates.
import memoize from 'lodash/memoize';
import { fontFamilies } from './typography';

export interface MeasurableStyle {
  fontFamily: string;
  fontSize: number;
  letterSpacing?: number;
  textTransform?: string;
}

/** The advance widths of Inter Bold in em, rounded up. The first matching pattern applies. */
const CHARACTER_WIDTHS: readonly (readonly [RegExp, number])[] = [
  [/[ijlIΙ\s]/, 0.28],
  [/[łιt.,:]/, 0.37],
  [/[fr/()]/, 0.42],
  [/[г1τзт–-]/, 0.51],
  [/[aceksvxzLεζξ]/, 0.595],
  [/[EFJΕЕ]/, 0.61],
  [/[WÆЖШЩЮ%]/, 1.06],
  [/[mæщMΜΦМ]/, 0.94],
  [/[wφψωжмфшюΨΩФД]/, 0.86],
  [/[BPRSTZΒΡΣΤΖБВГЗРТαλъ\d]/, 0.68],
  [/[A-ZØĐΑ-ΩА-Я]/, 0.77],
];
const DEFAULT_CHARACTER_WIDTH = 0.635;
const REGULAR_TO_BOLD_RATIO = 0.97;

/** A line can break at a space, and after a hyphen or a soft hyphen. */
const UNBREAKABLE_RUN = /[^ \n\u00ad-]+[\u00ad-]?/g;

const getCharacterWidth = memoize((character: string): number => {
  const baseLetter = character.normalize('NFD').charAt(0);
  const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(baseLetter));
  return match?.[1] ?? DEFAULT_CHARACTER_WIDTH;
});

/** The width of `text` on one line, before the system's text scaling. It errs on the wide side. */
export function estimateTextWidth(text: string, style: MeasurableStyle): number {
  const { fontFamily, fontSize, letterSpacing = 0, textTransform } = style;
  const emSize = fontSize * (fontFamily === fontFamilies.bold ? 1 : REGULAR_TO_BOLD_RATIO);
  let width = 0;
  for (const character of textTransform === 'uppercase' ? text.toUpperCase() : text) {
    width += getCharacterWidth(character) * emSize + letterSpacing;
  }
  return width;
}

/** The least width at which no word of `texts` breaks. */
export function estimateMinContentWidth(texts: readonly string[], style: MeasurableStyle): number {
  const words = texts.flatMap((text) => text.match(UNBREAKABLE_RUN) ?? []);
  return Math.ceil(Math.max(0, ...words.map((word) => estimateTextWidth(word, style))));
}
