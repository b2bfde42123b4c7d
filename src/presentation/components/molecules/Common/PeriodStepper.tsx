import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { IconButton } from '../../atoms/Common/IconButton';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { radii } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Step {
  label: string;
  isDisabled: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  previous: Step;
  next: Step;
  /** Makes the title a button. */
  titleAction?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

/** A period's name between arrows to the one before and the one after. */
export function PeriodStepper({ title, previous, next, titleAction, style }: Props): ReactElement {
  const text = (
    <AppText variant="control" style={layout.centeredText}>
      {title}
    </AppText>
  );
  return (
    <View style={[styles.stepper, style]}>
      <IconButton icon="chevron-back" {...previous} />
      {titleAction ? (
        <Touchable {...titleAction} style={styles.title}>
          {text}
        </Touchable>
      ) : (
        <View style={styles.title}>{text}</View>
      )}
      <IconButton icon="chevron-forward" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', borderRadius: radii.row, backgroundColor: palette.inset },
  title: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
});
