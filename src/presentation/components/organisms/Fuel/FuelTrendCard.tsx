import { useCallback, type ReactElement } from 'react';
import { createFuelQuery } from '../../../../application/queries/fuel';
import { listWeeklyPrices, type Fuel } from '../../../../domain/fuel/fuel';
import { getFuelTrend, type FuelRange, type FuelTrend } from '../../../../domain/fuel/fuelTrend';
import { EU_AREA } from '../../../../domain/places/areas';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useQuery } from '../../../hooks/Query/useQuery';
import { translate } from '../../../i18n/translate';
import {
  formatFuelFooter,
  FUEL_MESSAGES,
  formatFuelPrice,
  getFuelName,
} from '../../../presenters/Fuel/fuelLabels';
import { describeFuelTrend, tabulateFuelTrend } from '../../../presenters/Fuel/fuelTrendFigures';
import { ChartHeadline } from '../../molecules/Chart/ChartHeadline';
import { FuelChart } from '../../molecules/Fuel/FuelChart';
import { DataCard } from '../Card/DataCard';
import { listRateQueries, useMoney } from '../../../hooks/Prices/useMoney';
import type { Formatter } from '../../../i18n/Formatter';
import { formatPumpPrice, getPumpUnit } from '../../../presenters/Fuel/pumpPrices';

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
  const money = useMoney(area, listWeeklyPrices(prices.rows, fuel).at(-1)?.weekDate);

  /** The chart stays in euros, whatever the currency of `headlineFormatter`. */
  function renderTrend(trend: FuelTrend, headlineFormatter: Formatter): ReactElement {
    const { eurPerL } = trend.newest;
    const isConverted = headlineFormatter.conversion.currency !== 'EUR';
    return (
      <>
        <ChartHeadline
          value={formatPumpPrice(eurPerL, headlineFormatter)}
          unit={getPumpUnit(headlineFormatter).label}
          caption={isConverted ? formatFuelPrice(eurPerL, formatter) : undefined}
        />
        <FuelChart
          trend={trend}
          area={area}
          pumpFormatter={headlineFormatter}
          rates={money.rates.rows}
        />
      </>
    );
  }

  return (
    <DataCard
      id={fuel.id}
      title={getFuelName(fuel.id)}
      queries={[prices, euPrices, ...listRateQueries(money)]}
      exportSourceIds={prices.sourceIds}
      emptyMessage={translate(FUEL_MESSAGES[fuel.id].empty)}
      skeletonHeight={316}
      getResult={getResult}
      getFooter={({ newest }) => formatFuelFooter(area, newest.weekDate, nowMs, formatter)}
      getFigure={(trend) => describeFuelTrend(trend, area, money.formatter)}
      getPrintHeadline={(trend) => describeFuelTrend(trend, area, formatter)}
      renderImage={(trend) => renderTrend(trend, formatter)}
      getTable={(trend) => tabulateFuelTrend(trend, area, formatter)}
    >
      {(trend) => renderTrend(trend, money.formatter)}
    </DataCard>
  );
}
