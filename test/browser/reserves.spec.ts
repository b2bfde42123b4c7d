import { buildStorageSite } from '../app/support/mapFixtures';
import { downloadExport } from './support/downloads';
import { tapMarker } from './support/mapPage';
import { APP_API_URL, expect, test } from './support/test';
import { openSheet } from './support/sheet';

test('12. Facility detail', async ({ page }) => {
  await page.route(`${APP_API_URL}/facilities?*`, (route) =>
    route.fulfill({ json: [buildStorageSite()] }),
  );
  await page.goto('/');
  await page.getByLabel('Reserves').tap();
  await expect(page.getByRole('radio', { name: 'Gas storage' })).toBeChecked();

  await tapMarker(page, 'rehden');

  await expect(page.getByRole('heading', { name: 'UGS Rehden' })).toBeInViewport();
  await expect(page.getByTestId('fact-operator')).toContainText('SEFE Storage');
  await expect(page.getByTestId('fact-capacity')).toContainText('44.0 TWh');
  await expect(page.getByTestId('fact-level')).toContainText('33.0 TWh');
  await expect(page.getByTestId('fact-update')).toContainText('5 January 2027');
});

test('a cluster shows its fill, and lists its sites', async ({ page }) => {
  const sites = [buildStorageSite(), buildStorageSite({ id: 'near', capacity: 6, level: 2 })];
  await page.route(`${APP_API_URL}/facilities?*`, (route) => route.fulfill({ json: sites }));
  await page.goto('/reserves');
  const cluster = page.getByTestId('marker-rehden');
  await expect(cluster).toHaveText('70%');

  await cluster.tap();

  await expect(page.getByTestId('map-sheet').getByLabel(/Capacity/)).toHaveCount(2);
});

test('each of the 20 coal stocks has its number at 320 wide', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto('/reserves');

  await page.getByRole('radio', { name: 'Coal' }).tap();

  await expect(page.getByTestId(/^marker-[A-Z]{2}$/).filter({ hasText: /^[\d,]+$/ })).toHaveCount(
    20,
  );
});

test('an LNG terminal is found under its English name', async ({ page }) => {
  await page.goto('/reserves');
  await page.getByRole('radio', { name: 'LNG' }).tap();
  await page.getByLabel('Show list').tap();

  await page.getByLabel('Search reserves').fill('Dunkirk');
  await page.getByLabel(/^Dunkerque LNG Terminal/).tap();

  await expect(page.getByTestId('figure-level')).toContainText('% full');
  await expect(page.getByTestId('figure-national')).toContainText('TWh sent out');
});

test('each landlocked state has an oil marker of its own', async ({ page }) => {
  await page.goto('/reserves');

  await page.getByRole('radio', { name: 'Oil terminals' }).tap();

  for (const code of ['AT', 'CZ', 'HU', 'LU', 'SK']) {
    await expect(page.getByTestId(`marker-${code}`)).toHaveText(code);
  }
});

test('a link centres the map on its country', async ({ page }) => {
  await page.goto('/reserves/pl');

  await page.getByRole('radio', { name: 'Coal' }).tap();

  await expect(page.getByTestId('marker-PL')).toBeInViewport();
  await expect(page.getByTestId('marker-FR')).not.toBeInViewport();
});

test('the list is exported as an image', async ({ page }) => {
  await page.goto('/reserves');
  await page.getByLabel('Show list').tap();

  const { content } = await downloadExport(page, 'list', 'image');

  expect(content.toString('latin1', 1, 4)).toBe('PNG');
});

test('the coal list is printed with its largest stock as the headline', async ({ page }) => {
  await page.goto('/reserves');
  await page.getByRole('radio', { name: 'Coal' }).tap();
  await page.getByLabel('Show list').tap();

  await openSheet(page.getByLabel('Share list'));
  await page.getByRole('radio', { name: 'For print' }).tap();

  await expect(page.getByTestId('print-headline')).toContainText('11,697 thousand tonnes');
  await expect(page.getByTestId('print-drawing').locator('rect')).toHaveCount(20);
});
