import { sql, type Kysely, type Migration } from 'kysely';

import { buildSearchText } from '../searchText';

const BATCH_SIZE = 5000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const NEW_COLUMNS = sql`
  create extension if not exists pg_trgm;
  alter table pairing_codes add request_key text, add unique (shop_id, request_key);
  alter table submissions
    add session_id uuid,
    add revision integer,
    add search_text text,
    drop constraint submissions_payload_hash_shop_id_key;
`;

const NEW_CONSTRAINTS = sql`
  alter table submissions
    alter session_id set not null,
    alter search_text set not null,
    add unique (code, payload_hash),
    drop overview;
  create index on submissions (session_id);
  create index on submissions using gin (search_text gin_trgm_ops);
  analyze submissions;
`;

/** Parses `overview` here, because PostgreSQL's JSON refuses the NUL that a model can hold. */
function deriveColumns(ticket: string, overview: string) {
  const { model, summary } = JSON.parse(overview) as { model: string; summary: { id: string } };
  return { session_id: summary.id, search_text: buildSearchText(ticket, summary.id, model) };
}

async function fillColumns(database: Kysely<unknown>, afterId: string): Promise<void> {
  const { rows } = await sql<{ id: string; ticket: string; overview: string }>`
    select id, ticket, overview from submissions where id > ${afterId} order by id limit ${BATCH_SIZE}
  `.execute(database);
  const lastId = rows.at(-1)?.id;
  if (lastId === undefined) return;

  const values = rows.map(({ id, ticket, overview }) => ({
    id,
    ...deriveColumns(ticket, overview),
  }));
  await sql`
    update submissions set session_id = batch.session_id, search_text = batch.search_text
    from json_to_recordset(${JSON.stringify(values)}) as batch (id uuid, session_id uuid, search_text text)
    where submissions.id = batch.id
  `.execute(database);
  await fillColumns(database, lastId);
}

/**
 * Version 1.0.0 stored a payload once per shop, so a second code for it was used without getting a
 * row. Each such code gets a copy of its session's latest submission.
 */
async function addMissingTickets(database: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; code: string; ticket: string; overview: string }>`
    select distinct on (pairing_codes.code)
      submissions.id, pairing_codes.code, pairing_codes.ticket, overview
    from pairing_codes join submissions using (shop_id, session_id)
    where not exists (select from submissions where code = pairing_codes.code)
    order by pairing_codes.code, submissions.sequence_number desc
  `.execute(database);
  for (const { id, code, ticket, overview } of rows) {
    const { search_text } = deriveColumns(ticket, overview);
    await sql`
      insert into submissions
        (code, ticket, search_text, shop_id, session_id, payload_hash, payload, overview, received_at)
      select ${code}, ${ticket}, ${search_text}, shop_id, session_id, payload_hash, payload, overview, received_at
      from submissions where id = ${id}
    `.execute(database);
  }
}

export const checkupVersions: Migration = {
  up: async (database: Kysely<unknown>) => {
    await NEW_COLUMNS.execute(database);
    await fillColumns(database, NIL_UUID);
    await addMissingTickets(database);
    await NEW_CONSTRAINTS.execute(database);
  },
};
