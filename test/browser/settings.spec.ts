import type { Page } from '@playwright/test';
import { pinCountries } from './support/pins';
import { expect, test } from './support/test';
import { startTouchDrag } from './support/touchDrag';

async function swipePin(page: Page, code: string, distance: number) {
  const row = page.getByTestId(`pin-${code}`);
  await row.scrollIntoViewIfNeeded();
  const endDrag = await startTouchDrag(row, { x: distance, y: 0 });
  await endDrag();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/settings');
});

test('a swipe to the left deletes a pin for good, and one to the right does not', async ({
  page,
}) => {
  await pinCountries(page, ['Austria', 'France']);

  await swipePin(page, 'FR', 150);
  await swipePin(page, 'AT', -150);

  await expect(page.getByText('Unpinned Austria.')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId(/^pin-/)).toHaveText([/France/]);
});

test('a pin is deleted from the keyboard', async ({ page }) => {
  await pinCountries(page, ['Austria', 'France']);

  await page.getByRole('button', { name: 'Unpin France' }).press('Enter');

  await expect(page.getByTestId(/^pin-/)).toHaveText([/Austria/]);
});

test('the chosen price unit is used after a restart', async ({ page }) => {
  await page.getByRole('radio', { name: /^EUR\/MWh/ }).tap();

  await page.goto('/compare/fr');

  await expect(page.getByTestId('comparison-price-FR')).toHaveAccessibleName(/\d EUR\/MWh$/);
  await expect(page.getByRole('img', { name: /France: [\d.]+ EUR\/MWh/ })).toBeVisible();
});

test("a provider shows the server's state and dated credit", async ({ page }) => {
  await page.getByRole('button', { name: /^ENTSOG, Working/ }).tap();

  await expect(page.getByTestId('sheet')).toContainText('ENTSOG TP [07-01-2027]');
});

test('the tariff editor of a new tariff focuses the fees', async ({ page }) => {
  await page.getByRole('button', { name: /^Your tariff/ }).tap();

  await expect(page.getByLabel('Fees and levies in ct/kWh')).toBeFocused();
});

test('the version is shown', async ({ page }) => {
  await expect(page.getByTestId('screen-Settings')).toContainText(/Version\d+\.\d+\.\d+/);
});
