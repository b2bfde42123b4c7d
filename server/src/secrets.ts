import { unescape } from 'node:querystring';
import type { Settings } from './settings';

export type SecretSettings = Pick<Settings, 'DATABASE_URL' | 'GIE_KEY' | 'ENTSOE_TOKEN'>;

const PASSWORD_PATTERNS = [/^[^:]+:\/\/[^:@]*:(.*)@/, /[?&]password=([^&]*)/];

function listSecrets({ DATABASE_URL = '', GIE_KEY, ENTSOE_TOKEN }: SecretSettings): string[] {
  const passwords = PASSWORD_PATTERNS.flatMap((pattern) => pattern.exec(DATABASE_URL)?.[1] ?? []);
  const decodedPasswords = passwords.map((password) => unescape(password));
  return [GIE_KEY, ENTSOE_TOKEN, ...passwords, ...decodedPasswords].flatMap(
    (secret) => secret?.trim() || [],
  );
}

/** Replaces the provider keys and the database password wherever they occur in `text`. */
export function redactSecrets(text: string, settings: SecretSettings): string {
  return listSecrets(settings).reduce(
    (redactedText, secret) => redactedText.replaceAll(secret, '[redacted]'),
    text,
  );
}
