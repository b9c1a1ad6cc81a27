import { createHash } from 'node:crypto';

import {
  serializePayload,
  summarizeSession,
  type Payload,
  type SessionSummary,
} from '@probewise/core';
import { sql, type Expression } from 'kysely';

import type { Database, DatabaseConnection } from './connection';
import { createPage, PAGE_SIZE } from './paging';

interface Receipt {
  submissionId: string;
  shopName: string;
}

interface Overview {
  model: string;
  summary: SessionSummary;
}

function hashPayload(payloadJson: string): Buffer {
  return createHash('sha256').update(payloadJson).digest();
}

/**
 * Claims the code and stores the payload in one statement, so that concurrent requests neither
 * share a single-use code nor store a payload twice. Resolves to undefined, and changes nothing,
 * when `code` cannot be used or `isAllowed` is false.
 */
export async function storeSubmission(
  { database, pool }: DatabaseConnection,
  code: string,
  payload: Payload,
  isAllowed: Expression<boolean>
): Promise<Receipt | undefined> {
  const payloadJson = serializePayload(payload);
  const hash = hashPayload(payloadJson);
  const sessionId = payload.session.id;
  const overview: Overview = {
    model: payload.deviceProfile.model,
    summary: summarizeSession(payload),
  };
  const isUsable = sql`code = ${code} and revoked_at is null and expires_at > now() and ${isAllowed}`;
  const query = sql`
    with claimed_code as (
      update pairing_codes set session_id = ${sessionId}
      where ${isUsable} and not is_reusable and (session_id is null or session_id = ${sessionId})
      returning shop_id, code, ticket
    ), usable_code as (
      select shop_id, code, ticket from pairing_codes where ${isUsable} and is_reusable
      union all select * from claimed_code
    )
    insert into submissions (shop_id, code, ticket, payload_hash, payload, overview)
    select *, ${hash}, ${payloadJson}, ${JSON.stringify(overview)} from usable_code
    -- The update changes nothing, and makes a repeated payload return its stored row.
    on conflict (payload_hash, shop_id) do update set ticket = submissions.ticket
    returning id as "submissionId", (select name from shops where shops.id = shop_id) as "shopName"
  `.compile(database);
  // PostgreSQL keeps the plan of a named statement.
  const { rows } = await pool.query<Receipt>({
    name: 'store_submission',
    text: query.sql,
    values: [...query.parameters],
  });
  return rows[0];
}

/** Finds a stored request, even if its code has expired or been revoked since. */
export function findReceipt(database: Database, code: string, payload: Payload) {
  return database
    .selectFrom('submissions')
    .innerJoin('shops', 'shops.id', 'shop_id')
    .select(['submissions.id as submissionId', 'shops.name as shopName'])
    .where('payload_hash', '=', hashPayload(serializePayload(payload)))
    .where('code', '=', code)
    .executeTakeFirst();
}

export async function listSubmissions(database: Database, shopId: string, cursor: string) {
  const rows = await database
    .selectFrom('submissions')
    .select(['id', 'sequence_number', 'ticket', 'overview', 'received_at'])
    .where('shop_id', '=', shopId)
    .where('sequence_number', '<', cursor)
    .orderBy('sequence_number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows.map(row => ({ ...row, overview: JSON.parse(row.overview) as Overview })));
}

export type SubmissionRow = Awaited<ReturnType<typeof listSubmissions>>['rows'][number];

export async function findSubmission(database: Database, shopId: string, id: string) {
  const row = await database
    .selectFrom('submissions')
    .select(['id', 'ticket', 'payload', 'received_at'])
    .where('shop_id', '=', shopId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row === undefined ? undefined : { ...row, payload: JSON.parse(row.payload) as Payload };
}

export type Submission = NonNullable<Awaited<ReturnType<typeof findSubmission>>>;

export async function deleteSubmission(database: Database, shopId: string, id: string) {
  await database
    .deleteFrom('submissions')
    .where('shop_id', '=', shopId)
    .where('id', '=', id)
    .execute();
}
