import { useCallback, useState } from 'react';

export interface SheetState {
  isOpen: boolean;
  openSheet(): void;
  closeSheet(): void;
}

/** Whether one sheet is open. Mount the sheet while `isOpen`, with `closeSheet` as its `onClose`. */
export function useSheet(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useCallback(() => setIsOpen(true), []);
  const closeSheet = useCallback(() => setIsOpen(false), []);
  return { isOpen, openSheet, closeSheet };
}
