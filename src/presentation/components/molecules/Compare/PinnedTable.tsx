import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MetricComparison } from '../../../../domain/ranking/comparison';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import { listPinnedColumns } from '../../../presenters/Ranking/pinnedColumns';
import { AppText } from '../../atoms/Common/AppText';
import { Touchable } from '../../atoms/Common/Touchable';
import { spacing } from '../../theme/metrics';
import { CellText, CountryName } from './TableCells';
import { tableStyles, useTableLayout } from './useTableLayout';

interface Props {
  /** In the order of each comparison's entries. */
  countryCodes: readonly string[];
  comparisons: readonly MetricComparison[];
  onCountryPress(code: string): void;
}

/** A row for each country, with each figure above its change. */
export function PinnedTable({ countryCodes, comparisons, onCountryPress }: Props): ReactElement {
  const columns = listPinnedColumns(comparisons, useDeviceTime(), useFormatter());
  const { updateWidth, isAbbreviated, rowStyle, nameStyle, columnStyles } = useTableLayout(
    countryCodes,
    columns,
  );
  return (
    <View onLayout={updateWidth}>
      <View aria-hidden style={[rowStyle, styles.row]}>
        <View style={nameStyle} />
        {columns.map(({ metric, headings }, columnIndex) => (
          <View key={metric} style={columnStyles[columnIndex]}>
            {headings.map((heading) => (
              <AppText key={heading} variant="footnote" style={tableStyles.cellText}>
                {heading}
              </AppText>
            ))}
          </View>
        ))}
      </View>
      {countryCodes.map((code, rowIndex) => (
        <Touchable
          key={code}
          testID={`pinned-row-${code}`}
          label={[getAreaName(code), ...columns.map(({ cells }) => cells[rowIndex]!.label)].join(
            '. ',
          )}
          onPress={() => onCountryPress(code)}
          style={[rowStyle, tableStyles.bodyRow, styles.row]}
        >
          <View style={[nameStyle, styles.name]}>
            <CountryName code={code} isAbbreviated={isAbbreviated} />
          </View>
          {columns.map(({ metric, cells }, columnIndex) => (
            <View key={metric} style={columnStyles[columnIndex]}>
              <CellText cell={cells[rowIndex]!} />
            </View>
          ))}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs, paddingVertical: spacing.sm },
  name: { justifyContent: 'center' },
});
