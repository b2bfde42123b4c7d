import { t } from '@lingui/core/macro';
import { useCallback, type ReactElement } from 'react';
import { getStorageRates } from '../../../../domain/gas/storageRates';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import { describeStorageRates, tabulateStorageRates } from '../../../presenters/Gas/storageFigures';
import { StorageRatesChart } from '../../molecules/Gas/StorageRatesChart';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';

export function StorageRatesCard({ area, recent }: AreaGas): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const { rows } = recent;
  const getResult = useCallback(() => getStorageRates(rows), [rows]);

  return (
    <DataCard
      id="injection-and-withdrawal"
      title={t`Injection and withdrawal`}
      queries={[recent]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage={t`No injection or withdrawal has been reported.`}
      skeletonHeight={286}
      getResult={getResult}
      getFooter={({ newest }) =>
        formatGasFooter(newest.gasDay, newest.isEstimate, nowMs, formatter)
      }
      getFigure={(rates) => describeStorageRates(rates, area, formatter)}
      getTable={(rates) => tabulateStorageRates(rates, area, formatter)}
    >
      {(rates) => <StorageRatesChart rates={rates} area={area} />}
    </DataCard>
  );
}
