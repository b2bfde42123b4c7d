import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { describeOwnPrice } from '../../../presenters/Prices/consumerPriceFigures';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { MISSING } from '../../../i18n/numberFormatter';
import { joinParts } from '../../../i18n/joinParts';
import { getOwnPrice, isTariffComplete } from '../../../../domain/planning/tariff';
import { useDayAheadPrices } from '../../../hooks/Prices/useDayAheadPrices';
import { ListRow } from '../../molecules/Common/ListRow';
import { ExplainSheet } from '../Sheet/ExplainSheet';
import { getQualifierLabel } from '../../../presenters/Common/qualifiers';
import { useSheet } from '../../../hooks/App/useSheet';

interface Props {
  context: PriceContext;
}

/** The running hour's price with the user's fees and VAT. A tap explains it. */
export const OwnPriceRow = memo(function OwnPriceRow({ context }: Props): ReactElement {
  const { prices, current, tariff } = useDayAheadPrices(context);
  const { isOpen, openSheet, closeSheet } = useSheet();
  const title = t`You pay now`;
  const hourPrice = current.price;
  const ownPrice = hourPrice && getOwnPrice(hourPrice.eurPerMWh, tariff);

  if (!hourPrice || !ownPrice) {
    const detail = isTariffComplete(tariff)
      ? t`No price for this hour.`
      : t`Enter both your fees and your VAT.`;
    return <ListRow title={title} value={MISSING} detail={detail} />;
  }

  const figure = describeOwnPrice(ownPrice, hourPrice, context);
  return (
    <>
      <ListRow
        title={title}
        value={joinParts(figure.headline, ...figure.qualifiers.map(getQualifierLabel))}
        icon="information-circle-outline"
        onPress={openSheet}
      />
      {isOpen && <ExplainSheet figure={figure} sourceIds={prices.sourceIds} onClose={closeSheet} />}
    </>
  );
});
