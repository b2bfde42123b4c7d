import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { findConversion } from '../../../../domain/money/conversion';
import type { Country } from '../../../../domain/places/Country';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useMarketDate } from '../../../hooks/App/useMarketDate';
import { useSheet } from '../../../hooks/App/useSheet';
import { useTariffForm } from '../../../hooks/Planning/useTariffForm';
import { useRates } from '../../../hooks/Prices/useMoney';
import { getAreaName } from '../../../i18n/placeNames';
import { getUnsavedMessage } from '../../../presenters/Planning/inputErrors';
import { formatTariffSummary } from '../../../presenters/Planning/tariffLabels';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { TariffSheet } from './TariffSheet';

interface Props {
  country: Country;
}

/** The user's fees and VAT for one country, with their editor. */
export function TariffRow({ country }: Props): ReactElement {
  const form = useTariffForm(country.code);
  const formatter = useFormatter();
  const { isOpen, openSheet, closeSheet } = useSheet();
  const currency = form.tariff?.currency ?? 'EUR';
  const hasRate = findConversion(useRates(currency).rows, currency, useMarketDate()) !== null;

  return (
    <>
      <RowGroup
        footnote={
          hasRate
            ? undefined
            : t`Your tariff is not applied until a recent exchange rate has loaded.`
        }
      >
        <ListRow
          title={t`Your tariff`}
          detail={
            form.isUnsaved ? getUnsavedMessage() : formatTariffSummary(form.tariff, formatter)
          }
          icon="chevron-forward"
          onPress={openSheet}
        />
      </RowGroup>
      {isOpen && <TariffSheet area={getAreaName(country.code)} form={form} onClose={closeSheet} />}
    </>
  );
}
