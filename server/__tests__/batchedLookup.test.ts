import { setImmediate } from 'node:timers/promises';

import { createTemporaryDatabase } from '../../dev/shop/databases';
import { createBatchedLookup } from '../database/batchedLookup';
import { connectDatabase } from '../database/connection';

let temporaryDatabase, pool, findItem;

beforeEach(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  ({ pool } = connectDatabase(temporaryDatabase.url));
  await pool.query(`create table items (key text primary key, value integer);
    insert into items values ('a', 1), ('b', 2)`);
  findItem = createBatchedLookup(pool, {
    name: 'find_items',
    selectSql: 'select key, value from items',
    keyColumn: 'key',
  });
});
afterEach(async () => {
  await pool.end();
  await temporaryDatabase.dropDatabase();
});

const findValues = keys => Promise.all(keys.map(async key => (await findItem(key))?.value));

it('gives each concurrent call the row of its own key', async () => {
  expect(await findValues(['b', 'unknown', 'a', 'b'])).toEqual([2, undefined, 1, 2]);
});

it('sends one query for the callbacks of one event loop iteration', async () => {
  const querySpy = jest.spyOn(pool, 'query');

  await Promise.all(['a', 'b', 'unknown'].map(key => setImmediate(key).then(findItem)));

  expect(querySpy).toHaveBeenCalledTimes(1);
});

it('sees a write that was committed after an earlier call', async () => {
  await findItem('a');

  await pool.query('update items set value = 3');

  expect(await findValues(['a'])).toEqual([3]);
});

it('treats array syntax in a key as text', async () => {
  expect(await findValues(['a","b', '{a}', '\\', '', 'a'])).toEqual([...Array(4), 1]);
});

it('rejects every call of a batch whose query fails', async () => {
  await pool.query('drop table items');

  const outcomes = await Promise.allSettled([findItem('a'), findItem('b')]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
});
