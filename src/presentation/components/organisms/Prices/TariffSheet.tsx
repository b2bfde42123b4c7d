import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { TariffField, TariffForm } from '../../../hooks/Planning/useTariffForm';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { DecimalField } from '../../molecules/Prices/DecimalField';
import { Sheet } from '../Sheet/Sheet';
import { TARIFF_FIELDS } from './tariffFields';

interface Props {
  form: TariffForm;
  focusedField: TariffField;
  onClose(): void;
}

/** Opens at full height, so that both fields and Save stay above the keyboard. */
export function TariffSheet({ form, focusedField, onClose }: Props): ReactElement {
  // `autoFocus` would fire while the sheet is still off screen, and scroll its content away.
  const inputRef = useRef<TextInput>(null);

  function saveAndClose(): void {
    if (form.saveTariff()) onClose();
  }

  function discardAndClose(): void {
    form.discardDrafts();
    onClose();
  }

  return (
    <Sheet
      isFullHeight
      title="Your tariff"
      onOpen={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      {TARIFF_FIELDS.map(({ field, label, unit, hint }) => (
        <DecimalField
          key={field}
          ref={field === focusedField ? inputRef : undefined}
          label={label}
          unit={unit}
          hint={hint}
          error={form.errors[field]}
          value={form.getText(field)}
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
