import omit from 'lodash/omit';
import type { Conversion } from '../../../domain/money/conversion';
import type { Currency } from '../../../domain/money/currencies';
import type { Tariff } from '../../../domain/planning/tariff';
import { parseTariff, type TariffDraft } from '../../../domain/planning/tariffInput';
import { convertTariffDraft, toTariffDraft } from '../../presenters/Planning/drafts';
import { useMarketDate } from '../App/useMarketDate';
import { usePreference } from '../Preferences/usePreference';
import { useMoney } from '../Prices/useMoney';
import { useDraftForm, type DraftForm } from './useDraftForm';

export interface TariffForm extends DraftForm<TariffDraft> {
  tariff: Tariff | undefined;
  /** Two where a tariff in euro cents can be changed to the user's own money. */
  currencies: Currency[];
  /** Converts the typed fees. */
  changeCurrency(currency: Currency): void;
  removeTariff(): void;
}

function listCurrencies(tariff: Tariff | undefined, { currency }: Conversion): Currency[] {
  return tariff?.currency === 'EUR' && currency !== 'EUR' ? ['EUR', currency] : [];
}

/** The tariff saved for a country, and the text typed for it since. */
export function useTariffForm(countryCode: string): TariffForm {
  const [tariffs, setTariffs] = usePreference('tariffs');
  const { formatter } = useMoney(countryCode, useMarketDate());
  const tariff = tariffs[countryCode];
  const form = useDraftForm({
    key: countryCode,
    savedDraft: toTariffDraft(tariff, formatter),
    parseDraft: parseTariff,
    onSave: (newTariff) => setTariffs((current) => ({ ...current, [countryCode]: newTariff })),
  });

  return {
    ...form,
    tariff,
    currencies: listCurrencies(tariff, formatter.conversion),
    changeCurrency: (currency) =>
      form.changeDraft(convertTariffDraft(form.draft, currency, formatter)),
    removeTariff(): void {
      setTariffs((current) => omit(current, countryCode));
      form.discardDraft();
    },
  };
}
