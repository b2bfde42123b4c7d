import { useImperativeHandle } from 'react';

/** Resolves when a sheet has slid away. A test can return a pending promise to hold the sheet. */
export const runCloseAnimation = jest.fn(async () => {});

/** As in @gorhom/bottom-sheet, `close` starts an animation, and `onClose` follows its end. */
export function FakeBottomSheet({ ref, children, onClose }) {
  const close = () => void runCloseAnimation().then(onClose);
  useImperativeHandle(ref, () => ({ close, forceClose: close }));
  return children;
}
