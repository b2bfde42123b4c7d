import type { ReactElement } from 'react';
import { palette } from '../../theme/palette';
import { MAX_FONT_SCALES } from '../../theme/typography';
import { AppText } from './AppText';

interface Props {
  text: string;
}

export function ScreenSubtitle({ text }: Props): ReactElement {
  return (
    <AppText
      variant="subtitle"
      color={palette.textSoft}
      maxFontSizeMultiplier={MAX_FONT_SCALES.fixedBar}
    >
      {text}
    </AppText>
  );
}
