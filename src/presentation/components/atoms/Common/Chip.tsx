import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { playSelectionHaptic } from '../../../haptics';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  isSelected: boolean;
  onPress(): void;
  /** `radio` among exclusive chips, `checkbox` where several can be on. */
  role: 'radio' | 'checkbox';
  label?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
  /** Narrower, and translucent over a card's gradient. */
  isInCard?: boolean;
}

export function Chip({
  title,
  isSelected,
  onPress,
  role,
  label = title,
  leading,
  isDisabled,
  isInCard,
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[
        layout.row,
        styles.chip,
        isInCard && styles.chipInCard,
        isSelected && styles.selectedChip,
      ]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      {leading}
      <AppText variant="control" color={isSelected ? palette.textOnSelected : palette.textSoft}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: spacing.lg, borderRadius: radii.chip, backgroundColor: palette.band },
  chipInCard: { paddingHorizontal: spacing.md, backgroundColor: palette.overlay },
  selectedChip: { backgroundColor: palette.selected },
});
