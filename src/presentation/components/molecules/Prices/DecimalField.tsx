import { t } from '@lingui/core/macro';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { MAX_FONT_SCALES, textStyles } from '../../theme/typography';

interface Props extends Pick<TextInputProps, 'value' | 'onChangeText' | 'onSubmitEditing'> {
  ref?: Ref<TextInput>;
  label: string;
  unit: string;
  hint: string;
  /** Replaces the hint. */
  error?: string;
}

export function DecimalField({ label, unit, hint, error, ...inputProps }: Props): ReactElement {
  const hasError = error !== undefined;

  return (
    <View style={styles.field}>
      <AppText variant="control">{label}</AppText>
      <View style={[layout.row, styles.box, hasError && styles.invalidBox]}>
        <TextInput
          {...inputProps}
          aria-label={t({
            message: `${label} in ${unit}`,
            comment: 'A field and its unit: "VAT in %"',
          })}
          accessibilityHint={error ?? hint}
          inputMode="decimal"
          enterKeyHint="done"
          submitBehavior="submit"
          keyboardAppearance="dark"
          autoCorrect={false}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALES.content}
          style={[textStyles.bodyStrong, styles.input]}
        />
        <AppText color={palette.textSoft}>{unit}</AppText>
      </View>
      {hasError ? (
        <AppText role="alert" variant="labelStrong" color={palette.textDanger}>
          {error}
        </AppText>
      ) : (
        <AppText variant="footnote">{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: palette.grey,
    borderRadius: radii.row,
    backgroundColor: palette.inset,
  },
  invalidBox: { borderColor: palette.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
    color: palette.textStrong,
  },
});
