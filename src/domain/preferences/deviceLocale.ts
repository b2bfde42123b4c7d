import { findCountry } from '../places/countries';
import type { Preferences } from './Preferences';

type DeviceLocale = NonNullable<Preferences['lastDeviceLocale']>;

/**
 * The preferences to save for the device's current locale, or null if it has not changed. Android
 * takes its region from the language, so a region that changes with the language is no move, and
 * the earlier country becomes the user's choice.
 */
export function trackDeviceLocale(
  { lastDeviceLocale, countryOverride }: Preferences,
  locale: DeviceLocale,
): Partial<Preferences> | null {
  const hasNewLanguage = lastDeviceLocale?.languageCode !== locale.languageCode;
  const hasNewRegion = lastDeviceLocale?.regionCode !== locale.regionCode;
  if (!hasNewLanguage && !hasNewRegion) return null;

  const earlierCountry = findCountry(lastDeviceLocale?.regionCode);
  return hasNewLanguage && hasNewRegion && earlierCountry && countryOverride === null
    ? { lastDeviceLocale: locale, countryOverride: earlierCountry.code }
    : { lastDeviceLocale: locale };
}
