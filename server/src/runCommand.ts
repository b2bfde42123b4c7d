import fullTimeZoneData from 'moment-timezone/data/packed/latest.json';
import { moment } from '../../src/domain/time/zonedMoment';
import { redactSecrets, type SecretSettings } from './secrets';

/** Runs the body of a process. If it throws, prints one line on stderr and exits with code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  // The domain bundles ten years of zone data, and imported history can be older.
  moment.tz.load(fullTimeZoneData);
  try {
    await command();
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.error(redactSecrets(message, process.env as SecretSettings).replace(/\s*\n\s*/g, ' '));
    process.exit(1);
  }
}
