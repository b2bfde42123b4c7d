import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { Country } from '../../../../domain/places/Country';
import { useWithheldZones } from '../../../hooks/Prices/useWithheldZones';
import { useZone } from '../../../hooks/Prices/useZone';
import { joinParts } from '../../../i18n/joinParts';
import { getAreaName, getZoneName } from '../../../i18n/placeNames';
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
  const { withheldZoneCodes } = useWithheldZones(country);
  const area = getAreaName(country.code);
  const zoneCount = country.zones.length;
  const introduction = plural(zoneCount, {
    one: `${area}: # zone, with its own price.`,
    other: `${area}: # zones, each with its own price.`,
  });
  return (
    <Sheet title={t`Choose your price zone`} onClose={onClose}>
      {(slideAway) => (
        <>
          <AppText color={palette.textSoft}>{introduction}</AppText>
          <OptionList
            label={t`Price zones`}
            options={country.zones.map(({ code }) => ({
              value: code,
              title: getZoneName(code),
              detail: joinParts(code, withheldZoneCodes.includes(code) && t`No hourly prices yet`),
            }))}
            value={zone && !isUndecided ? zone.code : null}
            onSelect={(zoneCode) => {
              chooseZone(zoneCode);
              slideAway();
            }}
          />
        </>
      )}
    </Sheet>
  );
}
