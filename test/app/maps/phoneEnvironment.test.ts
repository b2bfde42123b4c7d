import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { createPhoneServices } from '../../../src/entry/createPhoneServices';
import { PhoneSceneMap } from '../../../src/presentation/map/phone/PhoneSceneMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

function getSceneMap(hasGoogleMapsKey: boolean | undefined) {
  (getCalendars as jest.Mock).mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
  (getLocales as jest.Mock).mockReturnValue([{ regionCode: 'DE' }]);
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example';
  Constants.expoConfig!.extra = { hasGoogleMapsKey };
  return createPhoneServices({ addEvent: jest.fn() }).SceneMap;
}

test('a build with a Google Maps key has the map', () => {
  expect(getSceneMap(true)).toBe(PhoneSceneMap);
});

test.each([false, undefined])('with hasGoogleMapsKey %p, only iOS has the map', (hasKey) => {
  expect(getSceneMap(hasKey)).toBe(Platform.OS === 'ios' ? PhoneSceneMap : null);
});
