import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../../../domain/figures/Figure';
import { IconButton } from '../../atoms/Common/IconButton';
import { spacing } from '../../theme/metrics';
import { ExplainSheet } from '../Sheet/ExplainSheet';

interface Props {
  figure: Figure;
  sourceIds: readonly string[];
}

/** For the end of a row in a sheet. The explanation mounts inside that sheet, as iOS requires. */
export function ExplainButton({ figure, sourceIds }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.button}>
      <IconButton
        icon="information-circle-outline"
        label={`Explain ${figure.title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExplainSheet figure={figure} sourceIds={sourceIds} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button keeps its touch size without making its row taller than the text.
  button: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
