import { buildStorageSite } from '../app/support/mapFixtures';
import { downloadExport } from './support/downloads';
import { tapMarker } from './support/mapPage';
import { APP_API_URL, expect, test } from './support/test';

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

test('a cluster lists as many sites as its marker counts', async ({ page }) => {
  await page.goto('/reserves');
  const cluster = page
    .getByTestId(/^marker-/)
    .filter({ hasText: /\d\d/ })
    .first();
  const siteCount = Number(await cluster.textContent());

  await cluster.tap();

  await expect(page.getByTestId('map-sheet').getByLabel(/Capacity/)).toHaveCount(siteCount);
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
