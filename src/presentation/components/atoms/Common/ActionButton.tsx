import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onPress(): void;
  /** For screen readers, where `title` alone is ambiguous. */
  label?: string;
  icon?: IconName;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function ActionButton({
  title,
  onPress,
  label = title,
  icon,
  isPrimary,
  isDisabled,
}: Props): ReactElement {
  const color = isPrimary ? palette.textOnSelected : palette.textStrong;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[layout.row, styles.button, isPrimary && styles.primary]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText variant="bodyStrong" color={color} style={layout.shrink}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: palette.overlay,
  },
  primary: { backgroundColor: palette.selected },
});
