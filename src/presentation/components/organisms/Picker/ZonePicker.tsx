import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Country } from '../../../../domain/places/Country';
import { useZone } from '../../../hooks/Prices/useZone';
import { AppText } from '../../atoms/Common/AppText';
import { Icon } from '../../atoms/Common/Icon';
import { PickerButton } from '../../molecules/Common/PickerButton';
import { ZonePickerSheet } from '../Sheet/ZonePickerSheet';

interface Props {
  country: Country;
}

/** Names the bidding zone, and asks until the user has chosen. Empty for a country with one zone. */
export function ZonePicker({ country }: Props): ReactElement | null {
  const { zone, isUndecided } = useZone(country);
  const [isOpen, setIsOpen] = useState(false);
  if (!zone || country.zones.length === 1) return null;
  return (
    <View style={styles.picker}>
      {isUndecided && <AppText variant="label">Prices differ by zone. Which is yours?</AppText>}
      <PickerButton
        label="Price zone"
        title={zone.name}
        leading={<Icon name="location-outline" size={16} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ZonePickerSheet country={country} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
});
