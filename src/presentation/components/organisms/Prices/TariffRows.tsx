import { useState, type ReactElement, type ReactNode } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { getAreaPhrase } from '../../../../domain/places/areas';
import { useTariffForm, type TariffField } from '../../../hooks/Planning/useTariffForm';
import { ListRow } from '../../molecules/Common/ListRow';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { TARIFF_FIELDS } from './tariffFields';
import { TariffSheet } from './TariffSheet';

interface Props {
  country: Country;
  /** One more row, such as the resulting price. */
  children?: ReactNode;
}

function CountryTariffRows({ country, children }: Props): ReactElement {
  const form = useTariffForm(country.code);
  const [editedField, setEditedField] = useState<TariffField | null>(null);

  return (
    <>
      <RowGroup
        title={`Your tariff in ${getAreaPhrase(country.code)}`}
        footnote="For tariffs that follow the exchange price. Both figures are on your bill and stay on this phone."
      >
        {TARIFF_FIELDS.map(({ field, label, formatValue }) => {
          const value = form.tariff?.[field] ?? null;
          return (
            <ListRow
              key={field}
              title={label}
              value={value === null ? 'Not set' : formatValue(value)}
              detail={
                form.isUnsaved(field)
                  ? 'Your change is not saved yet. Tap to finish it.'
                  : undefined
              }
              icon="chevron-forward"
              onPress={() => setEditedField(field)}
            />
          );
        })}
        {children}
      </RowGroup>
      {editedField && (
        <TariffSheet form={form} focusedField={editedField} onClose={() => setEditedField(null)} />
      )}
    </>
  );
}

/** The user's fees and VAT for one country, with their editor. Typed text outlives the editor. */
export function TariffRows(props: Props): ReactElement {
  // The key keeps one country's typed text from being saved for another.
  return <CountryTariffRows key={props.country.code} {...props} />;
}
