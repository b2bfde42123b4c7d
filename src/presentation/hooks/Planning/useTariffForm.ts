import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { Tariff } from '../../../domain/preferences/Preferences';
import { tariffInputSchema, type TariffInputError } from '../../../domain/planning/tariff';
import { usePreference } from '../Preferences/usePreference';
import type { ZodError } from 'zod';
import { countDecimals } from '../../../domain/shared/decimal';
import { formatTariffError } from '../../presenters/Prices/tariffErrors';
import { useFormatter } from '../App/useFormatter';
import { announceText } from '../../announcements';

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
  const formatter = useFormatter();
  const [drafts, setDrafts] = useState<FieldTexts>({});
  const [errors, setErrors] = useState<FieldTexts>({});
  const tariff = tariffs[countryCode];
  const getText = (field: TariffField): string => drafts[field] ?? getSavedText(field);

  function getSavedText(field: TariffField): string {
    const value = tariff?.[field] ?? null;
    return value === null ? '' : formatter.formatNumber(value, countDecimals(value));
  }

  function formatError(error: ZodError | undefined): string | undefined {
    return error && formatTariffError(error.issues[0]!.message as TariffInputError, formatter);
  }

  function discardDrafts(): void {
    setDrafts({});
    setErrors({});
  }

  function saveTariff(): boolean {
    const fees = tariffInputSchema.safeParse(getText('feesCtPerKWh'));
    const vat = tariffInputSchema.safeParse(getText('vatPct'));
    if (fees.success && vat.success) {
      const newTariff = { feesCtPerKWh: fees.data, vatPct: vat.data };
      setTariffs((current) => ({ ...current, [countryCode]: newTariff }));
      discardDrafts();
      return true;
    }

    const messages = { feesCtPerKWh: formatError(fees.error), vatPct: formatError(vat.error) };
    const reason = (messages.feesCtPerKWh ?? messages.vatPct)!;
    setErrors(messages);
    announceText(t({ message: `Not saved. ${reason}`, comment: '{reason} is a whole sentence' }));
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
