import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { RANKING_ROW_HEIGHT } from './RankingRow';

const ROW_COUNT = 12;

export function RankingSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={t`Loading ranking`} style={styles.skeleton}>
      <View style={[styles.block, styles.heading]} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.block} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm },
  block: { height: RANKING_ROW_HEIGHT, borderRadius: radii.chip, backgroundColor: palette.panel },
  heading: { width: '60%', marginBottom: spacing.xl },
});
