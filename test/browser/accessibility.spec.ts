import { listAxeViolations, listSmallControls } from './support/accessibility';
import { expect, test } from './support/test';
import { listTextLayoutProblems } from './support/textLayout';
import { SCREENS } from './support/views';
import { visitViews } from './support/visitViews';

/** A tablet, a usual phone and a small one, on which the next view then opens. */
const WINDOW_WIDTHS = [820, 390, 320];
const WINDOW_HEIGHT = 844;

// The Netherlands has the longest name.
test.use({
  locale: 'en-NL',
  viewport: { width: 320, height: WINDOW_HEIGHT },
  contextOptions: { reducedMotion: 'reduce' },
});

for (const screen of SCREENS) {
  test(`${screen.path} passes axe, has 44-point controls and clips no text`, async ({
    page,
    api,
  }) => {
    test.slow(screen.views !== undefined);
    api.url = api.withholdingUrl;

    await visitViews(page, [screen], 'en', async (name) => {
      expect.soft(await listAxeViolations(page), `${name}: WCAG 2.2 AA violations`).toEqual([]);
      for (const width of WINDOW_WIDTHS) {
        await test.step(`${name} at ${width} points`, async () => {
          await page.setViewportSize({ width, height: WINDOW_HEIGHT });
          await page.evaluate(() => new Promise(requestAnimationFrame));
          await expect.poll(() => listSmallControls(page), 'small controls').toEqual([]);
          await expect.poll(() => listTextLayoutProblems(page), 'text layout').toEqual([]);
        });
      }
    });
  });
}
