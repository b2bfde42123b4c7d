import { createContext, use } from 'react';

/** Layout points per print unit inside a `PrintPage`, and null outside one. */
export const PrintScaleContext = createContext<number | null>(null);

export function useIsPrinting(): boolean {
  return use(PrintScaleContext) !== null;
}

/** The factor from print units to layout points. It is 1 outside a `PrintPage`. */
export function usePrintScale(): number {
  return use(PrintScaleContext) ?? 1;
}
