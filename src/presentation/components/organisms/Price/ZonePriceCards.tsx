import { useMemo, type ReactElement } from 'react';
import type { PriceRange } from '../../../../application/queries/energyQueries';
import type { BiddingZone, Country } from '../../../../domain/entities/Country';
import { useDayAheadPrices } from '../../../hooks/useDayAheadPrices';
import { useDeviceTime } from '../../../hooks/useDeviceTime';
import { usePreference } from '../../../hooks/usePreference';
import { WithheldPriceCard } from '../Summary/WithheldPriceCard';
import { CheapestTimeCard } from './CheapestTimeCard';
import { DayAheadCard } from './DayAheadCard';
import { HouseholdPriceCard } from './HouseholdPriceCard';
import { OwnPriceRow } from './OwnPriceRow';
import { PriceHistoryCard } from './PriceHistoryCard';
import { TariffRows } from './TariffRows';

interface Props {
  country: Country;
  zone: BiddingZone;
  range: PriceRange;
}

export function ZonePriceCards({ country, zone, range }: Props): ReactElement {
  const [unit] = usePreference('priceUnitFirst');
  const [tariffs] = usePreference('tariffs');
  const { timeZone } = useDeviceTime();
  const context = useMemo(
    () => ({ country, zone, unit, timeZone }),
    [country, zone, unit, timeZone],
  );
  const dayAhead = useDayAheadPrices(context);
  const cardProps = { dayAhead, context, tariff: tariffs[country.code] };
  const historyCard =
    range === 'current' ? null : <PriceHistoryCard range={range} context={context} />;

  if (dayAhead.prices.isWithheld) return historyCard ?? <WithheldPriceCard country={country} />;

  return (
    <>
      {historyCard ?? <DayAheadCard {...cardProps} />}
      <CheapestTimeCard {...cardProps} />
      <TariffRows country={country}>
        <OwnPriceRow {...cardProps} />
      </TariffRows>
      {country.isEU && <HouseholdPriceCard country={country} />}
    </>
  );
}
