import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { getGasOutlook } from '../../../../domain/gas/gasOutlook';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import { describeGasOutlook, formatOutlookCaveat } from '../../../presenters/Gas/gasHistoryFigures';
import { formatFillRange } from '../../../presenters/Gas/gasLabels';
import { AppText } from '../../atoms/Common/AppText';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';

function formatEndCaption(date: string): string {
  return t`on ${date}`;
}

export function OutlookCard({ past, history }: AreaGas): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();

  return (
    <DataCard
      id="outlook"
      title={t`Outlook`}
      queries={[past]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage={t`An outlook needs three of the last five years.`}
      skeletonHeight={124}
      getResult={() => history && getGasOutlook(history)}
      getFooter={({ fill }) => formatGasFooter(fill.gasDay, fill.estimated, nowMs, formatter)}
      getFigure={(outlook) => describeGasOutlook(outlook, formatter)}
    >
      {(outlook) => (
        <>
          <ChartHeadline
            value={formatFillRange(outlook, formatter)}
            caption={formatEndCaption(formatter.formatDate(outlook.endDate, 'longDay'))}
          />
          <AppText variant="paragraph">{formatOutlookCaveat(outlook)}</AppText>
        </>
      )}
    </DataCard>
  );
}
