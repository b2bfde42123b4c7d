import { useCallback, type ReactElement } from 'react';
import { createFuelQuery } from '../../../../application/queries/fuel';
import { describeFuelTrend, tabulateFuelTrend } from '../../../presenters/Fuel/fuelTrendFigures';
import { formatNumber } from '../../../../domain/format/numbers';
import { formatRecentDate } from '../../../../domain/format/times';
import { EU_AREA } from '../../../../domain/places/areas';
import { FUEL_DECIMALS, type Fuel } from '../../../../domain/fuel/fuel';
import { getFuelTrend, type FuelRange } from '../../../../domain/fuel/fuelTrend';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useQuery } from '../../../hooks/Query/useQuery';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { FuelChart } from '../../molecules/Fuel/FuelChart';
import { DataCard } from '../Card/DataCard';

interface Props {
  /** A member state, or the EU. */
  area: string;
  fuel: Fuel;
  range: FuelRange;
}

export function FuelTrendCard({ area, fuel, range }: Props): ReactElement {
  const prices = useQuery(createFuelQuery(area));
  const euPrices = useQuery(area === EU_AREA ? null : createFuelQuery(EU_AREA));
  const time = useDeviceTime();
  const getResult = useCallback(
    () => getFuelTrend(prices.rows, euPrices.rows, fuel, range),
    [prices.rows, euPrices.rows, fuel, range],
  );

  return (
    <DataCard
      id={fuel.name.toLowerCase()}
      title={fuel.name}
      queries={[prices, euPrices]}
      emptyMessage={`No ${fuel.name.toLowerCase()} price has been reported.`}
      skeletonHeight={316}
      getResult={getResult}
      getFooter={({ newest }) => `Week of ${formatRecentDate(newest.weekDate, time)} · with taxes`}
      getFigure={(trend) => describeFuelTrend(trend, area)}
      getTable={(trend) => tabulateFuelTrend(trend, area)}
    >
      {(trend) => (
        <>
          <ChartHeadline value={formatNumber(trend.newest.eurPerL, FUEL_DECIMALS)} unit="EUR/L" />
          <FuelChart trend={trend} area={area} />
        </>
      )}
    </DataCard>
  );
}
