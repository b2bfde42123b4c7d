import type { ReactElement } from 'react';
import { useGasHistory } from '../../../hooks/Gas/useGasHistory';
import { GasSupplyCard } from '../Summary/GasSupplyCard';
import { OutlookCard } from './OutlookCard';
import { SeasonalGapCard } from './SeasonalGapCard';
import { StorageLevelCard } from './StorageLevelCard';
import { StorageRatesCard } from './StorageRatesCard';
import { YearOverYearCard } from './YearOverYearCard';

interface Props {
  /** The EU, or a country that has storage. */
  area: string;
}

export function AreaGasCards({ area }: Props): ReactElement {
  const gas = useGasHistory(area);

  return (
    <>
      <StorageLevelCard {...gas} />
      <SeasonalGapCard {...gas} />
      <YearOverYearCard {...gas} />
      <OutlookCard {...gas} />
      <GasSupplyCard area={area} />
      <StorageRatesCard {...gas} />
    </>
  );
}
