import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MetricComparison } from '../../../../domain/ranking/comparison';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { joinParts } from '../../../i18n/joinParts';
import {
  formatBasis,
  formatFullRankingPeriod,
  formatRankingPeriod,
  getMetricTitle,
  isRankingDelayed,
} from '../../../presenters/Ranking/rankingLabels';
import { AppText } from '../../atoms/Common/AppText';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';

interface Props {
  comparisons: readonly MetricComparison[];
  /** An exported image needs periods that can be read on any day. */
  hasFullPeriods?: boolean;
}

/** Each column's full name, period, unit and basis. */
export function ColumnKey({ comparisons, hasFullPeriods }: Props): ReactElement {
  const formatter = useFormatter();
  const { nowMs } = useDeviceTime();
  return (
    <View style={layout.tightStack}>
      {comparisons.map(({ ranking }) => {
        const { metric } = ranking;
        const isDelayed = isRankingDelayed(ranking, nowMs);
        const period = hasFullPeriods
          ? formatFullRankingPeriod(ranking, formatter)
          : formatRankingPeriod(ranking, nowMs, formatter);
        return (
          <AppText key={metric} variant="footnote" color={isDelayed ? palette.amber : undefined}>
            {joinParts(
              getMetricTitle(metric),
              period,
              isDelayed && t`Delayed`,
              formatBasis(metric, formatter),
            )}
          </AppText>
        );
      })}
    </View>
  );
}
