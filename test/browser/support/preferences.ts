import type { Page } from '@playwright/test';

/** Call before the first page load. */
export async function storePreferences(page: Page, preferences: Record<string, unknown>) {
  await page.addInitScript((entries) => {
    for (const [name, value] of entries) {
      localStorage.setItem(`preferences/${name}`, JSON.stringify(value));
    }
  }, Object.entries(preferences));
}
