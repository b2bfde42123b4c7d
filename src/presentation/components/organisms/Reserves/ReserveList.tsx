import { useState, type ReactElement } from 'react';
import type { Reserve, ReserveLayer } from '../../../../domain/reserves/Reserve';
import { summarizeReserve } from '../../../presenters/Reserves/reserveSummary';
import { tabulateReserves } from '../../../presenters/Reserves/reserveTables';
import { matchesSearch } from '../../../../domain/shared/textSearch';
import { groupBy } from '../../../../domain/shared/groupBy';
import { getAreaName } from '../../../../domain/places/areas';
import type { LayerData } from '../../../hooks/Reserves/useReserves';
import { ActionButton } from '../../atoms/Common/ActionButton';
import { AppText } from '../../atoms/Common/AppText';
import { EmptyState } from '../../molecules/Common/EmptyState';
import { RowGroup } from '../../molecules/Common/RowGroup';
import { SearchField } from '../../molecules/Common/SearchField';
import { ImageRows } from '../../molecules/Map/ImageRows';
import { ReserveRow } from '../../molecules/Reserves/ReserveRow';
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

const GROUP_TITLES: Record<Reserve['kind'], string> = {
  gas_storage: 'Sites, largest first',
  oil_stock: 'National stocks, thousand tonnes',
  oil_terminal: 'Terminals',
  coal_stock: 'National stocks, thousand tonnes',
};

function listSearchFields(reserve: Reserve): (string | null)[] {
  const facility = 'facility' in reserve ? [reserve.facility.name, reserve.facility.operator] : [];
  return [getAreaName(reserve.country), ...facility];
}

function renderImage(reserves: readonly Reserve[]): ReactElement {
  const rows = reserves.slice(0, MAX_IMAGE_ROW_COUNT).map((reserve) => {
    const { value, detail } = summarizeReserve(reserve);
    return { country: reserve.country, title: reserve.name, value, note: detail };
  });
  return (
    <>
      <ImageRows rows={rows} />
      {rows.length < reserves.length && (
        <AppText variant="footnote">{`The first ${rows.length} of ${reserves.length}`}</AppText>
      )}
    </>
  );
}

/** The map's data as a searchable list. An export holds what the search matches. */
export function ReserveList({ layer, data, initialSearch, onSelect }: Props): ReactElement {
  const [search, setSearch] = useState(initialSearch);
  const [isExpanded, setIsExpanded] = useState(false);
  const matches = data.reserves.filter((reserve) =>
    matchesSearch(search, listSearchFields(reserve)),
  );
  const visibleMatches = isExpanded ? matches : matches.slice(0, INITIAL_ROW_COUNT);
  return (
    <>
      <SearchField label="Search reserves" value={search} onChangeText={setSearch} />
      {matches.length === 0 ? (
        <EmptyState icon="search" title="No match" detail="Try a name, an operator or a country." />
      ) : (
        <>
          <ListHeading
            title={`Showing ${visibleMatches.length} of ${data.reserves.length}`}
            sourceIds={data.sourceIds}
            getTable={() => tabulateReserves(layer, matches, search)}
            renderImage={() => renderImage(matches)}
          />
          {[...groupBy(visibleMatches, ({ kind }) => kind)].map(([kind, reserves]) => (
            <RowGroup key={kind} title={GROUP_TITLES[kind]}>
              {reserves.map((reserve) => (
                <ReserveRow key={reserve.id} reserve={reserve} onSelect={onSelect} />
              ))}
            </RowGroup>
          ))}
        </>
      )}
      {visibleMatches.length < matches.length && (
        <ActionButton title={`Show all ${matches.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
