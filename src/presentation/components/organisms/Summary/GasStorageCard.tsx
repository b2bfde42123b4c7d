import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { getNewestFill } from '../../../../domain/gas/gasFill';
import type { Country } from '../../../../domain/places/Country';
import { EU_AREA } from '../../../../domain/places/areas';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useRecentGas } from '../../../hooks/Gas/useRecentGas';
import { getNoStorageMessage } from '../../../messages';
import { describeGasFill } from '../../../presenters/Gas/gasFigures';
import { formatGasDay } from '../../../presenters/Gas/gasLabels';
import { StorageLevelRow } from '../../molecules/Gas/StorageLevelRow';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  onOpen(): void;
}

export function GasStorageCard({ country, onOpen }: Props): ReactElement {
  const countryGas = useRecentGas(country.code);
  const euGas = useRecentGas(EU_AREA);
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  return (
    <DataCard
      id="gas-storage"
      title={t`Gas storage`}
      queries={[countryGas, euGas]}
      usedSourceIds={['gie']}
      onOpen={onOpen}
      emptyMessage={getNoStorageMessage(country.code)}
      skeletonHeight={138}
      getResult={() => {
        const countryFill = getNewestFill(countryGas.rows);
        const euFill = getNewestFill(euGas.rows);
        const mainFill = countryFill ?? euFill;
        return mainFill && { countryFill, euFill, mainFill };
      }}
      getFooter={({ mainFill, euFill }) => {
        const date = formatter.formatRecentDate(mainFill.gasDay, nowMs);
        if (euFill === null || euFill.gasDay === mainFill.gasDay) return formatGasDay(date);
        const euDate = formatter.formatRecentDate(euFill.gasDay, nowMs);
        return t({
          message: `Gas day ${date}, EU ${euDate}`,
          comment: "The EU's figure is from another gas day",
        });
      }}
      getFigure={({ mainFill }) => describeGasFill(mainFill, formatter)}
    >
      {({ countryFill, euFill }) => (
        <>
          <StorageLevelRow
            area={country.code}
            fill={countryFill}
            isLoading={countryGas.isLoading}
          />
          <StorageLevelRow
            area={EU_AREA}
            fill={euFill}
            isLoading={euGas.isLoading}
            hasMarkerLabels
          />
        </>
      )}
    </DataCard>
  );
}
