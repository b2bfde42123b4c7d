import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { Icon } from '../../atoms/Common/Icon';
import { Touchable } from '../../atoms/Common/Touchable';
import { layout } from '../../theme/layout';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';

interface Props {
  title: string;
  flagCode?: string;
  /** Makes the title a button that changes the country. */
  onPress?(): void;
}

/** The header's padding and two buttons. */
const HEADER_CHROME_WIDTH = 140;
const FLAG_AND_CHEVRON_WIDTH = 64;
/** The mean width of a bold letter, as a fraction of the font size. */
const LETTER_WIDTH_EM = 0.62;

export function ScreenTitle({ title, flagCode, onPress }: Props): ReactElement {
  const { width } = useWindowDimensions();
  const textWidth = width - HEADER_CHROME_WIDTH - (flagCode ? FLAG_AND_CHEVRON_WIDTH : 0);
  const fittingFontSize = textWidth / (title.length * LETTER_WIDTH_EM);
  const fontSize = Math.min(textStyles.screenTitle.fontSize, Math.floor(fittingFontSize));
  const content = (
    <View style={styles.row}>
      {flagCode !== undefined && <Flag code={flagCode} size={fontSize * 0.85} />}
      <AppText
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[layout.shrink, { fontSize, letterSpacing: -fontSize / 30 }]}
      >
        {title}
      </AppText>
      {onPress && <Icon name="chevron-down" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable label={`Country: ${title}`} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
});
