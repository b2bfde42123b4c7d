import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { cardSurfaces, palette } from '../../theme/palette';
import { FootnoteColorContext } from './AppText';

interface Props {
  children: ReactNode;
  /** The brighter surface of a screen's main card. */
  isLead?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CardSurface({ children, isLead, style }: Props): ReactElement {
  const { gradient, border } = isLead ? cardSurfaces.lead : cardSurfaces.regular;
  return (
    <LinearGradient
      colors={gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.surface, { borderColor: border }, style]}
    >
      <FootnoteColorContext value={isLead ? palette.textSoft : palette.textMuted}>
        {children}
      </FootnoteColorContext>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  surface: { gap: spacing.sm, padding: spacing.xl, borderWidth: 1, borderRadius: radii.card },
});
