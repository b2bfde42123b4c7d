import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  icon: IconName;
  onPress(): void;
  label?: string;
  color?: string;
  /** A link is underlined. */
  role?: 'button' | 'link';
}

export function TextButton({
  title,
  icon,
  onPress,
  label = title,
  color = palette.textSoft,
  role = 'button',
}: Props): ReactElement {
  return (
    <Touchable role={role} label={label} onPress={onPress} style={[layout.row, styles.button]}>
      <AppText
        variant="labelStrong"
        color={color}
        style={[layout.shrink, role === 'link' && styles.link]}
      >
        {title}
      </AppText>
      <Icon name={icon} size={15} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', gap: spacing.xs },
  link: { textDecorationLine: 'underline' },
});
