import { useCallback, type ReactElement } from 'react';
import { createFuelQuery } from '../../../../application/queries/fuel';
import { FUEL_DECIMALS, type Fuel } from '../../../../domain/fuel/fuel';
import { getFuelTrend, type FuelRange } from '../../../../domain/fuel/fuelTrend';
import { EU_AREA } from '../../../../domain/places/areas';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useQuery } from '../../../hooks/Query/useQuery';
import { translate } from '../../../i18n/translate';
import {
  formatFuelFooter,
  FUEL_MESSAGES,
  FUEL_UNIT,
  getFuelName,
} from '../../../presenters/Fuel/fuelLabels';
import { describeFuelTrend, tabulateFuelTrend } from '../../../presenters/Fuel/fuelTrendFigures';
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
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  const getResult = useCallback(
    () => getFuelTrend(prices.rows, euPrices.rows, fuel, range),
    [prices.rows, euPrices.rows, fuel, range],
  );

  return (
    <DataCard
      id={fuel.id}
      title={getFuelName(fuel.id)}
      queries={[prices, euPrices]}
      emptyMessage={translate(FUEL_MESSAGES[fuel.id].empty)}
      skeletonHeight={316}
      getResult={getResult}
      getFooter={({ newest }) => formatFuelFooter(area, newest.weekDate, nowMs, formatter)}
      getFigure={(trend) => describeFuelTrend(trend, area, formatter)}
      getTable={(trend) => tabulateFuelTrend(trend, area, formatter)}
    >
      {(trend) => (
        <>
          <ChartHeadline
            value={formatter.formatNumber(trend.newest.eurPerL, FUEL_DECIMALS)}
            unit={FUEL_UNIT}
          />
          <FuelChart trend={trend} area={area} />
        </>
      )}
    </DataCard>
  );
}
