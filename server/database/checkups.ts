import type { Payload } from '@probewise/core';
import { sql } from 'kysely';

import type { Database } from './connection';
import { createPage, PAGE_SIZE } from './paging';
import { buildSearchTerm, listTicketTerms } from './searchText';
import { parseStoredPayload } from './submissions';

/** A checkup is one session at one shop, and each distinct payload of it is a version. */
export interface Version {
  /** The id of a submission that holds it. */
  id: string;
  /** From 1 to `count`, in the order of the customer's changes. */
  number: number;
  count: number;
  receivedAt: Date;
  payload: Payload;
  previousPayload: Payload | null;
}

/** A session gains its `revision` with a change, so the versions without one come first. */
const VERSION_ORDER = sql`partition by session_id order by revision nulls first, sequence_number`;

function selectSubmissions(database: Database, shopId: string) {
  return database.selectFrom('submissions').where('shop_id', '=', shopId);
}

function selectVersions(database: Database, shopId: string, sessionIds: string[]) {
  const distinctPayloads = selectSubmissions(database, shopId)
    .where('session_id', '=', sql<string>`any(${sessionIds})`)
    .distinctOn('payload_hash')
    .selectAll()
    .orderBy('payload_hash')
    .orderBy('sequence_number', 'desc');
  const versions = database
    .selectFrom(distinctPayloads.as('distinct_payloads'))
    .select([
      'id',
      'session_id',
      'payload_hash',
      'payload',
      'received_at as receivedAt',
      sql<string | null>`lag(payload) over (${VERSION_ORDER})`.as('previousPayload'),
      sql<number>`(row_number() over (${VERSION_ORDER}))::integer`.as('number'),
      sql<number>`(count(*) over (partition by session_id))::integer`.as('count'),
    ]);
  return database.selectFrom(versions.as('versions'));
}

function parseVersion<Row extends { payload: string; previousPayload: string | null }>(row: Row) {
  const { payload, previousPayload, ...columns } = row;
  return {
    ...columns,
    payload: parseStoredPayload(payload),
    previousPayload: previousPayload === null ? null : parseStoredPayload(previousPayload),
  };
}

/** An exact ticket match excludes substring matches, so that T-1 is not listed after T-10 to T-199. */
async function resolveSearchPattern(database: Database, shopId: string, query: string) {
  const term = buildSearchTerm(query);
  if (term === '') return term;
  for (const ticketTerm of listTicketTerms(query)) {
    const ticketPattern = `${ticketTerm} %`;
    const ticketMatch = await selectSubmissions(database, shopId)
      .select('id')
      .where('search_text', 'like', ticketPattern)
      .limit(1)
      .executeTakeFirst();
    if (ticketMatch !== undefined) return ticketPattern;
  }
  return `%${term}%`;
}

/** One row per checkup and ticket, newest arrival first, each with the checkup's latest version. */
export async function listCheckups(
  database: Database,
  shopId: string,
  { cursor, query }: { cursor: string; query: string }
) {
  const pattern = query === '' ? '%' : await resolveSearchPattern(database, shopId, query);
  const arrivals = await selectSubmissions(database, shopId)
    .select(['sequence_number', 'session_id', 'ticket', 'received_at'])
    .where('sequence_number', '<', cursor)
    .where('search_text', 'like', pattern)
    .where(
      sql<boolean>`not exists (
        select from submissions as later
        where later.shop_id = submissions.shop_id and later.session_id = submissions.session_id
          and later.ticket = submissions.ticket
          and later.sequence_number > submissions.sequence_number
      )`
    )
    .orderBy('sequence_number', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();

  const sessionIds = arrivals.map(({ session_id }) => session_id);
  const latestVersions = await selectVersions(database, shopId, sessionIds)
    .selectAll()
    .whereRef('number', '=', 'count')
    .execute();
  return createPage(
    arrivals.flatMap(arrival => {
      const row = latestVersions.find(({ session_id }) => session_id === arrival.session_id);
      return row === undefined ? [] : { ...arrival, version: parseVersion(row) };
    })
  );
}

export type CheckupRow = Awaited<ReturnType<typeof listCheckups>>['rows'][number];

/** The version that the submission `id` holds, with its checkup's tickets and other versions. */
export async function findCheckup(database: Database, shopId: string, id: string) {
  const submission = await selectSubmissions(database, shopId)
    .select(['session_id', 'payload_hash'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (submission === undefined) return undefined;

  const versionQuery = selectVersions(database, shopId, [submission.session_id]);
  const [row, versions, ticketRows] = await Promise.all([
    versionQuery.selectAll().where('payload_hash', '=', submission.payload_hash).executeTakeFirst(),
    versionQuery.select(['id', 'number']).orderBy('number').execute(),
    selectSubmissions(database, shopId)
      .select('ticket')
      .distinct()
      .where('session_id', '=', submission.session_id)
      .where('ticket', '!=', '')
      .orderBy('ticket')
      .execute(),
  ]);
  if (row === undefined) return undefined;
  return { version: parseVersion(row), versions, tickets: ticketRows.map(({ ticket }) => ticket) };
}

export type Checkup = NonNullable<Awaited<ReturnType<typeof findCheckup>>>;

export async function findLatestVersionId(database: Database, shopId: string, sessionId: string) {
  const row = await selectVersions(database, shopId, [sessionId])
    .select('id')
    .whereRef('number', '=', 'count')
    .executeTakeFirst();
  return row?.id;
}

/** Deletes every version of the checkup that the submission `id` belongs to, under every ticket. */
export async function deleteCheckup(database: Database, shopId: string, id: string) {
  const sessionId = selectSubmissions(database, shopId).select('session_id').where('id', '=', id);
  await database
    .deleteFrom('submissions')
    .where('shop_id', '=', shopId)
    .where('session_id', '=', sessionId)
    .execute();
}
