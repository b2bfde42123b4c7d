import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Country } from '../../../../domain/places/Country';
import { useSheet } from '../../../hooks/App/useSheet';
import { useUserCountry } from '../../../hooks/Preferences/useUserCountry';
import { useWithheldZones } from '../../../hooks/Prices/useWithheldZones';
import { useZone } from '../../../hooks/Prices/useZone';
import { getZoneName } from '../../../i18n/placeNames';
import { AppText } from '../../atoms/Common/AppText';
import { Icon } from '../../atoms/Common/Icon';
import { PickerButton } from '../../molecules/Common/PickerButton';
import { ZonePickerSheet } from '../Sheet/ZonePickerSheet';

interface Props {
  country: Country;
}

/** Names the bidding zone, and asks until the user has chosen. Empty where the choice changes nothing. */
export function ZonePicker({ country }: Props): ReactElement | null {
  const { zone, isUndecided } = useZone(country);
  const { isOpen, openSheet, closeSheet } = useSheet();
  const { doesZoneMatter } = useWithheldZones(country);
  const isOwnCountry = useUserCountry().country.code === country.code;
  if (!zone || !doesZoneMatter) return null;
  return (
    <View style={styles.picker}>
      {isUndecided && isOwnCountry && (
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
