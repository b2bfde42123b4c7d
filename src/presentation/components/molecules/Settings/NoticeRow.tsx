import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Notice } from '../../../legal/Notice';
import { radii } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ListRow } from '../Common/ListRow';

interface Props {
  notice: Notice;
  isFirst: boolean;
  isLast: boolean;
  onSelect(notice: Notice): void;
}

/** Draws its own part of the group's panel, because a virtualized list has no view around its rows. */
export const NoticeRow = memo(function NoticeRow({
  notice,
  isFirst,
  isLast,
  onSelect,
}: Props): ReactElement {
  return (
    <View style={[styles.row, isFirst ? styles.first : styles.separated, isLast && styles.last]}>
      <ListRow
        title={notice.name}
        detail={notice.licence}
        icon="chevron-forward"
        onPress={() => onSelect(notice)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { backgroundColor: palette.panel },
  first: { borderTopLeftRadius: radii.row, borderTopRightRadius: radii.row },
  last: { borderBottomLeftRadius: radii.row, borderBottomRightRadius: radii.row },
  separated: { borderTopWidth: 1, borderTopColor: palette.hairline },
});
