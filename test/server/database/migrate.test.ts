import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { migrateDatabase } from '../../../server/src/database/migrate';
import { createEmptyTestDatabase } from '../support/testDatabase';

const MIGRATION_NAMES = readdirSync(path.join(__dirname, '../../../server/migrations')).map(
  (fileName) => path.basename(fileName, '.sql'),
);

describe('migrateDatabase', () => {
  it('applies each migration once when servers start together', async (context) => {
    const database = await createEmptyTestDatabase();
    context.after(() => database.drop());
    const appliedNames = await Promise.all(
      Array.from({ length: 3 }, () => migrateDatabase(database.url)),
    );
    assert.deepEqual(appliedNames.flat(), MIGRATION_NAMES);
  });
});
