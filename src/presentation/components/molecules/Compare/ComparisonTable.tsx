import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MetricComparison } from '../../../../domain/ranking/comparison';
import type { RankingMetric } from '../../../../domain/ranking/ranking';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { listComparisonColumns } from '../../../presenters/Ranking/comparisonColumns';
import { Touchable } from '../../atoms/Common/Touchable';
import { spacing } from '../../theme/metrics';
import { SortHeading, type SortControl } from './SortHeading';
import { CellText, CountryName } from './TableCells';
import { tableStyles, useTableLayout } from './useTableLayout';

export interface CellAddress {
  metric: RankingMetric;
  countryCode: string;
}

interface Props {
  /** One column each, with the entries in the order of the rows. */
  comparisons: readonly MetricComparison[];
  ownCode?: string;
  sortControl?: SortControl;
  /** Makes each cell that has a value a button. */
  onCellPress?(address: CellAddress): void;
}

export function ComparisonTable({
  comparisons,
  ownCode,
  sortControl,
  onCellPress,
}: Props): ReactElement {
  const { nowMs } = useDeviceTime();
  const columns = listComparisonColumns(comparisons, { ownCode, nowMs }, useFormatter());
  const countryCodes = comparisons[0]!.entries.map(({ country }) => country.code);
  const { updateWidth, isAbbreviated, rowStyle, nameStyle, columnStyles } = useTableLayout(
    countryCodes,
    columns,
    t`Country`,
  );

  function renderCell(rowIndex: number, columnIndex: number): ReactElement {
    const { metric, cells } = columns[columnIndex]!;
    const cell = cells[rowIndex]!;
    const countryCode = countryCodes[rowIndex]!;
    const cellProps = {
      testID: `comparison-${metric}-${countryCode}`,
      style: [columnStyles[columnIndex], styles.cell],
      children: <CellText cell={cell} />,
    };
    return onCellPress && cell.hasValue ? (
      <Touchable
        key={metric}
        label={cell.label}
        onPress={() => onCellPress({ metric, countryCode })}
        {...cellProps}
      />
    ) : (
      <View key={metric} accessible role="group" aria-label={cell.label} {...cellProps} />
    );
  }

  return (
    <View onLayout={updateWidth}>
      <View style={rowStyle}>
        <SortHeading sortKey="name" title={t`Country`} control={sortControl} style={nameStyle} />
        {columns.map(({ metric, headings: [title] }, columnIndex) => (
          <SortHeading
            key={metric}
            sortKey={metric}
            title={title}
            control={sortControl}
            style={columnStyles[columnIndex]!}
          />
        ))}
      </View>
      {countryCodes.map((code, rowIndex) => (
        <View key={code} testID={`comparison-row-${code}`} style={[rowStyle, tableStyles.bodyRow]}>
          <View style={[nameStyle, styles.cell]}>
            <CountryName code={code} isAbbreviated={isAbbreviated} isOwn={code === ownCode} />
          </View>
          {columns.map((_column, columnIndex) => renderCell(rowIndex, columnIndex))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingVertical: spacing.xs },
});
