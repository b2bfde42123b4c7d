import { createApplianceId, type Appliance } from '../../../domain/planning/Appliance';
import { parseAppliance, type ApplianceDraft } from '../../../domain/planning/applianceInput';
import { getApplianceName } from '../../presenters/Planning/applianceLabels';
import { toApplianceDraft } from '../../presenters/Planning/drafts';
import { useFormatter } from '../App/useFormatter';
import { useAppliances } from './useAppliances';
import { useDraftForm, type DraftForm } from './useDraftForm';

/** Edits `appliance`, or a new one for null. */
export function useApplianceForm(appliance: Appliance | null): DraftForm<ApplianceDraft> {
  const { appliances, saveAppliance } = useAppliances();
  const id = appliance?.id ?? createApplianceId(appliances);
  const otherNames = appliances.filter((other) => other.id !== id).map(getApplianceName);

  return useDraftForm({
    key: id,
    savedDraft: toApplianceDraft(appliance, useFormatter()),
    parseDraft: (draft) => parseAppliance(draft, otherNames),
    onSave(values): void {
      const isNameUnchanged = appliance && values.name === getApplianceName(appliance);
      saveAppliance({ id, ...values, name: isNameUnchanged ? appliance.name : values.name });
    },
  });
}
