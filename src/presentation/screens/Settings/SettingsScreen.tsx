import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { getCountryCurrency } from '../../../domain/money/currencies';
import { TariffRow } from '../../components/organisms/Planning/TariffRow';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { AboutSettings } from '../../components/organisms/Settings/AboutSettings';
import { BundledDataSettings } from '../../components/organisms/Settings/BundledDataSettings';
import { CacheSettings } from '../../components/organisms/Settings/CacheSettings';
import { CountrySettings } from '../../components/organisms/Settings/CountrySettings';
import { CurrencySettings } from '../../components/organisms/Settings/CurrencySettings';
import { LanguageSettings } from '../../components/organisms/Settings/LanguageSettings';
import { PinSettings } from '../../components/organisms/Settings/PinSettings';
import { PriceUnitSettings } from '../../components/organisms/Settings/PriceUnitSettings';
import { SourceSettings } from '../../components/organisms/Settings/SourceSettings';
import { useUserCountry } from '../../hooks/Preferences/useUserCountry';
import { useHasExchangePrice } from '../../hooks/Prices/useHasExchangePrice';

export function SettingsScreen(): ReactElement {
  const { country } = useUserCountry();
  const hasExchangePrice = useHasExchangePrice(country);
  return (
    <ScreenFrame worksOffline title={t`Settings`} subtitle={t`Saved on this device`}>
      <ScreenCardList>
        <CountrySettings />
        <LanguageSettings />
        {getCountryCurrency(country.code) !== 'EUR' && <CurrencySettings country={country} />}
        <PriceUnitSettings />
        {hasExchangePrice && <TariffRow country={country} />}
        <PinSettings />
        <CacheSettings />
        <SourceSettings />
        <BundledDataSettings />
        <AboutSettings />
      </ScreenCardList>
    </ScreenFrame>
  );
}
