import { createAxiosEnergyApi } from '../infrastructure/api/createAxiosEnergyApi';
import { systemSharing } from '../infrastructure/sharing/systemSharing';
import type { AppEnvironment } from './createServices';

/** What the app runs on in a phone build. Only phone entry points may import this module. */
export function createPhoneEnvironment(): AppEnvironment {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return { api: createAxiosEnergyApi(apiUrl), SceneMap: null, sharing: systemSharing, clock: Date };
}
