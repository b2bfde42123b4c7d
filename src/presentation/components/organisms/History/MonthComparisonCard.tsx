import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { MonthComparison } from '../../../../domain/history/monthComparison';
import type { TimedMean } from '../../../../domain/history/periodMean';
import { getMonth } from '../../../../domain/time/calendar';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useMonthComparison, type MonthSource } from '../../../hooks/History/useMonthComparison';
import { joinParts } from '../../../i18n/joinParts';
import {
  formatMonthCoverage,
  getMonthComparisonTitle,
} from '../../../presenters/History/monthLabels';
import { AppText } from '../../atoms/Common/AppText';
import { MonthPicker } from '../../molecules/History/MonthPicker';
import { DataCard } from '../Card/DataCard';
import type { DataCardContentProps } from '../Card/DataCardContent';

export interface MonthChoice {
  /** Null is the newest month. */
  month: string | null;
  onMonthChange(month: string): void;
}

interface Props<Row, Mean>
  extends
    MonthChoice,
    Pick<DataCardContentProps<MonthComparison<Mean>>, 'getFigure' | 'getTable' | 'children'> {
  source: MonthSource<Row, Mean>;
  /** Says what the numbers are. */
  note: string;
}

/** A chosen month against the same month a year before. */
export function MonthComparisonCard<Row, Mean extends TimedMean>({
  source,
  note,
  month,
  onMonthChange,
  children,
  ...cardProps
}: Props<Row, Mean>): ReactElement {
  const formatter = useFormatter();
  const lastMonth = getMonth(source.lastDate);
  const shownMonth = month !== null && month < lastMonth ? month : lastMonth;
  const { comparison, queries } = useMonthComparison(source, shownMonth);
  const formatNote = (result: MonthComparison<Mean>): string =>
    joinParts(note, formatMonthCoverage(result, formatter));

  return (
    <DataCard
      {...cardProps}
      id="month-comparison"
      title={getMonthComparisonTitle()}
      queries={queries}
      controls={<MonthPicker lastMonth={lastMonth} value={shownMonth} onChange={onMonthChange} />}
      emptyMessage={t`We have no data for this month. Choose another.`}
      skeletonHeight={160}
      getResult={() => comparison}
      getFooter={formatNote}
      renderImage={(result) => (
        <>
          {children(result)}
          <AppText variant="footnote">{formatNote(result)}</AppText>
        </>
      )}
    >
      {children}
    </DataCard>
  );
}
