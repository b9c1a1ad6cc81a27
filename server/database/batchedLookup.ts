import DataLoader from 'dataloader';
import type { Pool, QueryResultRow } from 'pg';

interface LookupQuery<Row> {
  /** The name of the prepared statement. */
  name: string;
  /** A `select` statement without a `where` clause. */
  selectSql: string;
  /** A unique text column among those that `selectSql` returns. */
  keyColumn: keyof Row & string;
}

/**
 * Returns a function that finds a row by its key. The calls of one event loop iteration share one
 * query. Nothing is cached, so a call sees every write that was committed before it.
 */
export function createBatchedLookup<Row extends QueryResultRow>(
  pool: Pool,
  { name, selectSql, keyColumn }: LookupQuery<Row>
): (key: string) => Promise<Row | undefined> {
  // The subquery hides the array's length. With `any($1)`, PostgreSQL plans each small batch anew.
  const text = `${selectSql} where ${keyColumn} = any(array(select unnest($1::text[])))`;

  async function findRows(keys: readonly string[]) {
    const { rows } = await pool.query<Row>({ name, text, values: [keys] });
    const rowsByKey = new Map<unknown, Row>(rows.map(row => [row[keyColumn], row]));
    return keys.map(key => rowsByKey.get(key));
  }

  const loader = new DataLoader(findRows, { cache: false, batchScheduleFn: setImmediate });
  return key => loader.load(key);
}
