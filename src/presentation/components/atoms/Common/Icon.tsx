import createIconSet from '@expo/vector-icons/createIconSet';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';
import { fontFamilies } from '../../theme/typography';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** The stock component looks for "ionicons" in lower case, so it would load the font again. */
const EmbeddedIonicons = createIconSet(
  Ionicons.glyphMap,
  fontFamilies.icons,
  Ionicons.font.ionicons,
);

/** A decorative glyph in a square box. */
export function Icon({ name, size = 18, color = palette.textSoft }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <EmbeddedIonicons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
