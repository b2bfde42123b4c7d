import { useStore } from 'zustand';
import { resolveLanguage, type Language } from '../../i18n/Language';
import { useServices } from '../App/useServices';
import { usePreference } from './usePreference';

/** The app's language, and the one that it would take from the device. */
export function useLanguage(): { language: Language; deviceLanguage: Language } {
  const { deviceStore, languages } = useServices();
  const [languageOverride] = usePreference('languageOverride');
  const deviceLanguage = useStore(deviceStore, (state) =>
    resolveLanguage(languages, state.languageCodes),
  );
  return {
    language: resolveLanguage(languages, [languageOverride, deviceLanguage.code]),
    deviceLanguage,
  };
}
