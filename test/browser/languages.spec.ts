import { PSEUDO_LANGUAGE_CODE } from '../../dev/pseudolocalizeText';
import { locales } from '../../lingui.config';
import { expect, test } from './support/test';
import { listTextLayoutProblems } from './support/textLayout';
import { collectServerTexts, listUntranslatedTexts } from './support/untranslatedTexts';
import { SCREENS } from './support/views';
import { visitViews } from './support/visitViews';

test.describe.configure({ mode: 'parallel' });
test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const languageCode of [PSEUDO_LANGUAGE_CODE, ...locales]) {
  test.describe(languageCode, () => {
    // The Netherlands has a long name, and the most notes on its figures.
    test.use({ locale: `${languageCode}-NL` });

    test('every screen and sheet is translated, and fits 320 points', async ({ page, api }) => {
      test.slow();
      api.url = api.withholdingUrl;
      const serverTexts = collectServerTexts(page);

      await visitViews(page, SCREENS, languageCode, async (name) => {
        expect.soft(await listTextLayoutProblems(page), name).toEqual([]);
        // The language sheet names each language in that language.
        if (languageCode !== PSEUDO_LANGUAGE_CODE || name.endsWith('language sheet')) return;
        expect
          .soft(await listUntranslatedTexts(page, serverTexts), `${name}: untranslated`)
          .toEqual([]);
      });
    });
  });
}
