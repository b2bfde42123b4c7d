import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { playSelectionHaptic } from '../../../haptics';
import { AppText } from '../../atoms/Common/AppText';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { estimateTextWidth } from '../../theme/textWidth';
import { textStyles } from '../../theme/typography';

export interface ChoiceOption<Value> {
  value: Value;
  title: string;
  /** For screen readers, where `title` is an abbreviation. */
  label?: string;
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

interface Props<Value> extends ChoiceProps<Value> {
  /** Set in a wrapping row: the control fills the rest of the line, or else takes the next. */
  isInRow?: boolean;
}

function estimateWidth(titles: readonly string[], fontScale: number): number {
  return titles
    .map((title) => estimateTextWidth(title, textStyles.control) * fontScale + 2 * spacing.sm)
    .reduce((total, width) => total + Math.max(width, MIN_TOUCH_SIZE), 2 * spacing.xs);
}

/** A few exclusive options in one pill. It wraps into even rows when its titles leave no room. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
  isInRow,
}: Props<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const titles = options.map((option) => option.title);
  // Yoga measures a box with growing children as wide as its parent, so the basis is explicit.
  const rowStyle = isInRow && [styles.trackInRow, { flexBasis: estimateWidth(titles, fontScale) }];
  // The track's width while its options need more than one row.
  const [wrappedWidth, setWrappedWidth] = useState<number | null>(null);
  const columnCount = Math.ceil(options.length / 2);
  const wrappedStyle = wrappedWidth !== null && {
    minWidth: Math.floor((wrappedWidth - 2 * spacing.xs) / columnCount) - 1,
  };

  function updateWrappedWidth({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isResized = wrappedWidth !== null && wrappedWidth !== width;
    setWrappedWidth(height > 1.5 * MIN_TOUCH_SIZE && !isResized ? width : null);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={updateWrappedWidth}
      style={[styles.track, rowStyle, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label ?? option.title}
            aria-checked={isSelected}
            style={[styles.segment, wrappedStyle]}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View style={[layout.centered, styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="control"
                color={isSelected ? palette.textOnSelected : palette.textSoft}
              >
                {option.title}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: palette.band,
  },
  trackInRow: { flexGrow: 1, maxWidth: '100%' },
  segment: { flexGrow: 1, paddingVertical: spacing.xs },
  // `overflow` keeps Android from flattening the unselected pill and losing its corners.
  pill: {
    minHeight: MIN_TOUCH_SIZE - 2 * spacing.xs,
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.chip,
  },
  selectedPill: { backgroundColor: palette.selected },
});
