import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { DraftForm } from '../../../hooks/Planning/useDraftForm';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { palette } from '../../theme/palette';

interface Props {
  form: Pick<DraftForm<unknown>, 'isUnsaved' | 'hasErrors' | 'saveDraft' | 'discardDraft'>;
  /** Called after a successful save and after discarding. */
  onDone(): void;
}

export function FormActions({ form, onDone }: Props): ReactElement {
  function discardChanges(): void {
    form.discardDraft();
    onDone();
  }

  return (
    <>
      {form.hasErrors && (
        <AppText variant="label" color={palette.textDanger}>
          {t`Not saved. Check the marked fields above.`}
        </AppText>
      )}
      <ActionButton
        isPrimary
        title={t({ message: 'Save', comment: 'Button that stores the typed values' })}
        onPress={() => form.saveDraft() && onDone()}
      />
      {form.isUnsaved && <ActionButton title={t`Discard changes`} onPress={discardChanges} />}
    </>
  );
}
