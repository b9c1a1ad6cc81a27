import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { Pool } from 'pg';

import { checkupVersions } from './migrations/checkupVersions';
import { initialSchema } from './migrations/initialSchema';
import { payloadCompression } from './migrations/payloadCompression';

/** A released migration is never edited; a change is a new entry. */
const MIGRATIONS = {
  '0001_initial_schema': initialSchema,
  '0002_checkup_versions': checkupVersions,
  '0003_payload_compression': payloadCompression,
};

/**
 * Uses a connection of its own, because a migration can outlast a request's timeouts. Kysely takes
 * a lock, so several server processes can start at once.
 */
export async function migrateDatabase(connectionString: string): Promise<void> {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: 5000 });
  const database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  await database.destroy();
  if (error !== undefined)
    throw new Error('The database at DATABASE_URL could not be migrated', { cause: error });
}
