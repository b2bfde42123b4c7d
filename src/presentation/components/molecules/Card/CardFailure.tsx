import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { AnnouncedText } from '../../atoms/Common/AnnouncedText';

interface Props {
  /** The title of what failed, for screen readers. */
  subject: string;
  message: string;
  onRetry(): void;
  isRetrying?: boolean;
}

export function CardFailure({ subject, message, onRetry, isRetrying }: Props): ReactElement {
  return (
    <View style={[layout.spreadRow, styles.failure]}>
      <AnnouncedText variant="control" style={layout.shrink}>
        {message}
      </AnnouncedText>
      <ActionButton
        icon="refresh"
        title={t`Retry`}
        label={t`Retry ${subject}`}
        isDisabled={isRetrying}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { rowGap: spacing.sm },
});
