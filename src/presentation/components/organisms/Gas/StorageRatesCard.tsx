import { useCallback, type ReactElement } from 'react';
import { describeStorageRates, tabulateStorageRates } from '../../../presenters/Gas/storageFigures';
import { getStorageRates } from '../../../../domain/gas/storageRates';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import type { AreaGas } from '../../../hooks/Gas/useGasHistory';
import { StorageRatesChart } from '../../molecules/Gas/StorageRatesChart';
import { DataCard } from '../Card/DataCard';
import { formatGasFooter, STORAGE_SOURCE_IDS } from './gasFooter';

export function StorageRatesCard({ area, recent }: AreaGas): ReactElement {
  const time = useDeviceTime();
  const { rows } = recent;
  const getResult = useCallback(() => getStorageRates(rows), [rows]);

  return (
    <DataCard
      id="injection-and-withdrawal"
      title="Injection and withdrawal"
      queries={[recent]}
      usedSourceIds={STORAGE_SOURCE_IDS}
      emptyMessage="No injection or withdrawal has been reported."
      skeletonHeight={286}
      getResult={getResult}
      getFooter={({ newest }) => formatGasFooter(newest.gasDay, newest.isEstimate, time)}
      getFigure={(rates) => describeStorageRates(rates, area)}
      getTable={(rates) => tabulateStorageRates(rates, area)}
    >
      {(rates) => <StorageRatesChart rates={rates} area={area} />}
    </DataCard>
  );
}
