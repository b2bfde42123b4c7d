import { readFileSync } from 'node:fs';
import { format, locales } from '../../../../lingui.config';
import { listDates } from '../../../../src/domain/time/calendar';
import { resolveLocale } from '../../../../src/presentation/i18n/Language';
import { LANGUAGES } from '../../../../src/presentation/i18n/languages';
import { createTestFormatter } from '../../../support/englishFormatter';
import { listTranslationProblems } from '../../../support/translationProblems';
import { readBundledFont } from '../../../support/bundledFonts';

const FONTS = [readBundledFont('400Regular'), readBundledFont('700Bold')];

function readEntries(locale: string) {
  const fileName = require.resolve(`../../../../src/presentation/i18n/catalogs/${locale}.po`);
  return format.parse(readFileSync(fileName, 'utf8'), { locale });
}

const ENGLISH_ENTRIES = Object.entries<{ message: string }>(readEntries('en'));

test('the languages declared to iOS and Android are those of the app', () => {
  expect(locales).toEqual(LANGUAGES.map(({ code }) => code));
});

test.each([
  ['', ['missing translation']],
  ['{count, plural, one {# Tag} other {# Tage}}', ['changed placeholder area']],
  [
    "l'{area}: {count, plural, one {# Tag} other {# Tage}}'",
    expect.arrayContaining(['changed placeholder area']),
  ],
  ['{area}: {count, plural, other {# Tage}}', ['missing form one']],
])('the check refuses the translation "%s"', (translation, expected) => {
  const source = '{area}: {count, plural, one {# day} other {# days}}';
  expect(listTranslationProblems(source, translation, 'de')).toEqual(expected);
});

// English is the source, which leaves out the forms that it does not inflect.
test.each(LANGUAGES.slice(1))(
  '$code has every message, with its placeholders and plural forms',
  (language) => {
    const entries = readEntries(language.code);
    const problems = ENGLISH_ENTRIES.flatMap(([id, { message }]) =>
      listTranslationProblems(message, entries[id]?.translation, language.code).map(
        (problem) => `${problem}: ${message}`,
      ),
    );
    expect(problems).toEqual([]);
  },
);

describe.each(LANGUAGES)('$code', (language) => {
  const entries = readEntries(language.code);

  test('names every country', () => {
    const listCodes = ({ loadCatalog }) => Object.keys(loadCatalog().areaNames);
    expect(listCodes(language)).toEqual(listCodes(LANGUAGES[0]));
  });

  test('uses only letters that the bundled font has', () => {
    const formatter = createTestFormatter({ locale: resolveLocale(language, null) });
    const text = [
      language.nativeName,
      ...Object.values<{ translation: string }>(entries).map(({ translation }) => translation),
      ...Object.values(language.loadCatalog().areaNames),
      ...listDates({ from: '2027-01-01', to: '2027-12-31' }).map((date) =>
        formatter.formatDate(date, 'longWeekdayDay'),
      ),
      formatter.formatPercent(-12345.6),
    ].join('');
    const missingLetters = [...new Set(text + text.toUpperCase())].filter(
      (letter) =>
        !/[\p{Cc}\p{Cf}]/u.test(letter) &&
        !FONTS.every((font) => font.hasGlyphForCodePoint(letter.codePointAt(0))),
    );
    expect(missingLetters).toEqual([]);
  });
});
