import { randomUUID } from 'node:crypto';

import { Client, DatabaseError } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

/** `duplicate_database`, and `unique_violation` when two processes create it at once. */
const DUPLICATE_ERROR_CODES = ['42P04', '23505'];

function getServerUrl(): string {
  const url = process.env.DATABASE_URL ?? '';
  return url === '' ? DEFAULT_DATABASE_URL : url;
}

/** Runs one statement on the PostgreSQL server at `DATABASE_URL`. */
export async function runAdminQuery(statement: string): Promise<void> {
  const client = new Client({ connectionString: getServerUrl(), connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `PostgreSQL is not reachable at ${client.host}:${client.port}. Start it or set DATABASE_URL`,
      { cause }
    );
  });
  await client.query(statement).finally(() => client.end());
}

/** Resolves to the address of the database `name`, creating it if needed. */
export async function ensureDatabase(name: string): Promise<string> {
  await runAdminQuery(`create database ${name} template template0 encoding 'UTF8'`).catch(
    (error: unknown) => {
      const isDuplicate =
        error instanceof DatabaseError && DUPLICATE_ERROR_CODES.includes(error.code ?? '');
      if (!isDuplicate) throw error;
    }
  );
  const url = new URL(getServerUrl());
  url.pathname = `/${name}`;
  return url.href;
}

export async function createTemporaryDatabase() {
  const name = `probewise_test_${randomUUID().replaceAll('-', '')}`;
  const dropDatabase = () => runAdminQuery(`drop database ${name} with (force)`);
  return { name, url: await ensureDatabase(name), dropDatabase };
}
