import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { Icon, type IconName } from '../../atoms/Common/Icon';
import { RowLabel } from '../../atoms/Common/RowLabel';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';

interface Props {
  title: string;
  detail?: string;
  value?: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress?(): void;
  isDisabled?: boolean;
  /** Makes the row one option of an exclusive choice. */
  isSelected?: boolean;
}

export function ListRow({
  title,
  detail,
  value,
  leading,
  icon,
  onPress,
  isDisabled,
  isSelected,
}: Props): ReactElement {
  const trailingIcon = isSelected ? 'checkmark' : icon;
  const content = (
    <>
      {leading}
      <View style={[layout.fill, styles.texts]}>
        <View style={layout.spreadRow}>
          <RowLabel text={title} variant={isSelected ? 'bodyStrong' : 'body'} />
          {value !== undefined && (
            <AppText color={palette.textSoft} style={styles.value}>
              {value}
            </AppText>
          )}
        </View>
        {detail !== undefined && <AppText variant="footnote">{detail}</AppText>}
      </View>
      {trailingIcon && <Icon name={trailingIcon} />}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={[title, value, detail].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { gap: 2 },
  // On a line of its own, a value stays in the column of the others.
  value: { flexShrink: 1, marginLeft: 'auto' },
});
