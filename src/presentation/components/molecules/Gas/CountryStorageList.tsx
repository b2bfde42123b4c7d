import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StorageComparison } from '../../../../domain/gas/storageComparison';
import { hasGasStorage } from '../../../../domain/places/areas';
import { getAreaName } from '../../../i18n/placeNames';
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
  const names = namesWithoutStorage.join(', ');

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
          {t({
            message: `No storage: ${names}.`,
            comment: 'A list of countries without gas storage',
          })}
        </AppText>
      )}
      <AppText variant="footnote">
        {t`Points are the gap to the same date last year. The 90% target is due between 1 Oct and 1 Dec.`}
      </AppText>
    </>
  );
}
