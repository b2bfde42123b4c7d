import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { Icon, type IconName } from '../../atoms/Common/Icon';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  onRetry?(): void;
  /** A button that leads out of the empty state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, onRetry, children }: Props): ReactElement {
  return (
    <View style={[layout.centered, styles.state]}>
      <Icon name={icon} size={48} color={palette.accent} />
      <AppText variant="heading" style={layout.centeredText}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText color={palette.textMuted} style={layout.centeredText}>
          {detail}
        </AppText>
      )}
      {onRetry && <ActionButton isPrimary icon="refresh" title={t`Retry`} onPress={onRetry} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl * 2,
  },
});
