import { useMemo, type ReactElement } from 'react';
import { tabulateFlowRanking } from '../../../presenters/Flows/flowFigures';
import { getBalanceStatus } from '../../../presenters/Flows/flowNotes';
import { formatSignedAmount } from '../../../../domain/format/amounts';
import { appendUnit } from '../../../i18n/numberFormatter';
import { getAreaName } from '../../../../domain/places/areas';
import { rankFlowBalances, type FlowBalance } from '../../../../domain/flows/flowBalance';
import type { FlowDay } from '../../../../domain/flows/flowDay';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { BalanceRow } from '../../molecules/Flows/BalanceRow';
import { ImageRows } from '../../molecules/Map/ImageRows';
import { ListHeading } from '../Map/ListHeading';

interface Props {
  day: FlowDay;
  sourceIds: readonly string[];
  onSelect(area: string): void;
}

/** The map's data as a list, from the largest net importer to the largest net exporter. */
export function BalanceRanking({ day, sourceIds, onSelect }: Props): ReactElement {
  const ownCode = useUserCountry().country.code;
  const ranking = useMemo(() => rankFlowBalances(day), [day]);
  const { ranked, unranked } = ranking;
  const balances = [...ranked, ...unranked];

  function renderRow(balance: FlowBalance, rank?: number): ReactElement {
    return (
      <BalanceRow
        key={balance.area}
        balance={balance}
        rank={rank}
        isOwnCountry={balance.area === ownCode}
        onPress={() => onSelect(balance.area)}
      />
    );
  }

  function renderImage(): ReactElement {
    const rows = balances.map((balance) => {
      const status = getBalanceStatus(balance);
      return {
        country: balance.area,
        title: getAreaName(balance.area),
        value: appendUnit(formatSignedAmount(balance.net), day.unit),
        note: status === balance.verdict ? undefined : status,
      };
    });
    return <ImageRows rows={rows} />;
  }

  return (
    <>
      <ListHeading
        title={`Ranked by net imports · ${ranked.length} of ${balances.length}`}
        sourceIds={sourceIds}
        getTable={() => tabulateFlowRanking(day, ranking)}
        renderImage={renderImage}
      />
      {ranked.length > 0 && (
        <RowGroup>{ranked.map((balance, index) => renderRow(balance, index + 1))}</RowGroup>
      )}
      {unranked.length > 0 && (
        <RowGroup title="Not ranked">{unranked.map((balance) => renderRow(balance))}</RowGroup>
      )}
    </>
  );
}
