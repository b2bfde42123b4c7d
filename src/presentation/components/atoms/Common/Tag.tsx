import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  text: string;
  /** A coloured tag gets a dark background, which keeps its contrast on every surface. */
  color?: string;
  icon?: IconName;
  iconColor?: string;
}

export function Tag({ text, color, icon, iconColor = color }: Props): ReactElement {
  return (
    <View style={[styles.tag, color !== undefined && styles.colored]}>
      {icon && <Icon name={icon} size={14} color={iconColor} />}
      <AppText variant="labelStrong" color={color} style={layout.shrink}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: palette.overlay,
  },
  colored: { backgroundColor: palette.inset },
});
