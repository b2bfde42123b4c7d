import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Country } from '../../../../domain/places/Country';
import { getAreaName } from '../../../i18n/placeNames';
import { Chip } from '../../atoms/Common/Chip';
import { Flag } from '../../atoms/Common/Flag';

interface Props {
  /** Names the group for screen readers. */
  label: string;
  countries: readonly Country[];
  selectedCodes: readonly string[];
  /** Disables the chips that are not selected. */
  isLimitReached: boolean;
  onToggle(code: string): void;
  /** Shows each country's code in place of its flag and name. */
  isCompact?: boolean;
}

export function CountryChips({
  label,
  countries,
  selectedCodes,
  isLimitReached,
  onToggle,
  isCompact,
}: Props): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.chips}>
      {countries.map(({ code }) => {
        const name = getAreaName(code);
        const isSelected = selectedCodes.includes(code);
        return (
          <Chip
            key={code}
            role="checkbox"
            title={isCompact ? code : name}
            label={isCompact ? `${code}, ${name}` : name}
            leading={!isCompact && <Flag code={code} size={15} />}
            isSelected={isSelected}
            isDisabled={isLimitReached && !isSelected}
            onPress={() => onToggle(code)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
