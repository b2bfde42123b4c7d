import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  toggleSort,
  type ComparisonSort,
  type SortKey,
} from '../../../../domain/ranking/comparisonSort';
import { playSelectionHaptic } from '../../../haptics';
import { getMetricTitle } from '../../../presenters/Ranking/rankingLabels';
import { AppText } from '../../atoms/Common/AppText';
import { Icon } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { tableStyles } from './useTableLayout';

export interface SortControl {
  sort: ComparisonSort;
  onSortChange(sort: ComparisonSort): void;
}

interface Props {
  sortKey: SortKey;
  title: string;
  /** Absent in an exported image. */
  control?: SortControl;
  style: ViewStyle;
}

function describeSortState(sortKey: SortKey, { key, isAscending }: ComparisonSort): string {
  if (key !== sortKey) return t`Sort by this column`;
  return isAscending ? t`Sorted ascending` : t`Sorted descending`;
}

/** A column's heading, which sorts the table by that column. */
export function SortHeading({ sortKey, title, control, style }: Props): ReactElement {
  const isName = sortKey === 'name';
  const isSorted = control?.sort.key === sortKey;
  const headingStyle = [style, styles.heading, !isName && styles.valueHeading];
  const text = (
    <AppText
      variant="footnote"
      color={isSorted ? palette.textStrong : undefined}
      style={!isName && tableStyles.cellText}
    >
      {title}
    </AppText>
  );
  if (!control) return <View style={headingStyle}>{text}</View>;

  const { sort, onSortChange } = control;
  const name = isName ? title : `${title}, ${getMetricTitle(sortKey)}`;
  return (
    <Touchable
      label={`${name}. ${describeSortState(sortKey, sort)}`}
      style={headingStyle}
      onPress={() => {
        playSelectionHaptic();
        onSortChange(toggleSort(sort, sortKey));
      }}
    >
      {isSorted && (
        <Icon
          name={sort.isAscending ? 'caret-up' : 'caret-down'}
          size={12}
          color={palette.textStrong}
        />
      )}
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  valueHeading: { alignItems: 'flex-end' },
});
