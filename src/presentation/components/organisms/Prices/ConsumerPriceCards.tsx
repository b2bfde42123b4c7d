import type { ReactElement } from 'react';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { useDayAheadPrices } from '../../../hooks/Prices/useDayAheadPrices';
import { CheapestTimeCard } from './CheapestTimeCard';
import { HouseholdPriceCard } from './HouseholdPriceCard';
import { OwnPriceRow } from './OwnPriceRow';
import { TariffRows } from './TariffRows';

interface Props {
  context: PriceContext;
}

/** What the exchange price means for a household. Empty where that price is withheld. */
export function ConsumerPriceCards({ context }: Props): ReactElement | null {
  const dayAhead = useDayAheadPrices(context);
  const { country } = context;
  if (dayAhead.prices.isWithheld) return null;

  return (
    <>
      <CheapestTimeCard dayAhead={dayAhead} context={context} />
      <TariffRows country={country}>
        <OwnPriceRow dayAhead={dayAhead} context={context} />
      </TariffRows>
      {country.isEU && <HouseholdPriceCard country={country} />}
    </>
  );
}
