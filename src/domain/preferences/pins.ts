import { MAX_PINNED_COUNTRIES } from './Preferences';

export function isPinLimitReached(pinnedCodes: readonly string[]): boolean {
  return pinnedCodes.length >= MAX_PINNED_COUNTRIES;
}

/** Ignores a duplicate, and a pin beyond the limit. */
export function addPin(pinnedCodes: string[], code: string): string[] {
  if (pinnedCodes.includes(code) || isPinLimitReached(pinnedCodes)) return pinnedCodes;
  return [...pinnedCodes, code];
}

export function removePin(pinnedCodes: readonly string[], code: string): string[] {
  return pinnedCodes.filter((pinnedCode) => pinnedCode !== code);
}
