import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { serializePayload, type Payload } from '@probewise/core';
import { CompiledQuery } from 'kysely';

import type { Database, DatabaseConnection } from './connection';
import type { CodeTerms } from './pairingCodes';
import { buildSearchText } from './searchText';

/** The most versions of its one session that a single-use code accepts. */
const MAX_VERSION_COUNT = 20;

const INSERT_SUBMISSION = `insert into submissions
    (shop_id, code, ticket, session_id, revision, search_text, payload_hash, payload)
  select $1, $2, $3, $4, $5, $6, $7, $8`;

/** A repeated payload keeps its row and becomes the newest arrival. */
const UPSERT_STATEMENT = {
  name: 'upsert_submission',
  text: `${INSERT_SUBMISSION}
    on conflict (code, payload_hash) do update set sequence_number = default, received_at = default
    returning id`,
};

/** Binds an unused code to the session and inserts atomically. Returns no row for a used code. */
const FIRST_USE_STATEMENT = {
  name: 'insert_first_submission',
  text: `with bound_code as (
      update pairing_codes set session_id = $4 where code = $2 and session_id is null returning code
    )
    ${INSERT_SUBMISSION} from bound_code
    returning id`,
};

function hashPayload(payloadJson: string): Buffer {
  return hash('sha256', payloadJson, 'buffer');
}

/** A stored payload was validated when it arrived. */
export function parseStoredPayload(payloadJson: string): Payload {
  return JSON.parse(payloadJson) as Payload;
}

/** The parameters `$1` to `$8` of `INSERT_SUBMISSION`. */
function listInsertValues({ shop_id, code, ticket }: CodeTerms, payload: Payload) {
  const { id, revision = null } = payload.session;
  const searchText = buildSearchText(ticket, id, payload.deviceProfile.model);
  const payloadJson = serializePayload(payload);
  return [shop_id, code, ticket, id, revision, searchText, hashPayload(payloadJson), payloadJson];
}

/** Whether `code` is below `MAX_VERSION_COUNT`, and has stored no other device profile. */
async function canAddVersion(database: Database, code: string, { deviceProfile }: Payload) {
  const versions = await database
    .selectFrom('submissions')
    .select('payload')
    .where('code', '=', code)
    .limit(MAX_VERSION_COUNT)
    .execute();
  const hasSameProfile = ({ payload }: { payload: string }) =>
    isDeepStrictEqual(parseStoredPayload(payload).deviceProfile, deviceProfile);
  return versions.length < MAX_VERSION_COUNT && versions.every(hasSameProfile);
}

/** Stores a retry or an update of the session that a single-use code is bound to. */
function storeWithUsedCode(database: Database, pairingCode: CodeTerms, payload: Payload) {
  const { code } = pairingCode;
  return database.transaction().execute(async transaction => {
    // The row lock serializes the requests for one code.
    const lockedCode = await transaction
      .selectFrom('pairing_codes')
      .select('id')
      .where('code', '=', code)
      .where('session_id', '=', payload.session.id)
      .forUpdate()
      .executeTakeFirst();
    if (lockedCode === undefined) return undefined;

    const isRetry = (await findSubmissionId(transaction, code, payload)) !== undefined;
    if (!isRetry && !(await canAddVersion(transaction, code, payload))) return undefined;

    const { rows } = await transaction.executeQuery<{ id: string }>(
      CompiledQuery.raw(UPSERT_STATEMENT.text, listInsertValues(pairingCode, payload))
    );
    return rows[0]?.id;
  });
}

/** Resolves to the submission's id, or to undefined when a single-use code refuses `payload`. */
export async function storeSubmission(
  { database, pool }: DatabaseConnection,
  pairingCode: CodeTerms,
  payload: Payload
): Promise<string | undefined> {
  const statement = pairingCode.is_reusable ? UPSERT_STATEMENT : FIRST_USE_STATEMENT;
  const values = listInsertValues(pairingCode, payload);
  const { rows } = await pool.query<{ id: string }>({ ...statement, values });
  return rows[0]?.id ?? storeWithUsedCode(database, pairingCode, payload);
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
