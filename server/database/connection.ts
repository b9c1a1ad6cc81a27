import { Socket } from 'node:net';

import { Kysely, PostgresDialect, sql } from 'kysely';
import { Pool } from 'pg';

import type { DatabaseSchema } from './schema';

export type Database = Kysely<DatabaseSchema>;

export interface DatabaseConnection {
  database: Database;
  /** The pool under `database`, for prepared statements, which Kysely cannot send. */
  pool: Pool;
}

/** Bounds the wait for a connection or a reply, at a third of the app's request timeout. */
const TIMEOUT_MS = 5000;

/**
 * PostgreSQL cancels a slow statement before its socket times out. A backend that waits for a lock
 * does not notice a closed socket, and would keep its connection beside the pool's replacement.
 */
const STATEMENT_TIMEOUT_MS = TIMEOUT_MS - 1000;

/**
 * The socket closes after `TIMEOUT_MS` of silence, so that the pool replaces it. pg's
 * `query_timeout` would return the dead connection to the pool.
 */
function createSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(TIMEOUT_MS, () => {
    const error = new Error(`PostgreSQL sent nothing for ${TIMEOUT_MS} ms`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

export function connectDatabase(connectionString: string): DatabaseConnection {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: TIMEOUT_MS,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits it, despite its type.
    onConnect: client => client.query(`set statement_timeout = ${STATEMENT_TIMEOUT_MS}`),
    stream: createSocket,
  });
  // A lost connection fails its query and is replaced. An unhandled `error` event would end the process.
  const ignoreError = () => undefined;
  pool.on('error', ignoreError).on('connect', client => client.on('error', ignoreError));
  return { pool, database: new Kysely<DatabaseSchema>({ dialect: new PostgresDialect({ pool }) }) };
}

export function isDatabaseReachable(database: Database): Promise<boolean> {
  return sql`select 1`.execute(database).then(
    () => true,
    () => false
  );
}
