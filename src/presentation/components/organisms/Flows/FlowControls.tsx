import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlowKind } from '../../../../domain/entities/Flow';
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

export function FlowControls({ kind, date, onKindChange, onDateChange }: Props): ReactElement {
  return (
    <View style={styles.controls}>
      <SegmentedControl
        label="Kind of flow"
        options={KIND_OPTIONS}
        value={kind}
        onChange={onKindChange}
        style={styles.kinds}
      />
      <DateStepper date={date} onChange={onDateChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  kinds: { flexGrow: 1 },
});
