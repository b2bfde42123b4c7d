import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Tariff } from '../../../domain/preferences/Preferences';
import { tariffInputSchema } from '../../../domain/planning/tariff';
import { usePreference } from '../Preferences/usePreference';

export type TariffField = keyof Tariff;

type FieldTexts = Partial<Record<TariffField, string>>;

export interface TariffForm {
  tariff: Tariff | undefined;
  errors: FieldTexts;
  /** The typed text, or else the saved value. */
  getText(field: TariffField): string;
  isUnsaved(field: TariffField): boolean;
  setText(field: TariffField, text: string): void;
  /** Saves both fields and returns true, or sets `errors` and keeps the saved values. */
  saveTariff(): boolean;
  discardDrafts(): void;
}

/** The fees and VAT saved for a country, and the text typed for them since. */
export function useTariffForm(countryCode: string): TariffForm {
  const [tariffs, setTariffs] = usePreference('tariffs');
  const [drafts, setDrafts] = useState<FieldTexts>({});
  const [errors, setErrors] = useState<FieldTexts>({});
  const tariff = tariffs[countryCode];
  const getSavedText = (field: TariffField): string => String(tariff?.[field] ?? '');
  const getText = (field: TariffField): string => drafts[field] ?? getSavedText(field);

  function discardDrafts(): void {
    setDrafts({});
    setErrors({});
  }

  function saveTariff(): boolean {
    const fees = tariffInputSchema.safeParse(getText('feesCtPerKWh'));
    const vat = tariffInputSchema.safeParse(getText('vatPct'));
    if (fees.success && vat.success) {
      setTariffs({ ...tariffs, [countryCode]: { feesCtPerKWh: fees.data, vatPct: vat.data } });
      discardDrafts();
      return true;
    }

    const messages = {
      feesCtPerKWh: fees.error?.issues[0]?.message,
      vatPct: vat.error?.issues[0]?.message,
    };
    setErrors(messages);
    AccessibilityInfo.announceForAccessibility(
      `Not saved. ${messages.feesCtPerKWh ?? messages.vatPct}`,
    );
    return false;
  }

  return {
    tariff,
    errors,
    getText,
    isUnsaved: (field) => getText(field) !== getSavedText(field),
    setText(field, text): void {
      setDrafts((current) => ({ ...current, [field]: text }));
      setErrors((current) => ({ ...current, [field]: undefined }));
    },
    saveTariff,
    discardDrafts,
  };
}
