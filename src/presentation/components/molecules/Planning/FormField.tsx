import { t } from '@lingui/core/macro';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { MAX_FONT_SCALES, textStyles } from '../../theme/typography';

const DEFAULT_MAX_LENGTH = 32;

/** Connects a field to its form. */
export interface FieldBinding {
  value: string;
  /** Replaces the hint. */
  error: string | undefined;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

export interface FormFieldProps
  extends FieldBinding, Pick<TextInputProps, 'onBlur' | 'inputMode' | 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Precedes the label for screen readers, where several fields share a label. */
  groupName?: string;
  unit?: string;
  hint?: string;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <AppText role="alert" variant="labelStrong" color={palette.textDanger}>
      {message}
    </AppText>
  );
}

/** A labelled text field, with the decimal keypad by default. */
export function FormField({
  label,
  groupName,
  unit,
  hint,
  error,
  ...inputProps
}: FormFieldProps): ReactElement {
  const hasError = error !== undefined;
  const labelWithUnit =
    unit === undefined
      ? label
      : t({ message: `${label} in ${unit}`, comment: 'A field and its unit: "VAT in %"' });

  return (
    <View style={styles.field}>
      <AppText variant="control">{label}</AppText>
      <View style={[layout.row, styles.box, hasError && styles.invalidBox]}>
        <TextInput
          inputMode="decimal"
          maxLength={DEFAULT_MAX_LENGTH}
          {...inputProps}
          aria-label={groupName === undefined ? labelWithUnit : `${groupName}: ${labelWithUnit}`}
          accessibilityHint={error ?? hint}
          enterKeyHint="done"
          submitBehavior="submit"
          keyboardAppearance="dark"
          autoCorrect={false}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALES.content}
          style={[textStyles.bodyStrong, styles.input]}
        />
        {unit !== undefined && (
          <AppText color={palette.textSoft} style={styles.unit}>
            {unit}
          </AppText>
        )}
      </View>
      {hasError && <FieldError message={error} />}
      {!hasError && hint !== undefined && <AppText variant="footnote">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    borderWidth: 1,
    borderColor: palette.grey,
    borderRadius: radii.row,
    backgroundColor: palette.inset,
  },
  invalidBox: { borderColor: palette.red },
  unit: { paddingRight: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
    color: palette.textStrong,
  },
});
