import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlowKind } from '../../../../domain/flows/Flow';
import { getFlowDateRange } from '../../../../domain/flows/flowDay';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { spacing } from '../../theme/metrics';
import { DateStepper } from '../Picker/DateStepper';

interface Props {
  kind: FlowKind;
  date: string | null;
  onKindChange(kind: FlowKind): void;
  onDateChange(date: string): void;
}

export function FlowControls({ kind, date, onKindChange, onDateChange }: Props): ReactElement {
  const { nowMs } = useDeviceTime();
  const options: ChoiceOption<FlowKind>[] = [
    { value: 'power', title: t`Electricity` },
    { value: 'gas', title: t`Gas`, label: t`Gas flows` },
  ];

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={t`Kind of flow`}
        options={options}
        value={kind}
        onChange={onKindChange}
        isInRow
      />
      <DateStepper dateRange={getFlowDateRange(nowMs)} date={date} onChange={onDateChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
