import { t } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { rankFlowBalances, type FlowBalance } from '../../../../domain/flows/flowBalance';
import type { FlowDay } from '../../../../domain/flows/flowDay';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { getAreaName } from '../../../i18n/placeNames';
import { describeFlowBalance, formatNetBalance } from '../../../presenters/Flows/flowFigures';
import { findBalanceCaveat } from '../../../presenters/Flows/flowNotes';
import { tabulateFlowRanking } from '../../../presenters/Flows/flowTables';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { BalancePrint } from '../../molecules/Flows/BalancePrint';
import { BalanceRow } from '../../molecules/Flows/BalanceRow';
import { ImageRows } from '../../molecules/Map/ImageRows';
import { CARD_GAP } from '../../theme/metrics';
import { ListHeading } from '../Map/ListHeading';

interface Props {
  day: FlowDay;
  sourceIds: readonly string[];
  onSelect(area: string): void;
}

/** The map's data as a list, from the largest net importer to the largest net exporter. */
export function BalanceRanking({ day, sourceIds, onSelect }: Props): ReactElement {
  const formatter = useFormatter();
  const ownCode = useUserCountry().country.code;
  const ranking = useMemo(() => rankFlowBalances(day), [day]);
  const { ranked, unranked } = ranking;
  const balances = [...ranked, ...unranked];
  const headlineBalance = ranked.find(({ area }) => area === ownCode) ?? ranked[0];
  const rankedCount = formatter.formatNumber(ranked.length);
  const totalCount = formatter.formatNumber(balances.length);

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
    const rows = balances.map((balance) => ({
      country: balance.area,
      title: getAreaName(balance.area),
      value: formatNetBalance(balance, formatter),
      note: findBalanceCaveat(balance),
    }));
    return <ImageRows rows={rows} />;
  }

  return (
    <View style={styles.list}>
      <ListHeading
        title={t`Ranked by net imports · ${rankedCount} of ${totalCount}`}
        sourceIds={sourceIds}
        getTable={() => tabulateFlowRanking(day, ranking, formatter)}
        renderImage={renderImage}
        renderPrint={() => (
          <BalancePrint balances={balances} highlightedArea={headlineBalance?.area} />
        )}
        getPrintHeadline={() =>
          headlineBalance ? describeFlowBalance(headlineBalance, formatter) : null
        }
      />
      {ranked.length > 0 && (
        <RowGroup>{ranked.map((balance, index) => renderRow(balance, index + 1))}</RowGroup>
      )}
      {unranked.length > 0 && (
        <RowGroup title={t`Not ranked`}>{unranked.map((balance) => renderRow(balance))}</RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP },
});
