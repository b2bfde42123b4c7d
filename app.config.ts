// The part of the configuration that depends on the build environment. The rest is in app.json.
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import { z } from 'zod';

/** Android's default is 6 MB. The cache holds up to 20 MB, and SQLite needs room beyond that. */
const ANDROID_STORAGE_SIZE_MB = 30;

function isHttpsUrl(url: string): boolean {
  return URL.canParse(url) && new URL(url).protocol === 'https:';
}

function assertReleaseApiUrl(apiUrl = ''): void {
  if (isHttpsUrl(apiUrl)) return;
  throw new Error(
    `A release needs EXPO_PUBLIC_API_URL set to the server's https:// address, but it is "${apiUrl}".`,
  );
}

function assertPublisherSettings(): void {
  const supportEmail = process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.trim();
  if (supportEmail && !z.email().safeParse(supportEmail).success) {
    throw new Error(
      `EXPO_PUBLIC_SUPPORT_EMAIL must be an email address, but it is "${supportEmail}".`,
    );
  }
  const policyUrl = process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL?.trim();
  if (policyUrl && !isHttpsUrl(policyUrl)) {
    throw new Error(
      `EXPO_PUBLIC_PRIVACY_POLICY_URL must be an https:// address, but it is "${policyUrl}".`,
    );
  }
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
  assertPublisherSettings();

  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim() || undefined;
  return withLargerAndroidStorage({
    ...(config as ExpoConfig),
    plugins: [...(config.plugins ?? []), ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { ...config.extra, hasGoogleMapsKey: androidGoogleMapsApiKey !== undefined },
  });
}
