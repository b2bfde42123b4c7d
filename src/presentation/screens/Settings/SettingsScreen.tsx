import { t } from '@lingui/core/macro';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { MISSING } from '../../i18n/numberFormatter';
import { ListRow } from '../../components/molecules/Common/ListRow';
import { RowGroup } from '../../components/molecules/Common/RowGroup';
import { TariffRows } from '../../components/organisms/Prices/TariffRows';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { CacheSettings } from '../../components/organisms/Settings/CacheSettings';
import { CountrySettings } from '../../components/organisms/Settings/CountrySettings';
import { PinSettings } from '../../components/organisms/Settings/PinSettings';
import { PriceUnitSettings } from '../../components/organisms/Settings/PriceUnitSettings';
import { SourceSettings } from '../../components/organisms/Settings/SourceSettings';
import { useUserCountry } from '../../hooks/Preferences/useUserCountry';

export function SettingsScreen(): ReactElement {
  const { country } = useUserCountry();
  return (
    <ScreenFrame worksOffline title={t`Settings`} subtitle={t`Saved on this device`}>
      <ScreenCardList>
        <CountrySettings />
        <PriceUnitSettings />
        {country.biddingZone !== null && <TariffRows country={country} />}
        <PinSettings />
        <CacheSettings />
        <SourceSettings />
        <RowGroup title={t`About Wattvane`}>
          <ListRow title={t`Version`} value={Constants.expoConfig?.version ?? MISSING} />
          <ListRow
            title={t`Privacy`}
            detail={[
              t`No account, no ads and no tracking.`,
              t`Your settings are stored only on this device.`,
            ].join('\n')}
          />
        </RowGroup>
      </ScreenCardList>
    </ScreenFrame>
  );
}
