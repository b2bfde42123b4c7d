import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { Tag } from './Tag';

export function DelayedTag(): ReactElement {
  return (
    <View style={layout.row}>
      <Tag
        icon="time-outline"
        text={t({ message: 'Delayed', comment: 'Tag on a card whose data is older than usual' })}
        color={palette.amber}
      />
    </View>
  );
}
