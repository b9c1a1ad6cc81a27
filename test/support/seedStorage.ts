import { MemoryStorage } from '../../dev/fakes/system/MemoryStorage';

/** Storage that holds `records`. The app indexes them when it launches. */
export function seedStorage(records) {
  const entries = records.map(record => [
    `session:${record.session.id}`,
    JSON.stringify({ version: 1, data: record }),
  ]);
  return new MemoryStorage(new Map(entries));
}
