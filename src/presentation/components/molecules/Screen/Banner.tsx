import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { Icon, type IconName } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  icon: IconName;
  message: string;
  onPress?(): void;
}

export function Banner({ icon, message, onPress }: Props): ReactElement {
  const content = (
    <View style={[layout.row, styles.banner]}>
      <Icon name={icon} color={palette.amber} />
      <AppText variant="label" aria-live="polite" style={layout.fill}>
        {message}
      </AppText>
      {onPress && <Icon name="chevron-forward" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable label={message} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderRadius: radii.row, backgroundColor: palette.panel },
});
