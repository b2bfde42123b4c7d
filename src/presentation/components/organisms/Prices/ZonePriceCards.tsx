import { memo, useMemo, type ReactElement } from 'react';
import type { PriceRange } from '../../../../application/queries/prices';
import type { BiddingZone, Country } from '../../../../domain/places/Country';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { ConsumerPriceCards } from './ConsumerPriceCards';
import { DayAheadCard } from './DayAheadCard';
import { PriceHistoryCard } from './PriceHistoryCard';

interface Props {
  country: Country;
  zone: BiddingZone;
  range: PriceRange;
}

export const ZonePriceCards = memo(function ZonePriceCards({
  country,
  zone,
  range,
}: Props): ReactElement {
  const [unit] = usePreference('priceUnitFirst');
  const { timeZone } = useDeviceTime();
  const context = useMemo(
    () => ({ country, zone, unit, timeZone }),
    [country, zone, unit, timeZone],
  );
  // A range switch renders only the chart.
  const consumerCards = useMemo(() => <ConsumerPriceCards context={context} />, [context]);

  return (
    <>
      {range === 'current' ? (
        <DayAheadCard context={context} />
      ) : (
        <PriceHistoryCard range={range} context={context} />
      )}
      {consumerCards}
    </>
  );
});
