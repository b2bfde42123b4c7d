import { useState, type ReactElement } from 'react';
import { describeOwnPrice } from '../../../presenters/Prices/consumerPriceFigures';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { MISSING } from '../../../i18n/numberFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getOwnPrice, isTariffComplete } from '../../../../domain/planning/tariff';
import type { DayAheadPrices } from '../../../hooks/Prices/useDayAheadPrices';
import { ListRow } from '../../molecules/Common/ListRow';
import { ExplainSheet } from '../Sheet/ExplainSheet';

interface Props {
  dayAhead: DayAheadPrices;
  context: PriceContext;
}

const TITLE = 'You pay now';

/** The running hour's price with the user's fees and VAT. A tap explains it. */
export function OwnPriceRow({
  dayAhead: { prices, current, tariff },
  context,
}: Props): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  const hourPrice = current.price;
  const ownPrice = hourPrice && getOwnPrice(hourPrice.eurPerMWh, tariff);

  if (!hourPrice || !ownPrice) {
    const detail = isTariffComplete(tariff)
      ? 'No price for this hour.'
      : 'Enter both your fees and your VAT.';
    return <ListRow title={TITLE} value={MISSING} detail={detail} />;
  }

  const figure = describeOwnPrice(ownPrice, hourPrice, context);
  return (
    <>
      <ListRow
        title={TITLE}
        value={joinParts(figure.headline, ...figure.qualifiers)}
        icon="information-circle-outline"
        onPress={() => setIsExplained(true)}
      />
      {isExplained && (
        <ExplainSheet
          figure={figure}
          sourceIds={prices.sourceIds}
          onClose={() => setIsExplained(false)}
        />
      )}
    </>
  );
}
