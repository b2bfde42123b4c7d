import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createPriceQuery } from '../../../../application/queries/prices';
import type { Country } from '../../../../domain/places/Country';
import { getCurrentPrice, toPriceIntervals } from '../../../../domain/prices/prices';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useZone } from '../../../hooks/Prices/useZone';
import { useQuery } from '../../../hooks/Query/useQuery';
import { joinParts } from '../../../i18n/joinParts';
import { getNoPriceMessage } from '../../../messages';
import {
  describeCurrentPrice,
  formatMissingHourNote,
  formatPartialPriceNote,
} from '../../../presenters/Prices/priceFigures';
import { AppText } from '../../atoms/Common/AppText';
import { HourlyPriceBars } from '../../molecules/Prices/HourlyPriceBars';
import { PriceChange } from '../../molecules/Prices/PriceChange';
import { PriceInBothUnits } from '../../molecules/Prices/PriceInBothUnits';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';
import { ZonePicker } from '../Picker/ZonePicker';
import { WithheldPriceCard } from './WithheldPriceCard';

interface Props {
  country: Country;
  onOpen(): void;
}

export function PriceCard({ country, onOpen }: Props): ReactElement {
  const { zone } = useZone(country);
  const formatter = useFormatter();
  const time = useDeviceTime();
  const prices = useQuery(createPriceQuery(country.code, zone, 'current'));
  const zonePicker = <ZonePicker country={country} />;

  if (!zone || prices.isWithheld)
    return (
      <WithheldPriceCard country={country} prices={prices} controls={zonePicker} onOpen={onOpen} />
    );
  return (
    <DataCard
      id="electricity-price"
      isLead
      title={t`Electricity price`}
      queries={[prices]}
      controls={zonePicker}
      onOpen={onOpen}
      emptyMessage={getNoPriceMessage(country)}
      skeletonHeight={152}
      getResult={() => {
        const intervals = toPriceIntervals(prices.rows);
        const lastInterval = intervals.at(-1);
        if (!lastInterval) return null;
        return {
          intervals,
          pricedUntilMs: lastInterval.endMs,
          current: getCurrentPrice(intervals, time.nowMs),
        };
      }}
      getFooter={({ current }) =>
        joinParts(
          formatter.formatSpan(current.hour),
          formatPartialPriceNote(current.price, formatter),
          t`wholesale, before taxes`,
        )
      }
      hasFigure={({ current }) => current.price !== null}
      getFigure={({ current }) =>
        zone && describeCurrentPrice(current, { country, zone, formatter })
      }
    >
      {({ intervals, pricedUntilMs, current }) => (
        <>
          <View style={layout.spreadRow}>
            <PriceInBothUnits eurPerMWh={current.price?.eurPerMWh ?? null} />
            {current.price && <PriceChange changeEurPerMWh={current.changeEurPerMWh} />}
          </View>
          {!current.price && (
            <AppText variant="label" color={palette.textSoft}>
              {formatMissingHourNote(pricedUntilMs, time.nowMs, formatter)}
            </AppText>
          )}
          <HourlyPriceBars intervals={intervals} time={time} />
        </>
      )}
    </DataCard>
  );
}
