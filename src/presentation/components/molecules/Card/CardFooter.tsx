import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinParts } from '../../../i18n/joinParts';
import { AppText } from '../../atoms/Common/AppText';
import { Icon } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';

interface Props {
  note: string;
  sourceNames: string;
  /** Makes the footer the button that opens the explanation. */
  explanation?: { label: string; onPress(): void };
}

export function CardFooter({ note, sourceNames, explanation }: Props): ReactElement {
  const content = (
    <View style={styles.row}>
      {/* Two texts, so that the source moves to the next line whole. */}
      <View style={styles.texts}>
        <AppText variant="footnote" style={layout.shrink}>
          {note && sourceNames ? `${note}\u00a0· ` : note}
        </AppText>
        <AppText variant="footnote" style={layout.shrink}>
          {sourceNames}
        </AppText>
      </View>
      {explanation && <Icon name="information-circle-outline" />}
    </View>
  );
  if (!explanation) return content;
  return (
    <Touchable
      label={`${explanation.label}. ${joinParts(note, sourceNames)}`}
      onPress={explanation.onPress}
      style={styles.button}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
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
