import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Country } from '../../../../domain/places/Country';
import { useZone } from '../../../hooks/Prices/useZone';
import { AppText } from '../../atoms/Common/AppText';
import { Icon } from '../../atoms/Common/Icon';
import { PickerButton } from '../../molecules/Common/PickerButton';
import { ZonePickerSheet } from '../Sheet/ZonePickerSheet';
import { useSheet } from '../../../hooks/App/useSheet';
import { getZoneName } from '../../../i18n/placeNames';

interface Props {
  country: Country;
}

/** Names the bidding zone, and asks until the user has chosen. Empty for a country with one zone. */
export function ZonePicker({ country }: Props): ReactElement | null {
  const { zone, isUndecided } = useZone(country);
  const { isOpen, openSheet, closeSheet } = useSheet();
  if (!zone || country.zones.length === 1) return null;
  return (
    <View style={styles.picker}>
      {isUndecided && (
        <AppText variant="label">{t`Prices differ by zone. Which is yours?`}</AppText>
      )}
      <PickerButton
        label={t`Price zone`}
        title={getZoneName(zone.code)}
        leading={<Icon name="location-outline" size={16} />}
        onPress={openSheet}
      />
      {isOpen && <ZonePickerSheet country={country} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
});
