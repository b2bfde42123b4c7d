import type { Page } from '@playwright/test';
import { PSEUDO_LANGUAGE_CODE } from '../../dev/pseudolocalizeText';
import { listBrokenWords, listClippedTexts } from './support/accessibility';
import { createMessageMatcher } from './support/catalog';
import { expect, test } from './support/test';
import { collectServerTexts, listUntranslatedTexts } from './support/untranslatedTexts';
import { SCREENS, storePins, visitViews } from './support/views';

const LANGUAGE_CODES = [PSEUDO_LANGUAGE_CODE];

/** Opens a path as the browser's history does, without a page load. */
async function navigateInPage(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

for (const languageCode of LANGUAGE_CODES) {
  test.describe(languageCode, () => {
    // The Netherlands has the longest name.
    test.use({ locale: `${languageCode}-NL`, viewport: { width: 320, height: 844 } });

    test('every screen and sheet is translated, and fits 320 points', async ({ page }) => {
      test.slow();
      const matchMessage = createMessageMatcher(languageCode);
      const serverTexts = collectServerTexts(page);
      await storePins(page);
      await page.goto('/');

      async function checkView(name: string) {
        expect.soft(await listClippedTexts(page), `${name}: clipped`).toEqual([]);
        expect.soft(await listBrokenWords(page), `${name}: broken words`).toEqual([]);
        if (languageCode !== PSEUDO_LANGUAGE_CODE) return;
        expect
          .soft(await listUntranslatedTexts(page, serverTexts), `${name}: untranslated`)
          .toEqual([]);
      }

      for (const screen of SCREENS) {
        await navigateInPage(page, screen.path);
        await expect(page.getByTestId(`screen-${screen.name}`)).toBeVisible();
        await visitViews(page, screen, matchMessage, checkView);
      }
    });
  });
}
