import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../../theme/palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative glyph. Its box keeps its size while the icon font loads. */
export function Icon({ name, size = 18, color = palette.textSoft }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={color} style={{ lineHeight: size }} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
});
