import { Platform, StyleSheet } from 'react-native';

/** The fonts that app.json embeds. iOS finds each by its PostScript name, Android by its file name. */
export const fontFamilies = {
  regular: Platform.select({ ios: 'Inter-Regular', default: 'Inter_400Regular' }),
  bold: Platform.select({ ios: 'Inter-Bold', default: 'Inter_700Bold' }),
  icons: 'Ionicons',
} as const;

/** How far text follows the system's text size. */
export const MAX_FONT_SCALES = {
  content: 2,
  /** A header or footer does not scroll, so larger text would take the content's room. */
  fixedBar: 1.3,
} as const;

/** Scaled text grows no larger than this. */
export const MAX_SCALED_FONT_SIZE = 52;

export const textStyles = StyleSheet.create({
  hero: { fontFamily: fontFamilies.bold, fontSize: 46, letterSpacing: -1.5 },
  screenTitle: { fontFamily: fontFamilies.bold, fontSize: 32 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 28, letterSpacing: -0.8 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: fontFamilies.bold, fontSize: 15 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15 },
  paragraph: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  subtitle: { fontFamily: fontFamilies.regular, fontSize: 14 },
  control: { fontFamily: fontFamilies.bold, fontSize: 14 },
  labelStrong: { fontFamily: fontFamilies.bold, fontSize: 13 },
  label: { fontFamily: fontFamilies.regular, fontSize: 13 },
  overline: {
    fontFamily: fontFamilies.bold,
    fontSize: 12,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12 },
});

export type TextVariant = keyof typeof textStyles;
