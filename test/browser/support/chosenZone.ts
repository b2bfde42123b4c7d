import type { Page } from '@playwright/test';
import { storePreferences } from './preferences';

/** Starts the app as a user who chose `country` and its price `zone` in release 1.0.0. */
export async function storeChosenZone(page: Page, country: string, zone: string) {
  const preferences = { formatVersion: 1, countryOverride: country, zones: { [country]: zone } };
  await storePreferences(page, preferences);
}
