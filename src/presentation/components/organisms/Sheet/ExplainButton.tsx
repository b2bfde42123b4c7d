import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSheet } from '../../../hooks/App/useSheet';
import type { Figure } from '../../../presenters/Common/Figure';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { ExplainSheet } from './ExplainSheet';

interface Props {
  /** What is explained, for screen readers. */
  subject: string;
  sourceIds: readonly string[];
  /** Called only while the explanation is open. */
  getFigure(): Figure | null;
}

/** For the end of a row of text. In a sheet, the explanation mounts inside it, as iOS requires. */
export function ExplainButton({ subject, sourceIds, getFigure }: Props): ReactElement {
  const { isOpen, openSheet, closeSheet } = useSheet();
  const figure = isOpen && getFigure();
  return (
    <View style={layout.rowEndButton}>
      <IconButton
        icon="information-circle-outline"
        label={t`Explain ${subject}`}
        onPress={openSheet}
      />
      {figure && <ExplainSheet figure={figure} sourceIds={sourceIds} onClose={closeSheet} />}
    </View>
  );
}
