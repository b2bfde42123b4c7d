import { t } from '@lingui/core/macro';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { ExportButton, type ExportButtonProps } from '../Sheet/ExportButton';

interface Props extends Omit<ExportButtonProps, 'subject'> {
  title: string;
}

/** The heading of a map's list, with the button that exports the list. */
export function ListHeading({ title, ...exportProps }: Props): ReactElement {
  return (
    <View style={[layout.row, styles.heading]}>
      <AppText role="heading" variant="bodyStrong" style={layout.fill}>
        {title}
      </AppText>
      <ExportButton
        subject={t({ message: 'list', comment: 'Names what Share exports' })}
        {...exportProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { zIndex: 1, paddingHorizontal: spacing.xs, marginBottom: -spacing.xs },
});
