import type { ReactElement } from 'react';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { joinParts } from '../../../i18n/joinParts';
import { formatInstant } from '../../../../domain/format/times';
import type { PriceSeries } from '../../../../domain/prices/priceSeries';
import { AppText } from '../../atoms/Common/AppText';
import { PriceChart } from './PriceChart';

interface Props {
  series: PriceSeries;
  context: PriceContext;
}

/** The chart as it is shared. It leaves out "now" and "today", which would go out of date. */
export function PriceImage({ series, context }: Props): ReactElement {
  const zoneName = formatInstant(series.mean.startMs, context.timeZone, 'z');

  return (
    <>
      <PriceChart series={series} context={context} />
      <AppText variant="footnote">
        {joinParts('Wholesale, before taxes', series.step !== 'day' && `local time (${zoneName})`)}
      </AppText>
    </>
  );
}
