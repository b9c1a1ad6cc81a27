import { sql, type Migration } from 'kysely';

/**
 * The default compression, pglz, takes a third of an insert's CPU time. PostgreSQL 13 and builds
 * without LZ4 keep it.
 */
export const payloadCompression: Migration = {
  up: async database => {
    const { rows } = await sql`
      select from pg_settings where name = 'default_toast_compression' and 'lz4' = any(enumvals)
    `.execute(database);
    if (rows.length === 0) return;
    await sql`alter table submissions alter payload set compression lz4`.execute(database);
  },
};
