import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTabScreen } from './useIsTabScreen';

/** The room that a screen leaves for the home bar. The tab bar leaves it for a tab screen. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useIsTabScreen() ? 0 : insets.bottom;
}
