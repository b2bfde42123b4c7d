import { getMarketDate } from '../../../domain/time/marketTime';
import { useTimeSelector } from './useDeviceTime';

/** Today's Central European date. It changes once a day, so costly work can depend on it. */
export function useMarketDate(): string {
  return useTimeSelector(({ nowMs }) => getMarketDate(nowMs));
}
