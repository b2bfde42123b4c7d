import { plural, t } from '@lingui/core/macro';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CHARGE_HOURS } from '../../../../domain/preferences/Preferences';
import { playSelectionHaptic } from '../../../haptics';
import { AnnouncedText } from '../../atoms/Common/AnnouncedText';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  hourCount: number;
  onChange(update: (hourCount: number) => number): void;
}

/** Chooses 1 to `MAX_CHARGE_HOURS` hours. Eight segments of a thumb's width would not fit a phone. */
export function HourStepper({ hourCount, onChange }: Props): ReactElement {
  function changeBy(step: number): void {
    playSelectionHaptic();
    onChange((current) => clamp(current + step, 1, MAX_CHARGE_HOURS));
  }

  return (
    <View style={[layout.row, styles.track]}>
      <IconButton
        isFilled
        icon="remove"
        label={t`One hour less`}
        isDisabled={hourCount <= 1}
        onPress={() => changeBy(-1)}
      />
      <AnnouncedText
        isSilentOnMount
        variant="bodyStrong"
        style={[layout.fill, layout.centeredText]}
      >
        {plural(hourCount, { one: 'For # hour', other: 'For # hours' })}
      </AnnouncedText>
      <IconButton
        isFilled
        icon="add"
        label={t`One hour more`}
        isDisabled={hourCount >= MAX_CHARGE_HOURS}
        onPress={() => changeBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: spacing.xs, borderRadius: radii.card, backgroundColor: palette.band },
});
