import { t } from '@lingui/core/macro';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { MAX_TARIFF_PERIODS } from '../../../../domain/planning/tariff';
import type { PeriodDraft } from '../../../../domain/planning/tariffInput';
import type { TariffForm } from '../../../hooks/Planning/useTariffForm';
import { getFeeUnit } from '../../../presenters/Planning/tariffLabels';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { SegmentedControl } from '../../molecules/Common/SegmentedControl';
import { DeleteButton } from '../../molecules/Planning/DeleteButton';
import { FormActions } from '../../molecules/Planning/FormActions';
import { FormField, type FieldBinding } from '../../molecules/Planning/FormField';
import { PeriodFields } from '../../molecules/Planning/PeriodFields';
import { palette } from '../../theme/palette';
import { Sheet } from '../Sheet/Sheet';

interface Props {
  area: string;
  form: TariffForm;
  onClose(): void;
}

const EMPTY_PERIOD: PeriodDraft = { startMinute: '', endMinute: '', days: 'all', fee: '' };

/** Opens at full height, so that the first fields stay above the keyboard. */
export function TariffSheet({ area, form, onClose }: Props): ReactElement {
  const { currency, periods } = form.draft;
  // `autoFocus` would fire while the sheet is still off screen, and scroll its content away.
  const inputRef = useRef<TextInput>(null);

  function renderForm(slideAway: () => void): ReactElement {
    function saveAndClose(): void {
      if (form.saveDraft()) slideAway();
    }
    const bindField = (name: 'baseFee' | 'vatPct'): FieldBinding => ({
      value: form.draft[name],
      error: form.getError(name),
      onChangeText: (text) => form.changeDraft({ [name]: text }),
      onSubmitEditing: saveAndClose,
    });

    return (
      <>
        <AppText variant="footnote">
          {t`For tariffs that follow the exchange price. The figures are on your bill and stay on this phone.`}
        </AppText>
        {form.currencies.length > 0 && (
          <SegmentedControl
            label={t`Currency`}
            options={form.currencies.map((value) => ({ value, title: getFeeUnit(value) }))}
            value={currency}
            onChange={form.changeCurrency}
            style={styles.choice}
          />
        )}
        <FormField
          ref={inputRef}
          label={t`Fees and levies`}
          unit={getFeeUnit(currency)}
          hint={t`Grid fees, levies and margin together, before VAT.`}
          {...bindField('baseFee')}
        />
        <FormField
          label={t({ message: 'VAT', comment: 'Value added tax' })}
          unit="%"
          hint={t`Enter 0 if you pay none.`}
          {...bindField('vatPct')}
        />
        {periods.map((_, index) => (
          <PeriodFields key={index} form={form} index={index} onSubmit={saveAndClose} />
        ))}
        {periods.length > 0 && (
          <AppText variant="footnote">
            {t`In a period’s hours, its fees replace those at the top. Type times such as 6 or 1730, on the country’s own clock.`}
          </AppText>
        )}
        {periods.length < MAX_TARIFF_PERIODS && (
          <ActionButton
            icon="add"
            title={t`Add fees by time of day`}
            onPress={() => form.changeDraft({ periods: [...periods, EMPTY_PERIOD] })}
          />
        )}
        <FormActions form={form} onDone={slideAway} />
        {form.tariff && (
          <DeleteButton
            title={t`Delete this tariff`}
            onConfirm={() => {
              form.removeTariff();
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
      title={t`${area}: your tariff`}
      onOpen={() => form.draft.baseFee === '' && inputRef.current?.focus()}
      onClose={onClose}
    >
      {renderForm}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { backgroundColor: palette.inset },
});
