import type { ReactElement } from 'react';
import { PinnedCountriesCard } from '../../components/organisms/Compare/PinnedCountriesCard';
import { CountryFallbackBanner } from '../../components/organisms/Picker/CountryFallbackBanner';
import { FullWidthItem } from '../../components/organisms/Screen/FullWidthItem';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { UserCountrySheet } from '../../components/organisms/Sheet/UserCountrySheet';
import { useSummaryCards } from '../../components/organisms/Summary/useSummaryCards';
import { useSheet } from '../../hooks/App/useSheet';
import { usePins } from '../../hooks/Preferences/usePins';
import { useUserCountry } from '../../hooks/Preferences/useUserCountry';
import { getAreaName } from '../../i18n/placeNames';

export function DashboardScreen(): ReactElement {
  const { country, isFallback } = useUserCountry();
  const { pinnedCodes } = usePins();
  const cards = useSummaryCards(
    country,
    pinnedCodes.length > 0 && <PinnedCountriesCard key="pinned" countryCodes={pinnedCodes} />,
  );
  const { isOpen, openSheet, closeSheet } = useSheet();
  const { code } = country;
  return (
    <>
      <ScreenFrame title={getAreaName(code)} flagCode={code} onTitlePress={openSheet}>
        <ScreenCardList>
          {isFallback && (
            <FullWidthItem>
              <CountryFallbackBanner fallbackCode={code} onOpenPicker={openSheet} />
            </FullWidthItem>
          )}
          {cards}
        </ScreenCardList>
      </ScreenFrame>
      {isOpen && <UserCountrySheet onClose={closeSheet} />}
    </>
  );
}
