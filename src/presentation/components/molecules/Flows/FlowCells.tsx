import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import type { TextVariant } from '../../theme/typography';

interface Props {
  /** In, out and net. */
  texts: readonly [string, string, string];
  variant: TextVariant;
  netVariant?: TextVariant;
  /** Stands before the columns. */
  children?: ReactNode;
}

/** The three columns at the end of each row of the border table. */
export function FlowCells({
  texts: [imported, exported, net],
  variant,
  netVariant = variant,
  children,
}: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  // With large text, the three columns share the whole row.
  const rowWidth = width - 2 * spacing.xl;
  const cellStyle = [styles.cell, { minWidth: Math.min(46 * fontScale, 0.3 * rowWidth) }];
  const netCellStyle = [styles.cell, { minWidth: Math.min(56 * fontScale, 0.4 * rowWidth) }];
  return (
    <View style={styles.cells}>
      {children}
      <AppText variant={variant} color={palette.textSoft} style={cellStyle}>
        {imported}
      </AppText>
      <AppText variant={variant} color={palette.textSoft} style={cellStyle}>
        {exported}
      </AppText>
      <AppText variant={netVariant} style={netCellStyle}>
        {net}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  cell: { paddingLeft: spacing.xs, textAlign: 'right' },
});
