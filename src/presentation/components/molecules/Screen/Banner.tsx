import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnnouncedText } from '../../atoms/Common/AnnouncedText';
import { Icon, type IconName } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  icon: IconName;
  message: string;
  onPress?(): void;
  /** A button under the message. */
  action?: ReactNode;
}

export function Banner({ icon, message, onPress, action }: Props): ReactElement {
  const content = (
    <View style={[layout.row, styles.message]}>
      <Icon name={icon} color={palette.amber} />
      <AnnouncedText variant="label" style={layout.fill}>
        {message}
      </AnnouncedText>
      {onPress && <Icon name="chevron-forward" />}
    </View>
  );
  return (
    <View style={styles.banner}>
      {onPress ? (
        <Touchable label={message} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        content
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.row, backgroundColor: palette.panel },
  message: { padding: spacing.md },
  action: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
