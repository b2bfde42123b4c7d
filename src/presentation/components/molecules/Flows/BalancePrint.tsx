import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { FlowBalance } from '../../../../domain/flows/flowBalance';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { getAreaName } from '../../../i18n/placeNames';
import { findBalanceCaveat } from '../../../presenters/Flows/flowNotes';
import { PrintCaveats } from '../Map/PrintCaveats';
import { PrintBarList } from '../Print/PrintBarList';

interface Props {
  /** Not empty. */
  balances: readonly FlowBalance[];
  highlightedArea: string | undefined;
}

/** The ranking of one day, for print. */
export function BalancePrint({ balances, highlightedArea }: Props): ReactElement {
  const { formatSignedAmount } = useFormatter();
  const { unit } = balances[0]!.day;
  const bars = balances.map((balance) => {
    const caveat = findBalanceCaveat(balance) ?? '';
    return {
      name: getAreaName(balance.area),
      value: balance.net,
      valueText: formatSignedAmount(balance.net) + (caveat && '*'),
      isHighlighted: balance.area === highlightedArea,
      caveat,
    };
  });
  return (
    <>
      <PrintBarList unit={t`Net imports (+) and net exports (−), ${unit}`} bars={bars} />
      <PrintCaveats caveats={bars.filter(({ caveat }) => caveat !== '')} />
    </>
  );
}
