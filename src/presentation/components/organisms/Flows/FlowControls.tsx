import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { FlowKind } from '../../../../domain/flows/Flow';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { spacing } from '../../theme/metrics';
import { DateStepper } from './DateStepper';

interface Props {
  kind: FlowKind;
  date: string | null;
  onKindChange(kind: FlowKind): void;
  onDateChange(date: string): void;
}

const KIND_OPTIONS: ChoiceOption<FlowKind>[] = [
  { value: 'power', title: 'Electricity' },
  { value: 'gas', title: 'Gas', label: 'Gas flows' },
];

const KIND_CONTROL_WIDTH = 138;

export function FlowControls({ kind, date, onKindChange, onDateChange }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="Kind of flow"
        options={KIND_OPTIONS}
        value={kind}
        onChange={onKindChange}
        style={[styles.kinds, { flexBasis: KIND_CONTROL_WIDTH * Math.max(fontScale, 1) }]}
      />
      <DateStepper date={date} onChange={onDateChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  kinds: { flexGrow: 1, maxWidth: '100%' },
});
