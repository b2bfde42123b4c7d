import { unescape } from 'node:querystring';
import type { Settings } from './settings';

export type SecretSettings = Pick<Settings, 'DATABASE_URL' | 'GIE_KEY' | 'ENTSOE_TOKEN'>;

function listSecrets({ DATABASE_URL = '', GIE_KEY, ENTSOE_TOKEN }: SecretSettings): string[] {
  const url = URL.parse(DATABASE_URL);
  const passwords = url
    ? [url.password, unescape(url.password), url.searchParams.get('password')]
    : [];
  return [GIE_KEY, ENTSOE_TOKEN, ...passwords].flatMap((secret) => secret?.trim() || []);
}

/** Replaces the provider keys and the database password wherever they occur in `text`. */
export function redactSecrets(text: string, settings: SecretSettings): string {
  return listSecrets(settings).reduce(
    (redactedText, secret) => redactedText.replaceAll(secret, '[redacted]'),
    text,
  );
}
