import { t } from '@lingui/core/macro';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getYearOverYear, type YearView } from '../../../../domain/gas/gasYears';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { getNoStorageMessage } from '../../../messages';
import { formatLastGasDay } from '../../../presenters/Gas/gasLabels';
import {
  describeYearOverYear,
  tabulateYearOverYear,
} from '../../../presenters/Gas/yearOverYearFigures';
import { SegmentedControl, type ChoiceOption } from '../../molecules/Common/SegmentedControl';
import { YearOverYearChart } from '../../molecules/Gas/YearOverYearChart';
import { spacing } from '../../theme/metrics';
import { DataCard } from '../Card/DataCard';
import { STORAGE_SOURCE_IDS } from './gasFooter';

function listViewOptions(): ChoiceOption<YearView>[] {
  return [
    {
      value: 'calendar',
      title: t({ message: `Jan–Dec`, comment: 'January to December, abbreviated' }),
    },
    {
      value: 'gas-year',
      title: t({ message: `Oct–Sep`, comment: 'October to September, abbreviated' }),
    },
  ];
}

export function YearOverYearCard({ area, past, history }: AreaGas): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const [view, setView] = usePreference('gasYearView');
  const getResult = useCallback(() => history && getYearOverYear(history, view), [history, view]);

  return (
    <DataCard
      id="year-over-year"
      title={t`Year over year`}
      queries={[past]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      controls={
        <SegmentedControl
          label={t`Year`}
          options={listViewOptions()}
          value={view}
          onChange={setView}
          style={styles.views}
        />
      }
      emptyMessage={getNoStorageMessage(area)}
      skeletonHeight={283}
      getResult={getResult}
      getFooter={({ history: { newest } }) =>
        formatLastGasDay(formatter.formatRecentDate(newest.gasDay, nowMs))
      }
      getFigure={(comparison) => describeYearOverYear(comparison, formatter)}
      getTable={(comparison) => tabulateYearOverYear(comparison, formatter)}
    >
      {(comparison) => <YearOverYearChart comparison={comparison} />}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  // Clear of the header's buttons, whose touch targets reach below the title.
  views: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
