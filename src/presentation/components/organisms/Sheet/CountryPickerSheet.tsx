import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { matchesSearch } from '../../../../domain/shared/textSearch';
import { Flag } from '../../atoms/Common/Flag';
import { EmptyState } from '../../molecules/Common/EmptyState';
import { OptionList } from '../../molecules/Common/OptionList';
import { SearchField } from '../../molecules/Common/SearchField';
import { Sheet } from './Sheet';
import { compareAreaNames, getAreaName } from '../../../i18n/placeNames';
import { EU_AREA } from '../../../../domain/places/areas';
import { listAreaSearchFields } from '../../../presenters/Common/areaSearch';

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
  const matchingCodes = areaCodes
    .filter((code) => matchesSearch(search, listAreaSearchFields(code)))
    .sort((a, b) => Number(b === EU_AREA) - Number(a === EU_AREA) || compareAreaNames(a, b));
  return (
    <Sheet isFullHeight title={t`Choose a country`} onClose={onClose}>
      {(slideAway) => (
        <>
          <SearchField label={t`Search countries`} value={search} onChangeText={setSearch} />
          {matchingCodes.length === 0 ? (
            <EmptyState
              icon="search"
              title={t`No country matches`}
              detail={t`Try its English name or its two-letter code.`}
            />
          ) : (
            <OptionList
              label={t`Countries`}
              options={matchingCodes.map((code) => ({
                value: code,
                title: getAreaName(code),
                leading: <Flag code={code} size={22} />,
              }))}
              value={selectedCode}
              onSelect={(code) => {
                onSelect(code);
                slideAway();
              }}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
