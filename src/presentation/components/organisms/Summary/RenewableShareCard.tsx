import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  getRenewableShare,
  getTrafficLight,
  isIncomplete,
} from '../../../../domain/generation/generation';
import type { Country } from '../../../../domain/places/Country';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useCurrentGeneration } from '../../../hooks/Generation/useCurrentGeneration';
import { useForecast } from '../../../hooks/Planning/useForecast';
import { getNoGenerationMessage } from '../../../messages';
import {
  describeRenewableShare,
  formatRenewableShare,
} from '../../../presenters/Generation/mixFigures';
import { AppText } from '../../atoms/Common/AppText';
import { TrafficLightSignal } from '../../atoms/Generation/TrafficLightSignal';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';
import { CarbonLine } from './CarbonLine';
import { GreenestHoursLine } from './GreenestHoursLine';

interface Props {
  country: Country;
  onOpen(): void;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RenewableShareCard({ country, ...cardProps }: Props): ReactElement {
  const { generation, getCurrentInterval } = useCurrentGeneration(country);
  const { forecast, intervals } = useForecast(country.code);
  const { nowMs } = useDeviceTime();
  const formatter = useFormatter();

  return (
    <DataCard
      id="renewables"
      title={t`Renewables`}
      queries={[generation]}
      {...cardProps}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={119}
      getResult={getCurrentInterval}
      getFooter={({ startMs }) => formatter.formatRecentInstant(startMs, nowMs)}
      hasFigure={({ mix }) => getRenewableShare(mix) !== null}
      getFigure={(interval) => describeRenewableShare(interval, country, formatter)}
    >
      {(interval) => {
        const sharePct = getRenewableShare(interval.mix);
        return (
          <>
            <View style={layout.tightStack}>
              <AppText variant="figure">{formatRenewableShare(sharePct, formatter)}</AppText>
              <AppText variant="footnote">
                {isIncomplete(interval)
                  ? t`of reported generation`
                  : t({ message: 'of generation', comment: 'Under a percentage' })}
              </AppText>
              {sharePct !== null && (
                <TrafficLightSignal
                  light={isIncomplete(interval) ? 'incomplete' : getTrafficLight(sharePct)}
                />
              )}
            </View>
            <View>
              <CarbonLine
                country={country}
                interval={interval}
                sourceIds={generation.sourceIds}
                style={styles.line}
              />
              <GreenestHoursLine
                countryCode={country.code}
                intervals={intervals}
                sourceIds={forecast.sourceIds}
                style={styles.line}
              />
            </View>
          </>
        );
      }}
    </DataCard>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.xs, borderTopWidth: 1, borderTopColor: palette.hairline },
});
