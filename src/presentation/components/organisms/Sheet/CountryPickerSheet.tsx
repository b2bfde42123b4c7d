import { useState, type ReactElement } from 'react';
import { matchesSearch } from '../../../../domain/shared/textSearch';
import { getAreaName } from '../../../../domain/places/areas';
import { Flag } from '../../atoms/Common/Flag';
import { EmptyState } from '../../molecules/Common/EmptyState';
import { OptionList } from '../../molecules/Common/OptionList';
import { SearchField } from '../../molecules/Common/SearchField';
import { Sheet } from './Sheet';

interface Props {
  areaCodes: readonly string[];
  selectedCode: string | null;
  onSelect(code: string): void;
  onClose(): void;
}

export function CountryPickerSheet({
  areaCodes,
  selectedCode,
  onSelect,
  onClose,
}: Props): ReactElement {
  const [search, setSearch] = useState('');
  const matchingCodes = areaCodes.filter((code) =>
    matchesSearch(search, [getAreaName(code), code]),
  );
  return (
    <Sheet isFullHeight title="Choose a country" onClose={onClose}>
      <SearchField label="Search countries" value={search} onChangeText={setSearch} />
      {matchingCodes.length === 0 ? (
        <EmptyState
          icon="search"
          title="No country matches"
          detail="Try its English name or its two-letter code."
        />
      ) : (
        <OptionList
          label="Countries"
          options={matchingCodes.map((code) => ({
            value: code,
            title: getAreaName(code),
            leading: <Flag code={code} size={22} />,
          }))}
          value={selectedCode}
          onSelect={(code) => {
            onSelect(code);
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
