import { Suspense, useState, type ReactElement } from 'react';
import { Banner } from '../../components/molecules/Screen/Banner';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { ScreenScrollView } from '../../components/organisms/Screen/ScreenScrollView';
import { SummaryCards } from '../../components/organisms/Summary/SummaryCards';
import { deferComponent } from '../../deferred/deferComponent';
import { useUserCountry } from '../../hooks/Preferences/useUserCountry';

const UserCountrySheet = deferComponent((bundle) => bundle.UserCountrySheet);

export function DashboardScreen(): ReactElement {
  const { country, isFallback } = useUserCountry();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = (): void => setIsPickerOpen(true);
  return (
    <>
      <ScreenFrame title={country.name} flagCode={country.code} onTitlePress={openPicker}>
        <ScreenScrollView>
          {isFallback && (
            <Banner
              icon="flag-outline"
              message={`Showing ${country.name} for now. Tap to choose your country.`}
              onPress={openPicker}
            />
          )}
          <SummaryCards country={country} />
        </ScreenScrollView>
      </ScreenFrame>
      <Suspense>
        {isPickerOpen && <UserCountrySheet onClose={() => setIsPickerOpen(false)} />}
      </Suspense>
    </>
  );
}
