import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { Icon } from '../../atoms/Common/Icon';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { ListRow } from '../Common/ListRow';
import { getAreaName } from '../../../i18n/placeNames';

interface Props {
  code: string;
  onDelete(): void;
}

/** How far a row must be swiped to delete it. */
const DELETE_DISTANCE = 80;

/** Decorative: screen readers and keyboards use the row's own button. */
function renderDeleteBackground(): ReactElement {
  return (
    <View
      aria-hidden
      testID="swipe-background"
      style={[layout.fill, layout.row, styles.deleteBackground]}
    >
      <Icon name="trash" color={palette.textOnSelected} />
      <AppText variant="bodyStrong" color={palette.textOnSelected}>
        {t`Delete`}
      </AppText>
    </View>
  );
}

/** A pin that is deleted by a swipe to the left, or with its button. */
export function PinnedCountryRow({ code, onDelete }: Props): ReactElement {
  const area = getAreaName(code);
  return (
    <Swipeable
      testID={`pin-${code}`}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpen={onDelete}
      childrenContainerStyle={styles.row}
    >
      <View style={styles.name}>
        <ListRow title={area} leading={<Flag code={code} />} />
      </View>
      <IconButton icon="trash-outline" label={t`Unpin ${area}`} onPress={onDelete} />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    backgroundColor: palette.panel,
  },
  // The button's own margin stands in for the row's right padding.
  name: { flex: 1, marginRight: -spacing.lg },
  deleteBackground: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    backgroundColor: palette.red,
  },
});
