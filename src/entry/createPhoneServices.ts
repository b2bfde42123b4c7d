import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createServices } from '../di/createServices';
import { createAxiosEnergyApi } from '../infrastructure/api/createAxiosEnergyApi';
import { systemSharing } from '../infrastructure/sharing/systemSharing';
import { LANGUAGES } from '../presentation/i18n/languages';
import { PhoneSceneMap } from '../presentation/map/phone/PhoneSceneMap';
import type { AppServices } from '../presentation/hooks/App/useServices';
import { readPublisherSettings } from './readPublisherSettings';
import type { CalendarPort } from '../application/ports/CalendarPort';

/** Mounting Google Maps without a key crashes an Android app. Apple Maps needs no key. */
function canMountMap(): boolean {
  return Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

/** What the app runs on in a phone build. Only phone entry points may import this module. */
export function createPhoneServices(calendar: CalendarPort): AppServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return {
    ...createServices({
      api: createAxiosEnergyApi(apiUrl),
      sharing: systemSharing,
      calendar,
      clock: Date,
    }),
    ...readPublisherSettings(),
    SceneMap: canMountMap() ? PhoneSceneMap : null,
    languages: LANGUAGES,
  };
}
