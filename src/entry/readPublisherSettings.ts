import type { PublisherSettings } from '../presentation/legal/PublisherSettings';

/** A blank value counts as unset. app.config.ts validates both. */
export function readPublisherSettings(): PublisherSettings {
  return {
    supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL?.trim() || undefined,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL?.trim() || undefined,
  };
}
