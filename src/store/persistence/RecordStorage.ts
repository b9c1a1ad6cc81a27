import { z } from 'zod';

import type { KeyValueStorage } from '@/services/system/systemServices';

const FORMAT_VERSION = 1;

/** An invalid value is copied here before its key is written again. */
const BACKUP_KEY_PREFIX = 'unreadable:';

const envelopeSchema = z.object({ version: z.int().positive(), data: z.unknown() });

export type ReadProblem = 'failed' | 'invalid' | 'newer';

export type ReadResult<Data> = { status: 'ok'; data: Data } | { status: 'missing' | ReadProblem };

function parseEntry<Data>(text: string, schema: z.ZodType<Data>): ReadResult<Data> {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > FORMAT_VERSION) return { status: 'newer' };
    return { status: 'ok', data: schema.parse(data) };
  } catch {
    return { status: 'invalid' };
  }
}

/** Versioned, validated entries. A value that could not be read is never lost to a write. */
export class RecordStorage {
  private readonly readOnlyKeys = new Set<string>();
  private readonly invalidValues = new Map<string, string>();

  /** `onWriteRefused` reports each write that is not made, because it would replace an unread value. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onWriteRefused: () => void
  ) {}

  async readEntry<Data>(key: string, schema: z.ZodType<Data>): Promise<ReadResult<Data>> {
    let text;
    try {
      text = await this.storage.getItem(key);
    } catch {
      this.readOnlyKeys.add(key);
      return { status: 'failed' };
    }
    this.readOnlyKeys.delete(key);
    if (text === null) return { status: 'missing' };

    const result = parseEntry(text, schema);
    if (result.status === 'newer') this.readOnlyKeys.add(key);
    if (result.status === 'invalid') this.invalidValues.set(key, text);
    return result;
  }

  async writeEntry(key: string, data: unknown): Promise<void> {
    if (this.readOnlyKeys.has(key)) {
      this.onWriteRefused();
      return;
    }
    const invalidValue = this.invalidValues.get(key);
    this.invalidValues.delete(key);
    await Promise.all([
      invalidValue === undefined
        ? Promise.resolve()
        : this.storage.setItem(BACKUP_KEY_PREFIX + key, invalidValue),
      this.storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data })),
    ]);
  }

  async listKeys(prefix: string): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => key.startsWith(prefix));
  }

  /** Removes each copy of an invalid value that has `text` in its key or its content. */
  async removeBackups(text: string): Promise<void> {
    for (const key of await this.listKeys(BACKUP_KEY_PREFIX)) {
      const value = (await this.storage.getItem(key)) ?? '';
      if (key.includes(text) || value.includes(text)) await this.storage.multiRemove([key]);
    }
  }

  async removeEntries(keys: readonly string[]): Promise<void> {
    await this.storage.multiRemove(keys);
    for (const key of keys) {
      this.readOnlyKeys.delete(key);
      this.invalidValues.delete(key);
    }
  }
}
