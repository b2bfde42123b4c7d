import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TrafficLight } from '../../../../domain/generation/generation';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { AppText } from '../Common/AppText';
import { ColorDot } from '../Common/ColorDot';
import { translate } from '../../../i18n/translate';

interface Props {
  light: TrafficLight | 'incomplete';
}

const LAMPS = ['red', 'amber', 'green'] as const;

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
  const caption = CAPTIONS[light];
  return (
    <View style={styles.signal}>
      <View style={styles.housing}>
        {light === 'incomplete' ? (
          <ColorDot color={palette.grey} />
        ) : (
          LAMPS.map((lamp) => (
            <ColorDot key={lamp} color={palette[lamp]} opacity={lamp === light ? 1 : 0.22} />
          ))
        )}
      </View>
      <View style={styles.caption}>
        <AppText variant="labelStrong" color={caption.color}>
          {translate(caption.text)}
        </AppText>
        {light !== 'incomplete' && (
          <AppText variant="label" color={caption.color}>
            {translate(MEANINGS[light])}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  signal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    minHeight: 24,
  },
  caption: { maxWidth: '100%' },
  housing: {
    flexDirection: 'row',
    gap: spacing.xs,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: palette.inset,
  },
});
