import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { FlowKind } from '../../../../domain/flows/Flow';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { spacing } from '../../theme/metrics';
import { DateStepper } from '../Picker/DateStepper';
import { sum } from 'd3-array';
import { getFlowDateRange } from '../../../../domain/flows/flowDay';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';

interface Props {
  kind: FlowKind;
  date: string | null;
  onKindChange(kind: FlowKind): void;
  onDateChange(date: string): void;
}

/** Per character of the options' titles, with their padding. Longer titles wrap the stepper. */
const KIND_WIDTH_PER_CHARACTER = 9.85;

export function FlowControls({ kind, date, onKindChange, onDateChange }: Props): ReactElement {
  const { nowMs } = useDeviceTime();
  const { fontScale } = useWindowDimensions();
  const options: ChoiceOption<FlowKind>[] = [
    { value: 'power', title: t`Electricity` },
    { value: 'gas', title: t`Gas`, label: t`Gas flows` },
  ];
  const kindsWidth = KIND_WIDTH_PER_CHARACTER * sum(options, ({ title }) => title.length);

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={t`Kind of flow`}
        options={options}
        value={kind}
        onChange={onKindChange}
        style={[styles.kinds, { flexBasis: kindsWidth * Math.max(fontScale, 1) }]}
      />
      <DateStepper dateRange={getFlowDateRange(nowMs)} date={date} onChange={onDateChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  kinds: { flexGrow: 1, maxWidth: '100%' },
});
