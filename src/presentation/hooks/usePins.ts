import { addPin, isPinLimitReached, removePin } from '../../domain/rules/pins';
import { usePreference } from './usePreference';

interface Pins {
  /** In the order in which they were pinned. */
  pinnedCodes: string[];
  isLimitReached: boolean;
  pinCountry(code: string): void;
  unpinCountry(code: string): void;
}

export function usePins(): Pins {
  const [pinnedCodes, setPinnedCodes] = usePreference('pinned');
  return {
    pinnedCodes,
    isLimitReached: isPinLimitReached(pinnedCodes),
    pinCountry: (code) => setPinnedCodes(addPin(pinnedCodes, code)),
    unpinCountry: (code) => setPinnedCodes(removePin(pinnedCodes, code)),
  };
}
