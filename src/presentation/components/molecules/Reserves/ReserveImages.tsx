import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import type { Reserve } from '../../../../domain/reserves/Reserve';
import { isDailyReserve, listReservePeriods } from '../../../../domain/reserves/reserves';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { Formatter } from '../../../i18n/Formatter';
import { toReserveBar } from '../../../presenters/Reserves/reserveBars';
import { getReserveName } from '../../../presenters/Reserves/reserveNames';
import { summarizeReserve } from '../../../presenters/Reserves/reserveSummary';
import { AppText } from '../../atoms/Common/AppText';
import { ImageRows } from '../Map/ImageRows';
import { PrintCaveats } from '../Map/PrintCaveats';
import { PrintBarList } from '../Print/PrintBarList';

interface Props {
  /** Not empty. */
  reserves: readonly Reserve[];
}

const MAX_ROW_COUNT = 27;
/** Sites have long names, which fit only a single column in print. */
const MAX_PRINTED_SITE_COUNT = 14;

function renderCountNote(rowCount: number, reserveCount: number, formatter: Formatter): ReactNode {
  const shownCount = formatter.formatNumber(rowCount);
  const totalCount = formatter.formatNumber(reserveCount);
  return (
    rowCount < reserveCount && (
      <AppText variant="footnote">{t`The first ${shownCount} of ${totalCount}`}</AppText>
    )
  );
}

export function ReserveImage({ reserves }: Props): ReactElement {
  const formatter = useFormatter();
  const rows = reserves.slice(0, MAX_ROW_COUNT).map((reserve) => {
    const { value, detail } = summarizeReserve(reserve, formatter);
    return { country: reserve.country, title: getReserveName(reserve), value, note: detail };
  });
  return (
    <>
      <ImageRows rows={rows} />
      {renderCountNote(rows.length, reserves.length, formatter)}
    </>
  );
}

/** Prints the national figures where there are any, and else the sites. */
export function ReservePrint({ reserves }: Props): ReactElement {
  const formatter = useFormatter();
  const first = reserves[0]!;
  const comparableReserves = reserves.filter(({ kind }) => kind === first.kind);
  const hasOnePeriod = listReservePeriods(reserves).length <= 1;
  const bars = comparableReserves
    .slice(0, 'facility' in first ? MAX_PRINTED_SITE_COUNT : MAX_ROW_COUNT)
    .map((reserve) => toReserveBar(reserve, formatter))
    .map(({ period, ...bar }) => ({ ...bar, detail: hasOnePeriod ? undefined : period }));
  return (
    <>
      <PrintBarList
        unit={
          isDailyReserve(first)
            ? t`Percent full, largest capacity first`
            : t`Stock in thousand tonnes`
        }
        bars={bars}
      />
      <PrintCaveats caveats={bars.filter(({ caveat }) => caveat !== '')} />
      {renderCountNote(bars.length, comparableReserves.length, formatter)}
    </>
  );
}
