import { useStore } from 'zustand';
import { resolveUserCountry, type UserCountry } from '../../../domain/preferences/userCountry';
import { usePreference } from './usePreference';
import { useServices } from '../App/useServices';

export function useUserCountry(): UserCountry {
  const [countryOverride] = usePreference('countryOverride');
  const regionCode = useStore(useServices().deviceStore, (state) => state.regionCode);
  return resolveUserCountry(countryOverride, regionCode);
}
