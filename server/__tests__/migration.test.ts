import { Migrator, sql } from 'kysely';

import { createTemporaryDatabase } from '../../dev/shop/databases';
import tables from '../../test/fixtures/database-v1.json';
import { readConfig } from '../config';
import { createServer } from '../createServer';
import { findCheckup, listCheckups } from '../database/checkups';
import { connectDatabase } from '../database/connection';
import { initialSchema } from '../database/migrations/initialSchema';
import { FIRST_PAGE_CURSOR } from '../database/paging';

const SHOP_ID = tables.shops[0].id;

let temporaryDatabase, server, database;

/** The fixture holds the exact rows that version 1.0.0 wrote, and is never regenerated. */
async function restoreReleasedDatabase(url) {
  const releasedDatabase = connectDatabase(url).database;
  const provider = { getMigrations: async () => ({ '0001_initial_schema': initialSchema }) };
  await new Migrator({ db: releasedDatabase, provider }).migrateToLatest();
  for (const [name, rows] of Object.entries(tables)) {
    const table = sql.table(name);
    await sql`insert into ${table} overriding system value
      select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(
      releasedDatabase
    );
  }
  await sql`alter table submissions alter sequence_number restart with 3;
    update pairing_codes set expires_at = now() + interval '1 day'`.execute(releasedDatabase);
  // A second code for the same payload left only this row.
  await sql`insert into pairing_codes (code, ticket, shop_id, is_reusable, expires_at, session_id)
    select 'ABC23XYZ', 'T-7', shop_id, is_reusable, expires_at, session_id from pairing_codes`.execute(
    releasedDatabase
  );
  await releasedDatabase.destroy();
}

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  await restoreReleasedDatabase(temporaryDatabase.url);
  ({ server, database } = await createServer(
    readConfig({ DATABASE_URL: temporaryDatabase.url, LOG_LEVEL: 'silent' })
  ));
});
afterEach(async () => {
  await server.close();
  await temporaryDatabase.dropDatabase();
});

const sendPayload = async (code, payload) =>
  (await server.inject({ method: 'POST', url: '/sessions', body: { code, payload } })).json();

it.each([
  ['', ['T-7', 'R-2041']],
  ['pixel 8', ['T-7', 'R-2041']],
  ['r 2041', ['R-2041']],
  ['t7', ['T-7']],
])('lists the latest version once per ticket for the query %j', async (query, expectedTickets) => {
  const { rows } = await listCheckups(database, SHOP_ID, { cursor: FIRST_PAGE_CURSOR, query });

  const version = { number: 2, count: 2, payload: JSON.parse(tables.submissions[1].payload) };
  expect(rows).toMatchObject(expectedTickets.map(ticket => ({ ticket, version })));
});

it.each(tables.submissions)('opens submission $id whole', async ({ id, payload }) => {
  expect((await findCheckup(database, SHOP_ID, id)).version.payload).toEqual(JSON.parse(payload));
});

it('recognizes the retry of a stored payload', async () => {
  const { id, code, payload } = tables.submissions[1];

  expect((await sendPayload(code, JSON.parse(payload))).submissionId).toBe(id);
});

it('takes a numbered update with the used code as the latest version', async () => {
  const payload = JSON.parse(tables.submissions[0].payload);
  payload.session.revision = 1;

  const { submissionId } = await sendPayload(tables.submissions[0].code, payload);

  expect((await findCheckup(database, SHOP_ID, submissionId)).version).toMatchObject({
    number: 3,
    count: 3,
  });
});
