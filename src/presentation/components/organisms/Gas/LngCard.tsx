import { t } from '@lingui/core/macro';
import { useCallback, type ReactElement } from 'react';
import type { LngDay } from '../../../../domain/gas/LngDay';
import { getLngYear } from '../../../../domain/gas/lngYear';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { QueryResult } from '../../../hooks/Query/useQuery';
import { formatGasDay } from '../../../presenters/Gas/gasLabels';
import { describeLng, tabulateLng } from '../../../presenters/Gas/lngFigures';
import { LngChart } from '../../molecules/Gas/LngChart';
import { DataCard } from '../Card/DataCard';

interface Props {
  lng: QueryResult<LngDay>;
  isLead: boolean;
}

export function LngCard({ lng, isLead }: Props): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const { rows } = lng;
  const getResult = useCallback(() => getLngYear(rows), [rows]);

  return (
    <DataCard
      id="lng"
      isLead={isLead}
      title={t`LNG terminals`}
      queries={[lng]}
      emptyMessage={t`No tank level or send-out has been reported.`}
      skeletonHeight={280}
      getResult={getResult}
      getFooter={({ newest }) => formatGasDay(formatter.formatRecentDate(newest.gasDay, nowMs))}
      getFigure={(lngYear) => describeLng(lngYear, formatter)}
      getTable={(lngYear) => tabulateLng(lngYear, formatter)}
    >
      {(lngYear) => <LngChart lngYear={lngYear} />}
    </DataCard>
  );
}
