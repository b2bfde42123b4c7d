import { t } from '@lingui/core/macro';
import { useCallback, type ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { getPriceLevel } from '../../../../domain/planning/priceLevel';
import { useDayAheadPrices } from '../../../hooks/Prices/useDayAheadPrices';
import { joinParts } from '../../../i18n/joinParts';
import { getNoPriceMessage } from '../../../messages';
import {
  formatMissingHourNote,
  formatPartialPriceNote,
} from '../../../presenters/Prices/priceFigures';
import { describePriceSummary } from '../../../presenters/Prices/priceSummary';
import { AppText } from '../../atoms/Common/AppText';
import { CurrentPriceFigures } from '../../molecules/Prices/CurrentPriceFigures';
import { palette } from '../../theme/palette';
import { DataCard } from '../Card/DataCard';
import { ZonePicker } from '../Picker/ZonePicker';
import { PriceOutlook } from '../Planning/PriceOutlook';
import { NoHourlyPriceCard } from './NoHourlyPriceCard';

interface Props {
  country: Country;
  onOpen(): void;
}

export function PriceCard({ country, onOpen }: Props): ReactElement {
  const dayAhead = useDayAheadPrices(country);
  const { zone, formatter, prices, intervals, quarterStartMs, current, ownPrices } = dayAhead;
  const getResult = useCallback(() => {
    const lastInterval = intervals.at(-1);
    if (!lastInterval) return null;
    const level = getPriceLevel(intervals, ownPrices?.intervals ?? null, quarterStartMs);
    return { level, pricedUntilMs: lastInterval.endMs };
  }, [intervals, ownPrices, quarterStartMs]);
  const zonePicker = <ZonePicker country={country} />;

  if (!zone || prices.isWithheld)
    return (
      <NoHourlyPriceCard country={country} prices={prices} controls={zonePicker} onOpen={onOpen} />
    );
  return (
    <DataCard
      id="electricity-price"
      isLead
      title={t`Electricity price`}
      queries={[prices, ...dayAhead.rateQueries]}
      controls={zonePicker}
      onOpen={onOpen}
      emptyMessage={getNoPriceMessage(country)}
      skeletonHeight={220}
      getResult={getResult}
      getFooter={() =>
        joinParts(
          formatter.formatSpan(current.hour),
          formatPartialPriceNote(current.price, formatter),
          t`wholesale, before taxes`,
        )
      }
      hasFigure={() => current.price !== null}
      getFigure={({ level }) => describePriceSummary(dayAhead, level, { country, zone, formatter })}
    >
      {({ level, pricedUntilMs }) => (
        <>
          <CurrentPriceFigures current={current} level={level} formatter={formatter} />
          {!current.price && (
            <AppText variant="label" color={palette.textSoft}>
              {formatMissingHourNote(pricedUntilMs, quarterStartMs, formatter)}
            </AppText>
          )}
          <PriceOutlook dayAhead={dayAhead} />
        </>
      )}
    </DataCard>
  );
}
