import { t } from '@lingui/core/macro';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { useTariffForm, type TariffField } from '../../../hooks/Planning/useTariffForm';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { listTariffFields } from './tariffFields';
import { TariffSheet } from './TariffSheet';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import { useSheet } from '../../../hooks/App/useSheet';

interface Props {
  country: Country;
  /** One more row, such as the resulting price. */
  children?: ReactNode;
}

function CountryTariffRows({ country, children }: Props): ReactElement {
  const form = useTariffForm(country.code);
  const formatter = useFormatter();
  const { isOpen, openSheet, closeSheet } = useSheet();
  const [focusedField, setFocusedField] = useState<TariffField>('feesCtPerKWh');
  const area = getAreaName(country.code);

  function editField(field: TariffField): void {
    setFocusedField(field);
    openSheet();
  }

  return (
    <>
      <RowGroup
        title={t`${area}: your tariff`}
        footnote={t`For tariffs that follow the exchange price. Both figures are on your bill and stay on this phone.`}
      >
        {listTariffFields(formatter).map(({ field, label, formatValue }) => {
          const value = form.tariff?.[field] ?? null;
          return (
            <ListRow
              key={field}
              title={label}
              value={
                value === null
                  ? t({ message: 'Not set', comment: 'The user has entered no value' })
                  : formatValue(value)
              }
              detail={
                form.isUnsaved(field)
                  ? t`Your change is not saved yet. Tap to finish it.`
                  : undefined
              }
              icon="chevron-forward"
              onPress={() => editField(field)}
            />
          );
        })}
        {children}
      </RowGroup>
      {isOpen && <TariffSheet form={form} focusedField={focusedField} onClose={closeSheet} />}
    </>
  );
}

/** The user's fees and VAT for one country, with their editor. Typed text outlives the editor. */
export function TariffRows(props: Props): ReactElement {
  // The key keeps one country's typed text from being saved for another.
  return <CountryTariffRows key={props.country.code} {...props} />;
}
