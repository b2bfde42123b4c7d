import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { redactSecrets, type SecretSettings } from './secrets';

export type { Logger };

export interface LoggerOptions {
  level?: LevelWithSilent;
  /** Defaults to stdout. */
  destination?: DestinationStream;
}

/** Logs JSON lines. Secrets are redacted by value, so it does not matter which field holds one. */
export function createLogger(
  settings: SecretSettings,
  { level = 'info', destination }: LoggerOptions = {},
): Logger {
  const redactValue = (_key: string, value: unknown): unknown =>
    typeof value === 'string' ? redactSecrets(value, settings) : value;
  const redactLine = (line: string): string => `${JSON.stringify(JSON.parse(line), redactValue)}\n`;
  return pino({ level, hooks: { streamWrite: redactLine } }, destination);
}
