import { z } from 'zod';

import { convertToError } from '@/utils/async';

import type { KeyValueStorage } from '../system/systemServices';

const storedRecordSchema = z.object({
  context: z.string(),
  message: z.string(),
  stack: z.string().optional(),
});

export type ErrorRecord = z.infer<typeof storedRecordSchema> & { recordedAt: string };

export interface CrashReporter {
  /** The reporter starts disabled, until the stored setting is known. */
  setEnabled: (isEnabled: boolean) => void;
  reportError: (error: unknown, context: string) => void;
  /** Oldest first. */
  listRecords: () => Promise<ErrorRecord[]>;
}

const KEY_PREFIX = 'crash:';
const MAX_RECORD_COUNT = 20;
const MAX_TEXT_LENGTH = 4000;

/** The message with a native module's `code`, followed by each `cause`. */
function describeError(error: Error): string {
  const message = 'code' in error ? `[${String(error.code)}] ${error.message}` : error.message;
  if (error.cause === undefined) return message;
  return `${message}\nCaused by: ${describeError(convertToError(error.cause))}`;
}

/**
 * Keeps the newest errors in the app's own storage. It has no network access. A development build
 * passes `logError`, which receives every error whatever the setting.
 */
export function createLocalCrashReporter(
  storage: KeyValueStorage,
  logError?: (message: string, error: unknown) => void
): CrashReporter {
  let isEnabled = false;

  async function listKeys(): Promise<string[]> {
    return (await storage.getAllKeys()).filter(key => key.startsWith(KEY_PREFIX)).sort();
  }

  async function readRecord(key: string): Promise<ErrorRecord> {
    const record = storedRecordSchema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
    return { recordedAt: key.slice(KEY_PREFIX.length), ...record };
  }

  async function saveRecord(error: Error, context: string): Promise<void> {
    const record = {
      context,
      message: describeError(error).slice(0, MAX_TEXT_LENGTH),
      stack: error.stack?.slice(0, MAX_TEXT_LENGTH),
    };
    await storage.setItem(`${KEY_PREFIX}${new Date().toISOString()}`, JSON.stringify(record));
    const keys = await listKeys();
    if (keys.length > MAX_RECORD_COUNT) await storage.multiRemove(keys.slice(0, -MAX_RECORD_COUNT));
  }

  return {
    setEnabled: value => {
      isEnabled = value;
    },
    reportError: (error, context) => {
      logError?.(`${context}: ${describeError(convertToError(error))}`, error);
      if (!isEnabled) return;
      // A failure to record an error has nowhere left to be reported.
      saveRecord(convertToError(error), context).catch(() => undefined);
    },
    listRecords: async () => {
      const reads = await Promise.allSettled((await listKeys()).map(readRecord));
      return reads.filter(read => read.status === 'fulfilled').map(({ value }) => value);
    },
  };
}
