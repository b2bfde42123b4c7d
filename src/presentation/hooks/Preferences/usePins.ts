import { addPin, isPinLimitReached, removePin } from '../../../domain/preferences/pins';
import { usePreference } from './usePreference';

interface Pins {
  /** In the order in which they were pinned. */
  pinnedCodes: string[];
  isLimitReached: boolean;
  togglePin(code: string): void;
  unpinCountry(code: string): void;
}

export function usePins(): Pins {
  const [pinnedCodes, setPinnedCodes] = usePreference('pinned');
  return {
    pinnedCodes,
    isLimitReached: isPinLimitReached(pinnedCodes),
    unpinCountry: (code) => setPinnedCodes((codes) => removePin(codes, code)),
    togglePin: (code) =>
      setPinnedCodes((codes) =>
        codes.includes(code) ? removePin(codes, code) : addPin(codes, code),
      ),
  };
}
