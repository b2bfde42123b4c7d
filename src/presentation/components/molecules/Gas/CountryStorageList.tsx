import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getAreaName, hasGasStorage } from '../../../../domain/places/areas';
import type { StorageComparison } from '../../../../domain/gas/storageComparison';
import { NO_STORAGE_STATUS } from '../../../../domain/gas/storageTarget';
import { AppText } from '../../atoms/Common/AppText';
import { palette } from '../../theme/palette';
import { CountryStorageRow } from './CountryStorageRow';

interface Props {
  comparison: StorageComparison;
  selectedArea?: string;
  onSelect(country: string): void;
}

export function CountryStorageList({
  comparison: { gasDay, countries },
  selectedArea,
  onSelect,
}: Props): ReactElement {
  const namesWithoutStorage = countries.flatMap(({ country }) =>
    hasGasStorage(country) ? [] : getAreaName(country),
  );

  return (
    <>
      <View>
        {countries
          .filter(({ country }) => hasGasStorage(country))
          .map((storage) => (
            <CountryStorageRow
              key={storage.country}
              storage={storage}
              sharedGasDay={gasDay}
              isSelected={storage.country === selectedArea}
              onSelect={onSelect}
            />
          ))}
      </View>
      {namesWithoutStorage.length > 0 && (
        <AppText variant="label" color={palette.textSoft}>
          {NO_STORAGE_STATUS.label}: {namesWithoutStorage.join(', ')}.
        </AppText>
      )}
      <AppText variant="footnote">
        Points are the gap to the same date last year. The 90% target is due between 1 Oct and 1
        Dec.
      </AppText>
    </>
  );
}
