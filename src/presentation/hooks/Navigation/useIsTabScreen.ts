import { useNavigationState } from '@react-navigation/native';

/** Whether the screen sits above the tab bar, as against being pushed on the stack. */
export function useIsTabScreen(): boolean {
  return useNavigationState((state) => state.type === 'tab');
}
