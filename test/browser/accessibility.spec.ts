import type { Page } from '@playwright/test';
import { listAxeViolations, listClippedTexts, listSmallControls } from './support/accessibility';
import { pinCountries } from './support/pins';
import { openSheet } from './support/sheet';
import { expect, test } from './support/test';

interface AppView {
  name: string;
  path: string;
  /** Leads from the loaded screen to the view. */
  openView?(page: Page): Promise<void>;
}

/** A small phone, a usual one and a tablet. */
const WINDOW_WIDTHS = [320, 390, 820];
const WINDOW_HEIGHT = 844;

const tapControl = (label: string) => (page: Page) => page.getByLabel(label, { exact: true }).tap();
const openSheetWith = (name: RegExp) => (page: Page) =>
  openSheet(page.getByRole('button', { name }));
const pinFourCountries = (page: Page) =>
  pinCountries(page, ['Denmark', 'Luxembourg', 'Malta', 'Sweden']);

const VIEWS: AppView[] = [
  { name: 'Dashboard', path: '/' },
  { name: 'Power', path: '/power' },
  { name: 'Prices', path: '/prices/dk' },
  { name: 'Gas', path: '/gas' },
  { name: 'Fuel', path: '/fuel/lu' },
  { name: 'Flows map with a balance', path: '/flows/de' },
  { name: 'Flows list', path: '/flows', openView: tapControl('Show list') },
  { name: 'Reserves map', path: '/reserves' },
  { name: 'Reserves list', path: '/reserves', openView: tapControl('Show list') },
  { name: 'Overview', path: '/overview', openView: tapControl('Renewables') },
  { name: 'Country Detail', path: '/country/lu' },
  { name: 'Compare', path: '/compare', openView: pinFourCountries },
  { name: 'Settings', path: '/settings', openView: pinFourCountries },
  { name: 'country picker', path: '/', openView: openSheetWith(/^Country: /) },
  { name: 'explanation', path: '/', openView: openSheetWith(/^Explain Electricity price/) },
  { name: 'export sheet', path: '/prices', openView: openSheetWith(/^Share Day-ahead price/) },
  { name: 'zone picker', path: '/prices/se', openView: openSheetWith(/^Price zone/) },
  { name: 'tariff editor', path: '/settings', openView: openSheetWith(/^VAT/) },
  { name: 'pin picker', path: '/settings', openView: openSheetWith(/^Pin countries/) },
  { name: 'provider sheet', path: '/settings', openView: openSheetWith(/^ENTSOG, Working/) },
  { name: 'calendar', path: '/flows', openView: openSheetWith(/^Day: /) },
  {
    name: 'facility sheet',
    path: '/reserves',
    async openView(page) {
      await page.getByLabel('Show list').tap();
      await openSheet(page.getByLabel(/^UGS Rehden/));
    },
  },
];

async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

// The Netherlands has the longest name.
test.use({ locale: 'nl-NL', viewport: { width: 320, height: WINDOW_HEIGHT } });

for (const { name, path, openView } of VIEWS) {
  test(`${name}: passes axe, has 44-point controls and clips no text`, async ({ page }) => {
    await page.goto(path);
    await waitUntilLoaded(page);
    await openView?.(page);
    await waitUntilLoaded(page);

    expect.soft(await listAxeViolations(page), 'WCAG 2.2 AA violations').toEqual([]);
    for (const width of WINDOW_WIDTHS) {
      await test.step(`at ${width} points`, async () => {
        await page.setViewportSize({ width, height: WINDOW_HEIGHT });
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await expect.poll(() => listSmallControls(page), 'small controls').toEqual([]);
        await expect.poll(() => listClippedTexts(page), 'clipped texts').toEqual([]);
      });
    }
  });
}
