import type { ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { useZone } from '../../../hooks/Prices/useZone';
import { AppText } from '../../atoms/Common/AppText';
import { OptionList } from '../../molecules/Common/OptionList';
import { palette } from '../../theme/palette';
import { Sheet } from './Sheet';

interface Props {
  country: Country;
  onClose(): void;
}

export function ZonePickerSheet({ country, onClose }: Props): ReactElement {
  const { zone, isUndecided, chooseZone } = useZone(country);
  return (
    <Sheet title="Choose your price zone" onClose={onClose}>
      <AppText color={palette.textSoft}>
        {country.name} has {country.zones.length} zones, each with its own price.
      </AppText>
      <OptionList
        label="Price zones"
        options={country.zones.map(({ code, name }) => ({
          value: code,
          title: name,
          detail: code,
        }))}
        value={zone && !isUndecided ? zone.code : null}
        onSelect={(zoneCode) => {
          chooseZone(zoneCode);
          onClose();
        }}
      />
    </Sheet>
  );
}
