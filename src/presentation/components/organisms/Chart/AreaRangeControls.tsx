import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBrowsedArea } from '../../../hooks/Navigation/useBrowsedArea';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { spacing } from '../../theme/metrics';
import { CountryPicker } from '../Picker/CountryPicker';

interface Props<Range> {
  areaCodes: readonly string[];
  rangeOptions: readonly ChoiceOption<Range>[];
  range: Range;
  onRangeChange(range: Range): void;
}

/** The picker of the browsed area beside a chart's range. They stack on a narrow screen. */
export function AreaRangeControls<Range>({
  areaCodes,
  rangeOptions,
  range,
  onRangeChange,
}: Props<Range>): ReactElement {
  const [area, setArea] = useBrowsedArea();

  return (
    <View style={styles.controls}>
      <CountryPicker areaCodes={areaCodes} selectedCode={area} onSelect={setArea} />
      {areaCodes.includes(area) && rangeOptions.length > 0 && (
        <SegmentedControl
          isInRow
          label={t`Period`}
          options={rangeOptions}
          value={range}
          onChange={onRangeChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, columnGap: 5 },
});
