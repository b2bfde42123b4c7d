import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';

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
      <AppText variant="control" aria-live="polite" style={layout.shrink}>
        {message}
      </AppText>
      <ActionButton
        icon="refresh"
        title="Retry"
        label={`Retry ${subject}`}
        isDisabled={isRetrying}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { rowGap: spacing.sm },
});
