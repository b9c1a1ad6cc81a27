export const PAGE_SIZE = 25;

/** Above every `sequence_number`. */
export const FIRST_PAGE_CURSOR = '9223372036854775807';

export interface Page<Row> {
  rows: Row[];
  /** Null on the last page. */
  nextCursor: string | null;
}

/** Takes up to `PAGE_SIZE + 1` rows, newest first. The extra row shows that another page follows. */
export function createPage<Row extends { sequence_number: string }>(rows: Row[]): Page<Row> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { rows: rows.slice(0, PAGE_SIZE), nextCursor: lastRow?.sequence_number ?? null };
}
