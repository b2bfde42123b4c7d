import type { ReactNode } from 'react';

/** A direct child of `ScreenCardList` that spans both of a tablet's columns, such as a banner. */
export function FullWidthItem({ children }: { children: ReactNode }): ReactNode {
  return children;
}
