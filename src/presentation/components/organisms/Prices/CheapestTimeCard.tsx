import type { ReactElement } from 'react';
import { describeCheapestWindow } from '../../../presenters/Prices/consumerPriceFigures';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { formatRecentInstant } from '../../../../domain/format/times';
import { getOwnPrice } from '../../../../domain/planning/tariff';
import type { DayAheadPrices } from '../../../hooks/Prices/useDayAheadPrices';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { AppText } from '../../atoms/Common/AppText';
import { CheapestTime } from '../../molecules/Prices/CheapestTime';
import { HourStepper } from '../../molecules/Prices/HourStepper';
import { DataCard } from '../Card/DataCard';

interface Props {
  dayAhead: DayAheadPrices;
  context: PriceContext;
}

export function CheapestTimeCard({
  dayAhead: { prices, intervals, cheapest, tariff },
  context,
}: Props): ReactElement {
  const [chargeHours, setChargeHours] = usePreference('chargeHours');
  const time = useDeviceTime();
  const ownPrice = cheapest && getOwnPrice(cheapest.price.eurPerMWh, tariff);

  return (
    <DataCard
      id="cheapest-time-ahead"
      isLead
      title="Cheapest time ahead"
      queries={[prices]}
      emptyMessage="No prices are known for the hours ahead."
      skeletonHeight={138}
      getResult={() => intervals.findLast(({ endMs }) => endMs > time.nowMs) ?? null}
      getFooter={({ endMs }) => `Wholesale prices to ${formatRecentInstant(endMs, time)}`}
      getFigure={() => cheapest && describeCheapestWindow(cheapest, ownPrice, context)}
    >
      {() => (
        <>
          {cheapest ? (
            <CheapestTime cheapest={cheapest} ownPrice={ownPrice} unit={context.unit} time={time} />
          ) : (
            <AppText variant="paragraph">
              The known prices do not cover that long a stretch. The next day’s appear at about
              13:00 Central European time.
            </AppText>
          )}
          <HourStepper hourCount={chargeHours} onChange={setChargeHours} />
        </>
      )}
    </DataCard>
  );
}
