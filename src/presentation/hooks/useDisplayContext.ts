import type { DisplayContext } from '../../domain/figures/rankingLabels';
import { useDeviceTime } from './useDeviceTime';
import { usePreference } from './usePreference';

export function useDisplayContext(): DisplayContext {
  const [priceUnit] = usePreference('priceUnitFirst');
  return { priceUnit, time: useDeviceTime() };
}
