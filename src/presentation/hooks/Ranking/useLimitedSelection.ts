import { useState } from 'react';

export interface LimitedSelection {
  /** In the order of the candidates. */
  selectedCodes: string[];
  /** Whether there are more candidates than the limit. */
  hasChoice: boolean;
  isLimitReached: boolean;
  /** At the limit, a new code replaces the last one. */
  toggleCode(code: string): void;
}

/** All candidates while they fit `limit`. Beyond it, the user's choice or else the first ones. */
export function useLimitedSelection(candidateCodes: string[], limit: number): LimitedSelection {
  const [chosenCodes, setChosenCodes] = useState<string[] | null>(null);
  const hasChoice = candidateCodes.length > limit;
  const usesChoice = hasChoice && chosenCodes !== null;
  const selectedCodes = candidateCodes
    .filter((code) => !usesChoice || chosenCodes.includes(code))
    .slice(0, limit);
  return {
    selectedCodes,
    hasChoice,
    isLimitReached: selectedCodes.length === limit,
    toggleCode: (code) =>
      setChosenCodes(
        selectedCodes.includes(code)
          ? selectedCodes.filter((selectedCode) => selectedCode !== code)
          : [...selectedCodes.slice(0, limit - 1), code],
      ),
  };
}
