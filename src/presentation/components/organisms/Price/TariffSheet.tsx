import type { ReactElement } from 'react';
import type { TariffField, TariffForm } from '../../../hooks/useTariffForm';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { DecimalField } from '../../molecules/Price/DecimalField';
import { Sheet } from '../Sheet/Sheet';
import { TARIFF_FIELDS } from './tariffFields';

interface Props {
  form: TariffForm;
  focusedField: TariffField;
  onClose(): void;
}

/** Opens at full height, so that both fields and Save stay above the keyboard. */
export function TariffSheet({ form, focusedField, onClose }: Props): ReactElement {
  function saveAndClose(): void {
    if (form.saveTariff()) onClose();
  }

  function discardAndClose(): void {
    form.discardDrafts();
    onClose();
  }

  return (
    <Sheet isFullHeight title="Your tariff" onClose={onClose}>
      {TARIFF_FIELDS.map(({ field, label, unit, hint }) => (
        <DecimalField
          key={field}
          label={label}
          unit={unit}
          hint={hint}
          error={form.errors[field]}
          value={form.getText(field)}
          autoFocus={field === focusedField}
          onChangeText={(text) => form.setText(field, text)}
          onSubmitEditing={saveAndClose}
        />
      ))}
      <ActionButton isPrimary title="Save" onPress={saveAndClose} />
      {TARIFF_FIELDS.some(({ field }) => form.isUnsaved(field)) && (
        <ActionButton title="Discard changes" onPress={discardAndClose} />
      )}
    </Sheet>
  );
}
