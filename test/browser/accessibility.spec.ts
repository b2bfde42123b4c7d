import { listAxeViolations, listClippedTexts, listSmallControls } from './support/accessibility';
import { createMessageMatcher } from './support/catalog';
import { expect, test } from './support/test';
import { SCREENS, storePins, visitViews } from './support/views';

/** A tablet, a usual phone and a small one, on which the next view then opens. */
const WINDOW_WIDTHS = [820, 390, 320];
const WINDOW_HEIGHT = 844;

// The Netherlands has the longest name.
test.use({ locale: 'en-NL', viewport: { width: 320, height: WINDOW_HEIGHT } });

for (const screen of SCREENS) {
  test(`${screen.path} passes axe, has 44-point controls and clips no text`, async ({ page }) => {
    test.slow(screen.views !== undefined);
    await storePins(page);
    await page.goto(screen.path);

    await visitViews(page, screen, createMessageMatcher('en'), async (name) => {
      expect.soft(await listAxeViolations(page), `${name}: WCAG 2.2 AA violations`).toEqual([]);
      for (const width of WINDOW_WIDTHS) {
        await test.step(`${name} at ${width} points`, async () => {
          await page.setViewportSize({ width, height: WINDOW_HEIGHT });
          await page.evaluate(() => new Promise(requestAnimationFrame));
          await expect.poll(() => listSmallControls(page), 'small controls').toEqual([]);
          await expect.poll(() => listClippedTexts(page), 'clipped texts').toEqual([]);
        });
      }
    });
  });
}
