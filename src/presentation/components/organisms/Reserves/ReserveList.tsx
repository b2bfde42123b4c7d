import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Reserve, ReserveLayer } from '../../../../domain/reserves/Reserve';
import { groupBy } from '../../../../domain/shared/groupBy';
import { matchesSearch } from '../../../../domain/shared/textSearch';
import { useFormatter } from '../../../hooks/App/useFormatter';
import type { LayerData } from '../../../hooks/Reserves/useReserves';
import type { Formatter } from '../../../i18n/Formatter';
import { translate } from '../../../i18n/translate';
import { getReserveName } from '../../../presenters/Reserves/reserveNames';
import { listReserveSearchFields } from '../../../presenters/Reserves/reserveSearch';
import { summarizeReserve } from '../../../presenters/Reserves/reserveSummary';
import { tabulateReserves } from '../../../presenters/Reserves/reserveTables';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { EmptyState } from '../../molecules/Common/EmptyState';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { SearchField } from '../../molecules/Common/SearchField';
import { ImageRows } from '../../molecules/Map/ImageRows';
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
const MAX_IMAGE_ROW_COUNT = 27;

const GROUP_TITLES: Record<Reserve['kind'], MessageDescriptor> = {
  gas_storage: msg`Sites, largest first`,
  oil_stock: msg`National stocks, thousand tonnes`,
  oil_terminal: msg`Terminals`,
  lng_stock: msg`National totals`,
  lng_terminal: msg`Terminals`,
  coal_stock: msg`National stocks, thousand tonnes`,
};

function renderImage(reserves: readonly Reserve[], formatter: Formatter): ReactElement {
  const rows = reserves.slice(0, MAX_IMAGE_ROW_COUNT).map((reserve) => {
    const { value, detail } = summarizeReserve(reserve, formatter);
    return { country: reserve.country, title: getReserveName(reserve), value, note: detail };
  });
  const shownCount = formatter.formatNumber(rows.length);
  const totalCount = formatter.formatNumber(reserves.length);
  return (
    <>
      <ImageRows rows={rows} />
      {rows.length < reserves.length && (
        <AppText variant="footnote">{t`The first ${shownCount} of ${totalCount}`}</AppText>
      )}
    </>
  );
}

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
            renderImage={() => renderImage(matches, formatter)}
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
