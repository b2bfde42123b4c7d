import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, MAX_SCREEN_WIDTH, spacing } from './metrics';

/** Arrangements that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  /** Pushes its children apart, and wraps when large text leaves no room. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  /** An icon button keeps its touch size without making its row taller than the text. */
  rowEndButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
  tightStack: { alignItems: 'flex-start', gap: spacing.xs },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  screenWidth: { width: '100%', maxWidth: MAX_SCREEN_WIDTH, alignSelf: 'center' },
});
