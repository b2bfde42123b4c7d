import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Country } from '../../../../domain/places/Country';
import {
  describeRenewableShare,
  formatRenewableShare,
} from '../../../presenters/Generation/mixFigures';
import { formatRecentInstant } from '../../../../domain/format/times';
import { getRenewableShare, getTrafficLight } from '../../../../domain/generation/generation';
import { useCurrentGeneration } from '../../../hooks/Generation/useCurrentGeneration';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { getNoGenerationMessage } from '../../../messages';
import { AppText } from '../../atoms/Common/AppText';
import { TrafficLightSignal } from '../../atoms/Generation/TrafficLightSignal';
import { layout } from '../../theme/layout';
import { DataCard } from '../Card/DataCard';

interface Props {
  country: Country;
  onOpen(): void;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function RenewableShareCard({ country, ...cardProps }: Props): ReactElement {
  const { generation, getNewestInterval } = useCurrentGeneration(country);
  const time = useDeviceTime();
  const isIncomplete = country.unreportedSource !== null;
  return (
    <DataCard
      id="renewables"
      title="Renewables"
      queries={[generation]}
      {...cardProps}
      emptyMessage={getNoGenerationMessage(country)}
      skeletonHeight={119}
      getResult={getNewestInterval}
      getFooter={({ startMs }) => formatRecentInstant(startMs, time)}
      getFigure={(interval) => describeRenewableShare(interval, country, time.timeZone)}
    >
      {({ mix }) => {
        const sharePct = getRenewableShare(mix);
        return (
          <View style={layout.tightStack}>
            <AppText variant="figure">{formatRenewableShare(sharePct)}</AppText>
            <AppText variant="footnote">
              {isIncomplete ? 'of reported generation' : 'of generation'}
            </AppText>
            {sharePct !== null && (
              <TrafficLightSignal light={isIncomplete ? 'incomplete' : getTrafficLight(sharePct)} />
            )}
          </View>
        );
      }}
    </DataCard>
  );
}
