import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useMarketDate } from '../../../hooks/App/useMarketDate';
import { useDayReport } from '../../../hooks/History/useDayReport';
import {
  describeDayReport,
  formatDayHeadline,
  getDayReportTitle,
  tabulateDayReport,
} from '../../../presenters/History/dayFigures';
import { arrangeDayReport } from '../../../presenters/History/dayMeasures';
import { getNoDayDataMessage } from '../../../presenters/History/periodNotes';
import { AppText } from '../../atoms/Common/AppText';
import { SideBySideTable } from '../../molecules/History/SideBySideTable';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  date: string;
}

export const DayComparisonCard = memo(function DayComparisonCard({
  country,
  date,
}: Props): ReactElement {
  const { report: dayReport, queries } = useDayReport(country, date);
  const formatter = useFormatter();
  const today = useMarketDate();

  return (
    <DataCard
      id="day-comparison"
      title={getDayReportTitle()}
      queries={queries}
      emptyMessage={getNoDayDataMessage()}
      skeletonHeight={date < today ? 186 : 80}
      getResult={() => dayReport}
      getFooter={() => t`Daily means`}
      getFigure={(report) => describeDayReport(report, formatter)}
      getTable={(report) => tabulateDayReport(report, formatter)}
    >
      {(report) => {
        const headline = formatDayHeadline(report, formatter);
        return (
          <>
            {headline !== null && <AppText variant="heading">{headline}</AppText>}
            <SideBySideTable {...arrangeDayReport(report, formatter)} />
          </>
        );
      }}
    </DataCard>
  );
});
