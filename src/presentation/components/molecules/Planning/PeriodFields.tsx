import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getPeriodPrefix, type PeriodDraft } from '../../../../domain/planning/tariffInput';
import type { TariffForm } from '../../../hooks/Planning/useTariffForm';
import { getFeeUnit } from '../../../presenters/Planning/tariffLabels';
import { AppText } from '../../atoms/Common/AppText';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { SegmentedControl } from '../Common/SegmentedControl';
import { FieldError, FormField, type FieldBinding } from './FormField';
import { TimeField } from './TimeField';

interface Props {
  form: TariffForm;
  index: number;
  onSubmit(): void;
}

export function PeriodFields({ form, index, onSubmit }: Props): ReactElement {
  const { periods, currency } = form.draft;
  const period = periods[index]!;
  const number = index + 1;
  const title = t({ message: `Period ${number}`, comment: 'Hours of the day with their own fee' });
  const getError = (name: keyof PeriodDraft): string | undefined =>
    form.getError(getPeriodPrefix(index) + name);
  const overlapError = getError('days');

  function changePeriod(changes: Partial<PeriodDraft>): void {
    form.changeDraft({
      periods: periods.map((other, otherIndex) =>
        otherIndex === index ? { ...other, ...changes } : other,
      ),
    });
  }

  const bindField = (name: Exclude<keyof PeriodDraft, 'days'>): FieldBinding => ({
    value: period[name],
    error: getError(name),
    onChangeText: (text) => changePeriod({ [name]: text }),
    onSubmitEditing: onSubmit,
  });

  return (
    <View style={styles.period}>
      <View style={layout.spreadRow}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <View style={layout.rowEndButton}>
          <IconButton
            icon="trash-outline"
            label={t`Remove period ${number}`}
            onPress={() =>
              form.changeDraft({ periods: periods.filter((_, otherIndex) => otherIndex !== index) })
            }
          />
        </View>
      </View>
      <View style={styles.times}>
        <View style={layout.fill}>
          <TimeField
            groupName={title}
            label={t({ message: 'From', context: 'time of day' })}
            {...bindField('startMinute')}
          />
        </View>
        <View style={layout.fill}>
          <TimeField
            groupName={title}
            label={t({ message: 'To', context: 'time of day' })}
            {...bindField('endMinute')}
          />
        </View>
      </View>
      <SegmentedControl<PeriodDraft['days']>
        label={title}
        options={[
          {
            value: 'all',
            title: t({ message: 'Daily', context: 'tariff', comment: 'Every day. Keep it short' }),
          },
          { value: 'weekdays', title: t({ message: 'Mon–Fri', comment: 'Keep it short' }) },
          { value: 'weekends', title: t({ message: 'Sat–Sun', comment: 'Keep it short' }) },
        ]}
        value={period.days}
        onChange={(days) => changePeriod({ days })}
        style={styles.days}
      />
      {overlapError !== undefined && <FieldError message={overlapError} />}
      <FormField
        groupName={title}
        label={t`Fees in these hours`}
        unit={getFeeUnit(currency)}
        {...bindField('fee')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  period: {
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palette.overlay,
    borderRadius: radii.row,
  },
  times: { flexDirection: 'row', gap: spacing.sm },
  days: { backgroundColor: palette.inset },
});
