import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { announceText } from '../../../announcements';
import { AppText } from './AppText';

interface Props extends ComponentProps<typeof AppText> {
  children: string;
  /** For a value that is always on screen, such as a counter: only its changes are spoken. */
  isSilentOnMount?: boolean;
}

/**
 * Text that screen readers speak when it appears or changes on the screen in front. React Native's
 * Text ignores `aria-live`, and iOS has no live regions.
 */
export function AnnouncedText({ children, isSilentOnMount, ...textProps }: Props): ReactElement {
  const isFocused = useIsFocused();
  const previousText = useRef(isSilentOnMount ? children : null);

  useEffect(() => {
    if (!isFocused || children === previousText.current) return;
    previousText.current = children;
    if (children.trim() !== '') announceText(children);
  }, [children, isFocused]);

  return <AppText {...textProps}>{children}</AppText>;
}
