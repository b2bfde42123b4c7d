import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { PriceSeries } from '../../../../domain/prices/priceSeries';
import { joinParts } from '../../../i18n/joinParts';
import { getZoneAbbreviation } from '../../../i18n/zoneAbbreviations';
import type { PriceContext } from '../../../presenters/Prices/priceFigures';
import { AppText } from '../../atoms/Common/AppText';
import { PriceChart } from './PriceChart';

interface Props {
  series: PriceSeries;
  context: PriceContext;
}

/** "local time (CET)", or "local time (CEST/CET)" for a chart across a clock change. */
function formatTimeZoneNote({ slots }: PriceSeries, timeZone: string): string {
  const abbreviations = [slots[0]!, slots.at(-1)!].map(({ startMs }) =>
    getZoneAbbreviation(startMs, timeZone),
  );
  const timeZoneName = [...new Set(abbreviations)].join('/');
  return t`local time (${timeZoneName})`;
}

/** The chart as it is shared. It leaves out "now" and "today", which would go out of date. */
export function PriceImage({ series, context }: Props): ReactElement {
  return (
    <>
      <PriceChart series={series} context={context} />
      <AppText variant="footnote">
        {joinParts(
          t`Wholesale, before taxes`,
          typeof series.step === 'number' && formatTimeZoneNote(series, context.formatter.timeZone),
        )}
      </AppText>
    </>
  );
}
