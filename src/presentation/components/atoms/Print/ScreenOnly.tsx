import type { ReactNode } from 'react';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';

/** Leaves `children` out of a print image, such as figures that its headline already gives. */
export function ScreenOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsPrinting() ? null : children;
}
