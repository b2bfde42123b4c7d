import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../../hooks/Navigation/useBottomInset';
import type { MapMode } from '../../../hooks/Map/useMapMode';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { MAX_FONT_SCALES } from '../../theme/typography';

interface Props {
  mode: MapMode;
  /** Shown under the map only. */
  legend: ReactNode;
  /** The data's own time and its source. */
  caption: string;
}

/** Sits below the map, not on it, which keeps the map vendor's legal notice visible. */
export function MapFooter({ mode, legend, caption }: Props): ReactElement {
  const bottomInset = useBottomInset();
  const isMapShown = mode.SceneMap !== null;
  return (
    <View style={[layout.column, layout.row, styles.footer, { marginBottom: bottomInset }]}>
      <View style={[layout.fill, styles.texts]}>
        {isMapShown && legend}
        <AppText variant="footnote" maxFontSizeMultiplier={MAX_FONT_SCALES.fixedBar}>
          {caption || ' '}
        </AppText>
      </View>
      {mode.toggleMode && (
        <ActionButton
          icon={isMapShown ? 'list' : 'map-outline'}
          title={isMapShown ? t`List` : t`Map`}
          label={isMapShown ? t`Show list` : t`Show map`}
          onPress={mode.toggleMode}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  texts: { gap: spacing.xs },
});
