import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createPriceQuery } from '../../../../application/queries/prices';
import type { Country } from '../../../../domain/places/Country';
import { describeCurrentPrice } from '../../../presenters/Prices/priceFigures';
import { joinParts } from '../../../i18n/joinParts';
import { formatRecentInstant, formatSpan } from '../../../../domain/format/times';
import { getCurrentPrice, toPriceIntervals } from '../../../../domain/prices/prices';
import { useDeviceTime } from '../../../hooks/App/useDeviceTime';
import { usePreference } from '../../../hooks/Preferences/usePreference';
import { useQuery } from '../../../hooks/Query/useQuery';
import { useZone } from '../../../hooks/Prices/useZone';
import { getNoPriceMessage } from '../../../messages';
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
  const [unit] = usePreference('priceUnitFirst');
  const time = useDeviceTime();
  const prices = useQuery(createPriceQuery(country.code, zone, 'current'));
  const zonePicker = <ZonePicker country={country} />;

  if (prices.isWithheld)
    return <WithheldPriceCard country={country} controls={zonePicker} onOpen={onOpen} />;
  return (
    <DataCard
      id="electricity-price"
      isLead
      title="Electricity price"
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
          formatSpan(current.hour, time.timeZone),
          current.price?.isPartial && 'partial',
          'wholesale, before taxes',
        )
      }
      getFigure={({ current }) =>
        zone && describeCurrentPrice(current, { country, zone, unit, timeZone: time.timeZone })
      }
    >
      {({ intervals, pricedUntilMs, current }) => (
        <>
          <View style={layout.spreadRow}>
            <PriceInBothUnits eurPerMWh={current.price?.eurPerMWh ?? null} firstUnit={unit} />
            {current.price && <PriceChange changeEurPerMWh={current.changeEurPerMWh} unit={unit} />}
          </View>
          {!current.price && (
            <AppText variant="label" color={palette.textSoft}>
              No price for this hour. Known prices end at {formatRecentInstant(pricedUntilMs, time)}
              .
            </AppText>
          )}
          <HourlyPriceBars intervals={intervals} unit={unit} time={time} />
        </>
      )}
    </DataCard>
  );
}
