import { useWindowDimensions } from 'react-native';
import {
  CARD_GAP,
  MAX_SCREEN_WIDTH,
  MIN_TWO_COLUMN_WIDTH,
  spacing,
} from '../../components/theme/metrics';

interface CardColumns {
  hasTwoColumns: boolean;
  /** The width between the screen's margins, which a `FullWidthItem` fills. */
  contentWidth: number;
  /** The width of a card in one column. */
  cardWidth: number;
}

/** Text above this scale needs columns that are wider in proportion. */
const LARGE_FONT_SCALE = 1.3;

/** Follows the window, so that a tablet in split view gets a phone's single column. */
export function useCardColumns(): CardColumns {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH * Math.max(fontScale / LARGE_FONT_SCALE, 1);
  const contentWidth = Math.min(width, MAX_SCREEN_WIDTH) - 2 * spacing.lg;
  return {
    hasTwoColumns,
    contentWidth,
    cardWidth: hasTwoColumns ? (contentWidth - CARD_GAP) / 2 : contentWidth,
  };
}
