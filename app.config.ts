// The part of the configuration that depends on the build environment. The rest is in app.json.
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

/** Android's default is 6 MB. The cache holds up to 20 MB, and SQLite needs room beyond that. */
const ANDROID_STORAGE_SIZE_MB = 30;

function assertReleaseApiUrl(apiUrl = ''): void {
  if (URL.canParse(apiUrl) && new URL(apiUrl).protocol === 'https:') return;
  throw new Error(
    `A release needs EXPO_PUBLIC_API_URL set to the server's https:// address, but it is "${apiUrl}".`,
  );
}

function withLargerAndroidStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

export default function createAppConfig({ config }: ConfigContext): ExpoConfig {
  // Expo sets NODE_ENV to "production" whenever it bundles for a release.
  if (process.env.NODE_ENV === 'production') assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim() || undefined;
  return withLargerAndroidStorage({
    ...(config as ExpoConfig),
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasGoogleMapsKey: androidGoogleMapsApiKey !== undefined },
  });
}
