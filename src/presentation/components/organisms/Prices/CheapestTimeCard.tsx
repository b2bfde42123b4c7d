import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { describeCheapestWindow } from '../../../presenters/Prices/consumerPriceFigures';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { getOwnPrice } from '../../../../domain/planning/tariff';
import { useDayAheadPrices } from '../../../hooks/Prices/useDayAheadPrices';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { AppText } from '../../atoms/Common/AppText';
import { CheapestTime } from '../../molecules/Prices/CheapestTime';
import { HourStepper } from '../../molecules/Prices/HourStepper';
import { DataCard } from '../Card/DataCard';

interface Props {
  context: PriceContext;
}

export const CheapestTimeCard = memo(function CheapestTimeCard({ context }: Props): ReactElement {
  const { prices, intervals, cheapest, tariff } = useDayAheadPrices(context);
  const [chargeHours, setChargeHours] = usePreference('chargeHours');
  const { nowMs } = useDeviceTime();
  const ownPrice = cheapest && getOwnPrice(cheapest.price.eurPerMWh, tariff);

  return (
    <DataCard
      id="cheapest-time-ahead"
      isLead
      title={t`Cheapest time ahead`}
      queries={[prices]}
      emptyMessage={t`No prices are known for the hours ahead.`}
      skeletonHeight={138}
      getResult={() => intervals.findLast(({ endMs }) => endMs > nowMs) ?? null}
      getFooter={({ endMs }) => {
        const time = context.formatter.formatRecentInstant(endMs, nowMs);
        return t`Wholesale prices to ${time}`;
      }}
      hasFigure={() => cheapest !== null}
      getFigure={() => cheapest && describeCheapestWindow(cheapest, ownPrice, context)}
    >
      {() => (
        <>
          {cheapest ? (
            <CheapestTime cheapest={cheapest} ownPrice={ownPrice} nowMs={nowMs} />
          ) : (
            <AppText variant="paragraph">
              {t`The known prices do not cover that long a stretch. The next day’s appear at about 13:00 Central European time.`}
            </AppText>
          )}
          <HourStepper hourCount={chargeHours} onChange={setChargeHours} />
        </>
      )}
    </DataCard>
  );
});
