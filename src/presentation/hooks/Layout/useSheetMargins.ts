import { useMemo } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../../components/theme/metrics';

/** Centres a bottom sheet on a tablet. The sheet is pinned to both edges, so it takes margins. */
export function useSheetMargins(): ViewStyle {
  const { width } = useWindowDimensions();
  return useMemo(
    () => ({ marginHorizontal: Math.max((width - MAX_CONTENT_WIDTH) / 2, 0) }),
    [width],
  );
}
