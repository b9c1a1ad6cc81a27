import { createHash, randomBytes } from 'node:crypto';

import argon2 from 'argon2';
import { addHours } from 'date-fns/addHours';

import type { Database } from './connection';

export interface Shop {
  id: string;
  name: string;
}

const CONSOLE_SESSION_HOURS = 12;

export function normalizeLogin(login: string): string {
  return login.trim().toLowerCase();
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Resolves to undefined when `login` already exists. */
export async function createShop(
  database: Database,
  { name, login, password }: { name: string; login: string; password: string }
): Promise<Shop | undefined> {
  return database
    .insertInto('shops')
    .values({ name, login: normalizeLogin(login), password_hash: await argon2.hash(password) })
    .onConflict(conflict => conflict.column('login').doNothing())
    .returning(['id', 'name'])
    .executeTakeFirst();
}

/** Also signs the shop out everywhere. Resolves to undefined when no shop has the login. */
export async function resetPassword(
  database: Database,
  login: string,
  password: string
): Promise<Shop | undefined> {
  const passwordHash = await argon2.hash(password);
  return database.transaction().execute(async transaction => {
    const shop = await transaction
      .updateTable('shops')
      .set({ password_hash: passwordHash })
      .where('login', '=', normalizeLogin(login))
      .returning(['id', 'name'])
      .executeTakeFirst();
    if (shop === undefined) return undefined;
    await transaction.deleteFrom('console_sessions').where('shop_id', '=', shop.id).execute();
    return shop;
  });
}

/** Resolves to the token of a new console session, or to null when the credentials are wrong. */
export async function createConsoleSession(
  database: Database,
  login: string,
  password: string
): Promise<string | null> {
  const shop = await database
    .selectFrom('shops')
    .select(['id', 'password_hash'])
    .where('login', '=', normalizeLogin(login))
    .executeTakeFirst();
  if (shop === undefined) {
    // An unknown login takes as long as a wrong password.
    await argon2.hash(password);
    return null;
  }
  if (!(await argon2.verify(shop.password_hash, password))) return null;

  const token = randomBytes(32).toString('base64url');
  await database.deleteFrom('console_sessions').where('expires_at', '<', new Date()).execute();
  await database
    .insertInto('console_sessions')
    .values({
      token_hash: hashToken(token),
      shop_id: shop.id,
      expires_at: addHours(new Date(), CONSOLE_SESSION_HOURS),
    })
    .execute();
  return token;
}

export function findSignedInShop(database: Database, token: string): Promise<Shop | undefined> {
  return database
    .selectFrom('console_sessions')
    .innerJoin('shops', 'shops.id', 'shop_id')
    .select(['shops.id', 'shops.name'])
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', new Date())
    .executeTakeFirst();
}

export async function deleteConsoleSession(database: Database, token: string): Promise<void> {
  await database
    .deleteFrom('console_sessions')
    .where('token_hash', '=', hashToken(token))
    .execute();
}
