import type { DisplayContext } from '../../presenters/Ranking/rankingLabels';
import { useDeviceTime } from './useDeviceTime';
import { usePreference } from '../Preferences/usePreference';

export function useDisplayContext(): DisplayContext {
  const [priceUnit] = usePreference('priceUnitFirst');
  return { priceUnit, time: useDeviceTime() };
}
