// Pins what English users read and share. After an intended change, review the difference and run
// this spec with --update-snapshots.
import type { Locator, Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { pinCountries } from './support/pins';
import { openSheet } from './support/sheet';
import { expect, test } from './support/test';

interface PinnedView {
  path: string;
  /** The labels of the controls that lead from the screen to the view. */
  controls?: string[];
  pins?: string[];
}

const CSV_SAMPLE_LINE_COUNT = 4;
const PINS = ['Denmark', 'Malta', 'Netherlands'];

const VIEWS: Record<string, PinnedView> = {
  dashboard: { path: '/' },
  'country-malta': { path: '/country/mt' },
  'country-netherlands': { path: '/country/nl' },
  power: { path: '/power' },
  'power-30d': { path: '/power/nl', controls: ['30d'] },
  prices: { path: '/prices/dk' },
  'prices-30d': { path: '/prices', controls: ['30d'] },
  gas: { path: '/gas' },
  fuel: { path: '/fuel' },
  'flows-power': { path: '/flows', controls: ['Show list'] },
  'flows-gas': { path: '/flows', controls: ['Show list', 'Gas'] },
  'reserves-coal': { path: '/reserves', controls: ['Show list', 'Coal'] },
  'reserves-oil': { path: '/reserves', controls: ['Show list', 'Oil terminals'] },
  'overview-gas': { path: '/overview' },
  'overview-renewables': { path: '/overview', controls: ['Renewables'] },
  'overview-price': { path: '/overview', controls: ['Price'] },
  compare: { path: '/compare', pins: PINS },
  settings: { path: '/settings', pins: PINS },
};

async function waitUntilLoaded(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

async function readWording(root: Locator) {
  const labels = await root
    .locator('[aria-label]')
    .evaluateAll((elements) => elements.map((element) => `label: ${element.ariaLabel}`));
  return [await root.innerText(), ...labels].join('\n');
}

async function readCsvSample(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share CSV' }).tap();
  const download = await downloadEvent;
  const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
  return [download.suggestedFilename(), ...lines.slice(0, CSV_SAMPLE_LINE_COUNT)].join('\n');
}

async function readSheets(page: Page) {
  const sections: string[] = [];
  const sheet = page.getByTestId('sheet');
  for (const trigger of await page.getByRole('button', { name: /^(Explain|Share) / }).all()) {
    await openSheet(trigger);
    sections.push(await sheet.innerText());
    if (await page.getByTestId('export-image').count()) sections.push(await readCsvSample(page));
    await sheet.getByRole('button', { name: 'Close' }).tap();
    await expect(sheet).toHaveCount(0);
  }
  return sections;
}

test.describe.configure({ mode: 'parallel' });
// Tall enough for every list to render all of its rows.
test.use({ locale: 'en-DE', viewport: { width: 390, height: 3000 } });

for (const [name, { path, controls = [], pins }] of Object.entries(VIEWS)) {
  test(`${name}: screen, explanations and exports keep their English wording`, async ({ page }) => {
    await page.goto(path);
    await waitUntilLoaded(page);
    const screen = page.getByTestId(/^screen-[A-Z]/).filter({ visible: true });
    if (pins) await pinCountries(page, pins);
    for (const label of controls) {
      const options = { exact: true };
      await screen.getByLabel(label, options).or(screen.getByText(label, options)).first().tap();
    }
    await waitUntilLoaded(page);

    const sections = [await readWording(screen), ...(await readSheets(page))];
    expect(`${sections.join('\n\n---\n')}\n`).toMatchSnapshot(`${name}.txt`);
  });
}
