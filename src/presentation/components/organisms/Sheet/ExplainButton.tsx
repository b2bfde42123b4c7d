import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Figure } from '../../../presenters/Common/Figure';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { ExplainSheet } from './ExplainSheet';

interface Props {
  figure: Figure;
  sourceIds: readonly string[];
  /** What is explained, for screen readers. */
  subject?: string;
}

/** For the end of a row of text. In a sheet, the explanation mounts inside it, as iOS requires. */
export function ExplainButton({ figure, sourceIds, subject = figure.title }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={layout.rowEndButton}>
      <IconButton
        icon="information-circle-outline"
        label={`Explain ${subject}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExplainSheet figure={figure} sourceIds={sourceIds} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}
