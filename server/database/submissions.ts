import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { serializePayload, type Payload } from '@probewise/core';
import { CompiledQuery } from 'kysely';

import type { Database, DatabaseConnection } from './connection';
import type { PairingCode } from './pairingCodes';
import { buildSearchText } from './searchText';

/** The most versions of its one session that a single-use code accepts. */
const MAX_VERSION_COUNT = 20;

function hashPayload(payloadJson: string): Buffer {
  return createHash('sha256').update(payloadJson).digest();
}

/** A stored payload was validated when it arrived. */
export function parseStoredPayload(payloadJson: string): Payload {
  return JSON.parse(payloadJson) as Payload;
}

function buildRow({ shop_id, code, ticket }: PairingCode, payload: Payload) {
  const { session, deviceProfile } = payload;
  const payloadJson = serializePayload(payload);
  return {
    shop_id,
    code,
    ticket,
    session_id: session.id,
    revision: session.revision ?? null,
    search_text: buildSearchText(ticket, session.id, deviceProfile.model),
    payload_hash: hashPayload(payloadJson),
    payload: payloadJson,
  };
}

type SubmissionRow = ReturnType<typeof buildRow>;

/** A repeated payload keeps its row and becomes the newest arrival. */
function buildInsert(row: SubmissionRow) {
  const { shop_id, code, ticket, session_id, revision, search_text, payload_hash, payload } = row;
  return {
    name: 'insert_submission',
    text: `insert into submissions
        (shop_id, code, ticket, session_id, revision, search_text, payload_hash, payload)
      values ($1, $2, $3, $4, $5, $6, $7, $8)
      on conflict (code, payload_hash) do update set sequence_number = default, received_at = default
      returning id`,
    values: [shop_id, code, ticket, session_id, revision, search_text, payload_hash, payload],
  };
}

/** Whether a single-use code has room for `row`, and has served no other device profile. */
async function canAddVersion(database: Database, row: SubmissionRow): Promise<boolean> {
  const versions = await database
    .selectFrom('submissions')
    .select('payload')
    .where('code', '=', row.code)
    .limit(MAX_VERSION_COUNT)
    .execute();
  if (versions.some(({ payload }) => payload === row.payload)) return true;

  const hasSameProfile = ({ payload }: { payload: string }) =>
    isDeepStrictEqual(
      parseStoredPayload(payload).deviceProfile,
      parseStoredPayload(row.payload).deviceProfile
    );
  return versions.length < MAX_VERSION_COUNT && versions.every(hasSameProfile);
}

function storeWithSingleUseCode(database: Database, row: SubmissionRow) {
  return database.transaction().execute(async transaction => {
    // The update locks the code's row, so concurrent requests run the rest one at a time.
    const { numUpdatedRows } = await transaction
      .updateTable('pairing_codes')
      .set({ session_id: row.session_id })
      .where('code', '=', row.code)
      .where(where => where('session_id', 'is', null).or('session_id', '=', row.session_id))
      .executeTakeFirst();
    if (numUpdatedRows === 0n || !(await canAddVersion(transaction, row))) return undefined;

    const { text, values } = buildInsert(row);
    const { rows } = await transaction.executeQuery<{ id: string }>(
      CompiledQuery.raw(text, values)
    );
    return rows[0]?.id;
  });
}

/** Resolves to the submission's id, or to undefined when a single-use code refuses `payload`. */
export async function storeSubmission(
  { database, pool }: DatabaseConnection,
  pairingCode: PairingCode,
  payload: Payload
): Promise<string | undefined> {
  const row = buildRow(pairingCode, payload);
  if (!pairingCode.is_reusable) return storeWithSingleUseCode(database, row);

  const { rows } = await pool.query<{ id: string }>(buildInsert(row));
  return rows[0]?.id;
}

export async function findSubmissionId(database: Database, code: string, payload: Payload) {
  const row = await database
    .selectFrom('submissions')
    .select('id')
    .where('code', '=', code)
    .where('payload_hash', '=', hashPayload(serializePayload(payload)))
    .executeTakeFirst();
  return row?.id;
}
