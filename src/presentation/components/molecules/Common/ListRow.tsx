import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { Icon, type IconName } from '../../atoms/Common/Icon';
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

/** A long title wraps beside the value until it would be narrower than this. */
const MIN_TITLE_WIDTH = 92;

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
  const { fontScale } = useWindowDimensions();
  const trailingIcon = isSelected ? 'checkmark' : icon;
  const content = (
    <>
      {leading}
      <View style={[layout.fill, styles.texts]}>
        <View style={layout.spreadRow}>
          <AppText
            variant={isSelected ? 'bodyStrong' : 'body'}
            style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
          >
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color={palette.textSoft} style={layout.shrink}>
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
  title: { flexGrow: 1, maxWidth: '100%' },
});
