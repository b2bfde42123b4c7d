import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../atoms/Common/Chip';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { estimateTextWidth } from '../../theme/textWidth';
import { textStyles } from '../../theme/typography';
import type { ChoiceProps } from './SegmentedControl';

/** The least window width that shows all `titles` without scrolling. */
export function estimateChipBarWidth(titles: readonly string[], fontScale: number): number {
  const textWidth = estimateTextWidth(titles.join(''), textStyles.control) * fontScale;
  return textWidth + titles.length * 2 * spacing.lg + (titles.length - 1) * spacing.sm;
}

/** Exclusive options as a row of chips that scrolls out to the screen's edges. */
export function ChipBar<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={[styles.scroller, style]}>
      <View role="radiogroup" aria-label={label} style={[layout.row, styles.chips]}>
        {options.map((option) => (
          <Chip
            key={option.title}
            role="radio"
            title={option.title}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  chips: { paddingHorizontal: spacing.lg },
});
