import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_CHARGE_HOURS } from '../../../../domain/preferences/Preferences';
import { playSelectionHaptic } from '../../../haptics';
import { AppText } from '../../atoms/Common/AppText';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  hourCount: number;
  onChange(hourCount: number): void;
}

/** Chooses 1 to `MAX_CHARGE_HOURS` hours. Eight segments of a thumb's width would not fit a phone. */
export function HourStepper({ hourCount, onChange }: Props): ReactElement {
  function changeBy(step: number): void {
    playSelectionHaptic();
    onChange(hourCount + step);
  }

  return (
    <View style={[layout.row, styles.track]}>
      <IconButton
        isFilled
        icon="remove"
        label="One hour less"
        isDisabled={hourCount <= 1}
        onPress={() => changeBy(-1)}
      />
      <AppText variant="bodyStrong" aria-live="polite" style={[layout.fill, layout.centeredText]}>
        {hourCount === 1 ? 'For 1 hour' : `For ${hourCount} hours`}
      </AppText>
      <IconButton
        isFilled
        icon="add"
        label="One hour more"
        isDisabled={hourCount >= MAX_CHARGE_HOURS}
        onPress={() => changeBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginVertical: spacing.xs, borderRadius: radii.card, backgroundColor: palette.band },
});
