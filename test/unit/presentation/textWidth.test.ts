import {
  estimateMinContentWidth,
  estimateTextWidth,
} from '../../../src/presentation/components/theme/textWidth';
import { textStyles } from '../../../src/presentation/components/theme/typography';
import { readBundledFont } from '../../support/bundledFonts';

jest.mock('react-native', () => ({
  Platform: { select: (choices) => choices.default },
  StyleSheet: { create: (styles) => styles },
}));

const BOLD_FONT = readBundledFont('700Bold');
const STYLE = textStyles.bodyStrong;

test.each([
  'Speicherfüllstand',
  'Yleiskatsaus',
  'Επισκόπηση',
  'Възобновяеми',
  'Áttekintés',
  '88,8 %',
])('the estimate for "%s" is at most 12 per cent above its width in the bundled font', (text) => {
  const width = (BOLD_FONT.layout(text).advanceWidth / BOLD_FONT.unitsPerEm) * STYLE.fontSize;

  expect(estimateTextWidth(text, STYLE)).toBeGreaterThanOrEqual(width);
  expect(estimateTextWidth(text, STYLE)).toBeLessThan(1.12 * width);
});

test.each([
  ['a space', 'Wind auf See', 'Wind'],
  ['a hyphen', '5-Jahres-Mittel', 'Jahres-'],
  ['no no-break space', 'ab 88,8\u00a0%', '88,8\u00a0%'],
])('the least width of a text breaks it at %s', (_name, text, longestRun) => {
  expect(estimateMinContentWidth([text], STYLE)).toBe(
    Math.ceil(estimateTextWidth(longestRun, STYLE)),
  );
});
