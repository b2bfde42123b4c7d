import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tabulateYearOverYear } from '../../../presenters/Gas/gasHistoryFigures';
import { formatRecentDate } from '../../../../domain/format/times';
import { getYearOverYear, type YearView } from '../../../../domain/gas/gasYears';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import { getNoStorageMessage } from '../../../messages';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { YearOverYearChart } from '../../molecules/Gas/YearOverYearChart';
import { spacing } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';
import { STORAGE_SOURCE_IDS } from './gasFooter';

const VIEW_OPTIONS: readonly ChoiceOption<YearView>[] = [
  { value: 'calendar', title: 'Jan–Dec' },
  { value: 'gas-year', title: 'Oct–Sep' },
];

export function YearOverYearCard({ area, past, history }: AreaGas): ReactElement {
  const time = useDeviceTime();
  const [view, setView] = useState<YearView>('calendar');
  const getResult = useCallback(() => history && getYearOverYear(history, view), [history, view]);

  return (
    <DataCard
      id="year-over-year"
      title="Year over year"
      queries={[past]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      controls={
        <SegmentedControl
          label="Year"
          options={VIEW_OPTIONS}
          value={view}
          onChange={setView}
          style={styles.views}
        />
      }
      emptyMessage={getNoStorageMessage(area)}
      skeletonHeight={283}
      getResult={getResult}
      getFooter={({ history: { newest } }) => `To gas day ${formatRecentDate(newest.gasDay, time)}`}
      getTable={tabulateYearOverYear}
    >
      {(comparison) => <YearOverYearChart comparison={comparison} />}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  // Clear of the header's buttons, whose touch targets reach below the title.
  views: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
