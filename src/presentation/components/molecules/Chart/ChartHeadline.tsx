import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { AppText } from '../../atoms/Common/AppText';
import { Quantity } from '../../atoms/Common/Quantity';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';

interface Props {
  value: string;
  unit?: string;
  /** What the value is, such as "now, 14:00–15:00". */
  caption?: string;
}

/** A card's one big number, with its caption beside it where there is room. */
export function ChartHeadline({ value, unit, caption }: Props): ReactElement | null {
  // A print page has a headline of its own.
  if (useIsPrinting()) return null;
  return (
    <View accessible testID="headline" style={styles.headline}>
      {unit === undefined ? (
        <AppText variant="figure">{value}</AppText>
      ) : (
        <Quantity value={value} unit={unit} />
      )}
      {caption !== undefined && (
        <AppText variant="label" color={palette.textSoft} style={layout.shrink}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
