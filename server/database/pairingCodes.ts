import { randomInt, randomUUID } from 'node:crypto';

import { PAIRING_CODE_ALPHABET, PAIRING_CODE_LENGTH } from '@probewise/core';
import { addDays } from 'date-fns/addDays';
import type { Selectable } from 'kysely';
import type { Pool } from 'pg';

import { createBatchedLookup } from './batchedLookup';
import type { Database } from './connection';
import { createPage, PAGE_SIZE } from './paging';
import type { PairingCodesTable } from './schema';

export const DEFAULT_VALID_DAYS = 7;
export const MAX_VALID_DAYS = 365;
export const MAX_TICKET_LENGTH = 60;

export type PairingCode = Selectable<PairingCodesTable>;
/** The columns that decide whether a code accepts a checkup, and under which ticket. */
export type CodeTerms = Omit<PairingCode, 'id' | 'sequence_number' | 'request_key'>;
export type CodeState = 'active' | 'used' | 'expired' | 'revoked';

interface CodeOptions {
  ticket: string;
  validDays: number;
  isReusable: boolean;
}

export function getCodeState(pairingCode: CodeTerms): CodeState {
  if (pairingCode.revoked_at !== null) return 'revoked';
  if (pairingCode.expires_at <= new Date()) return 'expired';
  return pairingCode.session_id === null ? 'active' : 'used';
}

function generateCode(): string {
  const getRandomCharacter = () => PAIRING_CODE_ALPHABET[randomInt(PAIRING_CODE_ALPHABET.length)];
  return Array.from({ length: PAIRING_CODE_LENGTH }, getRandomCharacter).join('');
}

/** Issues one code per `formId` and `options`, however often the form is submitted. */
export async function issueCode(
  database: Database,
  shopId: string,
  options: CodeOptions,
  formId: string = randomUUID()
): Promise<PairingCode> {
  const requestKey = JSON.stringify([formId, options]);
  await database
    .insertInto('pairing_codes')
    .values({
      code: generateCode(),
      shop_id: shopId,
      ticket: options.ticket,
      is_reusable: options.isReusable,
      expires_at: addDays(new Date(), options.validDays),
      request_key: requestKey,
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const pairingCode = await selectShopCodes(database, shopId)
    .where('request_key', '=', requestKey)
    .executeTakeFirst();
  // There is no row when the generated code collides with an existing one.
  return pairingCode ?? issueCode(database, shopId, options, formId);
}

export function createCodeLookup(pool: Pool) {
  return createBatchedLookup<CodeTerms & { shopName: string }>(pool, {
    name: 'find_codes',
    // With a join in place of the subquery, PostgreSQL scans all shops for each batch.
    selectSql: `select code, shop_id, ticket, is_reusable, expires_at, revoked_at, session_id,
        (select name from shops where shops.id = shop_id) as "shopName"
      from pairing_codes`,
    keyColumn: 'code',
  });
}

function selectShopCodes(database: Database, shopId: string) {
  return database.selectFrom('pairing_codes').selectAll().where('shop_id', '=', shopId);
}

export function findShopCode(database: Database, shopId: string, id: string) {
  return selectShopCodes(database, shopId).where('id', '=', id).executeTakeFirst();
}

export async function listCodes(database: Database, shopId: string, cursor: string) {
  const rows = await selectShopCodes(database, shopId)
    .where('sequence_number', '<', cursor)
    .orderBy('sequence_number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows);
}

export async function revokeCode(database: Database, shopId: string, id: string): Promise<void> {
  await database
    .updateTable('pairing_codes')
    .set({ revoked_at: new Date() })
    .where('shop_id', '=', shopId)
    .where('id', '=', id)
    .execute();
}
