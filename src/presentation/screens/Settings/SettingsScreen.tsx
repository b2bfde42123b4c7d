import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { TariffRows } from '../../components/organisms/Prices/TariffRows';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { AboutSettings } from '../../components/organisms/Settings/AboutSettings';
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
        <AboutSettings />
      </ScreenCardList>
    </ScreenFrame>
  );
}
