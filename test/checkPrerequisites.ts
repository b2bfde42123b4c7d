// Stops `npm test` with one line if PostgreSQL or Chromium is missing.
import { runCommand } from '../server/src/runCommand';
import { findChromium } from './browser/support/chromium';
import { createEmptyTestDatabase } from './server/support/testDatabase';

void runCommand(async () => {
  const database = await createEmptyTestDatabase();
  await database.drop();
  findChromium();
});
