import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CountryStorage, StorageComparison } from '../../../../domain/gas/storageComparison';
import { hasGasStorage } from '../../../../domain/places/areas';
import { getAreaName } from '../../../i18n/placeNames';
import { AppText } from '../../atoms/Common/AppText';
import { spacing } from '../../theme/metrics';
import { palette } from '../../theme/palette';
import { CountryStorageRow } from './CountryStorageRow';

interface Props {
  comparison: StorageComparison;
  selectedArea?: string;
  onSelect(country: string): void;
  /** Stands between the rows and the notes. */
  children?: ReactNode;
}

export function CountryStorageList({
  comparison: { gasDay, countries },
  selectedArea,
  onSelect,
  children,
}: Props): ReactElement {
  const withStorage = countries.filter(({ country }) => hasGasStorage(country));
  const outdated = withStorage.filter(({ isComparable }) => !isComparable);
  const names = countries
    .flatMap(({ country }) => (hasGasStorage(country) ? [] : getAreaName(country)))
    .join(', ');

  function renderRow(storage: CountryStorage): ReactElement {
    return (
      <CountryStorageRow
        key={storage.country}
        storage={storage}
        sharedGasDay={gasDay}
        isSelected={storage.country === selectedArea}
        onSelect={onSelect}
      />
    );
  }

  return (
    <>
      <View>
        {withStorage.filter(({ isComparable }) => isComparable).map(renderRow)}
        {outdated.length > 0 && (
          <AppText
            role="heading"
            variant="overline"
            color={palette.textMuted}
            style={styles.heading}
          >
            {t({ message: 'Old or missing data', comment: 'Heading in a list of countries' })}
          </AppText>
        )}
        {outdated.map(renderRow)}
        {children}
      </View>
      {names !== '' && (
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

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md, marginBottom: spacing.xs },
});
