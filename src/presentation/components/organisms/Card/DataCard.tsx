import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { CardSurface } from '../../atoms/Common/CardSurface';
import { CardFailure } from '../../molecules/Card/CardFailure';
import { CardHeader } from '../../molecules/Card/CardHeader';
import { spacing } from '../../theme/metrics';
import { DataCardContent, type DataCardContentProps } from './DataCardContent';

interface Props<Result> extends DataCardContentProps<Result> {
  /** Names the card in any language, as `card-<id>` for tests. */
  id: string;
  isLead?: boolean;
  /** Narrower padding, for a card that shares its row. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * The frame of every card. It supplies the loading, empty, failed and delayed states, the footer,
 * the explanation and the export, and it keeps an error inside the card.
 */
export function DataCard<Result>({
  id,
  isLead,
  isCompact,
  style,
  ...contentProps
}: Props<Result>): ReactElement {
  const { title, queries, onOpen } = contentProps;
  const card = (
    <CardSurface isLead={isLead} style={[styles.surface, isCompact && styles.compactSurface]}>
      <ErrorBoundary
        resetKeys={queries.map((query) => query.rows)}
        fallbackRender={({ resetErrorBoundary }) => (
          <>
            <CardHeader title={title} />
            <CardFailure
              subject={title}
              message={t`This card could not be shown`}
              onRetry={resetErrorBoundary}
            />
          </>
        )}
      >
        <DataCardContent {...contentProps} />
      </ErrorBoundary>
    </CardSurface>
  );

  if (!onOpen) {
    return (
      <View testID={`card-${id}`} style={style}>
        {card}
      </View>
    );
  }
  // Screen readers and keyboards use the header's button, so that they can also reach the content.
  return (
    <Pressable
      testID={`card-${id}`}
      accessible={false}
      tabIndex={-1}
      onPress={onOpen}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {card}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: { flexGrow: 1 },
  compactSurface: { paddingHorizontal: spacing.md },
  pressed: { opacity: 0.85 },
});
