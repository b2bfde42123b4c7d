import { trackDeviceLocale } from '../../../../src/domain/preferences/deviceLocale';
import { DEFAULT_PREFERENCES } from '../../../../src/domain/preferences/Preferences';

const DUTCH_LOCALE = { languageCode: 'nl', regionCode: 'NL' };
const PREFERENCES = { ...DEFAULT_PREFERENCES, lastDeviceLocale: DUTCH_LOCALE };

test('an unchanged locale saves nothing', () => {
  expect(trackDeviceLocale(PREFERENCES, DUTCH_LOCALE)).toBeNull();
});

test('a region that changes with the language keeps the earlier country', () => {
  const changes = trackDeviceLocale(PREFERENCES, { languageCode: 'fr', regionCode: 'FR' });
  expect(changes?.countryOverride).toBe('NL');
});

test('a region that changes on its own is followed', () => {
  const locale = { languageCode: 'nl', regionCode: 'BE' };
  expect(trackDeviceLocale(PREFERENCES, locale)).toEqual({ lastDeviceLocale: locale });
});
