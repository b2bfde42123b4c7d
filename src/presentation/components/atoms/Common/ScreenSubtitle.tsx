import type { ReactElement } from 'react';
import { palette } from '../../theme/palette';
import { AppText } from './AppText';

interface Props {
  text: string;
}

/** The header does not scroll, so a second line would take the content's room. */
const MAX_FONT_SCALE = 1.4;

export function ScreenSubtitle({ text }: Props): ReactElement {
  return (
    <AppText variant="subtitle" color={palette.textSoft} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {text}
    </AppText>
  );
}
