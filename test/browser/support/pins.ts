import { expect, type Page } from '@playwright/test';
import { openSheet } from './sheet';

/** Uses the "Pin countries" button of Settings, or of Compare while it is empty. */
export async function pinCountries(page: Page, names: string[]) {
  await openSheet(page.getByRole('button', { name: 'Pin countries' }));
  for (const name of names) await page.getByRole('checkbox', { name, exact: true }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();
  await expect(page.getByTestId('sheet')).toHaveCount(0);
}
