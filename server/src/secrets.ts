import { unescape } from 'node:querystring';

/** The settings that hold a provider's key. A feed can require no other, so every key is redacted. */
export const KEY_SETTINGS = ['GIE_KEY', 'ENTSOE_TOKEN'] as const;

export type KeySetting = (typeof KEY_SETTINGS)[number];

export type SecretSettings = Partial<Record<KeySetting | 'DATABASE_URL', string>>;

const PASSWORD_PATTERNS = [/^[^:]+:\/\/[^:@]*:(.*)@/, /[?&]password=([^&]*)/];

function listSecrets({ DATABASE_URL = '', ...settings }: SecretSettings): string[] {
  const keys = KEY_SETTINGS.map((name) => settings[name]);
  const passwords = PASSWORD_PATTERNS.flatMap((pattern) => pattern.exec(DATABASE_URL)?.[1] ?? []);
  const decodedPasswords = passwords.map((password) => unescape(password));
  return [...keys, ...passwords, ...decodedPasswords].flatMap((secret) => secret?.trim() || []);
}

/** Replaces the provider keys and the database password wherever they occur in `text`. */
export function redactSecrets(text: string, settings: SecretSettings): string {
  return listSecrets(settings).reduce(
    (redactedText, secret) => redactedText.replaceAll(secret, '[redacted]'),
    text,
  );
}
