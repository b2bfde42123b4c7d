import { t } from '@lingui/core/macro';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { TariffField, TariffForm } from '../../../hooks/Planning/useTariffForm';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { DecimalField } from '../../molecules/Prices/DecimalField';
import { Sheet } from '../Sheet/Sheet';
import { listTariffFields } from './tariffFields';
import { useFormatter } from '../../../hooks/App/useFormatter';

interface Props {
  form: TariffForm;
  focusedField: TariffField;
  onClose(): void;
}

/** Opens at full height, so that both fields and Save stay above the keyboard. */
export function TariffSheet({ form, focusedField, onClose }: Props): ReactElement {
  const fields = listTariffFields(useFormatter());
  // `autoFocus` would fire while the sheet is still off screen, and scroll its content away.
  const inputRef = useRef<TextInput>(null);

  function saveAndClose(slideAway: () => void): void {
    if (form.saveTariff()) slideAway();
  }

  function discardAndClose(slideAway: () => void): void {
    form.discardDrafts();
    slideAway();
  }

  return (
    <Sheet
      isFullHeight
      title={t`Your tariff`}
      onOpen={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      {(slideAway) => (
        <>
          {fields.map(({ field, label, unit, hint }) => (
            <DecimalField
              key={field}
              ref={field === focusedField ? inputRef : undefined}
              label={label}
              unit={unit}
              hint={hint}
              error={form.errors[field]}
              value={form.getText(field)}
              onChangeText={(text) => form.setText(field, text)}
              onSubmitEditing={() => saveAndClose(slideAway)}
            />
          ))}
          <ActionButton
            isPrimary
            title={t({ message: 'Save', comment: 'Button that stores the typed values' })}
            onPress={() => saveAndClose(slideAway)}
          />
          {fields.some(({ field }) => form.isUnsaved(field)) && (
            <ActionButton title={t`Discard changes`} onPress={() => discardAndClose(slideAway)} />
          )}
        </>
      )}
    </Sheet>
  );
}
