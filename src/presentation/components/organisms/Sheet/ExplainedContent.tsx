import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSheet } from '../../../hooks/App/useSheet';
import type { Figure } from '../../../presenters/Common/Figure';
import { Icon } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { ExplainSheet } from './ExplainSheet';

interface Props {
  /** What is explained, for screen readers. */
  subject: string;
  /** What is shown, for screen readers. */
  text: string;
  sourceIds: readonly string[];
  /** Called only while the explanation is open. */
  getFigure(): Figure | null;
  /** Takes the full width, above `children` and the icon. */
  header?: ReactNode;
  children: ReactNode;
  /** Takes the full width, below them. */
  footer?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One of a card's several figures. A tap anywhere on it opens its own explanation. */
export function ExplainedContent({
  subject,
  text,
  sourceIds,
  getFigure,
  header,
  children,
  footer,
  style,
}: Props): ReactElement {
  const { isOpen, openSheet, closeSheet } = useSheet();
  const figure = isOpen && getFigure();
  const action = t`Explain ${subject}`;
  return (
    <>
      <Touchable label={`${action}. ${text}`} onPress={openSheet} style={style}>
        {header}
        <View style={styles.row}>
          <View style={layout.fill}>{children}</View>
          <Icon name="information-circle-outline" size={16} />
        </View>
        {footer}
      </Touchable>
      {figure && <ExplainSheet figure={figure} sourceIds={sourceIds} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
