import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { Icon } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  /** The current choice. */
  title: string;
  /** What is being chosen, for screen readers. */
  label: string;
  onPress(): void;
  leading?: ReactNode;
}

/** Shows the current choice and opens its picker. */
export function PickerButton({ title, label, onPress, leading }: Props): ReactElement {
  return (
    <Touchable label={`${label}: ${title}`} onPress={onPress} style={styles.button}>
      {leading}
      <AppText variant="control" style={layout.shrink}>
        {title}
      </AppText>
      <Icon name="chevron-down" size={15} color={palette.textStrong} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: palette.band,
  },
});
