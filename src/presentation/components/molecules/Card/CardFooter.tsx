import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { Icon } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';

interface Props {
  text: string;
  /** Makes the footer the button that opens the explanation. */
  explanation?: { label: string; onPress(): void };
}

export function CardFooter({ text, explanation }: Props): ReactElement {
  const content = (
    <View style={styles.row}>
      <AppText variant="footnote" style={layout.fill}>
        {text}
      </AppText>
      {explanation && <Icon name="information-circle-outline" />}
    </View>
  );
  if (!explanation) return content;
  return (
    <Touchable
      label={`${explanation.label}. ${text}`}
      onPress={explanation.onPress}
      style={styles.button}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  // The touch target reaches into the card's bottom padding.
  button: {
    justifyContent: 'flex-end',
    marginTop: -6,
    paddingTop: 6,
    marginBottom: -spacing.xl,
    paddingBottom: spacing.xl,
    marginRight: -2,
  },
});
