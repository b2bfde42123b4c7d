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
  const unpinCountry = (code: string): void => setPinnedCodes(removePin(pinnedCodes, code));
  return {
    pinnedCodes,
    isLimitReached: isPinLimitReached(pinnedCodes),
    unpinCountry,
    togglePin(code): void {
      if (pinnedCodes.includes(code)) unpinCountry(code);
      else setPinnedCodes(addPin(pinnedCodes, code));
    },
  };
}
