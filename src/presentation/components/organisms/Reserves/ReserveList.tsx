import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reserve, ReserveLayer } from '../../../../domain/reserves/Reserve';
import { groupBy } from '../../../../domain/shared/groupBy';
import { matchesSearch } from '../../../../domain/shared/textSearch';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { LayerData } from '../../../hooks/Reserves/useReserves';
import { translate } from '../../../i18n/translate';
import { findLeadingFigure } from '../../../presenters/Reserves/reserveBars';
import { listReserveSearchFields } from '../../../presenters/Reserves/reserveSearch';
import { tabulateReserves } from '../../../presenters/Reserves/reserveTables';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { EmptyState } from '../../molecules/Common/EmptyState';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { SearchField } from '../../molecules/Common/SearchField';
import { ReserveImage, ReservePrint } from '../../molecules/Reserves/ReserveImages';
import { ReserveRow } from '../../molecules/Reserves/ReserveRow';
import { CARD_GAP } from '../../theme/metrics';
import { ListHeading } from '../Map/ListHeading';

interface Props {
  layer: ReserveLayer;
  data: LayerData;
  initialSearch: string;
  onSelect(id: string): void;
}

/** Enough for every member state's national stock. */
const INITIAL_ROW_COUNT = 30;

const GROUP_TITLES: Record<Reserve['kind'], MessageDescriptor> = {
  gas_storage: msg`Sites, largest first`,
  oil_stock: msg`National stocks, thousand tonnes`,
  oil_terminal: msg`Terminals`,
  lng_stock: msg`National totals`,
  lng_terminal: msg`Terminals`,
  coal_stock: msg`National stocks, thousand tonnes`,
};

/** The map's data as a searchable list. An export holds what the search matches. */
export function ReserveList({ layer, data, initialSearch, onSelect }: Props): ReactElement {
  const formatter = useFormatter();
  const [search, setSearch] = useState(initialSearch);
  const [isExpanded, setIsExpanded] = useState(false);
  const matches = data.reserves.filter((reserve) =>
    matchesSearch(search, listReserveSearchFields(reserve)),
  );
  const visibleMatches = isExpanded ? matches : matches.slice(0, INITIAL_ROW_COUNT);
  const shownCount = formatter.formatNumber(visibleMatches.length);
  const matchCount = formatter.formatNumber(matches.length);
  const totalCount = formatter.formatNumber(data.reserves.length);
  return (
    <View style={styles.list}>
      <SearchField label={t`Search reserves`} value={search} onChangeText={setSearch} />
      {matches.length === 0 ? (
        <EmptyState
          icon="search"
          title={t`No match`}
          detail={t`Try a name, an operator or a country.`}
        />
      ) : (
        <>
          <ListHeading
            title={t`Showing ${shownCount} of ${totalCount}`}
            sourceIds={data.sourceIds}
            getTable={() => tabulateReserves(layer, matches, search, formatter)}
            renderImage={() => <ReserveImage reserves={matches} />}
            renderPrint={() => <ReservePrint reserves={matches} />}
            getPrintHeadline={() => findLeadingFigure(matches, formatter)}
          />
          {[...groupBy(visibleMatches, ({ kind }) => kind)].map(([kind, reserves]) => (
            <RowGroup key={kind} title={translate(GROUP_TITLES[kind])}>
              {reserves.map((reserve) => (
                <ReserveRow key={reserve.id} reserve={reserve} onSelect={onSelect} />
              ))}
            </RowGroup>
          ))}
        </>
      )}
      {visibleMatches.length < matches.length && (
        <ActionButton title={t`Show all ${matchCount}`} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: CARD_GAP },
});
