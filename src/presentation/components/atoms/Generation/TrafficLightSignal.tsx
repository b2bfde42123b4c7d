import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrafficLight } from '../../../../domain/generation/generation';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { AppText } from '../Common/AppText';
import { ColorDot } from '../Common/ColorDot';
import { translate } from '../../../i18n/translate';
import { layout } from '../../theme/layout';
import { joinParts } from '../../../i18n/joinParts';

interface Props {
  light: TrafficLight | 'incomplete';
}

const CAPTIONS = {
  red: { text: msg({ message: 'Red', context: 'traffic light' }), color: palette.textDanger },
  amber: { text: msg({ message: 'Amber', context: 'traffic light' }), color: palette.amber },
  green: { text: msg({ message: 'Green', context: 'traffic light' }), color: palette.green },
  incomplete: {
    text: msg({ message: 'Incomplete', context: 'traffic light' }),
    color: palette.grey,
  },
};

const MEANINGS = {
  red: msg({ message: 'low', context: 'renewable share' }),
  amber: msg({ message: 'medium', context: 'renewable share' }),
  green: msg({ message: 'high', context: 'renewable share' }),
};

export function TrafficLightSignal({ light }: Props): ReactElement {
  const { text, color } = CAPTIONS[light];
  return (
    <View style={styles.signal}>
      <ColorDot color={light === 'incomplete' ? palette.grey : palette[light]} />
      <AppText variant="labelStrong" color={color} style={layout.shrink}>
        {joinParts(translate(text), light !== 'incomplete' && translate(MEANINGS[light]))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  signal: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 24 },
});
