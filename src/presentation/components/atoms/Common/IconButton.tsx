import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Draws the round background of a header button. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isFilled, isDisabled }: Props): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon
        name={icon}
        size={isFilled ? 22 : 19}
        color={isFilled ? palette.textStrong : palette.textSoft}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.round },
  filled: { backgroundColor: palette.overlay },
});
