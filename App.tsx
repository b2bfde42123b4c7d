import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Toast } from './src/presentation/components/molecules/Screen/Toast';
import { useAppStartup } from './src/presentation/hooks/App/useAppStartup';
import { ServicesContext, type AppServices } from './src/presentation/hooks/App/useServices';
import { LocaleProvider } from './src/presentation/i18n/LocaleProvider';
import { RootNavigator } from './src/presentation/navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

interface Props {
  services: AppServices;
}

export function App({ services }: Props): ReactElement {
  const isReady = useAppStartup(services);
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        {isReady && (
          <LocaleProvider>
            <RootNavigator onReady={SplashScreen.hide} />
            <Toast />
          </LocaleProvider>
        )}
      </SafeAreaProvider>
    </ServicesContext>
  );
}
