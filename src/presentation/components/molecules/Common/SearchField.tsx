import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../atoms/Common/Icon';
import { IconButton } from '../../atoms/Common/IconButton';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { MAX_FONT_SCALES, textStyles } from '../../theme/typography';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: Props): ReactElement {
  return (
    <View style={[layout.row, styles.field]}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALES.content}
        style={[textStyles.body, styles.input]}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t`Clear search`} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radii.row, backgroundColor: palette.overlay },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE, color: palette.textStrong },
});
