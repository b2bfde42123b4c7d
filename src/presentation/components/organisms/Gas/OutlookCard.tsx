import type { ReactElement } from 'react';
import {
  describeGasOutlook,
  formatFillRange,
  getOutlookYearsPhrase,
} from '../../../presenters/Gas/gasHistoryFigures';
import { formatDate } from '../../../../domain/format/times';
import { getGasOutlook } from '../../../../domain/gas/gasOutlook';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import { AppText } from '../../atoms/Common/AppText';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';

export function OutlookCard({ past, history }: AreaGas): ReactElement {
  const time = useDeviceTime();

  return (
    <DataCard
      id="outlook"
      title="Outlook"
      queries={[past]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage="An outlook needs three of the last five years."
      skeletonHeight={124}
      getResult={() => history && getGasOutlook(history)}
      getFooter={({ fill }) => formatGasFooter(fill.gasDay, fill.estimated, time)}
      getFigure={describeGasOutlook}
    >
      {(outlook) => (
        <>
          <ChartHeadline
            value={formatFillRange(outlook)}
            caption={`on ${formatDate(outlook.endDate, 'D MMMM')}`}
          />
          <AppText variant="paragraph">
            If the rest of this season runs like {getOutlookYearsPhrase(outlook)}. This is history
            replayed, not a forecast.
          </AppText>
        </>
      )}
    </DataCard>
  );
}
