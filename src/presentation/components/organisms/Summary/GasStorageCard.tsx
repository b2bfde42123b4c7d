import type { ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { describeGasFill } from '../../../presenters/Gas/gasFigures';
import { formatRecentDate } from '../../../../domain/format/times';
import { EU_AREA } from '../../../../domain/places/areas';
import { getNewestFill } from '../../../../domain/gas/gasFill';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useRecentGas } from '../../../hooks/Gas/useRecentGas';
import { getNoStorageMessage } from '../../../messages';
import { StorageLevelRow } from '../../molecules/Gas/StorageLevelRow';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  onOpen(): void;
}

export function GasStorageCard({ country, onOpen }: Props): ReactElement {
  const countryGas = useRecentGas(country.code);
  const euGas = useRecentGas(EU_AREA);
  const time = useDeviceTime();
  return (
    <DataCard
      id="gas-storage"
      title="Gas storage"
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
        const gasDay = `Gas day ${formatRecentDate(mainFill.gasDay, time)}`;
        const isEuOnOtherDay = euFill !== null && euFill.gasDay !== mainFill.gasDay;
        return isEuOnOtherDay ? `${gasDay}, EU ${formatRecentDate(euFill.gasDay, time)}` : gasDay;
      }}
      getFigure={({ mainFill }) => describeGasFill(mainFill)}
    >
      {({ countryFill, euFill }) => (
        <>
          <StorageLevelRow area={country.code} fill={countryFill} />
          <StorageLevelRow area={EU_AREA} fill={euFill} hasMarkerLabels />
        </>
      )}
    </DataCard>
  );
}
