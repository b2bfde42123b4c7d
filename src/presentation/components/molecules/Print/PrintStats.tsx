import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePrintScale } from '../../../hooks/Print/usePrintScale';
import { PrintText } from '../../atoms/Print/PrintText';
import { spacing } from '../../theme/metrics';
import { printPalette } from '../../theme/print';
import type { Stat } from '../Chart/StatRow';

interface Props {
  stats: readonly Stat[];
}

/** A few small figures side by side on a print page. */
export function PrintStats({ stats }: Props): ReactElement {
  const scale = usePrintScale();
  return (
    <View style={[styles.row, { gap: spacing.md * scale }]}>
      {stats.map(({ label, value, detail }) => (
        <View
          key={label}
          style={[styles.stat, { borderLeftWidth: scale, paddingLeft: spacing.sm * scale }]}
        >
          <PrintText size={11} color={printPalette.mutedInk}>
            {label}
          </PrintText>
          <PrintText size={15} isBold>
            {value}
          </PrintText>
          {detail !== undefined && (
            <PrintText size={11} color={printPalette.mutedInk}>
              {detail}
            </PrintText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  stat: { flexGrow: 1, flexShrink: 1, borderLeftColor: printPalette.rule },
});
