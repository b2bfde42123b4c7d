import { useState, type ReactElement } from 'react';
import { Banner } from '../../components/molecules/Screen/Banner';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenCardList } from '../../components/organisms/Screen/ScreenCardList';
import { SummaryCards } from '../../components/organisms/Summary/SummaryCards';
import { useUserCountry } from '../../hooks/Preferences/useUserCountry';
import { UserCountrySheet } from '../../components/organisms/Sheet/UserCountrySheet';

export function DashboardScreen(): ReactElement {
  const { country, isFallback } = useUserCountry();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  return (
    <>
      <ScreenFrame title={country.name} flagCode={country.code} onTitlePress={openPicker}>
        <ScreenCardList>
          {isFallback && (
            <Banner
              icon="flag-outline"
              message={`Showing ${country.name} for now. Tap to choose your country.`}
              onPress={openPicker}
            />
          )}
          <SummaryCards country={country} />
        </ScreenCardList>
      </ScreenFrame>
      {isPickerOpen && <UserCountrySheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
