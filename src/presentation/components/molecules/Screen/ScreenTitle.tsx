import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { Icon } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { estimateTextWidth } from '../../theme/textWidth';
import { fontFamilies, MAX_SCALED_FONT_SIZE, textStyles } from '../../theme/typography';

interface Props {
  title: string;
  flagCode?: string;
  /** The number of header buttons that share the title's row. */
  buttonCount: number;
  /** Makes the title a button that changes the country. */
  onPress?(): void;
}

const HEADER_PADDING = 36;
const BUTTON_WIDTH = MIN_TOUCH_SIZE + spacing.sm;
const CHEVRON_WIDTH = 24;
/** At a font size of 1, a width is in em. */
const UNIT_TITLE_STYLE = { fontFamily: fontFamilies.bold, fontSize: 1 };
const FLAG_WIDTH_EM = 1.4;

/** Follows the system's text size as far as the title fits on one line. */
export function ScreenTitle({ title, flagCode, buttonCount, onPress }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const reservedWidth = HEADER_PADDING + buttonCount * BUTTON_WIDTH + (onPress ? CHEVRON_WIDTH : 0);
  const titleWidthEm = estimateTextWidth(title, UNIT_TITLE_STYLE) + (flagCode ? FLAG_WIDTH_EM : 0);
  const fontSize = Math.min(
    textStyles.screenTitle.fontSize * fontScale,
    MAX_SCALED_FONT_SIZE,
    Math.floor((Math.min(width, MAX_CONTENT_WIDTH) - reservedWidth) / titleWidthEm),
  );
  const content = (
    <View style={styles.row}>
      {flagCode !== undefined && <Flag code={flagCode} size={fontSize * 0.85} />}
      <AppText
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={[layout.shrink, { fontSize, letterSpacing: -fontSize / 30 }]}
      >
        {title}
      </AppText>
      {onPress && <Icon name="chevron-down" />}
    </View>
  );
  if (!onPress) return content;
  const area = title;
  return (
    <Touchable label={t`Country: ${area}`} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
});
