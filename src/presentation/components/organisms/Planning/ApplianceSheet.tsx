import { t } from '@lingui/core/macro';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import type { Appliance } from '../../../../domain/planning/Appliance';
import {
  MAX_APPLIANCE_NAME_LENGTH,
  type ApplianceDraft,
} from '../../../../domain/planning/applianceInput';
import { useAppliances } from '../../../hooks/Planning/useAppliances';
import type { DraftForm } from '../../../hooks/Planning/useDraftForm';
import { getApplianceName, getReadyByLabel } from '../../../presenters/Planning/applianceLabels';
import { SegmentedControl } from '../../molecules/Common/SegmentedControl';
import { DeleteButton } from '../../molecules/Planning/DeleteButton';
import { FormActions } from '../../molecules/Planning/FormActions';
import {
  FormField,
  type FieldBinding,
  type FormFieldProps,
} from '../../molecules/Planning/FormField';
import { TimeField } from '../../molecules/Planning/TimeField';
import { palette } from '../../theme/palette';
import { Sheet } from '../Sheet/Sheet';

export type ApplianceField = Exclude<keyof ApplianceDraft, 'drawKind'>;

interface Props {
  /** Null for a new one. */
  appliance: Appliance | null;
  form: DraftForm<ApplianceDraft>;
  focusedField: ApplianceField;
  onClose(): void;
}

export function ApplianceSheet({ appliance, form, focusedField, onClose }: Props): ReactElement {
  const { appliances, deleteAppliance } = useAppliances();
  // `autoFocus` would fire while the sheet is still off screen, and scroll its content away.
  const inputRef = useRef<TextInput>(null);
  const durationLabel = t({ message: 'Running time', comment: 'How long an appliance runs' });
  const powerLabel = t({
    message: 'Power',
    context: 'kilowatts',
    comment: 'What an appliance draws',
  });

  function renderForm(slideAway: () => void): ReactElement {
    const bindField = (
      name: ApplianceField,
      errorName: string = name,
    ): FieldBinding & Pick<FormFieldProps, 'ref'> => ({
      ref: name === focusedField ? inputRef : undefined,
      value: form.draft[name],
      error: form.getError(errorName),
      onChangeText: (text) => form.changeDraft({ [name]: text }),
      onSubmitEditing: () => form.saveDraft() && slideAway(),
    });

    return (
      <>
        <FormField
          label={t({ message: 'Name', comment: 'Of an appliance' })}
          inputMode="text"
          maxLength={MAX_APPLIANCE_NAME_LENGTH}
          {...bindField('name')}
        />
        <TimeField
          label={getReadyByLabel()}
          hint={t`Such as 7 or 0730. Leave it empty if any time will do.`}
          {...bindField('readyByMinute')}
        />
        <FormField label={t`Energy for one run`} unit="kWh" {...bindField('energyKWh')} />
        <SegmentedControl<ApplianceDraft['drawKind']>
          label={t`What you know about it`}
          options={[
            { value: 'duration', title: durationLabel },
            { value: 'power', title: powerLabel },
          ]}
          value={form.draft.drawKind}
          onChange={(drawKind) => form.changeDraft({ drawKind })}
          style={styles.choice}
        />
        {form.draft.drawKind === 'power' ? (
          <FormField label={powerLabel} unit="kW" {...bindField('power', 'draw')} />
        ) : (
          <FormField label={durationLabel} unit="h" {...bindField('duration', 'draw')} />
        )}
        <FormActions form={form} onDone={slideAway} />
        {appliance && appliances.length > 1 && (
          <DeleteButton
            title={t`Delete this appliance`}
            onConfirm={() => {
              form.discardDraft();
              deleteAppliance(appliance.id);
              slideAway();
            }}
          />
        )}
      </>
    );
  }

  return (
    <Sheet
      isFullHeight
      title={appliance ? getApplianceName(appliance) : t`New appliance`}
      onOpen={() => inputRef.current?.focus()}
      onClose={onClose}
    >
      {renderForm}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { backgroundColor: palette.inset },
});
